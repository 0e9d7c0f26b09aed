import { callApi } from './api.js';

/** `outcome` is "approve" or "decline". */
export function setChargeOutcome(paymentId, outcome) {
  return callApi('POST', `/dev/payments/${paymentId}/outcome`, { outcome });
}

export function failNextRefund(paymentId) {
  return callApi('POST', `/dev/payments/${paymentId}/refund-failure`);
}

export function startCheckout(student, testId) {
  return student.post('/registrations', { testId, method: 'card' });
}

/** Registers through the API, with an approved card unless the test is free. */
export async function registerStudent(student, testId) {
  const registration = await startCheckout(student, testId);
  if (registration.status !== 'registered') await setChargeOutcome(registration.paymentId, 'approve');
  return registration;
}

/** Pays by card in the open Payment sheet. `cardName` is "Approved" or "Declined". */
export async function payWithTestCard(page, cardName = 'Approved') {
  await page.getByRole('radio', { name: /Debit or credit card/ }).click();
  const checkoutOpened = page.waitForEvent('popup');
  await page.getByRole('button', { name: /^Pay ₹/ }).click();
  const checkoutPage = await checkoutOpened;
  await checkoutPage.getByRole('radio', { name: cardName }).check();
  await Promise.all([checkoutPage.waitForEvent('close'), checkoutPage.getByRole('button').click()]);
}
