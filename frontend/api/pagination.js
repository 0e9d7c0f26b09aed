import { useInfiniteQuery } from '@tanstack/react-query';

import { apiClient } from './client';

function flattenPages(data) {
  return data.pages.flatMap((page) => page.items);
}

/** Queries a `{items, nextCursor}` route. `data` is the items of all loaded pages. */
export function usePagedQuery({ path, params, ...queryOptions }) {
  return useInfiniteQuery({
    queryFn: ({ pageParam }) =>
      apiClient.get(path, { params: { ...params, cursor: pageParam ?? undefined } }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    ...queryOptions,
  });
}

/** Returns the cached data of a paged query with `updateItems` applied to the items of each page. */
export function mapPagedItems(data, updateItems) {
  return data && { ...data, pages: data.pages.map((page) => ({ ...page, items: updateItems(page.items) })) };
}
