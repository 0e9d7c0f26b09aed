import { Text } from '@mantine/core';
import { IoPeopleOutline } from 'react-icons/io5';

import DataTable from '../../components/DataTable';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import PageHeader from '../../components/PageHeader';
import { formatDateTime } from '../../utils/dates';
import { useSuspensions } from './api';
import { getUserLabel } from './labels';
import SuspensionButton from './SuspensionButton';

const COLUMNS = [
  {
    title: 'Student',
    render: ({ user }) => (
      <Text size="sm" fw={600}>
        {getUserLabel(user)}
      </Text>
    ),
  },
  { title: 'Reason', render: ({ reason }) => reason },
  { title: 'Suspended by', render: ({ editor }) => getUserLabel(editor) },
  { title: 'Since', render: ({ createdAt }) => formatDateTime(createdAt) },
  {
    title: 'Actions',
    isTitleHidden: true,
    align: 'right',
    render: ({ user }) => <SuspensionButton user={user} />,
  },
];

export default function SuspensionsPage() {
  return (
    <>
      <PageHeader
        title="Suspended students"
        description="They can read the community, take tests and use their wallet."
        breadcrumbs={[{ label: 'Moderation', to: '/moderation' }]}
      />
      <DataTable
        query={useSuspensions()}
        columns={COLUMNS}
        getRowKey={({ user }) => user.id}
        empty={<EmptyPlaceholder icon={IoPeopleOutline} title="Nobody is suspended" />}
      />
    </>
  );
}
