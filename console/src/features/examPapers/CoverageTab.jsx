import { Button, Group, SimpleGrid, Stack, Text } from '@mantine/core';
import { useState } from 'react';
import { useOutletContext } from 'react-router';

import QueryContent from '../../components/QueryContent';
import StatusTag from '../../components/StatusTag';
import { ProgressMeter } from '../questions/editor/PaperProgress';
import { formatNounCount } from '../questions/labels';
import { useReadiness } from './api';
import FillModal from './FillModal';
import SectionCard from './SectionCard';
import useIsEditor from './useIsEditor';

function SubjectCoverage({ coverage: { subject, units, coveredUnitCount, questionCount }, onFill }) {
  const missingUnits = units.filter((unit) => unit.questionCount === 0).map((unit) => unit.name);
  const unassignedCount = questionCount - units.reduce((sum, unit) => sum + unit.questionCount, 0);
  return (
    <SectionCard
      title={subject}
      aside={
        onFill &&
        missingUnits.length > 0 && (
          <Button
            variant="light"
            size="xs"
            aria-label={`Fill missing units of ${subject}`}
            onClick={() => onFill({ subject, topics: missingUnits, count: missingUnits.length })}
          >
            Fill missing units
          </Button>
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
  const [fillCriteria, setFillCriteria] = useState(null);
  return (
    <QueryContent query={readinessQuery}>
      {({ coverage }) => (
        <SimpleGrid cols={{ base: 1, sm: 2, lg: 3 }} style={{ alignItems: 'start' }}>
          {coverage.map((subjectCoverage) => (
            <SubjectCoverage
              key={subjectCoverage.subject}
              coverage={subjectCoverage}
              onFill={canFill && setFillCriteria}
            />
          ))}
          {fillCriteria && (
            <FillModal
              testId={test.id}
              coverage={coverage}
              criteria={fillCriteria}
              onClose={() => setFillCriteria(null)}
            />
          )}
        </SimpleGrid>
      )}
    </QueryContent>
  );
}
