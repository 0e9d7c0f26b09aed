import { useQuery } from '@tanstack/react-query';

import { apiClient } from './client';
import { useContribution, useContributionMutation } from './contributions';
import { usePagedQuery } from './pagination';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const forumKeys = {
  all: ['forum'],
  list: (params) => ['forum', 'list', params],
  detail: (questionId) => ['forum', 'detail', questionId],
  answers: (questionId) => ['forum', 'answers', questionId],
  discussions: (testQuestionPath) => ['forum', 'discussions', testQuestionPath],
};

function getTestQuestionPath({ testId, testQuestionId }) {
  return `/tests/${testId}/questions/${testQuestionId}`;
}

/** @param {{ sort?: Schemas['ForumSort'], subject?: string | null, authorId?: string }} params */
export function useForumQuestions(params, queryOptions) {
  return usePagedQuery({
    queryKey: forumKeys.list(params),
    path: '/forum/questions',
    params,
    meta: { persist: !params.authorId },
    ...queryOptions,
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['ForumQuestionResponse']>} */
export function useForumQuestion(questionId) {
  return useContribution('question', questionId, { queryKey: forumKeys.detail(questionId), staleTime: 0 });
}

export function useForumAnswers(questionId) {
  return usePagedQuery({
    queryKey: forumKeys.answers(questionId),
    path: `/forum/questions/${questionId}/answers`,
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['DiscussedQuestion']>} */
export function useDiscussedQuestion(reference) {
  const path = getTestQuestionPath(reference);
  return useQuery({
    queryKey: ['discussed-question', path],
    queryFn: () => apiClient.get(path),
    meta: { persist: false },
  });
}

export function useDiscussions(reference) {
  const path = getTestQuestionPath(reference);
  return usePagedQuery({ queryKey: forumKeys.discussions(path), path: `${path}/discussions` });
}

/** Edits `questionId`, or else asks about the test question `reference`, or else asks a new question. */
export function useSaveForumQuestion(questionId, reference) {
  return useContributionMutation('question', (/** @type {Schemas['ForumQuestionRequest']} */ body) => {
    if (questionId) return apiClient.put(`/forum/questions/${questionId}`, body);
    return apiClient.post(
      reference ? `${getTestQuestionPath(reference)}/discussions` : '/forum/questions',
      body,
    );
  });
}

/** Edits `answerId`, or else adds an answer. */
export function useSaveForumAnswer(questionId, answerId) {
  return useContributionMutation('answer', (/** @type {Schemas['ContributionRequest']} */ body) =>
    answerId
      ? apiClient.put(`/forum/answers/${answerId}`, body)
      : apiClient.post(`/forum/questions/${questionId}/answers`, body),
  );
}

export function useSetAnswerAccepted() {
  return useContributionMutation('answer', ({ answerId, isAccepted }) =>
    apiClient.request({
      url: `/forum/answers/${answerId}/acceptance`,
      method: isAccepted ? 'put' : 'delete',
    }),
  );
}
