import { Button } from '@mantine/core';
import { IoCompassOutline, IoConstructOutline, IoLockClosedOutline } from 'react-icons/io5';
import { Link } from 'react-router';

import { hasRole, useStaffProfile } from '../api/staffProfile';
import EmptyPlaceholder from '../components/EmptyPlaceholder';

function OverviewLink() {
  return (
    <Button component={Link} to="/">
      Go to the overview
    </Button>
  );
}

export function NotFoundPage() {
  return (
    <EmptyPlaceholder icon={IoCompassOutline} title="This page does not exist">
      <OverviewLink />
    </EmptyPlaceholder>
  );
}

export function CrashPage() {
  return (
    <EmptyPlaceholder icon={IoConstructOutline} tone="danger" title="Something went wrong">
      <Button onClick={() => window.location.reload()}>Reload</Button>
    </EmptyPlaceholder>
  );
}

export function RoleGuard({ role, children }) {
  if (hasRole(useStaffProfile(), role)) return children;
  return (
    <EmptyPlaceholder
      icon={IoLockClosedOutline}
      title={`This page needs the ${role} role`}
      message="An admin can add it to your account."
    >
      <OverviewLink />
    </EmptyPlaceholder>
  );
}
