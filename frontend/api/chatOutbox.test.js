import AsyncStorage from '@react-native-async-storage/async-storage';

import { calculateReconnectDelayMs, chatSocket, REPLY_TIMEOUT_MS } from '../services/chatSocket';
import { enqueueMessage, restoreOutbox, useOutboxStore } from '../stores/outboxStore';
import { buildErrorBody } from '../tests/builders';
import { FakeWebSocket } from '../tests/fakeWebSocket';
import { mockApi } from '../tests/mockApi';
import { startOutboxSender } from './chatOutbox';

jest.mock('expo-crypto', () => require('../tests/fakeExpoCrypto'));

const FIRST_RECONNECT_DELAY_MS = 1000;

let socket;
let stopSender;

function listSentTexts(webSocket = socket) {
  return webSocket.getFrames('message.send').map(({ text }) => text);
}

function replyToLastMessage(event) {
  socket.emitEvent({ clientId: socket.getFrames('message.send').at(-1).clientId, ...event });
}

async function restartApp(userId) {
  const storedOutbox = await AsyncStorage.getItem('chat-outbox');
  useOutboxStore.setState(useOutboxStore.getInitialState());
  await AsyncStorage.setItem('chat-outbox', storedOutbox);
  await restoreOutbox(userId);
}

beforeEach(() => {
  jest.useFakeTimers();
  FakeWebSocket.install();
  useOutboxStore.setState({ userId: 'user-1', entries: [] });
  stopSender = startOutboxSender();
  chatSocket.start('https://api.test', 'token');
  socket = FakeWebSocket.getLatest().completeHandshake();
});

afterEach(() => {
  stopSender();
  chatSocket.stop();
  jest.useRealTimers();
});

it('authenticates in the first frame and not in the URL', () => {
  expect(socket.url).toBe('wss://api.test/ws');
  expect(socket.sentFrames).toEqual([{ type: 'connect', token: 'token' }]);
});

it('doubles the reconnect delay up to 30 s', () => {
  expect([0, 1, 2, 20].map((count) => calculateReconnectDelayMs(count, 1))).toEqual([
    1000, 2000, 4000, 30_000,
  ]);
});

it('replaces a connection that does not answer a ping', () => {
  jest.advanceTimersToNextTimer();
  expect(socket.getFrames('ping')).toHaveLength(1);

  jest.advanceTimersByTime(REPLY_TIMEOUT_MS + FIRST_RECONNECT_DELAY_MS);

  expect(socket.isClosed).toBe(true);
  expect(FakeWebSocket.instances).toHaveLength(2);
});

it('sends the next message only after the ack of the previous one', () => {
  enqueueMessage('chat-1', { text: 'one' });
  enqueueMessage('chat-1', { text: 'two' });
  expect(listSentTexts()).toEqual(['one']);

  replyToLastMessage({ type: 'message.ack' });

  expect(listSentTexts()).toEqual(['one', 'two']);
});

it('resends with the same clientId when the ack is lost', () => {
  enqueueMessage('chat-1', { text: 'one' });

  jest.advanceTimersByTime(REPLY_TIMEOUT_MS + FIRST_RECONNECT_DELAY_MS);
  const nextSocket = FakeWebSocket.getLatest().completeHandshake();

  expect(nextSocket).not.toBe(socket);
  expect(nextSocket.getFrames('message.send')).toEqual(socket.getFrames('message.send'));
});

it('waits for retryAfterSec and resends', () => {
  enqueueMessage('chat-1', { text: 'one' });
  replyToLastMessage({ type: 'error', code: 'rate_limit_exceeded', details: { retryAfterSec: 20 } });

  jest.advanceTimersByTime(19_000);
  expect(listSentTexts()).toEqual(['one']);
  jest.advanceTimersByTime(1000);
  expect(listSentTexts()).toEqual(['one', 'one']);
});

it('keeps a refused photo and continues with the next message', async () => {
  mockApi.onPost('/uploads').reply(413, buildErrorBody('image_too_large'));

  enqueueMessage('chat-1', { image: { uri: 'file:///photo.jpg', file: 'photo' } });
  enqueueMessage('chat-1', { text: 'two' });
  await jest.advanceTimersByTimeAsync(1);

  expect(useOutboxStore.getState().entries[0].error.code).toBe('image_too_large');
  expect(listSentTexts()).toEqual(['two']);
});

it.each([
  ['user-1', ['one']],
  ['user-3', []],
])('after a restart as %s, sends %j', async (userId, expectedTexts) => {
  chatSocket.stop();
  enqueueMessage('chat-1', { text: 'one' });

  await restartApp(userId);
  chatSocket.start('https://api.test', 'token');

  expect(listSentTexts(FakeWebSocket.getLatest().completeHandshake())).toEqual(expectedTexts);
});
