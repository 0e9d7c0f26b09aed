import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { anchorServerClock, restoreServerClock, trackAppState } from '../services/serverClock';
import { apiClient } from './client';

/** Sends a request whose response has `now`, and anchors the server clock to it. */
export async function sendTimedRequest(config) {
  const sentAt = { monotonicMs: performance.now(), wallMs: Date.now() };
  const response = await apiClient.request(config);
  const roundTripMs = performance.now() - sentAt.monotonicMs;
  // A response that outlived the timeout waited while the app was suspended, so its time is stale.
  const isFresh = Math.max(roundTripMs, Date.now() - sentAt.wallMs) <= apiClient.defaults.timeout;
  if (isFresh) anchorServerClock(response.now, roundTripMs);
  return response;
}

export function useServerTimeQuery(queryOptions) {
  return useQuery({
    queryKey: ['time'],
    queryFn: () => sendTimedRequest({ url: '/time' }),
    staleTime: 0,
    meta: { persist: false },
    ...queryOptions,
  });
}

/** Synchronises on launch, on foreground and on reconnect. */
export function useServerClockSync() {
  useEffect(() => {
    restoreServerClock();
    return trackAppState();
  }, []);
  useServerTimeQuery();
}
