import { Button } from '@mantine/core';
import { IoLockClosedOutline } from 'react-icons/io5';

import { useApiQuery } from '../api/queries';
import { StaffProfileContext } from '../api/staffProfile';
import { useToken } from '../api/token';
import EmptyPlaceholder from '../components/EmptyPlaceholder';
import QueryContent from '../components/QueryContent';
import ConsoleLayout from './ConsoleLayout';
import SignInPage from './SignInPage';
import useSignOut from './useSignOut';

function SignedInConsole() {
  const profileQuery = useApiQuery('/staff/me');
  const signOut = useSignOut();

  if (profileQuery.error?.code === 'role_required') {
    return (
      <EmptyPlaceholder
        icon={IoLockClosedOutline}
        title="This is not a staff account"
        message="Ask an admin to add your e-mail address, then sign in again."
      >
        <Button onClick={() => signOut.mutate()}>Sign out</Button>
      </EmptyPlaceholder>
    );
  }
  return (
    <QueryContent query={profileQuery}>
      {(profile) => (
        <StaffProfileContext value={profile}>
          <ConsoleLayout />
        </StaffProfileContext>
      )}
    </QueryContent>
  );
}

export default function ConsoleRoot() {
  return useToken() ? <SignedInConsole /> : <SignInPage />;
}
