import { useMutation } from '@tanstack/react-query';

import { apiClient } from '../../api/client';
import { useApiQuery, usePagedQuery } from '../../api/queries';

/** @typedef {import('../../../../frontend/api/schema').components['schemas']} Schemas */

export const MONITOR_REFRESH_INTERVAL_SEC = 5;
const FLAGGED_REFRESH_INTERVAL_MS = 15_000;

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['LiveMonitorResponse']>} */
export function useLiveMonitor(testId) {
  return useApiQuery(`/staff/tests/${testId}/monitor`, {
    refetchInterval: MONITOR_REFRESH_INTERVAL_SEC * 1000,
  });
}

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['FlaggedAttempt'][]>} */
export function useFlaggedAttempts(testId) {
  return usePagedQuery(`/staff/tests/${testId}/flagged-attempts`, {
    refetchInterval: FLAGGED_REFRESH_INTERVAL_MS,
  });
}

export function useCreateAnnouncement(testId) {
  return useMutation({
    mutationFn: (/** @type {Schemas['AnnouncementRequest']} */ body) =>
      apiClient.post(`/staff/tests/${testId}/announcements`, body),
    meta: { successMessage: 'Announcement sent.' },
  });
}
