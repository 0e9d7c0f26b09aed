import { useQuery } from '@tanstack/react-query';

import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']['ClientConfig']} ClientConfig */

/** @returns {import('@tanstack/react-query').UseQueryResult<ClientConfig>} */
export function useClientConfig() {
  return useQuery({ queryKey: ['config'], queryFn: () => apiClient.get('/config') });
}

/** Exam -> subject -> unit names. */
export function useSyllabus() {
  return useQuery({ queryKey: ['syllabus'], queryFn: () => apiClient.get('/syllabus') });
}
