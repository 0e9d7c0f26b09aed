import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { expectNoSeriousAxeIssue } from '../support/accessibility.js';
import { advanceClockTo, createStaff, createStudent } from '../support/api.js';
import { answerQuestions, openPlayer, submitInPlayer } from '../support/attempts.js';
import {
  buildQuestionCsv,
  createDraftTest,
  createScheduledTest,
  SAMPLE_QUESTION_ROWS,
} from '../support/examPapers.js';
import { clickButton, getVisibleText, openApp, openConsole } from '../support/pages.js';
import { registerStudent } from '../support/registrations.js';
import { advancePastGracePeriod, sitTest } from '../support/results.js';

const CORRECT_ANSWERS = [1, 2, 0, '6'];
// The second key is C, but the file says B.
const MISKEYED_ROWS = SAMPLE_QUESTION_ROWS.with(1, { ...SAMPLE_QUESTION_ROWS[1], answer: 'B' });

test('a challenged key is corrected, and changes score, rank and prize', async ({ page, browser }) => {
  const consolePage = await (await browser.newContext()).newPage();
  const [editor, expert, student] = [
    await createStaff('editor'),
    await createStaff('expert'),
    await createStudent(),
  ];
  // The sample questions then count as reused, whichever specs ran before.
  await createScheduledTest();
  const draft = await createDraftTest(editor, { title: 'Miskeyed Mock' });
  const dialog = consolePage.getByRole('dialog');

  await test.step('an expert imports the paper', async () => {
    await openConsole(consolePage, expert, `tests/${draft.id}/import`);
    const buffer = Buffer.from(buildQuestionCsv(MISKEYED_ROWS));
    await consolePage
      .getByLabel('Question file')
      .setInputFiles({ name: 'paper.csv', mimeType: 'text/csv', buffer });
    await clickButton(consolePage, 'Import 4 questions');
    await expect(consolePage.getByText('4 questions imported')).toBeVisible();
  });

  await test.step('an editor reviews and schedules it', async () => {
    await openConsole(consolePage, editor, `tests/${draft.id}`);
    await clickButton(consolePage, 'Approve all');
    await clickButton(dialog, 'Approve');
    await expect(consolePage.getByText('Ready', { exact: true })).toBeVisible();
    await clickButton(consolePage, 'Schedule');
    await dialog.getByLabel('Keep 4 reused questions').check();
    await clickButton(dialog, 'Schedule test');
    await expect(consolePage.getByText('Scheduled', { exact: true })).toBeVisible();
  });

  const scheduledTest = {
    ...draft,
    questions: (await editor.get(`/staff/tests/${draft.id}/questions`)).items,
  };
  await registerStudent(student, draft.id);
  const [provisionalWinner] = await sitTest(scheduledTest, {
    'Arjun K.': [1, 1, 0, '6'],
    'Meera P.': [1, 1, 0, null],
    'Kabir D.': [0, 0, null, null],
  });

  await test.step('the student sits the test', async () => {
    await openPlayer(page, student, scheduledTest);
    await answerQuestions(page, CORRECT_ANSWERS);
    await submitInPlayer(page);
    await expect.poll(async () => (await student.get('/attempts')).items[0].state).toBe('submitted');
    await advancePastGracePeriod(scheduledTest);
  });

  await test.step('the student challenges the provisional key', async () => {
    await openApp(page, student, 'results');
    await getVisibleText(page, 'Answer key out').click();
    await clickButton(page, 'Check my answers');
    await expect(getVisibleText(page, '11', { exact: true })).toBeVisible();
    await page.getByRole('button', { name: 'Question 2, Wrong, your answer C, key B' }).click();
    await clickButton(page, 'Challenge this key');
    await page.getByLabel('Why is the key wrong?').fill('Methane is tetrahedral, as the solution says.');
    await clickButton(page, 'Send challenge');
    await expect(getVisibleText(page, 'Challenge sent')).toBeVisible();
  });

  await test.step('the editor corrects the key and publishes', async () => {
    await openConsole(consolePage, editor, 'key-challenges');
    await clickButton(consolePage, 'Review question 2 of Miskeyed Mock');
    await expect(dialog.getByText('Methane is tetrahedral')).toBeVisible();
    await dialog.getByRole('checkbox', { name: 'C', exact: true }).check();
    await dialog.getByRole('checkbox', { name: 'B', exact: true }).uncheck();
    await expect(dialog.getByRole('status')).toContainText(
      '1Scores rise2Scores fall3Ranks change2Prizes change',
    );
    await dialog.getByLabel('Reason').fill('The key was mistyped.');
    await expectNoSeriousAxeIssue(consolePage);
    await clickButton(dialog, 'Correct and score again');
    await expect(dialog).toBeHidden();

    await consolePage.getByRole('link', { name: 'Miskeyed Mock' }).click();
    await expect(consolePage.getByText('Empty band')).toBeVisible();
    await expectNoSeriousAxeIssue(consolePage);
    await clickButton(consolePage, 'Publish results');
    await clickButton(dialog, 'Publish and pay ₹100');
    await expect(consolePage.getByRole('heading', { name: 'Results published' })).toBeVisible();
  });

  await test.step('the student has the corrected score, rank and prize', async () => {
    await openApp(page, student, `results/${(await student.get('/attempts')).items[0].id}`);
    for (const text of ['75.00', 'Rank 1', 'You · 16', 'You won ₹100']) {
      await expect(getVisibleText(page, text, { exact: true })).toBeVisible();
    }
    await openApp(page, student, 'notifications');
    await getVisibleText(page, /challenge/i)
      .first()
      .click();
    await expect(getVisibleText(page, 'The key changed from B to C.')).toBeVisible();
    await expect(getVisibleText(page, 'Challenge accepted')).toBeVisible();

    expect((await student.get('/wallet')).balanceInr).toBe(100);
    const demotedAttempt = await provisionalWinner.get(`/attempts/${provisionalWinner.attemptId}`);
    expect(demotedAttempt).toMatchObject({ score: 11, rank: 2, prizeInr: 0 });
  });
  await consolePage.context().close();
});

test('a published result is shared as a picture, and a solution is kept for revision', async ({ page }) => {
  const scheduledTest = await createScheduledTest();
  const [student] = await sitTest(scheduledTest, { 'Riya S.': [0, 2, 0, '6'], 'Kabir D.': [null] });
  await advanceClockTo(scheduledTest.resultsAt, 1);
  await openApp(page, student, `results/${student.attemptId}`);

  await clickButton(page, 'Share your result');
  const [download] = await Promise.all([page.waitForEvent('download'), clickButton(page, 'Share')]);
  expect(download.suggestedFilename()).toMatch(/\.png$/);

  await openApp(page, student, `results/${student.attemptId}/solutions?filter=wrong`);
  await clickButton(page, 'Add to revision list');
  await expect(getVisibleText(page, 'Added to your revision list')).toBeVisible();
  await openApp(page, student, 'revision');
  await expect(getVisibleText(page, 'A net force of 6 N')).toBeVisible();
});

test('an editor holds due results, rejects a challenge, corrects a numeric key and exports', async ({
  page,
}) => {
  const scheduledTest = await createScheduledTest();
  const [student] = await sitTest(scheduledTest, { 'Riya S.': [0, null, null, '6.5'] });
  await advancePastGracePeriod(scheduledTest);
  const challenge = { questionId: scheduledTest.questions[0].id, reason: 'Option A is correct.' };
  await student.post(`/attempts/${student.attemptId}/challenges`, challenge);
  await advanceClockTo(scheduledTest.resultsAt, 1);
  await openConsole(page, scheduledTest.editor, `tests/${scheduledTest.id}/results`);
  const holdSwitch = page.getByRole('switch', { name: 'Hold results' });

  await holdSwitch.click();
  await expect(holdSwitch).toBeChecked();
  await clickButton(page, 'Reject 1 challenge');
  await page.getByLabel('Reply to the students').fill('The key stands.');
  await clickButton(page, 'Reject and keep the key');
  await expect(page.getByRole('heading', { name: 'Results on hold' })).toBeVisible();

  await clickButton(page, 'Review question 4');
  await page.getByLabel('Up to (for a range)').fill('6.5');
  await page.getByLabel('Reason').fill('A range is accepted.');
  await clickButton(page, 'Correct and score again');
  await expect(page.getByRole('cell', { name: '6 – 6.5' })).toBeVisible();

  await clickButton(page, 'Export');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('menuitem', { name: 'CSV' }).click(),
  ]);
  expect(await readFile(await download.path(), 'utf8')).toContain('1,Riya S.,3.0,0.00,0,1,1,2');
});
