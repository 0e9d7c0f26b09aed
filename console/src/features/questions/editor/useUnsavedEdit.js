import { readSessionStorageValue, shallowEqual } from '@mantine/hooks';
import { useEffect, useState } from 'react';

import { useStaffProfile } from '../../../api/staffProfile';

/**
 * Holds changes on top of `savedValues`, with the revision on which they started.
 * They are copied to sessionStorage, so they survive a reload and an expired sign-in.
 */
export default function useUnsavedEdit(editKey, savedValues, savedRevision) {
  const storageKey = `question-edit:${useStaffProfile().id}:${editKey}`;
  const [edit, setEdit] = useState(() => readSessionStorageValue({ key: storageKey, defaultValue: null }));
  const isDirty = Boolean(edit) && !shallowEqual(edit.values, savedValues);

  useEffect(() => {
    if (isDirty) sessionStorage.setItem(storageKey, JSON.stringify(edit));
    else sessionStorage.removeItem(storageKey);
  }, [storageKey, edit, isDirty]);

  return {
    values: edit?.values ?? savedValues,
    revision: edit?.revision ?? savedRevision,
    isDirty,
    hasConflict: isDirty && edit.revision !== savedRevision,
    changeValues(changes) {
      setEdit((current) => {
        const base = current ?? { revision: savedRevision, values: savedValues };
        const values = { ...base.values, ...changes };
        return shallowEqual(values, savedValues) ? null : { ...base, values };
      });
    },
    /** Keeps the changes as an edit of the latest revision. */
    rebaseChanges: () => setEdit({ ...edit, revision: savedRevision }),
    discardChanges() {
      sessionStorage.removeItem(storageKey);
      setEdit(null);
    },
  };
}
