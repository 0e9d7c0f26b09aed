import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../services/ServicesContext';
import { getServerTimeMs } from '../services/serverClock';
import { apiClient } from './client';
import { mapPagedItems, usePagedQuery } from './pagination';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const notificationKeys = {
  all: ['notifications'],
  list: ['notifications', 'list'],
  unreadCount: ['notifications', 'unread-count'],
  permission: ['notification-permission'],
};

export function useNotifications() {
  return usePagedQuery({ queryKey: notificationKeys.list, path: '/notifications' });
}

export function useUnreadNotificationCount() {
  const query = useQuery({
    queryKey: notificationKeys.unreadCount,
    queryFn: () => apiClient.get('/notifications/unread-count'),
  });
  return query.data?.unreadCount ?? 0;
}

/** Adds a pushed notification without a request, because a result reaches every participant at once. */
export function cacheNotification(queryClient, /** @type {Schemas['NotificationResponse']} */ notification) {
  queryClient.setQueryData(notificationKeys.list, (data) => {
    if (!data) return data;
    const [firstPage, ...otherPages] = data.pages;
    const items = [notification, ...firstPage.items.filter(({ id }) => id !== notification.id)];
    return { ...data, pages: [{ ...firstPage, items }, ...otherPages] };
  });
  queryClient.setQueryData(
    notificationKeys.unreadCount,
    (data) => data && { unreadCount: data.unreadCount + 1 },
  );
  queryClient.invalidateQueries({ queryKey: notificationKeys.all, fetchStatus: 'fetching' });
}

/** Marks the inclusive id range `{ firstId, lastId }` as read, optimistically. */
export function useMarkNotificationsRead() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (/** @type {Schemas['NotificationReadRequest']} */ range) =>
      apiClient.post('/notifications/read', range),
    onMutate({ firstId, lastId }) {
      const previousData = queryClient.getQueryData(notificationKeys.list);
      const readAt = new Date(getServerTimeMs()).toISOString();
      const markRead = (item) => (item.id >= firstId && item.id <= lastId ? { ...item, readAt } : item);
      queryClient.setQueryData(
        notificationKeys.list,
        mapPagedItems(previousData, (items) => items.map(markRead)),
      );
      return previousData;
    },
    onError: (_error, _range, previousData) => queryClient.setQueryData(notificationKeys.list, previousData),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: notificationKeys.all }),
  });
}

/** `status` is read again when the app returns from the system settings. */
export function useNotificationPermission() {
  const { pushNotifier } = useServices();
  const query = useQuery({
    queryKey: notificationKeys.permission,
    queryFn: () => pushNotifier.getPermissionStatus(),
    staleTime: 0,
    networkMode: 'always',
    meta: { persist: false },
  });
  return { status: query.data, requestPermission: () => pushNotifier.register().then(() => query.refetch()) };
}
