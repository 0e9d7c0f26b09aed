import { act, screen, waitFor } from '@testing-library/react-native';

import { getAttemptRecord } from '../../stores/attemptStore';
import { buildErrorBody } from '../../tests/builders';
import { createFakeServices } from '../../tests/fakeServices';
import { clearAttemptMemory, createFakeLiveTestServer, START_AT } from '../../tests/liveTestBuilders';
import { mockApi } from '../../tests/mockApi';
import { advanceTime, renderLiveTestScreen, storeAttemptRecord } from '../../tests/renderLiveTest';
import TestPlayerScreen from './TestPlayerScreen';
import WaitingRoomScreen from './WaitingRoomScreen';

jest.mock('expo-crypto', () => require('../../tests/fakeExpoCrypto'));
jest.useFakeTimers();

const PLAYER_ROUTE = { name: 'TestPlayer', params: { testId: 'test-1' } };

let server;

function countPaperDownloads() {
  return mockApi.history.get.filter(({ url }) => url.endsWith('/paper')).length;
}

beforeEach(() => {
  clearAttemptMemory();
  server = createFakeLiveTestServer();
});

it('acceptance 3: downloads the paper early and opens the player at the start', async () => {
  server.setTime(START_AT, -30);
  const { onNavigate } = await renderLiveTestScreen(WaitingRoomScreen);
  await screen.findByText('Paper downloaded');
  expect(screen.getByText('+2 for a correct answer, −2/3 for a wrong one.')).toBeOnTheScreen();

  await advanceTime(28_000);
  expect(mockApi.history.post).toEqual([]);
  await advanceTime(2000);
  await advanceTime(0);

  expect(onNavigate).toHaveBeenCalledWith(PLAYER_ROUTE);
  expect(countPaperDownloads()).toBe(1);
});

it('follows a postponement, and starts the attempt with the new deadline', async () => {
  server.setTime(START_AT, -610);
  const { onNavigate } = await renderLiveTestScreen(WaitingRoomScreen);
  await screen.findByText('Mock Test 1');

  const newTimes = {
    waitingRoomOpensAt: '2027-01-10T04:20:00.000Z',
    startAt: '2027-01-10T04:30:00.000Z',
    endAt: '2027-01-10T05:00:00.000Z',
  };
  server.test = { ...server.test, ...newTimes };
  await advanceTime(60_000);
  act(() => server.setTime(newTimes.startAt));
  await advanceTime(1000);
  await advanceTime(0);

  expect(getAttemptRecord('test-1').test.endAt).toBe(newTimes.endAt);
  expect(onNavigate).toHaveBeenCalledWith(PLAYER_ROUTE);
});

it('keeps trying to start while the server is busy', async () => {
  let isBusy = true;
  const replyWhenAvailable = mockApi.handlers.post.find(({ url }) => url === '/attempts').response;
  mockApi
    .onPost('/attempts')
    .reply((config) => (isBusy ? [503, buildErrorBody('service_unavailable')] : replyWhenAvailable(config)));
  const { onNavigate } = await renderLiveTestScreen(WaitingRoomScreen);
  await screen.findByText(/Still trying to open your test/);

  isBusy = false;
  await advanceTime(15_000);

  expect(onNavigate).toHaveBeenCalledWith(PLAYER_ROUTE);
});

it('resumes a running attempt without the network', async () => {
  await storeAttemptRecord();
  mockApi.reset();

  const { onNavigate } = await renderLiveTestScreen(WaitingRoomScreen);

  expect(onNavigate).toHaveBeenCalledWith(PLAYER_ROUTE);
});

it('says why entry is refused', async () => {
  mockApi.onPost('/attempts').reply(409, buildErrorBody('test_ended'));

  await renderLiveTestScreen(WaitingRoomScreen);

  expect(await screen.findByText('This test has ended.')).toBeOnTheScreen();
});

it('does not request the paper before the waiting room opens', async () => {
  server.setTime(START_AT, -7200);

  await renderLiveTestScreen(WaitingRoomScreen);

  expect(await screen.findByText('Paper not released yet')).toBeOnTheScreen();
  expect(countPaperDownloads()).toBe(0);
});

it("takes the deadline from the start response when the phone's copy of the test is out of date", async () => {
  const endAt = '2027-01-10T05:00:00.000Z';
  mockApi.onGet('/tests/test-1').reply(200, server.test);
  server.test = { ...server.test, endAt };

  await renderLiveTestScreen(WaitingRoomScreen);

  await waitFor(() => expect(getAttemptRecord('test-1')?.test.endAt).toBe(endAt));
});

it('says that the test was cancelled after the paper was downloaded', async () => {
  server.setTime(START_AT, -300);
  const { queryClient } = await renderLiveTestScreen(WaitingRoomScreen);
  await screen.findByText('Paper downloaded');

  server.test = { ...server.test, state: 'cancelled' };
  await act(() => queryClient.invalidateQueries({ queryKey: ['tests'] }));

  expect(await screen.findByText('This test was cancelled.')).toBeOnTheScreen();
});

it('opens the player with full storage and no second download', async () => {
  const services = createFakeServices();
  services.fileStore.write = jest.fn().mockRejectedValue(new Error('disk is full'));
  const { onNavigate } = await renderLiveTestScreen(WaitingRoomScreen, { services });
  await waitFor(() => expect(onNavigate).toHaveBeenCalledWith(PLAYER_ROUTE));
  screen.unmount();

  await renderLiveTestScreen(TestPlayerScreen, { services });

  expect(await screen.findByText('Stem 1')).toBeOnTheScreen();
  expect(countPaperDownloads()).toBe(1);
});
