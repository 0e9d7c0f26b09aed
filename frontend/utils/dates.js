import { format } from 'date-fns/format';
import { enIN } from 'date-fns/locale/en-IN';
import { hi } from 'date-fns/locale/hi';

import i18n from '../locales/i18n';

const DATE_LOCALES = { en: enIN, hi };
const MINUTE_MS = 60_000;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const MAX_RELATIVE_DAY_COUNT = 7;

/**
 * Formats `time` in the device's time zone. `patternName` is a key of `datePatterns` in common.json.
 * Those patterns avoid ordinals and distances, for which the date-fns Hindi locale mixes digit systems.
 */
export function formatDate(time, patternName) {
  return format(new Date(time), i18n.t(`datePatterns.${patternName}`), {
    locale: DATE_LOCALES[i18n.language],
  });
}

/** 150 -> "2 hours 30 min" */
export function formatDuration(totalMinutes) {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  const parts = [];
  if (hours > 0) parts.push(i18n.t('duration.hours', { count: hours }));
  if (minutes > 0 || hours === 0) parts.push(i18n.t('duration.minutes', { count: minutes }));
  return parts.join(' ');
}

/** "now", "5 min", "2 h", "3 d", and the date after a week. */
export function formatAge(time, nowMs) {
  const minutes = Math.floor((nowMs - new Date(time).getTime()) / MINUTE_MS);
  const days = Math.floor(minutes / MINUTES_PER_DAY);
  if (minutes < 1) return i18n.t('age.now');
  if (minutes < MINUTES_PER_HOUR) return i18n.t('duration.minutes', { count: minutes });
  if (days === 0) return i18n.t('age.hours', { count: Math.floor(minutes / MINUTES_PER_HOUR) });
  return days <= MAX_RELATIVE_DAY_COUNT ? i18n.t('age.days', { count: days }) : formatDate(time, 'dayMonth');
}
