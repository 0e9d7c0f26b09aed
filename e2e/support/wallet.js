import { advanceClockTo, createStudent } from './api.js';
import { createScheduledTest } from './examPapers.js';

export const BANK_DESTINATION = {
  destType: 'bank',
  accountNumber: '001234567894821',
  ifsc: 'HDFC0001234',
  holderName: 'Riya Sharma',
};

/** Returns `count` new students who have each won `prizeInr` in one published test. */
export async function createWinners(count, prizeInr) {
  const test = await createScheduledTest({ feeInr: 0, prizeBands: [{ minPercentile: 1, prizeInr }] });
  const students = await Promise.all(Array.from({ length: count + 1 }, () => createStudent()));
  for (const student of students) await student.post('/registrations', { testId: test.id });
  await advanceClockTo(test.startAt, 1);

  const [{ id: questionId, correctIndex }] = test.questions;
  const answers = {
    [questionId]: { choice: correctIndex, marked: false, timeSpentSec: 5, sequenceNumber: 1 },
  };
  const winners = students.slice(0, count);
  for (const student of students) {
    const attempt = await student.post('/attempts', { testId: test.id });
    await student.post(`/attempts/${attempt.id}/submit`, {
      answers: winners.includes(student) ? answers : {},
    });
  }
  await advanceClockTo(test.resultsAt, 1);
  return winners;
}

function enterPayoutResult(reviewer, { id, batchId }, result) {
  return reviewer.post(`/staff/payout-batches/${batchId}/withdrawals/${id}/result`, result);
}

/** Approves, batches and pays a pending withdrawal, and returns it as finance sees it. */
export async function payWithdrawal(reviewer, { id }) {
  await reviewer.post(`/staff/withdrawals/${id}/approve`);
  const batch = await reviewer.post('/staff/payout-batches', {});
  return enterPayoutResult(reviewer, { id, batchId: batch.id }, { status: 'paid', bankReference: 'UTR0001' });
}

export function returnWithdrawal(reviewer, paidWithdrawal) {
  return enterPayoutResult(reviewer, paidWithdrawal, {
    status: 'returned',
    reason: 'The account is closed.',
  });
}

export async function fillBankFields(page, { accountNumber, ifsc, holderName } = BANK_DESTINATION) {
  await page.getByLabel('Account number', { exact: true }).fill(accountNumber);
  await page.getByLabel('Re-enter account number').fill(accountNumber);
  await page.getByLabel('IFSC').fill(ifsc);
  await page.getByLabel('Account holder').fill(holderName);
}

export function uploadResultFile(page, ...rows) {
  const buffer = Buffer.from(['Reference,Status,UTR,Reason', ...rows].join('\n'));
  return page
    .locator('input[type=file]')
    .setInputFiles({ name: 'results.csv', mimeType: 'text/csv', buffer });
}
