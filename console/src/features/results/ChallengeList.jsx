import { Button, Card, Group, ScrollArea, Stack, Text, Title } from '@mantine/core';

import QueryContent from '../../components/QueryContent';
import StatusTag from '../../components/StatusTag';
import { useQuestionChallenges } from './api';
import RejectChallengesButton from './RejectChallengesButton';

const STATUS_TAGS = {
  open: { tone: 'warning', children: 'Open' },
  accepted: { tone: 'success', children: 'Accepted' },
  rejected: { tone: 'neutral', children: 'Rejected' },
};

function ChallengeItem({ challenge }) {
  return (
    <Stack gap={2} p="sm" bdrs="md" bg="var(--insetBackground)">
      <Group justify="space-between">
        <Text size="sm" fw={600}>
          {challenge.displayName ?? 'Unnamed student'}
        </Text>
        <StatusTag {...STATUS_TAGS[challenge.status]} />
      </Group>
      <Text size="sm" style={{ whiteSpace: 'pre-wrap', overflowWrap: 'anywhere' }}>
        {challenge.reason}
      </Text>
      {challenge.resolution && (
        <Text size="xs" c="dimmed">
          Reply: {challenge.resolution}
        </Text>
      )}
    </Stack>
  );
}

export default function ChallengeList({ testId, item }) {
  const query = useQuestionChallenges(testId, item.questionId);
  return (
    <Card>
      <Group justify="space-between" mb="xs">
        <Title order={2}>Challenges</Title>
        {item.openChallengeCount > 0 && (
          <RejectChallengesButton
            testId={testId}
            questionId={item.questionId}
            openCount={item.openChallengeCount}
          />
        )}
      </Group>
      <QueryContent query={query}>
        {(challenges) => (
          <ScrollArea.Autosize
            mah={240}
            viewportProps={{ tabIndex: 0, role: 'group', 'aria-label': 'Challenges' }}
          >
            <Stack gap="xs">
              {challenges.length === 0 && (
                <Text size="sm" c="dimmed">
                  No student has challenged this question.
                </Text>
              )}
              {challenges.map((challenge) => (
                <ChallengeItem key={challenge.id} challenge={challenge} />
              ))}
              {query.hasNextPage && (
                <Button
                  variant="subtle"
                  loading={query.isFetchingNextPage}
                  onClick={() => query.fetchNextPage()}
                >
                  Load more
                </Button>
              )}
            </Stack>
          </ScrollArea.Autosize>
        )}
      </QueryContent>
    </Card>
  );
}
