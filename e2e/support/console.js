import { expect } from '@playwright/test';

import { readLatestCode } from './api.js';
import { clickButton } from './pages.js';

/** Completes the console's sign-in form with the code that the server sends to `email`. */
export async function signInToConsole(page, email) {
  await page.getByLabel('E-mail address').fill(email);
  await clickButton(page, 'Send code');
  await page.getByLabel('6-digit code').waitFor();
  await page.getByLabel('6-digit code').fill(await readLatestCode(email));
  await clickButton(page, 'Sign in');
}

export async function waitForContent(page) {
  await page.getByRole('heading', { level: 1 }).waitFor();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await expect(page.getByText(/Could not load this|This no longer exists|Something went wrong/)).toHaveCount(
    0,
  );
}

/** Opens each page of the navigation, and calls `onPage` with its path once it has loaded. */
export async function visitNavigationPages(page, onPage) {
  const links = page.getByRole('navigation').getByRole('link');
  await links.first().waitFor();
  for (const link of await links.all()) {
    await link.click();
    await expect(link).toHaveAttribute('aria-current', 'page');
    await waitForContent(page);
    await onPage(await link.getAttribute('href'));
  }
}

/** Opens each tab of the current page, and calls `onTab` with its label once it has loaded. */
export async function visitTabs(page, onTab) {
  await waitForContent(page);
  for (const tab of await page.getByRole('tablist').first().getByRole('tab').all()) {
    await tab.click();
    await expect(tab).toHaveAttribute('aria-selected', 'true');
    await waitForContent(page);
    await onTab(await tab.innerText());
  }
}
