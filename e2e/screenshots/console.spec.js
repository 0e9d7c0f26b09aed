import { test } from '@playwright/test';

import { createStaff } from '../support/api.js';
import { visitNavigationPages, visitTabs } from '../support/console.js';
import { createScheduledTest } from '../support/examPapers.js';
import { openConsole } from '../support/pages.js';
import { captureConsolePage } from '../support/screenshots.js';

async function openDarkConsole(page, user, path) {
  await openConsole(page, user, path);
  await page.emulateMedia({ colorScheme: 'dark' });
}

test('every page of the navigation in dark mode', async ({ page }) => {
  // Seeding writes no audit entry.
  await createScheduledTest();
  await openDarkConsole(page, await createStaff('admin', 'editor', 'finance'));

  await visitNavigationPages(page, (path) =>
    captureConsolePage(page, `console/${path.slice(1) || 'overview'}.dark`),
  );
});

test('the tabs of a published test in dark mode', async ({ page }) => {
  const editor = await createStaff('editor');
  const { items } = await editor.get('/staff/tests?state=published');
  await openDarkConsole(page, editor, `tests/${items[0].id}`);

  await visitTabs(page, (label) =>
    captureConsolePage(page, `console/test.${label.split(' ')[0].toLowerCase()}.dark`),
  );
});

test('loading, error, refusal and a narrow window', async ({ page }) => {
  const editor = await createStaff('editor');
  await page.route('**/api/staff/tests?*', () => {});
  await openConsole(page, editor, 'tests');
  await page.getByRole('heading', { name: 'Tests' }).waitFor();
  await captureConsolePage(page, 'console/loading');

  await page.route('**/api/staff/tests?*', (route) => route.abort());
  await page.reload();
  await page.getByText('Could not load this').waitFor();
  await captureConsolePage(page, 'console/error');
  await page.unrouteAll({ behavior: 'ignoreErrors' });

  await openConsole(page, editor, 'withdrawals');
  await page.getByText('needs the finance role').waitFor();
  await captureConsolePage(page, 'console/refused');

  await openConsole(page, editor, 'questions');
  await page.setViewportSize({ width: 390, height: 844 });
  await page.getByRole('table').waitFor();
  await captureConsolePage(page, 'console/narrow');
});
