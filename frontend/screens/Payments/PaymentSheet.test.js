import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { buildErrorBody } from '../../tests/builders';
import { buildCatalogTest, buildRefund, buildRegistration } from '../../tests/catalogBuilders';
import { mockApi } from '../../tests/mockApi';
import { renderScreen } from '../../tests/renderWithProviders';
import TestDetailScreen from '../Tests/TestDetailScreen';

const OPEN_CHECKOUT = buildRegistration('pending_payment', { status: 'pending' });

/** Returns the mocked server's test, which the caller can change, and the app's services. */
function renderDetail({ balanceInr = 0, created = OPEN_CHECKOUT, ...overrides } = {}) {
  const test = buildCatalogTest(overrides);
  mockApi.onGet('/wallet').reply(200, { balanceInr });
  mockApi.onGet('/tests/test-1').reply(() => [200, test]);
  mockApi.onPost('/registrations').reply(() => {
    test.registration = created;
    return [200, created];
  });
  mockApi.onPost('/registrations/registration-1/refresh').reply(() => [200, test.registration]);
  return { test, ...renderScreen(TestDetailScreen, { params: { testId: 'test-1' } }) };
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await userEvent.press(button);
}

async function submitPayment() {
  await pressButton('Pay and register');
  await pressButton('Pay ₹49');
}

function listRegistrationRequests() {
  return mockApi.history.post
    .filter(({ url }) => url === '/registrations')
    .map(({ data }) => JSON.parse(data));
}

it('acceptance 2: shows Registered and a countdown after the card is approved', async () => {
  const { test, services } = renderDetail();
  services.browser.openCheckout.mockImplementation(async () => (test.registration = buildRegistration()));

  await submitPayment();

  expect(await screen.findByRole('heading', { name: 'Registered' })).toBeOnTheScreen();
  expect(screen.getAllByText('Starts in')).toHaveLength(2);
  expect(services.browser.openCheckout).toHaveBeenCalledWith(
    OPEN_CHECKOUT.checkoutUrl,
    'kasauti://tests/test-1',
  );
});

it('pays the displayed fee from a sufficient wallet', async () => {
  const { services } = renderDetail({
    balanceInr: 49,
    created: buildRegistration('registered', { method: 'wallet' }),
  });

  await submitPayment();

  expect(await screen.findByText(/₹49 paid from your wallet/)).toBeOnTheScreen();
  expect(listRegistrationRequests()).toEqual([{ testId: 'test-1', method: 'wallet', expectedFeeInr: 49 }]);
  expect(services.browser.openCheckout).not.toHaveBeenCalled();
});

it('disables payment when the balance is insufficient and cards are unavailable', async () => {
  renderDetail({ balanceInr: 20, isCardPaymentAvailable: false });

  await pressButton('Pay and register');

  expect(await screen.findByText('₹20 available · ₹29 short')).toBeOnTheScreen();
  expect(screen.getByText('Card payments are not available right now')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pay ₹49' })).toBeDisabled();
});

it('registers for a free test without a method', async () => {
  renderDetail({ feeInr: 0, created: { ...buildRegistration(), payment: null } });

  await pressButton('Register for free');
  await pressButton('Confirm registration');

  expect(await screen.findByRole('heading', { name: 'Registered' })).toBeOnTheScreen();
  expect(listRegistrationRequests()).toEqual([{ testId: 'test-1', expectedFeeInr: 0 }]);
});

it('disables the button while the checkout is open', async () => {
  const { services } = renderDetail();
  services.browser.openCheckout.mockReturnValue(new Promise(() => {}));

  await submitPayment();

  expect(await screen.findByRole('button', { name: 'Waiting for your payment…' })).toBeDisabled();
});

it.each([
  [/bank declined the card/, buildRegistration('pending_payment', { status: 'declined' }), 'Pay ₹49'],
  [/payment is not finished/, OPEN_CHECKOUT, 'Continue payment'],
  [/page is not responding/, { ...OPEN_CHECKOUT, checkoutUrl: null }, 'Pay ₹49'],
  [/payment timed out/, buildRegistration('expired', { status: 'cancelled' }), 'Pay ₹49'],
  [/₹49 goes back to your card/, buildRegistration('refunded', { refund: buildRefund() }), 'Pay ₹49'],
])('shows %s and allows a retry', async (message, registration, retryLabel) => {
  const { test, services } = renderDetail();
  services.browser.openCheckout.mockImplementation(async () => (test.registration = registration));

  await submitPayment();
  await waitFor(() => expect(services.browser.openCheckout).toHaveBeenCalled());
  expect(await screen.findByText(message)).toBeOnTheScreen();
  await pressButton(retryLabel);

  await waitFor(() => expect(listRegistrationRequests()).toHaveLength(2));
});

it('settles a checkout that was paid while the app was not running', async () => {
  const { test } = renderDetail({ registration: OPEN_CHECKOUT });
  mockApi.onPost('/registrations/registration-1/refresh').reply(() => {
    test.registration = buildRegistration();
    return [200, test.registration];
  });

  expect(await screen.findByText('Registered')).toBeOnTheScreen();
});

it('shows the registration when the response to a wallet payment is lost', async () => {
  const { test } = renderDetail({ balanceInr: 100 });
  mockApi.onPost('/registrations').reply(() => {
    test.registration = buildRegistration('registered', { method: 'wallet' });
    return [504];
  });

  await submitPayment();

  expect(await screen.findByRole('heading', { name: 'Registered' })).toBeOnTheScreen();
});

it('closes registration when the test starts before the payment', async () => {
  const { test } = renderDetail();
  mockApi.onPost('/registrations').reply(() => {
    Object.assign(test, buildCatalogTest({ startsInMin: -1 }));
    return [409, buildErrorBody('registration_closed')];
  });

  await submitPayment();

  expect(await screen.findByRole('heading', { name: 'Registration is closed' })).toBeOnTheScreen();
});

it('promises no refund for an expired checkout whose charge can still register the student', async () => {
  renderDetail({ startsInMin: -0.2, registration: buildRegistration('expired', { status: 'pending' }) });

  expect(await screen.findByText(/checking your card payment/)).toBeOnTheScreen();
  expect(screen.queryByText(/not registered/)).toBeNull();
});

it('asks the student to wait when the test starts during the checkout', async () => {
  const { test, services } = renderDetail();
  services.browser.openCheckout.mockImplementation(async () =>
    Object.assign(test, buildCatalogTest({ startsInMin: -0.1, registration: OPEN_CHECKOUT })),
  );

  await submitPayment();

  expect(await screen.findByRole('heading', { name: 'Checking your payment' })).toBeOnTheScreen();
});

it('offers reminders after registering', async () => {
  renderDetail({ balanceInr: 49, created: buildRegistration('registered', { method: 'wallet' }) });

  await submitPayment();

  expect(await screen.findByRole('button', { name: 'Remind me' })).toBeOnTheScreen();
});
