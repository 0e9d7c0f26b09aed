import { useTranslation } from 'react-i18next';

import { useDecryptedPaper } from '../../api/liveTest';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import Skeleton from '../../components/Skeleton';
import { AttemptStatus } from '../../stores/attemptRecord';
import { useAreAttemptsLoaded, useAttemptRecord } from '../../stores/attemptStore';
import { getTestTitle } from '../../utils/labels';
import AttemptRedirect from './AttemptRedirect';
import TestPlayer from './TestPlayer';
import useAbsenceTracking from './useAbsenceTracking';
import useScreenProtection from './useScreenProtection';

function PaperLoader({ testId }) {
  const { t } = useTranslation('liveTest');
  const test = useAttemptRecord(testId, (record) => record.test);
  const decryptionKey = useAttemptRecord(testId, (record) => record.decryptionKey);
  const paperQuery = useDecryptedPaper(test, decryptionKey);
  useScreenProtection();
  useAbsenceTracking(testId);

  if (paperQuery.data) return <TestPlayer test={test} paper={paperQuery.data} />;
  return (
    <Screen title={getTestTitle(test)} offlineMessage={t('player.offline')}>
      <ScrollBody>
        <QueryContent query={paperQuery} skeleton={<Skeleton heroHeight={160} />} />
      </ScrollBody>
    </Screen>
  );
}

export default function TestPlayerScreen({ route }) {
  const { testId } = route.params;
  const isLoaded = useAreAttemptsLoaded();
  const status = useAttemptRecord(testId, (record) => record.status);

  if (!isLoaded) return <Screen offlineMessage={null} />;
  if (status !== AttemptStatus.ACTIVE) return <AttemptRedirect testId={testId} status={status} />;
  return <PaperLoader testId={testId} />;
}
