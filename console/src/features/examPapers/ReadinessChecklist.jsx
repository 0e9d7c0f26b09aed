import { Group, Stack, Text } from '@mantine/core';
import { IoCheckmarkCircle, IoCloseCircle, IoWarning } from 'react-icons/io5';

import { formatNounCount } from '../../utils/labels';
import { CHECK_LABELS } from './labels';

const FAILURE_DESCRIPTIONS = {
  has_questions: () => 'The paper has no questions',
  questions_approved: (count) => `${formatNounCount(count, 'question')} not approved`,
  starts_in_future: () => 'The start has passed. Choose Edit to move it',
  units_assigned: (count) => `${formatNounCount(count, 'question')} without a syllabus unit`,
  syllabus_covered: (count) => `${formatNounCount(count, 'syllabus unit')} not covered`,
  pattern_matched: (count) => `${formatNounCount(count, 'section')} not matching the exam pattern`,
  options_consistent: (count) => `${formatNounCount(count, 'question')} with repeated or reordered options`,
  questions_translated: (count) => `${formatNounCount(count, 'question')} in one language only`,
  solutions_written: (count) => `${formatNounCount(count, 'question')} without a solution`,
  questions_unused: (count) => `${formatNounCount(count, 'question')} also in another test`,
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
      {check.failureCount > 0 ? (
        <Text size="sm" fw={600}>
          {FAILURE_DESCRIPTIONS[check.name](check.failureCount)}
        </Text>
      ) : (
        <Text size="sm" c="dimmed">
          {CHECK_LABELS[check.name]}
        </Text>
      )}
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
