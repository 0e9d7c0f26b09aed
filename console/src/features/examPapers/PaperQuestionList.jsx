import { ActionIcon, Anchor, Box, Button, Card, Group, Text, Title } from '@mantine/core';
import { useState } from 'react';
import { IoArrowDown, IoArrowUp, IoClose, IoReorderTwo, IoSwapHorizontal } from 'react-icons/io5';
import { Link } from 'react-router';

import DownloadMenu from '../../components/DownloadMenu';
import StatusTag from '../../components/StatusTag';
import { formatNounCount } from '../../utils/labels';
import ReviewStatusTag from '../questions/ReviewStatusTag';
import { useRemoveQuestion, useReorderQuestions, useReplaceQuestions } from './api';
import classes from './PaperQuestionList.module.css';
import QuestionDescription from './QuestionDescription';

/** Subjects keep the order of their first question, and numeric questions end each subject. */
function groupBySubject(questions) {
  const subjects = [...new Set(questions.map(({ subject }) => subject))];
  const getSortKey = ({ subject, type }) => 2 * subjects.indexOf(subject) + Number(type === 'numeric');
  return questions.toSorted((left, right) => getSortKey(left) - getSortKey(right));
}

function RowAction({ icon: RowIcon, label, ...buttonProps }) {
  return (
    <ActionIcon
      variant="subtle"
      color="gray"
      aria-label={label}
      title={label}
      className={classes.action}
      {...buttonProps}
    >
      <RowIcon aria-hidden />
    </ActionIcon>
  );
}

export default function PaperQuestionList({ test, questions, canArrange }) {
  const reorder = useReorderQuestions(test.id);
  const remove = useRemoveQuestion(test.id);
  const replace = useReplaceQuestions(test.id);
  const [drag, setDrag] = useState(null);
  const groupedQuestions = groupBySubject(questions);

  function moveQuestion(fromIndex, toIndex) {
    reorder.mutate(questions.toSpliced(fromIndex, 1).toSpliced(toIndex, 0, questions[fromIndex]));
  }

  function getDragProps(index) {
    const isTarget = drag?.toIndex === index && drag.fromIndex !== index;
    return {
      draggable: true,
      'data-drop-edge': isTarget ? (drag.fromIndex < index ? 'bottom' : 'top') : undefined,
      onDragStart: () => setDrag({ fromIndex: index, toIndex: index }),
      onDragEnter: () => drag && setDrag({ ...drag, toIndex: index }),
      onDragOver: (event) => drag && event.preventDefault(),
      onDrop(event) {
        event.preventDefault();
        if (drag.fromIndex !== index) moveQuestion(drag.fromIndex, index);
      },
      onDragEnd: () => setDrag(null),
    };
  }

  return (
    <Card padding={0}>
      <Group px="md" py="sm" gap="xs">
        <Title order={2} flex={1}>
          {formatNounCount(questions.length, 'question')}
        </Title>
        {canArrange && groupedQuestions.some((question, index) => question !== questions[index]) && (
          <Button variant="subtle" onClick={() => reorder.mutate(groupedQuestions)}>
            Group by subject
          </Button>
        )}
        <DownloadMenu label="Export" path={`/staff/tests/${test.id}/question-export`} fileStem={test.title} />
      </Group>
      <Box component="ol" aria-label="Questions" m={0} p={0}>
        {questions.map((question, index) => (
          <li key={question.id} className={classes.row} {...(canArrange && getDragProps(index))}>
            {canArrange && <IoReorderTwo size={18} className={classes.handle} aria-hidden />}
            <Text size="sm" fw={700} w={26} ta="right" flex="none">
              {index + 1}
            </Text>
            <Box flex={1} miw={0}>
              <Anchor
                component={Link}
                to={`/tests/${test.id}/questions/${question.id}`}
                draggable={false}
                size="sm"
                c="inherit"
                lineClamp={2}
              >
                {question.excerpt}
              </Anchor>
              <QuestionDescription question={question} showsReuse={test.state === 'draft'} />
            </Box>
            {question.hasOptionWarning && <StatusTag tone="warning">Check the options</StatusTag>}
            {question.isDisputedInBank && <StatusTag tone="warning">Disputed in the bank</StatusTag>}
            {test.state === 'draft' && <ReviewStatusTag status={question.status} />}
            {canArrange && (
              <Group gap={0} wrap="nowrap">
                <RowAction
                  icon={IoArrowUp}
                  label={`Move question ${index + 1} up`}
                  disabled={index === 0}
                  onClick={() => moveQuestion(index, index - 1)}
                />
                <RowAction
                  icon={IoArrowDown}
                  label={`Move question ${index + 1} down`}
                  disabled={index === questions.length - 1}
                  onClick={() => moveQuestion(index, index + 1)}
                />
                <RowAction
                  icon={IoSwapHorizontal}
                  label={`Replace question ${index + 1} from the bank`}
                  loading={replace.isPending && replace.variables.includes(question.id)}
                  onClick={() => replace.mutate([question.id])}
                />
                <RowAction
                  icon={IoClose}
                  label={`Remove question ${index + 1}`}
                  loading={remove.isPending && remove.variables === question.id}
                  onClick={() => remove.mutate(question.id)}
                />
              </Group>
            )}
          </li>
        ))}
      </Box>
    </Card>
  );
}
