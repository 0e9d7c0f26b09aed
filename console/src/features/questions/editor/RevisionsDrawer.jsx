import { Button, Card, Drawer, Group, Stack, Text, Title } from '@mantine/core';

import QueryContent from '../../../components/QueryContent';
import StatusTag from '../../../components/StatusTag';
import { formatDateTime } from '../../../utils/dates';
import { useRevisions } from '../api';
import { getStaffName } from '../labels';
import ReviewStatusTag from '../ReviewStatusTag';
import DraftChanges from './DraftChanges';

function RevisionCard({ entry, previousEntry, question, onRestore }) {
  const { revision, draft, editor, createdAt } = entry;
  return (
    <Card>
      <Stack gap="sm">
        <Group justify="space-between">
          <div>
            <Title order={3}>Revision {revision}</Title>
            <Text size="xs" c="dimmed">
              {revision === 1 ? 'Written' : 'Edited'} by {getStaffName(editor)} · {formatDateTime(createdAt)}
            </Text>
          </div>
          {revision === question.revision ? (
            <StatusTag tone="primary">Current</StatusTag>
          ) : (
            <Button variant="default" size="xs" onClick={() => onRestore(draft)}>
              Restore revision {revision}
            </Button>
          )}
        </Group>
        {previousEntry && <DraftChanges previousDraft={previousEntry.draft} draft={draft} />}
        {question.reviews
          .filter((review) => review.revision === revision)
          .map(({ id, decision, reviewer, comment, createdAt: reviewedAt }) => (
            <div key={id}>
              <Group gap="xs">
                <ReviewStatusTag status={decision} />
                <Text size="xs" c="dimmed">
                  {getStaffName(reviewer)} · {formatDateTime(reviewedAt)}
                </Text>
              </Group>
              {comment && (
                <Text size="sm" mt={4} style={{ whiteSpace: 'pre-wrap' }}>
                  {comment}
                </Text>
              )}
            </div>
          ))}
      </Stack>
    </Card>
  );
}

function RevisionList({ question, onRestore }) {
  const query = useRevisions(question.id);
  return (
    <Stack gap="sm">
      <QueryContent query={query}>
        {(entries) =>
          entries.map((entry, index) => (
            <RevisionCard
              key={entry.revision}
              entry={entry}
              previousEntry={entries[index + 1]}
              question={question}
              onRestore={onRestore}
            />
          ))
        }
      </QueryContent>
      {query.hasNextPage && (
        <Button variant="subtle" onClick={() => query.fetchNextPage()}>
          Load older revisions
        </Button>
      )}
    </Stack>
  );
}

export default function RevisionsDrawer({ opened, onClose, ...listProps }) {
  return (
    <Drawer opened={opened} onClose={onClose} title="Revisions and reviews" size="lg">
      <RevisionList {...listProps} />
    </Drawer>
  );
}
