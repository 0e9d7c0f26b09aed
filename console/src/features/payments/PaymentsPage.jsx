import { Button, Group, SegmentedControl, Select, SimpleGrid, Stack, TextInput } from '@mantine/core';
import { useSetState } from '@mantine/hooks';
import {
  IoAlertCircleOutline,
  IoCardOutline,
  IoSearchOutline,
  IoSyncOutline,
  IoTimeOutline,
} from 'react-icons/io5';

import { formatCount, formatRupees } from '../../../../frontend/utils/numbers';
import DataTable from '../../components/DataTable';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import Notice from '../../components/Notice';
import PageHeader from '../../components/PageHeader';
import StatCard from '../../components/StatCard';
import { buildSelectOptions } from '../../utils/labels';
import useDebouncedInput from '../../utils/useDebouncedInput';
import { usePaymentBacklog, usePayments } from './api';
import { METHOD_LABELS, PAYMENT_COLUMNS, PAYMENT_STATUSES, REFUND_COLUMNS, REFUND_STATUSES } from './columns';

const MAX_SEARCH_LENGTH = 254;
const NO_FILTERS = { status: null, method: null, search: '' };
const VIEWS = {
  payments: { label: 'Payments', columns: PAYMENT_COLUMNS, statuses: PAYMENT_STATUSES },
  refunds: { label: 'Refunds', columns: REFUND_COLUMNS, statuses: REFUND_STATUSES },
};

function Backlog({ onShowFailedRefunds }) {
  const { data: backlog } = usePaymentBacklog();
  if (!backlog) return null;
  return (
    <>
      {!backlog.isGatewayConfigured && (
        <Notice tone="warning">
          No card processor is set up. Students can pay only from their wallet, and card refunds wait.
        </Notice>
      )}
      {backlog.failedRefundCount > 0 && (
        <Notice tone="danger">
          <Group justify="space-between">
            The processor refused some refunds. Students get their money only after a retry.
            <Button size="xs" variant="default" onClick={onShowFailedRefunds}>
              Show failed refunds
            </Button>
          </Group>
        </Notice>
      )}
      <SimpleGrid cols={{ base: 1, md: 3 }}>
        <StatCard
          icon={IoTimeOutline}
          label="Payments pending"
          value={formatCount(backlog.pendingPaymentCount)}
          hint="Checked with the processor automatically"
        />
        <StatCard
          icon={IoSyncOutline}
          tone="warning"
          label="Refunds pending"
          value={formatCount(backlog.pendingRefundCount)}
          hint={`${formatRupees(backlog.pendingRefundInr)} on its way to cards`}
        />
        <StatCard
          icon={IoAlertCircleOutline}
          tone={backlog.failedRefundCount > 0 ? 'danger' : 'neutral'}
          label="Refunds failed"
          value={formatCount(backlog.failedRefundCount)}
          hint={`${formatRupees(backlog.failedRefundInr)} owed to students`}
        />
      </SimpleGrid>
    </>
  );
}

export default function PaymentsPage() {
  const [{ view, status, method, search }, setFilters] = useSetState({ view: 'payments', ...NO_FILTERS });
  const debouncedSearch = useDebouncedInput(search);
  const paymentsQuery = usePayments(view, { status, method, search: debouncedSearch });
  const { columns, statuses } = VIEWS[view];

  const empty =
    status || method || search ? (
      <EmptyPlaceholder
        icon={IoSearchOutline}
        title="Nothing matches"
        message="Search needs the whole address, number, ID or reference."
      >
        <Button variant="default" onClick={() => setFilters(NO_FILTERS)}>
          Clear filters
        </Button>
      </EmptyPlaceholder>
    ) : (
      <EmptyPlaceholder
        icon={IoCardOutline}
        title={`No ${view} yet`}
        message="They appear here as they happen."
      />
    );
  return (
    <>
      <PageHeader title="Payments" description="Test fees paid by card or wallet, and their refunds." />
      <Stack>
        <Backlog
          onShowFailedRefunds={() => setFilters({ ...NO_FILTERS, view: 'refunds', status: 'failed' })}
        />
        <Group gap="xs">
          <SegmentedControl
            aria-label="View"
            data={buildSelectOptions(VIEWS)}
            value={view}
            onChange={(value) => setFilters({ view: value, status: null, method: null })}
          />
          <TextInput
            aria-label="Search"
            placeholder="E-mail, phone, payment ID or charge reference"
            leftSection={<IoSearchOutline aria-hidden />}
            flex={1}
            miw={260}
            maxLength={MAX_SEARCH_LENGTH}
            value={search}
            onChange={(event) => setFilters({ search: event.currentTarget.value })}
          />
          <Select
            aria-label="Status"
            placeholder="Any status"
            clearable
            data={buildSelectOptions(statuses)}
            value={status}
            onChange={(value) => setFilters({ status: value })}
          />
          {view === 'payments' && (
            <Select
              aria-label="Method"
              placeholder="Any method"
              clearable
              data={buildSelectOptions(METHOD_LABELS)}
              value={method}
              onChange={(value) => setFilters({ method: value })}
            />
          )}
        </Group>
        <DataTable query={paymentsQuery} columns={columns} empty={empty} />
      </Stack>
    </>
  );
}
