import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { syncAttempt, useAnswerRecovery } from '../../api/liveTest';
import {
  getServerTimeLowerBoundMs,
  getServerTimeMs,
  saveServerClock,
  useServerTimeSelector,
} from '../../services/serverClock';
import { AttemptStatus, expireAttempt, hasUnsyncedChanges } from '../../stores/attemptRecord';
import { getAttemptRecord, updateAttemptRecord, useAttemptRecord } from '../../stores/attemptStore';

const SYNC_INTERVAL_MS = 15_000;
// Once the paper is locked, only the two-minute grace period remains for retries.
const FINAL_SYNC_INTERVAL_MS = 5000;
const JITTER_RATIO = 0.2;
const DEADLINE_SPREAD_MS = 10_000;

/** Every participant starts at one instant and ends at another, so the syncs that follow them are spread. */
function getFirstSyncDelayMs(record) {
  if (record?.status === AttemptStatus.FINAL_SYNC_PENDING) {
    const sinceEndMs = Math.max(0, getServerTimeMs() - Date.parse(record.test.endAt));
    return Math.random() * DEADLINE_SPREAD_MS - sinceEndMs;
  }
  const isIdle = record?.status === AttemptStatus.ACTIVE && !hasUnsyncedChanges(record);
  return isIdle ? Math.random() * SYNC_INTERVAL_MS : 0;
}

/** Returns the function that stops the loop. */
function startSyncLoop(testId, status) {
  const intervalMs = status === AttemptStatus.ACTIVE ? SYNC_INTERVAL_MS : FINAL_SYNC_INTERVAL_MS;
  let timer;

  function syncNow() {
    clearTimeout(timer);
    timer = setTimeout(syncNow, intervalMs * (1 + JITTER_RATIO * (2 * Math.random() - 1)));
    saveServerClock();
    syncAttempt(testId);
  }

  const firstDelayMs = getFirstSyncDelayMs(getAttemptRecord(testId));
  if (firstDelayMs > 0) timer = setTimeout(syncNow, firstDelayMs);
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

/** Syncs one attempt, and locks it at the deadline. A change of status restarts the loop. */
export default function useAttemptSync(testId) {
  const queryClient = useQueryClient();
  const status = useAttemptRecord(testId, (record) => record.status);
  const endMs = useAttemptRecord(testId, (record) => Date.parse(record.test.endAt));
  const isPastDeadline = useServerTimeSelector(() => getServerTimeLowerBoundMs() >= endMs);
  useAnswerRecovery(testId);

  useEffect(() => () => void queryClient.invalidateQueries({ queryKey: ['attempts'] }), [queryClient]);

  useEffect(() => startSyncLoop(testId, status), [testId, status]);

  useEffect(() => {
    if (isPastDeadline) updateAttemptRecord(testId, expireAttempt);
  }, [testId, status, isPastDeadline]);
}
