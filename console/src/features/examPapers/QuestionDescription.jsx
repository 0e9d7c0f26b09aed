import { Text } from '@mantine/core';

import { DIFFICULTY_LABELS, TYPE_LABELS } from '../questions/labels';

export default function QuestionDescription({ question }) {
  const { subject, topic, type, difficulty, languages, isUsedElsewhere } = question;
  const parts = [
    subject,
    topic ?? 'No unit',
    DIFFICULTY_LABELS[difficulty],
    type === 'numeric' && TYPE_LABELS[type],
    !languages.includes('hi') && 'English only',
    !languages.includes('en') && 'Hindi only',
    isUsedElsewhere && 'In another test',
  ];
  return (
    <Text size="xs" c="dimmed">
      {parts.filter(Boolean).join(' · ')}
    </Text>
  );
}
