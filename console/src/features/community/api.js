import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';

import { apiClient } from '../../api/client';
import { useApiQuery, usePagedQuery } from '../../api/queries';

/** @typedef {import('../../../../frontend/api/schema').components['schemas']} Schemas */

const DECISION_MESSAGES = { hide: 'Hidden.', restore: 'Restored.', dismiss: 'Reports dismissed.' };

export function useCuratedPosts(params) {
  return usePagedQuery('/staff/curated-posts', { params });
}

export function useSaveCuratedPost(postId) {
  return useMutation({
    mutationFn: (/** @type {Schemas['CuratedPostRequest']} */ body) =>
      postId
        ? apiClient.put(`/staff/curated-posts/${postId}`, body)
        : apiClient.post('/staff/curated-posts', body),
    meta: { successMessage: postId ? 'Post updated.' : 'Post published.', isErrorInline: true },
  });
}

export function useDeleteCuratedPost() {
  return useMutation({
    mutationFn: (postId) => apiClient.delete(`/staff/curated-posts/${postId}`),
    meta: { successMessage: 'Post deleted.', isErrorInline: true },
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['StaffRichTextPreview']>} */
export function useTextPreview(source) {
  return useQuery({
    queryKey: ['text-preview', source],
    queryFn: ({ signal }) => apiClient.post('/staff/rich-text/preview', { sources: [source] }, { signal }),
    select: ({ previews }) => previews[0],
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useImageBlob(path) {
  return useQuery({
    queryKey: ['image', path],
    queryFn: () => apiClient.get(path, { responseType: 'blob' }),
    staleTime: 'static',
  });
}

export function useModerationCases(params) {
  return usePagedQuery('/staff/moderation-cases', { params, placeholderData: undefined });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['CaseDetail']>} */
export function useModerationCase(caseId) {
  return useApiQuery(`/staff/moderation-cases/${caseId}`);
}

/** @param {keyof DECISION_MESSAGES} decision */
export function useCaseDecision(caseId, decision) {
  return useMutation({
    mutationFn: () => apiClient.post(`/staff/moderation-cases/${caseId}/${decision}`),
    meta: { successMessage: DECISION_MESSAGES[decision] },
  });
}

export function useSuspensions() {
  return usePagedQuery('/staff/suspensions');
}

export function useSuspendUser(userId) {
  return useMutation({
    mutationFn: (reason) => apiClient.put(`/staff/suspensions/${userId}`, { reason }),
    meta: { successMessage: 'Student suspended.', isErrorInline: true },
  });
}

export function useLiftSuspension(userId) {
  return useMutation({
    mutationFn: () => apiClient.delete(`/staff/suspensions/${userId}`),
    meta: { successMessage: 'Suspension lifted.', isErrorInline: true },
  });
}
