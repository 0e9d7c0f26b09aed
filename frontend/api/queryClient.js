import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useAuthStore } from '../stores/authStore';
import { shouldRetryQuery } from './ApiError';

const CACHE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000;
const STALE_TIME_MS = 10_000;
const PERSIST_THROTTLE_MS = 3000;

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: { staleTime: STALE_TIME_MS, gcTime: CACHE_LIFETIME_MS, retry: shouldRetryQuery },
      // A write made offline fails at once, so that its form can say so and keep its values.
      mutations: { networkMode: 'always' },
    },
  });
}

/** A query with `meta: { persist: false }` stays in memory. A different account or version discards the file. */
export function createPersistOptions(fileStore, userId) {
  // A throttled write can run after its account has signed out or been deleted.
  async function writeWhileSignedIn(name, content) {
    if (useAuthStore.getState().userId === userId) await fileStore.write(name, content);
  }

  return {
    persister: createAsyncStoragePersister({
      key: 'query-cache.json',
      storage: { getItem: fileStore.readText, setItem: writeWhileSignedIn, removeItem: fileStore.remove },
      throttleTime: PERSIST_THROTTLE_MS,
    }),
    buster: `${Constants.expoConfig?.version}:${userId}`,
    maxAge: CACHE_LIFETIME_MS,
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: (query) => query.state.data !== undefined && query.meta?.persist !== false,
    },
  };
}

/** Reports connectivity and foreground state to react-query. Returns the unsubscribe function. */
export function subscribeToDeviceState(network) {
  const unsubscribeNetwork = network.subscribe((isOnline) => onlineManager.setOnline(isOnline));
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    unsubscribeNetwork();
    appStateSubscription.remove();
  };
}

function subscribeToOnlineState(onChange) {
  return onlineManager.subscribe(onChange);
}

export function useIsOnline() {
  return useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
}
