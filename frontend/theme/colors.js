const sharedColors = {
  primary: '#3B6FE8',
  onPrimary: '#FFFFFF',
  gold: '#F8B53C',
  marked: '#F59E0B',
  onMarked: '#111827',
  destructive: '#C21F1F',
  figureBackground: '#FFFFFF',
  backdrop: '#000000',
  avatars: ['#0F766E', '#6D28D9', '#B45309', '#BE185D', '#1D4ED8', '#4D7C0F'],
};

export const darkColors = {
  ...sharedColors,
  isDark: true,
  background: '#0F1117',
  cardBackground: '#161A24',
  insetBackground: '#1D2130',
  outline: '#262B3D',
  foreground: '#E8ECF4',
  foregroundSecondary: '#A6AEBD',
  foregroundTertiary: '#8B93A3',
  primaryForeground: '#8AABF8',
  heroBackground: '#1C2E6B',
  heroOutline: '#2A4AA3',
  heroForeground: '#C5D0EE',
  insightBackground: '#2D2B6B',
  insightOutline: '#48449F',
  insightForeground: '#C9C5FF',
  chartBar: '#6A86C8',
  success: '#34D176',
  warning: '#F8B53C',
  danger: '#F87171',
};

export const lightColors = {
  ...sharedColors,
  isDark: false,
  background: '#F0F2F8',
  cardBackground: '#FFFFFF',
  insetBackground: '#F4F6FB',
  outline: '#E2E6F0',
  foreground: '#111827',
  foregroundSecondary: '#4B5563',
  foregroundTertiary: '#5F6775',
  primaryForeground: '#2A55C0',
  heroBackground: '#DBEAFE',
  heroOutline: '#B3CCFA',
  heroForeground: '#374151',
  insightBackground: '#EAE9FF',
  insightOutline: '#C4C0FA',
  insightForeground: '#4B42C9',
  chartBar: '#6A8FE8',
  success: '#13753A',
  warning: '#A14A08',
  danger: '#C21F1F',
};

/** The palette token of each tone that tags, tiles, notices and progress bars accept. */
export const TONE_TOKENS = {
  neutral: 'foregroundSecondary',
  primary: 'primaryForeground',
  insight: 'insightForeground',
  success: 'success',
  warning: 'warning',
  danger: 'danger',
};

export function withOpacity(hexColor, opacity) {
  const alpha = Math.round(opacity * 255).toString(16);
  return `${hexColor}${alpha.padStart(2, '0')}`;
}

/** Returns the colour of `tone` and the tint that goes behind it. */
export function getToneColors(colors, tone) {
  const color = colors[TONE_TOKENS[tone]];
  return { color, tint: withOpacity(color, colors.isDark ? 0.14 : 0.09) };
}
