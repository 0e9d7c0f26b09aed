import { Button, Group } from '@mantine/core';

import { ErrorNotice } from './Notice';

/** The end of a form: the error of its `mutation`, Cancel and Save. */
export default function FormActions({ mutation, onCancel }) {
  return (
    <>
      <ErrorNotice error={mutation.error} />
      <Group justify="flex-end" gap="xs">
        <Button variant="default" onClick={onCancel}>
          Cancel
        </Button>
        <Button type="submit" loading={mutation.isPending}>
          Save
        </Button>
      </Group>
    </>
  );
}
