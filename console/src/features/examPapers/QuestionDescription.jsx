import { Text } from '@mantine/core';

import { DIFFICULTY_LABELS, TYPE_LABELS } from '../questions/labels';

export default function QuestionDescription({ question, showsReuse }) {
  const { subject, topic, type, difficulty, languages, isUsedElsewhere } = question;
  const parts = [
    subject,
    topic ?? 'No unit',
    DIFFICULTY_LABELS[difficulty],
    type === 'numeric' && TYPE_LABELS[type],
    !languages.includes('hi') && 'English only',
    !languages.includes('en') && 'Hindi only',
  ];
  return (
    <Text size="xs" c="dimmed">
      {parts.filter(Boolean).join(' · ')}
      {showsReuse && isUsedElsewhere && (
        <>
          {' · '}
          <Text span inherit fw={600} c="var(--warning)">
            In another test
          </Text>
        </>
      )}
    </Text>
  );
}
