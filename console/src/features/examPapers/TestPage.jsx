import { Button, Menu, Tabs } from '@mantine/core';
import { useState } from 'react';
import { IoBanOutline, IoCalendarOutline, IoChevronDown, IoCopyOutline } from 'react-icons/io5';
import { Link, Outlet, useMatch, useNavigate, useParams } from 'react-router';

import { formatCount } from '../../../../frontend/utils/numbers';
import { hasRole, useStaffProfile } from '../../api/staffProfile';
import Notice from '../../components/Notice';
import PageHeader from '../../components/PageHeader';
import QueryContent from '../../components/QueryContent';
import { formatDateTime } from '../../utils/dates';
import { useTest } from './api';
import { formatFee, formatMarking } from './labels';
import ScheduleModal from './ScheduleModal';
import { CancelModal, DuplicateModal, RescheduleModal } from './TestActionModals';
import TestStateTag from './TestStateTag';

// Mantine refuses an empty tab value.
const INDEX_TAB_VALUE = 'index';

function EditorActions({ test }) {
  const [action, setAction] = useState(null);
  const { id, state } = test;
  const modalProps = { test, onClose: () => setAction(null) };
  return (
    <>
      <Menu position="bottom-end">
        <Menu.Target>
          <Button variant="default" rightSection={<IoChevronDown aria-hidden />}>
            More
          </Button>
        </Menu.Target>
        <Menu.Dropdown>
          <Menu.Item leftSection={<IoCopyOutline aria-hidden />} onClick={() => setAction('duplicate')}>
            Duplicate
          </Menu.Item>
          {state === 'scheduled' && (
            <Menu.Item
              leftSection={<IoCalendarOutline aria-hidden />}
              onClick={() => setAction('reschedule')}
            >
              Reschedule
            </Menu.Item>
          )}
          {state !== 'published' && state !== 'cancelled' && (
            <Menu.Item
              c="var(--danger)"
              leftSection={<IoBanOutline aria-hidden />}
              onClick={() => setAction('cancel')}
            >
              Cancel test
            </Menu.Item>
          )}
        </Menu.Dropdown>
      </Menu>
      {(state === 'draft' || state === 'scheduled') && (
        <Button variant="default" component={Link} to={`/tests/${id}/edit`}>
          Edit
        </Button>
      )}
      {state === 'draft' && <Button onClick={() => setAction('schedule')}>Schedule</Button>}
      {action === 'schedule' && <ScheduleModal {...modalProps} />}
      {action === 'reschedule' && <RescheduleModal {...modalProps} />}
      {action === 'duplicate' && <DuplicateModal {...modalProps} />}
      {action === 'cancel' && <CancelModal {...modalProps} />}
    </>
  );
}

function describeTest(test) {
  return [
    test.exam,
    `${formatDateTime(test.startAt)} IST`,
    `${test.durationMin} min`,
    formatMarking(test.marking),
    formatFee(test.feeInr),
    test.state !== 'draft' && `${formatCount(test.registeredCount)} registered`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export default function TestPage({ tabs }) {
  const { testId } = useParams();
  const testQuery = useTest(testId);
  const profile = useStaffProfile();
  const navigate = useNavigate();
  const activeTab = useMatch('/tests/:testId/:tab/*')?.params.tab ?? INDEX_TAB_VALUE;
  const visibleTabs = tabs.filter((tab) => hasRole(profile, tab.role));
  const openTab = (value) => navigate(`/tests/${testId}${value === INDEX_TAB_VALUE ? '' : `/${value}`}`);

  return (
    <QueryContent query={testQuery}>
      {(test) => (
        <>
          <PageHeader
            title={test.title}
            description={describeTest(test)}
            breadcrumbs={[{ label: 'Tests', to: '/tests' }]}
          >
            <TestStateTag state={test.state} />
            {hasRole(profile, 'editor') && <EditorActions test={test} />}
          </PageHeader>
          {test.state === 'cancelled' && (
            <Notice tone="danger" mb="md">
              Cancelled: {test.cancellationReason}
            </Notice>
          )}
          <Tabs value={activeTab} onChange={openTab}>
            <Tabs.List mb="md">
              {visibleTabs.map(({ path, label }) => (
                <Tabs.Tab key={path} value={path || INDEX_TAB_VALUE}>
                  {label}
                </Tabs.Tab>
              ))}
            </Tabs.List>
            <Tabs.Panel key={test.id} value={activeTab}>
              <Outlet context={test} />
            </Tabs.Panel>
          </Tabs>
        </>
      )}
    </QueryContent>
  );
}
