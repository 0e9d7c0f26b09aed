import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { usePagedQuery } from '../api/pagination';
import { buildPage } from '../tests/builders';
import { mockApi } from '../tests/mockApi';
import { renderScreen } from '../tests/renderWithProviders';
import AppText from './AppText';
import PagedList from './PagedList';

// More items than fit, so that the list does not reach its end by itself.
const FIRST_PAGE = buildPage(
  Array.from({ length: 30 }, (_, index) => ({ id: `item-${index}` })),
  'cursor-2',
);

function ItemList() {
  const query = usePagedQuery({ queryKey: ['items'], path: '/items' });
  return <PagedList query={query} renderItem={({ item }) => <AppText>{item.id}</AppText>} />;
}

function listRequestedCursors() {
  return mockApi.history.get.map(({ params }) => params.cursor);
}

async function renderFirstPage() {
  mockApi.onGet('/items').replyOnce(200, FIRST_PAGE);
  const rendered = renderScreen(ItemList);
  await screen.findByText('item-0');
  return rendered;
}

function reachEnd() {
  fireEvent(screen.UNSAFE_getByType(FlashList), 'endReached');
}

it('offers Retry when the next page fails', async () => {
  await renderFirstPage();
  mockApi.onGet('/items').networkError();

  reachEnd();

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('loads the next page when the end was reached during a refetch', async () => {
  const { queryClient } = await renderFirstPage();
  let finishRefetch;
  mockApi
    .onGet('/items')
    .replyOnce(() => new Promise((resolve) => (finishRefetch = () => resolve([200, FIRST_PAGE]))));
  mockApi.onGet('/items').replyOnce(200, buildPage([{ id: 'last-item' }]));
  act(() => void queryClient.invalidateQueries());
  await waitFor(() => expect(finishRefetch).toBeDefined());

  reachEnd();
  finishRefetch();

  await waitFor(() => expect(listRequestedCursors()).toEqual([undefined, undefined, 'cursor-2']));
});
