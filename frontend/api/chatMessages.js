import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { removeStoredEntries } from '../stores/outboxStore';
import { chatKeys } from './chats';
import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']['MessageResponse']} Message */

const HISTORY_PAGE_SIZE = 30;
const CATCH_UP_PAGE_SIZE = 100;

/** @returns {Message[]} Each message once, in the server's order. `received` replaces a cached copy. */
export function mergeMessages(cached = [], received) {
  const messagesById = new Map([...cached, ...received].map((message) => [message.id, message]));
  return [...messagesById.values()].sort((first, second) => first.id - second.id);
}

/** Returns the last message before a missing one, if any is missing. */
function findMessageBeforeGap(messages) {
  return messages.find(
    (message, index) => index + 1 < messages.length && messages[index + 1].previousId !== message.id,
  );
}

function fetchMessagePage(chatId, params) {
  return apiClient.get(`/chats/${chatId}/messages`, { params });
}

/** Also fetches the cached messages again, since any of them may have been deleted or hidden. */
async function fetchMissedMessages(chatId, cached) {
  let after = cached[0].previousId;
  const messages = [];
  while (after !== null) {
    const { items, nextCursor } = await fetchMessagePage(chatId, { after, limit: CATCH_UP_PAGE_SIZE });
    messages.push(...items);
    after = nextCursor && items.at(-1).id;
  }
  return messages;
}

/** Adds a message from the socket to its thread, and catches up if an earlier one is missing. */
export function cacheMessage(queryClient, message) {
  const queryKey = chatKeys.messages(message.chatId);
  if (!queryClient.getQueryState(queryKey)) return;
  const messages = queryClient.setQueryData(queryKey, (cached) => mergeMessages(cached, [message]));
  if (findMessageBeforeGap(messages)) queryClient.invalidateQueries({ queryKey });
}

/** Replaces a message that was deleted, hidden or restored. One older than the loaded history is not added. */
export function updateCachedMessage(queryClient, message) {
  const queryKey = chatKeys.messages(message.chatId);
  queryClient.setQueryData(queryKey, (cached) =>
    cached?.map((other) => (other.id === message.id ? message : other)),
  );
  // A response that is on its way may be older than this change.
  queryClient.invalidateQueries({ queryKey, fetchStatus: 'fetching' });
  queryClient.invalidateQueries({ queryKey: chatKeys.list });
  queryClient.invalidateQueries({ queryKey: chatKeys.detail(message.chatId) });
}

/** `data` is the loaded messages, oldest first. A refetch catches up. */
export function useMessages(chatId) {
  const queryClient = useQueryClient();

  // A closed thread keeps only its latest page, which bounds the offline cache.
  useEffect(
    () => () =>
      queryClient.setQueryData(chatKeys.messages(chatId), (cached) => cached?.slice(-HISTORY_PAGE_SIZE)),
    [queryClient, chatId],
  );

  return useQuery({
    queryKey: chatKeys.messages(chatId),
    staleTime: 0,
    async queryFn({ queryKey }) {
      const cached = queryClient.getQueryData(queryKey);
      const received = cached?.length
        ? await fetchMissedMessages(chatId, cached)
        : (await fetchMessagePage(chatId, { limit: HISTORY_PAGE_SIZE })).items;
      removeStoredEntries(received);
      // The socket may have added messages during the request.
      return mergeMessages(queryClient.getQueryData(queryKey), received);
    },
  });
}

export function useLoadOlderMessages(chatId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (before) => fetchMessagePage(chatId, { before, limit: HISTORY_PAGE_SIZE }),
    onSuccess: ({ items }) =>
      queryClient.setQueryData(chatKeys.messages(chatId), (cached) => mergeMessages(cached, items)),
  });
}

/** Deletes one of the user's own messages for both members. */
export function useDeleteMessage() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (/** @type {Message} */ { chatId, id }) =>
      apiClient.delete(`/chats/${chatId}/messages/${id}`),
    // The socket, which reports the same change, may be reconnecting.
    onSuccess: (_data, message) =>
      updateCachedMessage(queryClient, {
        ...message,
        isHidden: true,
        text: null,
        imageUrl: null,
        postId: null,
      }),
  });
}
