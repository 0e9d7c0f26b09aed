import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { apiClient } from '../../api/client';
import { useApiQuery, usePagedQuery } from '../../api/queries';

/** @typedef {import('../../../../frontend/api/schema').components['schemas']} Schemas */
/** @template T @typedef {import('@tanstack/react-query').UseQueryResult<T>} Query */

// A test's state follows the clock.
const STATE_REFRESH_INTERVAL_MS = 15_000;
export const SEARCH_DELAY_MS = 250;

function buildTestPath(testId, suffix = '') {
  return `/staff/tests/${testId}${suffix}`;
}

export function useTests(params) {
  return usePagedQuery('/staff/tests', { params });
}

/** @returns {Query<Schemas['StaffExamPaperWithCounts']>} */
export function useTest(testId) {
  return useApiQuery(buildTestPath(testId), { refetchInterval: STATE_REFRESH_INTERVAL_MS });
}

/** @returns {Query<Schemas['PaperQuestionItem'][]>} */
export function useTestQuestions(testId) {
  return useApiQuery(buildTestPath(testId, '/questions'), { select: (page) => page.items });
}

/** @returns {Query<Schemas['PaperReadiness']>} */
export function useReadiness(testId) {
  return useApiQuery(buildTestPath(testId, '/readiness'));
}

/** @returns {Query<Schemas['ExamPreset'][]>} */
export function usePresets() {
  return useApiQuery('/staff/test-presets');
}

/**
 * @param {Schemas['PayoutProjectionRequest']} body
 * @returns {Query<Schemas['PayoutProjection'][]>}
 */
export function usePayoutProjections(body) {
  const path = '/staff/payout-projections';
  return useQuery({
    queryKey: [path, body],
    queryFn: () => apiClient.post(path, body),
    placeholderData: keepPreviousData,
  });
}

/** Creates a test, or updates `testId`. */
export function useSaveTest(testId) {
  return useMutation({
    mutationFn: (body) =>
      testId ? apiClient.patch(buildTestPath(testId), body) : apiClient.post('/staff/tests', body),
    meta: { successMessage: 'Test saved.', isErrorInline: true },
  });
}

/** @param {'approve' | 'cancel' | 'duplicate' | 'fill' | 'questions' | 'reschedule' | 'schedule'} action */
export function useTestAction(testId, action, { successMessage, onSuccess }) {
  return useMutation({
    mutationFn: (body) => apiClient.post(buildTestPath(testId, `/${action}`), body),
    onSuccess,
    meta: { successMessage, isErrorInline: true },
  });
}

export function useRemoveQuestion(testId) {
  return useMutation({
    mutationFn: (questionId) => apiClient.delete(buildTestPath(testId, `/questions/${questionId}`)),
    meta: { successMessage: 'Question removed from this test. It stays in the bank.' },
  });
}

/** Takes the questions in their new order, which shows at once. The refetch undoes a refused order. */
export function useReorderQuestions(testId) {
  const queryClient = useQueryClient();
  const queryKey = [buildTestPath(testId, '/questions')];
  return useMutation({
    scope: { id: `reorder-${testId}` },
    mutationFn: (questions) =>
      apiClient.put(buildTestPath(testId, '/question-order'), { questionIds: questions.map(({ id }) => id) }),
    async onMutate(items) {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueriesData({ queryKey }, (page) => ({ ...page, items }));
    },
  });
}
