import { ActionIcon, AppShell, Box, Burger, Group, NavLink, Text, Tooltip } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { IoLogOutOutline, IoSpeedometerOutline } from 'react-icons/io5';
import { Outlet, NavLink as RouterLink, ScrollRestoration } from 'react-router';

import { formatCount } from '../../../frontend/utils/numbers';
import { hasRole, useStaffProfile } from '../api/staffProfile';
import BrandName from '../components/BrandName';
import StatusTag from '../components/StatusTag';
import { NAVIGATION_ITEMS } from '../features';
import useAttentionCount from './useAttentionCount';
import useSignOut from './useSignOut';

const OVERVIEW_ITEM = { path: '/', label: 'Overview', icon: IoSpeedometerOutline };

function AttentionBadge({ attention }) {
  const { data: count } = useAttentionCount(attention);
  return count ? <StatusTag tone="warning">{formatCount(count)}</StatusTag> : null;
}

export default function ConsoleLayout() {
  const profile = useStaffProfile();
  const signOut = useSignOut();
  const [isMenuOpen, menu] = useDisclosure();
  const items = [OVERVIEW_ITEM, ...NAVIGATION_ITEMS.filter((item) => hasRole(profile, item.role))];

  return (
    <AppShell
      header={{ height: { base: 56, sm: 0 } }}
      navbar={{ width: 232, breakpoint: 'sm', collapsed: { mobile: !isMenuOpen } }}
      padding={{ base: 'md', sm: 26 }}
    >
      <AppShell.Header hiddenFrom="sm">
        <Group h="100%" px="md">
          <Burger opened={isMenuOpen} onClick={menu.toggle} aria-label="Menu" />
          <BrandName />
        </Group>
      </AppShell.Header>
      <AppShell.Navbar p="sm">
        <Box visibleFrom="sm" px={10} pt={8} pb="lg">
          <BrandName />
        </Box>
        <AppShell.Section grow style={{ overflowY: 'auto' }}>
          {items.map(({ path, label, icon: ItemIcon, attention }) => (
            <NavLink
              key={path}
              component={RouterLink}
              to={path}
              label={label}
              mb={4}
              onClick={menu.close}
              leftSection={<ItemIcon size={18} aria-hidden />}
              rightSection={attention && <AttentionBadge attention={attention} />}
            />
          ))}
        </AppShell.Section>
        <Group justify="space-between" wrap="nowrap" px={10} pt="sm">
          <Box miw={0}>
            <Text size="sm" fw={600} truncate>
              {profile.displayName ?? profile.email}
            </Text>
            <Text size="xs" c="dimmed" tt="capitalize">
              {profile.roles.join(', ')}
            </Text>
          </Box>
          <Tooltip label="Sign out">
            <ActionIcon variant="default" size="lg" aria-label="Sign out" onClick={() => signOut.mutate()}>
              <IoLogOutOutline size={18} aria-hidden />
            </ActionIcon>
          </Tooltip>
        </Group>
      </AppShell.Navbar>
      <AppShell.Main>
        <Outlet />
        <ScrollRestoration />
      </AppShell.Main>
    </AppShell>
  );
}
