import { SegmentedControl, Text, TextInput } from '@mantine/core';
import { useState } from 'react';

import { formatRupees } from '../../../../frontend/utils/numbers';
import ConfirmModal from '../../components/ConfirmModal';
import { ErrorNotice } from '../../components/Notice';
import { useEnterPayoutResult } from './api';

const BANK_REFERENCE_PATTERN = /^[A-Za-z0-9][A-Za-z0-9/_-]{3,63}$/;
const STATUS_OPTIONS = [
  { value: 'paid', label: 'Paid' },
  { value: 'returned', label: 'Returned' },
];

export default function PayoutResultModal({ withdrawal, onClose }) {
  const wasPaid = withdrawal.status === 'paid';
  const enterResult = useEnterPayoutResult(withdrawal);
  const [status, setStatus] = useState(wasPaid ? 'returned' : 'paid');
  const [bankReference, setBankReference] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isPaid = status === 'paid';
  const isReferenceValid = BANK_REFERENCE_PATTERN.test(bankReference.trim());

  function submitResult(reason) {
    setIsSubmitted(true);
    if (isPaid && !isReferenceValid) return;
    enterResult.mutate(isPaid ? { status, bankReference } : { status, reason }, { onSuccess: onClose });
  }

  return (
    <ConfirmModal
      key={status}
      opened
      title={`Result of ${withdrawal.reference}`}
      confirmLabel={`Mark ${status}`}
      reasonLabel={isPaid ? undefined : 'Reason, which the student sees'}
      isDestructive={!isPaid}
      isLoading={enterResult.isPending}
      onConfirm={submitResult}
      onClose={onClose}
    >
      {!wasPaid && (
        <SegmentedControl aria-label="Result" data={STATUS_OPTIONS} value={status} onChange={setStatus} />
      )}
      {isPaid ? (
        <TextInput
          label="Bank reference (UTR)"
          data-autofocus
          value={bankReference}
          error={isSubmitted && !isReferenceValid && 'Use 4 to 64 letters and digits.'}
          onChange={(event) => setBankReference(event.currentTarget.value)}
        />
      ) : (
        <Text size="sm">
          <b>{formatRupees(withdrawal.amountInr)}</b> goes back to the student’s wallet, and this cannot be
          undone. Confirm first that the money is back in your account.
        </Text>
      )}
      <ErrorNotice error={enterResult.error} />
    </ConfirmModal>
  );
}
