import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import i18n from '../../locales/i18n';
import { getServerTimeMs } from '../../services/serverClock';
import { formatDate } from '../../utils/dates';

const RELATIVE_DAY_KEYS = ['chat:days.today', 'chat:days.yesterday'];

function countDaysSince(time) {
  return Math.max(0, differenceInCalendarDays(getServerTimeMs(), time));
}

/** "Today", "Yesterday", or the date in `patternName`. */
export function formatDay(time, patternName) {
  const key = RELATIVE_DAY_KEYS[countDaysSince(time)];
  return key ? i18n.t(key) : formatDate(time, patternName);
}

/** The time for today, and the day otherwise. */
export function formatActivityTime(time) {
  return countDaysSince(time) === 0 ? formatDate(time, 'time') : formatDay(time, 'dayMonth');
}
