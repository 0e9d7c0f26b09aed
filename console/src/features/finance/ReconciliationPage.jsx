import { Button, Card, Code, SimpleGrid, Stack, Title } from '@mantine/core';
import { IoCash, IoRefresh, IoTicket, IoTrophy, IoWallet } from 'react-icons/io5';

import { formatCount, formatRupees } from '../../../../frontend/utils/numbers';
import { RowsTable } from '../../components/DataTable';
import Notice, { ErrorNotice } from '../../components/Notice';
import PageHeader from '../../components/PageHeader';
import QueryContent from '../../components/QueryContent';
import StatCard from '../../components/StatCard';
import StatusTag from '../../components/StatusTag';
import TwoLineCell from '../../components/TwoLineCell';
import { formatDateTime } from '../../utils/dates';
import { useReconciliation } from './api';

const CHECK_LABELS = {
  balances: { title: 'Wallet balances', caption: 'Each balance equals the sum of its entries' },
  prizes: { title: 'Prizes', caption: 'Each published prize was credited once' },
  winnings: { title: 'Winnings', caption: 'Each student’s yearly totals equal their prizes' },
  wallet_fees: { title: 'Wallet fees', caption: 'Each wallet payment was debited once' },
  withdrawals: { title: 'Withdrawals', caption: 'Each request was held once' },
  reversals: { title: 'Reversals', caption: 'Each reversed withdrawal and wallet refund was credited once' },
  payments: { title: 'Payments', caption: 'Each successful payment has a registration or a refund' },
  deleted_accounts: {
    title: 'Deleted accounts',
    caption: 'None holds money. Pay a returned payout again from Withdrawals',
  },
};
const AMOUNT_COLUMNS = [
  { title: 'Expected', align: 'right', render: (row) => formatRupees(row.expectedInr) },
  { title: 'Actual', align: 'right', render: (row) => formatRupees(row.actualInr) },
];
const CHECK_COLUMNS = [
  { title: 'Check', render: ({ name }) => <TwoLineCell {...CHECK_LABELS[name]} /> },
  ...AMOUNT_COLUMNS,
  {
    title: 'Result',
    align: 'right',
    render: ({ mismatchCount }) =>
      mismatchCount > 0 ? (
        <StatusTag tone="danger">{formatCount(mismatchCount)} mismatched</StatusTag>
      ) : (
        <StatusTag tone="success">Matches</StatusTag>
      ),
  },
];
const MISMATCH_COLUMNS = [
  { title: 'Record', render: (row) => <Code>{row.referenceId}</Code> },
  { title: 'Student', render: (row) => <Code>{row.userId}</Code> },
  ...AMOUNT_COLUMNS,
];

function TotalsGrid({ totals }) {
  const { cardFeesInr, walletFeesInr, refundedInr, refundsOwedInr, prizesInr, onHoldInr, walletBalancesInr } =
    totals;
  const netFeesInr = cardFeesInr + walletFeesInr - refundedInr - refundsOwedInr;
  return (
    <SimpleGrid cols={{ base: 1, sm: 2 }}>
      <StatCard
        icon={IoTicket}
        label="Fees after refunds"
        value={formatRupees(netFeesInr)}
        hint={`${formatRupees(cardFeesInr)} by card · ${formatRupees(walletFeesInr)} from wallets · ${formatRupees(refundedInr)} refunded · ${formatRupees(refundsOwedInr)} to refund`}
      />
      <StatCard
        icon={IoTrophy}
        tone="warning"
        label="Prizes credited"
        value={formatRupees(prizesInr)}
        hint={`Fees minus prizes: ${formatRupees(netFeesInr - prizesInr)}`}
      />
      <StatCard
        icon={IoCash}
        tone="success"
        label="Paid out"
        value={formatRupees(totals.paidOutInr)}
        hint="Confirmed by a bank reference"
      />
      <StatCard
        icon={IoWallet}
        label="Wallet liability"
        value={formatRupees(walletBalancesInr + onHoldInr)}
        hint={`${formatRupees(walletBalancesInr)} in wallets · ${formatRupees(onHoldInr)} held for withdrawals`}
      />
    </SimpleGrid>
  );
}

function ReportDetails({ report }) {
  const failedChecks = report.checks.filter((check) => check.mismatchCount > 0);
  return (
    <Stack>
      <Notice tone={report.isBalanced ? 'success' : 'danger'}>
        {report.isBalanced
          ? 'Every record matches'
          : 'Some records do not match. Pause payouts until you know why'}
        . Checked {formatDateTime(report.generatedAt)}.
      </Notice>
      <TotalsGrid totals={report.totals} />
      <Card padding={0}>
        <RowsTable rows={report.checks} columns={CHECK_COLUMNS} getRowKey={({ name }) => name} />
      </Card>
      {failedChecks.map(({ name, mismatches, mismatchCount }) => (
        <Card key={name} padding={0}>
          <Title order={2} p="md">
            {CHECK_LABELS[name].title}: {mismatches.length} of {formatCount(mismatchCount)} mismatches
          </Title>
          <RowsTable
            rows={mismatches}
            columns={MISMATCH_COLUMNS}
            getRowKey={(row) => row.referenceId + row.userId}
          />
        </Card>
      ))}
    </Stack>
  );
}

export default function ReconciliationPage() {
  const reportQuery = useReconciliation();
  return (
    <>
      <PageHeader
        title="Reconciliation"
        description="The whole ledger, compared record by record with results, payments and withdrawals."
      >
        <Button
          variant="default"
          leftSection={<IoRefresh size={18} aria-hidden />}
          loading={reportQuery.isFetching}
          onClick={() => reportQuery.refetch()}
        >
          Check again
        </Button>
      </PageHeader>
      {reportQuery.isRefetchError && <ErrorNotice error={reportQuery.error} />}
      <QueryContent query={reportQuery}>{(report) => <ReportDetails report={report} />}</QueryContent>
    </>
  );
}
