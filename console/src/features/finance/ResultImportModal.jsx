import { Button, FileInput, Group, Loader, Modal, Stack, Text } from '@mantine/core';
import { useState } from 'react';
import { IoDocumentOutline } from 'react-icons/io5';

import { formatCount, formatRupees } from '../../../../frontend/utils/numbers';
import { RowsTable } from '../../components/DataTable';
import Notice, { ErrorNotice } from '../../components/Notice';
import { formatNounCount } from '../../utils/labels';
import { useImportResults, useResultPreview } from './api';

const ERROR_COLUMNS = [
  { title: 'Row', width: 70, render: (error) => error.row },
  { title: 'Error', render: (error) => error.message },
];
const OUTCOME_COLUMNS = [
  { title: 'Effect', render: (row) => row.id },
  { title: 'Requests', align: 'right', render: (row) => formatCount(row.count) },
  {
    title: 'Amount',
    align: 'right',
    render: (row) => row.amountInr !== undefined && formatRupees(row.amountInr),
  },
];

function ResultPreview({ batchId, file, onClose }) {
  const { data: outcome, error } = useResultPreview(batchId, file);
  const importResults = useImportResults(batchId);

  if (error) {
    return (
      <>
        <ErrorNotice error={error} />
        {error.details.errors && (
          <RowsTable rows={error.details.errors} columns={ERROR_COLUMNS} getRowKey={({ row }) => row} />
        )}
      </>
    );
  }
  if (!outcome) return <Loader role="progressbar" aria-label="Checking the file" mx="auto" />;

  const hasChanges = outcome.paid.count + outcome.returned.count > 0;
  const rows = [
    { id: 'Marked paid', ...outcome.paid },
    { id: 'Returned to wallets', ...outcome.returned },
    { id: 'Already recorded', count: outcome.unchangedCount },
    { id: 'Still without a result', count: outcome.awaitingCount },
  ];
  return (
    <>
      <RowsTable rows={rows} columns={OUTCOME_COLUMNS} />
      {outcome.returnedAfterPayment.count > 0 && (
        <Notice tone="danger">
          Already recorded as paid: {formatNounCount(outcome.returnedAfterPayment.count, 'returned request')},{' '}
          {formatRupees(outcome.returnedAfterPayment.amountInr)}. Record this only if the bank has sent that
          money back.
        </Notice>
      )}
      {!hasChanges && <Notice>This file has no new result.</Notice>}
      <Group justify="flex-end">
        <Button
          disabled={!hasChanges}
          loading={importResults.isPending}
          onClick={() => importResults.mutate(file, { onSuccess: onClose })}
        >
          Record results
        </Button>
      </Group>
    </>
  );
}

export default function ResultImportModal({ batchId, onClose }) {
  const [file, setFile] = useState(null);
  return (
    <Modal opened size="lg" title="Import the bank’s results" onClose={onClose}>
      <Stack>
        <Text size="sm">
          Use the bank’s file, or the export with its last three columns filled in. Each row needs a{' '}
          <b>Reference</b> and a <b>Status</b>, with a <b>Bank reference</b> when paid or a <b>Reason</b> when
          returned.
        </Text>
        <FileInput
          label="Result file"
          placeholder="Choose an XLSX or CSV file"
          accept=".xlsx,.csv,.txt"
          clearable
          clearButtonProps={{ 'aria-label': 'Remove the file' }}
          leftSection={<IoDocumentOutline aria-hidden />}
          value={file}
          onChange={setFile}
        />
        {file && <ResultPreview batchId={batchId} file={file} onClose={onClose} />}
      </Stack>
    </Modal>
  );
}
