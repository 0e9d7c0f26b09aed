import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';

import { getServerTimeLowerBoundMs, getServerTimeMs, restoreServerClock } from '../services/serverClock';
import { RECORD_VERSION, restoreRecord } from './attemptRecord';
import { useAuthStore } from './authStore';

const KEY_PREFIX = 'attempt:';
const RETENTION_MS = 7 * 24 * 60 * 60 * 1000;

/** `records` maps a test id to the attempt record of the account `userId`. */
export const useAttemptStore = create(() => ({
  userId: null,
  records: {},
  hasSyncFailed: false,
  hasSaveFailed: false,
}));

function getStorageKey(record) {
  return `${KEY_PREFIX}${record.userId}:${record.test.id}`;
}

function parseRecord([, text]) {
  try {
    const record = JSON.parse(text);
    return record.version === RECORD_VERSION ? [record] : [];
  } catch {
    return [];
  }
}

/** Returns the stored records of every account, after deleting those that are past retention. */
async function readStoredRecords() {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  const records = (await AsyncStorage.multiGet(keys)).flatMap(parseRecord);
  const isExpired = (record) => Date.parse(record.test.endAt) + RETENTION_MS < getServerTimeLowerBoundMs();
  await Promise.allSettled(
    records.filter(isExpired).map((record) => AsyncStorage.removeItem(getStorageKey(record))),
  );
  return records.filter((record) => !isExpired(record));
}

export async function loadAttempts(userId) {
  await restoreServerClock();
  const storedRecords = await readStoredRecords().catch(() => []);
  if (useAuthStore.getState().userId !== userId || useAttemptStore.getState().userId === userId) return;
  const ownRecords = storedRecords
    .filter((record) => record.userId === userId)
    .map((record) => restoreRecord(record, getServerTimeMs()));
  useAttemptStore.setState({
    userId,
    records: Object.fromEntries(ownRecords.map((record) => [record.test.id, record])),
    hasSyncFailed: false,
  });
}

/** Returns the signed-in account's record of a test, if it has one. */
export function getAttemptRecord(testId) {
  const { userId, records } = useAttemptStore.getState();
  return userId === useAuthStore.getState().userId ? records[testId] : undefined;
}

/** A failed write is reported in `hasSaveFailed`. The record stays in memory and still syncs. */
export async function saveAttemptRecord(record) {
  const { userId, records } = useAttemptStore.getState();
  if (record.userId !== userId) return;
  useAttemptStore.setState({ records: { ...records, [record.test.id]: record } });
  const text = JSON.stringify({ ...record, savedAt: getServerTimeMs() });
  const hasSaveFailed = await AsyncStorage.setItem(getStorageKey(record), text).then(
    () => false,
    () => true,
  );
  if (hasSaveFailed !== useAttemptStore.getState().hasSaveFailed) useAttemptStore.setState({ hasSaveFailed });
}

/** Applies `transition(record, ...parameters)`, one of the functions of attemptRecord.js. */
export function updateAttemptRecord(testId, transition, ...parameters) {
  const record = getAttemptRecord(testId);
  const updatedRecord = record && transition(record, ...parameters);
  if (updatedRecord !== record) saveAttemptRecord(updatedRecord);
}

export function useAreAttemptsLoaded() {
  const userId = useAuthStore((state) => state.userId);
  return useAttemptStore((state) => state.userId === userId);
}

/** Returns `select(record)`, or undefined when the account has no record of the test. */
export function useAttemptRecord(testId, select = (record) => record) {
  const userId = useAuthStore((state) => state.userId);
  return useAttemptStore(({ records }) =>
    records[testId]?.userId === userId ? select(records[testId]) : undefined,
  );
}
