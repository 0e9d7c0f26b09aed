import { Anchor, Button, Drawer, Group, Stack, Table, Text, Title } from '@mantine/core';
import { Link } from 'react-router';

import { formatRupees } from '../../../../frontend/utils/numbers';
import DataTable from '../../components/DataTable';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import Notice from '../../components/Notice';
import QueryContent from '../../components/QueryContent';
import { StudentCell } from '../../components/TwoLineCell';
import { formatDate, formatDateTime } from '../../utils/dates';
import { useStudentPrizes, useWithdrawalDetail } from './api';
import { DestinationCell, STATUSES, WithdrawalTags } from './withdrawalColumns';

const PRIZE_COLUMNS = [
  { title: 'Test', render: (prize) => prize.description },
  { title: 'Date', render: (prize) => formatDate(prize.createdAt) },
  { title: 'Prize', align: 'right', render: (prize) => formatRupees(prize.amountInr) },
];

function listFacts(withdrawal) {
  const { student, batchId, approvedAt, paidAt, reversedAt } = withdrawal;
  return [
    ['Student', <StudentCell key="student" student={student} />],
    ['Destination', <DestinationCell key="destination" withdrawal={withdrawal} />],
    ['Joined', formatDate(student.createdAt)],
    ['Left in wallet', formatRupees(withdrawal.balanceInr)],
    ['Requested', formatDateTime(withdrawal.createdAt)],
    ['Approved', approvedAt && formatDateTime(approvedAt)],
    [
      'Payout',
      batchId && (
        <Anchor component={Link} to={`/payout-batches/${batchId}`} size="sm">
          Batch {batchId}
        </Anchor>
      ),
    ],
    ['Paid', paidAt && formatDateTime(paidAt)],
    ['Bank reference', withdrawal.bankReference],
    [STATUSES[withdrawal.status].label, reversedAt && formatDateTime(reversedAt)],
    ['Reason', withdrawal.reason],
  ].filter(([, value]) => value);
}

function WithdrawalDetails({ withdrawal, onReview, onReissue }) {
  const { status, batchId, student, studentsSharingDestination } = withdrawal;
  const prizesQuery = useStudentPrizes(student.id);
  return (
    <Stack>
      <Group justify="space-between" align="flex-start">
        <div>
          <Text fz={30} fw={800} lh={1.2}>
            {formatRupees(withdrawal.amountInr)}
          </Text>
          <Text size="sm" c="dimmed">
            {withdrawal.reference}
          </Text>
        </div>
        <WithdrawalTags withdrawal={withdrawal} />
      </Group>
      {studentsSharingDestination.length > 0 && (
        <Notice tone="warning">
          This account was also used by:
          {studentsSharingDestination.map(({ id, displayName, email, phone }) => (
            <div key={id}>{displayName ? `${displayName} (${email ?? phone})` : 'Deleted user'}</div>
          ))}
        </Notice>
      )}
      <Table>
        <Table.Tbody>
          {listFacts(withdrawal).map(([label, value]) => (
            <Table.Tr key={label}>
              <Table.Th scope="row" w={170}>
                {label}
              </Table.Th>
              <Table.Td>{value}</Table.Td>
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
      {(status === 'pending' || (status === 'approved' && !batchId)) && (
        <Group grow gap="xs">
          <Button variant="default" onClick={() => onReview('reject', [withdrawal])}>
            Reject
          </Button>
          {status === 'pending' && <Button onClick={() => onReview('approve', [withdrawal])}>Approve</Button>}
        </Group>
      )}
      {withdrawal.isReissuable && (
        <>
          <Notice tone="warning">
            The student has deleted the account, and is still owed {formatRupees(withdrawal.balanceInr)}. Pay
            it again once they give you an account that works.
          </Notice>
          <Button onClick={() => onReissue(withdrawal)}>Pay again</Button>
        </>
      )}
      <Title order={3}>Prize history · {formatRupees(withdrawal.totalWonInr)}</Title>
      <DataTable query={prizesQuery} columns={PRIZE_COLUMNS} empty={<EmptyPlaceholder title="No prizes" />} />
    </Stack>
  );
}

export default function WithdrawalDrawer({ withdrawalId, onReview, onReissue, onClose }) {
  const detailQuery = useWithdrawalDetail(withdrawalId);
  return (
    <Drawer opened size={620} title="Withdrawal" onClose={onClose}>
      <QueryContent query={detailQuery}>
        {(withdrawal) => (
          <WithdrawalDetails withdrawal={withdrawal} onReview={onReview} onReissue={onReissue} />
        )}
      </QueryContent>
    </Drawer>
  );
}
