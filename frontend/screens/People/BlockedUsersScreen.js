import { useTranslation } from 'react-i18next';

import { useBlockedUsers, useUnblockUser } from '../../api/people';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import ContentCard from '../../components/ContentCard';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import UserRow from '../../components/UserRow';
import { showErrorToast, showToast } from '../../stores/toastStore';
import { formatDate } from '../../utils/dates';
import { getUserName } from '../../utils/labels';

function BlockedUserCard({ block: { user, createdAt } }) {
  const { t } = useTranslation('people');
  const unblock = useUnblockUser();
  const name = getUserName(user);

  function unblockUser() {
    unblock.mutateAsync(user.id).then(() => showToast(t('outcomes.unblock', { name })), showErrorToast);
  }

  return (
    <ContentCard variant="list">
      <UserRow
        user={user}
        subtitle={t('blocked.since', { date: formatDate(createdAt, 'dayMonth') })}
        trailing={
          <ActionButton
            variant="secondary"
            isCompact
            label={t('blocked.unblock')}
            isLoading={unblock.isPending}
            onPress={unblockUser}
          />
        }
      />
    </ContentCard>
  );
}

export default function BlockedUsersScreen() {
  const { t } = useTranslation('people');
  const query = useBlockedUsers();
  return (
    <Screen title={t('blocked.title')}>
      <PagedList
        query={query}
        keyExtractor={({ user }) => user.id}
        header={
          query.data?.length > 0 && <AppText color="foregroundSecondary">{t('blocked.explanation')}</AppText>
        }
        renderItem={({ item }) => <BlockedUserCard key={item.user.id} block={item} />}
        empty={
          <EmptyPlaceholder
            icon="shield-checkmark-outline"
            tone="success"
            title={t('blocked.emptyTitle')}
            message={t('blocked.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
