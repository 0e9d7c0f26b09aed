import Ionicons from '@expo/vector-icons/Ionicons';

import { useColors } from '../theme/useColors';

/** A decorative Ionicons glyph. `color` is a palette token. */
export default function Icon({ name, size = 20, color = 'foreground', style }) {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={colors[color]} style={style} aria-hidden />;
}
