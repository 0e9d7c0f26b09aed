import { useMutation, useQuery } from '@tanstack/react-query';

import { apiClient } from '../../api/client';
import { useApiQuery, usePagedQuery } from '../../api/queries';

/** @typedef {import('../../../../frontend/api/schema').components['schemas']} Schemas */

const PUBLICATION_POLL_INTERVAL_MS = 15_000;
const STATISTICS_POLL_INTERVAL_MS = 2000;

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['PublishPreview']>} */
export function usePublishPreview(testId) {
  return useApiQuery(`/staff/tests/${testId}/publish-preview`, {
    refetchInterval: ({ state }) => state.data?.state !== 'published' && PUBLICATION_POLL_INTERVAL_MS,
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['ItemAnalysis']>} */
export function useItemAnalysis(testId) {
  return useApiQuery(`/staff/tests/${testId}/item-analysis`, {
    refetchInterval: ({ state }) => state.data?.hasStatistics === false && STATISTICS_POLL_INTERVAL_MS,
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['QuestionSolution']>} */
export function useFrozenQuestion(testId, questionId) {
  return useApiQuery(`/staff/tests/${testId}/solutions/${questionId}`);
}

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['ChallengeGroup'][]>} */
export function useChallengeGroups() {
  return usePagedQuery('/staff/key-challenges');
}

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['StaffChallenge'][]>} */
export function useQuestionChallenges(testId, questionId) {
  return usePagedQuery(`/staff/tests/${testId}/challenges/${questionId}`, { params: { limit: 10 } });
}

/**
 * @param {Schemas['KeyChange'] | null} change
 * @returns {import('@tanstack/react-query').UseQueryResult<Schemas['CorrectionPreview']>}
 */
export function useCorrectionPreview(testId, change) {
  const path = `/staff/tests/${testId}/key-corrections/preview`;
  return useQuery({
    queryKey: [path, change],
    queryFn: () => apiClient.post(path, change),
    enabled: change !== null,
    gcTime: 0,
  });
}

export function useCorrectKey(testId) {
  return useMutation({
    mutationFn: (/** @type {Schemas['KeyCorrectionRequest']} */ body) =>
      apiClient.post(`/staff/tests/${testId}/key-corrections`, body),
    meta: { successMessage: 'Key corrected. Every attempt was scored again.' },
  });
}

export function useRejectChallenges(testId) {
  return useMutation({
    mutationFn: (/** @type {Schemas['ChallengeRejectionRequest']} */ body) =>
      apiClient.post(`/staff/tests/${testId}/challenge-rejections`, body),
    meta: { successMessage: 'Challenges rejected. The students have been told.' },
  });
}

export function useSetResultsHold(testId) {
  return useMutation({
    mutationFn: (isHeld) => apiClient.put(`/staff/tests/${testId}/results-hold`, { isHeld }),
  });
}

export function usePublishResults(testId) {
  return useMutation({
    mutationFn: (expectedPayoutInr) =>
      apiClient.post(`/staff/tests/${testId}/publish`, null, { params: { expectedPayoutInr } }),
    meta: { successMessage: 'Results published and prizes credited.' },
  });
}
