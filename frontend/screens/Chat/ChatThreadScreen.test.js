import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { useIsOnline } from '../../api/queryClient';
import { clearDrafts } from '../../stores/draftStore';
import { useOutboxStore } from '../../stores/outboxStore';
import { buildErrorBody, buildPage } from '../../tests/builders';
import { buildChat, buildMessage, buildPublicProfile } from '../../tests/chatBuilders';
import { FakeWebSocket } from '../../tests/fakeWebSocket';
import { mockApi } from '../../tests/mockApi';
import { renderScreen } from '../../tests/renderWithProviders';
import ChatConnection from './ChatConnection';
import ChatListScreen from './ChatListScreen';
import ChatThreadScreen from './ChatThreadScreen';

jest.mock('expo-crypto', () => require('../../tests/fakeExpoCrypto'));

let storedMessages;

function ConnectedThread(screenProps) {
  return (
    <>
      <ChatConnection />
      <ChatThreadScreen {...screenProps} />
    </>
  );
}

function replyWithMessages({ params: { after, before = Infinity, limit } }) {
  const items =
    after === undefined
      ? storedMessages.filter(({ id }) => id < before).reverse()
      : storedMessages.filter(({ id }) => id > after);
  return [200, buildPage(items.slice(0, limit), items.length > limit ? 'cursor' : null)];
}

async function openThread(chat = buildChat()) {
  mockApi.onGet('/chats/chat-1').reply(200, chat);
  const rendered = renderScreen(ConnectedThread, { params: { chatId: 'chat-1' } });
  await screen.findAllByText(/Line/);
  await waitFor(() => expect(FakeWebSocket.getLatest()).toBeDefined());
  const socket = FakeWebSocket.getLatest().completeHandshake();
  await waitFor(() => expect(rendered.queryClient.isFetching()).toBe(0));
  const listCachedIds = () =>
    rendered.queryClient.getQueryData(['chats', 'messages', 'chat-1']).map(({ id }) => id);
  return { ...rendered, socket, listCachedIds };
}

function sendText(socket, text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  fireEvent.press(screen.getByLabelText('Send'));
  return socket.getFrames('message.send').at(-1).clientId;
}

function buildRemovedMessage(id) {
  return buildMessage(id, { isHidden: true, text: null });
}

function confirmDeletion(text) {
  fireEvent(screen.getByText(text), 'longPress');
  fireEvent.press(screen.getByText('Delete for everyone'));
  fireEvent.press(screen.getByLabelText('Delete'));
}

function buildMessages(count) {
  return Array.from({ length: count }, (_, index) => buildMessage(index + 1));
}

beforeEach(() => {
  FakeWebSocket.install();
  useOutboxStore.setState(useOutboxStore.getInitialState());
  clearDrafts();
  storedMessages = buildMessages(1);
  mockApi.onGet('/chats/chat-1/messages').reply(replyWithMessages);
  mockApi.onPost('/chats/chat-1/read').reply(204);
});

it('shows a message as sending, then sent, then read', async () => {
  const { socket } = await openThread();

  const clientId = sendText(socket, 'Option C');
  await screen.findByLabelText(/Option C.*Sending$/);
  socket.emitEvent({
    type: 'message.ack',
    clientId,
    message: buildMessage(2, { senderId: 'user-1', clientId, text: 'Option C' }),
  });
  await screen.findByLabelText(/Option C.*Sent$/);
  socket.emitEvent({ type: 'message.read', chatId: 'chat-1', userId: 'user-2', messageId: 2 });

  expect(await screen.findByLabelText(/Option C.*Read$/)).toBeTruthy();
});

it('lists a message written offline in a thread whose history was never loaded', async () => {
  function ListThenThread(screenProps) {
    const isOnline = useIsOnline();
    return isOnline ? <ChatListScreen {...screenProps} /> : <ChatThreadScreen {...screenProps} />;
  }
  mockApi.onGet('/chats').reply(200, buildPage([buildChat()]));
  renderScreen(ListThenThread, { params: { chatId: 'chat-1' } });
  await screen.findByText('Line 1');
  act(() => onlineManager.setOnline(false));

  fireEvent.changeText(await screen.findByLabelText('Message'), 'Option C');
  fireEvent.press(screen.getByLabelText('Send'));

  expect(await screen.findByLabelText(/Option C.*Sending$/)).toBeTruthy();
  expect(screen.getByText('Line 1')).toBeTruthy();
});

it('shows why a message was refused and resends it on Retry', async () => {
  const { socket } = await openThread();
  const clientId = sendText(socket, 'Option C');

  socket.emitEvent({ type: 'error', clientId, code: 'not_connected', details: {} });
  await screen.findByText('Not sent. You can chat only with your connections.');
  fireEvent.press(screen.getByLabelText('Retry'));

  expect(socket.getFrames('message.send').map((frame) => frame.clientId)).toEqual([clientId, clientId]);
});

it('shows a message with a lost ack and three missed ones once each', async () => {
  const { socket, listCachedIds } = await openThread();
  const clientId = sendText(socket, 'Line 2');
  const message = buildMessage(2, { senderId: 'user-1', clientId });
  storedMessages.push(message, buildMessage(3), buildMessage(4), buildMessage(5));

  socket.dropConnection();
  await waitFor(() => expect(FakeWebSocket.instances).toHaveLength(2));
  FakeWebSocket.getLatest().completeHandshake().emitEvent({ type: 'message.ack', clientId, message });

  await screen.findByText('Line 5');
  expect(listCachedIds()).toEqual([1, 2, 3, 4, 5]);
  expect(screen.getAllByText(/^Line [0-9]$/)).toHaveLength(5);
});

it('drops a refused resend of a message that the server had stored', async () => {
  const { socket } = await openThread();
  const clientId = sendText(socket, 'Line 2');
  storedMessages.push(buildMessage(2, { senderId: 'user-1', clientId }));

  socket.emitEvent({ type: 'error', clientId, code: 'not_connected', details: {} });
  socket.emitEvent({ type: 'sync' });

  await screen.findByLabelText(/Line 2.*Sent$/);
  expect(useOutboxStore.getState().entries).toEqual([]);
});

it('fetches every missing page when a message arrives after a gap', async () => {
  const { socket, listCachedIds } = await openThread();
  storedMessages = buildMessages(150);

  socket.emitEvent({ type: 'message.new', message: storedMessages.at(-1) });

  await waitFor(() => expect(listCachedIds()).toEqual(storedMessages.map(({ id }) => id)));
});

it('loads earlier messages', async () => {
  storedMessages = buildMessages(40);
  const { listCachedIds } = await openThread();

  fireEvent(screen.UNSAFE_getAllByProps({ keyboardDismissMode: 'on-drag' })[0], 'startReached');

  await waitFor(() => expect(listCachedIds()).toHaveLength(40));
});

it('marks a received message as read', async () => {
  const { socket } = await openThread();

  socket.emitEvent({ type: 'message.new', message: buildMessage(2) });

  await waitFor(() => expect(mockApi.history.post.at(-1).data).toBe('{"messageId":2}'));
});

it('shows presence and typing', async () => {
  const { socket } = await openThread();

  socket.emitEvent({ type: 'typing', chatId: 'chat-1' });
  await screen.findByText('Typing…');
  socket.emitEvent({ type: 'presence', userId: 'user-2', isOnline: true });
  socket.emitEvent({ type: 'message.new', message: buildMessage(2) });

  expect(await screen.findByText('Online')).toBeTruthy();
});

it.each([
  ['javascript:alert(1) https://ncert.nic.in/book.', 'https://ncert.nic.in/book'],
  ['(see https://ncert.nic.in/book)', 'https://ncert.nic.in/book'],
  ['https://example.org/Work_(physics), then this', 'https://example.org/Work_(physics)'],
])('links only the web address in "%s"', async (text, expectedUrl) => {
  storedMessages = [buildMessage(1, { text: `Line ${text}` })];
  const { services } = await openThread();

  fireEvent.press(screen.getByRole('link'));

  expect(services.browser.openLink).toHaveBeenCalledWith(expectedUrl);
});

it('offers Report on a long press of a link', async () => {
  storedMessages = [buildMessage(1, { text: 'Line https://example.com/answer-key' })];
  await openThread();

  act(() => screen.getByRole('link').props.onLongPress());

  expect(screen.getByText('Report message')).toBeTruthy();
});

it('previews a shared post, and says when one is unavailable', async () => {
  storedMessages.push(
    buildMessage(2, { text: null, postId: 'post-1' }),
    buildMessage(3, { text: null, postId: 'hidden' }),
  );
  mockApi.onGet('/posts/post-1').reply(200, { id: 'post-1', author: null, excerpt: 'Rolling on an incline' });
  const { onNavigate } = await openThread();

  fireEvent.press(await screen.findByText('Post by Kasauti editors'));

  expect(onNavigate).toHaveBeenCalledWith({ name: 'PostDetail', params: { postId: 'post-1' } });
  expect(screen.getByText('No longer available')).toBeTruthy();
});

it('keeps an overlong draft and disables Send', async () => {
  await openThread();

  fireEvent.changeText(screen.getByLabelText('Message'), 'a'.repeat(2001));

  expect(screen.getByText('Too long: 2,001 / 2,000')).toBeTruthy();
  expect(screen.getByLabelText('Send')).toBeDisabled();
});

it('acceptance 11: offers Connect in place of the composer without a connection', async () => {
  mockApi.onGet('/users/user-2').reply(200, buildPublicProfile());

  await openThread(buildChat({ isConnected: false }));

  expect(await screen.findByLabelText('Connect')).toBeTruthy();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

it('hides the thread when a block arrives', async () => {
  const { socket, queryClient } = await openThread();
  mockApi.onGet('/chats/chat-1').reply(404, buildErrorBody('not_found'));

  socket.emitEvent({ type: 'connection.changed' });

  await screen.findByText('This is no longer available.');
  socket.emitEvent({ type: 'presence', userId: 'user-3', isOnline: true });
  expect(queryClient.getQueryState(['chats', 'detail', 'chat-1']).status).toBe('error');
  expect(screen.queryByText('Line 1')).toBeNull();
});

describe('deleting a message', () => {
  it('replaces an own message after confirmation', async () => {
    storedMessages = [buildMessage(1, { senderId: 'user-1' })];
    mockApi.onDelete('/chats/chat-1/messages/1').reply(204);
    await openThread();

    confirmDeletion('Line 1');

    expect(await screen.findByText('This message was removed')).toBeTruthy();
    await waitFor(() => expect(screen.queryByText('Delete this message?')).toBeNull());
    expect(screen.queryByText('Line 1')).toBeNull();
  });

  it('keeps the message and shows the error when the request fails', async () => {
    storedMessages = [buildMessage(1, { senderId: 'user-1' })];
    mockApi.onDelete('/chats/chat-1/messages/1').reply(404, buildErrorBody('not_found'));
    await openThread();

    confirmDeletion('Line 1');

    expect(await screen.findByText('This is no longer available.')).toBeTruthy();
    expect(screen.getByText('Line 1', { includeHiddenElements: true })).toBeTruthy();
  });

  it('is not offered for a received message', async () => {
    await openThread();

    fireEvent(screen.getByText('Line 1'), 'longPress');

    expect(screen.getByText('Report message')).toBeTruthy();
    expect(screen.queryByText('Delete for everyone')).toBeNull();
  });

  it('does not load history for a deletion that is older than the loaded messages', async () => {
    storedMessages = buildMessages(40);
    const { socket, listCachedIds, queryClient } = await openThread();
    const loadedIds = listCachedIds();

    socket.emitEvent({ type: 'message.updated', message: buildRemovedMessage(1) });

    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    expect(listCachedIds()).toEqual(loadedIds);
  });

  it('catches up on the deletion of any loaded message', async () => {
    const { socket, queryClient, listCachedIds } = await openThread();
    storedMessages = buildMessages(40);
    socket.emitEvent({ type: 'sync' });
    await waitFor(() => expect(listCachedIds()).toHaveLength(40));
    storedMessages[0] = buildRemovedMessage(1);

    socket.emitEvent({ type: 'sync' });

    await waitFor(() =>
      expect(queryClient.getQueryData(['chats', 'messages', 'chat-1'])[0]).toEqual(buildRemovedMessage(1)),
    );
  });
});
