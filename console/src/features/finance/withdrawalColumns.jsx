import { Stack, Text } from '@mantine/core';

import { formatCount, formatRupees } from '../../../../frontend/utils/numbers';
import StatusTag from '../../components/StatusTag';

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
  return `${formatCount(count)} ${count === 1 ? 'request' : 'requests'}`;
}

export function sumAmounts(withdrawals) {
  return withdrawals.reduce((total, withdrawal) => total + withdrawal.amountInr, 0);
}

export function TwoLineCell({ title, caption }) {
  return (
    <>
      <Text size="sm" fw={600} style={{ fontVariantNumeric: 'tabular-nums' }}>
        {title}
      </Text>
      <Text size="xs" c="dimmed">
        {caption}
      </Text>
    </>
  );
}

export function StudentCell({ student }) {
  return (
    <TwoLineCell title={student.displayName ?? 'Deleted user'} caption={student.email ?? student.phone} />
  );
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
