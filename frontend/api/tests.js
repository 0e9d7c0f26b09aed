import { useQuery } from '@tanstack/react-query';

import { apiClient } from './client';
import { usePagedQuery } from './pagination';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const testKeys = {
  all: ['tests'],
  list: (filter) => ['tests', 'list', filter],
  detail: (testId) => ['tests', 'detail', testId],
  expert: (expertId) => ['tests', 'expert', expertId],
  attempt: (testId) => ['attempts', 'of-test', testId],
};

/**
 * @param {Schemas['CatalogFilter']} filter
 * @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['CatalogItem'][]>}
 */
export function useTests(filter) {
  return usePagedQuery({ queryKey: testKeys.list(filter), path: '/tests', params: { filter } });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['CatalogDetail']>} */
export function useTest(testId, queryOptions) {
  return useQuery({
    queryKey: testKeys.detail(testId),
    queryFn: () => apiClient.get(`/tests/${testId}`),
    ...queryOptions,
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['AttemptSummary'] | null>} */
export function useAttemptOfTest(testId, queryOptions) {
  return useQuery({
    queryKey: testKeys.attempt(testId),
    queryFn: async () => (await apiClient.get('/attempts', { params: { testId } })).items[0] ?? null,
    staleTime: 0,
    ...queryOptions,
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['ExpertProfile']>} */
export function useExpertProfile(expertId) {
  return useQuery({
    queryKey: testKeys.expert(expertId),
    queryFn: () => apiClient.get(`/experts/${expertId}`),
  });
}
