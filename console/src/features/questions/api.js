import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { apiClient } from '../../api/client';
import { useApiQuery, usePagedQuery } from '../../api/queries';

/** @typedef {import('../../../../frontend/api/schema').components['schemas']} Schemas */

const IMPORT_POLL_INTERVAL_MS = 500;
const IMPORT_ROW_PAGE_SIZE = 20;

export function useSyllabus() {
  return useApiQuery('/staff/syllabus', { staleTime: Infinity });
}

export function useBankOverview() {
  return useApiQuery('/staff/question-bank');
}

export function useBankQuestions(params) {
  return usePagedQuery('/staff/questions', { params });
}

export function useQuestion(questionId) {
  return useApiQuery(`/staff/questions/${questionId}`);
}

export function useRevisions(questionId) {
  return usePagedQuery(`/staff/questions/${questionId}/revisions`, { placeholderData: undefined });
}

/** @param {Schemas['QuestionPreviewRequest']} body */
export function useQuestionPreview(body) {
  return useQuery({
    queryKey: ['question-preview', body],
    queryFn: ({ signal }) => apiClient.post('/staff/question-previews', body, { signal }),
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

/** A mutation whose response is the new state of the resource at `${collectionPath}/${id}`. */
function useResourceMutation(collectionPath, mutationFn, meta) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    meta,
    onSuccess: (resource) =>
      queryClient.setQueryData([`${collectionPath}/${resource.id}`, undefined], resource),
  });
}

/** Creates a question, or edits the one with `questionId`. */
export function useSaveQuestion(questionId) {
  return useResourceMutation(
    '/staff/questions',
    /** @param {Schemas['QuestionEditRequest']} body */
    (body) =>
      questionId
        ? apiClient.put(`/staff/questions/${questionId}`, body)
        : apiClient.post('/staff/questions', body.draft),
    { successMessage: 'Question saved.' },
  );
}

export function useAddQuestionToTest(testId) {
  return useMutation({
    mutationFn: (questionId) =>
      apiClient.post(`/staff/tests/${testId}/questions`, { questionIds: [questionId] }),
  });
}

export function useReviewQuestion({ id, revision }) {
  return useResourceMutation('/staff/questions', ({ decision, comment }) =>
    apiClient.post(`/staff/questions/${id}/reviews`, { revision, decision, comment }),
  );
}

export function useDeleteQuestion(questionId) {
  return useMutation({
    mutationFn: () => apiClient.delete(`/staff/questions/${questionId}`),
    meta: { successMessage: 'Question deleted.' },
  });
}

export function useUploadFigure() {
  return useMutation({ mutationFn: (file) => apiClient.postForm('/staff/uploads', { file }) });
}

export function useStartImport(testId) {
  const path = testId ? `/staff/tests/${testId}/question-imports` : '/staff/question-imports';
  return useResourceMutation('/staff/question-imports', (fields) => apiClient.postForm(path, fields), {
    isErrorInline: true,
  });
}

export function useQuestionImport(importId) {
  return useApiQuery(`/staff/question-imports/${importId}`, {
    refetchInterval: ({ state }) => state.data?.status === 'processing' && IMPORT_POLL_INTERVAL_MS,
  });
}

/** `options` is in the key because other options give other rows. */
export function useImportRows({ id, options }) {
  const path = `/staff/question-imports/${id}/rows`;
  return usePagedQuery(path, {
    params: { limit: IMPORT_ROW_PAGE_SIZE },
    queryKey: [path, options],
    placeholderData: undefined,
    gcTime: 0,
  });
}

/** @param {Schemas['QuestionImportDetail']} questionImport */
export function useAnswerImport({ id, options }) {
  return useResourceMutation('/staff/question-imports', (answers) =>
    apiClient.put(`/staff/question-imports/${id}/options`, { ...options, ...answers }),
  );
}

export function useCommitImport(importId) {
  return useResourceMutation(
    '/staff/question-imports',
    /** @param {Schemas['ImportCommitRequest']} body */
    (body) => apiClient.post(`/staff/question-imports/${importId}/commit`, body),
  );
}
