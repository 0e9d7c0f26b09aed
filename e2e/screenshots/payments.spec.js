import { test } from '@playwright/test';

import { advanceClock, advanceClockTo, createStudent, signIn } from '../support/api.js';
import { createScheduledTest } from '../support/examPapers.js';
import { getVisibleText, openApp, openConsole } from '../support/pages.js';
import {
  failNextRefund,
  payWithTestCard,
  registerStudent,
  setChargeOutcome,
  startCheckout,
} from '../support/registrations.js';
import {
  captureConsolePage,
  captureQueryStates,
  captureScreenshot,
  captureVariants,
} from '../support/screenshots.js';

async function captureWhenVisible(page, text, name, capture = captureScreenshot) {
  await getVisibleText(page, text).last().waitFor();
  await capture(page, `payments/${name}`);
}

test('wallet payment', async ({ page }) => {
  const student = await signIn('student@kasauti.example');
  const { items } = await student.get('/tests');
  const paper = items.findLast((item) => !item.registration && item.feeInr > 0);
  await openApp(page, student, `tests/${paper.id}`);
  await page.getByRole('button', { name: 'Pay and register' }).click();
  await captureWhenVisible(page, 'Wallet balance', 'sheet', captureVariants);

  await page.route('**/registrations', (route) => route.abort(), { times: 1 });
  await page.getByRole('button', { name: /^Pay ₹/ }).click();
  await captureWhenVisible(page, 'Cannot reach Kasauti', 'sheet.error');
  await page.getByRole('button', { name: /^Pay ₹/ }).click();
  await captureWhenVisible(page, 'paid from your wallet', 'sheet.registered.wallet');

  await openApp(page, student, 'payments');
  await captureWhenVisible(page, 'Wallet', 'history.paid');
  await page.getByRole('button', { name: paper.title }).click();
  await captureWhenVisible(page, 'Payment ID', 'receipt.wallet');
});

test('free test', async ({ page }) => {
  const [paper, student] = await Promise.all([createScheduledTest({ feeInr: 0 }), createStudent()]);
  await openApp(page, student, `tests/${paper.id}`);
  await page.getByRole('button', { name: 'Register for free' }).click();
  await captureWhenVisible(page, 'Confirm registration', 'sheet.free');
});

test('card payment', async ({ page }) => {
  const [paper, student] = await Promise.all([createScheduledTest({ startsInMin: 9 }), createStudent()]);
  await openApp(page, student, 'payments');
  await captureWhenVisible(page, 'No payments yet', 'history.empty');

  await openApp(page, student, `tests/${paper.id}`);
  await page.getByRole('button', { name: 'Pay and register' }).click();
  await payWithTestCard(page, 'Declined');
  await captureWhenVisible(page, 'Pay ₹49', 'sheet.declined');

  const checkoutOpened = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Pay ₹49' }).click();
  const checkoutPage = await checkoutOpened;
  await captureWhenVisible(checkoutPage, 'Choose a test card', 'checkout');
  await captureWhenVisible(page, 'Waiting for your payment', 'sheet.waiting');
  await checkoutPage.close();
  await captureWhenVisible(page, 'Continue payment', 'sheet.unfinished');

  await setChargeOutcome((await student.get('/payments')).items[0].id, 'approve');
  await captureWhenVisible(page, 'paid by card', 'sheet.registered', captureVariants);
});

test('a test that starts during the checkout', async ({ page }) => {
  const [paper, student] = await Promise.all([createScheduledTest({ startsInMin: 9 }), createStudent()]);
  await startCheckout(student, paper.id);
  const pendingTest = await student.get(`/tests/${paper.id}`);
  // The processor's report is delayed, so the app keeps seeing the pending payment.
  await page.route(`**/tests/${paper.id}`, (route) =>
    route.request().resourceType() === 'document' ? route.fallback() : route.fulfill({ json: pendingTest }),
  );
  await advanceClockTo(paper.startAt, -10);
  await openApp(page, student, `tests/${paper.id}`);
  await page.getByRole('button', { name: 'Finish payment' }).click();
  await captureWhenVisible(page, 'We are checking', 'sheet.checking');
});

test('expiry, refunds, receipts and the finance console', async ({ page, browser }) => {
  const student = await createStudent();
  const latePaper = await createScheduledTest({ title: 'Mechanics Sprint', startsInMin: 30 });
  const cancelledPaper = await createScheduledTest({ title: 'Organic Chemistry Sprint' });
  await failNextRefund((await registerStudent(student, cancelledPaper.id)).paymentId);
  await cancelledPaper.editor.post(`/staff/tests/${cancelledPaper.id}/cancel`, {
    reason: 'A power cut at our data centre.',
  });
  const { paymentId } = await startCheckout(student, latePaper.id);
  await advanceClock(16 * 60);
  await openApp(page, student, `tests/${latePaper.id}`);
  await captureWhenVisible(page, 'payment timed out', 'test-detail.expired');

  await setChargeOutcome(paymentId, 'approve');
  await advanceClockTo(latePaper.startAt, -15);
  await openApp(page, student, `tests/${latePaper.id}`);
  await page.getByRole('button', { name: 'Pay and register' }).click();
  await captureWhenVisible(page, 'Wallet balance', 'sheet.refunded');
  await captureWhenVisible(page, 'Registration is closed', 'sheet.closed');

  await openApp(page, student, `tests/${cancelledPaper.id}`);
  await captureWhenVisible(page, 'This test was cancelled', 'test-detail.cancelled');
  await openApp(page, student, 'payments');
  await captureWhenVisible(page, 'Refund delayed', 'history', captureVariants);
  await openApp(page, student, `payments/${paymentId}`);
  await captureWhenVisible(page, 'Refunded on', 'receipt', captureVariants);
  await captureQueryStates(browser, student, 'payments', 'payments/history');
  await captureQueryStates(browser, student, `payments/${paymentId}`, 'payments/receipt');

  await openConsole(page, await signIn('finance@kasauti.example'), 'payments');
  await captureWhenVisible(page, 'Retry refund', 'console-payments', captureConsolePage);
  await page.getByRole('button', { name: 'Show failed refunds' }).click();
  await captureWhenVisible(page, 'Retry refund', 'console-refunds', captureConsolePage);
});
