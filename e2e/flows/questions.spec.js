import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { createStaff } from '../support/api.js';
import { signInToConsole } from '../support/console.js';
import {
  buildQuestionCsv,
  createDraftTest,
  importQuestions,
  SAMPLE_QUESTION_ROWS,
} from '../support/examPapers.js';
import { clickButton, openConsole } from '../support/pages.js';
import {
  buildQuestionDraft,
  chooseQuestionFile,
  getTextbox,
  selectMenuItem,
  selectOption,
} from '../support/questions.js';

const TWO_SHEET_WORKBOOK_URL = new URL('../fixtures/twoSheets.xlsx', import.meta.url);
const FIGURE_WORKBOOK_URL = new URL('../fixtures/figure.xlsx', import.meta.url);

async function openOwnQuestion(page, fields) {
  const author = await createStaff('expert');
  const question = await author.post('/staff/questions', buildQuestionDraft(fields));
  await openConsole(page, author, `questions/${question.id}`);
  return { author, question, path: `/staff/questions/${question.id}` };
}

test('an expert writes a question with a formula and a figure into a test', async ({ page }) => {
  const author = await createStaff('editor');
  const draftTest = await createDraftTest(author);
  await openConsole(page, author, `tests/${draftTest.id}/questions/new`);
  const preview = page.getByRole('region', { name: 'Phone preview' });

  await selectOption(page, 'Subject', 'Physics');
  await getTextbox(page, 'Question').fill('Find $\\frac{1}{$');
  await expect(page.getByText('is malformed')).toBeVisible();
  await getTextbox(page, 'Question').fill('Find $\\frac{1}{2}$ ');
  const buffer = await page.screenshot({ clip: { x: 0, y: 0, width: 200, height: 80 } });
  await page.getByLabel('Figure file').setInputFiles({ name: 'figure.png', mimeType: 'image/png', buffer });
  await expect(preview.getByRole('img', { name: 'Figure' })).toBeVisible();
  for (const letter of 'ABCD') await getTextbox(page, `Option ${letter}`).fill(`Choice ${letter}`);
  await clickButton(page, 'Save for review');
  await expect(page.getByText('The correct option is missing.', { exact: true })).toBeVisible();
  await page.getByLabel('C is correct').check();
  await clickButton(page, 'Save for review');

  await expect(page.getByRole('heading', { name: 'Question 1 of 1' })).toBeVisible();
  await expect(page.getByText('another expert must review it')).toBeVisible();
  const { items } = await author.get(`/staff/tests/${draftTest.id}/questions`);
  expect(items).toMatchObject([{ correctIndex: 2, status: 'in_review' }]);
});

test('a pasted picture becomes a figure', async ({ page }) => {
  await openOwnQuestion(page);
  const bytes = [...(await page.screenshot({ clip: { x: 0, y: 0, width: 200, height: 80 } }))];

  await getTextbox(page, 'Solution').focus();
  await getTextbox(page, 'Solution').evaluate((input, content) => {
    const clipboardData = new DataTransfer();
    clipboardData.items.add(new File([new Uint8Array(content)], 'image.png', { type: 'image/png' }));
    input.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true }));
  }, bytes);

  await expect(getTextbox(page, 'Solution')).toHaveValue(/^!\[\]\(upload:/);
});

test('a picture in a workbook shows as the figure of its question', async ({ page }) => {
  await openConsole(page, await createStaff('expert'), 'questions/import');

  await chooseQuestionFile(page, await readFile(FIGURE_WORKBOOK_URL), 'figure.xlsx');

  await expect(
    page.getByRole('region', { name: 'Phone preview' }).getByRole('img', { name: 'Figure' }),
  ).toBeVisible();
});

test('a second expert approves and returns questions in paper order', async ({ page }) => {
  const [editor, author] = [await createStaff('editor'), await createStaff('expert')];
  const { id } = await createDraftTest(editor);
  await importQuestions(author, id, buildQuestionCsv(SAMPLE_QUESTION_ROWS.slice(0, 3)));
  const listQuestions = async () => (await editor.get(`/staff/tests/${id}/questions`)).items;
  await openConsole(page, editor, `tests/${id}/questions/${(await listQuestions())[0].id}`);

  await clickButton(page, 'Approve and next');
  await page.getByRole('heading', { name: 'Question 2 of 3' }).waitFor();
  await clickButton(page, 'Request changes');
  await page.getByLabel('What should the author change?').fill('Name the theory.');
  await clickButton(page, 'Send to author');
  await page.getByRole('heading', { name: 'Question 3 of 3' }).waitFor();
  await clickButton(page, 'Approve');

  await expect(page.getByText('2 of 3', { exact: true })).toBeVisible();
  expect((await listQuestions()).map(({ status }) => status)).toEqual([
    'approved',
    'changes_requested',
    'approved',
  ]);
  await openConsole(page, author, 'questions?view=changes');
  await page.getByRole('link', { name: 'What is the shape' }).click();
  await expect(page.getByText('asks for changes: Name the theory.')).toBeVisible();
});

test('unsaved work survives a refused navigation and a reload', async ({ page }) => {
  await openOwnQuestion(page);
  page.on('dialog', (dialog) => dialog.accept());

  await getTextbox(page, 'Solution').fill('Unsaved solution');
  await page.getByRole('link', { name: 'Overview' }).click();
  await clickButton(page, 'Back');
  await page.reload();
  await expect(getTextbox(page, 'Solution')).toHaveValue('Unsaved solution');

  await page.getByRole('link', { name: 'Overview' }).click();
  await clickButton(page, 'Discard changes');
  await page.waitForURL((url) => url.pathname === '/');
  await page.goBack();
  await expect(getTextbox(page, 'Solution')).toHaveValue('');
});

test("a colleague's edit is shown before it is overwritten, and can be restored", async ({ page }) => {
  const { author, question, path } = await openOwnQuestion(page);
  await getTextbox(page, 'Option A').fill('Erg');
  const colleague = await createStaff('expert');
  await colleague.put(path, { revision: 1, draft: { ...question.draft, difficulty: 'hard' } });

  await clickButton(page, 'Save for review');
  await expect(page.getByText('saved a new version while you were editing')).toBeVisible();
  expect((await author.get(path)).revision).toBe(2);
  await clickButton(page, 'Keep my version');
  await clickButton(page, 'Save for review');
  await page.getByText('Question saved.').waitFor();
  expect((await author.get(path)).draft.source.en.options[0]).toBe('Erg');

  await selectMenuItem(page, 'More actions', 'Revisions and reviews');
  await clickButton(page, 'Restore revision 2');
  await expect(getTextbox(page, 'Difficulty')).toHaveValue('Hard');
  await expect(getTextbox(page, 'Option A')).toHaveValue('Joule');
});

test('the import asks for columns, key format and subject, and skips a row on request', async ({ page }) => {
  const editor = await createStaff('editor');
  const { id } = await createDraftTest(editor);
  await openConsole(page, editor, `tests/${id}/import`);

  await chooseQuestionFile(
    page,
    'Unit of power?;Joule;Watt;Volt;Ohm;2\nUnit of charge?;Volt;Ohm;Coulomb;Tesla;3\nBroken?;Yes;No;;;1',
  );
  await expect(page.getByLabel('Column 6')).toHaveValue('answer');
  await clickButton(page, 'Continue');
  await page.getByRole('radio', { name: 'Numbers from 1' }).click();
  await clickButton(page, 'Continue');
  await page.getByRole('radio', { name: 'Physics' }).click();
  await clickButton(page, 'Continue');
  await expect(page.getByRole('row', { name: /^3 .*has 2 options/ })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Import 2 questions' })).toBeDisabled();
  await page.getByLabel('Skip the 1 row with errors').check();
  await clickButton(page, 'Import 2 questions');

  await expect(page.getByText('2 questions imported')).toBeVisible();
  const { items } = await editor.get(`/staff/tests/${id}/questions`);
  expect(items.map(({ correctIndex }) => correctIndex)).toEqual([1, 2]);
});

test('a search of the bank exports a workbook that imports back as a duplicate', async ({ page }) => {
  const { question } = await openOwnQuestion(page);
  await page.getByRole('link', { name: 'Question bank' }).last().click();
  await page.getByLabel('Search questions').fill(`Q${question.number}`);
  await expect(page.getByRole('row')).toHaveCount(2);

  const downloadPromise = page.waitForEvent('download');
  await selectMenuItem(page, 'Export', 'Excel');
  const workbook = await readFile(await (await downloadPromise).path());
  await page.getByRole('link', { name: 'Import' }).click();
  await chooseQuestionFile(page, workbook);

  await expect(page.getByRole('heading', { name: '1 question ready' })).toBeVisible();
  await expect(page.getByLabel('Leave out 1 duplicate')).toBeVisible();
});

test('an unsaved question survives the end of the session', async ({ page }) => {
  const { author, path } = await openOwnQuestion(page);
  await getTextbox(page, 'Solution').fill('By definition.');
  await expect(page.getByRole('region', { name: 'Phone preview' })).toContainText('By definition.');
  await author.post('/auth/sign-out');

  await clickButton(page, 'Save for review');
  await expect(page.getByText('Your session has ended.')).toBeVisible();
  await signInToConsole(page, author.email);
  await clickButton(page, 'Save for review');

  await page.getByText('Question saved.').waitFor();
  const reader = await createStaff('expert');
  expect((await reader.get(path)).draft.source.en.solution).toBe('By definition.');
});

test('a new question in the same unit starts blank with its classification', async ({ page }) => {
  await openOwnQuestion(page, { topic: 'Optics', difficulty: 'hard' });

  await selectMenuItem(page, 'More actions', 'New question in this unit');

  await expect(page.getByRole('heading', { name: 'New question' })).toBeVisible();
  await expect(getTextbox(page, 'Unit')).toHaveValue('Optics');
  await expect(getTextbox(page, 'Difficulty')).toHaveValue('Hard');
  await expect(getTextbox(page, 'Question')).toHaveValue('');
});

test('an author deletes an unused question', async ({ page }) => {
  const { author, path } = await openOwnQuestion(page);

  await selectMenuItem(page, 'More actions', 'Delete');
  await clickButton(page, 'Delete question');

  await expect(page.getByRole('heading', { name: 'Question bank' })).toBeVisible();
  await expect(author.get(path)).rejects.toThrow('404');
});

test('the import asks which sheet to read, and the choice can be changed', async ({ page }) => {
  await openConsole(page, await createStaff('expert'), 'questions/import');
  await chooseQuestionFile(page, await readFile(TWO_SHEET_WORKBOOK_URL), 'twoSheets.xlsx');

  await page.getByRole('radio', { name: 'Physics' }).click();
  await clickButton(page, 'Continue');
  await expect(page.getByRole('row', { name: 'unit of pressure' })).toBeVisible();
  await clickButton(page, 'Change sheet');
  await page.getByRole('radio', { name: 'Chemistry' }).click();
  await clickButton(page, 'Continue');

  await expect(page.getByRole('row', { name: 'noble gas' })).toBeVisible();
  await expect(page.getByRole('row', { name: 'unit of pressure' })).toHaveCount(0);
});
