import { Anchor, Button, Radio, Stack, Text } from '@mantine/core';
import { useState } from 'react';
import { IoAdd } from 'react-icons/io5';
import { Link, useNavigate } from 'react-router';

import { formatRupees } from '../../../../frontend/utils/numbers';
import ConfirmModal from '../../components/ConfirmModal';
import DataTable from '../../components/DataTable';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import PageHeader from '../../components/PageHeader';
import StatusTag from '../../components/StatusTag';
import TwoLineCell from '../../components/TwoLineCell';
import { formatDateTime } from '../../utils/dates';
import { useCreatePayoutBatch, usePayoutBatches, useQueueSummary } from './api';
import { formatRequestCount } from './withdrawalColumns';

const ALL_DESTINATIONS = 'all';
const TOTAL_TITLES = { total: 'Total', awaitingBank: 'No result yet', paid: 'Paid', returned: 'Returned' };

function renderStage({ awaitingBank, lastExportedAt }) {
  if (awaitingBank.count === 0) return <StatusTag tone="success">Settled</StatusTag>;
  return lastExportedAt ? (
    <StatusTag tone="primary">Awaiting results</StatusTag>
  ) : (
    <StatusTag tone="warning">Not exported</StatusTag>
  );
}

const COLUMNS = [
  {
    title: 'Batch',
    render: ({ id }) => (
      <Anchor component={Link} to={`/payout-batches/${id}`} size="sm" fw={600}>
        Batch {id}
      </Anchor>
    ),
  },
  { title: 'Created', render: (batch) => formatDateTime(batch.createdAt) },
  { title: 'Status', render: renderStage },
  ...Object.entries(TOTAL_TITLES).map(([key, title]) => ({
    title,
    align: 'right',
    render: (batch) => (
      <TwoLineCell
        title={formatRupees(batch[key].amountInr)}
        caption={formatRequestCount(batch[key].count)}
      />
    ),
  })),
];

export default function PayoutBatchesPage() {
  const navigate = useNavigate();
  const batchesQuery = usePayoutBatches();
  const unbatched = useQueueSummary().data?.unbatched;
  const createBatch = useCreatePayoutBatch();
  const [isCreating, setIsCreating] = useState(false);
  const [destType, setDestType] = useState(ALL_DESTINATIONS);

  function submitBatch() {
    createBatch.mutate(
      { destType: destType === ALL_DESTINATIONS ? null : destType },
      { onSuccess: (batch) => navigate(`/payout-batches/${batch.id}`) },
    );
  }

  return (
    <>
      <PageHeader
        title="Payout batches"
        description={
          unbatched &&
          `Approved and ready for a batch: ${formatRequestCount(unbatched.count)}, ${formatRupees(unbatched.amountInr)}.`
        }
      >
        <Button
          leftSection={<IoAdd size={18} aria-hidden />}
          disabled={!unbatched?.count}
          onClick={() => setIsCreating(true)}
        >
          Create batch
        </Button>
      </PageHeader>
      <DataTable
        query={batchesQuery}
        columns={COLUMNS}
        empty={
          <EmptyPlaceholder
            title="No batches yet"
            message="Approve withdrawals, then create a batch to pay them together."
          >
            <Button component={Link} to="/withdrawals" variant="default">
              Review withdrawals
            </Button>
          </EmptyPlaceholder>
        }
      />
      <ConfirmModal
        opened={isCreating}
        title="Create a payout batch?"
        confirmLabel="Lock requests"
        isLoading={createBatch.isPending}
        onConfirm={submitBatch}
        onClose={() => setIsCreating(false)}
      >
        <Text size="sm">
          The batch locks up to 1,000 approved requests, oldest first. They cannot be rejected after this:
          only the bank’s result closes them.
        </Text>
        <Radio.Group label="Include" value={destType} onChange={setDestType}>
          <Stack gap="xs" mt={4}>
            <Radio value={ALL_DESTINATIONS} label="Bank accounts and mobile wallets" />
            <Radio value="bank" label="Bank accounts only" />
            <Radio value="mobile_wallet" label="Mobile wallets only" />
          </Stack>
        </Radio.Group>
      </ConfirmModal>
    </>
  );
}
