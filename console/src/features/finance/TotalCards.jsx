import { SimpleGrid } from '@mantine/core';

import { formatRupees } from '../../../../frontend/utils/numbers';
import StatCard from '../../components/StatCard';
import { formatRequestCount } from './withdrawalColumns';

/** `cards` is a list of `{ key, label, icon, tone }`, where `totals[key]` is a `WithdrawalTotal`. */
export default function TotalCards({ cards, totals }) {
  return (
    <SimpleGrid cols={{ base: 1, sm: cards.length }} mb="md">
      {cards.map(({ key, label, ...cardProps }) => (
        <StatCard
          key={key}
          value={totals ? formatRupees(totals[key].amountInr) : '–'}
          label={totals ? `${label} · ${formatRequestCount(totals[key].count)}` : label}
          {...cardProps}
        />
      ))}
    </SimpleGrid>
  );
}
