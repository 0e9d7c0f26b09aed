import { useMutation, useQueryClient } from '@tanstack/react-query';

import { apiClient } from './client';
import { usePagedQuery } from './pagination';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const scholarshipKeys = {
  all: ['scholarships'],
  offers: (exam) => ['scholarships', 'offers', exam],
  applications: ['scholarships', 'applications'],
};

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['StudentOffer'][]>} */
export function useScholarshipOffers(exam) {
  return usePagedQuery({ queryKey: scholarshipKeys.offers(exam), path: '/scholarships', params: { exam } });
}

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['OwnApplication'][]>} */
export function useScholarshipApplications() {
  return usePagedQuery({ queryKey: scholarshipKeys.applications, path: '/scholarship-applications' });
}

export function useApplyForScholarship() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (offerId) => apiClient.post(`/scholarships/${offerId}/applications`),
    onSettled: () => queryClient.invalidateQueries({ queryKey: scholarshipKeys.all }),
  });
}
