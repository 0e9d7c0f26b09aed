import { useQuery } from '@tanstack/react-query';

import { apiClient } from './client';
import { usePagedQuery } from './pagination';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const paymentKeys = {
  all: ['payments'],
  list: ['payments', 'list'],
  detail: (paymentId) => ['payments', 'detail', paymentId],
};

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['PaymentResponse'][]>} */
export function usePayments() {
  return usePagedQuery({ queryKey: paymentKeys.list, path: '/payments' });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['PaymentResponse']>} */
export function usePayment(paymentId) {
  return useQuery({
    queryKey: paymentKeys.detail(paymentId),
    queryFn: () => apiClient.get(`/payments/${paymentId}`),
  });
}
