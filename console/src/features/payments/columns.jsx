import { Button, Text } from '@mantine/core';

import { formatRupees } from '../../../../frontend/utils/numbers';
import StatusTag from '../../components/StatusTag';
import TwoLineCell, { StudentCell } from '../../components/TwoLineCell';
import { formatDateTime } from '../../utils/dates';
import { useRetryRefund } from './api';

export const METHOD_LABELS = { card: 'Card', wallet: 'Wallet' };

export const PAYMENT_STATUSES = {
  succeeded: { label: 'Paid', tone: 'success' },
  pending: { label: 'Pending', tone: 'warning' },
  declined: { label: 'Declined', tone: 'danger' },
  cancelled: { label: 'Not paid', tone: 'neutral' },
};

export const REFUND_STATUSES = {
  failed: { label: 'Refund failed', tone: 'danger' },
  pending: { label: 'Refund pending', tone: 'warning' },
  succeeded: { label: 'Refunded', tone: 'primary' },
};

const REFUND_REASONS = {
  test_cancelled: 'Test cancelled',
  late_payment: 'Paid too late',
  duplicate_payment: 'Paid twice',
};

function PaymentStatus({ payment: { status, refund } }) {
  const { label, tone } = refund ? REFUND_STATUSES[refund.status] : PAYMENT_STATUSES[status];
  return (
    <>
      <StatusTag tone={tone}>{label}</StatusTag>
      {refund?.failureReason && (
        <Text size="xs" c="dimmed" mt={2} maw={220}>
          {refund.failureReason}
        </Text>
      )}
    </>
  );
}

function RetryButton({ refundId }) {
  const retryRefund = useRetryRefund();
  return (
    <Button size="xs" loading={retryRefund.isPending} onClick={() => retryRefund.mutate(refundId)}>
      Retry refund
    </Button>
  );
}

/** `getRecord` returns the payment or the refund whose time and reference a row shows. */
function buildColumns(getRecord) {
  return [
    { title: 'Time (IST)', width: 200, render: (payment) => formatDateTime(getRecord(payment).createdAt) },
    {
      title: 'Student',
      render: ({ user }) => <StudentCell student={user} />,
    },
    {
      title: 'Test',
      render: ({ title, refund }) => <TwoLineCell title={title} caption={REFUND_REASONS[refund?.reason]} />,
    },
    {
      title: 'Method',
      render: (payment) => (
        <TwoLineCell title={METHOD_LABELS[payment.method]} caption={getRecord(payment).gatewayReference} />
      ),
    },
    {
      title: 'Amount',
      align: 'right',
      render: (payment) => <TwoLineCell title={formatRupees(payment.amountInr)} />,
    },
    { title: 'Status', render: (payment) => <PaymentStatus payment={payment} /> },
    {
      title: 'Actions',
      isTitleHidden: true,
      align: 'right',
      render: ({ refund }) => refund?.status === 'failed' && <RetryButton refundId={refund.id} />,
    },
  ];
}

export const PAYMENT_COLUMNS = buildColumns((payment) => payment);
// The previous rows, which may have no refund, stay on screen while the refunds load.
export const REFUND_COLUMNS = buildColumns((payment) => payment.refund ?? payment);
