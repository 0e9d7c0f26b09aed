import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { useToastStore } from '../../stores/toastStore';
import { buildErrorBody, buildPage } from '../../tests/builders';
import { buildConnection, buildOtherUser, buildPublicProfile } from '../../tests/chatBuilders';
import { mockApi } from '../../tests/mockApi';
import { renderScreen } from '../../tests/renderWithProviders';
import BlockedUsersScreen from './BlockedUsersScreen';
import PeopleScreen from './PeopleScreen';
import UserProfileScreen from './UserProfileScreen';

const SUGGESTION = {
  user: buildOtherUser(),
  sharedTestCount: 2,
  sharedExam: 'JEE',
  sharedInterests: ['Physics'],
  sharedLanguage: 'en',
};

function renderProfile(overrides) {
  mockApi.onGet('/users/user-2').reply(200, buildPublicProfile(overrides));
  return renderScreen(UserProfileScreen, { params: { userId: 'user-2' } });
}

describe('People', () => {
  beforeEach(() => mockApi.onGet('/people/suggestions').reply(200, buildPage([SUGGESTION])));

  it('gives the reasons for a suggestion and keeps its row after Connect', async () => {
    mockApi
      .onPost('/connections', { toId: 'user-2' })
      .reply(200, buildConnection({ fromId: 'user-1', toId: 'user-2' }));
    renderScreen(PeopleScreen);

    fireEvent.press(await screen.findByLabelText('Connect'));

    await screen.findByLabelText('Withdraw');
    for (const reason of ['2 tests together', 'Also preparing for JEE', 'Physics', 'English']) {
      expect(screen.getByText(reason)).toBeTruthy();
    }
  });

  it('reports a rate-limited request and offers Connect again', async () => {
    mockApi.onPost('/connections').reply(429, buildErrorBody('rate_limit_exceeded', { retryAfterSec: 120 }));
    renderScreen(PeopleScreen);

    fireEvent.press(await screen.findByLabelText('Connect'));

    await waitFor(() => expect(useToastStore.getState().toast?.tone).toBe('danger'));
    expect(screen.getByLabelText('Connect')).toBeEnabled();
  });

  it.each([
    ['Accept', 'post', '/connections/connection-1/accept'],
    ['Decline', 'delete', '/connections/connection-1'],
  ])('%s answers a request and removes it from the list', async (label, method, url) => {
    mockApi.onGet('/connections').replyOnce(200, buildPage([buildConnection()]));
    mockApi.onGet('/connections').reply(200, buildPage([]));
    mockApi.onAny(url).reply(200, buildConnection({ status: 'accepted' }));
    renderScreen(PeopleScreen, { params: { filter: 'incoming' } });

    fireEvent.press(await screen.findByLabelText(label));

    await screen.findByText('No requests waiting');
    expect(mockApi.history[method]).toMatchObject([{ url }]);
  });
});

describe('UserProfile', () => {
  it('acceptance 11: offers only Connect for an unconnected student', async () => {
    renderProfile();

    await screen.findByLabelText('Connect');

    expect(screen.queryByLabelText('Message')).toBeNull();
    expect(screen.getByText('Results are private')).toBeTruthy();
  });

  it('offers Message for a connection and shows public results', async () => {
    const result = {
      testId: 'test-1',
      title: 'Test 7',
      startAt: '2027-01-03T04:30:00Z',
      percentile: 92.5,
      rank: 9,
      participantCount: 1200,
    };
    renderProfile({
      connection: buildConnection({ status: 'accepted' }),
      results: { testCount: 1, bestPercentile: 92.5, recent: [result] },
    });

    await screen.findByLabelText('Message');

    expect(screen.getByText('3 Jan · Rank 9 of 1,200')).toBeTruthy();
  });

  it('refetches the profile on a pull to refresh', async () => {
    mockApi.onGet('/posts').reply(200, buildPage([]));
    renderProfile();
    await screen.findByText('No posts yet');
    mockApi.onGet('/users/user-2').reply(200, buildPublicProfile({ connectionCount: 57 }));

    await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    expect(await screen.findByText('57')).toBeTruthy();
  });

  it('blocks after confirmation and leaves the profile', async () => {
    mockApi.onPost('/blocks', { userId: 'user-2' }).reply(204);
    const { navigationRef } = renderProfile();

    fireEvent.press(await screen.findByLabelText('More options'));
    fireEvent.press(screen.getByText('Block'));
    expect(mockApi.history.post).toHaveLength(0);
    fireEvent.press(screen.getByLabelText('Block'));

    await waitFor(() => expect(navigationRef.getCurrentRoute().name).toBe('Previous'));
  });
});

it('removes an unblocked user from the blocked list', async () => {
  mockApi
    .onGet('/blocks')
    .reply(200, buildPage([{ user: buildOtherUser(), createdAt: '2027-01-02T10:00:00Z' }]));
  mockApi.onDelete('/blocks/user-2').reply(204);
  renderScreen(BlockedUsersScreen);
  const unblockButton = await screen.findByLabelText('Unblock');
  mockApi.onGet('/blocks').reply(200, buildPage([]));

  fireEvent.press(unblockButton);

  expect(await screen.findByText('You have not blocked anyone')).toBeTruthy();
});
