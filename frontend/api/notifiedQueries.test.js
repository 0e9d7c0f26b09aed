import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { invalidateNotifiedQueries, MAX_REFETCH_DELAY_MS } from './notifiedQueries';
import { postKeys } from './posts';
import { resultKeys } from './results';

const PUBLICATION = { kind: 'result_published', parameters: {} };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function observeFreshQuery(queryKey) {
  const queryClient = new QueryClient();
  const queryFn = jest.fn(async () => 'refetched');
  const options = { queryKey, queryFn, initialData: 'cached', staleTime: Infinity };
  new QueryObserver(queryClient, options).subscribe(() => {});
  return { queryClient, queryFn };
}

it('refetches a published result after a delay while the Results tab is open', () => {
  const { queryClient, queryFn } = observeFreshQuery(resultKeys.list);

  invalidateNotifiedQueries(queryClient, PUBLICATION, 'Results');
  expect(queryFn).not.toHaveBeenCalled();
  jest.advanceTimersByTime(MAX_REFETCH_DELAY_MS);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

it('only marks a published result stale while another screen is open', () => {
  const { queryClient, queryFn } = observeFreshQuery(resultKeys.list);

  invalidateNotifiedQueries(queryClient, PUBLICATION, 'Community');
  jest.advanceTimersByTime(MAX_REFETCH_DELAY_MS);

  expect(queryFn).not.toHaveBeenCalled();
  expect(queryClient.getQueryState(resultKeys.list).isInvalidated).toBe(true);
});

it('refetches the comments of a commented post at once', () => {
  const { queryClient, queryFn } = observeFreshQuery(postKeys.comments('post-1'));

  invalidateNotifiedQueries(
    queryClient,
    { kind: 'post_commented', parameters: { postId: 'post-1' } },
    'PostDetail',
  );

  expect(queryFn).toHaveBeenCalledTimes(1);
});
