import { Card, Group, Progress, SimpleGrid, Stack, Text } from '@mantine/core';
import {
  IoCheckmarkDone,
  IoPeopleOutline,
  IoPlayOutline,
  IoPulseOutline,
  IoSyncOutline,
} from 'react-icons/io5';
import { useOutletContext } from 'react-router';

import { formatCount } from '../../../../frontend/utils/numbers';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import Notice from '../../components/Notice';
import QueryContent from '../../components/QueryContent';
import StatCard from '../../components/StatCard';
import { formatDateTime } from '../../utils/dates';
import AnnouncementsCard from './AnnouncementsCard';
import { MONITOR_REFRESH_INTERVAL_SEC, useLiveMonitor } from './api';
import FlaggedAttemptsTable from './FlaggedAttemptsTable';

const MINUTE_MS = 60_000;

/** `isOpen` tells whether announcements can still be sent. */
function describePhase(test, now) {
  const getMinutesUntil = (time) => Math.ceil((Date.parse(time) - Date.parse(now)) / MINUTE_MS);
  if (test.state === 'cancelled') return { label: 'Cancelled: no answers are accepted', isOpen: false };
  if (getMinutesUntil(test.startAt) > 0)
    return { label: `Starts ${formatDateTime(test.startAt)} IST`, isOpen: true };
  if (getMinutesUntil(test.endAt) > 0)
    return { label: `${getMinutesUntil(test.endAt)} min left`, isOpen: true };
  return { label: `Ended ${formatDateTime(test.endAt)} IST`, isOpen: false };
}

function Monitor({ test, monitor, isStale }) {
  const {
    registeredCount,
    startedCount,
    syncingCount,
    disconnectedCount,
    submittedCount,
    autoSubmittedCount,
  } = monitor;
  const phase = describePhase(test, monitor.now);
  const elapsedShare =
    (Date.parse(monitor.now) - Date.parse(test.startAt)) /
    (Date.parse(test.endAt) - Date.parse(test.startAt));

  return (
    <Stack>
      {isStale && (
        <Notice tone="warning">
          These counts are from {formatDateTime(monitor.now)} IST. The server is not answering.
        </Notice>
      )}
      <Card>
        <Group justify="space-between" mb="sm">
          <Text fw={700}>{phase.label}</Text>
          <Text size="sm" c="dimmed">
            Updates every {MONITOR_REFRESH_INTERVAL_SEC} seconds
          </Text>
        </Group>
        <Progress
          aria-label="Time elapsed"
          value={test.state === 'cancelled' ? 0 : 100 * Math.min(1, Math.max(0, elapsedShare))}
        />
      </Card>
      <SimpleGrid cols={{ base: 1, sm: 2, lg: 4 }}>
        <StatCard
          icon={IoPeopleOutline}
          tone="neutral"
          label="Registered"
          value={formatCount(registeredCount)}
          hint={`${formatCount(Math.max(0, registeredCount - startedCount))} have not joined`}
        />
        <StatCard
          icon={IoPlayOutline}
          tone="primary"
          label="Started"
          value={formatCount(startedCount)}
          hint={`${Math.round((100 * startedCount) / (registeredCount || 1))}% of registered`}
        />
        <StatCard
          icon={IoSyncOutline}
          tone={disconnectedCount > syncingCount ? 'warning' : 'success'}
          label="Syncing"
          value={formatCount(syncingCount)}
          hint={`${formatCount(disconnectedCount)} silent for over a minute`}
        />
        <StatCard
          icon={IoCheckmarkDone}
          tone="primary"
          label="Submitted"
          value={formatCount(submittedCount + autoSubmittedCount)}
          hint={`${formatCount(autoSubmittedCount)} automatically`}
        />
      </SimpleGrid>
      <AnnouncementsCard testId={test.id} announcements={monitor.announcements} isOpen={phase.isOpen} />
      <FlaggedAttemptsTable testId={test.id} />
    </Stack>
  );
}

function ScheduledTestMonitor({ test }) {
  const monitorQuery = useLiveMonitor(test.id);
  return (
    <QueryContent query={monitorQuery}>
      {(monitor) => <Monitor test={test} monitor={monitor} isStale={monitorQuery.isError} />}
    </QueryContent>
  );
}

export default function LiveMonitorTab() {
  const test = useOutletContext();
  if (test.state !== 'draft') return <ScheduledTestMonitor test={test} />;
  return (
    <Card>
      <EmptyPlaceholder
        icon={IoPulseOutline}
        title="Nothing to monitor yet"
        message="Schedule this test to follow its participants and send announcements."
      />
    </Card>
  );
}
