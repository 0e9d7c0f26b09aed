import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

const REPORT_POLL_STEP_MS = 1000;
const MAX_REPORT_POLL_INTERVAL_MS = 20_000;

export const insightKeys = {
  prediction: (attemptId, attemptState) => ['attempts', 'prediction', attemptId, attemptState],
  report: (attemptId, language) => ['attempts', 'report', attemptId, language],
};

/**
 * The key includes the attempt's state, so evaluation fetches the narrower prediction.
 * @returns {import('@tanstack/react-query').UseQueryResult<Schemas['ResultPrediction']>}
 */
export function usePrediction(attempt) {
  return useQuery({
    queryKey: insightKeys.prediction(attempt.id, attempt.state),
    queryFn: () => apiClient.get(`/attempts/${attempt.id}/prediction`),
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['PerformanceReportResponse']>} */
export function usePerformanceReport(attemptId, language) {
  return useQuery({
    queryKey: insightKeys.report(attemptId, language),
    queryFn: () => apiClient.get(`/attempts/${attemptId}/report`, { params: { language } }),
    // A ready report is final.
    staleTime: ({ state }) => (state.data?.status === 'ready' ? Infinity : 0),
    // After a large test the queue is long, so each poll waits longer than the one before.
    refetchInterval: ({ state }) =>
      state.data?.status === 'generating' &&
      Math.min(state.dataUpdateCount * REPORT_POLL_STEP_MS, MAX_REPORT_POLL_INTERVAL_MS),
  });
}

export function useRetryPerformanceReport(attemptId, language) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => apiClient.post(`/attempts/${attemptId}/report/retry`, null, { params: { language } }),
    onSuccess: (report) => queryClient.setQueryData(insightKeys.report(attemptId, language), report),
  });
}
