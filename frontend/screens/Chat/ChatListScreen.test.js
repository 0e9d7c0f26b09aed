import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useUnreadMessageCount } from '../../api/chats';
import CountBadge from '../../components/CountBadge';
import { useOutboxStore } from '../../stores/outboxStore';
import { buildPage } from '../../tests/builders';
import { buildChat, buildConnection, buildMessage } from '../../tests/chatBuilders';
import { FakeWebSocket } from '../../tests/fakeWebSocket';
import { mockApi } from '../../tests/mockApi';
import { renderScreen, renderWithProviders } from '../../tests/renderWithProviders';
import ChatConnection from './ChatConnection';
import ChatListScreen from './ChatListScreen';
import ShareToChatSheet from './ShareToChatSheet';

function ConnectedList(screenProps) {
  return (
    <>
      <ChatConnection />
      <CountBadge count={useUnreadMessageCount()} />
      <ChatListScreen {...screenProps} />
    </>
  );
}

beforeEach(() => {
  FakeWebSocket.install();
  useOutboxStore.setState(useOutboxStore.getInitialState());
  mockApi.onGet('/chats').reply(200, buildPage([buildChat()]));
  mockApi.onGet('/connections').reply(200, buildPage([buildConnection({ status: 'accepted' })]));
  mockApi.onPost('/chats', { userId: 'user-2' }).reply(200, buildChat());
});

async function renderListAndReceiveMessage() {
  mockApi.onGet('/chats/chat-1').reply(200, buildChat());
  const { services, queryClient } = renderScreen(ConnectedList);
  await services.pushNotifier.register();
  await screen.findByText('Line 1');
  const socket = FakeWebSocket.getLatest().completeHandshake();
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  mockApi.onGet('/chats/unread-count').reply(200, { unreadCount: 7 });
  socket.emitEvent({ type: 'message.new', message: buildMessage(2) });
  return services;
}

it('updates the row and the unread count when a message arrives', async () => {
  await renderListAndReceiveMessage();

  expect(await screen.findByLabelText(/Arjun K., 1 unread, Line 2/)).toBeTruthy();
  expect(await screen.findByText('7')).toBeTruthy();
});

it('shows an alert when a message arrives', async () => {
  const { pushNotifier } = await renderListAndReceiveMessage();

  await waitFor(() =>
    expect(pushNotifier.show).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'Arjun K.', body: 'Line 2', path: 'chats/chat-1' }),
    ),
  );
});

it.each([
  [2, [['chat-chat-1']]],
  [1, []],
])(
  'dismisses the alert of message 2 only if it is the deleted one (deleted id %i)',
  async (id, expectedCalls) => {
    const { pushNotifier } = await renderListAndReceiveMessage();
    await waitFor(() => expect(pushNotifier.show).toHaveBeenCalled());
    const message = buildMessage(id, { isHidden: true, text: null });
    mockApi.onGet('/chats').reply(200, buildPage([buildChat({ lastMessage: message })]));

    FakeWebSocket.getLatest().emitEvent({ type: 'message.updated', message });

    expect(await screen.findByText('This message was removed')).toBeTruthy();
    expect(pushNotifier.dismiss.mock.calls).toEqual(expectedCalls);
  },
);

it('starts a chat with a connection from the empty state', async () => {
  mockApi.onGet('/chats').reply(200, buildPage([]));
  mockApi.onGet('/connections/counts').reply(200, { accepted: 1, incoming: 0, outgoing: 0 });
  const { onNavigate } = renderScreen(ChatListScreen);

  fireEvent.press(await screen.findByLabelText('New chat'));
  fireEvent.press(await screen.findByText('Arjun K.'));

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith({ name: 'ChatThread', params: { chatId: 'chat-1' } }),
  );
});

it('searches a long list of connections by name', async () => {
  mockApi.onGet('/connections/counts').reply(200, { accepted: 40, incoming: 0, outgoing: 0 });
  renderScreen(ChatListScreen);
  fireEvent.press(await screen.findByLabelText('New chat'));
  const searchField = await screen.findByLabelText('Search your connections');
  mockApi.onGet('/connections').reply(200, buildPage([]));

  fireEvent.changeText(searchField, 'Zoya');

  expect(await screen.findByText('No connection is named “Zoya”.')).toBeTruthy();
  expect(mockApi.history.get.at(-1).params.name).toBe('Zoya');
});

it('queues a shared post for the chosen connection', async () => {
  renderWithProviders(<ShareToChatSheet isOpen content={{ postId: 'post-1' }} onClose={jest.fn()} />);

  fireEvent.press(await screen.findByLabelText('Send to Arjun K.'));

  await screen.findByLabelText('Sent to Arjun K.');
  expect(useOutboxStore.getState().entries).toMatchObject([{ chatId: 'chat-1', postId: 'post-1' }]);
});
