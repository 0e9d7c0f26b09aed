import { test } from '@playwright/test';

import { createStudent, signIn } from '../support/api.js';
import { openApp, openConsole } from '../support/pages.js';
import {
  captureConsolePage,
  captureQueryStates,
  captureScreenshot,
  captureVariants,
} from '../support/screenshots.js';

test('scholarships in the app', async ({ page, browser }) => {
  const student = await signIn('student@kasauti.example');
  await openApp(page, student, 'scholarships');
  await page.getByText('Sample College').waitFor();
  await captureVariants(page, 'scholarships/offers');
  await page.getByRole('button', { name: 'Apply' }).click();
  await captureScreenshot(page, 'scholarships/apply');
  await page.getByRole('button', { name: 'Send application' }).click();
  await page.getByRole('tab', { name: 'My applications' }).click();
  await page.getByText('Applied on').first().waitFor();
  await captureVariants(page, 'scholarships/applications');
  await captureQueryStates(browser, student, 'scholarships', 'scholarships/offers');

  await openApp(page, await createStudent(), 'scholarships?section=applications');
  await page.getByText('No applications yet').waitFor();
  await captureScreenshot(page, 'scholarships/applications.empty');
  await page.getByRole('button', { name: 'See open offers' }).click();
  await page.getByText('No result yet').first().waitFor();
  await captureScreenshot(page, 'scholarships/offers.new-student');
});

test('scholarships in the console', async ({ page }) => {
  await openConsole(page, await signIn('finance@kasauti.example'), 'scholarships');
  await page.getByText('Sample College').first().waitFor();
  await captureConsolePage(page, 'scholarships/console-offers');
  await page
    .getByRole('row', { name: /Sample Coaching Centre.*JEE/ })
    .getByRole('link')
    .click();
  await page.getByRole('button', { name: 'Award' }).first().click();
  await page.getByRole('dialog').getByRole('button', { name: 'Award' }).click();
  await page.getByText('1 of 25').waitFor();
  await captureConsolePage(page, 'scholarships/console-applicants');
  await page.getByRole('button', { name: 'Edit offer' }).click();
  await captureConsolePage(page, 'scholarships/console-offer-form');
});

test('awarded and declined applications', async ({ page }) => {
  const [student, reviewer] = await Promise.all([
    signIn('student@kasauti.example'),
    signIn('finance@kasauti.example'),
  ]);
  const { items } = await student.get('/scholarship-applications');
  const undecided = items.filter(({ status }) => status === 'applied');
  for (const [index, { id, offer }] of undecided.entries()) {
    await reviewer.post(
      `/staff/scholarships/${offer.id}/applications/${id}/${index === 0 ? 'decline' : 'award'}`,
    );
  }

  await openApp(page, student, 'scholarships?section=applications');
  await page.getByText('Declined').waitFor();
  await captureScreenshot(page, 'scholarships/applications.decided');
});
