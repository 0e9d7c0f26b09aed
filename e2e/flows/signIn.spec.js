import { expect, test } from '@playwright/test';

import { signUpByEmail } from '../support/signIn.js';

test('a code sent by SMTP signs a new student in and opens onboarding', async ({ page }) => {
  await signUpByEmail(page);

  await expect(page.getByRole('heading', { name: 'Set up your profile' })).toBeVisible();
});
