import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildErrorBody } from '../../tests/builders';
import { mockApi } from '../../tests/mockApi';
import { renderScreen } from '../../tests/renderWithProviders';
import CodeEntryScreen from './CodeEntryScreen';

beforeEach(() => {
  jest.useFakeTimers();
  renderScreen(CodeEntryScreen, { params: { channel: 'phone', address: '+919876543210' } });
});

afterEach(() => jest.useRealTimers());

function getCodeInput() {
  return screen.getByLabelText('6-digit code');
}

it('clears an incorrect code and shows the remaining tries', async () => {
  mockApi.onPost('/auth/verify').reply(400, buildErrorBody('incorrect_code', { remainingAttemptCount: 4 }));

  fireEvent.changeText(getCodeInput(), '123456');

  await screen.findByText('That code is not right. Tries left: 4.');
  expect(getCodeInput()).toHaveDisplayValue('');
});

it('keeps the code for Retry when the server is unreachable', async () => {
  mockApi.onPost('/auth/verify').networkError();

  fireEvent.changeText(getCodeInput(), '123456');

  await screen.findByRole('button', { name: 'Retry' });
  expect(getCodeInput()).toHaveDisplayValue('123456');
});

it('counts time in the background towards the resend delay', () => {
  jest.setSystemTime(Date.now() + 30_000);
  act(() => jest.advanceTimersByTime(1000));

  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
});

it('restarts the delay after a resend', async () => {
  mockApi.onPost('/auth/request-code').reply(200, {});
  act(() => jest.advanceTimersByTime(30_000));

  fireEvent.press(screen.getByRole('button', { name: 'Send a new code' }));

  await waitFor(() => expect(screen.getByText('Send a new code in 30 s')).toBeOnTheScreen());
});
