import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  useMarkNotificationsRead,
  useNotifications,
  useUnreadNotificationCount,
} from '../../api/notifications';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import IconButton from '../../components/IconButton';
import PagedList from '../../components/PagedList';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import { showErrorToast } from '../../stores/toastStore';
import NotificationCard from './NotificationCard';

export default function NotificationsScreen({ navigation }) {
  const { t } = useTranslation('notifications');
  const linkTo = useLinkTo();
  const query = useNotifications();
  const unreadCount = useUnreadNotificationCount();
  const markRead = useMarkNotificationsRead();

  function openNotification({ id, readAt }, path) {
    if (!readAt) markRead.mutate({ firstId: id, lastId: id });
    if (path) linkTo(`/${path}`);
  }

  function markAllRead() {
    markRead.mutate(
      { firstId: 0, lastId: Math.max(...query.data.map(({ id }) => id)) },
      { onError: showErrorToast },
    );
  }

  const header = unreadCount > 0 && query.data?.length > 0 && (
    <Row justify="space-between" wraps gap={0}>
      <AppText variant="label" color="foregroundTertiary">
        {t('unreadCount', { count: unreadCount })}
      </AppText>
      <ActionButton
        variant="text"
        isCompact
        icon="checkmark-done"
        label={t('markAllRead')}
        onPress={markAllRead}
      />
    </Row>
  );

  return (
    <Screen
      title={t('title')}
      actions={
        <IconButton
          icon="settings-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
    >
      <PagedList
        query={query}
        header={header}
        keyExtractor={({ id }) => String(id)}
        renderItem={({ item }) => <NotificationCard notification={item} onOpen={openNotification} />}
        empty={
          <EmptyPlaceholder
            icon="notifications-outline"
            title={t('empty.title')}
            message={t('empty.message')}
            actionLabel={t('empty.action')}
            onAction={() => navigation.popTo('Tabs', { screen: 'Tests' })}
          />
        }
      />
    </Screen>
  );
}
