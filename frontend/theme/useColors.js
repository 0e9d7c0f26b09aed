import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { darkColors, lightColors } from './colors';

export const THEME_MODES = ['system', 'dark', 'light'];

export const useThemeStore = create(
  persist(() => ({ mode: 'system' }), {
    name: 'theme',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function useColors() {
  const systemScheme = useColorScheme();
  const mode = useThemeStore((state) => state.mode);
  return (mode === 'system' ? systemScheme : mode) === 'dark' ? darkColors : lightColors;
}

/** `createStyles` takes the palette and returns a `StyleSheet`. */
export function useThemedStyles(createStyles) {
  const colors = useColors();
  return useMemo(() => createStyles(colors), [createStyles, colors]);
}
