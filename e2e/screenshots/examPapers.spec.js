import { expect, test } from '@playwright/test';

import { signIn } from '../support/api.js';
import { createDraftTest } from '../support/examPapers.js';
import { clickButton, openConsole } from '../support/pages.js';
import { captureConsolePage } from '../support/screenshots.js';

async function captureLoadedPage(page, name) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await captureConsolePage(page, `examPapers/${name}`);
}

async function captureDialog(page, opener, name) {
  await opener.click();
  await page.getByRole('dialog').waitFor();
  await captureLoadedPage(page, name);
  await clickButton(page, 'Back');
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
  await captureLoadedPage(page, 'list');
  await page.getByLabel('Search by title').fill('no such title');
  await page.getByText('No test matches').waitFor();
  await captureLoadedPage(page, 'list.empty');

  await page.getByRole('link', { name: 'New test' }).click();
  await page.getByRole('table').waitFor();
  await captureLoadedPage(page, 'form');
  await page.getByLabel('Marks for a wrong answer').fill('1');
  await clickButton(page, 'Add band');
  await clickButton(page, 'Create draft');
  await captureLoadedPage(page, 'form.invalid');
});

test('draft', async ({ page }) => {
  await openSeededTest(page, 'Grand');
  await captureLoadedPage(page, 'draft');
  await captureDialog(page, page.getByRole('button', { name: 'Pick from bank' }), 'picker');
  await captureDialog(page, page.getByRole('button', { name: 'Fill automatically' }), 'fill');
  await captureDialog(page, page.getByRole('button', { name: 'Schedule' }), 'schedule');
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.setViewportSize({ width: 1024, height: 900 });
  await captureLoadedPage(page, 'draft.darkNarrow');
  await page.setViewportSize({ width: 1440, height: 900 });
  await page.emulateMedia({ colorScheme: 'light' });
  await page.getByRole('tab', { name: 'Syllabus coverage' }).click();
  await captureLoadedPage(page, 'coverage');
});

test('reused questions', async ({ page }) => {
  const editor = await signIn('editor@kasauti.example');
  const { items } = await editor.get('/staff/tests?exam=JEE&search=Full');
  const copy = await editor.post(`/staff/tests/${items[0].id}/duplicate`, {
    title: 'Sunday Mock',
    startAt: items[0].startAt,
  });
  await openConsole(page, editor, `tests/${copy.id}`);
  await captureDialog(page, page.getByRole('button', { name: 'Schedule' }), 'schedule.reuse');
  await clickButton(page, 'Replace them');
  await page.getByText('No replacement').waitFor();
  await captureLoadedPage(page, 'reuse');
});

test('empty draft', async ({ page }) => {
  const editor = await signIn('editor@kasauti.example');
  const { id } = await createDraftTest(editor, { exam: 'NEET', preset: 'neet' });
  await openConsole(page, editor, `tests/${id}`);
  await page.getByText('This paper has no questions').waitFor();
  await captureLoadedPage(page, 'draft.empty');
});

test('scheduled test', async ({ page }) => {
  await openSeededTest(page, 'Full');
  await captureLoadedPage(page, 'scheduled');
  await page.getByRole('tab', { name: 'Fee and prizes' }).click();
  await captureLoadedPage(page, 'prizes');
  for (const [action, name] of Object.entries({
    Reschedule: 'reschedule',
    Duplicate: 'duplicate',
    'Cancel test': 'cancel',
  })) {
    await clickButton(page, 'More');
    await captureDialog(page, page.getByRole('menuitem', { name: action }), name);
  }
  await page.getByRole('link', { name: 'Edit' }).click();
  await page.getByText('A student has registered').waitFor();
  await captureLoadedPage(page, 'form.frozen');
});

test('sample question with a figure', async ({ page }) => {
  await openSeededTest(page, 'Full');
  await page.getByRole('list', { name: 'Questions' }).getByRole('link').first().click();
  await page.getByRole('img', { name: 'Velocity rises' }).waitFor();
  await captureLoadedPage(page, 'sampleQuestion');
});
