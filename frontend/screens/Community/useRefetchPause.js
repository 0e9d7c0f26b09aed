import { useState } from 'react';

const MIN_SCROLL_OFFSET = 200;
const PAUSED_QUERY_OPTIONS = { staleTime: Infinity };

/**
 * Stops automatic refetches while a list is scrolled down, because newer items would move what is being read.
 * Pass `queryOptions` to the query and `onScroll` to the list. An invalidation still refetches.
 */
export default function useRefetchPause() {
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    queryOptions: isScrolled ? PAUSED_QUERY_OPTIONS : undefined,
    onScroll: ({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > MIN_SCROLL_OFFSET),
  };
}
