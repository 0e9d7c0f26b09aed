import { test } from '@playwright/test';

import { readLatestCode } from '../support/api.js';
import { openApp } from '../support/pages.js';
import { captureScreenshot, captureVariants } from '../support/screenshots.js';

test('sign-in and onboarding', async ({ page }) => {
  await openApp(page, null);
  await page.getByLabel('Mobile number').waitFor();
  await captureVariants(page, 'account/sign-in');

  await page.getByLabel('Mobile number').fill('98765 43210');
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('6-digit code').fill('482');
  await captureVariants(page, 'account/code');
  await page.getByLabel('6-digit code').fill('000000');
  await page.getByText('That code is not right').waitFor();
  await captureScreenshot(page, 'account/code.error');

  await page.getByLabel('6-digit code').fill(await readLatestCode('+919876543210'));
  await page.getByLabel('Display name').fill('Riya S.');
  await page.getByRole('radio', { name: /JEE/ }).click();
  await captureVariants(page, 'account/onboarding');
});
