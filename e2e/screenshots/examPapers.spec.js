import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';

import { signIn } from '../support/api.js';
import { createDraftTest } from '../support/examPapers.js';
import { openConsole } from '../support/pages.js';
import { captureScreenshot } from '../support/screenshots.js';

async function captureAccessiblePage(page, name) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await captureScreenshot(page, `examPapers/${name}`);
  const { violations } = await new AxeBuilder({ page }).analyze();
  const seriousIssues = violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .map(({ id, nodes }) => `${name}: ${id}: ${nodes[0].html}`);
  expect.soft(seriousIssues).toEqual([]);
}

async function captureDialog(page, opener, name) {
  await opener.click();
  await page.getByRole('dialog').waitFor();
  await captureAccessiblePage(page, name);
  await page.getByRole('button', { name: 'Back' }).click();
}

async function openSeededTest(page, search) {
  const editor = await signIn('editor@kasauti.example');
  const { items } = await editor.get(`/staff/tests?exam=JEE&search=${search}`);
  await openConsole(page, editor, `tests/${items[0].id}`);
  await page.getByRole('list', { name: 'Questions' }).waitFor();
}

test('tests list and form', async ({ page }) => {
  await openConsole(page, await signIn('editor@kasauti.example'), 'tests');
  await page.getByRole('table').waitFor();
  await captureAccessiblePage(page, 'list');
  await page.getByLabel('Search by title').fill('no such title');
  await page.getByText('No test matches').waitFor();
  await captureScreenshot(page, 'examPapers/list.empty');

  await page.getByRole('link', { name: 'New test' }).click();
  await page.getByRole('table').waitFor();
  await captureAccessiblePage(page, 'form');
  await page.getByLabel('Marks for a wrong answer').fill('1');
  await page.getByRole('button', { name: 'Add band' }).click();
  await page.getByRole('button', { name: 'Create draft' }).click();
  await captureScreenshot(page, 'examPapers/form.invalid');
});

test('draft', async ({ page }) => {
  await openSeededTest(page, 'Grand');
  await captureAccessiblePage(page, 'draft');
  await captureDialog(page, page.getByRole('button', { name: 'Pick from bank' }), 'picker');
  await captureDialog(page, page.getByRole('button', { name: 'Fill automatically' }), 'fill');
  await captureDialog(page, page.getByRole('button', { name: 'Schedule' }), 'schedule');
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.setViewportSize({ width: 1024, height: 900 });
  await captureScreenshot(page, 'examPapers/draft.darkNarrow');
  await page.setViewportSize({ width: 1440, height: 900 });
  await page.emulateMedia({ colorScheme: 'light' });
  await page.getByRole('tab', { name: 'Syllabus coverage' }).click();
  await captureAccessiblePage(page, 'coverage');
});

test('empty draft', async ({ page }) => {
  const editor = await signIn('editor@kasauti.example');
  const { id } = await createDraftTest(editor, { exam: 'NEET', preset: 'neet' });
  await openConsole(page, editor, `tests/${id}`);
  await page.getByText('This paper has no questions').waitFor();
  await captureAccessiblePage(page, 'draft.empty');
});

test('scheduled test', async ({ page }) => {
  await openSeededTest(page, 'Full');
  await captureAccessiblePage(page, 'scheduled');
  await page.getByRole('tab', { name: 'Fee and prizes' }).click();
  await captureAccessiblePage(page, 'prizes');
  for (const [action, name] of Object.entries({
    Reschedule: 'reschedule',
    Duplicate: 'duplicate',
    'Cancel test': 'cancel',
  })) {
    await page.getByRole('button', { name: 'More' }).click();
    await captureDialog(page, page.getByRole('menuitem', { name: action }), name);
  }
});

test('sample question with a figure', async ({ page }) => {
  await openSeededTest(page, 'Full');
  await page.getByRole('list', { name: 'Questions' }).getByRole('link').first().click();
  await page.getByRole('img', { name: 'Velocity rises' }).waitFor();
  await captureScreenshot(page, 'examPapers/sampleQuestion');
});
