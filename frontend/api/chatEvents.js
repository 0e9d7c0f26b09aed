import { useAuthStore } from '../stores/authStore';
import { removeOutboxEntry } from '../stores/outboxStore';
import { clearTyping, markTyping } from '../stores/typingStore';
import { cacheMessage, updateCachedMessage } from './chatMessages';
import { chatKeys } from './chats';
import { notificationKeys } from './notifications';
import { mapPagedItems } from './pagination';
import { invalidateRelations, peopleKeys } from './people';

const UNAUTHENTICATED_CLOSE_CODE = 4401;

function isOwnId(userId) {
  return userId === useAuthStore.getState().userId;
}

/** Applies `getChanges` to every cached chat that `isMatch` accepts. */
function updateChats(queryClient, isMatch, getChanges) {
  const updateChat = (chat) => (isMatch(chat) ? { ...chat, ...getChanges(chat) } : chat);
  queryClient.setQueryData(chatKeys.list, (data) => mapPagedItems(data, (chats) => chats.map(updateChat)));
  // Writing to a query clears its error, which would reveal a chat that a block has hidden.
  const predicate = ({ state }) => state.status === 'success' && isMatch(state.data);
  queryClient.setQueriesData({ queryKey: chatKeys.details, predicate }, updateChat);
  // A response that is on its way may be older than this event.
  queryClient.invalidateQueries({ queryKey: chatKeys.list, fetchStatus: 'fetching' });
}

function handleStoredMessage(queryClient, { message }) {
  const isOwn = isOwnId(message.senderId);
  cacheMessage(queryClient, message);
  updateChats(
    queryClient,
    (chat) => chat.id === message.chatId && message.id > (chat.lastMessage?.id ?? 0),
    (chat) => ({ lastMessage: message, unreadCount: chat.unreadCount + (isOwn ? 0 : 1) }),
  );
  // The list is reloaded only when its order changes.
  if (queryClient.getQueryData(chatKeys.list)?.pages[0].items[0]?.id !== message.chatId) {
    queryClient.invalidateQueries({ queryKey: chatKeys.list });
  }
  if (isOwn) {
    removeOutboxEntry(message.clientId);
  } else {
    clearTyping(message.chatId);
    queryClient.invalidateQueries({ queryKey: chatKeys.unreadCount });
  }
}

function handleRead(queryClient, { chatId, userId, messageId }) {
  const isMatch = (chat) => chat.id === chatId;
  if (!isOwnId(userId)) {
    updateChats(queryClient, isMatch, () => ({ otherLastReadMessageId: messageId }));
    return;
  }
  updateChats(queryClient, isMatch, ({ lastMessage }) =>
    lastMessage?.id > messageId && !isOwnId(lastMessage.senderId) ? {} : { unreadCount: 0 },
  );
  queryClient.invalidateQueries({ queryKey: chatKeys.unreadCount });
}

function catchUp(queryClient) {
  queryClient.invalidateQueries({ queryKey: chatKeys.all });
  queryClient.invalidateQueries({ queryKey: notificationKeys.all });
  queryClient.invalidateQueries({ queryKey: peopleKeys.all });
}

function reloadProfile(queryClient) {
  queryClient.invalidateQueries({ queryKey: ['me'] });
}

const EVENT_HANDLERS = {
  ready: catchUp,
  sync: catchUp,
  'message.new': handleStoredMessage,
  'message.ack': handleStoredMessage,
  'message.read': handleRead,
  'message.updated': (queryClient, { message }) => updateCachedMessage(queryClient, message),
  typing: (_queryClient, { chatId }) => markTyping(chatId),
  presence: (queryClient, { userId, isOnline }) =>
    updateChats(
      queryClient,
      (chat) => chat.user.id === userId,
      () => ({ isOnline }),
    ),
  'connection.changed': invalidateRelations,
  'profile.changed': reloadProfile,
  // The profile request then gets 401, which signs the user out.
  closed: (queryClient, { code }) => code === UNAUTHENTICATED_CLOSE_CODE && reloadProfile(queryClient),
};

/** Applies an event of `chatSocket` to the query cache and the stores. */
export function applySocketEvent(queryClient, event) {
  EVENT_HANDLERS[event.type]?.(queryClient, event);
}
