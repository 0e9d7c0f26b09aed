import { Text } from '@mantine/core';

export default function TwoLineCell({ title, caption, fontWeight = 600 }) {
  return (
    <>
      <Text component="div" size="sm" fw={fontWeight}>
        {title}
      </Text>
      <Text size="xs" c="dimmed">
        {caption}
      </Text>
    </>
  );
}

export function StudentCell({ student: { displayName, email, phone } }) {
  const address = email ?? phone;
  return (
    <TwoLineCell title={displayName ?? (address ? 'Unnamed student' : 'Deleted user')} caption={address} />
  );
}
