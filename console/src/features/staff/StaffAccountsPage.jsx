import { Button, Group, Modal, Text } from '@mantine/core';
import { useState } from 'react';
import { IoAdd } from 'react-icons/io5';

import { usePagedQuery } from '../../api/queries';
import DataTable from '../../components/DataTable';
import PageHeader from '../../components/PageHeader';
import StatusTag from '../../components/StatusTag';
import { formatDate } from '../../utils/dates';
import StaffAccountForm from './StaffAccountForm';

export default function StaffAccountsPage() {
  const accountsQuery = usePagedQuery('/staff/accounts');
  const [editedAccount, setEditedAccount] = useState(null);
  const closeForm = () => setEditedAccount(null);

  const columns = [
    {
      title: 'Name',
      render: (account) => (
        <Text size="sm" fw={600}>
          {account.displayName}
        </Text>
      ),
    },
    { title: 'E-mail', render: (account) => account.email },
    {
      title: 'Roles',
      render: (account) => (
        <Group gap={4}>
          {account.roles.map((role) => (
            <StatusTag key={role} tone="primary" tt="capitalize">
              {role}
            </StatusTag>
          ))}
        </Group>
      ),
    },
    { title: 'Credentials', render: (account) => account.credentials },
    { title: 'Added', render: (account) => formatDate(account.createdAt) },
    {
      title: 'Actions',
      isTitleHidden: true,
      align: 'right',
      render: (account) => (
        <Button variant="default" size="xs" onClick={() => setEditedAccount(account)}>
          Edit
        </Button>
      ),
    },
  ];

  return (
    <>
      <PageHeader
        title="Staff accounts"
        description="Staff sign in with a code sent by e-mail, and cannot register for tests."
      >
        <Button leftSection={<IoAdd size={18} aria-hidden />} onClick={() => setEditedAccount({})}>
          Add staff member
        </Button>
      </PageHeader>
      <DataTable query={accountsQuery} columns={columns} />
      <Modal
        opened={editedAccount !== null}
        closeOnClickOutside={false}
        onClose={closeForm}
        title={editedAccount?.id ? 'Edit staff member' : 'Add staff member'}
      >
        {editedAccount && (
          <StaffAccountForm
            account={editedAccount}
            staffEmails={accountsQuery.data?.map(({ email }) => email) ?? []}
            onClose={closeForm}
          />
        )}
      </Modal>
    </>
  );
}
