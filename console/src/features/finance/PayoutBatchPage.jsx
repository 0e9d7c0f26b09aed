import { Button } from '@mantine/core';
import { useState } from 'react';
import { IoArrowUndo, IoCheckmarkCircle, IoCloudUploadOutline, IoTime } from 'react-icons/io5';
import { useParams } from 'react-router';

import { formatRupees } from '../../../../frontend/utils/numbers';
import DataTable from '../../components/DataTable';
import Notice from '../../components/Notice';
import PageHeader from '../../components/PageHeader';
import QueryContent from '../../components/QueryContent';
import TwoLineCell from '../../components/TwoLineCell';
import { formatDateTime } from '../../utils/dates';
import { usePayoutBatch, useWithdrawals } from './api';
import ExportButtons from './ExportButtons';
import PayoutResultModal from './PayoutResultModal';
import ResultImportModal from './ResultImportModal';
import TotalCards from './TotalCards';
import { formatRequestCount, WITHDRAWAL_COLUMNS } from './withdrawalColumns';

const BREADCRUMBS = [{ label: 'Payout batches', to: '/payout-batches' }];
const TOTAL_CARDS = [
  { key: 'awaitingBank', label: 'No result yet', icon: IoTime, tone: 'warning' },
  { key: 'paid', label: 'Paid', icon: IoCheckmarkCircle, tone: 'success' },
  { key: 'returned', label: 'Returned', icon: IoArrowUndo, tone: 'danger' },
];

function BatchDetails({ batch }) {
  const { id, total, createdAt, lastExportedAt } = batch;
  const withdrawalsQuery = useWithdrawals({ batchId: id });
  const [isImporting, setIsImporting] = useState(false);
  const [editedWithdrawal, setEditedWithdrawal] = useState(null);
  const isOpen = batch.awaitingBank.count > 0;
  const exportWarning =
    lastExportedAt &&
    `Exported ${formatDateTime(lastExportedAt)}. Sending it to the bank again would pay these students twice.`;

  const columns = [
    {
      title: 'Request',
      render: (row) => <TwoLineCell title={row.reference} caption={row.reason ?? row.bankReference} />,
    },
    ...WITHDRAWAL_COLUMNS,
    {
      title: 'Result',
      isTitleHidden: true,
      align: 'right',
      render: (row) =>
        row.status !== 'returned' && (
          <Button variant="default" size="xs" onClick={() => setEditedWithdrawal(row)}>
            {row.status === 'paid' ? 'Mark returned' : 'Enter result'}
          </Button>
        ),
    },
  ];

  return (
    <>
      <PageHeader
        title={`Batch ${id}`}
        breadcrumbs={BREADCRUMBS}
        description={`${formatRupees(total.amountInr)} in ${formatRequestCount(total.count)} · created ${formatDateTime(createdAt)}`}
      >
        {isOpen && (
          <ExportButtons
            path={`/staff/payout-batches/${id}/export`}
            fileStem={`payout-batch-${id}`}
            warning={exportWarning}
          />
        )}
        <Button
          leftSection={<IoCloudUploadOutline size={18} aria-hidden />}
          onClick={() => setIsImporting(true)}
        >
          Import results
        </Button>
      </PageHeader>
      {isOpen && (
        <Notice tone={lastExportedAt ? 'warning' : 'primary'} mb="md">
          {exportWarning ??
            'Export this batch, pay it through your bank, then import the results. Open only the XLSX in a spreadsheet: a CSV loses leading zeros there.'}
        </Notice>
      )}
      <TotalCards cards={TOTAL_CARDS} totals={batch} />
      <DataTable query={withdrawalsQuery} columns={columns} />
      {isImporting && <ResultImportModal batchId={id} onClose={() => setIsImporting(false)} />}
      {editedWithdrawal && (
        <PayoutResultModal withdrawal={editedWithdrawal} onClose={() => setEditedWithdrawal(null)} />
      )}
    </>
  );
}

export default function PayoutBatchPage() {
  const batchQuery = usePayoutBatch(useParams().batchId);
  return <QueryContent query={batchQuery}>{(batch) => <BatchDetails batch={batch} />}</QueryContent>;
}
