import { Card, Group, Text } from '@mantine/core';

import IconTile from './IconTile';

export default function StatCard({ icon, tone, label, value, hint, ...cardProps }) {
  return (
    <Card {...cardProps}>
      <Group wrap="nowrap">
        {icon && <IconTile icon={icon} tone={tone} size={44} />}
        <div>
          <Text fz={24} fw={800} lh={1.2} style={{ fontVariantNumeric: 'tabular-nums' }}>
            {value}
          </Text>
          <Text size="sm" c="dimmed">
            {label}
          </Text>
          {hint && (
            <Text size="xs" c="dimmed">
              {hint}
            </Text>
          )}
        </div>
      </Group>
    </Card>
  );
}
