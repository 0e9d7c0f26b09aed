import { fireEvent, screen } from '@testing-library/react-native';

import { changeAnswer, expireAttempt, queueSubmit } from '../../stores/attemptRecord';
import { buildErrorBody } from '../../tests/builders';
import {
  buildAttemptRecord,
  clearAttemptMemory,
  createFakeLiveTestServer,
  END_AT,
} from '../../tests/liveTestBuilders';
import { advanceTime, renderLiveTestScreen, storeAttemptRecord } from '../../tests/renderLiveTest';
import SubmittedScreen from './SubmittedScreen';

jest.mock('expo-crypto', () => require('../../tests/fakeExpoCrypto'));
jest.useFakeTimers();

let server;

beforeEach(async () => {
  clearAttemptMemory();
  server = createFakeLiveTestServer();
  await storeAttemptRecord(queueSubmit(changeAnswer(buildAttemptRecord(), 'q1', { choice: 1 })));
});

it('gives the time of the results and links to the prediction', async () => {
  const { onNavigate } = await renderLiveTestScreen(SubmittedScreen);

  fireEvent.press(await screen.findByRole('button', { name: 'See my result prediction' }));

  expect(screen.getByText(/^Results on Sunday 10 Jan/)).toBeOnTheScreen();
  expect(onNavigate).toHaveBeenCalledWith({ name: 'Prediction', params: { attemptId: 'attempt-1' } });
});

it('says that a submit is queued until the server has it', async () => {
  server.isReachable = false;
  await renderLiveTestScreen(SubmittedScreen);
  await screen.findByText('Submission queued');

  server.isReachable = true;
  fireEvent.press(screen.getByRole('button', { name: 'Send now' }));

  expect(await screen.findByText('Test submitted')).toBeOnTheScreen();
});

it('lets the student send the last answers without waiting for the deadline sync', async () => {
  await storeAttemptRecord(expireAttempt(changeAnswer(buildAttemptRecord(), 'q1', { choice: 1 })));
  server.setTime(END_AT);
  const random = jest.spyOn(Math, 'random').mockReturnValue(0.9);
  await renderLiveTestScreen(SubmittedScreen);
  random.mockRestore();
  expect(screen.getByText(/Sending your last answers/)).toBeOnTheScreen();

  fireEvent.press(screen.getByRole('button', { name: 'Send now' }));
  await advanceTime(0);

  expect(screen.getByText('Your test was submitted automatically.')).toBeOnTheScreen();
});

it('tells the first phone why it stopped, and lets it continue', async () => {
  server.response = { state: 'in_progress', isActiveDevice: false };
  const { onNavigate } = await renderLiveTestScreen(SubmittedScreen);
  await screen.findByText('Test moved to another phone');

  fireEvent.press(screen.getByRole('button', { name: 'Continue on this phone' }));

  expect(onNavigate).toHaveBeenCalledWith({ name: 'WaitingRoom', params: { testId: 'test-1' } });
});

it('says when the test was cancelled', async () => {
  server.errorReply = [409, buildErrorBody('test_cancelled')];

  await renderLiveTestScreen(SubmittedScreen);

  expect(await screen.findByText('Test cancelled')).toBeOnTheScreen();
});
