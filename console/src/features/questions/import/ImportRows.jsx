import { Anchor, Stack, Tabs, Text } from '@mantine/core';
import { useState } from 'react';

import DataTable from '../../../components/DataTable';
import StatusTag from '../../../components/StatusTag';
import { useImportRows } from '../api';
import { formatKey } from '../labels';
import PhonePreview, { PreviewLayout } from '../PhonePreview';

const ISSUE_COLUMNS = [
  { title: 'Row', width: 70, render: ({ row }) => row ?? 'File' },
  { title: 'Column', width: 130, render: ({ column }) => column ?? 'Whole row' },
  {
    title: 'Problem',
    render: ({ message }) => (
      <Text size="sm" style={{ overflowWrap: 'anywhere' }}>
        {message}
      </Text>
    ),
  },
];

function IssueTable({ issues }) {
  return (
    <DataTable
      query={{ data: issues }}
      columns={ISSUE_COLUMNS}
      getRowKey={(issue) => issues.indexOf(issue)}
    />
  );
}

function describeDraft({ subject, topic, source }) {
  const hasFigure = JSON.stringify(source).includes('](upload:');
  return [subject, topic, hasFigure && 'Has a figure'].filter(Boolean).join(' · ');
}

function renderRowStatus({ errors, warnings }) {
  if (errors.length > 0) return <StatusTag tone="danger">Error</StatusTag>;
  return warnings.length > 0 ? (
    <StatusTag tone="warning">Warning</StatusTag>
  ) : (
    <StatusTag tone="success">Ready</StatusTag>
  );
}

/** The file's rows, errors and warnings below `children`, beside a preview of the selected row. */
export default function ImportRows({ questionImport, children }) {
  const { errors, warnings, rowCount } = questionImport;
  const rowsQuery = useImportRows(questionImport);
  const [selectedRowNumber, setSelectedRowNumber] = useState(null);
  const [language, setLanguage] = useState('en');
  const selectedRow = rowsQuery.data?.find(({ row, draft }) =>
    selectedRowNumber ? row === selectedRowNumber : draft,
  );

  function renderQuestion({ row, draft, excerpt, errors: rowErrors, warnings: rowWarnings }) {
    const isSelected = row === selectedRow?.row;
    return (
      <>
        {excerpt && (
          <Anchor
            component="button"
            ta="left"
            size="sm"
            lineClamp={2}
            fw={isSelected ? 600 : 400}
            c={isSelected ? undefined : 'inherit'}
            aria-pressed={isSelected}
            style={{ overflowWrap: 'anywhere' }}
            onClick={() => setSelectedRowNumber(row)}
          >
            {excerpt}
          </Anchor>
        )}
        <Text size="xs" c={rowErrors.length > 0 ? 'var(--danger)' : 'dimmed'}>
          {rowErrors[0]?.message ?? describeDraft(draft)}
        </Text>
        {rowWarnings.length > 0 && (
          <Text size="xs" c="var(--warning)">
            {rowWarnings.map(({ message }) => message).join(' ')}
          </Text>
        )}
      </>
    );
  }

  const columns = [
    { title: 'Row', width: 60, render: ({ row }) => row },
    { title: 'Question', render: renderQuestion },
    { title: 'Answer', width: 100, render: ({ draft }) => draft && formatKey(draft) },
    { title: 'Status', width: 100, render: renderRowStatus },
  ];

  return (
    <PreviewLayout>
      <Stack gap="sm">
        {children}
        <Tabs defaultValue={errors.length > 0 ? 'errors' : 'rows'} keepMounted={false}>
          <Tabs.List mb="sm">
            <Tabs.Tab value="rows">All rows · {rowCount}</Tabs.Tab>
            {errors.length > 0 && <Tabs.Tab value="errors">Errors · {errors.length}</Tabs.Tab>}
            {warnings.length > 0 && <Tabs.Tab value="warnings">Warnings · {warnings.length}</Tabs.Tab>}
          </Tabs.List>
          <Tabs.Panel value="rows">
            <DataTable query={rowsQuery} columns={columns} getRowKey={({ row }) => row} />
          </Tabs.Panel>
          <Tabs.Panel value="errors">
            <IssueTable issues={errors} />
          </Tabs.Panel>
          <Tabs.Panel value="warnings">
            <IssueTable issues={warnings} />
          </Tabs.Panel>
        </Tabs>
      </Stack>
      <PhonePreview
        draft={selectedRow?.draft}
        rendered={selectedRow}
        language={language}
        onLanguageChange={setLanguage}
        caption={selectedRow && `Row ${selectedRow.row}`}
        placeholder="Choose a row to see it as a student will."
      />
    </PreviewLayout>
  );
}
