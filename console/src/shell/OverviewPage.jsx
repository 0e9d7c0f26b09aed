import { Card, Group, SimpleGrid, Stack, Text, Title } from '@mantine/core';
import { IoChevronForward } from 'react-icons/io5';
import { Link } from 'react-router';

import { formatCount } from '../../../frontend/utils/numbers';
import { hasRole, useStaffProfile } from '../api/staffProfile';
import IconTile from '../components/IconTile';
import PageHeader from '../components/PageHeader';
import StatCard from '../components/StatCard';
import { NAVIGATION_ITEMS, OVERVIEW_SECTIONS } from '../features';
import useAttentionCount from './useAttentionCount';

const COLUMN_COUNTS = { base: 1, sm: 2, lg: 3 };

function AttentionCard({ item: { path, icon, attention } }) {
  const { data: count, isError } = useAttentionCount(attention);
  return (
    <StatCard
      component={Link}
      to={{ pathname: path, search: attention.search }}
      icon={icon}
      tone={count === 0 ? 'success' : 'warning'}
      value={count === undefined ? '–' : formatCount(count)}
      label={attention.label}
      hint={isError ? 'Could not load this count.' : undefined}
    />
  );
}

function PageCard({ item: { path, icon, label } }) {
  return (
    <Card component={Link} to={path}>
      <Group wrap="nowrap">
        <IconTile icon={icon} />
        <Text fw={600} flex={1}>
          {label}
        </Text>
        <IoChevronForward aria-hidden />
      </Group>
    </Card>
  );
}

function CardSection({ title, items, ItemCard }) {
  if (items.length === 0) return null;
  return (
    <section>
      <Title order={2} mb="sm">
        {title}
      </Title>
      <SimpleGrid cols={COLUMN_COUNTS}>
        {items.map((item) => (
          <ItemCard key={item.path} item={item} />
        ))}
      </SimpleGrid>
    </section>
  );
}

export default function OverviewPage() {
  const profile = useStaffProfile();
  const isAllowed = ({ role }) => hasRole(profile, role);
  const items = NAVIGATION_ITEMS.filter(isAllowed);

  return (
    <>
      <PageHeader title="Overview" description={`Signed in as ${profile.displayName ?? profile.email}`} />
      <Stack gap="xl">
        <CardSection
          title="Needs attention"
          items={items.filter((item) => item.attention)}
          ItemCard={AttentionCard}
        />
        {OVERVIEW_SECTIONS.filter(isAllowed).map(({ Component }, index) => (
          <Component key={index} />
        ))}
        <CardSection
          title="Quick links"
          items={items.filter((item) => !item.attention)}
          ItemCard={PageCard}
        />
      </Stack>
    </>
  );
}
