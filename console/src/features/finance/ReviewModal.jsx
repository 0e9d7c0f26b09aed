import { Text } from '@mantine/core';
import { notifications } from '@mantine/notifications';

import { formatRupees } from '../../../../frontend/utils/numbers';
import ConfirmModal from '../../components/ConfirmModal';
import Notice from '../../components/Notice';
import { useReviewWithdrawals } from './api';
import { formatRequestCount, sumAmounts } from './withdrawalColumns';

const ACTIONS = {
  approve: { verb: 'Approve', outcome: 'approved', effect: 'goes into the next payout batch.' },
  reject: { verb: 'Reject', outcome: 'rejected', effect: 'goes back to the wallet it came from.' },
};
const SKIP_REASONS = {
  own_withdrawal: 'another reviewer must approve your own request',
  withdrawal_in_batch: 'it is in a payout batch',
};

function showOutcome({ reviewedIds, skipped }, withdrawals, outcome) {
  if (reviewedIds.length > 0) {
    notifications.show({
      color: 'var(--success)',
      message: `${formatRequestCount(reviewedIds.length)} ${outcome}.`,
    });
  }
  if (skipped.length === 0) return;
  const lines = skipped.map(({ id, code }) => {
    const { reference } = withdrawals.find((withdrawal) => withdrawal.id === id);
    return `${reference}: ${SKIP_REASONS[code] ?? 'someone else changed it first'}.`;
  });
  notifications.show({ color: 'red', title: `Not ${outcome}`, message: lines.join(' '), autoClose: false });
}

/** Confirms `action` for `withdrawals`, which all have one status. */
export default function ReviewModal({ action, withdrawals, onReviewed, onClose }) {
  const reviewWithdrawals = useReviewWithdrawals();
  const { verb, outcome, effect } = ACTIONS[action];
  const sharedCount = withdrawals.filter((withdrawal) => withdrawal.isDestinationShared).length;

  function submitReview(reason) {
    const rejection = action === 'reject' && { reason, expectedStatus: withdrawals[0].status };
    reviewWithdrawals.mutate(
      { action, ids: withdrawals.map(({ id }) => id), ...rejection },
      {
        onSuccess(result) {
          showOutcome(result, withdrawals, outcome);
          onReviewed();
        },
      },
    );
  }

  return (
    <ConfirmModal
      opened
      title={`${verb} ${withdrawals.length === 1 ? withdrawals[0].reference : formatRequestCount(withdrawals.length)}?`}
      confirmLabel={verb}
      reasonLabel={action === 'reject' ? 'Reason, which the student sees' : undefined}
      isDestructive={action === 'reject'}
      isLoading={reviewWithdrawals.isPending}
      onConfirm={submitReview}
      onClose={onClose}
    >
      <Text size="sm">
        <b>{formatRupees(sumAmounts(withdrawals))}</b> {effect}
      </Text>
      {action === 'approve' && sharedCount > 0 && (
        <Notice tone="warning">
          Another student has used the same account: {formatRequestCount(sharedCount)}.
        </Notice>
      )}
    </ConfirmModal>
  );
}
