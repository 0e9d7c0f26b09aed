import { Button, Card, Grid, Group, Stack, Text } from '@mantine/core';
import { useState } from 'react';
import {
  IoAdd,
  IoCloudUploadOutline,
  IoColorWandOutline,
  IoDocumentTextOutline,
  IoLibraryOutline,
} from 'react-icons/io5';
import { Link, useOutletContext } from 'react-router';

import { useIsEditor } from '../../api/staffProfile';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import Notice from '../../components/Notice';
import ProgressMeter from '../../components/ProgressMeter';
import QueryContent from '../../components/QueryContent';
import SectionCard from '../../components/SectionCard';
import StatusTag from '../../components/StatusTag';
import { formatNounCount } from '../../utils/labels';
import { TYPE_LABELS } from '../questions/labels';
import { useReadiness, useTestQuestions } from './api';
import BankPickerModal from './BankPickerModal';
import FillButton from './FillButton';
import PaperProgress from './PaperProgress';
import PaperQuestionList from './PaperQuestionList';
import ReadinessChecklist from './ReadinessChecklist';
import { listReusedQuestions, ReuseNotice } from './ReusedQuestions';
import ReviewCard from './ReviewCard';

function PatternCard({ testId, sections, canFill }) {
  return (
    <SectionCard title="Exam pattern">
      {sections.map(({ subject, type, questionCount, expectedCount }) => {
        const label = `${subject}, ${TYPE_LABELS[type].toLowerCase()}`;
        return (
          <Group key={label} gap="xs" wrap="nowrap">
            <Stack flex={1}>
              <ProgressMeter label={label} count={questionCount} total={expectedCount} />
            </Stack>
            {canFill && (
              <FillButton
                testId={testId}
                variant="subtle"
                size="compact-sm"
                aria-label={`Fill ${label}`}
                disabled={questionCount >= expectedCount}
                criteria={{ subject, type, count: expectedCount - questionCount }}
              >
                Fill
              </FillButton>
            )}
          </Group>
        );
      })}
    </SectionCard>
  );
}

function AddQuestionButtons({ test, questions, canFill }) {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Group gap="xs">
      <Button
        variant="default"
        component={Link}
        to={`/tests/${test.id}/import`}
        leftSection={<IoCloudUploadOutline size={18} aria-hidden />}
      >
        Import questions
      </Button>
      <Button
        variant="default"
        leftSection={<IoLibraryOutline size={18} aria-hidden />}
        onClick={() => setIsPickerOpen(true)}
      >
        Pick from bank
      </Button>
      {canFill && (
        <FillButton
          testId={test.id}
          variant="default"
          leftSection={<IoColorWandOutline size={18} aria-hidden />}
        >
          Fill automatically
        </FillButton>
      )}
      <Button
        variant="default"
        component={Link}
        to={`/tests/${test.id}/questions/new`}
        leftSection={<IoAdd size={18} aria-hidden />}
      >
        Write a question
      </Button>
      {isPickerOpen && (
        <BankPickerModal test={test} paperQuestions={questions} onClose={() => setIsPickerOpen(false)} />
      )}
    </Group>
  );
}

function DisputeNotice({ test, questions }) {
  const disputedCount = questions.filter((question) => question.isDisputedInBank).length;
  if (disputedCount === 0 || ['published', 'cancelled'].includes(test.state)) return null;
  return (
    <Notice tone="warning">
      The bank has a different key, or a request for changes, for {formatNounCount(disputedCount, 'question')}
      . This test uses the copy made when it was scheduled. If that copy is wrong, correct it on the Results
      tab after the test and before the results are published.
    </Notice>
  );
}

function PaperBuilder({ test, questions, readiness: { isReady, checks, sections } }) {
  const isDraft = test.state === 'draft';
  const canArrange = useIsEditor() && isDraft;
  const reusedQuestions = isDraft ? listReusedQuestions(questions) : [];
  return (
    <Grid>
      <Grid.Col span={{ base: 12, lg: isDraft ? 8.5 : 12 }}>
        <Stack>
          <DisputeNotice test={test} questions={questions} />
          {questions.length > 0 && <PaperProgress testId={test.id} questions={questions} />}
          {isDraft && <AddQuestionButtons test={test} questions={questions} canFill={canArrange} />}
          {reusedQuestions.length > 0 && (
            <ReuseNotice testId={test.id} reusedQuestions={reusedQuestions} canReplace={canArrange} />
          )}
          {questions.length > 0 ? (
            <PaperQuestionList test={test} questions={questions} canArrange={canArrange} />
          ) : (
            <Card>
              <EmptyPlaceholder
                icon={IoDocumentTextOutline}
                title="This paper has no questions"
                message={isDraft && 'Import a spreadsheet, or take questions from the bank.'}
              />
            </Card>
          )}
        </Stack>
      </Grid.Col>
      {isDraft && (
        <Grid.Col span={{ base: 12, lg: 3.5 }}>
          <Stack>
            <ReviewCard testId={test.id} questions={questions} />
            <SectionCard
              title="Readiness"
              aside={
                <StatusTag tone={isReady ? 'success' : 'danger'}>{isReady ? 'Ready' : 'Not ready'}</StatusTag>
              }
            >
              <ReadinessChecklist checks={checks} />
              <Text size="xs" c="dimmed">
                A cross blocks scheduling. A warning does not.
              </Text>
            </SectionCard>
            {sections.length > 0 && <PatternCard testId={test.id} sections={sections} canFill={canArrange} />}
          </Stack>
        </Grid.Col>
      )}
    </Grid>
  );
}

export default function PaperTab() {
  const test = useOutletContext();
  const questionsQuery = useTestQuestions(test.id);
  const readinessQuery = useReadiness(test.id);
  return (
    <QueryContent query={questionsQuery}>
      {(questions) => (
        <QueryContent query={readinessQuery}>
          {(readiness) => <PaperBuilder test={test} questions={questions} readiness={readiness} />}
        </QueryContent>
      )}
    </QueryContent>
  );
}
