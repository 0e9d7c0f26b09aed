import { Select, Text } from '@mantine/core';
import { upperFirst } from '@mantine/hooks';
import { useState } from 'react';
import { IoListOutline } from 'react-icons/io5';

import { usePagedQuery } from '../../api/queries';
import DataTable from '../../components/DataTable';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import PageHeader from '../../components/PageHeader';
import { formatDateTime } from '../../utils/dates';

/** "reject_withdrawal" -> "Reject withdrawal", "amountInr" -> "Amount inr" */
function formatIdentifier(identifier) {
  return upperFirst(identifier.replace(/_|(?=[A-Z])/g, ' ').toLowerCase());
}

function formatDetailValue(value) {
  if (Array.isArray(value)) return value.map(formatDetailValue).join(', ');
  return typeof value === 'string' ? value : JSON.stringify(value);
}

function renderDetails({ details }) {
  return Object.entries(details).map(([name, value]) => (
    <Text key={name} size="xs" c="dimmed" lineClamp={3} style={{ overflowWrap: 'anywhere' }}>
      {formatIdentifier(name)}: {formatDetailValue(value)}
    </Text>
  ));
}

const COLUMNS = [
  { title: 'Time (IST)', width: 200, render: (entry) => formatDateTime(entry.createdAt) },
  { title: 'Staff member', render: ({ actor }) => actor.displayName ?? actor.email },
  {
    title: 'Action',
    render: (entry) => (
      <Text size="sm" fw={600}>
        {formatIdentifier(entry.action)}
      </Text>
    ),
  },
  { title: 'Details', width: '45%', render: renderDetails },
];

export default function AuditLogPage() {
  const [actorId, setActorId] = useState(null);
  const entriesQuery = usePagedQuery('/staff/audit-entries', { params: { actorId } });
  const { data: accounts = [] } = usePagedQuery('/staff/accounts', { params: { limit: 100 } });
  const actorOptions = accounts.map(({ id, displayName, email }) => ({
    value: id,
    label: displayName ?? email,
  }));

  return (
    <>
      <PageHeader title="Audit log" description="Every change that a staff member made, newest first.">
        <Select
          aria-label="Staff member"
          placeholder="All staff"
          clearable
          data={actorOptions}
          value={actorId}
          onChange={setActorId}
        />
      </PageHeader>
      <DataTable
        query={entriesQuery}
        columns={COLUMNS}
        empty={
          <EmptyPlaceholder
            icon={IoListOutline}
            title="No changes yet"
            message="Each staff change appears here as soon as it is saved."
          />
        }
      />
    </>
  );
}
