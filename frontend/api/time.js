import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { anchorServerClock, restoreServerClock, trackAppState } from '../services/serverClock';
import { apiClient } from './client';

/** Sends a request whose response has `now`, and anchors the server clock to it. */
export async function sendTimedRequest(config) {
  const sentAtMs = performance.now();
  const response = await apiClient.request(config);
  anchorServerClock(response.now, performance.now() - sentAtMs);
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
