import { Title } from '@mantine/core';
import { IoTimerOutline } from 'react-icons/io5';

import DataTable from '../../components/DataTable';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import { useTestsInState } from './api';
import { TEST_COLUMNS } from './testColumns';

const MAX_TEST_COUNT = 6;

export default function UpcomingTests() {
  const queries = [useTestsInState('live'), useTestsInState('scheduled')];
  const query = queries.find(({ data }) => !data) ?? {
    data: queries.flatMap(({ data }) => data.items.toReversed()).slice(0, MAX_TEST_COUNT),
  };
  return (
    <section>
      <Title order={2} mb="sm">
        Live and next tests
      </Title>
      <DataTable
        query={query}
        columns={TEST_COLUMNS}
        getRowKey={({ id, state }) => id + state}
        empty={
          <EmptyPlaceholder
            icon={IoTimerOutline}
            title="No test is scheduled"
            message="Students have nothing to register for until an editor schedules a draft."
          />
        }
      />
    </section>
  );
}
