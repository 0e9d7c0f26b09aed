import { Button, Card, Group, Stack, Text, Title } from '@mantine/core';

/** One question of the import, with its Continue button. */
export default function StepCard({
  title,
  description,
  isComplete,
  isLoading,
  onContinue,
  onCancel,
  children,
}) {
  return (
    <Card padding="lg">
      <Stack>
        <div>
          <Title order={2}>{title}</Title>
          <Text size="sm" c="dimmed">
            {description}
          </Text>
        </div>
        {children}
        <Group justify="flex-end" gap="xs">
          {onCancel && (
            <Button variant="default" onClick={onCancel}>
              Back to preview
            </Button>
          )}
          <Button disabled={!isComplete} loading={isLoading} onClick={onContinue}>
            Continue
          </Button>
        </Group>
      </Stack>
    </Card>
  );
}
