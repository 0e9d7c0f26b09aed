import { Button, Checkbox, Group, SegmentedControl, Text, TextInput } from '@mantine/core';
import { useState } from 'react';
import { IoBusiness, IoCheckmarkCircle, IoSearch, IoTime } from 'react-icons/io5';

import { formatRupees } from '../../../../frontend/utils/numbers';
import DataTable from '../../components/DataTable';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import PageHeader from '../../components/PageHeader';
import TwoLineCell from '../../components/TwoLineCell';
import { formatDateTime } from '../../utils/dates';
import { buildSelectOptions } from '../../utils/labels';
import { useQueueSummary, useWithdrawals } from './api';
import ReissueModal from './ReissueModal';
import ReviewModal from './ReviewModal';
import TotalCards from './TotalCards';
import { formatRequestCount, STATUSES, sumAmounts, WITHDRAWAL_COLUMNS } from './withdrawalColumns';
import WithdrawalDrawer from './WithdrawalDrawer';

const MAX_SELECTION_COUNT = 100;
const REFERENCE_PATTERN = /^(?:KW)?([0-9]{1,9})$/i;
const STATUS_OPTIONS = buildSelectOptions(STATUSES);
const SUMMARY_CARDS = [
  { key: 'pending', label: 'To review', icon: IoTime, tone: 'warning' },
  { key: 'unbatched', label: 'Ready for a batch', icon: IoCheckmarkCircle, tone: 'success' },
  { key: 'awaitingBank', label: 'With the bank', icon: IoBusiness, tone: 'primary' },
];

function buildSelectionColumn(withdrawals, selected, setSelectedIds) {
  const selectedIds = selected.map(({ id }) => id);
  const selectableIds = withdrawals.slice(0, MAX_SELECTION_COUNT).map(({ id }) => id);
  const isFull = selected.length === selectableIds.length;
  return {
    title: 'Select',
    width: 40,
    header: (
      <Checkbox
        aria-label="Select all"
        checked={isFull}
        indeterminate={selected.length > 0 && !isFull}
        onChange={() => setSelectedIds(isFull ? [] : selectableIds)}
      />
    ),
    render({ id, reference }) {
      const isSelected = selectedIds.includes(id);
      return (
        <Checkbox
          aria-label={`Select ${reference}`}
          checked={isSelected}
          disabled={isFull && !isSelected}
          onChange={() =>
            setSelectedIds(isSelected ? selectedIds.filter((other) => other !== id) : [...selectedIds, id])
          }
        />
      );
    },
  };
}

export default function WithdrawalsPage() {
  const [status, setStatus] = useState('pending');
  const [search, setSearch] = useState('');
  const [selectedIds, setSelectedIds] = useState([]);
  const [openWithdrawalId, setOpenWithdrawalId] = useState(null);
  const [review, setReview] = useState(null);
  const [withdrawalToReissue, setWithdrawalToReissue] = useState(null);
  const referenceMatch = REFERENCE_PATTERN.exec(search.trim());
  const reference = referenceMatch && `KW${referenceMatch[1]}`;
  const withdrawalsQuery = useWithdrawals(reference ? { reference } : { status });
  const summaryQuery = useQueueSummary();
  const pendingWithdrawals =
    withdrawalsQuery.data?.filter((withdrawal) => withdrawal.status === 'pending') ?? [];
  const selected = pendingWithdrawals.filter(({ id }) => selectedIds.includes(id));
  const startReview = (action, withdrawals) => setReview({ action, withdrawals });

  function selectStatus(value) {
    setStatus(value);
    setSearch('');
  }

  function finishReview() {
    setReview(null);
    setWithdrawalToReissue(null);
    setOpenWithdrawalId(null);
  }

  const columns = [
    ...(pendingWithdrawals.length > 0
      ? [buildSelectionColumn(pendingWithdrawals, selected, setSelectedIds)]
      : []),
    {
      title: 'Request',
      render: (row) => <TwoLineCell title={row.reference} caption={formatDateTime(row.createdAt)} />,
    },
    ...WITHDRAWAL_COLUMNS,
    {
      title: 'Actions',
      isTitleHidden: true,
      align: 'right',
      render: (row) => (
        <Button variant="default" size="xs" onClick={() => setOpenWithdrawalId(row.id)}>
          {row.status === 'pending' ? 'Review' : 'Open'}
        </Button>
      ),
    },
  ];
  const empty = reference ? (
    <EmptyPlaceholder title="No request has this number" />
  ) : (
    <EmptyPlaceholder
      title={`No ${status} requests`}
      message="Students request withdrawals from their wallet in the app."
    />
  );

  return (
    <>
      <PageHeader
        title="Withdrawals"
        description="The amount is already held. Rejecting returns it to the wallet."
      >
        {selected.length > 0 && (
          <Text size="sm" c="dimmed">
            {formatRequestCount(selected.length)} · {formatRupees(sumAmounts(selected))}
          </Text>
        )}
        <Button
          variant="default"
          disabled={selected.length === 0}
          onClick={() => startReview('reject', selected)}
        >
          Reject selected
        </Button>
        <Button disabled={selected.length === 0} onClick={() => startReview('approve', selected)}>
          Approve selected
        </Button>
      </PageHeader>
      <TotalCards cards={SUMMARY_CARDS} totals={summaryQuery.data} />
      <Group justify="space-between" mb="md">
        <SegmentedControl
          aria-label="Status"
          data={STATUS_OPTIONS}
          value={reference ? '' : status}
          onChange={selectStatus}
        />
        <TextInput
          aria-label="Request number"
          placeholder="Request number, such as KW00000012"
          w={320}
          leftSection={<IoSearch aria-hidden />}
          value={search}
          error={!reference && !/^K?W?$/i.test(search.trim()) && 'Enter a request number.'}
          onChange={(event) => setSearch(event.currentTarget.value)}
        />
      </Group>
      <DataTable query={withdrawalsQuery} columns={columns} empty={empty} />
      {openWithdrawalId && !review && !withdrawalToReissue && (
        <WithdrawalDrawer
          withdrawalId={openWithdrawalId}
          onReview={startReview}
          onReissue={setWithdrawalToReissue}
          onClose={() => setOpenWithdrawalId(null)}
        />
      )}
      {withdrawalToReissue && (
        <ReissueModal
          withdrawal={withdrawalToReissue}
          onReissued={finishReview}
          onClose={() => setWithdrawalToReissue(null)}
        />
      )}
      {review && <ReviewModal {...review} onReviewed={finishReview} onClose={() => setReview(null)} />}
    </>
  );
}
