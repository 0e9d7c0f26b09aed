import { useMutation, useQuery } from '@tanstack/react-query';

import { useServices } from '../services/ServicesContext';
import { apiClient } from './client';
import { usePagedQuery } from './pagination';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const walletKeys = {
  all: ['wallet'],
  summary: ['wallet', 'summary'],
  history: (category) => ['wallet', 'history', category],
  transaction: (transactionId) => ['wallet', 'transaction', transactionId],
  statements: ['wallet', 'statements'],
  withdrawal: (withdrawalId) => ['wallet', 'withdrawal', withdrawalId],
  withdrawalOptions: ['wallet', 'withdrawal-options'],
};

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['WalletSummary']>} */
export function useWallet() {
  return useQuery({ queryKey: walletKeys.summary, queryFn: () => apiClient.get('/wallet') });
}

/**
 * Lists ledger entries, except for `withdrawals`: that lists the requests, which have a status.
 *
 * @param {Schemas['TransactionCategory'] | null} category
 */
export function useWalletHistory(category) {
  const request =
    category === 'withdrawals'
      ? { path: '/withdrawals' }
      : { path: '/wallet/transactions', params: { category } };
  return usePagedQuery({ queryKey: walletKeys.history(category), ...request });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['WalletTransactionDetail']>} */
export function useWalletTransaction(transactionId) {
  return useQuery({
    queryKey: walletKeys.transaction(transactionId),
    queryFn: () => apiClient.get(`/wallet/transactions/${transactionId}`),
  });
}

export function useWalletStatements() {
  return usePagedQuery({ queryKey: walletKeys.statements, path: '/wallet/statements' });
}

export function useShareStatement() {
  const { sharing } = useServices();
  return useMutation({
    async mutationFn({ financialYear, language, fileStem }) {
      const params = { financialYear, language, format: 'csv' };
      // Bytes keep the byte order mark, without which Excel misreads Hindi.
      const buffer = await apiClient.get('/wallet/statement', { params, responseType: 'arraybuffer' });
      await sharing.shareFile({
        name: `${fileStem}.csv`,
        mimeType: 'text/csv',
        content: new Uint8Array(buffer),
      });
    },
  });
}
