import AsyncStorage from '@react-native-async-storage/async-storage';
import { useMemo } from 'react';
import { Appearance } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { darkColors, lightColors } from './colors';

export const THEME_MODES = ['system', 'dark', 'light'];

export const useThemeStore = create(
  persist(() => ({ mode: 'system', systemScheme: Appearance.getColorScheme() }), {
    name: 'theme',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ mode }) => ({ mode }),
    skipHydration: true,
  }),
);

// One subscription for the whole app: every text and icon reads the palette.
Appearance.addChangeListener(({ colorScheme }) => useThemeStore.setState({ systemScheme: colorScheme }));

// The keyboard, system bars, pickers and share sheet follow the native colour scheme.
useThemeStore.subscribe(({ mode }, previousState) => {
  if (mode !== previousState.mode) Appearance.setColorScheme(mode === 'system' ? 'unspecified' : mode);
});

function selectColors({ mode, systemScheme }) {
  return (mode === 'system' ? systemScheme : mode) === 'dark' ? darkColors : lightColors;
}

export function useColors() {
  return useThemeStore(selectColors);
}

/** `createStyles` takes the palette and returns a `StyleSheet`. */
export function useThemedStyles(createStyles) {
  const colors = useColors();
  return useMemo(() => createStyles(colors), [createStyles, colors]);
}
