import { queryOptions, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { chatSocket } from '../services/chatSocket';
import { apiClient } from './client';
import { usePagedQuery } from './pagination';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const chatKeys = {
  all: ['chats'],
  list: ['chats', 'list'],
  unreadCount: ['chats', 'unread-count'],
  details: ['chats', 'detail'],
  detail: (chatId) => ['chats', 'detail', chatId],
  messages: (chatId) => ['chats', 'messages', chatId],
};

export function useChats() {
  return usePagedQuery({ queryKey: chatKeys.list, path: '/chats' });
}

export function buildChatQuery(chatId) {
  return queryOptions({
    queryKey: chatKeys.detail(chatId),
    /** @returns {Promise<Schemas['ChatResponse']>} */
    queryFn: () => apiClient.get(`/chats/${chatId}`),
  });
}

export function useChat(chatId) {
  const queryClient = useQueryClient();
  return useQuery({
    ...buildChatQuery(chatId),
    staleTime: 0,
    initialData: () =>
      queryClient
        .getQueryData(chatKeys.list)
        ?.pages.flatMap((page) => page.items)
        .find((chat) => chat.id === chatId),
  });
}

export function useUnreadMessageCount() {
  const query = useQuery({
    queryKey: chatKeys.unreadCount,
    queryFn: () => apiClient.get('/chats/unread-count'),
  });
  return query.data?.unreadCount ?? 0;
}

/** Resolves to the chat with a connected user. */
export function useOpenChat() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (userId) => apiClient.post('/chats', { userId }),
    onSuccess: (chat) => queryClient.setQueryData(chatKeys.detail(chat.id), chat),
  });
}

/** The caches change when the server's `message.read` event arrives. */
export function useMarkChatRead(chatId) {
  return useMutation({ mutationFn: (messageId) => apiClient.post(`/chats/${chatId}/read`, { messageId }) });
}

export function useIsSocketReady() {
  return useSyncExternalStore(chatSocket.subscribe, chatSocket.getIsReady);
}

export function sendTypingSignal(chatId) {
  chatSocket.sendFrame({ type: 'typing', chatId });
}
