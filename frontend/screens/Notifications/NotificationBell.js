import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useUnreadNotificationCount } from '../../api/notifications';
import CountBadge from '../../components/CountBadge';
import IconButton from '../../components/IconButton';

export default function NotificationBell() {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const unreadCount = useUnreadNotificationCount();
  return (
    <IconButton
      icon="notifications-outline"
      size={24}
      label={unreadCount ? t('bellLabel', { count: unreadCount }) : t('title')}
      onPress={() => navigation.navigate('Notifications')}
    >
      <CountBadge count={unreadCount} style={styles.badge} />
    </IconButton>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: 4, left: 22 },
});
