import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';

import App from './App';
import { buildErrorBody, buildPage, buildProfile } from './tests/builders';
import { createFakeServices } from './tests/fakeServices';
import { mockApi } from './tests/mockApi';

const SIGN_IN_HEADLINE = 'Know your rank before exam day';

// Node 20 has no WebSocket. This one never connects.
global.WebSocket = jest.fn(() => ({ close: jest.fn(), addEventListener: jest.fn() }));

// Fake timers discard the cache's week-long garbage-collection timers when a test ends.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function renderApp(credentials) {
  const services = createFakeServices();
  services.tokenStorage.load.mockResolvedValue(credentials);
  render(<App services={services} />);
  return services;
}

function renderSignedInApp() {
  return renderApp({ token: 'token', userId: 'user-1' });
}

it('opens sign-in without a stored token', async () => {
  renderApp(null);

  expect(await screen.findByText(SIGN_IN_HEADLINE)).toBeOnTheScreen();
});

it('stores the token in the secure store and opens onboarding after the first sign-in', async () => {
  const credentials = { token: 'new-token', userId: 'user-2' };
  mockApi.onPost('/auth/request-code').reply(200, {});
  mockApi.onPost('/auth/verify').reply(200, credentials);
  mockApi.onGet('/me').reply(200, buildProfile({ id: 'user-2', isOnboarded: false }));
  const services = renderApp(null);

  await userEvent.paste(await screen.findByLabelText('Mobile number'), '9876543210');
  await userEvent.press(screen.getByRole('button', { name: 'Send code' }));
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '123 456');

  await screen.findByText('Set up your profile');
  expect(services.tokenStorage.save).toHaveBeenCalledWith(credentials);
});

it('opens the tabs with the stored profile when the server is unreachable', async () => {
  mockApi.onAny().networkError();

  renderSignedInApp();

  expect(await screen.findByText('JEE tests')).toBeOnTheScreen();
});

it('opens a pending link once the student is signed in', async () => {
  mockApi.onAny().networkError();
  getLinkingURL.mockReturnValueOnce('kasauti://rules');

  renderSignedInApp();

  expect(await screen.findByText('During the test')).toBeOnTheScreen();
});

it('includes unread messages in the accessible name of the Chat tab', async () => {
  mockApi.onGet('/chats/unread-count').reply(200, { unreadCount: 3 });
  mockApi.onAny().networkError();

  renderSignedInApp();

  expect(await screen.findByLabelText('Chat, 3 unread')).toBeOnTheScreen();
});

it('returns to sign-in with an explanation when the server rejects the token', async () => {
  mockApi.onGet('/me').reply(401, buildErrorBody('unauthenticated'));
  mockApi.onGet('/tests').reply(200, buildPage([]));

  renderSignedInApp();

  expect(await screen.findByText(SIGN_IN_HEADLINE)).toBeOnTheScreen();
  expect(screen.getByText(/You were signed out/)).toBeOnTheScreen();
});
