import { Button } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';

import ActionModal from '../../components/ActionModal';
import { useLiftSuspension, useSuspendUser } from './api';
import { getUserLabel } from './labels';

/** Suspends `user`, or lifts their suspension. */
export default function SuspensionButton({ user }) {
  const [isOpen, { open, close }] = useDisclosure();
  const suspension = useSuspendUser(user.id);
  const lifting = useLiftSuspension(user.id);
  const name = getUserLabel(user);
  const modalProps = user.isSuspended
    ? {
        title: `Lift the suspension of ${name}?`,
        confirmLabel: 'Lift suspension',
        mutation: lifting,
        children: 'They can post, reply, vote and chat again. Hidden content stays hidden.',
      }
    : {
        title: `Suspend ${name}?`,
        confirmLabel: 'Suspend student',
        reasonLabel: 'Reason',
        isDestructive: true,
        mutation: suspension,
        children:
          'They can no longer post, reply, vote, connect or chat. Their tests and wallet keep working.',
      };

  return (
    <>
      <Button variant="default" size="xs" onClick={open}>
        {user.isSuspended ? 'Lift suspension' : 'Suspend'}
      </Button>
      {isOpen && (
        <ActionModal
          {...modalProps}
          onConfirm={(reason) => modalProps.mutation.mutate(reason, { onSuccess: close })}
          onClose={close}
        />
      )}
    </>
  );
}
