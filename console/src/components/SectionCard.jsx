import { Card, Group, Stack, Text, Title } from '@mantine/core';

export default function SectionCard({ title, description, aside, children }) {
  return (
    <Card component="section" aria-label={title}>
      <Stack gap="sm">
        <div>
          <Group justify="space-between" gap="xs">
            <Title order={2}>{title}</Title>
            {aside}
          </Group>
          {description && (
            <Text size="sm" c="dimmed">
              {description}
            </Text>
          )}
        </div>
        {children}
      </Stack>
    </Card>
  );
}
