import { expect, test } from '@playwright/test';

import { expectNoSeriousAxeIssue } from '../support/accessibility.js';
import { createStaff } from '../support/api.js';
import { createScheduledTest } from '../support/examPapers.js';
import { clickButton, getVisibleText, openApp, openConsole } from '../support/pages.js';
import { createWinners } from '../support/wallet.js';

const INSTITUTION = 'Lakeside Academy';

async function createOffer(consolePage) {
  await clickButton(consolePage, 'New offer');
  await consolePage.getByLabel('Institution').fill(INSTITUTION);
  await consolePage.getByLabel('What the student gets').fill('A free crash course');
  await consolePage.getByLabel('Min. percentile').fill('30');
  await consolePage.getByLabel('Min. tests').fill('1');
  await consolePage.getByLabel('Seats').fill('1');
  await consolePage.getByLabel('Applications close').click();
  await clickButton(consolePage, 'Next month');
  await clickButton(consolePage, 'Next month');
  await clickButton(consolePage, /^20 /);
  await clickButton(consolePage, 'Confirm the closing time');
  await clickButton(consolePage, 'Save');
}

test('an offer is created, applied for and awarded, and the other applicant is declined', async ({
  page,
  context,
}) => {
  const [student, otherStudent] = await createWinners(2, 100);
  const consolePage = await context.newPage();
  await openConsole(consolePage, await createStaff('finance'), 'scholarships');
  await createOffer(consolePage);
  await consolePage.getByRole('link', { name: INSTITUTION }).waitFor();
  await expectNoSeriousAxeIssue(consolePage);

  await openApp(page, student, `tests/${(await createScheduledTest()).id}`);
  await clickButton(page, /Counts toward 1 scholarship.*From 30 percentile/);
  await clickButton(page, 'Apply');
  await clickButton(page, 'Send application');
  await getVisibleText(page, 'Applied', { exact: true }).waitFor();
  const [offer] = (await otherStudent.get('/scholarships')).items;
  await otherStudent.post(`/scholarships/${offer.id}/applications`);
  await openApp(page, student, 'notifications');

  await consolePage.getByRole('link', { name: INSTITUTION }).click();
  await consolePage.getByRole('row', { name: student.email }).waitFor();
  await expectNoSeriousAxeIssue(consolePage);
  await clickButton(consolePage.getByRole('row', { name: student.email }), 'Award');
  await clickButton(consolePage.getByRole('dialog'), 'Award');
  const otherRow = consolePage.getByRole('row', { name: otherStudent.email });
  await expect(otherRow.getByRole('button', { name: 'Award' })).toBeDisabled();
  await clickButton(consolePage, 'Decline the rest');
  await clickButton(consolePage, 'Decline all');
  await expect(otherRow).toContainText('Declined');

  await getVisibleText(page, INSTITUTION).click();
  await expect(page.getByRole('tab', { name: 'My applications' })).toHaveAttribute('aria-selected', 'true');
  await expect(getVisibleText(page, 'Awarded', { exact: true })).toBeVisible();
});
