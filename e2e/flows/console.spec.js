import { expect, test } from '@playwright/test';

import { expectNoSeriousAxeIssue } from '../support/accessibility.js';
import { createStaff, createStudent } from '../support/api.js';
import { signInToConsole, visitNavigationPages, visitTabs, waitForContent } from '../support/console.js';
import { createScheduledTest } from '../support/examPapers.js';
import { clickButton, openConsole } from '../support/pages.js';

test('an expert signs in by code, sees only their pages, and signs out', async ({ page }) => {
  const expert = await createStaff('expert');
  await openConsole(page, null, 'questions');
  await page.getByLabel('E-mail address').waitFor();
  await expectNoSeriousAxeIssue(page);

  await signInToConsole(page, expert.email);

  await expect(page.getByRole('heading', { name: 'Question bank' })).toBeVisible();
  const links = page.getByRole('navigation').getByRole('link');
  await expect(links).toHaveText([/Overview/, /Tests/, /Question bank/]);
  await clickButton(page, 'Sign out');
  await expect(page.getByLabel('E-mail address')).toBeVisible();
  await expect(page.getByText('Your session has ended.')).toHaveCount(0);
});

test('a student who signs in is told that the console is for staff', async ({ page }) => {
  await openConsole(page, await createStudent());

  await expect(page.getByText('This is not a staff account')).toBeVisible();
});

test('every page of the navigation loads and passes axe', async ({ page }) => {
  await openConsole(page, await createStaff('admin', 'editor', 'finance'));

  await visitNavigationPages(page, () => expectNoSeriousAxeIssue(page));
});

test("a test's tabs, the editors and the import pass axe", async ({ page }) => {
  const { id, editor, questions } = await createScheduledTest();
  await openConsole(page, editor, `tests/${id}`);
  await visitTabs(page, () => expectNoSeriousAxeIssue(page));

  const paths = ['tests/new', `questions/${questions[0].id}`, 'questions/import', 'moderation/suspensions'];
  for (const path of paths) {
    await openConsole(page, editor, path);
    await waitForContent(page);
    await expectNoSeriousAxeIssue(page);
  }
});
