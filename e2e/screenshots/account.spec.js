import { test } from '@playwright/test';

import { createStaff, createStudent, readLatestCode, signIn } from '../support/api.js';
import { clickButton, getVisibleText, openApp, openConsole } from '../support/pages.js';
import {
  captureConsolePage,
  captureQueryStates,
  captureScreenshot,
  captureVariants,
} from '../support/screenshots.js';

test('sign-in and onboarding', async ({ page }) => {
  await openApp(page, null);
  await page.getByLabel('Mobile number').waitFor();
  await captureVariants(page, 'account/sign-in');

  await page.getByLabel('Mobile number').fill('12345');
  await clickButton(page, 'Send code');
  await captureScreenshot(page, 'account/sign-in.invalid');

  await page.getByLabel('Mobile number').fill('98765 43210');
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('6-digit code').fill('482');
  await captureVariants(page, 'account/code');
  await page.getByLabel('6-digit code').fill('000000');
  await page.getByText('That code is not right').waitFor();
  await captureScreenshot(page, 'account/code.error');

  await page.getByLabel('6-digit code').fill(await readLatestCode('+919876543210'));
  await clickButton(page, 'Show my tests');
  await captureScreenshot(page, 'account/onboarding.invalid');
  await page.getByLabel('Display name').fill('Riya S.');
  await page.getByRole('radio', { name: /JEE/ }).click();
  await captureVariants(page, 'account/onboarding');
});

test('profile', async ({ page, browser }) => {
  const student = await signIn('student@kasauti.example');
  const screens = [
    ['profile', 'profile', 'Prizes and withdrawals'],
    ['edit', 'profile/edit', 'Engineering entrance'],
    ['preferences', 'profile/preferences', 'Show my name on leaderboards'],
    ['rules', 'rules', 'During the test'],
    ['delete', 'profile/delete', 'What happens'],
  ];
  for (const [name, path, expectedText] of screens) {
    await openApp(page, student, path);
    await page.getByText(expectedText).waitFor();
    await captureVariants(page, `account/${name}`);
  }
  await captureQueryStates(browser, student, 'profile/delete', 'account/delete');
});

test('dialogs', async ({ page }) => {
  await openApp(page, await createStudent({ displayName: 'Venkatalakshmi Subramaniam' }), 'profile');
  await clickButton(page, 'Edit profile');
  await page.getByRole('radio', { name: /UPSC/ }).click();
  await captureScreenshot(page, 'account/edit.upsc');
  await clickButton(page, 'Back');
  await captureScreenshot(page, 'account/edit.discard');
  await clickButton(page, 'Discard');

  await getVisibleText(page, 'Sign out').click();
  await captureVariants(page, 'account/sign-out');
  await clickButton(page, 'Cancel');

  await getVisibleText(page, 'Delete account').click();
  await clickButton(page, 'Delete my account');
  await captureScreenshot(page, 'account/delete.confirm');
  await clickButton(page, 'Delete');
  await page.getByLabel('Mobile number').waitFor();
  await captureScreenshot(page, 'account/delete.done');
});

test('console shell', async ({ page }) => {
  await openConsole(page, null);
  await page.getByLabel('E-mail address').waitFor();
  await captureConsolePage(page, 'account/console-sign-in');

  await openConsole(page, await createStaff('admin', 'editor', 'finance'));
  await page.getByText('Needs attention').waitFor();
  await captureConsolePage(page, 'account/console-overview');
  await page.getByRole('navigation').getByText('Staff accounts').click();
  await page
    .getByRole('row', { name: /Sample Expert/ })
    .getByRole('button')
    .click();
  await captureConsolePage(page, 'account/console-staff-form');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('navigation').getByText('Audit log').click();
  await page.getByText('Save staff account').waitFor();
  await captureConsolePage(page, 'account/console-audit-log');
});
