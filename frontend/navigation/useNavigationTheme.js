import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { useMemo } from 'react';

import { useColors } from '../theme/useColors';

export default function useNavigationTheme() {
  const colors = useColors();
  return useMemo(
    () => ({
      ...(colors.isDark ? DarkTheme : DefaultTheme),
      colors: {
        primary: colors.primaryForeground,
        background: colors.background,
        card: colors.cardBackground,
        text: colors.foreground,
        border: colors.outline,
        notification: colors.primary,
      },
    }),
    [colors],
  );
}
