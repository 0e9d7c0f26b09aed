import { useQuery } from '@tanstack/react-query';

import { apiClient } from './client';
import { useContributionMutation } from './contributions';
import { usePagedQuery } from './pagination';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const postKeys = {
  all: ['posts'],
  list: (params) => ['posts', 'list', params],
  detail: (postId) => ['posts', 'detail', postId],
  comments: (postId) => ['posts', 'comments', postId],
};

/** @param {{ filter?: Schemas['FeedFilter'], authorId?: string }} params */
export function usePosts(params) {
  return usePagedQuery({
    queryKey: postKeys.list(params),
    path: '/posts',
    params,
    meta: { persist: !params.authorId },
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['PostResponse']>} */
export function usePost(postId, queryOptions) {
  return useQuery({
    queryKey: postKeys.detail(postId),
    queryFn: () => apiClient.get(`/posts/${postId}`),
    ...queryOptions,
  });
}

export function useComments(postId) {
  return usePagedQuery({ queryKey: postKeys.comments(postId), path: `/posts/${postId}/comments` });
}

export function useCreatePost() {
  return useContributionMutation('post', (/** @type {Schemas['PostRequest']} */ body) =>
    apiClient.post('/posts', body),
  );
}

export function useCreateComment(postId) {
  return useContributionMutation('comment', (/** @type {Schemas['ContributionRequest']} */ body) =>
    apiClient.post(`/posts/${postId}/comments`, body),
  );
}
