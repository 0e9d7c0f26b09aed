import { useBeforeUnload, useBlocker } from 'react-router';

import ConfirmModal from './ConfirmModal';

/** Asks before leaving with unsaved changes. A navigation with `state.isSaved` passes. */
export default function UnsavedChangesGuard({ isDirty, onDiscard }) {
  const blocker = useBlocker(
    ({ nextLocation, historyAction }) => isDirty && (historyAction === 'POP' || !nextLocation.state?.isSaved),
  );
  useBeforeUnload((event) => isDirty && event.preventDefault());

  function discardAndLeave() {
    onDiscard?.();
    blocker.proceed();
  }

  return (
    <ConfirmModal
      opened={blocker.state === 'blocked'}
      title="Leave without saving?"
      confirmLabel="Discard changes"
      isDestructive
      onConfirm={discardAndLeave}
      onClose={() => blocker.reset?.()}
    >
      Your changes are not saved.
    </ConfirmModal>
  );
}
