import { keepPreviousData } from '@tanstack/react-query';

import { usePagedQuery } from './pagination';

export const MIN_SEARCH_LENGTH = 2;
// Results are cached beside the lists of their items, so that a like or an edit reaches them too.
const ROOT_KEYS = {
  posts: 'posts',
  questions: 'forum',
  'similar-questions': 'forum',
  people: 'people-search',
};

/** @param {keyof ROOT_KEYS} collection */
export function useSearch(collection, text) {
  return usePagedQuery({
    queryKey: [ROOT_KEYS[collection], 'search', collection, text],
    path: `/search/${collection}`,
    params: { q: text },
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { persist: false },
  });
}
