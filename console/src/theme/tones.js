import { TONE_TOKENS } from '../../../frontend/theme/colors';

/** The text colour of `tone` on its own tint. */
export function getToneStyle(tone) {
  const color = `var(--${TONE_TOKENS[tone]})`;
  return { color, background: `color-mix(in srgb, ${color} 10%, var(--cardBackground))` };
}
