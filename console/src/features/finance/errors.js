export default {
  withdrawal_status_changed: ({ status }) => `This request is already ${status}, so nothing was changed.`,
  withdrawal_in_batch: 'This request is in a payout batch. Record the bank’s result there.',
  own_withdrawal: 'Another reviewer must handle your own request.',
  withdrawal_not_reissuable: 'This amount has already been requested again.',
  no_approved_withdrawals: 'No approved request is waiting for a batch.',
  payout_batch_settled: 'Every request in this batch has a result, so there is nothing left to pay.',
  invalid_payout_results: ({ errorCount }) =>
    `This file has ${errorCount} ${errorCount === 1 ? 'error' : 'errors'}. Nothing is imported until it has none.`,
};
