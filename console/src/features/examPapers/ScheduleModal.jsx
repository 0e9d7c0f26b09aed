import { Text } from '@mantine/core';
import { useState } from 'react';

import ActionModal from '../../components/ActionModal';
import Notice from '../../components/Notice';
import QueryContent from '../../components/QueryContent';
import { formatDateTime } from '../../utils/dates';
import { useReadiness, useTestAction, useTestQuestions } from './api';
import PayoutTable from './PayoutTable';
import ReadinessChecklist from './ReadinessChecklist';
import { listReusedQuestions, ReuseAcknowledgement } from './ReusedQuestions';

export default function ScheduleModal({ test, onClose }) {
  const readinessQuery = useReadiness(test.id);
  const questionsQuery = useTestQuestions(test.id);
  const [acknowledgedIds, setAcknowledgedIds] = useState([]);
  const schedule = useTestAction(test.id, 'schedule', {
    successMessage: 'Test scheduled. Students can register now.',
    onSuccess: onClose,
  });
  const hasPrizes = test.prizeBands.length > 0;
  const reusedQuestions = hasPrizes ? listReusedQuestions(questionsQuery.data ?? []) : [];
  const reusedIds = reusedQuestions.map(({ id }) => id);
  const isAcknowledged = reusedIds.every((id) => acknowledgedIds.includes(id));

  function renderReadiness({ isReady, checks }) {
    const needsAcknowledgement = isReady && reusedIds.length > 0;
    const failedChecks = checks.filter(
      ({ name, failureCount }) => failureCount > 0 && !(needsAcknowledgement && name === 'questions_unused'),
    );
    return (
      <>
        {!isReady && (
          <Notice tone="danger">This test cannot be scheduled until every cross is resolved.</Notice>
        )}
        <ReadinessChecklist checks={failedChecks} />
        {needsAcknowledgement && (
          <ReuseAcknowledgement
            testId={test.id}
            reusedQuestions={reusedQuestions}
            checked={isAcknowledged}
            onChange={() => setAcknowledgedIds(isAcknowledged ? [] : reusedIds)}
          />
        )}
      </>
    );
  }

  return (
    <ActionModal
      title="Schedule this test?"
      size="lg"
      confirmLabel="Schedule test"
      isConfirmDisabled={!readinessQuery.data?.isReady || !isAcknowledged}
      mutation={schedule}
      onConfirm={() => schedule.mutate({ acknowledgedQuestionIds: reusedIds })}
      onClose={onClose}
    >
      <Text size="sm">
        It starts on <b>{formatDateTime(test.startAt)} IST</b>, with results on{' '}
        {formatDateTime(test.resultsAt)}. Registration opens at once, and its questions can no longer change.
      </Text>
      <QueryContent query={readinessQuery}>{renderReadiness}</QueryContent>
      {hasPrizes && <PayoutTable feeInr={test.feeInr} prizeBands={test.prizeBands} />}
    </ActionModal>
  );
}
