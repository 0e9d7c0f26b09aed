import { Anchor, Button, Group } from '@mantine/core';
import { useState } from 'react';
import { IoFlagOutline } from 'react-icons/io5';
import { Link } from 'react-router';

import { formatCount } from '../../../../frontend/utils/numbers';
import DataTable from '../../components/DataTable';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import PageHeader from '../../components/PageHeader';
import StatusTag from '../../components/StatusTag';
import { formatDateTime } from '../../utils/dates';
import { useChallengeGroups } from './api';
import QuestionDrawer from './QuestionDrawer';

function ChallengeCounts({ group }) {
  return (
    <Group gap={4}>
      {group.openCount > 0 && <StatusTag tone="warning">{formatCount(group.openCount)} open</StatusTag>}
      {group.acceptedCount > 0 && (
        <StatusTag tone="success">{formatCount(group.acceptedCount)} accepted</StatusTag>
      )}
      {group.rejectedCount > 0 && <StatusTag>{formatCount(group.rejectedCount)} rejected</StatusTag>}
    </Group>
  );
}

export default function KeyChallengesPage() {
  const [openGroup, setOpenGroup] = useState(null);
  const columns = [
    {
      title: 'Test',
      render: (group) => (
        <Anchor component={Link} to={`/tests/${group.testId}/results`} size="sm" fw={600}>
          {group.testTitle}
        </Anchor>
      ),
    },
    { title: 'Question', render: (group) => `${group.number}. ${group.subject}` },
    { title: 'Challenges', render: (group) => <ChallengeCounts group={group} /> },
    { title: 'Results due (IST)', render: (group) => formatDateTime(group.resultsAt) },
    {
      title: 'Actions',
      isTitleHidden: true,
      align: 'right',
      render: (group) => (
        <Button
          size="xs"
          variant={group.openCount > 0 ? 'filled' : 'subtle'}
          aria-label={`Review question ${group.number} of ${group.testTitle}`}
          onClick={() => setOpenGroup(group)}
        >
          Review
        </Button>
      ),
    },
  ];

  return (
    <>
      <PageHeader
        title="Key challenges"
        description="A test's results wait until all its challenges are resolved."
      />
      <DataTable
        query={useChallengeGroups()}
        columns={columns}
        getRowKey={(group) => `${group.testId}:${group.questionId}`}
        empty={
          <EmptyPlaceholder
            icon={IoFlagOutline}
            tone="success"
            title="No challenges"
            message="Students can challenge a key between the end of a test and its results."
          />
        }
      />
      {openGroup && (
        <QuestionDrawer
          testId={openGroup.testId}
          questionId={openGroup.questionId}
          onClose={() => setOpenGroup(null)}
        />
      )}
    </>
  );
}
