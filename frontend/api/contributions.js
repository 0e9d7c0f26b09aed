import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { showErrorToast } from '../stores/toastStore';
import { apiClient } from './client';
import { mapPagedItems } from './pagination';
import { uploadImage } from './uploads';

/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {'post' | 'comment' | 'question' | 'answer'} ContributionType */

const CONTRIBUTION_TYPES = {
  post: { rootKey: ['posts'], collectionPath: '/posts' },
  comment: { rootKey: ['posts'], collectionPath: '/comments' },
  question: { rootKey: ['forum'], collectionPath: '/forum/questions' },
  answer: { rootKey: ['forum'], collectionPath: '/forum/answers' },
};

const TOGGLES = {
  like: { flagName: 'isLiked', countName: 'likeCount' },
  upvote: { flagName: 'isUpvoted', countName: 'upvotes' },
  save: { flagName: 'isSaved' },
};

/** Applies `update` to one contribution in every list and detail query that holds it. */
export function updateCachedContribution(queryClient, type, id, update) {
  const updateItem = (item) => (item?.id === id ? update(item) : item);
  queryClient.setQueriesData({ queryKey: CONTRIBUTION_TYPES[type].rootKey }, (data) => {
    if (!data?.pages) return data?.id === id ? update(data) : undefined;
    const hasItem = data.pages.some((page) => page.items.some((item) => item.id === id));
    return hasItem ? mapPagedItems(data, (items) => items.map(updateItem)) : undefined;
  });
}

/** Queries one contribution. It starts from a list's copy, so it shows at once and offline. */
export function useContribution(/** @type {ContributionType} */ type, id, queryOptions) {
  const queryClient = useQueryClient();
  const { rootKey, collectionPath } = CONTRIBUTION_TYPES[type];
  return useQuery({
    queryFn: () => apiClient.get(`${collectionPath}/${id}`),
    initialData: () =>
      queryClient
        .getQueriesData({ queryKey: rootKey })
        .flatMap(([, data]) => data?.pages?.flatMap((page) => page.items) ?? [])
        .find((item) => item.id === id),
    initialDataUpdatedAt: 0,
    ...queryOptions,
  });
}

/**
 * Returns a function that sets a like, an upvote or a bookmark at once, and restores it if the request fails.
 * @param {ContributionType} type
 * @param {keyof TOGGLES} toggleName
 */
export function useToggle(type, id, toggleName) {
  const queryClient = useQueryClient();
  const { flagName, countName } = TOGGLES[toggleName];
  const url = `${CONTRIBUTION_TYPES[type].collectionPath}/${id}/${toggleName}`;

  function applyValue({ targetId, isSet }) {
    updateCachedContribution(queryClient, type, targetId, (item) => {
      if (item[flagName] === isSet) return item;
      const count = countName && { [countName]: item[countName] + (isSet ? 1 : -1) };
      return { ...item, ...count, [flagName]: isSet };
    });
  }

  const { mutate } = useMutation({
    mutationKey: [url],
    // Requests in one scope are sent in order, so the last tap decides.
    scope: { id: url },
    mutationFn: ({ isSet, targetUrl }) =>
      apiClient.request({ url: targetUrl, method: isSet ? 'put' : 'delete' }),
    onMutate: applyValue,
    onError: showErrorToast,
    onSettled(_data, error, variables) {
      if (queryClient.isMutating({ mutationKey: [variables.targetUrl] }) > 1) return;
      // A refetch that started earlier may have overwritten the optimistic value.
      applyValue({ ...variables, isSet: error ? !variables.isSet : variables.isSet });
      // The contribution was hidden or deleted, or its author blocked the user.
      if (error?.status === 404)
        queryClient.invalidateQueries({ queryKey: CONTRIBUTION_TYPES[type].rootKey });
      else if (toggleName === 'save')
        queryClient.invalidateQueries({ queryKey: ['posts', 'list', { filter: 'saved' }] });
    },
  });
  // A list can recycle the calling cell while the request is pending, so the variables name the target.
  return (isSet) => mutate({ isSet, targetId: id, targetUrl: url });
}

/** A write that refetches the lists and details of its `type`. */
export function useContributionMutation(/** @type {ContributionType} */ type, mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: CONTRIBUTION_TYPES[type].rootKey }),
  });
}

export function useDeleteContribution(/** @type {ContributionType} */ type) {
  return useContributionMutation(type, (id) =>
    apiClient.delete(`${CONTRIBUTION_TYPES[type].collectionPath}/${id}`),
  );
}

export function useReportAbuse() {
  return useMutation({
    mutationFn: (/** @type {Schemas['AbuseReportRequest']} */ body) => apiClient.post('/abuse-reports', body),
  });
}

export function useUploadImage() {
  return useMutation({ mutationFn: uploadImage });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['RichTextPreview']>} */
export function useRichTextPreview(source) {
  return useQuery({
    queryKey: ['rich-text-preview', source],
    queryFn: () => apiClient.post('/rich-text/preview', { source }),
    staleTime: Infinity,
    gcTime: 0,
    meta: { persist: false },
  });
}
