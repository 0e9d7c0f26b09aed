import { createTheme } from '@mantine/core';

import { darkColors, lightColors } from '../../../frontend/theme/colors';
import { radius } from '../../../frontend/theme/metrics';

const FONT_FAMILY = "'Inter Variable', 'Noto Sans Devanagari Variable', sans-serif";
const SHADE_COUNT = 10;

function repeatShade(color) {
  return Array(SHADE_COUNT).fill(color);
}

// Mantine's dark scale, lightest first. It colours menus, check boxes, skeletons and disabled controls.
const DARK_SHADES = [
  darkColors.foreground,
  darkColors.foregroundSecondary,
  darkColors.foregroundSecondary,
  darkColors.foregroundTertiary,
  darkColors.outline,
  darkColors.outline,
  darkColors.insetBackground,
  darkColors.cardBackground,
  darkColors.background,
  darkColors.background,
];

export const theme = createTheme({
  fontFamily: FONT_FAMILY,
  headings: {
    fontFamily: FONT_FAMILY,
    sizes: {
      h1: { fontSize: '24px', fontWeight: '800' },
      h2: { fontSize: '17px', fontWeight: '700' },
      h3: { fontSize: '15px', fontWeight: '700' },
    },
  },
  colors: {
    dark: DARK_SHADES,
    brand: repeatShade(lightColors.primary),
    red: repeatShade(lightColors.destructive),
  },
  primaryColor: 'brand',
  radius: { md: '10px', lg: `${radius.card}px` },
  defaultRadius: 'md',
  cursorType: 'pointer',
  respectReducedMotion: true,
  components: {
    Card: { defaultProps: { withBorder: true, radius: 'lg', padding: 'md' } },
    Checkbox: { defaultProps: { radius: 'sm' } },
    Modal: { defaultProps: { centered: true, radius: 'lg', closeButtonProps: { 'aria-label': 'Close' } } },
    Drawer: { defaultProps: { position: 'right', closeButtonProps: { 'aria-label': 'Close' } } },
    Notification: { defaultProps: { closeButtonProps: { 'aria-label': 'Close' } } },
    Table: { defaultProps: { verticalSpacing: 'sm', horizontalSpacing: 'md' } },
  },
});

function buildSchemeVariables(colors) {
  const tokens = Object.entries(colors).filter(([, value]) => typeof value === 'string');
  return {
    ...Object.fromEntries(tokens.map(([token, value]) => [`--${token}`, value])),
    '--mantine-color-body': colors.cardBackground,
    '--mantine-color-text': colors.foreground,
    '--mantine-color-dimmed': colors.foregroundSecondary,
    '--mantine-color-placeholder': colors.foregroundTertiary,
    '--mantine-color-anchor': colors.primaryForeground,
    '--mantine-color-error': colors.danger,
    '--mantine-color-default': colors.cardBackground,
    '--mantine-color-default-hover': colors.insetBackground,
    '--mantine-color-default-border': colors.outline,
    '--mantine-color-brand-light-color': colors.primaryForeground,
    '--mantine-color-brand-text': colors.primaryForeground,
    '--mantine-color-brand-outline': colors.primaryForeground,
    '--mantine-color-red-light-color': colors.danger,
    '--mantine-color-red-text': colors.danger,
    '--mantine-color-red-outline': colors.danger,
  };
}

/** Exposes each of the app's colour tokens as a CSS variable of the same name, such as `var(--outline)`. */
export function resolveCssVariables() {
  return { variables: {}, light: buildSchemeVariables(lightColors), dark: buildSchemeVariables(darkColors) };
}
