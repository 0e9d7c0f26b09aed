import { Button, Group, Text } from '@mantine/core';
import { useState } from 'react';
import { Link } from 'react-router';

import { useStaffProfile } from '../../api/staffProfile';
import ActionModal from '../../components/ActionModal';
import SectionCard from '../../components/SectionCard';
import { formatNounCount } from '../../utils/labels';
import { useTestAction } from './api';

function ApproveAllModal({ testId, count, onClose }) {
  const approve = useTestAction(testId, 'approve', {
    successMessage: 'Questions approved.',
    onSuccess: onClose,
  });
  return (
    <ActionModal
      title={`Approve ${formatNounCount(count, 'question')}?`}
      confirmLabel="Approve"
      mutation={approve}
      onConfirm={() => approve.mutate()}
      onClose={onClose}
    >
      <Text size="sm">
        You are recorded as their reviewer, so check each text, key and solution first. Your own questions,
        and those with changes requested, stay as they are.
      </Text>
    </ActionModal>
  );
}

/** Renders nothing when no question awaits the signed-in reviewer. */
export default function ReviewCard({ testId, questions }) {
  const { id: userId } = useStaffProfile();
  const [isConfirming, setIsConfirming] = useState(false);
  const reviewable = questions.filter(
    ({ status, authorId, lastEditorId }) =>
      status === 'in_review' && ![authorId, lastEditorId].includes(userId),
  );
  if (reviewable.length === 0) return null;
  return (
    <SectionCard
      title="Your review"
      description={`${formatNounCount(reviewable.length, 'question')} by colleagues to check.`}
    >
      <Group gap="xs">
        <Button
          component={Link}
          to={`/tests/${testId}/questions/${reviewable[0].id}`}
          variant="light"
          px="xs"
          flex="1 0 auto"
        >
          Start review
        </Button>
        <Button variant="default" px="xs" flex="1 0 auto" onClick={() => setIsConfirming(true)}>
          Approve all
        </Button>
      </Group>
      {isConfirming && (
        <ApproveAllModal testId={testId} count={reviewable.length} onClose={() => setIsConfirming(false)} />
      )}
    </SectionCard>
  );
}
