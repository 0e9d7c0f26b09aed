import { useQuery } from '@tanstack/react-query';

import { getDeviceId } from '../services/deviceId';
import { decryptPaper, getPaperFileName } from '../services/paperFiles';
import { useServices } from '../services/ServicesContext';
import {
  applySyncError,
  applySyncResponse,
  AttemptStatus,
  buildSyncBody,
  isRecoveryPending,
  isSyncRequired,
  mergeStartedAttempt,
  recoverRecord,
} from '../stores/attemptRecord';
import {
  getAttemptRecord,
  saveAttemptRecord,
  updateAttemptRecord,
  useAttemptRecord,
  useAttemptStore,
} from '../stores/attemptStore';
import { useAuthStore } from '../stores/authStore';
import { resetPaperDownload } from '../stores/paperDownloadStore';
import { apiClient } from './client';
import { downloadPaper } from './paperDownload';
import { sendTimedRequest } from './time';

/** @typedef {import('./schema').components['schemas']} Schemas */

const MAX_RETRY_DELAY_MS = 8000;
// The phone's estimate of server time can be ahead by up to half a round trip.
const TOO_EARLY_CODES = ['waiting_room_not_open', 'test_not_started'];
// These have screens of their own: sign-in, and the end of the attempt.
const HANDLED_ERROR_STATUSES = [401, 409];

/** `endAt` is part of each key, so that rescheduling ends a retry that still has the old times. */
const liveTestKeys = {
  download: ({ id, endAt }) => ['liveTest', id, endAt, 'download'],
  start: ({ id, endAt }) => ['liveTest', id, endAt, 'start'],
  paper: ({ id, endAt }) => ['liveTest', id, endAt, 'paper'],
  recovery: (attemptId) => ['liveTest', attemptId, 'recovery'],
};

/** These queries run once per screen, try even when the phone reports no network, and are never stored. */
const SINGLE_RUN_OPTIONS = {
  staleTime: Infinity,
  gcTime: 0,
  networkMode: 'offlineFirst',
  structuralSharing: false,
  meta: { persist: false },
};

/** Entry retries for as long as the screen is open. The jitter keeps participants from retrying together. */
const ENTRY_OPTIONS = {
  ...SINGLE_RUN_OPTIONS,
  retry: (_failureCount, error) => error.isTransient === true || TOO_EARLY_CODES.includes(error.code),
  retryDelay: (failureCount) => Math.min(500 * 2 ** failureCount, MAX_RETRY_DELAY_MS) * (0.5 + Math.random()),
};

/** Ignores a response that arrives after another account has signed in. */
function updateOwnAttempt(testId, attemptId, transition, ...parameters) {
  if (getAttemptRecord(testId)?.attemptId === attemptId)
    updateAttemptRecord(testId, transition, ...parameters);
}

async function loadEncryptedPaper(fileStore, test, signal) {
  const fileName = getPaperFileName(test);
  const storedBytes = await fileStore.readBytes(fileName);
  if (storedBytes) return storedBytes;

  const bytes = await downloadPaper(test.id, signal);
  // With full storage the paper stays in memory, and is downloaded again only after a restart.
  await fileStore.write(fileName, bytes).catch(() => {});
  return bytes;
}

export function usePaperDownload(test, isEnabled) {
  const { fileStore } = useServices();
  return useQuery({
    queryKey: liveTestKeys.download(test),
    queryFn: async ({ signal }) => (await loadEncryptedPaper(fileStore, test, signal)).length,
    enabled: isEnabled,
    ...ENTRY_OPTIONS,
  });
}

/** Starts or resumes the attempt on this device, and stores its record. */
export function useAttemptStart(test, isEnabled) {
  const userId = useAuthStore((state) => state.userId);
  return useQuery({
    queryKey: liveTestKeys.start(test),
    async queryFn() {
      const data = { testId: test.id, deviceId: await getDeviceId() };
      /** @type {Schemas['StartedAttempt']} */
      const attempt = await sendTimedRequest({ method: 'post', url: '/attempts', data });
      saveAttemptRecord(mergeStartedAttempt(getAttemptRecord(test.id), { userId, test, attempt }));
      return attempt.id;
    },
    enabled: isEnabled,
    ...ENTRY_OPTIONS,
  });
}

/** A record that was loaded from storage lacks the answers whose write failed, but which the server received. */
export function useAnswerRecovery(testId) {
  const attemptId = useAttemptRecord(testId, (record) => record.attemptId);
  const isPending = useAttemptRecord(testId, isRecoveryPending);
  useQuery({
    queryKey: liveTestKeys.recovery(attemptId),
    async queryFn() {
      // Without `deviceId`, the request does not take the attempt from another device.
      /** @type {Schemas['StartedAttempt']} */
      const attempt = await apiClient.post('/attempts', { testId });
      updateOwnAttempt(testId, attempt.id, recoverRecord, attempt, await getDeviceId());
      return attempt.id;
    },
    enabled: isPending === true,
    ...ENTRY_OPTIONS,
  });
}

export function useDecryptedPaper(test, decryptionKey) {
  const { fileStore } = useServices();
  return useQuery({
    queryKey: liveTestKeys.paper(test),
    async queryFn({ signal }) {
      const bytes = await loadEncryptedPaper(fileStore, test, signal);
      try {
        return await decryptPaper(bytes, decryptionKey);
      } catch (error) {
        // The file is damaged, so the retry downloads it again.
        resetPaperDownload();
        await fileStore.remove(getPaperFileName(test));
        throw error;
      }
    },
    retry: 2,
    ...SINGLE_RUN_OPTIONS,
  });
}

/** Sends the queued answers, with the submit if one is queued. Calls may overlap, and never reject. */
export async function syncAttempt(testId) {
  const deviceId = await getDeviceId();
  // Nothing is awaited between this read and the request, so both belong to the same account.
  const sent = getAttemptRecord(testId);
  if (!sent || !isSyncRequired(sent)) return;
  const isSubmit = sent.status === AttemptStatus.SUBMIT_PENDING;

  try {
    /** @type {Schemas['AnswerSyncResponse']} */
    const response = await sendTimedRequest({
      method: isSubmit ? 'post' : 'put',
      url: `/attempts/${sent.attemptId}/${isSubmit ? 'submit' : 'answers'}`,
      data: { ...buildSyncBody(sent), deviceId },
    });
    useAttemptStore.setState({ hasSyncFailed: false });
    updateOwnAttempt(testId, sent.attemptId, applySyncResponse, sent, response);
  } catch (error) {
    useAttemptStore.setState({ hasSyncFailed: !HANDLED_ERROR_STATUSES.includes(error.status) });
    updateOwnAttempt(testId, sent.attemptId, applySyncError, error.code);
  }
}
