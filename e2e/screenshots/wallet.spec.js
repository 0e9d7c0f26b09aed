import { test } from '@playwright/test';

import { createStaff, createStudent, signIn } from '../support/api.js';
import { clickButton, getVisibleText, openApp, openConsole } from '../support/pages.js';
import {
  captureConsolePage,
  captureQueryStates,
  captureScreenshot,
  captureVariants,
} from '../support/screenshots.js';
import {
  BANK_DESTINATION,
  createWinners,
  fillBankFields,
  payWithdrawal,
  returnWithdrawal,
  uploadResultFile,
} from '../support/wallet.js';

const DEMO_STUDENT_EMAIL = 'student@kasauti.example';

async function openScreen(page, user, path, expectedText) {
  await openApp(page, user, path);
  await getVisibleText(page, expectedText).first().waitFor();
}

test('withdrawal form, detail and wallet', async ({ page }) => {
  const student = await signIn(DEMO_STUDENT_EMAIL);
  await openScreen(page, student, 'wallet/withdraw', 'Send to');
  await page.getByRole('radio', { name: '₹500' }).click();
  await captureVariants(page, 'wallet/withdraw');
  await page.getByRole('radio', { name: 'Another account or wallet' }).click();
  await page.getByLabel('Amount').fill('40000');
  await clickButton(page, 'Review request');
  await captureScreenshot(page, 'wallet/withdraw.errors');
  await page.getByRole('radio', { name: '₹1,000' }).click();
  await page.getByRole('tab', { name: 'Mobile wallet' }).click();
  await captureScreenshot(page, 'wallet/withdraw.mobile-wallet');
  await page.getByRole('tab', { name: 'Bank account' }).click();
  await fillBankFields(page);
  await captureScreenshot(page, 'wallet/withdraw.bank');
  await clickButton(page, 'Review request');
  await captureVariants(page, 'wallet/review');

  const confirmationRequired = { status: 403, json: { code: 'confirmation_required' } };
  await page.route('**/withdrawals', (route) => route.fulfill(confirmationRequired), { times: 1 });
  await clickButton(page, 'Withdraw ₹1,000');
  await page.getByLabel('6-digit code').fill('482913');
  await captureScreenshot(page, 'wallet/review.code');
  await clickButton(page, 'Withdraw ₹1,000');
  await getVisibleText(page, 'Cancel request').waitFor();
  await captureVariants(page, 'wallet/withdrawal.pending');
  await clickButton(page, 'Cancel request');
  await captureScreenshot(page, 'wallet/withdrawal.cancel');

  await openScreen(page, student, 'wallet', 'Prize');
  await captureVariants(page, 'wallet/wallet');
  await clickButton(page, 'Withdraw');
  await captureScreenshot(page, 'wallet/withdraw.pending');

  const [pending, paid] = (await student.get('/withdrawals')).items;
  const reviewer = await createStaff('finance');
  await reviewer.post(`/staff/withdrawals/${pending.id}/reject`, {
    reason: 'The account holder’s name does not match yours.',
  });
  await openScreen(page, student, `withdrawals/${pending.id}`, 'Reason');
  await captureVariants(page, 'wallet/withdrawal.rejected');
  await openScreen(page, student, `withdrawals/${paid.id}`, 'Bank reference');
  await captureScreenshot(page, 'wallet/withdrawal.paid');

  await openScreen(page, student, 'wallet', 'Withdrawal reversed');
  await page.getByRole('tab', { name: 'Fees' }).click();
  await captureScreenshot(page, 'wallet/wallet.fees');
  await page.getByRole('tab', { name: 'Withdrawals' }).click();
  await getVisibleText(page, 'Rejected').waitFor();
  await captureVariants(page, 'wallet/wallet.withdrawals');
  await clickButton(page, /Rejected/);
  await clickButton(page, 'Make a new request');
  await page.getByRole('radio', { name: /did not go through/ }).click();
  await captureVariants(page, 'wallet/withdraw.failed-account');
  await clickButton(page, 'Remove the selected account');
  await captureScreenshot(page, 'wallet/withdraw.remove-account');
});

test('transaction, statements and empty states', async ({ page }) => {
  const student = await signIn(DEMO_STUDENT_EMAIL);
  const [prize] = (await student.get('/wallet/transactions?category=prizes')).items;
  await openScreen(page, student, `wallet/transactions/${prize.id}`, 'Balance after');
  await captureVariants(page, 'wallet/transaction');
  await openScreen(page, student, 'wallet/statements', 'Opening balance');
  await captureVariants(page, 'wallet/statements');

  await openScreen(page, await createStudent(), 'wallet', 'No transactions yet');
  await captureScreenshot(page, 'wallet/wallet.empty');
  await clickButton(page, 'Withdraw');
  await captureScreenshot(page, 'wallet/withdraw.below-minimum');
});

test('loading, error and offline states', async ({ browser }) => {
  const student = await signIn(DEMO_STUDENT_EMAIL);
  const [withdrawal] = (await student.get('/withdrawals')).items;
  const [transaction] = (await student.get('/wallet/transactions')).items;
  const paths = {
    wallet: 'wallet',
    withdraw: 'wallet/withdraw',
    withdrawal: `withdrawals/${withdrawal.id}`,
    transaction: `wallet/transactions/${transaction.id}`,
    statements: 'wallet/statements',
  };
  await Promise.all(
    Object.entries(paths).map(([name, path]) => captureQueryStates(browser, student, path, `wallet/${name}`)),
  );
});

test('finance console', async ({ page }) => {
  const reviewer = await signIn('finance@kasauti.example');
  await openConsole(page, reviewer, 'withdrawals');
  const flaggedRow = page.getByRole('row', { name: 'Shared account' }).first();
  await flaggedRow.getByRole('checkbox').check();
  await captureConsolePage(page, 'finance/withdrawals');
  await flaggedRow.getByRole('button', { name: 'Review' }).click();
  await page.getByText('Prize history').waitFor();
  await captureConsolePage(page, 'finance/withdrawal');
  await clickButton(page, 'Reject');
  await captureConsolePage(page, 'finance/reject');

  await openConsole(page, reviewer, 'payout-batches');
  await page.getByText('Settled').waitFor();
  await captureConsolePage(page, 'finance/batches');
  await page.getByRole('link', { name: 'Batch 2' }).click();
  await page.getByText('Enter result').first().waitFor();
  await captureConsolePage(page, 'finance/batch');
  await clickButton(page.getByRole('row').nth(1), 'Enter result');
  await captureConsolePage(page, 'finance/result');
  await clickButton(page, 'Back');

  const [first, second] = (await reviewer.get('/staff/withdrawals?batchId=2')).items;
  await clickButton(page, 'Import results');
  await uploadResultFile(page, `${first.reference},Paid,,`, 'KW00009999,Paid,N0002,');
  await page.getByText('not in this batch').waitFor();
  await captureConsolePage(page, 'finance/import.errors');
  await uploadResultFile(
    page,
    `${first.reference},Paid,N0001,`,
    `${second.reference},Failed,,Account closed`,
  );
  await page.getByText('Marked paid').waitFor();
  await captureConsolePage(page, 'finance/import');

  for (const [path, expectedText] of [
    ['reconciliation', 'Wallet liability'],
    ['winnings', 'Largest prize'],
  ]) {
    await openConsole(page, reviewer, path);
    await page.getByText(expectedText).waitFor();
    await captureConsolePage(page, `finance/${path}`);
  }
});

test('closing withdrawal and its reissue', async ({ page }) => {
  const [student] = await createWinners(1, 51);
  const reviewer = await createStaff('finance');
  await openScreen(page, student, 'wallet/withdraw?isClosingAccount=true', 'whole balance');
  await captureVariants(page, 'wallet/withdraw.closing');
  const request = await student.post('/me/closing-withdrawal', { amountInr: 51, ...BANK_DESTINATION });
  const withdrawal = await payWithdrawal(reviewer, request);
  await openScreen(page, student, `withdrawals/${withdrawal.id}`, 'Bank reference');
  await captureScreenshot(page, 'wallet/withdrawal.closing');
  await student.delete('/me');
  await returnWithdrawal(reviewer, withdrawal);

  await openConsole(page, reviewer, 'withdrawals');
  await page.getByLabel('Request number').fill(withdrawal.reference);
  await clickButton(page.getByRole('row', { name: withdrawal.reference }), 'Open');
  await page.getByText('is still owed').waitFor();
  await captureConsolePage(page, 'finance/withdrawal.deleted-account');
  await clickButton(page, 'Pay again');
  await clickButton(page, 'Create request');
  await captureConsolePage(page, 'finance/reissue');
});

test('large amounts and a returned withdrawal', async ({ page }) => {
  const [student] = await createWinners(1, 120_000);
  const reviewer = await createStaff('finance');
  const destination = { ...BANK_DESTINATION, ifsc: 'SBIN0001234' };
  const request = await student.post('/withdrawals', { amountInr: 110_000, ...destination });
  await reviewer.post(`/staff/withdrawals/${request.id}/approve`);
  await openScreen(page, student, 'wallet', 'Prize');
  await captureVariants(page, 'wallet/wallet.large-amounts');

  await returnWithdrawal(reviewer, await payWithdrawal(reviewer, request));
  await openScreen(page, student, `withdrawals/${request.id}`, 'Returned by the bank');
  await captureScreenshot(page, 'wallet/withdrawal.returned');
});
