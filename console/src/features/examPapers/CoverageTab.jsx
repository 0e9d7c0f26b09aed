import { Group, SimpleGrid, Stack, Text } from '@mantine/core';
import { useOutletContext } from 'react-router';

import { useIsEditor } from '../../api/staffProfile';
import ProgressMeter from '../../components/ProgressMeter';
import QueryContent from '../../components/QueryContent';
import SectionCard from '../../components/SectionCard';
import StatusTag from '../../components/StatusTag';
import { formatNounCount } from '../../utils/labels';
import { useReadiness } from './api';
import FillButton from './FillButton';

function SubjectCoverage({ testId, coverage: { subject, units, coveredUnitCount, questionCount }, canFill }) {
  const missingUnits = units.filter((unit) => unit.questionCount === 0).map((unit) => unit.name);
  const unassignedCount = questionCount - units.reduce((sum, unit) => sum + unit.questionCount, 0);
  return (
    <SectionCard
      title={subject}
      aside={
        canFill &&
        missingUnits.length > 0 && (
          <FillButton
            testId={testId}
            variant="light"
            size="xs"
            aria-label={`Fill missing units of ${subject}`}
            criteria={{ subject, topics: missingUnits, count: missingUnits.length }}
          >
            Fill missing units
          </FillButton>
        )
      }
    >
      <ProgressMeter
        label={formatNounCount(questionCount, 'question')}
        count={coveredUnitCount}
        total={units.length}
        unit=" units"
      />
      <Stack component="ul" gap={6} m={0} p={0}>
        {units.map((unit) => (
          <Group key={unit.name} component="li" justify="space-between" gap="xs" wrap="nowrap">
            <Text size="sm" c={unit.questionCount > 0 ? undefined : 'dimmed'}>
              {unit.name}
            </Text>
            <StatusTag tone={unit.questionCount > 0 ? 'success' : 'warning'}>
              {unit.questionCount || 'Missing'}
            </StatusTag>
          </Group>
        ))}
      </Stack>
      {unassignedCount > 0 && (
        <Text size="xs" c="dimmed">
          {formatNounCount(unassignedCount, 'question')} without a syllabus unit
        </Text>
      )}
    </SectionCard>
  );
}

export default function CoverageTab() {
  const test = useOutletContext();
  const readinessQuery = useReadiness(test.id);
  const canFill = useIsEditor() && test.state === 'draft';
  return (
    <QueryContent query={readinessQuery}>
      {({ coverage }) => (
        <SimpleGrid
          cols={{ base: 1, sm: 2, lg: Math.max(coverage.length, 2) }}
          style={{ alignItems: 'start' }}
        >
          {coverage.map((subjectCoverage) => (
            <SubjectCoverage
              key={subjectCoverage.subject}
              coverage={subjectCoverage}
              testId={test.id}
              canFill={canFill}
            />
          ))}
        </SimpleGrid>
      )}
    </QueryContent>
  );
}
