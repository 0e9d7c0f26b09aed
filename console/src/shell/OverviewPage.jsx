import { Card, Group, SimpleGrid, Text, Title } from '@mantine/core';
import { IoChevronForward } from 'react-icons/io5';
import { Link } from 'react-router';

import { formatCount } from '../../../frontend/utils/numbers';
import { hasRole, useStaffProfile } from '../api/staffProfile';
import IconTile from '../components/IconTile';
import PageHeader from '../components/PageHeader';
import StatCard from '../components/StatCard';
import { NAVIGATION_ITEMS } from '../features';
import useAttentionCount from './useAttentionCount';

const COLUMN_COUNTS = { base: 1, sm: 2, lg: 3 };

function AttentionCard({ item: { path, icon, attention } }) {
  const { data: count, isError } = useAttentionCount(attention);
  return (
    <StatCard
      component={Link}
      to={path}
      icon={icon}
      tone={count === 0 ? 'success' : 'warning'}
      value={count === undefined ? '–' : formatCount(count)}
      label={attention.label}
      hint={isError ? 'Could not load this count.' : undefined}
    />
  );
}

export default function OverviewPage() {
  const profile = useStaffProfile();
  const items = NAVIGATION_ITEMS.filter((item) => hasRole(profile, item.role));
  const attentionItems = items.filter((item) => item.attention);

  return (
    <>
      <PageHeader title="Overview" description={`Signed in as ${profile.displayName ?? profile.email}`} />
      {attentionItems.length > 0 && (
        <>
          <Title order={2} mb="sm">
            Needs attention
          </Title>
          <SimpleGrid cols={COLUMN_COUNTS} mb="xl">
            {attentionItems.map((item) => (
              <AttentionCard key={item.path} item={item} />
            ))}
          </SimpleGrid>
        </>
      )}
      <Title order={2} mb="sm">
        Your pages
      </Title>
      <SimpleGrid cols={COLUMN_COUNTS}>
        {items.map(({ path, icon, label }) => (
          <Card key={path} component={Link} to={path}>
            <Group wrap="nowrap">
              <IconTile icon={icon} />
              <Text fw={600} flex={1}>
                {label}
              </Text>
              <IoChevronForward aria-hidden />
            </Group>
          </Card>
        ))}
      </SimpleGrid>
    </>
  );
}
