import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { apiClient } from './client';
import { usePagedQuery } from './pagination';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const solutionKeys = {
  sheet: (attemptId) => ['attempts', 'response-sheet', attemptId],
  solution: (attemptId, questionId) => ['solutions', attemptId, questionId],
  revision: ['attempts', 'revision'],
  revisionList: (subject) => ['attempts', 'revision', 'list', subject],
  revisionSubjects: ['attempts', 'revision', 'subjects'],
};

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['ResponseSheet']>} */
export function useResponseSheet(attemptId) {
  return useQuery({
    queryKey: solutionKeys.sheet(attemptId),
    queryFn: () => apiClient.get(`/attempts/${attemptId}/response-sheet`),
  });
}

/**
 * A frozen question never changes, and its figures make it too large to persist.
 * @returns {import('@tanstack/react-query').UseQueryResult<Schemas['QuestionSolution']>}
 */
export function useSolution(attemptId, questionId) {
  return useQuery({
    queryKey: solutionKeys.solution(attemptId, questionId),
    queryFn: () => apiClient.get(`/attempts/${attemptId}/solutions/${questionId}`),
    enabled: questionId !== undefined,
    staleTime: Infinity,
    meta: { persist: false },
  });
}

function updateSheetRow(queryClient, attemptId, questionId, changes) {
  queryClient.setQueryData(
    solutionKeys.sheet(attemptId),
    (sheet) =>
      sheet && {
        ...sheet,
        rows: sheet.rows.map((row) => (row.questionId === questionId ? { ...row, ...changes } : row)),
      },
  );
}

export function useCreateChallenge(attemptId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (/** @type {Schemas['ChallengeRequest']} */ body) =>
      apiClient.post(`/attempts/${attemptId}/challenges`, body),
    onSuccess: (challenge, { questionId }) =>
      updateSheetRow(queryClient, attemptId, questionId, { challenge }),
    onError(error) {
      // An earlier request was stored although its response was lost.
      if (error.code === 'duplicate_challenge') {
        queryClient.invalidateQueries({ queryKey: solutionKeys.sheet(attemptId) });
      }
    },
  });
}

/** Updates the response sheet at once, and reverts it if the request fails. */
export function useSetBookmark(attemptId) {
  const queryClient = useQueryClient();
  return useMutation({
    scope: { id: `bookmarks:${attemptId}` },
    mutationFn: ({ questionId, isBookmarked }) =>
      apiClient.request({
        method: isBookmarked ? 'PUT' : 'DELETE',
        url: `/attempts/${attemptId}/bookmarks/${questionId}`,
      }),
    async onMutate({ questionId, isBookmarked }) {
      await queryClient.cancelQueries({ queryKey: solutionKeys.sheet(attemptId) });
      updateSheetRow(queryClient, attemptId, questionId, { isBookmarked });
    },
    onError: (_error, { questionId, isBookmarked }) =>
      updateSheetRow(queryClient, attemptId, questionId, { isBookmarked: !isBookmarked }),
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: solutionKeys.revision }),
  });
}

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['BookmarkedQuestion'][]>} */
export function useRevisionList(subject) {
  return usePagedQuery({
    queryKey: solutionKeys.revisionList(subject),
    path: '/revision-list',
    params: { subject },
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<string[]>} */
export function useRevisionSubjects() {
  return useQuery({
    queryKey: solutionKeys.revisionSubjects,
    queryFn: async () => (await apiClient.get('/revision-list/subjects')).subjects,
  });
}
