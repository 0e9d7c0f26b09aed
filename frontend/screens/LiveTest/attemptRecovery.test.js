import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { changeAnswer } from '../../stores/attemptRecord';
import { getAttemptRecord } from '../../stores/attemptStore';
import {
  chooseOption,
  getStatus,
  killApp,
  launchApp,
  MAX_SYNC_INTERVAL_MS,
  setOnline,
} from '../../tests/attemptSyncSteps';
import {
  buildAttemptRecord,
  clearAttemptMemory,
  createFakeLiveTestServer,
  END_AT,
  START_AT,
} from '../../tests/liveTestBuilders';
import { advanceTime, mockAppState, storeAttemptRecord } from '../../tests/renderLiveTest';

jest.mock('expo-crypto', () => require('../../tests/fakeExpoCrypto'));
jest.useFakeTimers();

const STORAGE_KEY = 'attempt:user-1:test-1';

let server;

beforeEach(async () => {
  clearAttemptMemory();
  mockAppState();
  server = createFakeLiveTestServer();
  await storeAttemptRecord();
  await launchApp();
});

describe('after a restart with full storage', () => {
  beforeEach(async () => {
    const storedRecord = await AsyncStorage.getItem(STORAGE_KEY);
    [0, 1, 2].forEach((choice) => chooseOption('q1', choice));
    await advanceTime(MAX_SYNC_INTERVAL_MS);
    killApp();
    await AsyncStorage.setItem(STORAGE_KEY, storedRecord);
  });

  it('recovers the answers that only the server has', async () => {
    await launchApp();

    await waitFor(() => expect(getAttemptRecord('test-1').answers.q1?.choice).toBe(2));
  });

  it('lets a new answer override one that only the server has', async () => {
    await setOnline(server, false);
    await launchApp();

    chooseOption('q1', 3);
    await setOnline(server, true);
    await advanceTime(0);

    expect(server.listChoices()).toEqual([3]);
    expect(getAttemptRecord('test-1').answers.q1.choice).toBe(3);
  });
});

describe.each([
  ['a record without savedAt', {}, 5],
  ['a launch with the clock set forward', { savedAt: Date.parse(START_AT) }, 1_800_000],
  ['a change of device and back', { savedAt: Date.parse(START_AT) }, 2_000_000_001],
])('with an answer that only the server has, after %s', (_name, storedFields, sequenceNumber) => {
  beforeEach(async () => {
    killApp();
    server.answers.q1 = { choice: 0, numericValue: null, marked: false, timeSpentSec: 0, sequenceNumber };
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify({ ...buildAttemptRecord(), ...storedFields }));
  });

  it('saves a change that follows the recovery', async () => {
    await launchApp();
    await waitFor(() => expect(getAttemptRecord('test-1').answers.q1?.choice).toBe(0));

    chooseOption('q1', 3);
    await advanceTime(MAX_SYNC_INTERVAL_MS);

    expect(server.listChoices()).toEqual([3]);
  });

  it('saves a change that precedes the recovery', async () => {
    await setOnline(server, false);
    await launchApp();

    chooseOption('q1', 3);
    await setOnline(server, true);
    await advanceTime(2 * MAX_SYNC_INTERVAL_MS);

    expect([server.listChoices(), getAttemptRecord('test-1').answers.q1.choice]).toEqual([[3], 3]);
  });
});

it('stops taking answers at launch when another device has the attempt', async () => {
  killApp();
  server.deviceId = 'other-device';

  await launchApp();

  expect(getStatus()).toBe('superseded');
});

it('opens a version 1 record without savedAt', async () => {
  killApp();
  const record = changeAnswer(buildAttemptRecord(), 'q1', { choice: 2 });
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(record));

  await launchApp();

  expect(server.answers.q1).toMatchObject({ choice: 2, sequenceNumber: 1 });
});

it('loads the other records when one is damaged', async () => {
  await AsyncStorage.setItem('attempt:user-1:test-2', '{');
  killApp();
  await launchApp();
  expect(getStatus()).toBe('active');
});

it('deletes a record that is past retention', async () => {
  killApp();
  server.setTime(END_AT, 8 * 24 * 3600);
  await launchApp();
  expect(await AsyncStorage.getItem(STORAGE_KEY)).toBeNull();
});
