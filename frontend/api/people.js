import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { chatKeys } from './chats';
import { apiClient } from './client';
import { notificationKeys } from './notifications';
import { mapPagedItems, usePagedQuery } from './pagination';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const peopleKeys = {
  all: ['people'],
  list: (filter) => ['people', 'list', filter],
  byName: (name) => ['people', 'by-name', name],
  counts: ['people', 'counts'],
  profile: (userId) => ['people', 'profile', userId],
  blocks: ['people', 'blocks'],
  // Outside `all`: a suggestion that was just acted on stays in its row until the list is refreshed.
  suggestions: ['suggestions'],
};

export function invalidateRelations(queryClient) {
  queryClient.invalidateQueries({ queryKey: peopleKeys.suggestions, refetchType: 'none' });
  queryClient.invalidateQueries({ queryKey: chatKeys.all });
  queryClient.invalidateQueries({ queryKey: notificationKeys.all });
  return queryClient.invalidateQueries({ queryKey: peopleKeys.all });
}

/** `filter` is "suggested", or a `ConnectionFilter`. */
export function usePeople(filter) {
  return usePagedQuery(
    filter === 'suggested'
      ? { queryKey: peopleKeys.suggestions, path: '/people/suggestions' }
      : { queryKey: peopleKeys.list(filter), path: '/connections', params: { filter } },
  );
}

/** The accepted connections whose name contains `name`, which may be empty. */
export function useConnectionsByName(name) {
  return usePagedQuery({
    queryKey: peopleKeys.byName(name),
    path: '/connections',
    params: { name: name || undefined },
    placeholderData: keepPreviousData,
    meta: { persist: !name },
  });
}

/** @returns {Schemas['ConnectionCounts'] | undefined} */
export function useConnectionCounts() {
  return useQuery({ queryKey: peopleKeys.counts, queryFn: () => apiClient.get('/connections/counts') }).data;
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['PublicProfile']>} */
export function usePublicProfile(userId) {
  return useQuery({ queryKey: peopleKeys.profile(userId), queryFn: () => apiClient.get(`/users/${userId}`) });
}

const CONNECTION_REQUESTS = {
  connect: ({ userId }) => apiClient.post('/connections', { toId: userId }),
  accept: ({ connectionId }) => apiClient.post(`/connections/${connectionId}/accept`),
  delete: ({ connectionId }) => apiClient.delete(`/connections/${connectionId}`).then(() => null),
};

/** Takes `{ action, userId, connectionId }`, where `action` is "connect", "accept" or "delete". */
export function useChangeConnection() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => CONNECTION_REQUESTS[variables.action](variables),
    onSuccess(connection, { userId }) {
      queryClient.setQueryData(peopleKeys.suggestions, (data) =>
        mapPagedItems(data, (items) =>
          items.map((item) => (item.user.id === userId ? { ...item, connection } : item)),
        ),
      );
      queryClient.setQueryData(
        peopleKeys.profile(userId),
        (profile) => profile && { ...profile, connection },
      );
    },
    // A refusal usually means that the other user changed the connection first.
    onSettled: (_connection, error) => {
      if (!error?.isTransient) invalidateRelations(queryClient);
    },
  });
}

export function useBlockedUsers() {
  return usePagedQuery({ queryKey: peopleKeys.blocks, path: '/blocks' });
}

function useBlockMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({ mutationFn, onSuccess: () => void queryClient.invalidateQueries() });
}

export function useBlockUser() {
  return useBlockMutation((userId) => apiClient.post('/blocks', { userId }));
}

export function useUnblockUser() {
  return useBlockMutation((userId) => apiClient.delete(`/blocks/${userId}`));
}
