import { Group, Progress, Stack, Text } from '@mantine/core';

export default function ProgressMeter({ label, count, total, unit = '' }) {
  return (
    <Stack gap={4} justify="space-between">
      <Group justify="space-between" gap={4}>
        <Text size="sm" fw={600}>
          {label}
        </Text>
        <Text size="xs" c="dimmed">{`${count} of ${total}${unit}`}</Text>
      </Group>
      <Progress aria-label={label} size={6} value={total && (100 * count) / total} />
    </Stack>
  );
}
