import { Anchor, Button, Card, Group, Stack } from '@mantine/core';
import { Link } from 'react-router';

import Notice from '../../../components/Notice';
import { getStaffName } from '../labels';
import DraftChanges from './DraftChanges';

export function ConflictCard({ question, draft, edit }) {
  return (
    <Card>
      <Stack gap="sm">
        <Notice tone="warning">
          {getStaffName(question.lastEditor)} saved a new version while you were editing. Compare the two and
          choose one to continue with.
        </Notice>
        <DraftChanges previousDraft={question.draft} draft={draft} beforeLabel="Theirs" afterLabel="Yours" />
        <Group justify="flex-end" gap="xs">
          <Button variant="default" onClick={edit.discardChanges}>
            Use their version
          </Button>
          <Button variant="default" onClick={edit.rebaseChanges}>
            Keep my version
          </Button>
        </Group>
      </Stack>
    </Card>
  );
}

export function ReviewNotice({ question, isDirty }) {
  const { status, canReview, reviews } = question;
  const [latestReview] = reviews;
  if (status === 'approved') {
    return isDirty && <Notice>Saving sends this approved question back to review.</Notice>;
  }
  if (latestReview?.decision === 'changes_requested') {
    const isOpen = status === 'changes_requested';
    return (
      <Notice tone={isOpen ? 'danger' : 'primary'}>
        {getStaffName(latestReview.reviewer)} {isOpen ? 'asks for changes' : 'asked earlier'}:{' '}
        {latestReview.comment}
      </Notice>
    );
  }
  if (!canReview)
    return <Notice>You wrote or last edited this question, so another expert must review it.</Notice>;
  return (
    isDirty && <Notice>If you save an edit, an expert other than you and the author must approve it.</Notice>
  );
}

export function DuplicateNotice({ duplicates = [] }) {
  if (duplicates.length === 0) return null;
  return (
    <Notice tone="warning">
      The bank may already have this question.
      {duplicates.map(({ id, number, excerpt }) => (
        <Anchor
          key={id}
          component={Link}
          to={`/questions/${id}`}
          target="_blank"
          size="sm"
          c="inherit"
          underline="always"
          lineClamp={1}
        >
          Q{number}: {excerpt}
        </Anchor>
      ))}
    </Notice>
  );
}
