import { Button, Checkbox, Group, Paper, ScrollArea, Stack, Text } from '@mantine/core';

import Notice from '../../components/Notice';
import { formatNounCount } from '../../utils/labels';
import { useReplaceQuestions } from './api';

/** Returns the questions that are in another test, each with its `position` from 1. */
export function listReusedQuestions(questions) {
  return questions
    .map((question, index) => ({ ...question, position: index + 1 }))
    .filter((question) => question.isUsedElsewhere);
}

function ReplaceButton({ testId, questions, ...buttonProps }) {
  const replace = useReplaceQuestions(testId);
  return (
    <Button
      variant="default"
      size="xs"
      flex="none"
      loading={replace.isPending}
      onClick={() => replace.mutate(questions.map(({ id }) => id))}
      {...buttonProps}
    />
  );
}

export function ReuseNotice({ testId, reusedQuestions, canReplace }) {
  const isSingle = reusedQuestions.length === 1;
  return (
    <Notice tone="warning">
      <Group justify="space-between" gap="xs" wrap="nowrap">
        <span>
          {formatNounCount(reusedQuestions.length, 'question')} {isSingle ? 'is' : 'are'} in another test, so
          some students may know the {isSingle ? 'answer' : 'answers'}.
        </span>
        {canReplace && (
          <ReplaceButton testId={testId} questions={reusedQuestions}>
            {isSingle ? 'Replace it' : 'Replace them'}
          </ReplaceButton>
        )}
      </Group>
    </Notice>
  );
}

/** Lists the reused questions of a test with prizes. `checkboxProps` hold the editor's acknowledgement. */
export function ReuseAcknowledgement({ testId, reusedQuestions, ...checkboxProps }) {
  return (
    <Paper component="section" aria-label="Reused questions" withBorder p="sm" bd="1px solid var(--outline)">
      <Stack gap="sm">
        <ReuseNotice testId={testId} reusedQuestions={reusedQuestions} canReplace />
        <ScrollArea.Autosize mah={165} type="auto" offsetScrollbars="present">
          <Stack component="ul" gap={6} m={0} p={0}>
            {reusedQuestions.map((question) => (
              <Group key={question.id} component="li" gap="xs" wrap="nowrap">
                <Text size="sm" fw={700} w={26} ta="right" flex="none">
                  {question.position}
                </Text>
                <Text size="sm" flex={1} lineClamp={1} title={question.excerpt}>
                  {question.excerpt}
                </Text>
                <ReplaceButton
                  testId={testId}
                  questions={[question]}
                  variant="subtle"
                  aria-label={`Replace question ${question.position}`}
                >
                  Replace
                </ReplaceButton>
              </Group>
            ))}
          </Stack>
        </ScrollArea.Autosize>
        <Checkbox
          label={`Keep ${formatNounCount(reusedQuestions.length, 'reused question')} in this test with prizes`}
          description="A remembered answer could win a prize. The audit log records your choice."
          {...checkboxProps}
        />
      </Stack>
    </Paper>
  );
}
