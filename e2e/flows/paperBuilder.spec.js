import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { expectNoSeriousAxeIssue } from '../support/accessibility.js';
import { createStaff, createStudent } from '../support/api.js';
import {
  buildQuestionCsv,
  createDraftTest,
  createScheduledTest,
  importQuestions,
  SAMPLE_QUESTION_ROWS,
} from '../support/examPapers.js';
import { clickButton, openConsole } from '../support/pages.js';
import { buildQuestionDraft, selectMenuItem, selectOption } from '../support/questions.js';

function getQuestionRows(page) {
  return page.getByRole('list', { name: 'Questions' }).getByRole('listitem');
}

/** The specs share one bank, in which other tests use the sample questions. */
function buildUnusedRows(cells) {
  return SAMPLE_QUESTION_ROWS.map((row) => ({
    ...row,
    question: `${row.question} ${randomUUID()}`,
    ...cells,
  }));
}

/** Returns a draft with prizes whose two questions, one of each type, are in a scheduled test too. */
async function createDraftWithReuse() {
  const [singleRow, , , numericRow] = buildUnusedRows({ subject: randomUUID() });
  const { id, editor, expert } = await createScheduledTest({ rows: [singleRow, numericRow] });
  const copy = await editor.post(`/staff/tests/${id}/duplicate`, {
    title: 'Copy',
    startAt: '2090-01-15T09:00:00Z',
  });
  return { id: copy.id, editor, expert, subject: singleRow.subject };
}

function confirmDialog(page, name) {
  return clickButton(page.getByRole('dialog'), name);
}

test('a test created from a pattern keeps exact marks and IST times in any time zone', async ({
  browser,
}) => {
  const page = await browser.newPage({ timezoneId: 'America/New_York' });
  const editor = await createStaff('editor');
  await openConsole(page, editor, 'tests/new');

  await clickButton(page, 'Create draft');
  await expect(page.getByText('Enter a title.')).toBeVisible();
  await page.getByLabel('Title', { exact: true }).fill('Prelims Mock');
  await selectOption(page, 'Exam pattern', /UPSC General Studies/);
  await page.getByLabel('Start (IST)').fill('2090-01-15T09:30');
  await page.getByLabel('Band 1: prize each').fill('5000');
  await expect(page.getByText('These prizes can cost more than the fees bring in.')).toBeVisible();
  await clickButton(page, 'Create draft');

  await expect(page.getByRole('heading', { name: 'Prelims Mock' })).toBeVisible();
  expect(await editor.get(`/staff/tests/${page.url().split('/').at(-1)}`)).toMatchObject({
    exam: 'UPSC',
    startAt: '2090-01-15T04:00:00Z',
    resultsAt: '2090-01-15T13:00:00Z',
    marking: { correctText: '2', wrongText: '-2/3' },
  });
  await page.close();
});

test('an editor reorders, approves and schedules an imported paper', async ({ page }) => {
  const editor = await createStaff('editor');
  const { id } = await createDraftTest(editor);
  await importQuestions(await createStaff('expert'), id, buildQuestionCsv(buildUnusedRows()));
  await openConsole(page, editor, `tests/${id}`);
  const rows = getQuestionRows(page);

  await clickButton(page, 'Remove question 4');
  await expect(rows).toHaveCount(3);
  await clickButton(page, 'Move question 1 down');
  await expect(rows).toContainText(['Chemistry', 'Physics', 'Mathematics']);
  await rows.last().dragTo(rows.first(), { sourcePosition: { x: 20, y: 20 } });
  await expect(rows).toContainText(['Mathematics', 'Chemistry', 'Physics']);

  await expect(page.getByText('3 questions not approved')).toBeVisible();
  await clickButton(page, 'Approve all');
  await confirmDialog(page, 'Approve');
  await expect(page.getByText('Ready', { exact: true })).toBeVisible();
  await clickButton(page, 'Schedule');
  await confirmDialog(page, 'Schedule test');

  await expect(page.getByText('Scheduled', { exact: true })).toBeVisible();
  const student = await createStudent();
  expect((await student.get(`/tests/${id}`)).subjects).toEqual(['Mathematics', 'Chemistry', 'Physics']);
});

test('a test with prizes and reused questions is scheduled only after an acknowledgement', async ({
  page,
}) => {
  const { id, editor } = await createDraftWithReuse();
  await openConsole(page, editor, `tests/${id}`);

  await clickButton(page, 'Schedule');
  await expect(page.getByRole('region', { name: 'Reused questions' }).getByRole('listitem')).toHaveCount(2);
  await expect(page.getByRole('button', { name: 'Schedule test' })).toBeDisabled();
  await expectNoSeriousAxeIssue(page);
  await page.getByLabel('Keep 2 reused questions').check();
  await confirmDialog(page, 'Schedule test');

  await expect(page.getByText('Scheduled', { exact: true })).toBeVisible();
});

test('reused questions are replaced as far as the bank allows', async ({ page }) => {
  const { id, editor, expert, subject } = await createDraftWithReuse();
  const spare = await expert.post('/staff/questions', buildQuestionDraft({ subject }));
  await editor.post(`/staff/questions/${spare.id}/reviews`, { revision: 1, decision: 'approved' });
  await openConsole(page, editor, `tests/${id}`);

  await clickButton(page, 'Replace them');

  await expect(getQuestionRows(page)).toContainText([spare.excerpt, 'In another test']);
  await expect(page.getByText('No replacement for 1 question')).toBeVisible();
});

test('an editor takes questions from the bank by hand and by missing unit', async ({ page }) => {
  const [mechanicsRow, , calculusRow] = buildUnusedRows();
  const { editor } = await createScheduledTest({
    rows: [
      { ...mechanicsRow, question: 'A zeppelin accelerates under a net force.' },
      { ...calculusRow, topic: 'Differential Equations' },
    ],
  });
  const { id } = await createDraftTest(editor);
  await openConsole(page, editor, `tests/${id}`);

  await clickButton(page, 'Pick from bank');
  await page.getByLabel('Search the bank').fill('zeppelin');
  await expect(page.getByText('No question matches')).toBeVisible();
  await page.getByLabel('Include questions from other tests').check();
  await expect(page.getByRole('row', { name: 'zeppelin' })).toContainText('In another test');
  await page.getByRole('row', { name: 'zeppelin' }).getByRole('checkbox').check();
  await confirmDialog(page, 'Add 1 question');
  await expect(getQuestionRows(page)).toContainText(['zeppelin']);

  await page.getByRole('tab', { name: 'Syllabus coverage' }).click();
  const unit = page.getByRole('listitem').filter({ hasText: 'Differential Equations' });
  await expect(unit).toContainText('Missing');
  await clickButton(page, 'Fill missing units of Mathematics');
  await page.getByLabel('Include questions from other tests').check();
  await confirmDialog(page, 'Add questions');
  await expect(unit).not.toContainText('Missing');
});

test('a test with a registration is renamed, rescheduled, cancelled and duplicated', async ({ page }) => {
  const { id, editor } = await createScheduledTest({ feeInr: 0 });
  const student = await createStudent();
  await student.post('/registrations', { testId: id });
  await openConsole(page, editor, `tests/${id}/edit`);

  await expect(page.getByLabel('Entry fee')).toBeDisabled();
  await page.getByLabel('Title', { exact: true }).fill('Sunday Mock');
  await page.getByRole('link', { name: 'Cancel' }).click();
  await confirmDialog(page, 'Back');
  await clickButton(page, 'Save');

  await selectMenuItem(page, 'More', 'Reschedule');
  await page.getByLabel('New start (IST)').fill('2090-01-15T09:00');
  await confirmDialog(page, 'Reschedule');
  await expect(page.getByText(/JEE · 15 Jan 2090, 9:00\sam IST/)).toBeVisible();

  await selectMenuItem(page, 'More', 'Cancel test');
  await page.getByLabel('Reason').fill('It clashes with the board exams.');
  await confirmDialog(page, 'Cancel test');
  await expect(page.getByText('Cancelled: It clashes with the board exams.')).toBeVisible();
  const { items: notifications } = await student.get('/notifications');
  expect(notifications.map(({ kind }) => kind)).toEqual(['test_cancelled', 'test_rescheduled']);

  await selectMenuItem(page, 'More', 'Duplicate');
  await confirmDialog(page, 'Create copy');
  await expect(page.getByRole('heading', { name: 'Sunday Mock (copy)' })).toBeVisible();
  await expect(getQuestionRows(page)).toHaveCount(4);
});

test('saving the form keeps a field that a colleague changed meanwhile', async ({ page }) => {
  const editor = await createStaff('editor');
  const { id } = await createDraftTest(editor);
  await openConsole(page, editor, `tests/${id}/edit`);

  await clickButton(page, 'Remove band 2');
  await page.getByLabel('Marks for a wrong answer').fill('-4/3');
  await editor.patch(`/staff/tests/${id}`, { feeInr: 99 });
  await clickButton(page, 'Save');

  await expect(page.getByText('Test saved.')).toBeVisible();
  expect(await editor.get(`/staff/tests/${id}`)).toMatchObject({
    feeInr: 99,
    marking: { wrongText: '-4/3' },
    prizeBands: [{ minPercentile: 90, prizeInr: 500 }],
  });
});

test('a scheduled test warns when the bank corrects one of its keys', async ({ page }) => {
  const { id, editor, expert, questions } = await createScheduledTest();
  const path = `/staff/questions/${questions[0].id}`;
  const { draft, revision } = await expert.get(path);
  await expert.put(path, { revision, draft: { ...draft, correctIndex: 3 } });

  await openConsole(page, editor, `tests/${id}`);

  await expect(page.getByText('The bank has a different key')).toBeVisible();
  await expect(getQuestionRows(page).first()).toContainText('Disputed in the bank');
});
