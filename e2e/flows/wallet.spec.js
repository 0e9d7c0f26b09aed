import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { expectNoSeriousAxeIssue } from '../support/accessibility.js';
import { advanceClock, createStaff, readLatestCode } from '../support/api.js';
import { clickButton, getVisibleText, openApp, openConsole } from '../support/pages.js';
import {
  BANK_DESTINATION,
  createWinners,
  payWithdrawal,
  returnWithdrawal,
  fillBankFields,
  uploadResultFile,
} from '../support/wallet.js';

const DAY_SEC = 86_400;

let winners;

test.beforeAll(async () => {
  winners = await createWinners(4, 300);
});

async function readDownload(page, buttonName) {
  const [download] = await Promise.all([page.waitForEvent('download'), clickButton(page, buttonName)]);
  return readFile(await download.path(), 'utf8');
}

test('acceptance 8: an amount above the balance is blocked', async ({ page }) => {
  await openApp(page, winners.pop(), 'wallet');
  await clickButton(page, 'Withdraw');
  await page.getByLabel('Amount').fill('400');
  await fillBankFields(page);
  await clickButton(page, 'Review request');

  await expect(page.getByText('Amount exceeds balance')).toBeVisible();
  await expect(page.getByText('Check your request')).toBeHidden();
});

test('acceptance 9: a rejection restores the balance and shows its reason', async ({ page, context }) => {
  const student = winners.pop();
  await openApp(page, student, 'wallet');
  await clickButton(page, 'Withdraw');
  await page.getByRole('radio', { name: 'All' }).click();
  await fillBankFields(page, { ...BANK_DESTINATION, ifsc: 'hdfc 0001234' });
  await clickButton(page, 'Review request');
  await clickButton(page, 'Withdraw ₹300');
  await expect(page.getByRole('button', { name: 'Cancel request' })).toBeVisible();
  const [{ reference }] = (await student.get('/withdrawals')).items;

  const consolePage = await context.newPage();
  await openConsole(consolePage, await createStaff('finance'), 'withdrawals');
  const row = consolePage.getByRole('row', { name: reference });
  await row.waitFor();
  await expectNoSeriousAxeIssue(consolePage);
  await clickButton(row, 'Review');
  await clickButton(consolePage, 'Reject');
  await consolePage.getByLabel('Reason').fill('The name does not match the account');
  await clickButton(consolePage, 'Reject');
  await expect(row).toBeHidden();

  await expect(getVisibleText(page, 'Rejected', { exact: true })).toBeVisible();
  await expect(page.getByText('The name does not match the account')).toBeVisible();
  await openApp(page, student, 'wallet');
  await expect(getVisibleText(page, '₹300', { exact: true })).toBeVisible();
});

test('a withdrawal is approved, exported, paid and listed in the statement', async ({ page }) => {
  const student = winners.pop();
  const { id, reference } = await student.post('/withdrawals', { amountInr: 200, ...BANK_DESTINATION });

  await openConsole(page, await createStaff('finance'), 'withdrawals');
  await page.getByLabel(`Select ${reference}`).check();
  await clickButton(page, 'Approve selected');
  await clickButton(page, 'Approve');
  await page.getByText('1 request approved.').waitFor();
  await page.getByRole('link', { name: 'Payout batches' }).click();
  await clickButton(page, 'Create batch');
  await clickButton(page, 'Lock requests');
  expect(await readDownload(page, 'Export CSV')).toContain(
    `${reference},200,Bank,HDFC Bank,Riya Sharma,0012`,
  );
  await page.getByText('would pay these students twice').waitFor();
  await expectNoSeriousAxeIssue(page);
  await clickButton(page, 'Export XLSX');
  expect(await readDownload(page, 'Export again')).toMatch(/^PK/);
  await clickButton(page, 'Import results');
  await uploadResultFile(page, `${reference},Paid,HDFCN0001,`);
  await clickButton(page, 'Record results');
  await expect(page.getByRole('row', { name: reference })).toContainText('HDFCN0001');
  await page.getByRole('link', { name: 'Reconciliation' }).click();
  await expect(page.getByText('Every record matches')).toBeVisible();

  await page.setViewportSize({ width: 390, height: 844 });
  await openApp(page, student, `withdrawals/${id}`);
  await expect(page.getByText('HDFCN0001')).toBeVisible();
  await openApp(page, student, 'wallet/statements');
  expect(await readDownload(page, 'Share statement')).toContain('Withdrawal,HDFC Bank,-200,100');
});

test('a new destination needs a code a day after sign-in, and the request can be cancelled', async ({
  page,
}) => {
  const student = winners.pop();
  await advanceClock(DAY_SEC);

  await openApp(page, student, 'wallet/withdraw');
  await page.getByRole('radio', { name: '₹100' }).click();
  await page.getByRole('tab', { name: 'Mobile wallet' }).click();
  await page.getByRole('radio', { name: 'Paytm' }).click();
  await page.getByLabel('Mobile number').fill('98765 43210');
  await clickButton(page, 'Review request');
  await clickButton(page, 'Withdraw ₹100');
  await page.getByLabel('6-digit code').waitFor();
  await page.getByLabel('6-digit code').fill(await readLatestCode(student.email));
  await clickButton(page, 'Withdraw ₹100');
  await clickButton(page, 'Cancel request');
  await clickButton(page, 'Cancel withdrawal');

  await expect(page.getByText('₹100 is back in your wallet.')).toBeVisible();
  expect((await student.get('/wallet')).balanceInr).toBe(300);
});

test('a balance of ₹51 is withdrawn, the account deleted, and the returned payout paid again', async ({
  page,
}) => {
  const [student] = await createWinners(1, 51);
  const reviewer = await createStaff('finance');
  await openApp(page, student, 'profile/delete');
  await clickButton(page, /₹51 is in your wallet/);
  await fillBankFields(page);
  await clickButton(page, 'Review request');
  await clickButton(page, 'Withdraw ₹51');
  await page.getByRole('button', { name: 'Cancel request' }).waitFor();
  const withdrawal = await payWithdrawal(reviewer, (await student.get('/withdrawals')).items[0]);
  await clickButton(page, 'Continue to delete account');
  await clickButton(page, 'Delete my account');
  await clickButton(page, 'Delete');
  await expect(page.getByRole('button', { name: 'Send code' })).toBeVisible();

  await returnWithdrawal(reviewer, withdrawal);
  await openConsole(page, reviewer, 'withdrawals');
  await page.getByLabel('Request number').fill(withdrawal.reference);
  await clickButton(page.getByRole('row', { name: withdrawal.reference }), 'Open');
  await clickButton(page, 'Pay again');
  await page.getByLabel('Account number').fill('9876 5432 1000');
  await page.getByLabel('IFSC').fill('sbin0001234');
  await clickButton(page, 'Create request');
  await page.getByRole('radiogroup').getByText('Pending').click();

  await expect(page.getByRole('row', { name: '987654321000' })).toContainText('Entered by staff');
  expect((await reviewer.get('/staff/reconciliation')).isBalanced).toBe(true);
});

test('the finance reports have no serious accessibility issue', async ({ page }) => {
  const reviewer = await createStaff('finance');
  for (const path of ['payout-batches', 'reconciliation', 'winnings']) {
    await openConsole(page, reviewer, path);
    await page.getByRole('heading', { level: 1 }).waitFor();
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeHidden();
    await expectNoSeriousAxeIssue(page);
  }
});
