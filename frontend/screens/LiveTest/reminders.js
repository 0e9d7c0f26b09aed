import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useTests } from '../../api/tests';
import { getServerTimeMs } from '../../services/serverClock';
import { useServices } from '../../services/ServicesContext';
import { useProfile } from '../../stores/authStore';
import { formatDate } from '../../utils/dates';
import { getTestTitle } from '../../utils/labels';

const MINUTE_MS = 60_000;
const REMINDERS = [
  { name: 'hourBefore', leadMin: 60, pathSuffix: '' },
  { name: 'waitingRoom', leadMin: 10, pathSuffix: '/waiting-room' },
];

/** Returns the reminders of `test` that are still ahead, each with its `delayMs`. */
export function listUpcomingReminders(test) {
  const untilStartMs = Date.parse(test.startAt) - getServerTimeMs();
  return REMINDERS.map((reminder) => ({
    ...reminder,
    delayMs: untilStartMs - reminder.leadMin * MINUTE_MS,
  })).filter(({ delayMs }) => delayMs > 0);
}

/** Read again on foreground, since the student can change it in the phone's settings. */
export function useNotificationPermission() {
  const { pushNotifier } = useServices();
  return useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => pushNotifier.getPermissionStatus(),
    staleTime: 0,
    networkMode: 'always',
    meta: { persist: false },
  });
}

export function useAreRemindersMuted() {
  return useProfile()?.mutedNotificationCategories.includes('tests');
}

/** Stops once `signal` is aborted, so that it cannot add to the reminders of a later call. */
async function replaceReminders(pushNotifier, tests, t, signal) {
  await pushNotifier.cancelScheduled();
  const registeredTests = tests.filter(
    ({ state, registration }) => state === 'scheduled' && registration?.status === 'registered',
  );
  for (const test of registeredTests) {
    const values = { title: getTestTitle(test), time: formatDate(test.startAt, 'time') };
    for (const { name, pathSuffix, delayMs } of listUpcomingReminders(test)) {
      if (signal.aborted) return;
      const message = {
        id: `${name}:${test.id}`,
        title: t(`reminders.${name}.title`, values),
        body: t(`reminders.${name}.body`, values),
        path: `tests/${test.id}${pathSuffix}`,
      };
      await pushNotifier.schedule(message, delayMs);
    }
  }
}

/**
 * Keeps the local notifications equal to the registered tests, through rescheduling and cancellation.
 * It also runs on each foreground, because Android decides whether an alarm is exact when it is scheduled.
 */
export function useReminderSync() {
  const { t } = useTranslation('liveTest');
  const { pushNotifier } = useServices();
  const { data: permission, dataUpdatedAt: permissionReadAt } = useNotificationPermission();
  const isMuted = useAreRemindersMuted();
  const { data: tests } = useTests('registered');

  useEffect(() => {
    if (permission !== 'granted' || !tests) return undefined;
    const controller = new AbortController();
    replaceReminders(pushNotifier, isMuted ? [] : tests, t, controller.signal);
    return () => controller.abort();
  }, [permission, permissionReadAt, isMuted, tests, pushNotifier, t]);
}
