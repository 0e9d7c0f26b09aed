import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';

import { playSuccessHaptic } from '../../services/haptics';
import { getDraft, removeDraft, storeDraft } from '../../stores/draftStore';

export const MAX_TEXT_LENGTH = 2000;

/** A form whose values stay on the device until they are sent, through failures, navigation and restarts. */
export default function useDraftForm(draftKey, initialValues) {
  const [restoredValues, setRestoredValues] = useState(() => getDraft(draftKey)?.values);
  const form = useForm({ defaultValues: { ...initialValues, ...restoredValues } });
  const initialJson = JSON.stringify(initialValues);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback({ values }) {
          const json = JSON.stringify(values);
          if (json === initialJson) removeDraft(draftKey);
          else if (json !== JSON.stringify(getDraft(draftKey)?.values))
            storeDraft(draftKey, JSON.parse(json));
        },
      }),
    [form, draftKey, initialJson],
  );

  function discardDraft() {
    form.reset(initialValues);
    removeDraft(draftKey);
    setRestoredValues(undefined);
  }

  /** Returns the submit handler. `buildBody` adds the fields other than `text` and the image. */
  function createSubmitHandler(mutation, onSent, buildBody) {
    return form.handleSubmit(async (values) => {
      const body = { text: values.text, imageId: values.image?.id, ...buildBody?.(values) };
      // The form shows a failure from `mutation.error`.
      const result = await mutation
        .mutateAsync({ ...body, idempotencyKey: getDraft(draftKey)?.idempotencyKey })
        .catch(() => null);
      if (!result) return;
      playSuccessHaptic();
      discardDraft();
      onSent?.(result);
    });
  }

  return { form, isRestored: restoredValues !== undefined, discardDraft, createSubmitHandler };
}
