import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { removeEndedPapers } from '../../services/paperFiles';
import { getServerTimeLowerBoundMs } from '../../services/serverClock';
import { useServices } from '../../services/ServicesContext';
import { isSyncRequired } from '../../stores/attemptRecord';
import { loadAttempts, useAreAttemptsLoaded, useAttemptStore } from '../../stores/attemptStore';
import { useAuthStore } from '../../stores/authStore';
import { useReminderSync } from './reminders';
import ResumeOffer from './ResumeOffer';
import useAttemptSync from './useAttemptSync';

function AttemptSync({ testId }) {
  useAttemptSync(testId);
  return null;
}

/** Loads the account's attempts and keeps them syncing on every screen. */
export default function LiveTestBackground() {
  const { fileStore } = useServices();
  const userId = useAuthStore((state) => state.userId);
  const isLoaded = useAreAttemptsLoaded();
  const syncingTestIds = useAttemptStore(
    useShallow(({ records }) => Object.keys(records).filter((testId) => isSyncRequired(records[testId]))),
  );
  useReminderSync();

  useEffect(() => {
    loadAttempts(userId).then(() => removeEndedPapers(fileStore, getServerTimeLowerBoundMs()));
  }, [userId, fileStore]);

  if (!isLoaded) return null;
  return (
    <>
      {syncingTestIds.map((testId) => (
        <AttemptSync key={testId} testId={testId} />
      ))}
      <ResumeOffer />
    </>
  );
}
