import { useMutation, useQuery } from '@tanstack/react-query';

import { apiClient, downloadFile } from '../../api/client';
import { useApiQuery, usePagedQuery } from '../../api/queries';

/** @typedef {import('../../../../frontend/api/schema').components['schemas']} Schemas */

export function useWithdrawals(params) {
  // Rows of the previous filter must not be selectable under the new one.
  return usePagedQuery('/staff/withdrawals', { params, placeholderData: undefined });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['WithdrawalQueueSummary']>} */
export function useQueueSummary() {
  return useApiQuery('/staff/withdrawals/summary');
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['StaffWithdrawalDetail']>} */
export function useWithdrawalDetail(withdrawalId) {
  return useApiQuery(`/staff/withdrawals/${withdrawalId}`);
}

export function useStudentPrizes(userId) {
  return usePagedQuery(`/staff/students/${userId}/prizes`);
}

/** `action` is "approve" or "reject". Resolves to a `BulkReviewOutcome`. */
export function useReviewWithdrawals() {
  return useMutation({
    mutationFn: ({ action, ...body }) => apiClient.post(`/staff/withdrawals/${action}`, body),
  });
}

export function useReissueWithdrawal(withdrawalId) {
  return useMutation({
    mutationFn: (/** @type {Schemas['Destination']} */ body) =>
      apiClient.post(`/staff/withdrawals/${withdrawalId}/reissue`, body),
    meta: { successMessage: 'Request created. Another reviewer must approve it.', isErrorInline: true },
  });
}

export function usePayoutBatches() {
  return usePagedQuery('/staff/payout-batches');
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['PayoutBatchResponse']>} */
export function usePayoutBatch(batchId) {
  return useApiQuery(`/staff/payout-batches/${batchId}`);
}

export function useCreatePayoutBatch() {
  return useMutation({
    mutationFn: (/** @type {Schemas['PayoutBatchRequest']} */ body) =>
      apiClient.post('/staff/payout-batches', body),
  });
}

/** Downloads from an export route, which is a POST because it is audited. */
export function useExport(path, fileStem, params) {
  return useMutation({
    mutationFn: (format) => downloadFile(path, `${fileStem}.${format}`, { ...params, format }, 'post'),
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['PayoutImportOutcome']>} */
export function useResultPreview(batchId, file) {
  return useQuery({
    queryKey: ['payout-result-preview', batchId, file.name, file.size, file.lastModified],
    queryFn: () => apiClient.postForm(`/staff/payout-batches/${batchId}/results/preview`, { file }),
    gcTime: 0,
  });
}

export function useImportResults(batchId) {
  return useMutation({
    mutationFn: (file) => apiClient.postForm(`/staff/payout-batches/${batchId}/results`, { file }),
    meta: { successMessage: 'Results imported. The students have been notified.' },
  });
}

export function useEnterPayoutResult({ batchId, id }) {
  return useMutation({
    mutationFn: (/** @type {Schemas['PayoutResult']} */ body) =>
      apiClient.post(`/staff/payout-batches/${batchId}/withdrawals/${id}/result`, body),
    meta: { successMessage: 'Result recorded.', isErrorInline: true },
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['ReconciliationReport']>} */
export function useReconciliation() {
  // The report reads the whole ledger.
  return useApiQuery('/staff/reconciliation', { refetchOnWindowFocus: false });
}

export function useWinnings(params) {
  return usePagedQuery('/staff/winnings', { params });
}
