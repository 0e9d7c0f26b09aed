import { expect, test } from '@playwright/test';

import { advanceClock, createStaff, createStudent } from '../support/api.js';
import { createScheduledTest, SAMPLE_QUESTION_ROWS } from '../support/examPapers.js';
import { getVisibleText, openApp, openConsole } from '../support/pages.js';
import {
  failNextRefund,
  payWithTestCard,
  registerStudent,
  setChargeOutcome,
  startCheckout,
} from '../support/registrations.js';
import { signUpByEmail } from '../support/signIn.js';

async function openPaymentSheet(page) {
  const [paper, student] = await Promise.all([createScheduledTest(), createStudent()]);
  await openApp(page, student, `tests/${paper.id}`);
  await page.getByRole('button', { name: 'Pay and register' }).click();
  return { student, sheet: page.getByRole('dialog') };
}

test('acceptance 1: a new account sees only the tests of its exam', async ({ page }) => {
  await createScheduledTest({
    title: 'Chosen exam paper',
    exam: 'NEET',
    rows: SAMPLE_QUESTION_ROWS.slice(0, 1),
    startsInMin: 12,
  });
  await createScheduledTest({ title: 'Other exam paper', startsInMin: 12 });
  await signUpByEmail(page);

  await page.getByLabel('Display name').fill('Riya S.');
  await page.getByRole('radio', { name: /NEET/ }).click();
  await page.getByRole('button', { name: 'Show my tests' }).click();

  await expect(page.getByRole('heading', { name: 'NEET tests' })).toBeVisible();
  await expect(page.getByText('Chosen exam paper')).toBeVisible();
  await expect(page.getByText('Other exam paper')).toHaveCount(0);
});

test('acceptance 2: paying ₹49 with a test card shows Registered and a countdown', async ({ page }) => {
  const { sheet } = await openPaymentSheet(page);

  await payWithTestCard(page);

  await expect(sheet.getByRole('heading', { name: 'Registered' })).toBeVisible();
  await sheet.getByRole('button', { name: 'Done' }).click();
  await expect(sheet).toBeHidden();
  await expect(getVisibleText(page, 'Registered', { exact: true })).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(/Starts in5[0-9]:[0-9]{2}/);
});

test('a declined card can be retried, and only the retry is paid', async ({ page }) => {
  const { student, sheet } = await openPaymentSheet(page);

  await payWithTestCard(page, 'Declined');
  await expect(sheet.getByText('Your bank declined the card')).toBeVisible();
  await payWithTestCard(page);

  await expect(sheet.getByRole('heading', { name: 'Registered' })).toBeVisible();
  const { items } = await student.get('/payments');
  expect(items.map((payment) => payment.status)).toEqual(['succeeded', 'declined']);
});

test('a checkout that outlives the app still registers the student', async ({ page }) => {
  const [paper, student] = await Promise.all([createScheduledTest(), createStudent()]);
  const { paymentId } = await startCheckout(student, paper.id);
  await openApp(page, student, `tests/${paper.id}`);
  await expect(page.getByRole('button', { name: 'Finish payment' })).toBeVisible();

  await setChargeOutcome(paymentId, 'approve');

  await expect(getVisibleText(page, 'Registered', { exact: true })).toBeVisible();
});

test('the refund of a cancelled test reaches the receipt and the finance console', async ({ page }) => {
  const [paper, student] = await Promise.all([createScheduledTest(), createStudent()]);
  await registerStudent(student, paper.id);
  await paper.editor.post(`/staff/tests/${paper.id}/cancel`, { reason: 'The paper leaked' });
  await advanceClock(0);

  await openApp(page, student, `tests/${paper.id}`);
  await page.getByRole('button', { name: /Refunded/ }).click();
  await expect(getVisibleText(page, 'Refunded on')).toBeVisible();

  await openConsole(page, await createStaff('finance'), 'payments');
  await page.getByLabel('Search').fill(student.email);
  await expect(page.getByRole('row')).toHaveCount(2);
  await expect(page.getByRole('row', { name: student.email })).toContainText('Refunded');
});

test('finance retries a refund that the processor refused', async ({ page }) => {
  const [paper, student] = await Promise.all([createScheduledTest(), createStudent()]);
  const { paymentId } = await registerStudent(student, paper.id);
  await failNextRefund(paymentId);
  await paper.editor.post(`/staff/tests/${paper.id}/cancel`, { reason: 'The paper leaked' });
  await advanceClock(0);
  await openConsole(page, await createStaff('finance'), 'payments');
  const row = page.getByRole('row', { name: student.email });

  await row.getByRole('button', { name: 'Retry refund' }).click();

  await expect(row).not.toContainText('Refund failed');
  await advanceClock(0);
  await expect
    .poll(async () => (await student.get(`/payments/${paymentId}`)).refund.status)
    .toBe('succeeded');
});
