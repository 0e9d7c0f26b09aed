import { Center } from '@mantine/core';

import { getToneStyle } from '../theme/tones';

/** `icon` is a component from react-icons/io5. */
export default function IconTile({ icon: TileIcon, tone = 'primary', size = 40 }) {
  return (
    <Center w={size} h={size} flex="none" bdrs={size * 0.3} style={getToneStyle(tone)}>
      <TileIcon size={size / 2} aria-hidden />
    </Center>
  );
}
