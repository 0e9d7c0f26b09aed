import { Checkbox, Text, TextInput } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import { useNavigate } from 'react-router';

import { formatRupees } from '../../../../frontend/utils/numbers';
import ActionModal from '../../components/ActionModal';
import { convertIstInputToIso, formatDateTime } from '../../utils/dates';
import { formatNounCount } from '../../utils/labels';
import { useTestAction } from './api';
import IstTimeInput, { DAY_MS, formatTimeInput, parseTimeInput, validateTimeInput } from './IstTimeInput';

const WEEK_MS = 7 * DAY_MS;

export function RescheduleModal({ test, onClose }) {
  const form = useForm({
    initialValues: { startAt: formatTimeInput(test.startAt) },
    validate: { startAt: validateTimeInput },
  });
  const reschedule = useTestAction(test.id, 'reschedule', {
    successMessage: 'Test rescheduled.',
    onSuccess: onClose,
  });
  const resultsMs =
    parseTimeInput(form.values.startAt) + Date.parse(test.resultsAt) - Date.parse(test.startAt);
  const submit = form.onSubmit(({ startAt }) =>
    reschedule.mutate({ startAt: convertIstInputToIso(startAt) }),
  );
  return (
    <ActionModal
      title="Reschedule this test"
      confirmLabel="Reschedule"
      mutation={reschedule}
      onConfirm={() => submit()}
      onClose={onClose}
    >
      <IstTimeInput label="New start" data-autofocus {...form.getInputProps('startAt')} />
      <Text size="sm">
        {!Number.isNaN(resultsMs) && `Results follow on ${formatDateTime(resultsMs)}. `}
        {formatNounCount(test.registeredCount, 'registered student')} will be notified.
      </Text>
    </ActionModal>
  );
}

/** Returns the first future time on the weekday and at the time of day of `startAt`. */
function findNextWeeklyStartMs(startAt) {
  const startMs = Date.parse(startAt);
  return startMs + Math.max(1, Math.ceil((Date.now() - startMs) / WEEK_MS)) * WEEK_MS;
}

export function DuplicateModal({ test, onClose }) {
  const navigate = useNavigate();
  const form = useForm({
    initialValues: {
      title: `${test.title} (copy)`,
      startAt: formatTimeInput(findNextWeeklyStartMs(test.startAt)),
      // Students have seen, or will see, the questions of a test in any other state.
      includesQuestions: ['draft', 'cancelled'].includes(test.state),
    },
    validate: { title: isNotEmpty('Enter a title.'), startAt: validateTimeInput },
  });
  const duplicate = useTestAction(test.id, 'duplicate', {
    successMessage: 'Copy created as a draft.',
    onSuccess(copy) {
      onClose();
      navigate(`/tests/${copy.id}`);
    },
  });
  const submit = form.onSubmit((values) =>
    duplicate.mutate({ ...values, startAt: convertIstInputToIso(values.startAt) }),
  );
  return (
    <ActionModal
      title="Duplicate this test"
      confirmLabel="Create copy"
      mutation={duplicate}
      onConfirm={() => submit()}
      onClose={onClose}
    >
      <TextInput label="Title" maxLength={120} data-autofocus {...form.getInputProps('title')} />
      <IstTimeInput label="Start" {...form.getInputProps('startAt')} />
      <Checkbox
        label="Copy the questions too"
        description="The pattern, marking, fee and prizes are always copied."
        {...form.getInputProps('includesQuestions', { type: 'checkbox' })}
      />
    </ActionModal>
  );
}

export function CancelModal({ test, onClose }) {
  const cancel = useTestAction(test.id, 'cancel', { successMessage: 'Test cancelled.', onSuccess: onClose });
  const refundInr = test.registeredCount * test.feeInr;
  return (
    <ActionModal
      title="Cancel this test?"
      confirmLabel="Cancel test"
      reasonLabel={test.state === 'draft' ? 'Reason' : 'Reason, shown to students'}
      isDestructive
      mutation={cancel}
      onConfirm={(reason) => cancel.mutate({ reason })}
      onClose={onClose}
    >
      <Text size="sm">
        {test.registeredCount > 0 &&
          `${formatNounCount(test.registeredCount, 'registered student')} will be notified. `}
        {refundInr > 0 &&
          `${formatRupees(refundInr)} in fees goes back to the cards and wallets that paid it. `}
        This cannot be undone.
      </Text>
    </ActionModal>
  );
}
