import { useTranslation } from 'react-i18next';

import Notice from '../../components/Notice';
import { useServerTimeSelector } from '../../services/serverClock';
import { isSyncRequired } from '../../stores/attemptRecord';
import { useAttemptStore } from '../../stores/attemptStore';
import { formatDate } from '../../utils/dates';
import { getGracePeriodEndMs } from '../../utils/testSchedule';

/** For the sign-in screen: an auth session ended while an attempt could still be synced. */
export default function UnfinishedTestNotice() {
  const { t } = useTranslation('liveTest');
  const records = useAttemptStore((state) => state.records);
  const record = useServerTimeSelector((nowMs) =>
    Object.values(records).find(
      (candidate) => isSyncRequired(candidate) && nowMs < getGracePeriodEndMs(candidate.test),
    ),
  );
  if (!record) return null;
  return <Notice tone="warning" message={t('signedOut', { time: formatDate(record.test.endAt, 'time') })} />;
}
