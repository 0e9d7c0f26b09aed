import { notifications } from '@mantine/notifications';
import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { apiClient } from '../../api/client';
import { useApiQuery, usePagedQuery } from '../../api/queries';
import { formatNounCount } from '../../utils/labels';

/** @typedef {import('../../../../frontend/api/schema').components['schemas']} Schemas */
/** @template T @typedef {import('@tanstack/react-query').UseQueryResult<T>} Query */

// A test's state follows the clock.
const STATE_REFRESH_INTERVAL_MS = 15_000;
const MAX_PAGE_SIZE = 100;

function buildTestPath(testId, suffix = '') {
  return `/staff/tests/${testId}${suffix}`;
}

export function useTests(params) {
  return usePagedQuery('/staff/tests', { params });
}

/** The page lists the latest start first. */
export function useTestsInState(state) {
  return useApiQuery('/staff/tests', {
    params: { state, limit: MAX_PAGE_SIZE },
    refetchInterval: STATE_REFRESH_INTERVAL_MS,
  });
}

/** @returns {Query<Schemas['StaffExamPaperWithCounts']>} */
export function useTest(testId) {
  return useApiQuery(buildTestPath(testId), { refetchInterval: STATE_REFRESH_INTERVAL_MS });
}

/** @returns {Query<Schemas['PaperQuestionItem'][]>} */
export function useTestQuestions(testId) {
  return useApiQuery(buildTestPath(testId, '/questions'), { select: (page) => page.items });
}

export function useCandidateQuestions(testId, params) {
  return usePagedQuery(buildTestPath(testId, '/candidate-questions'), { params });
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

function showReplacementOutcome({ replacedCount }, questionIds) {
  const keptCount = questionIds.length - replacedCount;
  if (replacedCount > 0) {
    notifications.show({
      color: 'var(--success)',
      message: `Replaced ${formatNounCount(replacedCount, 'question')} from the bank.`,
    });
  }
  if (keptCount > 0) {
    notifications.show({
      color: 'var(--warning)',
      title: `No replacement for ${formatNounCount(keptCount, 'question')}`,
      message: 'The bank has no unused, approved question of that subject and type. Write or import more.',
      autoClose: 10_000,
    });
  }
}

export function useReplaceQuestions(testId) {
  return useMutation({
    mutationFn: (questionIds) => apiClient.post(buildTestPath(testId, '/replacements'), { questionIds }),
    onSuccess: showReplacementOutcome,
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
