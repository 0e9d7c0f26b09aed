import { Card, Group, Progress, SimpleGrid, Text } from '@mantine/core';

import { useSyllabus } from '../api';

export function ProgressMeter({ label, count, total, unit = '' }) {
  return (
    <div>
      <Group justify="space-between" gap={4} mb={4}>
        <Text size="sm" fw={600}>
          {label}
        </Text>
        <Text size="xs" c="dimmed">{`${count} of ${total}${unit}`}</Text>
      </Group>
      <Progress aria-label={label} size={6} value={total && (100 * count) / total} />
    </div>
  );
}

export default function PaperProgress({ exam, questions }) {
  const unitsBySubject = useSyllabus().data?.[exam] ?? {};
  const countQuestions = (predicate) => questions.filter(predicate).length;
  const areUnitsCovered = Object.entries(unitsBySubject).flatMap(([subject, units]) =>
    units.map((unit) =>
      questions.some((question) => question.subject === subject && question.topic === unit),
    ),
  );
  return (
    <Card>
      <SimpleGrid cols={{ base: 1, sm: 3 }} spacing="xl" verticalSpacing="xs">
        <ProgressMeter
          label="Approved"
          count={countQuestions(({ status }) => status === 'approved')}
          total={questions.length}
        />
        <ProgressMeter
          label="Syllabus coverage"
          count={areUnitsCovered.filter(Boolean).length}
          total={areUnitsCovered.length}
          unit=" units"
        />
        <ProgressMeter
          label="Hindi text"
          count={countQuestions(({ languages }) => languages.includes('hi'))}
          total={questions.length}
        />
      </SimpleGrid>
    </Card>
  );
}
