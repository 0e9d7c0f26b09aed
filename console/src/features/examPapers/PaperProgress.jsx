import { Card, SimpleGrid } from '@mantine/core';

import ProgressMeter from '../../components/ProgressMeter';
import { useReadiness } from './api';

export default function PaperProgress({ testId, questions }) {
  const units = useReadiness(testId).data?.coverage.flatMap((subject) => subject.units) ?? [];
  const countQuestions = (predicate) => questions.filter(predicate).length;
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
          count={units.filter(({ questionCount }) => questionCount > 0).length}
          total={units.length}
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
