import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { mockApi } from '../../tests/mockApi';
import { renderScreen } from '../../tests/renderWithProviders';
import SignInScreen from './SignInScreen';

async function submitPhoneNumber(phone) {
  await userEvent.paste(screen.getByLabelText('Mobile number'), phone);
  await userEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

it('opens code entry with the normalised phone number', async () => {
  mockApi.onPost('/auth/request-code').reply(200, {});
  const { onNavigate } = renderScreen(SignInScreen);

  await submitPhoneNumber('098765-43210');

  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith({
      name: 'CodeEntry',
      params: { channel: 'phone', address: '+919876543210' },
    }),
  );
});

it('shows an error beside an invalid phone number', async () => {
  renderScreen(SignInScreen);

  await submitPhoneNumber('12345');

  expect(await screen.findByText('Enter your 10-digit mobile number.')).toBeOnTheScreen();
});

it('offers Retry when the server is unreachable', async () => {
  mockApi.onPost('/auth/request-code').networkError();
  renderScreen(SignInScreen);

  await submitPhoneNumber('9876543210');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

it('opens the privacy policy that the server names', async () => {
  const privacyPolicyUrl = 'https://kasauti.example/privacy';
  mockApi.onGet('/config').reply(200, { isSmsAvailable: true, privacyPolicyUrl });
  const { services } = renderScreen(SignInScreen);

  await userEvent.press(await screen.findByRole('link', { name: 'Privacy' }));

  expect(services.browser.openLink).toHaveBeenCalledWith(privacyPolicyUrl);
});

it('offers only e-mail when the server has no SMS gateway', async () => {
  mockApi.onGet('/config').reply(200, { isSmsAvailable: false });
  renderScreen(SignInScreen);

  await screen.findByLabelText('E-mail address');

  expect(screen.queryByRole('tab', { name: 'Phone' })).toBeNull();
});
