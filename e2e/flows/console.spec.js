import { expect, test } from '@playwright/test';

import { expectNoSeriousAxeIssue } from '../support/accessibility.js';
import { createStaff, createStudent } from '../support/api.js';
import { signInToConsole, visitNavigationPages, visitTabs, waitForContent } from '../support/console.js';
import { createDraftTest, createScheduledTest } from '../support/examPapers.js';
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

test("adding a colleague's address again does not replace their roles", async ({ page }) => {
  const editor = await createStaff('editor');
  await openConsole(page, await createStaff('admin'), 'staff-accounts');
  await page.getByRole('row', { name: editor.email }).waitFor();

  await clickButton(page, 'Add staff member');
  await page.getByLabel('E-mail address').fill(editor.email);
  await page.getByLabel('Name').fill('Asha Rao');
  await page.getByRole('checkbox', { name: 'finance' }).check();
  await clickButton(page, 'Save');

  await expect(page.getByText('already on the staff')).toBeVisible();
  expect((await editor.get('/staff/me')).roles).toEqual(['editor']);
});

test('the audit log words amounts and prize bands, and links to the test', async ({ page }) => {
  const admin = await createStaff('admin', 'editor');
  const { id } = await createDraftTest(admin);
  await admin.patch(`/staff/tests/${id}`, {
    feeInr: 1500,
    prizeBands: [{ minPercentile: 99, prizeInr: 2000 }],
  });

  await openConsole(page, admin, 'audit-log');

  const row = page.getByRole('row', { name: 'Update test' }).filter({ hasText: id });
  await expect(row).toContainText('Fee: ₹1,500');
  await expect(row).toContainText('Prize: ₹2,000');
  await expect(row.getByRole('link')).toHaveAttribute('href', `/tests/${id}`);
});
