import { Box, Card, Group, Table, Text, Title } from '@mantine/core';

import { formatCount, formatMarks, formatRupees } from '../../../../frontend/utils/numbers';
import StatusTag from '../../components/StatusTag';

export function PrizeBandsCard({ bands }) {
  const body = bands.map(({ minPercentile, prizeInr, winnerCount }) => [
    `${minPercentile} and above`,
    formatRupees(prizeInr),
    winnerCount > 0 ? formatCount(winnerCount) : <StatusTag tone="warning">Empty band</StatusTag>,
    formatRupees(prizeInr * winnerCount),
  ]);
  return (
    <Card>
      <Title order={2} mb="xs">
        Prizes
      </Title>
      {bands.length > 0 ? (
        <Table data={{ head: ['Percentile', 'Prize', 'Winners', 'Payout'], body }} />
      ) : (
        <Text size="sm" c="dimmed">
          This test has no prizes.
        </Text>
      )}
    </Card>
  );
}

function Histogram({ distribution: { binCounts, lowestScore, medianScore, topScore } }) {
  const maxCount = Math.max(...binCounts);
  const scores = { Lowest: lowestScore, Median: medianScore, Top: topScore };
  return (
    <>
      <Group aria-hidden flex={1} mih={110} gap={3} align="stretch" wrap="nowrap" grow>
        {binCounts.map((count, index) => (
          <Box key={index} pos="relative" title={formatCount(count)}>
            <Box
              pos="absolute"
              bottom={0}
              w="100%"
              h={`${(100 * count) / maxCount}%`}
              mih={3}
              bdrs={3}
              bg="var(--chartBar)"
            />
          </Box>
        ))}
      </Group>
      <Group justify="space-between" mt="xs">
        {Object.entries(scores).map(([label, score]) => (
          <Text key={label} size="sm" c="dimmed">
            {label} {formatMarks(score)}
          </Text>
        ))}
      </Group>
    </>
  );
}

export function DistributionCard({ distribution }) {
  return (
    <Card>
      <Title order={2} mb="xs">
        Scores
      </Title>
      {distribution ? (
        <Histogram distribution={distribution} />
      ) : (
        <Text size="sm" c="dimmed">
          Nobody took this test.
        </Text>
      )}
    </Card>
  );
}
