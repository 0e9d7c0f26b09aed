import { NativeSelect, Table, Text } from '@mantine/core';
import { useState } from 'react';

import Notice from '../../../components/Notice';
import { buildSelectOptions } from '../../../utils/labels';
import { FIELD_LABELS } from '../labels';
import StepCard from './StepCard';

const FIELD_OPTIONS = buildSelectOptions({ '': 'Ignore', ...FIELD_LABELS });

export default function ColumnsStep({ questionImport: { analysis }, onAnswer, ...stepProps }) {
  const { sampleRows, inputReason } = analysis;
  const [headerRow, setHeaderRow] = useState(analysis.headerRow);
  const [columns, setColumns] = useState(analysis.columns);
  const isComplete =
    columns.includes('answer') && (columns.includes('question') || columns.includes('question_hi'));

  function assignField(columnIndex, field) {
    const withoutField = columns.map((current) => (current === field ? null : current));
    setColumns(withoutField.with(columnIndex, field || null));
  }

  return (
    <StepCard
      title="What does each column hold?"
      description={`${inputReason ?? ''} Check each column against the first rows of your file.`}
      isComplete={isComplete}
      onContinue={() => onAnswer({ headerRow, columns, keyFormat: null })}
      {...stepProps}
    >
      <NativeSelect
        label="Headings"
        w={240}
        value={headerRow}
        onChange={(event) => setHeaderRow(Number(event.currentTarget.value))}
        data={[
          { value: '0', label: 'The file has no headings' },
          ...sampleRows.map(({ row }) => ({ value: String(row), label: `In row ${row}` })),
        ]}
      />
      <Table.ScrollContainer minWidth={columns.length * 130} type="native" tabIndex={0}>
        <Table layout="fixed" horizontalSpacing={6} verticalSpacing="xs">
          <Table.Thead>
            <Table.Tr>
              <Table.Th w={44}>Row</Table.Th>
              {columns.map((field, index) => (
                <Table.Th key={index}>
                  <NativeSelect
                    aria-label={`Column ${index + 1}`}
                    data={FIELD_OPTIONS}
                    value={field ?? ''}
                    onChange={(event) => assignField(index, event.currentTarget.value)}
                  />
                </Table.Th>
              ))}
            </Table.Tr>
          </Table.Thead>
          <Table.Tbody>
            {sampleRows.map(({ row, cells }) => (
              <Table.Tr key={row} bg={row <= headerRow ? 'var(--insetBackground)' : undefined}>
                <Table.Td c="dimmed">{row}</Table.Td>
                {columns.map((field, index) => (
                  <Table.Td key={index}>
                    <Text
                      size="sm"
                      px={6}
                      lineClamp={2}
                      fw={row === headerRow ? 700 : 400}
                      c={field ? undefined : 'dimmed'}
                    >
                      {cells[index]}
                    </Text>
                  </Table.Td>
                ))}
              </Table.Tr>
            ))}
          </Table.Tbody>
        </Table>
      </Table.ScrollContainer>
      {!isComplete && (
        <Notice tone="warning">Choose the columns that hold the question and the answer.</Notice>
      )}
    </StepCard>
  );
}
