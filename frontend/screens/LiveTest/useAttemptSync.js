import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { syncAttempt } from '../../api/liveTest';
import {
  getServerTimeLowerBoundMs,
  saveServerClock,
  useServerTimeSelector,
} from '../../services/serverClock';
import { AttemptStatus, expireAttempt, hasUnsyncedChanges } from '../../stores/attemptRecord';
import { getAttemptRecord, updateAttemptRecord, useAttemptRecord } from '../../stores/attemptStore';

const SYNC_INTERVAL_MS = 15_000;
// Once the paper is locked, only the two-minute grace period remains for retries.
const FINAL_SYNC_INTERVAL_MS = 5000;
const JITTER_RATIO = 0.2;

/** Returns the function that stops the loop. */
function startSyncLoop(testId, status) {
  const isActive = status === AttemptStatus.ACTIVE;
  const intervalMs = isActive ? SYNC_INTERVAL_MS : FINAL_SYNC_INTERVAL_MS;
  let timer;

  function syncNow() {
    clearTimeout(timer);
    timer = setTimeout(syncNow, intervalMs * (1 + JITTER_RATIO * (2 * Math.random() - 1)));
    saveServerClock();
    syncAttempt(testId);
  }

  // Every participant starts at the same instant, so the first idle sync is spread over one interval.
  const record = getAttemptRecord(testId);
  if (isActive && record && !hasUnsyncedChanges(record))
    timer = setTimeout(syncNow, Math.random() * intervalMs);
  else syncNow();

  const unsubscribeOnline = onlineManager.subscribe((isOnline) => isOnline && syncNow());
  const appStateSubscription = AppState.addEventListener(
    'change',
    (state) => state !== 'inactive' && syncNow(),
  );
  return () => {
    clearTimeout(timer);
    unsubscribeOnline();
    appStateSubscription.remove();
  };
}

/** Syncs one attempt, and locks it at the deadline. A change of status syncs at once. */
export default function useAttemptSync(testId) {
  const queryClient = useQueryClient();
  const status = useAttemptRecord(testId, (record) => record.status);
  const endMs = useAttemptRecord(testId, (record) => Date.parse(record.test.endAt));
  const isPastDeadline = useServerTimeSelector(() => getServerTimeLowerBoundMs() >= endMs);

  useEffect(() => () => void queryClient.invalidateQueries({ queryKey: ['attempts'] }), [queryClient]);

  useEffect(() => startSyncLoop(testId, status), [testId, status]);

  useEffect(() => {
    if (isPastDeadline) updateAttemptRecord(testId, expireAttempt);
  }, [testId, status, isPastDeadline]);
}
