import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { apiClient } from './client';
import { walletKeys } from './wallet';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** Refetches the wallet after a failure too, since a request that timed out may have taken effect. */
function useWithdrawalMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (withdrawal) => queryClient.setQueryData(walletKeys.withdrawal(withdrawal.id), withdrawal),
    onSettled: () => void queryClient.invalidateQueries({ queryKey: walletKeys.all }),
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['WithdrawalResponse']>} */
export function useWithdrawal(withdrawalId) {
  return useQuery({
    queryKey: walletKeys.withdrawal(withdrawalId),
    queryFn: () => apiClient.get(`/withdrawals/${withdrawalId}`),
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['WithdrawalOptions']>} */
export function useWithdrawalOptions() {
  return useQuery({
    queryKey: walletKeys.withdrawalOptions,
    queryFn: () => apiClient.get('/withdrawals/options'),
  });
}

export function useRequestWithdrawal({ isClosingAccount }) {
  const path = isClosingAccount ? '/me/closing-withdrawal' : '/withdrawals';
  return useWithdrawalMutation((/** @type {Schemas['WithdrawalRequest']} */ body) =>
    apiClient.post(path, body),
  );
}

export function useCancelWithdrawal(withdrawalId) {
  return useWithdrawalMutation(() => apiClient.post(`/withdrawals/${withdrawalId}/cancel`));
}

export function useRequestWithdrawalCode() {
  return useMutation({ mutationFn: () => apiClient.post('/withdrawals/confirmation-code') });
}

export function useDeleteSavedDestination() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (destinationId) => apiClient.delete(`/withdrawals/destinations/${destinationId}`),
    onSettled: () => queryClient.invalidateQueries({ queryKey: walletKeys.withdrawalOptions }),
  });
}
