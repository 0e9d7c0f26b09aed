import { useMutation } from '@tanstack/react-query';

import { apiClient } from '../../api/client';
import { useApiQuery, usePagedQuery } from '../../api/queries';

/** @typedef {import('../../../../frontend/api/schema').components['schemas']} Schemas */

const REFETCH_INTERVAL_MS = 15_000;

/**
 * @param {'payments' | 'refunds'} view
 * @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['StaffPaymentResponse'][]>}
 */
export function usePayments(view, params) {
  return usePagedQuery(`/staff/${view}`, { params, refetchInterval: REFETCH_INTERVAL_MS });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['PaymentBacklog']>} */
export function usePaymentBacklog() {
  return useApiQuery('/staff/payment-backlog', { refetchInterval: REFETCH_INTERVAL_MS });
}

export function useRetryRefund() {
  return useMutation({
    mutationFn: (refundId) => apiClient.post(`/staff/refunds/${refundId}/retry`),
    meta: { successMessage: 'The refund will be sent again in a few seconds.' },
  });
}
