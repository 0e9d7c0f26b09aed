import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildErrorBody, buildPage } from '../../tests/builders';
import { mockApi } from '../../tests/mockApi';
import { renderScreen } from '../../tests/renderWithProviders';
import { buildTransaction, buildWallet, buildWithdrawal } from '../../tests/walletBuilders';
import StatementsScreen from './StatementsScreen';
import TransactionScreen from './TransactionScreen';
import WalletScreen from './WalletScreen';
import WithdrawalDetailScreen from './WithdrawalDetailScreen';

const EVENT_TIME = '2027-01-11T06:00:00Z';

describe('WalletScreen', () => {
  function renderWallet(transactions, wallet) {
    mockApi.onGet('/wallet').reply(200, buildWallet(wallet));
    mockApi
      .onGet('/wallet/transactions')
      .reply(({ params }) => [200, buildPage(params.category ? [] : transactions)]);
    return renderScreen(WalletScreen);
  }

  it('shows the totals and opens an open withdrawal', async () => {
    const { onNavigate } = renderWallet([], { onHoldInr: 200, openWithdrawals: [buildWithdrawal()] });

    fireEvent.press(await screen.findByText('₹200 to HDFC Bank'));

    expect(screen.getByText('₹500 won in 2 tests · ₹200 on hold')).toBeOnTheScreen();
    expect(onNavigate).toHaveBeenCalledWith({
      name: 'WithdrawalDetail',
      params: { withdrawalId: 'withdrawal-1' },
    });
  });

  it('groups transactions by month', async () => {
    renderWallet([
      buildTransaction({ id: 3, type: 'reversal', amountInr: 49 }),
      buildTransaction({ id: 2, type: 'fee', amountInr: -49 }),
      buildTransaction({ id: 1, createdAt: '2026-12-15T06:00:00Z' }),
    ]);

    expect(await screen.findByText('December 2026')).toBeOnTheScreen();
    expect(screen.getAllByText('January 2027')).toHaveLength(1);
    expect(screen.getByText('Fee refunded')).toBeOnTheScreen();
    expect(screen.getByText('−₹49')).toBeOnTheScreen();
  });

  it('filters by category', async () => {
    renderWallet([buildTransaction()]);

    fireEvent.press(await screen.findByText('Prizes'));

    expect(await screen.findByText('No prizes yet')).toBeOnTheScreen();
  });

  it('lists past withdrawals with their status, and opens one', async () => {
    mockApi.onGet('/withdrawals').reply(200, buildPage([buildWithdrawal({ status: 'rejected' })]));
    const { onNavigate } = renderWallet([buildTransaction()]);
    fireEvent.press(await screen.findByText('Withdrawals'));

    fireEvent.press(await screen.findByText('Rejected'));

    expect(onNavigate).toHaveBeenCalledWith({
      name: 'WithdrawalDetail',
      params: { withdrawalId: 'withdrawal-1' },
    });
  });
});

describe('TransactionScreen', () => {
  it.each([
    [{}, 'View result', { name: 'ResultDetail', params: { attemptId: 'attempt-1' } }],
    [{ type: 'fee', attemptId: null }, 'View test', { name: 'TestDetail', params: { testId: 'test-1' } }],
    [
      { type: 'withdrawal', testId: null, withdrawalId: 'withdrawal-1' },
      'View withdrawal',
      { name: 'WithdrawalDetail', params: { withdrawalId: 'withdrawal-1' } },
    ],
  ])('links to its source (%#)', async (overrides, linkText, expectedRoute) => {
    mockApi
      .onGet('/wallet/transactions/1')
      .reply(200, buildTransaction({ balanceAfterInr: 0, ...overrides }));
    const { onNavigate } = renderScreen(TransactionScreen, { params: { transactionId: 1 } });

    fireEvent.press(await screen.findByText(linkText));

    expect(onNavigate).toHaveBeenCalledWith(expectedRoute);
  });
});

describe('StatementsScreen', () => {
  it('shares the statement of a year as a file', async () => {
    const totals = {
      openingBalanceInr: 0,
      prizesInr: 500,
      feesInr: 0,
      withdrawalsInr: 0,
      closingBalanceInr: 500,
    };
    const content = Uint8Array.from([0xef, 0xbb, 0xbf]);
    mockApi.onGet('/wallet/statements').reply(200, buildPage([{ financialYear: 2026, ...totals }]));
    mockApi.onGet('/wallet/statement').reply(200, content.buffer);
    const { services } = renderScreen(StatementsScreen);

    fireEvent.press(await screen.findByText('Share statement'));

    const expectedFile = { name: 'kasauti-statement-2026-27.csv', mimeType: 'text/csv', content };
    await waitFor(() => expect(services.sharing.shareFile).toHaveBeenCalledWith(expectedFile));
  });
});

describe('WithdrawalDetailScreen', () => {
  function renderDetail(withdrawal) {
    mockApi.onGet('/withdrawals/withdrawal-1').reply(() => [200, buildWithdrawal(withdrawal)]);
    renderScreen(WithdrawalDetailScreen, { params: { withdrawalId: 'withdrawal-1' } });
  }

  async function confirmCancellation() {
    fireEvent.press(await screen.findByText('Cancel request'));
    fireEvent.press(screen.getByText('Cancel withdrawal'));
  }

  it('acceptance 9: shows Rejected with the reason', async () => {
    renderDetail({ status: 'rejected', reason: 'Name does not match', reversedAt: EVENT_TIME });

    expect(await screen.findByText('Rejected')).toBeOnTheScreen();
    expect(screen.getByText('Reason: Name does not match')).toBeOnTheScreen();
    expect(screen.queryByText('Cancel request')).toBeNull();
  });

  it('shows the bank reference of a paid withdrawal', async () => {
    renderDetail({ status: 'paid', bankReference: 'HDFCN0001', approvedAt: EVENT_TIME, paidAt: EVENT_TIME });

    expect(await screen.findByText('HDFCN0001')).toBeOnTheScreen();
  });

  it('cancels a pending withdrawal after confirmation', async () => {
    const withdrawal = {};
    mockApi.onPost('/withdrawals/withdrawal-1/cancel').reply(() => {
      Object.assign(withdrawal, { status: 'cancelled', reversedAt: EVENT_TIME });
      return [200, buildWithdrawal(withdrawal)];
    });
    renderDetail(withdrawal);

    await confirmCancellation();

    expect(await screen.findByText('₹200 is back in your wallet.')).toBeOnTheScreen();
  });

  it('closes the dialog and says why when a reviewer decided before the cancellation', async () => {
    const withdrawal = {};
    mockApi.onPost('/withdrawals/withdrawal-1/cancel').reply(() => {
      Object.assign(withdrawal, { status: 'approved', approvedAt: EVENT_TIME });
      return [409, buildErrorBody('withdrawal_status_changed')];
    });
    renderDetail(withdrawal);

    await confirmCancellation();

    await waitFor(() => expect(screen.queryByText('Cancel withdrawal')).toBeNull());
    expect(await screen.findByText(/already been reviewed/)).toBeOnTheScreen();
  });
});
