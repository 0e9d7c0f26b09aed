import { Button, Card, Group, Progress, Stepper } from '@mantine/core';
import { useState } from 'react';
import {
  IoAlertCircleOutline,
  IoCheckmarkDone,
  IoDocumentTextOutline,
  IoLockClosedOutline,
} from 'react-icons/io5';
import { Link, useParams, useSearchParams } from 'react-router';

import EmptyPlaceholder from '../../../components/EmptyPlaceholder';
import PageHeader from '../../../components/PageHeader';
import QueryContent from '../../../components/QueryContent';
import { formatNounCount } from '../../../utils/labels';
import { useTest } from '../../examPapers/api';
import { useAnswerImport, useQuestionImport } from '../api';
import { buildBreadcrumbs } from '../breadcrumbs';
import { KeyFormatStep, SheetStep, SubjectStep } from './ChoiceSteps';
import ColumnsStep from './ColumnsStep';
import PreviewStep from './PreviewStep';
import UploadStep from './UploadStep';

const STEP_LABELS = ['Upload', 'Read the file', 'Preview and confirm'];
const INPUT_STEPS = {
  sheet: SheetStep,
  columns: ColumnsStep,
  key_format: KeyFormatStep,
  subject: SubjectStep,
};

function ImportStepper({ activeIndex }) {
  return (
    <Card mb="md" py="sm">
      <Stepper active={activeIndex} size="sm" iconSize={32} allowNextStepsSelect={false}>
        {STEP_LABELS.map((label) => (
          <Stepper.Step key={label} label={label} />
        ))}
      </Stepper>
    </Card>
  );
}

function MessageCard(placeholderProps) {
  return (
    <Card>
      <EmptyPlaceholder {...placeholderProps} />
    </Card>
  );
}

function RestartButton({ children }) {
  return (
    <Button component={Link} to={{ search: '' }} variant="default">
      {children}
    </Button>
  );
}

function ProgressCard({ questionImport: { fileName, rowCount, processedRowCount } }) {
  return (
    <MessageCard
      icon={IoDocumentTextOutline}
      title={`Reading ${fileName}`}
      message={
        rowCount
          ? `Checked ${processedRowCount} of ${formatNounCount(rowCount, 'question')} and their formulas.`
          : 'Finding the questions.'
      }
    >
      <Progress
        aria-label="Import progress"
        w="100%"
        maw={360}
        animated
        value={rowCount && (100 * processedRowCount) / rowCount}
      />
    </MessageCard>
  );
}

function CommittedCard({ questionImport: { committedCount, testId } }) {
  return (
    <MessageCard
      icon={IoCheckmarkDone}
      tone="success"
      title={`${formatNounCount(committedCount, 'question')} imported`}
      message="New questions now wait for a second expert's review."
    >
      <Group gap="xs">
        <RestartButton>Import another file</RestartButton>
        <Button component={Link} to={testId ? `/tests/${testId}` : '/questions'}>
          {testId ? 'Open the test' : 'Open the bank'}
        </Button>
      </Group>
    </MessageCard>
  );
}

function ImportSteps({ questionImport }) {
  const { status, analysis, committedAt, fileName } = questionImport;
  const [reopenedInput, setReopenedInput] = useState(null);
  const answer = useAnswerImport(questionImport);
  const closeInput = () => setReopenedInput(null);
  const InputStep = INPUT_STEPS[reopenedInput ?? analysis.requiredInput];
  const [fileError] = analysis.fileErrors;

  let activeIndex = 1;
  let content;
  if (committedAt) {
    activeIndex = STEP_LABELS.length;
    content = <CommittedCard questionImport={questionImport} />;
  } else if (status === 'processing') {
    content = <ProgressCard questionImport={questionImport} />;
  } else if (InputStep) {
    content = (
      <InputStep
        questionImport={questionImport}
        isLoading={answer.isPending}
        onAnswer={(answers) => answer.mutate(answers, { onSuccess: closeInput })}
        onCancel={reopenedInput && closeInput}
      />
    );
  } else if (fileError) {
    content = (
      <MessageCard
        icon={IoAlertCircleOutline}
        tone="danger"
        title={`Could not read ${fileName}`}
        message={fileError.row ? `Row ${fileError.row}: ${fileError.message}` : fileError.message}
      >
        <RestartButton>Upload again</RestartButton>
      </MessageCard>
    );
  } else {
    activeIndex = 2;
    content = <PreviewStep questionImport={questionImport} onReopen={setReopenedInput} />;
  }

  return (
    <>
      <ImportStepper activeIndex={activeIndex} />
      {content}
    </>
  );
}

function StartedImport({ importId }) {
  return (
    <QueryContent query={useQuestionImport(importId)}>
      {(questionImport) => <ImportSteps questionImport={questionImport} />}
    </QueryContent>
  );
}

function ImportWizard({ test }) {
  // The id is in the address, so that a reload resumes the import.
  const [searchParams, setSearchParams] = useSearchParams();
  const importId = searchParams.get('import');

  function renderUpload() {
    if (test && test.state !== 'draft') {
      return (
        <MessageCard
          icon={IoLockClosedOutline}
          title="This test's questions are fixed"
          message="Only a draft takes new questions."
        >
          <Button component={Link} to="/questions/import">
            Import into the bank
          </Button>
        </MessageCard>
      );
    }
    return (
      <>
        <ImportStepper activeIndex={0} />
        <UploadStep test={test} onStarted={({ id }) => setSearchParams({ import: id })} />
      </>
    );
  }

  return (
    <>
      <PageHeader title="Import questions" breadcrumbs={buildBreadcrumbs(test)}>
        {importId && <RestartButton>Choose another file</RestartButton>}
      </PageHeader>
      {importId ? <StartedImport key={importId} importId={importId} /> : renderUpload()}
    </>
  );
}

export function BankImportPage() {
  return <ImportWizard />;
}

export function TestImportPage() {
  return (
    <QueryContent query={useTest(useParams().testId)}>{(test) => <ImportWizard test={test} />}</QueryContent>
  );
}
