import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useNavigate } from 'react-router';

import ConfirmModal from '../../../components/ConfirmModal';
import { useReviewQuestion } from '../api';

/** `nextReviewPath` is the next question that awaits this reviewer, if any. */
export default function ReviewActions({ question, nextReviewPath }) {
  const navigate = useNavigate();
  const review = useReviewQuestion(question);
  const [isRequestOpen, requestModal] = useDisclosure();

  function submitReview(decision, comment) {
    review.mutate(
      { decision, comment },
      {
        onSuccess() {
          requestModal.close();
          if (nextReviewPath) navigate(nextReviewPath);
        },
      },
    );
  }

  return (
    <>
      <Button variant="default" onClick={requestModal.open}>
        Request changes
      </Button>
      {question.status !== 'approved' && (
        <Button loading={review.isPending} onClick={() => submitReview('approved')}>
          {nextReviewPath ? 'Approve and next' : 'Approve'}
        </Button>
      )}
      <ConfirmModal
        opened={isRequestOpen}
        title="Request changes"
        reasonLabel="What should the author change?"
        confirmLabel="Send to author"
        isLoading={review.isPending}
        onConfirm={(comment) => submitReview('changes_requested', comment)}
        onClose={requestModal.close}
      />
    </>
  );
}
