import { useQuery } from '@tanstack/react-query';

import { anchorServerClock } from '../services/serverClock';
import { apiClient } from './client';

export async function synchronizeServerClock() {
  const sentAtMs = performance.now();
  const { now } = await apiClient.get('/time');
  anchorServerClock(now, performance.now() - sentAtMs);
  return now;
}

/** Synchronises on launch, on foreground and on reconnect. */
export function useServerClockSync() {
  return useQuery({
    queryKey: ['time'],
    queryFn: synchronizeServerClock,
    staleTime: 0,
    meta: { persist: false },
  });
}
