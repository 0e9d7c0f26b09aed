import { useTranslation } from 'react-i18next';

import { usePublicProfile } from '../../api/people';
import QueryContent, { getAvailableData } from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import Skeleton from '../../components/Skeleton';
import { useProfile } from '../../stores/authStore';
import ContributionList from '../Community/ContributionList';
import ConnectionFooter from './ConnectionFooter';
import ProfileSummary from './ProfileSummary';
import PublicResults from './PublicResults';
import UserMenu from './UserMenu';

export default function UserProfileScreen({ route }) {
  const { t } = useTranslation('people');
  const { userId } = route.params;
  const isOwn = useProfile().id === userId;
  const query = usePublicProfile(userId);
  const profile = getAvailableData(query);

  if (!profile) {
    return (
      <Screen title={t('profile.title')}>
        <ScrollBody query={query}>
          <QueryContent query={query} skeleton={<Skeleton heroHeight={300} cardCount={2} />} />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <Screen
      title={t('profile.title')}
      actions={!isOwn && <UserMenu user={profile.user} connection={profile.connection} />}
      footer={!isOwn && !profile.isStaff && <ConnectionFooter profile={profile} />}
    >
      <ContributionList
        userId={userId}
        headerQuery={query}
        header={
          <>
            <ProfileSummary profile={profile} isOwn={isOwn} />
            {!profile.isStaff && <PublicResults results={profile.results} />}
          </>
        }
      />
    </Screen>
  );
}
