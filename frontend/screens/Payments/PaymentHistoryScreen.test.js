import { screen, userEvent } from '@testing-library/react-native';

import { buildPage } from '../../tests/builders';
import { buildPayment, buildRefund } from '../../tests/catalogBuilders';
import { mockApi } from '../../tests/mockApi';
import { renderScreen } from '../../tests/renderWithProviders';
import PaymentHistoryScreen from './PaymentHistoryScreen';
import PaymentReceiptScreen from './PaymentReceiptScreen';

function renderReceipt(overrides) {
  mockApi.onGet('/payments/payment-1').reply(200, buildPayment(overrides));
  return renderScreen(PaymentReceiptScreen, { params: { paymentId: 'payment-1' } });
}

it('opens the receipt of a listed payment', async () => {
  const refundedPayment = buildPayment({ id: 'payment-2', refund: buildRefund({ status: 'failed' }) });
  mockApi.onGet('/payments').reply(200, buildPage([buildPayment(), refundedPayment]));
  const { onNavigate } = renderScreen(PaymentHistoryScreen);

  await userEvent.press(await screen.findByText('Refund delayed'));

  expect(onNavigate).toHaveBeenCalledWith({ name: 'PaymentReceipt', params: { paymentId: 'payment-2' } });
});

it('shows an empty history', async () => {
  mockApi.onGet('/payments').reply(200, buildPage([]));
  renderScreen(PaymentHistoryScreen);

  expect(await screen.findByText('No payments yet')).toBeOnTheScreen();
});

it('shares a receipt that includes its refund', async () => {
  const { services } = renderReceipt({ refund: buildRefund() });

  await userEvent.press(await screen.findByRole('button', { name: 'Share receipt' }));

  expect(screen.getByText('Test cancelled')).toBeOnTheScreen();
  expect(services.sharing.shareView.mock.calls[0][0].current).not.toBeNull();
});

it('offers no receipt to share for a declined payment', async () => {
  renderReceipt({ status: 'declined' });

  expect(await screen.findByText('Your bank declined this payment.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share receipt' })).toBeNull();
});
