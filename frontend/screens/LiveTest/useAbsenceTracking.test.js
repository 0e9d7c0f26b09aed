import { act, screen } from '@testing-library/react-native';

import { getAttemptRecord } from '../../stores/attemptStore';
import { clearAttemptMemory, createFakeLiveTestServer } from '../../tests/liveTestBuilders';
import { mockApi } from '../../tests/mockApi';
import {
  advanceTime,
  mockAppState,
  renderLiveTestScreen,
  storeAttemptRecord,
} from '../../tests/renderLiveTest';
import TestPlayerScreen from './TestPlayerScreen';

jest.mock('expo-crypto', () => require('../../tests/fakeExpoCrypto'));
jest.useFakeTimers();

let emitAppState;
let navigationRef;

beforeEach(async () => {
  clearAttemptMemory();
  emitAppState = mockAppState();
  createFakeLiveTestServer();
  await storeAttemptRecord();
  ({ navigationRef } = await renderLiveTestScreen(TestPlayerScreen));
  await screen.findByText('Stem 1');
});

it('reports the time spent outside the app', async () => {
  await emitAppState('background');
  await advanceTime(40_000);
  await emitAppState('active');

  expect(JSON.parse(mockApi.history.put.at(-1).data)).toMatchObject({
    backgroundCount: 1,
    backgroundSec: 40,
  });
});

it('records the time spent on another screen of the app', async () => {
  act(() => navigationRef.navigate('Previous'));
  await advanceTime(10_000);
  await emitAppState('background');
  await emitAppState('active');
  await advanceTime(20_000);
  act(() => navigationRef.goBack());

  expect(getAttemptRecord('test-1')).toMatchObject({ backgroundCount: 1, backgroundSec: 30 });
});
