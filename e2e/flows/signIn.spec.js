import { expect, test } from '@playwright/test';

import { createStudent } from '../support/api.js';
import { clickButton, getVisibleText, openApp } from '../support/pages.js';
import { signUpByEmail } from '../support/signIn.js';

test('a code sent by SMTP signs a new student in and opens onboarding', async ({ page }) => {
  await signUpByEmail(page);

  await expect(page.getByRole('heading', { name: 'Set up your profile' })).toBeVisible();
});

test('signing out revokes the token and leaves no account data in the browser', async ({ page }) => {
  const student = await createStudent();
  await openApp(page, student, 'profile');

  await getVisibleText(page, 'Sign out').click();
  await clickButton(page, 'Sign out');

  await expect(page.getByLabel('Mobile number')).toBeVisible();
  await expect.poll(() => student.get('/me').catch((error) => error.message)).toContain('unauthenticated');
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(student.email);
});

test('a session that was revoked elsewhere returns to sign-in with an explanation', async ({ page }) => {
  const student = await createStudent();
  await openApp(page, student, 'profile');
  await getVisibleText(page, student.email).waitFor();

  await student.post('/auth/sign-out');

  await expect(page.getByText('You were signed out')).toBeVisible();
  await expect(page.getByLabel('Mobile number')).toBeVisible();
});
