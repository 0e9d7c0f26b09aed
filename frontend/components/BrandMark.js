import Svg, { Path, Rect } from 'react-native-svg';

import { useColors } from '../theme/useColors';

export default function BrandMark({ size = 40 }) {
  const colors = useColors();
  return (
    <Svg width={size} height={size} viewBox="0 0 40 40" aria-hidden>
      <Rect width={40} height={40} rx={11} fill={colors.primary} />
      <Path d="M13 10v20M20 21l8 9" stroke={colors.onPrimary} strokeWidth={4.5} strokeLinecap="round" />
      <Path d="M19 19l9-9" stroke={colors.gold} strokeWidth={4.5} strokeLinecap="round" />
    </Svg>
  );
}
