import { Select, Text } from '@mantine/core';
import { useState } from 'react';
import { IoListOutline } from 'react-icons/io5';

import { usePagedQuery } from '../../api/queries';
import DataTable from '../../components/DataTable';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import PageHeader from '../../components/PageHeader';
import { formatDateTime } from '../../utils/dates';
import AuditDetails, { formatIdentifier } from './AuditDetails';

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
  { title: 'Details', width: '45%', render: ({ details }) => <AuditDetails details={details} /> },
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
