import { Group, Text } from '@mantine/core';

import logoUrl from '../../../frontend/assets/logo.svg';

export default function BrandName() {
  return (
    <Group gap={10}>
      <img src={logoUrl} alt="" width={34} height={34} />
      <Text fw={700} fz={17}>
        Kasauti
      </Text>
    </Group>
  );
}
