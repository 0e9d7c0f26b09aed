import { useTranslation } from 'react-i18next';

import { usePublicProfile } from '../../api/people';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import Skeleton from '../../components/Skeleton';
import { useProfile } from '../../stores/authStore';
import ConnectionFooter from './ConnectionFooter';
import ProfileSummary from './ProfileSummary';
import PublicResults from './PublicResults';
import UserMenu from './UserMenu';

export default function UserProfileScreen({ route }) {
  const { t } = useTranslation('people');
  const { userId } = route.params;
  const isOwn = useProfile().id === userId;
  const query = usePublicProfile(userId);
  const otherProfile = isOwn || query.error?.status === 404 ? undefined : query.data;

  return (
    <Screen
      title={t('profile.title')}
      actions={otherProfile && <UserMenu user={otherProfile.user} connection={otherProfile.connection} />}
      footer={otherProfile && !otherProfile.isStaff && <ConnectionFooter profile={otherProfile} />}
    >
      <ScrollBody query={query}>
        <QueryContent query={query} skeleton={<Skeleton heroHeight={300} cardCount={2} />}>
          {(profile) => (
            <>
              <ProfileSummary profile={profile} isOwn={isOwn} />
              {!profile.isStaff && <PublicResults results={profile.results} />}
            </>
          )}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}
