import { Group, Stack, Text } from '@mantine/core';
import { IoCheckmarkCircle, IoCloseCircle, IoWarning } from 'react-icons/io5';

import { formatNounCount } from '../questions/labels';
import { CHECK_LABELS } from './labels';

const FAILURE_DESCRIPTIONS = {
  has_questions: () => 'Import questions or add them from the bank',
  questions_approved: (count) => `${formatNounCount(count, 'question')} not approved`,
  starts_in_future: () => 'Edit the test to choose a new start',
  units_assigned: (count) => `${formatNounCount(count, 'question')} without a unit`,
  syllabus_covered: (count) => `${formatNounCount(count, 'unit')} missing`,
  pattern_matched: (count) => `${formatNounCount(count, 'section')} with a different count`,
  options_consistent: (count) => `${formatNounCount(count, 'question')} with options to check`,
  questions_translated: (count) => `${formatNounCount(count, 'question')} in one language only`,
  solutions_written: (count) => `${formatNounCount(count, 'question')} without a solution`,
  questions_unused: (count) => `${formatNounCount(count, 'question')} used elsewhere`,
};

function getOutcome({ failureCount, isRequired }) {
  if (failureCount === 0) return { OutcomeIcon: IoCheckmarkCircle, color: 'var(--success)', label: 'Passed' };
  if (isRequired) return { OutcomeIcon: IoCloseCircle, color: 'var(--danger)', label: 'Required' };
  return { OutcomeIcon: IoWarning, color: 'var(--warning)', label: 'Warning' };
}

function CheckRow({ check }) {
  const { OutcomeIcon, color, label } = getOutcome(check);
  return (
    <Group component="li" gap="xs" wrap="nowrap" align="flex-start">
      <OutcomeIcon
        size={18}
        color={color}
        role="img"
        aria-label={label}
        style={{ flex: 'none', marginTop: 1 }}
      />
      <div>
        <Text size="sm">{CHECK_LABELS[check.name]}</Text>
        {check.failureCount > 0 && (
          <Text size="xs" c={color}>
            {FAILURE_DESCRIPTIONS[check.name](check.failureCount)}
          </Text>
        )}
      </div>
    </Group>
  );
}

export default function ReadinessChecklist({ checks }) {
  if (checks.length === 0) return null;
  return (
    <Stack component="ul" gap="xs" m={0} p={0}>
      {checks.map((check) => (
        <CheckRow key={check.name} check={check} />
      ))}
    </Stack>
  );
}
