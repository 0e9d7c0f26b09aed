import { useMutation, useQueryClient } from '@tanstack/react-query';

import { apiClient } from './client';
import { updateCachedContribution, useContribution, useContributionMutation } from './contributions';
import { usePagedQuery } from './pagination';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const postKeys = {
  all: ['posts'],
  list: (params) => ['posts', 'list', params],
  detail: (postId) => ['posts', 'detail', postId],
  comments: (postId) => ['posts', 'comments', postId],
};

/** @param {{ filter?: Schemas['FeedFilter'], authorId?: string }} params */
export function usePosts(params, queryOptions) {
  return usePagedQuery({
    queryKey: postKeys.list(params),
    path: '/posts',
    params,
    meta: { persist: !params.authorId },
    ...queryOptions,
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['PostResponse']>} */
export function usePost(postId, queryOptions) {
  return useContribution('post', postId, { queryKey: postKeys.detail(postId), ...queryOptions });
}

export function useComments(postId) {
  return usePagedQuery({ queryKey: postKeys.comments(postId), path: `/posts/${postId}/comments` });
}

export function useCreatePost() {
  return useContributionMutation('post', (/** @type {Schemas['PostRequest']} */ body) =>
    apiClient.post('/posts', body),
  );
}

/** Updates the count in the feed without a refetch, which could reorder the feed. */
export function useCreateComment(postId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (/** @type {Schemas['ContributionRequest']} */ body) =>
      apiClient.post(`/posts/${postId}/comments`, body),
    onSuccess() {
      updateCachedContribution(queryClient, 'post', postId, (post) => ({
        ...post,
        commentCount: post.commentCount + 1,
      }));
      queryClient.invalidateQueries({ queryKey: postKeys.detail(postId) });
      queryClient.invalidateQueries({ queryKey: postKeys.comments(postId) });
    },
  });
}
