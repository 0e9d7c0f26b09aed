/**
 * The phone's copy of one attempt, and its transitions. Every function is pure.
 * docs/live-test.md describes the stored format.
 */

export const RECORD_VERSION = 1;

export const AttemptStatus = {
  ACTIVE: 'active',
  SUBMIT_PENDING: 'submit_pending',
  FINAL_SYNC_PENDING: 'final_sync_pending',
  SUPERSEDED: 'superseded',
  SUBMITTED: 'submitted',
  AUTO_SUBMITTED: 'auto_submitted',
  CANCELLED: 'cancelled',
};

const STATUS_BY_ERROR_CODE = {
  attempt_submitted: AttemptStatus.SUBMITTED,
  answer_window_closed: AttemptStatus.AUTO_SUBMITTED,
  test_cancelled: AttemptStatus.CANCELLED,
};
const STATUS_BY_SERVER_STATE = {
  in_progress: AttemptStatus.ACTIVE,
  submitted: AttemptStatus.SUBMITTED,
  auto_submitted: AttemptStatus.FINAL_SYNC_PENDING,
  evaluated: AttemptStatus.AUTO_SUBMITTED,
};
const MAX_DURATION_SEC = 86_400;
// Keeps a wrong `savedAt` from reaching the sequence range of the next device, which starts 10^9 higher.
const MAX_SKIPPED_COUNT = MAX_DURATION_SEC * 1000;

/** Sequence number 0 marks a visit without a change, so it never overrides another device's answer. */
const BLANK_ANSWER = { choice: null, numericValue: null, marked: false, timeSpentSec: 0, sequenceNumber: 0 };

function isNewer(answer, other) {
  if (!other) return true;
  return (answer.sequenceNumber - other.sequenceNumber || answer.timeSpentSec - other.timeSpentSec) > 0;
}

/** A numeric entry without a digit, such as a lone minus sign, is skipped. */
export function isAnswered(answer) {
  return answer?.choice != null || /[0-9]/.test(answer?.numericValue ?? '');
}

export function countAnswered(record) {
  return Object.values(record.answers).filter(isAnswered).length;
}

export function isFinished(record) {
  return Object.values(STATUS_BY_ERROR_CODE).includes(record.status);
}

export function isSyncRequired(record) {
  return record.status === AttemptStatus.SUPERSEDED ? record.unsyncedIds.length > 0 : !isFinished(record);
}

/** Ignores the time spent on questions, which changes constantly. */
export function hasUnsyncedChanges(record) {
  return record.acknowledgedSequenceNumber < record.nextSequenceNumber - 1;
}

/** Returns the queue's fields after a merge with `attempt`, a response of POST /attempts. */
function mergeAnswerQueue(record, attempt) {
  const localAnswers = record?.answers ?? {};
  const unsyncedIds = Object.keys(localAnswers).filter((id) =>
    isNewer(localAnswers[id], attempt.answers[id]),
  );
  const nextSequenceNumber = Math.max(attempt.nextSequenceNumber, record?.nextSequenceNumber ?? 1);
  return {
    answers: { ...attempt.answers, ...pickAnswers(localAnswers, unsyncedIds) },
    unsyncedIds,
    nextSequenceNumber,
    acknowledgedSequenceNumber: unsyncedIds.length > 0 ? 0 : nextSequenceNumber - 1,
    restoredSequenceNumber: null,
  };
}

/** Merges the response of POST /attempts into `previous`, the record that this device had, if any. */
export function mergeStartedAttempt(previous, { userId, test, attempt }) {
  const { id, title, titleHi, marking, questionCount } = test;
  const { endAt, resultsAt } = attempt;
  return {
    questionIndex: 0,
    announcements: [],
    readAnnouncementCount: 0,
    ...previous,
    version: RECORD_VERSION,
    userId,
    attemptId: attempt.id,
    startCount: (previous?.startCount ?? 0) + 1,
    test: { id, title, titleHi, endAt, resultsAt, marking, questionCount },
    decryptionKey: attempt.decryptionKey,
    status: STATUS_BY_SERVER_STATE[attempt.state],
    ...mergeAnswerQueue(previous, attempt),
    backgroundCount: Math.max(attempt.backgroundCount, previous?.backgroundCount ?? 0),
    backgroundSec: Math.max(attempt.backgroundSec, previous?.backgroundSec ?? 0),
    backgroundedAt: null,
  };
}

/**
 * Prepares a record that was read from storage. Changes after `savedAt` may have reached the server but not the
 * storage, so their sequence numbers must not be reused: one number is skipped for each millisecond since then.
 */
export function restoreRecord({ savedAt = Infinity, ...record }, now) {
  if (record.status !== AttemptStatus.ACTIVE) return { ...record, restoredSequenceNumber: null };
  const elapsedMs = Math.ceil(Math.min(now, Date.parse(record.test.endAt)) - savedAt);
  const skippedCount = Math.min(Math.max(0, elapsedMs), MAX_SKIPPED_COUNT);
  const nextSequenceNumber = record.nextSequenceNumber + skippedCount;
  return {
    ...record,
    nextSequenceNumber,
    acknowledgedSequenceNumber: record.acknowledgedSequenceNumber + skippedCount,
    restoredSequenceNumber: nextSequenceNumber,
  };
}

export function isRecoveryPending(record) {
  return record.restoredSequenceNumber !== null;
}

/**
 * Merges the server's `attempt` into a restored record. The changes made since the restore are this device's latest,
 * so they get sequence numbers above the server's, in case `restoreRecord` skipped too few.
 */
export function recoverRecord(record, attempt, deviceId) {
  if (!isRecoveryPending(record)) return record;
  if (attempt.deviceId !== deviceId) {
    const isInProgress = attempt.state === 'in_progress';
    return isInProgress ? leaveActiveStatus(record, AttemptStatus.SUPERSEDED) : record;
  }
  let recovered = { ...record, ...mergeAnswerQueue(record, attempt) };
  for (const [questionId, answer] of Object.entries(record.answers)) {
    if (answer.sequenceNumber >= record.restoredSequenceNumber)
      recovered = queueChange(recovered, questionId, answer);
  }
  return recovered;
}

function pickAnswers(answers, questionIds) {
  return Object.fromEntries(questionIds.map((id) => [id, answers[id]]));
}

function queueAnswer(record, questionId, fields) {
  const { answers, unsyncedIds } = record;
  return {
    ...record,
    answers: { ...answers, [questionId]: { ...BLANK_ANSWER, ...answers[questionId], ...fields } },
    unsyncedIds: unsyncedIds.includes(questionId) ? unsyncedIds : [...unsyncedIds, questionId],
  };
}

function queueChange(record, questionId, fields) {
  const sequenceNumber = record.nextSequenceNumber;
  return {
    ...queueAnswer(record, questionId, { ...fields, sequenceNumber }),
    nextSequenceNumber: sequenceNumber + 1,
  };
}

/** `fields` holds any of `choice`, `numericValue` and `marked`. */
export function changeAnswer(record, questionId, fields) {
  return record.status === AttemptStatus.ACTIVE ? queueChange(record, questionId, fields) : record;
}

/** Also marks the question as visited, so `elapsedSec` may be 0. */
export function addTimeSpent(record, questionId, elapsedSec) {
  const answer = record.answers[questionId];
  if (record.status !== AttemptStatus.ACTIVE || (answer && elapsedSec === 0)) return record;
  const timeSpentSec = Math.min((answer?.timeSpentSec ?? 0) + elapsedSec, MAX_DURATION_SEC);
  return queueAnswer(record, questionId, { timeSpentSec });
}

function leaveActiveStatus(record, status) {
  return record.status === AttemptStatus.ACTIVE ? { ...record, status } : record;
}

export function queueSubmit(record) {
  return leaveActiveStatus(record, AttemptStatus.SUBMIT_PENDING);
}

export function expireAttempt(record) {
  return leaveActiveStatus(record, AttemptStatus.FINAL_SYNC_PENDING);
}

export function startBackgroundPeriod(record, now) {
  if (record.status !== AttemptStatus.ACTIVE || record.backgroundedAt !== null) return record;
  return { ...record, backgroundedAt: now, backgroundCount: record.backgroundCount + 1 };
}

export function endBackgroundPeriod(record, now) {
  if (record.backgroundedAt === null) return record;
  const elapsedMs = Math.min(now, Date.parse(record.test.endAt)) - record.backgroundedAt;
  const backgroundSec = record.backgroundSec + Math.max(0, Math.round(elapsedMs / 1000));
  return { ...record, backgroundedAt: null, backgroundSec: Math.min(backgroundSec, MAX_DURATION_SEC) };
}

export function buildSyncBody(record) {
  return {
    answers: pickAnswers(record.answers, record.unsyncedIds),
    announcementCount: record.announcements.length,
    backgroundCount: record.backgroundCount,
    backgroundSec: record.backgroundSec,
  };
}

/** `sent` is the record that the request was built from. Answers that changed since then stay queued. */
export function applySyncResponse(record, sent, response) {
  if (isFinished(record)) return record;
  const unsyncedIds = record.unsyncedIds.filter(
    (id) => !sent.unsyncedIds.includes(id) || isNewer(record.answers[id], sent.answers[id]),
  );
  // A start after `sent` was built has made this device the active one again.
  const isSuperseded = !response.isActiveDevice && sent.startCount === record.startCount;

  let { status } = record;
  if (response.state === 'submitted') status = AttemptStatus.SUBMITTED;
  else if (response.state === 'auto_submitted') {
    status = unsyncedIds.length > 0 ? AttemptStatus.FINAL_SYNC_PENDING : AttemptStatus.AUTO_SUBMITTED;
  } else if (isSuperseded) status = AttemptStatus.SUPERSEDED;

  const newAnnouncements = response.announcements.filter(
    ({ number }) => number > record.announcements.length,
  );
  return {
    ...record,
    status,
    unsyncedIds,
    acknowledgedSequenceNumber: Math.max(record.acknowledgedSequenceNumber, sent.nextSequenceNumber - 1),
    announcements:
      newAnnouncements.length > 0 ? [...record.announcements, ...newAnnouncements] : record.announcements,
  };
}

/** Only the server's final refusals end an attempt. After any other error the answers stay queued. */
export function applySyncError(record, errorCode) {
  const status = STATUS_BY_ERROR_CODE[errorCode];
  return status && !isFinished(record) ? { ...record, status } : record;
}

export function openQuestion(record, questionIndex) {
  const isInRange = questionIndex >= 0 && questionIndex < record.test.questionCount;
  return isInRange ? { ...record, questionIndex } : record;
}

export function dismissAnnouncement(record) {
  return { ...record, readAnnouncementCount: record.readAnnouncementCount + 1 };
}
