import { Text, Title } from '@mantine/core';
import { IoShieldCheckmarkOutline } from 'react-icons/io5';

import { formatCountdown } from '../../../../frontend/utils/numbers';
import DataTable from '../../components/DataTable';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import { useFlaggedAttempts } from './api';

const COLUMNS = [
  { title: 'Participant', render: (attempt) => attempt.displayName ?? 'Deleted user' },
  {
    title: 'Time away',
    align: 'right',
    render: (attempt) => formatCountdown(attempt.backgroundSec * 1000),
  },
  { title: 'Exits', align: 'right', render: (attempt) => attempt.backgroundCount },
  { title: 'Phone changes', align: 'right', render: (attempt) => attempt.deviceChangeCount },
];

export default function FlaggedAttemptsTable({ testId }) {
  const attemptsQuery = useFlaggedAttempts(testId);
  return (
    <>
      <div>
        <Title order={2}>Left the test or changed phone</Title>
        <Text size="sm" c="dimmed">
          Time in other apps or on other screens, as each phone reports it. A call or a locked screen counts
          too, so this is not proof of cheating.
        </Text>
      </div>
      <DataTable
        query={attemptsQuery}
        columns={COLUMNS}
        empty={
          <EmptyPlaceholder
            icon={IoShieldCheckmarkOutline}
            tone="success"
            title="Nobody so far"
            message="Participants appear here, longest time away first."
          />
        }
      />
    </>
  );
}
