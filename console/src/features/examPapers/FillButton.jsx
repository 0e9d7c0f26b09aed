import { Button, Checkbox, MultiSelect, NumberInput, Select, SimpleGrid, Text } from '@mantine/core';
import { isInRange, useForm } from '@mantine/form';
import { useDisclosure } from '@mantine/hooks';
import { notifications } from '@mantine/notifications';

import ActionModal from '../../components/ActionModal';
import Notice from '../../components/Notice';
import { buildSelectOptions, formatNounCount } from '../../utils/labels';
import { DIFFICULTY_LABELS, TYPE_LABELS } from '../questions/labels';
import { useReadiness, useTestAction } from './api';

function FillModal({ testId, coverage, criteria, onClose }) {
  const form = useForm({
    initialValues: {
      subject: coverage[0].subject,
      topics: [],
      difficulty: null,
      type: null,
      count: 10,
      includesUsed: false,
      ...criteria,
    },
    validate: { count: isInRange({ min: 1, max: 500 }, 'Enter 1 to 500.') },
  });
  const fill = useTestAction(testId, 'fill', {
    onSuccess({ addedCount }, { count }) {
      if (addedCount === 0) return;
      const shortfallText =
        addedCount < count ? ` The bank has no more that match (you asked for ${count}).` : '';
      notifications.show({
        color: 'var(--success)',
        message: `Added ${formatNounCount(addedCount, 'question')}.${shortfallText}`,
      });
      onClose();
    },
  });
  const { units } = coverage.find(({ subject }) => subject === form.values.subject);
  const submit = form.onSubmit((values) => fill.mutate(values));

  return (
    <ActionModal
      title="Fill from the bank"
      size="lg"
      confirmLabel="Add questions"
      mutation={fill}
      onConfirm={() => submit()}
      onClose={onClose}
    >
      <Text size="sm" c="dimmed">
        Draws approved questions at random, starting with the units that this paper covers least.
      </Text>
      <SimpleGrid cols={2}>
        <Select
          label="Subject"
          data={coverage.map(({ subject }) => subject)}
          allowDeselect={false}
          value={form.values.subject}
          onChange={(subject) => form.setValues({ subject, topics: [] })}
        />
        <NumberInput
          label="Number of questions"
          allowDecimal={false}
          allowNegative={false}
          hideControls
          {...form.getInputProps('count')}
        />
        <Select
          label="Difficulty"
          placeholder="Any"
          data={buildSelectOptions(DIFFICULTY_LABELS)}
          {...form.getInputProps('difficulty')}
        />
        <Select
          label="Type"
          placeholder="Any"
          data={buildSelectOptions(TYPE_LABELS)}
          {...form.getInputProps('type')}
        />
      </SimpleGrid>
      <MultiSelect
        label="Units"
        placeholder={form.values.topics.length === 0 ? 'All units' : undefined}
        data={units.map(({ name }) => name)}
        searchable
        {...form.getInputProps('topics')}
      />
      <Checkbox
        label="Include questions from other tests"
        description="Some students may have seen these already."
        {...form.getInputProps('includesUsed', { type: 'checkbox' })}
      />
      {fill.data?.addedCount === 0 && (
        <Notice tone="warning">
          No approved question matches. Widen the choice, or include questions from other tests.
        </Notice>
      )}
    </ActionModal>
  );
}

/** Opens the form that draws questions from the bank. `criteria` override its initial values. */
export default function FillButton({ testId, criteria, ...buttonProps }) {
  const coverage = useReadiness(testId).data?.coverage;
  const [isOpen, modal] = useDisclosure();
  return (
    <>
      <Button onClick={modal.open} {...buttonProps} />
      {isOpen && coverage && (
        <FillModal testId={testId} coverage={coverage} criteria={criteria} onClose={modal.close} />
      )}
    </>
  );
}
