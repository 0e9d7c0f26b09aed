import { Card, Code, Grid, Group, List, Select, Stack, Text, Title } from '@mantine/core';
import { Dropzone } from '@mantine/dropzone';
import { useState } from 'react';
import { IoCloudUploadOutline } from 'react-icons/io5';

import DownloadMenu from '../../../components/DownloadMenu';
import EmptyPlaceholder from '../../../components/EmptyPlaceholder';
import { ErrorNotice } from '../../../components/Notice';
import { EXAMS } from '../../../utils/labels';
import { useStartImport, useSyllabus } from '../api';

const MAX_FILE_SIZE_BYTES = 5 * 2 ** 20;
const FILE_TOO_LARGE_ERROR = {
  code: 'import_file_too_large',
  details: { maxSizeBytes: MAX_FILE_SIZE_BYTES },
};

function FormatGuide() {
  return (
    <Card padding="lg" h="100%">
      <Stack gap="sm" align="flex-start">
        <Title order={2}>Use the spreadsheet that you have</Title>
        <List size="sm" spacing="xs" c="dimmed">
          <List.Item>Put one question in each row, with its four options and its answer.</List.Item>
          <List.Item>
            Write the answer as a letter. For a numeric question, leave the options empty and write{' '}
            <Code>-7</Code> or <Code>2.4 to 2.6</Code>.
          </List.Item>
          <List.Item>
            Hindi goes in columns such as <Code>question_hi</Code>.
          </List.Item>
          <List.Item>
            Formulas are LaTeX: <Code>$x^2$</Code>, <Code>{'$\\ce{H2O}$'}</Code>.
          </List.Item>
          <List.Item>In Excel, paste a figure over the cell of its question, option or solution.</List.Item>
          <List.Item>Other headings are fine. We ask about anything that is unclear.</List.Item>
        </List>
        <DownloadMenu
          label="Download template"
          path="/staff/question-template"
          fileStem="question-template"
        />
      </Stack>
    </Card>
  );
}

export default function UploadStep({ test, onStarted }) {
  const [exam, setExam] = useState(test?.exam ?? EXAMS[0]);
  const [defaultSubject, setDefaultSubject] = useState(null);
  const [isTooLarge, setIsTooLarge] = useState(false);
  const subjects = Object.keys(useSyllabus().data?.[exam] ?? {});
  const upload = useStartImport(test?.id);

  function uploadFile([file]) {
    if (!file) return;
    setIsTooLarge(file.size > MAX_FILE_SIZE_BYTES);
    if (file.size <= MAX_FILE_SIZE_BYTES)
      upload.mutate({ file, exam, defaultSubject }, { onSuccess: onStarted });
  }

  return (
    <Grid>
      <Grid.Col span={{ base: 12, md: 8 }}>
        <Card padding="lg" h="100%">
          <Stack>
            <Group grow>
              <Select
                label="Exam"
                data={EXAMS}
                allowDeselect={false}
                readOnly={Boolean(test)}
                value={exam}
                onChange={(value) => {
                  setExam(value);
                  setDefaultSubject(null);
                }}
              />
              <Select
                key={exam}
                label="Subject for rows that name none"
                placeholder="Optional"
                data={subjects}
                value={defaultSubject}
                onChange={setDefaultSubject}
              />
            </Group>
            <Dropzone
              multiple={false}
              radius="lg"
              bg="var(--insetBackground)"
              loading={upload.isPending}
              inputProps={{ 'aria-label': 'Question file' }}
              onDrop={uploadFile}
            >
              <EmptyPlaceholder
                icon={IoCloudUploadOutline}
                title="Drop a file here, or click to choose one"
                message="Excel (XLSX), CSV or Aiken text. Up to 5 MB and 1,000 questions."
              />
            </Dropzone>
            <ErrorNotice error={isTooLarge ? FILE_TOO_LARGE_ERROR : upload.error} />
            <Text size="sm" c="dimmed">
              Nothing is added until you have seen the preview and confirmed it.
            </Text>
          </Stack>
        </Card>
      </Grid.Col>
      <Grid.Col span={{ base: 12, md: 4 }}>
        <FormatGuide />
      </Grid.Col>
    </Grid>
  );
}
