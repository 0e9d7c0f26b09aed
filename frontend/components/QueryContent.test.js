import { onlineManager, useQuery } from '@tanstack/react-query';
import { act, screen, userEvent } from '@testing-library/react-native';

import { apiClient } from '../api/client';
import { buildErrorBody } from '../tests/builders';
import { mockApi } from '../tests/mockApi';
import { renderScreen } from '../tests/renderWithProviders';
import AppText from './AppText';
import QueryContent from './QueryContent';

function Greeting() {
  const query = useQuery({ queryKey: ['greeting'], queryFn: () => apiClient.get('/greeting') });
  return <QueryContent query={query}>{({ text }) => <AppText>{text}</AppText>}</QueryContent>;
}

async function renderFailedQuery() {
  mockApi.onGet('/greeting').networkErrorOnce();
  mockApi.onGet('/greeting').reply(200, { text: 'Namaste' });
  renderScreen(Greeting);
  await screen.findByText('Could not load this');
}

function setOnline(isOnline) {
  act(() => onlineManager.setOnline(isOnline));
}

it('loads a failed query on Retry', async () => {
  await renderFailedQuery();

  await userEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('Namaste')).toBeOnTheScreen();
});

it('shows the offline placeholder for a failed query while the device is offline', async () => {
  await renderFailedQuery();

  setOnline(false);

  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});

it('loads a failed query on reconnect', async () => {
  await renderFailedQuery();

  setOnline(false);
  setOnline(true);

  expect(await screen.findByText('Namaste')).toBeOnTheScreen();
});

it('offers no Retry for a missing resource', async () => {
  mockApi.onGet('/greeting').reply(404, buildErrorBody('not_found'));
  renderScreen(Greeting);

  await screen.findByText('This is no longer available.');

  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});
