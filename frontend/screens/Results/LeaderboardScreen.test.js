import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildPage, buildProfile } from '../../tests/builders';
import { mockApi } from '../../tests/mockApi';
import { renderScreen } from '../../tests/renderWithProviders';
import LeaderboardScreen from './LeaderboardScreen';

const OWN_ENTRY = {
  rank: 2,
  displayName: 'Riya S.',
  isCurrentUser: true,
  score: 8,
  percentile: 0,
  prizeInr: 0,
};
const UNNAMED_ENTRY = { ...OWN_ENTRY, rank: 1, displayName: null, isCurrentUser: false };

// FlashList updates its cells on a timer, which must fire inside `act`.
jest.useFakeTimers();

beforeEach(() => {
  mockApi
    .onGet('/attempts/attempt-1/leaderboard')
    .reply(({ params }) => [
      200,
      buildPage(params.scope === 'top' ? [UNNAMED_ENTRY, OWN_ENTRY] : [OWN_ENTRY]),
    ]);
  renderScreen(LeaderboardScreen, { params: { attemptId: 'attempt-1' } });
});

it('marks the own entry and leaves a hidden name out', async () => {
  expect(await screen.findByText('Riya S. (You)')).toBeVisible();
  expect(screen.getByText('Anonymous student')).toBeVisible();
});

it('offers to find people when no connection took part', async () => {
  await userEvent.press(screen.getByRole('tab', { name: 'Connections' }));

  expect(await screen.findByRole('button', { name: 'Find people' })).toBeVisible();
});

it('opts out of leaderboards', async () => {
  mockApi.onPatch('/me').reply(200, buildProfile({ isOnLeaderboards: false }));

  fireEvent(screen.getByLabelText('Show my name'), 'valueChange', false);

  expect(await screen.findByText('Others see “Anonymous student”')).toBeVisible();
  expect(JSON.parse(mockApi.history.patch[0].data)).toEqual({ isOnLeaderboards: false });
});
