import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { mockApi } from '../../tests/mockApi';
import { renderScreen } from '../../tests/renderWithProviders';
import {
  buildChallengeWindow,
  buildPendingAttempt,
  buildPublishedAttempt,
  buildResultDetail,
} from '../../tests/resultBuilders';
import ResultDetailScreen from './ResultDetailScreen';

const params = { attemptId: 'attempt-1' };

jest.mock('./useCountUp', () => ({
  __esModule: true,
  default: (target) => target,
  COUNT_UP_DURATION_MS: 200,
}));

// FlatList updates its cells on a timer, which must fire inside `act`.
jest.useFakeTimers();

function renderDetail(attempt, resultOverrides) {
  mockApi.onGet('/attempts/attempt-1').reply(200, attempt);
  mockApi.onGet('/attempts/attempt-1/result').reply(200, buildResultDetail(resultOverrides));
  return renderScreen(ResultDetailScreen, { params });
}

it('shows percentile, rank, prize and comparisons', async () => {
  renderDetail(buildPublishedAttempt());

  expect(await screen.findByText('96.41')).toBeVisible();
  expect(screen.getByText('Rank 164')).toBeVisible();
  expect(screen.getByText('You won ₹300')).toBeOnTheScreen();
  expect(screen.getByText('34 marks below the ₹2,000 cut-off')).toBeVisible();
  expect(screen.getByLabelText('Physics: You 76, Average 31, Top 1% 90')).toBeVisible();
});

it('shows own subject scores while the statistics are pending', async () => {
  const subject = { subject: 'Physics', score: -2, percentile: null, meanScore: null, topMeanScore: null };
  renderDetail(buildPublishedAttempt(), { hasStatistics: false, prizeInr: 0, subjects: [subject] });

  expect(await screen.findByLabelText('Physics: You −2')).toBeVisible();
  expect(screen.queryByText(/You won/)).toBeNull();
});

it("explains the percentile with the student's own numbers", async () => {
  renderDetail(buildPublishedAttempt());

  await userEvent.press(await screen.findByText('How your percentile works'));

  expect(screen.getByText('100 × 4,406 ÷ 4,570 = 96.41')).toBeVisible();
});

it('shares a picture of the result card', async () => {
  const { services } = renderDetail(buildPublishedAttempt());

  await userEvent.press(await screen.findByRole('button', { name: 'Share your result' }));
  await userEvent.press(screen.getByRole('button', { name: 'Share' }));

  await waitFor(() => expect(services.sharing.shareView).toHaveBeenCalledTimes(1));
});

it('opens the solution of a question in the time chart', async () => {
  const { onNavigate } = renderDetail(buildPublishedAttempt());

  await userEvent.press(await screen.findByLabelText('Question 1, Wrong, your time 01:35, median 01:00'));

  expect(onNavigate).toHaveBeenCalledWith({
    name: 'Solutions',
    params: { ...params, questionId: 'question-1' },
  });
});

it.each([
  ['in_progress', 'live', 'Return to the test', { name: 'WaitingRoom', params: { testId: 'test-1' } }],
  ['submitted', 'live', 'Result prediction', { name: 'Prediction', params }],
  ['evaluated', 'evaluated', 'Check my answers', { name: 'ResponseSheet', params }],
  ['submitted', 'cancelled', 'View the test', { name: 'TestDetail', params: { testId: 'test-1' } }],
])('offers the next action for a %s attempt of a %s test', async (state, testState, label, expectedRoute) => {
  const { onNavigate } = renderDetail(buildPendingAttempt(state, { state: testState }));

  await userEvent.press(await screen.findByText(label));

  expect(onNavigate).toHaveBeenCalledWith(expectedRoute);
  expect(mockApi.history.get.map(({ url }) => url)).not.toContain('/attempts/attempt-1/result');
});

it.each([
  [60, 'You can challenge the key'],
  [-1, 'Challenges have closed'],
])('says whether challenges are open with the deadline in %i min', async (deadlineInMin, expectedText) => {
  renderDetail({ ...buildPendingAttempt('evaluated'), ...buildChallengeWindow(deadlineInMin) });

  expect(await screen.findByText(expectedText)).toBeVisible();
});
