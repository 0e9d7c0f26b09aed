import { ActionIcon, Anchor } from '@mantine/core';
import { IoChevronBack, IoChevronForward } from 'react-icons/io5';
import { Link, useNavigate, useParams } from 'react-router';

import { useStaffProfile } from '../../../api/staffProfile';
import Notice from '../../../components/Notice';
import QueryContent from '../../../components/QueryContent';
import { useTest, useTestQuestions } from '../../examPapers/api';
import PaperProgress from '../../examPapers/PaperProgress';
import { useAddQuestionToTest, useBankQuestions, useQuestion } from '../api';
import QuestionEditor from './QuestionEditor';

const NEW_QUESTION_ID = 'new';
const AFTER_SAVE_OPTIONS = { replace: true, state: { isSaved: true } };

function SavedQuestionEditor({ questionId, title, ...editorProps }) {
  return (
    <QueryContent query={useQuestion(questionId)}>
      {(question) => (
        <QuestionEditor
          key={question.id}
          question={question}
          title={title ?? `Question Q${question.number}`}
          {...editorProps}
        />
      )}
    </QueryContent>
  );
}

export function BankQuestionPage() {
  const { questionId } = useParams();
  const navigate = useNavigate();
  const { data: reviewQueue } = useBankQuestions({ awaitsMyReview: true, limit: 2 });
  const nextQuestion = reviewQueue?.find(({ id }) => id !== questionId);

  if (questionId === NEW_QUESTION_ID) {
    return (
      <QuestionEditor
        title="New question"
        onCreated={({ id }) => navigate(`/questions/${id}`, AFTER_SAVE_OPTIONS)}
      />
    );
  }
  return (
    <SavedQuestionEditor
      questionId={questionId}
      nextReviewPath={nextQuestion && `/questions/${nextQuestion.id}`}
    />
  );
}

function TestQuestionEditor({ test, questions, questionId }) {
  const profile = useStaffProfile();
  const navigate = useNavigate();
  const addQuestion = useAddQuestionToTest(test.id);
  const buildPath = (question) => question && `/tests/${test.id}/questions/${question.id}`;

  if (questionId === NEW_QUESTION_ID) {
    const addToTest = (question) =>
      addQuestion.mutate(question.id, {
        onSuccess: () => navigate(buildPath(question), AFTER_SAVE_OPTIONS),
        onError: () => navigate(`/questions/${question.id}`, AFTER_SAVE_OPTIONS),
      });
    return <QuestionEditor test={test} title="New question" onCreated={addToTest} />;
  }

  const index = questions.findIndex(({ id }) => id === questionId);
  const nextToReview = [...questions.slice(index + 1), ...questions.slice(0, Math.max(index, 0))].find(
    ({ status, authorId, lastEditorId }) =>
      status === 'in_review' && ![authorId, lastEditorId].includes(profile.id),
  );
  const renderStepButton = (label, StepIcon, question) => (
    <ActionIcon
      variant="default"
      size={36}
      aria-label={label}
      disabled={!question}
      onClick={() => navigate(buildPath(question))}
    >
      <StepIcon aria-hidden />
    </ActionIcon>
  );

  return (
    <SavedQuestionEditor
      questionId={questionId}
      test={test}
      title={index < 0 ? undefined : `Question ${index + 1} of ${questions.length}`}
      nextReviewPath={buildPath(nextToReview)}
      navigation={
        <ActionIcon.Group>
          {renderStepButton('Previous question', IoChevronBack, questions[index - 1])}
          {renderStepButton('Next question', IoChevronForward, questions[index + 1])}
        </ActionIcon.Group>
      }
    >
      <PaperProgress testId={test.id} questions={questions} />
      {test.state !== 'draft' && (
        <Notice>
          This test keeps the copy that was frozen when it was scheduled. Edits change only the bank.
        </Notice>
      )}
      {test.state === 'draft' && questions.every(({ status }) => status === 'approved') && (
        <Notice tone="success">
          Every question is approved.{' '}
          <Anchor component={Link} to={`/tests/${test.id}`} inherit c="inherit" underline="always">
            Back to the test
          </Anchor>
        </Notice>
      )}
    </SavedQuestionEditor>
  );
}

export function TestQuestionPage() {
  const { testId, questionId } = useParams();
  const questionsQuery = useTestQuestions(testId);
  return (
    <QueryContent query={useTest(testId)}>
      {(test) => (
        <QueryContent query={questionsQuery}>
          {(questions) => <TestQuestionEditor test={test} questions={questions} questionId={questionId} />}
        </QueryContent>
      )}
    </QueryContent>
  );
}
