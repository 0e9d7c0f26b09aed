import { Stack } from '@mantine/core';

import { formatRupees } from '../../../../frontend/utils/numbers';
import StatusTag from '../../components/StatusTag';
import TwoLineCell, { StudentCell } from '../../components/TwoLineCell';
import { formatNounCount } from '../../utils/labels';

export const STATUSES = {
  pending: { label: 'Pending', tone: 'warning' },
  approved: { label: 'Approved', tone: 'primary' },
  paid: { label: 'Paid', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'danger' },
  returned: { label: 'Returned', tone: 'danger' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};
export const DESTINATION_LABELS = { bank: 'Bank account', mobile_wallet: 'Mobile wallet' };

export function formatRequestCount(count) {
  return formatNounCount(count, 'request');
}

export function sumAmounts(withdrawals) {
  return withdrawals.reduce((total, withdrawal) => total + withdrawal.amountInr, 0);
}

export function WithdrawalTags({ withdrawal }) {
  const { status, batchId, isDestinationShared, isClosingAccount, reissuedById } = withdrawal;
  const { label, tone } = STATUSES[status];
  return (
    <Stack gap={4} align="flex-start">
      <StatusTag tone={tone}>{status === 'approved' && batchId ? `In batch ${batchId}` : label}</StatusTag>
      {isDestinationShared && <StatusTag tone="danger">Shared account</StatusTag>}
      {isClosingAccount && <StatusTag>Closing account</StatusTag>}
      {reissuedById && <StatusTag tone="warning">Entered by staff</StatusTag>}
    </Stack>
  );
}

export function DestinationCell({ withdrawal }) {
  const { destType, institutionName, accountNumber, walletNumber, ifsc, holderName } = withdrawal;
  const caption = [holderName, institutionName ?? DESTINATION_LABELS[destType], ifsc]
    .filter(Boolean)
    .join(' · ');
  return <TwoLineCell title={accountNumber ?? walletNumber} caption={caption} />;
}

/** The columns that the queue and a batch share. */
export const WITHDRAWAL_COLUMNS = [
  { title: 'Student', render: (withdrawal) => <StudentCell student={withdrawal.student} /> },
  { title: 'Destination', render: (withdrawal) => <DestinationCell withdrawal={withdrawal} /> },
  {
    title: 'Amount',
    align: 'right',
    render: ({ amountInr, totalWonInr }) => (
      <TwoLineCell title={formatRupees(amountInr)} caption={`${formatRupees(totalWonInr)}\u00a0won`} />
    ),
  },
  { title: 'Status', render: (withdrawal) => <WithdrawalTags withdrawal={withdrawal} /> },
];
