import { Button, Group, Modal, Stack, Textarea } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';

const MAX_REASON_LENGTH = 500;

function ConfirmForm({
  confirmLabel,
  reasonLabel,
  isDestructive,
  isConfirmDisabled,
  isLoading,
  onConfirm,
  onClose,
  children,
}) {
  const form = useForm({
    initialValues: { reason: '' },
    validate: reasonLabel ? { reason: isNotEmpty('This is required.') } : {},
  });
  return (
    <form onSubmit={form.onSubmit(({ reason }) => onConfirm(reason.trim()))}>
      <Stack fz="sm">
        {children}
        {reasonLabel && (
          <Textarea
            label={reasonLabel}
            data-autofocus
            autosize
            minRows={3}
            maxLength={MAX_REASON_LENGTH}
            {...form.getInputProps('reason')}
          />
        )}
        <Group
          justify="flex-end"
          gap="xs"
          pos="sticky"
          bottom={0}
          py="md"
          my="-md"
          bg="var(--cardBackground)"
          style={{ zIndex: 1 }}
        >
          <Button variant="default" onClick={onClose}>
            Back
          </Button>
          <Button
            type="submit"
            color={isDestructive ? 'red' : undefined}
            disabled={isConfirmDisabled}
            loading={isLoading}
          >
            {confirmLabel}
          </Button>
        </Group>
      </Stack>
    </form>
  );
}

/** Confirms an action. With `reasonLabel` it requires a reason, which `onConfirm` receives. */
export default function ConfirmModal({ opened, title, size, ...formProps }) {
  return (
    <Modal
      opened={opened}
      title={title}
      size={size}
      closeOnClickOutside={!formProps.reasonLabel}
      onClose={formProps.onClose}
    >
      <ConfirmForm {...formProps} />
    </Modal>
  );
}
