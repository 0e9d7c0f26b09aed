import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildErrorBody } from '../../tests/builders';
import { mockApi } from '../../tests/mockApi';
import { renderScreen } from '../../tests/renderWithProviders';
import { buildSavedDestination, buildWallet, buildWithdrawal } from '../../tests/walletBuilders';
import WithdrawScreen from './WithdrawScreen';

jest.mock('expo-crypto', () => require('node:crypto'));

const BANK_FIELDS = {
  Amount: '200',
  'Account number': '0012 3456 7890',
  'Re-enter account number': '001234567890',
  IFSC: 'hdfc 0001234',
  'Account holder': ' Riya  Sharma ',
};

function renderWithdrawScreen({ wallet, savedDestinations = [], params } = {}) {
  mockApi.onGet('/wallet').reply(200, buildWallet(wallet));
  mockApi.onGet('/withdrawals/options').reply(() => [
    200,
    {
      savedDestinations: [...savedDestinations],
      bankNames: { HDFC: 'HDFC Bank' },
      walletProviderNames: { paytm: 'Paytm' },
    },
  ]);
  return renderScreen(WithdrawScreen, { params });
}

async function pressText(text) {
  fireEvent.press(await screen.findByText(text));
}

async function fillFields(fields) {
  for (const [label, text] of Object.entries(fields))
    fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function submitFields(fields, amountInr = 200) {
  await fillFields(fields);
  await pressText('Review request');
  await pressText(`Withdraw ₹${amountInr}`);
}

/** Waits for the detail screen to open, and returns the bodies that were posted to `path`. */
async function waitForRequestBodies(onNavigate, path = '/withdrawals') {
  await waitFor(() =>
    expect(onNavigate).toHaveBeenCalledWith({
      name: 'WithdrawalDetail',
      params: { withdrawalId: 'withdrawal-1' },
    }),
  );
  return mockApi.history.post.filter(({ url }) => url === path).map(({ data }) => JSON.parse(data));
}

it.each([
  ['acceptance 8: blocks an amount above the balance', { Amount: '400' }, 'Amount exceeds balance'],
  ['blocks an amount below the minimum', { Amount: '99' }, 'Minimum withdrawal is ₹100'],
  ['blocks an empty amount', { Amount: '' }, 'Enter an amount'],
  ['blocks a fractional amount', { Amount: '100.50' }, 'Enter an amount in whole rupees'],
  ['blocks a short account number', { 'Account number': '12345678' }, 'Account number must have 9–18 digits'],
  ['blocks a mistyped account number', { 'Re-enter account number': '1234567890' }, /do not match/],
  ['blocks a malformed IFSC', { IFSC: 'HDFCO001234' }, /IFSC must have 11 characters/],
  ['blocks a blank holder name', { 'Account holder': ' ' }, "Enter the account holder's name"],
])('%s', async (_, fields, expectedError) => {
  renderWithdrawScreen();
  await fillFields({ ...BANK_FIELDS, ...fields });

  await pressText('Review request');

  expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  expect(screen.queryByText('Check your request')).toBeNull();
});

it('clears the mismatch when the first account number is corrected', async () => {
  renderWithdrawScreen();
  await fillFields({ ...BANK_FIELDS, 'Account number': '001234567899' });
  await pressText('Review request');
  await screen.findByText(/do not match/);

  await fillFields({ 'Account number': '001234567890' });

  await waitFor(() => expect(screen.queryByText(/do not match/)).toBeNull());
});

it('groups the account number for review', async () => {
  renderWithdrawScreen();
  await fillFields({
    ...BANK_FIELDS,
    'Account number': '00123456789',
    'Re-enter account number': '00123456789',
  });

  await pressText('Review request');

  expect(await screen.findByText('001 2345 6789')).toBeOnTheScreen();
});

describe('a saved account whose last transfer was returned', () => {
  const savedDestinations = [
    buildSavedDestination({ lastFailure: { status: 'returned', reason: 'Account closed' } }),
  ];

  it('is not preselected', async () => {
    renderWithdrawScreen({ savedDestinations });

    expect(await screen.findByRole('radio', { name: /HDFC Bank/ })).not.toBeChecked();
  });

  it('shows the reason when it is selected', async () => {
    renderWithdrawScreen({ savedDestinations });

    await pressText('HDFC Bank');

    expect(await screen.findByText(/returned the last transfer.*Account closed/)).toBeOnTheScreen();
  });
});

it('shows the pending request when the response to it is lost', async () => {
  renderWithdrawScreen();
  mockApi.onPost('/withdrawals').reply(() => {
    mockApi.onGet('/wallet').reply(200, buildWallet({ openWithdrawals: [buildWithdrawal()] }));
    return [504];
  });

  await submitFields(BANK_FIELDS);

  expect(await screen.findByText('Your ₹200 request is pending')).toBeOnTheScreen();
});

it('names the bank from the IFSC', async () => {
  renderWithdrawScreen();

  await fillFields({ IFSC: 'hdfc' });

  expect(await screen.findByText('HDFC Bank')).toBeOnTheScreen();
});

it('sends normalized fields, also for an unknown bank', async () => {
  mockApi.onPost('/withdrawals').reply(201, buildWithdrawal());
  const { onNavigate } = renderWithdrawScreen();

  await submitFields({ ...BANK_FIELDS, IFSC: 'zzzz 0001234' });

  expect(await waitForRequestBodies(onNavigate)).toMatchObject([
    { amountInr: 200, accountNumber: '001234567890', ifsc: 'ZZZZ0001234', holderName: 'Riya Sharma' },
  ]);
});

it('sends a mobile wallet without the bank fields that were typed before', async () => {
  mockApi.onPost('/withdrawals').reply(201, buildWithdrawal());
  const { onNavigate } = renderWithdrawScreen();
  await fillFields(BANK_FIELDS);
  await pressText('Mobile wallet');
  await pressText('Paytm');

  await submitFields({ 'Mobile number': '98765 43210' });

  const [body] = await waitForRequestBodies(onNavigate);
  expect(body).toMatchObject({
    destType: 'mobile_wallet',
    walletProvider: 'paytm',
    walletNumber: '+919876543210',
  });
  expect(body).not.toHaveProperty('accountNumber');
});

it('retries with the same idempotency key', async () => {
  mockApi.onPost('/withdrawals').networkErrorOnce().onPost('/withdrawals').reply(201, buildWithdrawal());
  const { onNavigate } = renderWithdrawScreen();
  await submitFields(BANK_FIELDS);

  await pressText('Retry');

  const [first, second] = await waitForRequestBodies(onNavigate);
  expect(first.idempotencyKey).toEqual(expect.any(String));
  expect(second).toEqual(first);
});

it('asks for a one-time code when the server requires one', async () => {
  mockApi.onPost('/withdrawals').replyOnce(403, buildErrorBody('confirmation_required'));
  mockApi.onPost('/withdrawals').reply(201, buildWithdrawal());
  mockApi.onPost('/withdrawals/confirmation-code').reply(200, { address: '+919876543210' });
  const { onNavigate } = renderWithdrawScreen();
  await submitFields(BANK_FIELDS);

  await fillFields({ '6-digit code': '123456' });
  await pressText('Withdraw ₹200');

  expect((await waitForRequestBodies(onNavigate))[1].confirmationCode).toBe('123456');
});

it('withdraws a whole balance below the minimum to close an account', async () => {
  mockApi.onPost('/me/closing-withdrawal').reply(201, buildWithdrawal());
  const { onNavigate } = renderWithdrawScreen({
    wallet: { balanceInr: 51 },
    savedDestinations: [buildSavedDestination()],
    params: { isClosingAccount: true },
  });

  await submitFields({}, 51);

  expect(await waitForRequestBodies(onNavigate, '/me/closing-withdrawal')).toMatchObject([
    { amountInr: 51, destinationId: 'destination-1' },
  ]);
});

it('prefills the ordinary form for a closing account whose balance meets the minimum', async () => {
  renderWithdrawScreen({ wallet: { balanceInr: 100 }, params: { isClosingAccount: true } });

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('100');
});

it('shows the bank fields after the selected destination is removed', async () => {
  const savedDestinations = [buildSavedDestination()];
  mockApi.onDelete('/withdrawals/destinations/destination-1').reply(() => {
    savedDestinations.pop();
    return [204];
  });
  renderWithdrawScreen({ savedDestinations });

  await pressText('Remove the selected account');
  await pressText('Remove');

  expect(await screen.findByLabelText('IFSC')).toBeOnTheScreen();
});

it.each([
  [{ balanceInr: 51 }, 'Minimum withdrawal is ₹100'],
  [{ openWithdrawals: [buildWithdrawal()] }, 'Your ₹200 request is pending'],
])('explains why no request can be made (%#)', async (wallet, expectedText) => {
  renderWithdrawScreen({ wallet });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByText('Review request')).toBeNull();
});
