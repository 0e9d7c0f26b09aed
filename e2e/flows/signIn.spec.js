import { expect, test } from '@playwright/test';

import { generateEmail, readLatestCode } from '../support/api.js';
import { openApp } from '../support/pages.js';

test('a code sent by SMTP signs a new student in and opens onboarding', async ({ page }) => {
  const email = generateEmail();
  await openApp(page, null);

  await page.getByRole('tab', { name: 'E-mail' }).click();
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('6-digit code').waitFor();
  await page.getByLabel('6-digit code').fill(await readLatestCode(email));

  await expect(page.getByRole('heading', { name: 'Set up your profile' })).toBeVisible();
});
