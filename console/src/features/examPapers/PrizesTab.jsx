import { SimpleGrid, Text } from '@mantine/core';
import { useOutletContext } from 'react-router';

import { formatCount, formatRupees } from '../../../../frontend/utils/numbers';
import { RowsTable } from '../../components/DataTable';
import QueryContent from '../../components/QueryContent';
import SectionCard from '../../components/SectionCard';
import StatusTag from '../../components/StatusTag';
import { usePayoutProjections } from './api';
import { formatFee } from './labels';
import PayoutTable from './PayoutTable';

const EXAMPLE_PARTICIPANT_COUNT = 1000;

function BandTable({ test: { feeInr, prizeBands, registeredCount } }) {
  const participantCount = registeredCount || EXAMPLE_PARTICIPANT_COUNT;
  const query = usePayoutProjections({ feeInr, prizeBands, participantCounts: [participantCount] });
  const columns = [
    { title: 'From percentile', render: (band) => band.minPercentile },
    { title: 'Prize each', align: 'right', render: (band) => formatRupees(band.prizeInr) },
    { title: 'Participants needed', align: 'right', render: (band) => formatCount(band.minParticipantCount) },
    {
      title: `Winners of ${formatCount(participantCount)}`,
      align: 'right',
      render: ({ expectedWinnerCount }) =>
        expectedWinnerCount > 0 ? (
          formatCount(expectedWinnerCount)
        ) : (
          <StatusTag tone="warning">None</StatusTag>
        ),
    },
  ];
  return (
    <QueryContent query={query}>
      {([{ bands }]) => (
        <RowsTable minWidth={0} rows={bands} columns={columns} getRowKey={(band) => band.minPercentile} />
      )}
    </QueryContent>
  );
}

export default function PrizesTab() {
  const test = useOutletContext();
  const termsText = test.areTermsFrozen ? 'were fixed by' : 'can change until';
  return (
    <SimpleGrid cols={{ base: 1, xl: 2 }} style={{ alignItems: 'start' }}>
      <SectionCard
        title="Prize bands"
        description={`The fee, marking and prizes ${termsText} the first registration.`}
        aside={<StatusTag tone="primary">Entry: {formatFee(test.feeInr)}</StatusTag>}
      >
        {test.prizeBands.length > 0 ? (
          <BandTable test={test} />
        ) : (
          <Text size="sm">This test has no prizes.</Text>
        )}
      </SectionCard>
      <SectionCard title="Fees against payout">
        <PayoutTable
          feeInr={test.feeInr}
          prizeBands={test.prizeBands}
          registeredCount={test.registeredCount}
        />
      </SectionCard>
    </SimpleGrid>
  );
}
