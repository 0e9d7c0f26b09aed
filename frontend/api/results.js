import { useQuery } from '@tanstack/react-query';

import { isTestFinal } from '../utils/testSchedule';
import { apiClient } from './client';
import { usePagedQuery } from './pagination';

/** @typedef {import('./schema').components['schemas']} Schemas */

const PUBLICATION_POLL_INTERVAL_MS = 30_000;
const STATISTICS_POLL_INTERVAL_MS = 15_000;

export const resultKeys = {
  all: ['attempts'],
  list: ['attempts', 'list'],
  trend: ['attempts', 'trend'],
  detail: (attemptId) => ['attempts', 'detail', attemptId],
  result: (attemptId) => ['attempts', 'result', attemptId],
  leaderboard: (attemptId, scope) => ['attempts', 'leaderboard', attemptId, scope],
};

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['AttemptSummary'][]>} */
export function useAttempts() {
  return usePagedQuery({ queryKey: resultKeys.list, path: '/attempts' });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['ResultTrend']>} */
export function useResultTrend() {
  return useQuery({ queryKey: resultKeys.trend, queryFn: () => apiClient.get('/result-trend') });
}

/**
 * With `isPolling`, refetches until the test is published or cancelled.
 * @returns {import('@tanstack/react-query').UseQueryResult<Schemas['AttemptDetail']>}
 */
export function useAttempt(attemptId, { isPolling = false } = {}) {
  return useQuery({
    queryKey: resultKeys.detail(attemptId),
    queryFn: () => apiClient.get(`/attempts/${attemptId}`),
    refetchInterval: ({ state }) =>
      isPolling && !(state.data && isTestFinal(state.data.test)) && PUBLICATION_POLL_INTERVAL_MS,
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['ResultDetail']>} */
export function useResultDetail(attemptId) {
  return useQuery({
    queryKey: resultKeys.result(attemptId),
    queryFn: () => apiClient.get(`/attempts/${attemptId}/result`),
    // A published result is final once it has its statistics.
    staleTime: ({ state }) => (state.data?.hasStatistics ? Infinity : 0),
    refetchInterval: ({ state }) => state.data?.hasStatistics === false && STATISTICS_POLL_INTERVAL_MS,
  });
}

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['LeaderboardEntry'][]>} */
export function useLeaderboard(attemptId, scope) {
  return usePagedQuery({
    queryKey: resultKeys.leaderboard(attemptId, scope),
    path: `/attempts/${attemptId}/leaderboard`,
    params: { scope },
  });
}
