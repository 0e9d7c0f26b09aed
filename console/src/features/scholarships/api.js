import { useMutation } from '@tanstack/react-query';

import { apiClient } from '../../api/client';
import { useApiQuery, usePagedQuery } from '../../api/queries';

/** @typedef {import('../../../../frontend/api/schema').components['schemas']} Schemas */

export function useOffers() {
  return usePagedQuery('/staff/scholarships');
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['StaffOffer']>} */
export function useOffer(offerId) {
  return useApiQuery(`/staff/scholarships/${offerId}`);
}

/** Creates an offer when `offerId` is undefined. */
export function useSaveOffer(offerId) {
  return useMutation({
    mutationFn: (/** @type {Schemas['OfferRequest']} */ body) =>
      offerId
        ? apiClient.put(`/staff/scholarships/${offerId}`, body)
        : apiClient.post('/staff/scholarships', body),
    meta: { successMessage: 'Offer saved.', isErrorInline: true },
  });
}

export function useApplicants(offerId) {
  return usePagedQuery(`/staff/scholarships/${offerId}/applications`);
}

/** `action` is "award" or "decline". */
export function useDecideApplication(offerId) {
  return useMutation({
    mutationFn: ({ applicant, action }) =>
      apiClient.post(`/staff/scholarships/${offerId}/applications/${applicant.id}/${action}`),
    meta: { successMessage: 'Decision saved. The student has been notified.' },
  });
}

export function useDeclineRemainingApplications(offerId) {
  return useMutation({
    mutationFn: () => apiClient.post(`/staff/scholarships/${offerId}/decline-remaining`),
    meta: { successMessage: 'Applications declined. The students have been notified.' },
  });
}
