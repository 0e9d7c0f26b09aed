import { Anchor, Text } from '@mantine/core';
import { Link } from 'react-router';

import { formatCount } from '../../../../frontend/utils/numbers';
import { formatDateTime } from '../../utils/dates';
import { formatFee, formatMarking } from './labels';
import TestStateTag from './TestStateTag';

export const TEST_COLUMNS = [
  {
    title: 'Test',
    render: (test) => (
      <>
        <Anchor component={Link} to={`/tests/${test.id}`} size="sm" fw={600}>
          {test.title}
        </Anchor>
        <Text size="xs" c="dimmed">
          {test.exam} · {test.durationMin} min · {formatMarking(test.marking)}
        </Text>
      </>
    ),
  },
  { title: 'State', render: (test) => <TestStateTag state={test.state} /> },
  { title: 'Starts (IST)', render: (test) => formatDateTime(test.startAt) },
  {
    title: 'Questions',
    align: 'right',
    render: ({ approvedCount, questionCount }) =>
      approvedCount < questionCount ? `${approvedCount} of ${questionCount} approved` : questionCount,
  },
  { title: 'Fee', align: 'right', render: (test) => formatFee(test.feeInr) },
  { title: 'Registered', align: 'right', render: (test) => formatCount(test.registeredCount) },
];
