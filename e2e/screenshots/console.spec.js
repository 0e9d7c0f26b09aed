import { test } from '@playwright/test';

import { createStaff } from '../support/api.js';
import { visitNavigationPages, visitTabs } from '../support/console.js';
import { openConsole } from '../support/pages.js';
import { captureConsolePage } from '../support/screenshots.js';

async function openDarkConsole(page, user, path) {
  await openConsole(page, user, path);
  await page.emulateMedia({ colorScheme: 'dark' });
}

test('every page of the navigation in dark mode', async ({ page }) => {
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
