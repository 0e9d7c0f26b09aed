import { Button, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';

import ConfirmModal from '../../components/ConfirmModal';
import { formatNounCount } from '../../utils/labels';
import { useRejectChallenges } from './api';

/** A null `questionId` rejects the open challenges to every question of the test. */
export default function RejectChallengesButton({ testId, questionId, openCount }) {
  const [isOpen, modal] = useDisclosure();
  const rejectChallenges = useRejectChallenges(testId);
  const label = `Reject ${formatNounCount(openCount, 'challenge')}`;
  // A challenge that arrives meanwhile may concern a question that the editor has not checked.
  const expectedCount = questionId ? null : openCount;

  return (
    <>
      <Button variant="default" onClick={modal.open}>
        {label}
      </Button>
      <ConfirmModal
        opened={isOpen}
        title={label}
        reasonLabel="Reply to the students"
        confirmLabel="Reject and keep the key"
        isLoading={rejectChallenges.isPending}
        onConfirm={(reason) =>
          rejectChallenges.mutate({ questionId, reason, expectedCount }, { onSuccess: modal.close })
        }
        onClose={modal.close}
      >
        <Text size="sm">
          {questionId ? 'The key stays as it is.' : 'Every challenged key of this test stays as it is.'} Each
          student who challenged gets your reply.
        </Text>
      </ConfirmModal>
    </>
  );
}
