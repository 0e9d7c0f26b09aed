import { Stack, Text } from '@mantine/core';
import { IoFileTrayOutline } from 'react-icons/io5';

import IconTile from './IconTile';

/** `children` is the next action. */
export default function EmptyPlaceholder({ icon = IoFileTrayOutline, tone, title, message, children }) {
  return (
    <Stack align="center" gap="xs" py={48} px="md" ta="center">
      <IconTile icon={icon} tone={tone} size={52} />
      <Text fw={700}>{title}</Text>
      {message && (
        <Text size="sm" c="dimmed" maw={440}>
          {message}
        </Text>
      )}
      {children}
    </Stack>
  );
}
