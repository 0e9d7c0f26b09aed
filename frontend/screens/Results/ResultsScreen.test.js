import { screen, userEvent } from '@testing-library/react-native';

import { buildPage } from '../../tests/builders';
import { mockApi } from '../../tests/mockApi';
import { renderScreen } from '../../tests/renderWithProviders';
import { buildPendingAttempt, buildPublishedAttempt } from '../../tests/resultBuilders';
import ResultsScreen from './ResultsScreen';

// FlashList updates its cells on a timer, which must fire inside `act`.
jest.useFakeTimers();

function renderResults(attempts, points = []) {
  mockApi.onGet('/attempts').reply(200, buildPage(attempts));
  mockApi.onGet('/result-trend').reply(200, { testCount: 2, bestPercentile: 91, totalPrizeInr: 0, points });
  return renderScreen(ResultsScreen);
}

it('offers to find a test when there is no attempt', async () => {
  const { onNavigate } = renderResults([]);

  await userEvent.press(await screen.findByRole('button', { name: 'Find a test' }));

  expect(onNavigate).toHaveBeenCalledWith({ name: 'Tabs', params: { screen: 'Tests' } });
});

it('shows a rank for a published attempt and a state for a pending one', async () => {
  const pendingAttempt = { ...buildPendingAttempt('auto_submitted', { state: 'closed' }), id: 'attempt-2' };
  const { onNavigate } = renderResults([pendingAttempt, buildPublishedAttempt()]);

  await userEvent.press(await screen.findByText('Rank 164 of 4,570 · 196/300'));

  expect(screen.getByText('Auto-submitted')).toBeVisible();
  expect(onNavigate).toHaveBeenCalledWith({ name: 'ResultDetail', params: { attemptId: 'attempt-1' } });
});

it('switches the trend to a subject, skipping tests without it', async () => {
  renderResults(
    [buildPublishedAttempt()],
    [
      { startAt: '2027-01-01T03:30:00Z', percentile: 70, subjectPercentiles: { Physics: 88 } },
      { startAt: '2027-01-03T03:30:00Z', percentile: 80, subjectPercentiles: { Chemistry: 80 } },
      { startAt: '2027-01-10T03:30:00Z', percentile: 85.5, subjectPercentiles: { Physics: 84 } },
    ],
  );
  expect(await screen.findByText('Up 5.50')).toBeVisible();

  await userEvent.press(screen.getByRole('tab', { name: 'Physics' }));

  expect(screen.getByText('Down 4.00')).toBeVisible();
  expect(screen.getByLabelText('Your percentiles, oldest first: 88.00, 84.00')).toBeVisible();
});

it('shows no past results time for a test whose publishing is delayed', async () => {
  renderResults([
    buildPendingAttempt('evaluated', { state: 'evaluated', resultsAt: '2020-01-10T12:30:00Z' }),
  ]);

  expect(await screen.findByText('Final checks under way')).toBeVisible();
});
