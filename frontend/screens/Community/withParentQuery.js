/** Returns `listQuery` with a `refetch` that also refetches `parentQuery`, whose data is the list's header. */
export default function withParentQuery(listQuery, parentQuery) {
  function refetchBoth(options) {
    parentQuery.refetch(options);
    return listQuery.refetch(options);
  }
  return { ...listQuery, isStale: listQuery.isStale || parentQuery.isStale, refetch: refetchBoth };
}
