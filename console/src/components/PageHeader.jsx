import { Anchor, Breadcrumbs, Group, Text, Title } from '@mantine/core';
import { Link } from 'react-router';

/** `breadcrumbs` is a list of `{ label, to }`. `children` are the page's actions. */
export default function PageHeader({ title, description, breadcrumbs, children }) {
  return (
    <Group justify="space-between" align="center" mb="md">
      <title>{`${title} · Kasauti console`}</title>
      <div>
        {breadcrumbs && (
          <Breadcrumbs separatorMargin={6} mb={2}>
            {breadcrumbs.map(({ label, to }) => (
              <Anchor key={to} component={Link} to={to} fz={13} c="dimmed">
                {label}
              </Anchor>
            ))}
          </Breadcrumbs>
        )}
        <Title order={1}>{title}</Title>
        {description && (
          <Text size="sm" c="dimmed">
            {description}
          </Text>
        )}
      </div>
      <Group gap="xs">{children}</Group>
    </Group>
  );
}
