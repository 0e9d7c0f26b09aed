import { useTranslation } from 'react-i18next';

import { useProfileRefresh } from '../../api/account';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import ScrollBody from '../../components/ScrollBody';
import Skeleton from '../../components/Skeleton';

/** Shown between a sign-in and the arrival of the profile. */
export default function ProfileLoadingScreen() {
  const { t } = useTranslation();
  const profileQuery = useProfileRefresh();
  return (
    <Screen header={<TabHeader title={t('appName')} />} offlineMessage={null}>
      <ScrollBody>
        <QueryContent
          query={profileQuery}
          skeleton={<Skeleton heroHeight={190} cardCount={2} lineCount={1} />}
        >
          {() => null}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}
