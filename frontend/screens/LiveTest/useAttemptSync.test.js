import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { trackAppState } from '../../services/serverClock';
import { queueSubmit } from '../../stores/attemptRecord';
import { updateAttemptRecord } from '../../stores/attemptStore';
import { clearCredentials, useAuthStore } from '../../stores/authStore';
import { useToastStore } from '../../stores/toastStore';
import {
  chooseOption,
  getStatus,
  killApp,
  launchApp,
  MAX_SYNC_INTERVAL_MS,
  setOnline,
} from '../../tests/attemptSyncSteps';
import { buildErrorBody } from '../../tests/builders';
import { clearAttemptMemory, createFakeLiveTestServer, END_AT } from '../../tests/liveTestBuilders';
import { mockApi } from '../../tests/mockApi';
import { advanceTime, mockAppState, storeAttemptRecord } from '../../tests/renderLiveTest';
import { renderWithProviders } from '../../tests/renderWithProviders';
import LiveTestBackground from './LiveTestBackground';

jest.mock('expo-crypto', () => require('../../tests/fakeExpoCrypto'));
jest.useFakeTimers();

const DEADLINE_SPREAD_MS = 10_000;

let server;
let emitAppState;

beforeEach(async () => {
  clearAttemptMemory();
  emitAppState = mockAppState();
  server = createFakeLiveTestServer();
  await storeAttemptRecord();
  await launchApp();
});

it('syncs every 12 to 18 seconds, on any screen', async () => {
  chooseOption('q1', 2);
  await advanceTime(180_000);

  expect(server.listChoices()).toEqual([2]);
  expect(mockApi.history.put.length).toBeGreaterThanOrEqual(10);
  expect(mockApi.history.put.length).toBeLessThanOrEqual(16);
});

it('sends answers given offline before a kill once the network returns, without a tap', async () => {
  await setOnline(server, false);
  ['q1', 'q2', 'q3'].forEach(chooseOption);
  await advanceTime(0);
  killApp();
  await launchApp();
  expect(server.listChoices()).toEqual([]);

  await setOnline(server, true);
  await advanceTime(0);

  expect(server.listChoices()).toEqual([0, 1, 2]);
});

it('offers a running attempt on launch', async () => {
  killApp();
  const { onNavigate } = renderWithProviders(<LiveTestBackground />);

  fireEvent.press(await screen.findByRole('button', { name: 'Resume test' }));

  expect(onNavigate).toHaveBeenCalledWith({ name: 'TestPlayer', params: { testId: 'test-1' } });
});

it.each([
  ['hides the offer while online', true, 0],
  ['keeps the offer while offline', false, 1],
])('%s when the device clock is past the end at launch', async (_name, isOnline, expectedCount) => {
  const stopTracking = trackAppState();
  killApp();
  await emitAppState('background');
  jest.setSystemTime(Date.now() + 3_600_000);
  await emitAppState('active');
  stopTracking();
  await setOnline(server, isOnline);

  renderWithProviders(<LiveTestBackground />);
  await advanceTime(0);

  expect(screen.queryAllByRole('button', { name: 'Resume test' })).toHaveLength(expectedCount);
});

it('syncs on background', async () => {
  chooseOption('q1', 2);

  await emitAppState('background');

  expect(server.listChoices()).toEqual([2]);
});

it('makes one transition when the deadline, a sync and a submit coincide', async () => {
  chooseOption('q1', 2);

  await act(async () => {
    onlineManager.setOnline(false);
    onlineManager.setOnline(true);
    updateAttemptRecord('test-1', queueSubmit);
    server.setTime(END_AT);
  });
  await advanceTime(0);

  expect([getStatus(), server.listChoices()]).toEqual(['auto_submitted', [2]]);
  expect(useToastStore.getState().toast).toBeNull();
});

it('locks at the deadline while offline and sends the last answers within the grace period', async () => {
  act(() => server.setTime(END_AT, -2));
  await setOnline(server, false);
  chooseOption('q1', 2);
  await advanceTime(3000);
  chooseOption('q2', 1);
  expect(getStatus()).toBe('final_sync_pending');

  server.isReachable = true;
  await advanceTime(DEADLINE_SPREAD_MS);

  expect([getStatus(), server.listChoices()]).toEqual(['auto_submitted', [2]]);
});

describe('spreading', () => {
  /** Returns the number of syncs that are sent during `durationMs`. */
  async function countSyncs(durationMs) {
    mockApi.resetHistory();
    await advanceTime(durationMs);
    return mockApi.history.put.length;
  }

  async function relaunchApp(randomValue) {
    killApp();
    jest.spyOn(Math, 'random').mockReturnValue(randomValue);
    await launchApp();
  }

  afterEach(() => Math.random.mockRestore());

  it.each([
    [0.1, 1500],
    [0.9, 13_500],
  ])('with random=%d sends the first periodic sync after %d ms', async (randomValue, delayMs) => {
    await relaunchApp(randomValue);

    expect([await countSyncs(delayMs - 100), await countSyncs(200)]).toEqual([0, 1]);
  });

  it.each([
    [0.1, 1000],
    [0.9, 9000],
  ])('with random=%d sends the deadline sync after %d ms', async (randomValue, delayMs) => {
    await relaunchApp(randomValue);
    chooseOption('q1', 2);

    act(() => server.setTime(END_AT));

    expect([await countSyncs(delayMs - 100), await countSyncs(200)]).toEqual([0, 1]);
  });

  it('does not delay the deadline sync when the app goes to the background', async () => {
    await relaunchApp(0.9);
    chooseOption('q1', 2);
    act(() => server.setTime(END_AT));

    await emitAppState('background');

    expect(server.listChoices()).toEqual([2]);
  });

  it('does not delay the deadline sync of a phone that locks late in the grace period', async () => {
    await relaunchApp(0.9);
    chooseOption('q1', 2);

    act(() => server.setTime(END_AT, 115));
    await advanceTime(0);

    expect(server.listChoices()).toEqual([2]);
  });
});

it('does not lock when the device clock is set past the end', async () => {
  const stopTracking = trackAppState();
  await setOnline(server, false);
  await emitAppState('background');
  jest.setSystemTime(Date.now() + 3_600_000);
  await emitAppState('active');
  await advanceTime(MAX_SYNC_INTERVAL_MS);
  stopTracking();

  expect(getStatus()).toBe('active');
});

it('silently drops answers that the server refuses as late, and stops syncing', async () => {
  server.errorReply = [409, buildErrorBody('answer_window_closed')];
  chooseOption('q1', 2);

  await advanceTime(5 * MAX_SYNC_INTERVAL_MS);

  expect([getStatus(), mockApi.history.put.length]).toEqual(['auto_submitted', 1]);
  expect(useToastStore.getState().toast).toBeNull();
});

it.each([
  ['an expired token', () => (server.errorReply = [401, buildErrorBody('unauthenticated')])],
  ['a sign-out', () => act(clearCredentials)],
])(
  'keeps unsynced answers through %s and sends them under their own account only',
  async (_name, endSession) => {
    chooseOption('q1', 2);
    await endSession();
    await advanceTime(MAX_SYNC_INTERVAL_MS);
    expect(useAuthStore.getState().token).toBeNull();
    server.errorReply = null;
    mockApi.resetHistory();

    await act(async () => useAuthStore.setState({ token: 'other-token', userId: 'user-2' }));
    await advanceTime(2 * MAX_SYNC_INTERVAL_MS);
    expect(mockApi.history.put).toEqual([]);

    await act(async () => useAuthStore.setState({ token: 'new-token', userId: 'user-1' }));
    await advanceTime(0);
    expect(server.listChoices()).toEqual([2]);
    expect(mockApi.history.put.map(({ headers }) => headers.Authorization)).toEqual(['Bearer new-token']);
  },
);
