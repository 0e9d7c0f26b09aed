import { Anchor, Button, Card, Checkbox, Group, Stack, Text, Title } from '@mantine/core';
import { useState } from 'react';
import { IoAlertCircle, IoCheckmarkCircle } from 'react-icons/io5';

import IconTile from '../../../components/IconTile';
import { formatNounCount } from '../../../utils/labels';
import { useCommitImport } from '../api';
import { KEY_FORMAT_LABELS } from './ChoiceSteps';
import ImportRows from './ImportRows';

function ReadingSummary({ analysis, onReopen }) {
  const { sheets, sheet, columns, ignoredColumns, keyFormat, keyExamples } = analysis;
  const readings = [
    sheets.length > 1 && { input: 'sheet', label: 'Sheet', value: sheet },
    columns.length > 0 && {
      input: 'columns',
      label: 'Columns',
      value: ignoredColumns.length > 0 ? `Ignored: ${ignoredColumns.join(', ')}` : 'All are used',
    },
    columns.length > 0 &&
      keyExamples.length > 0 && {
        input: 'key_format',
        label: 'Answers',
        value: KEY_FORMAT_LABELS[keyFormat],
      },
  ];
  return (
    <Stack gap={4}>
      {readings.filter(Boolean).map(({ input, label, value }) => (
        <Group key={input} wrap="nowrap" gap="xs">
          <Text size="sm" c="dimmed" w={70} flex="none">
            {label}
          </Text>
          <Text size="sm" truncate title={value}>
            {value}
          </Text>
          <Anchor
            component="button"
            size="sm"
            aria-label={`Change ${label.toLowerCase()}`}
            onClick={() => onReopen(input)}
          >
            Change
          </Anchor>
        </Group>
      ))}
    </Stack>
  );
}

export default function PreviewStep({ questionImport, onReopen }) {
  const { id, testId, rowCount, questionCount, duplicateCount, analysis } = questionImport;
  const [skipInvalidRows, setSkipInvalidRows] = useState(false);
  const [reuseDuplicates, setReuseDuplicates] = useState(false);
  const commit = useCommitImport(id);
  const invalidRowCount = rowCount - questionCount;
  const hasErrors = invalidRowCount > 0;

  return (
    <ImportRows questionImport={questionImport}>
      <Card>
        <Stack gap="sm">
          <Group>
            <IconTile
              icon={hasErrors ? IoAlertCircle : IoCheckmarkCircle}
              tone={hasErrors ? 'danger' : 'success'}
              size={44}
            />
            <Stack gap={0} flex="1 1 240px">
              <Title order={2}>
                {hasErrors
                  ? `${formatNounCount(invalidRowCount, 'row')} with errors`
                  : `${formatNounCount(questionCount, 'question')} ready`}
              </Title>
              <Text size="sm" c="dimmed">
                {hasErrors
                  ? 'Fix the file and upload it again.'
                  : 'Check a few answers in the preview, then confirm.'}
              </Text>
            </Stack>
            {questionCount > 0 && (
              <Button
                disabled={hasErrors && !skipInvalidRows}
                loading={commit.isPending}
                onClick={() => commit.mutate({ skipInvalidRows, reuseDuplicates })}
              >
                Import{' '}
                {formatNounCount(
                  questionCount - (reuseDuplicates && !testId ? duplicateCount : 0),
                  'question',
                )}
              </Button>
            )}
          </Group>
          <ReadingSummary analysis={analysis} onReopen={onReopen} />
          {hasErrors && questionCount > 0 && (
            <Checkbox
              radius="sm"
              label={`Skip the ${formatNounCount(invalidRowCount, 'row')} with errors and import the rest`}
              checked={skipInvalidRows}
              onChange={(event) => setSkipInvalidRows(event.currentTarget.checked)}
            />
          )}
          {duplicateCount > 0 && (
            <Checkbox
              radius="sm"
              label={
                testId
                  ? `Use the bank's question for ${formatNounCount(duplicateCount, 'duplicate')}, instead of adding a copy`
                  : `Leave out ${formatNounCount(duplicateCount, 'duplicate')}`
              }
              checked={reuseDuplicates}
              onChange={(event) => setReuseDuplicates(event.currentTarget.checked)}
            />
          )}
        </Stack>
      </Card>
    </ImportRows>
  );
}
