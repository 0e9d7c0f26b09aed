import { Table, Text } from '@mantine/core';

import { formatCount, formatRupees, formatSignedRupees } from '../../../../frontend/utils/numbers';
import Notice from '../../components/Notice';
import QueryContent from '../../components/QueryContent';
import { usePayoutProjections } from './api';

const PARTICIPANT_COUNTS = [50, 100, 1000, 10_000];

function ProjectionRow({ projection: { participantCount, feesInr, payoutInr }, registeredCount }) {
  const marginInr = feesInr - payoutInr;
  return (
    <Table.Tr>
      <Table.Td ta="left">
        {formatCount(participantCount)}
        {participantCount === registeredCount && ' (registered now)'}
      </Table.Td>
      <Table.Td>{formatRupees(feesInr)}</Table.Td>
      <Table.Td>{formatRupees(payoutInr)}</Table.Td>
      <Table.Td fw={600} c={marginInr < 0 ? 'var(--danger)' : 'var(--success)'}>
        {formatSignedRupees(marginInr)}
      </Table.Td>
    </Table.Tr>
  );
}

/** Fees against payout for several numbers of participants, `registeredCount` among them. */
export default function PayoutTable({ feeInr, prizeBands, registeredCount }) {
  const participantCounts = [...new Set([...PARTICIPANT_COUNTS, registeredCount])]
    .filter(Boolean)
    .sort((left, right) => left - right);
  const query = usePayoutProjections({ feeInr, prizeBands, participantCounts });
  return (
    <QueryContent query={query}>
      {(projections) => (
        <>
          <Table ta="right" horizontalSpacing="xs" verticalSpacing="xs" aria-label="Fees against payout">
            <Table.Thead>
              <Table.Tr>
                <Table.Th>Participants</Table.Th>
                <Table.Th ta="right">Fees</Table.Th>
                <Table.Th ta="right">Payout</Table.Th>
                <Table.Th ta="right">Margin</Table.Th>
              </Table.Tr>
            </Table.Thead>
            <Table.Tbody>
              {projections.map((projection) => (
                <ProjectionRow
                  key={projection.participantCount}
                  projection={projection}
                  registeredCount={registeredCount}
                />
              ))}
            </Table.Tbody>
          </Table>
          {projections.some(({ feesInr, payoutInr }) => payoutInr > feesInr) && (
            <Notice tone="warning">These prizes can cost more than the fees bring in.</Notice>
          )}
          <Text size="xs" c="dimmed">
            Prizes are fixed per winner, so the payout grows with the participants. Ties can only lower it.
          </Text>
        </>
      )}
    </QueryContent>
  );
}
