import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import i18n from '../../locales/i18n';
import { chatSocket } from '../../services/chatSocket';
import { buildPage, buildProfile } from '../../tests/builders';
import { buildNotification, buildOtherUser } from '../../tests/chatBuilders';
import { createFakeServices } from '../../tests/fakeServices';
import { FakeWebSocket } from '../../tests/fakeWebSocket';
import { mockApi } from '../../tests/mockApi';
import { renderScreen, renderWithProviders } from '../../tests/renderWithProviders';
import describeNotification from './describeNotification';
import NotificationBell from './NotificationBell';
import NotificationListener from './NotificationListener';
import NotificationSettingsScreen from './NotificationSettingsScreen';
import NotificationsScreen from './NotificationsScreen';

const TEST_PARAMETERS = { testId: 't', attemptId: 'a', testTitle: 'Test 7' };

describe('describeNotification', () => {
  it.each([
    ['test_cancelled', TEST_PARAMETERS, 'tests/t'],
    ['test_rescheduled', { ...TEST_PARAMETERS, startAt: '2027-01-17T04:30:00Z' }, 'tests/t'],
    ['result_published', { ...TEST_PARAMETERS, percentile: 25 }, 'results/a'],
    [
      'challenge_resolved',
      { ...TEST_PARAMETERS, isAccepted: false },
      'results/a/solutions?filter=challenged',
    ],
    ['key_corrected', TEST_PARAMETERS, 'results/a/response-sheet'],
    ['prize_credited', { ...TEST_PARAMETERS, amountInr: 500 }, 'wallet'],
    ['payment_refunded', { ...TEST_PARAMETERS, amountInr: 49, method: 'card' }, 'payments'],
    ['withdrawal_updated', { withdrawalId: 'w', amountInr: 300, status: 'returned' }, 'withdrawals/w'],
    [
      'scholarship_decided',
      { institution: 'Sample Institute', status: 'awarded' },
      'scholarships?section=applications',
    ],
    ['connection_requested', {}, 'users/user-2'],
    ['connection_accepted', {}, 'users/user-2'],
    ['post_commented', { postId: 'p' }, 'posts/p'],
    ['question_answered', { questionId: 'q' }, 'questions/q'],
    ['answer_accepted', { questionId: 'q' }, 'questions/q'],
    ...['post', 'comment', 'question', 'answer', 'message'].map((targetType) => [
      'content_hidden',
      { targetType, excerpt: '' },
      'rules?section=community',
    ]),
    ['content_hidden', { targetType: 'profile', excerpt: 'Rude Name' }, 'profile/edit'],
  ])('words %s completely and links its screen', (kind, parameters, expectedPath) => {
    const { title, body, path } = describeNotification({ kind, parameters, actor: buildOtherUser() });

    expect(path).toBe(expectedPath);
    expect(`${title} ${body}`).not.toMatch(/{{|NaN|New notification|Update Kasauti/);
  });

  it('uses the current language and the Hindi test title', async () => {
    await i18n.changeLanguage('hi');
    const parameters = { testTitle: 'Test 7', testTitleHi: 'टेस्ट 7', amountInr: 120_000 };

    expect(describeNotification(buildNotification({ parameters }))).toMatchObject({
      title: 'आपने ₹1,20,000 जीते',
      body: 'टेस्ट 7 का इनाम आपके वॉलेट में आ गया है।',
    });
  });

  it('describes a kind from a newer server without a link', () => {
    expect(describeNotification(buildNotification({ kind: 'future_kind' })).path).toBeUndefined();
  });
});

describe('inbox', () => {
  beforeEach(() => {
    mockApi.onGet('/notifications').reply(200, buildPage([buildNotification({ id: 8 })]));
    mockApi.onGet('/notifications/unread-count').reply(200, { unreadCount: 1 });
  });

  afterEach(() => chatSocket.stop());

  it('quotes the text that an editor hid', async () => {
    const parameters = { targetType: 'post', excerpt: 'Buy my answer key' };
    mockApi
      .onGet('/notifications')
      .reply(200, buildPage([buildNotification({ kind: 'content_hidden', parameters })]));

    renderScreen(NotificationsScreen);

    expect(await screen.findByText('Your post was hidden')).toBeTruthy();
    expect(screen.getByText('“Buy my answer key”')).toBeTruthy();
  });

  it('marks all as read at once and rolls back on failure', async () => {
    let rejectRequest;
    mockApi
      .onPost('/notifications/read')
      .reply(() => new Promise((resolve) => (rejectRequest = () => resolve([503]))));
    renderScreen(NotificationsScreen);

    fireEvent.press(await screen.findByLabelText('Mark all as read'));
    await waitFor(() => expect(screen.queryByText('New')).toBeNull());
    rejectRequest();

    expect(await screen.findByText('New')).toBeTruthy();
    expect(JSON.parse(mockApi.history.post[0].data)).toEqual({ firstId: 0, lastId: 8 });
  });

  it.each([
    ['granted', [[expect.objectContaining({ title: 'You won ₹1,500', path: 'wallet' })]]],
    ['undetermined', []],
  ])('counts a pushed notification, and alerts according to permission %s', async (status, expectedCalls) => {
    const services = createFakeServices();
    services.pushNotifier.getPermissionStatus = async () => status;
    renderWithProviders(
      <>
        <NotificationListener />
        <NotificationBell />
      </>,
      { services },
    );
    await screen.findByLabelText('Notifications, 1 unread');
    FakeWebSocket.install();
    chatSocket.start(services.apiUrl, 'token');

    FakeWebSocket.getLatest().emitEvent({
      type: 'notification.new',
      notification: buildNotification({ id: 9 }),
    });

    await screen.findByLabelText('Notifications, 2 unread');
    expect(services.pushNotifier.show.mock.calls).toEqual(expectedCalls);
  });
});

describe('settings', () => {
  it('explains alerts before asking for permission', async () => {
    const { services } = renderScreen(NotificationSettingsScreen);
    await screen.findByText(/It is optional/);
    expect(await services.pushNotifier.getPermissionStatus()).toBe('undetermined');

    fireEvent.press(screen.getByLabelText('Turn on alerts'));

    expect(await screen.findByText('Alerts are on for this phone')).toBeTruthy();
  });

  it('mutes a category', async () => {
    const changes = { mutedNotificationCategories: ['replies'] };
    mockApi.onPatch('/me', changes).reply(200, buildProfile(changes));
    const { queryClient } = renderScreen(NotificationSettingsScreen);

    fireEvent(screen.getByLabelText('Replies'), 'valueChange', false);

    await waitFor(() => expect(queryClient.getMutationCache().getAll()[0].state.status).toBe('success'));
    // The native switch takes `value` on iOS and `on` on Android.
    const { value, on } = screen.getByLabelText('Replies').props;
    expect(value ?? on).toBe(false);
  });
});
