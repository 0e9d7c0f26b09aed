import { formatCount } from '../../../frontend/utils/numbers';

export const EXAMS = ['JEE', 'NEET', 'UPSC'];
export const LANGUAGE_LABELS = { en: 'English', hi: 'हिन्दी' };

/** `labels` maps each value to its label, or to an object with a `label`. */
export function buildSelectOptions(labels) {
  return Object.entries(labels).map(([value, entry]) => ({ value, label: entry.label ?? entry }));
}

/** (1, 'row') -> "1 row", (2, 'row') -> "2 rows" */
export function formatNounCount(count, noun) {
  return `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;
}
