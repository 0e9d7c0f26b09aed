import { Button, Card, Group, SegmentedControl, Text, Title } from '@mantine/core';
import { useState } from 'react';
import { IoCheckmarkDone } from 'react-icons/io5';

import { OPTION_LETTERS } from '../../../../frontend/utils/answerKeys';
import { formatCountdown, formatMarks } from '../../../../frontend/utils/numbers';
import { RowsTable } from '../../components/DataTable';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import Notice from '../../components/Notice';
import QueryContent from '../../components/QueryContent';
import StatusTag from '../../components/StatusTag';
import TwoLineCell from '../../components/TwoLineCell';
import { formatNounCount } from '../../utils/labels';
import { useItemAnalysis } from './api';
import { calculatePercent, getKeyLabel } from './labels';
import QuestionDrawer from './QuestionDrawer';

function needsAttention(item) {
  return item.suspectKeyReasons.length > 0 || item.openChallengeCount > 0;
}

function OptionSpread({ item, participantCount }) {
  if (item.type === 'numeric')
    return (
      <Text size="sm" c="dimmed">
        Numeric
      </Text>
    );
  return (
    <Group gap={0} wrap="nowrap">
      {item.choiceCounts.map((count, choice) => {
        const isAccepted = item.key.acceptedChoices.includes(choice);
        return (
          <Text
            key={choice}
            size="sm"
            w={58}
            fw={isAccepted ? 700 : 400}
            c={isAccepted ? 'var(--success)' : 'dimmed'}
          >
            {OPTION_LETTERS[choice]} {calculatePercent(count, participantCount)}%
          </Text>
        );
      })}
    </Group>
  );
}

function buildColumns({ hasStatistics, participantCount }, onOpen) {
  const statisticsColumns = [
    {
      title: 'Correct',
      align: 'right',
      render: (item) => `${calculatePercent(item.correctCount, participantCount)}%`,
    },
    {
      title: 'Options chosen',
      render: (item) => <OptionSpread item={item} participantCount={participantCount} />,
    },
    {
      title: 'Discrimination',
      align: 'right',
      render: ({ discrimination }) => (discrimination === null ? '–' : formatMarks(discrimination)),
    },
    {
      title: 'Median time',
      align: 'right',
      render: ({ medianTimeSec }) => (medianTimeSec === null ? '–' : formatCountdown(medianTimeSec * 1000)),
    },
  ];
  return [
    {
      title: 'Question',
      render: (item) => <TwoLineCell title={`${item.number}. ${item.subject}`} caption={item.topic} />,
    },
    { title: 'Key', render: (item) => getKeyLabel(item.key) },
    ...(hasStatistics ? statisticsColumns : []),
    {
      title: 'Flags',
      render: (item) => (
        <Group gap={4}>
          {item.suspectKeyReasons.length > 0 && <StatusTag tone="danger">Suspect key</StatusTag>}
          {item.openChallengeCount > 0 && (
            <StatusTag tone="warning">{formatNounCount(item.openChallengeCount, 'challenge')}</StatusTag>
          )}
          {item.corrections.length > 0 && <StatusTag tone="primary">Corrected</StatusTag>}
        </Group>
      ),
    },
    {
      title: 'Actions',
      isTitleHidden: true,
      align: 'right',
      render: (item) => (
        <Button
          variant="subtle"
          size="xs"
          aria-label={`Review question ${item.number}`}
          onClick={() => onOpen(item.questionId)}
        >
          Review
        </Button>
      ),
    },
  ];
}

export default function ItemAnalysisCard({ testId }) {
  const query = useItemAnalysis(testId);
  const [filter, setFilter] = useState('all');
  const [openQuestionId, setOpenQuestionId] = useState(null);
  const flaggedItems = query.data?.items.filter(needsAttention) ?? [];

  function renderTable(analysis) {
    const items = filter === 'all' ? analysis.items : flaggedItems;
    return (
      <>
        {!analysis.hasStatistics && (
          <Notice mx="md" mb="sm">
            Counting the answers. The figures appear shortly.
          </Notice>
        )}
        {items.length > 0 ? (
          <RowsTable
            rows={items}
            columns={buildColumns(analysis, setOpenQuestionId)}
            getRowKey={(item) => item.questionId}
          />
        ) : (
          <EmptyPlaceholder icon={IoCheckmarkDone} tone="success" title="No suspect key or open challenge" />
        )}
      </>
    );
  }

  return (
    <Card padding={0}>
      <Group justify="space-between" p="md">
        <div>
          <Title order={2}>Item analysis</Title>
          <Text size="sm" c="dimmed">
            Discrimination is the share correct among the top 27% less that among the bottom 27%.
          </Text>
        </div>
        <SegmentedControl
          aria-label="Questions shown"
          value={filter}
          onChange={setFilter}
          data={[
            { value: 'all', label: 'All' },
            { value: 'flagged', label: `Needs attention (${flaggedItems.length})` },
          ]}
        />
      </Group>
      <QueryContent query={query}>{renderTable}</QueryContent>
      {openQuestionId && (
        <QuestionDrawer testId={testId} questionId={openQuestionId} onClose={() => setOpenQuestionId(null)} />
      )}
    </Card>
  );
}
