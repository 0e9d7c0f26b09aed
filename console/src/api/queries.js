import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { apiClient } from './client';

const PAGE_SIZE = 50;

export function useApiQuery(path, { params, ...queryOptions } = {}) {
  return useQuery({
    queryKey: [path, params],
    queryFn: () => apiClient.get(path, { params }),
    ...queryOptions,
  });
}

/** Queries a `{items, nextCursor}` route. `data` is the items of all loaded pages. */
export function usePagedQuery(path, { params, ...queryOptions } = {}) {
  return useInfiniteQuery({
    queryKey: [path, params, 'pages'],
    queryFn: ({ pageParam }) =>
      apiClient.get(path, { params: { limit: PAGE_SIZE, ...params, cursor: pageParam } }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: (data) => data.pages.flatMap((page) => page.items),
    placeholderData: keepPreviousData,
    ...queryOptions,
  });
}
