import { test } from '@playwright/test';

import { advanceClockTo, createStudent, signIn } from '../support/api.js';
import { createScheduledTest } from '../support/examPapers.js';
import { clickButton, getVisibleText, openApp, openConsole } from '../support/pages.js';
import { advancePastGracePeriod, sitTest } from '../support/results.js';
import {
  captureConsolePage,
  captureQueryStates,
  captureScreenshot,
  captureVariants,
} from '../support/screenshots.js';

const COUNT_UP_DURATION_MS = 1000;

async function findPrizeAttempt(student) {
  const { items } = await student.get('/attempts');
  return items.find((attempt) => attempt.prizeInr > 0);
}

test('published result', async ({ page }) => {
  const student = await signIn('student@kasauti.example');
  const attempt = await findPrizeAttempt(student);

  await openApp(page, student, 'results');
  await getVisibleText(page, 'Latest percentile').waitFor();
  await captureVariants(page, 'results/results-tab');

  await openApp(page, student, `results/${attempt.id}`);
  await getVisibleText(page, 'By subject').waitFor();
  await page.waitForTimeout(COUNT_UP_DURATION_MS);
  await captureVariants(page, 'results/result-detail');
  await clickButton(page, 'How your percentile works');
  await captureScreenshot(page, 'results/percentile-formula');
  await clickButton(page, 'Done');
  await clickButton(page, 'Share your result');
  await captureScreenshot(page, 'results/share-card');

  await openApp(page, student, `results/${attempt.id}/leaderboard`);
  await getVisibleText(page, /^Score /)
    .first()
    .waitFor();
  await captureVariants(page, 'results/leaderboard');
  for (const name of ['Near you', 'Connections']) {
    await page.getByRole('tab', { name }).click();
    await captureScreenshot(page, `results/leaderboard.${name.toLowerCase().replace(' ', '-')}`);
  }

  await openApp(page, student, `results/${attempt.id}/solutions?filter=wrong`);
  await page.getByRole('heading', { name: 'Solution', exact: true }).waitFor();
  await captureVariants(page, 'results/solutions');

  const { rows } = await student.get(`/attempts/${attempt.id}/response-sheet`);
  for (const row of [rows[0], rows[1], rows.at(-1)]) {
    await student.put(`/attempts/${attempt.id}/bookmarks/${row.questionId}`);
  }
  await openApp(page, student, 'revision');
  await getVisibleText(page, /Question 1$/).waitFor();
  await captureVariants(page, 'results/revision-list');

  await openConsole(page, await signIn('editor@kasauti.example'), `tests/${attempt.testId}/results`);
  await page.getByRole('button', { name: 'Review question 1', exact: true }).waitFor();
  await captureConsolePage(page, 'results/console-published');
});

test('empty, loading, error and offline states', async ({ page, browser }) => {
  const newStudent = await createStudent();
  await openApp(page, newStudent, 'results');
  await getVisibleText(page, 'No results yet').waitFor();
  await captureScreenshot(page, 'results/results-tab.empty');
  await clickButton(page, 'Revision list');
  await getVisibleText(page, 'Nothing to revise yet').waitFor();
  await captureScreenshot(page, 'results/revision-list.empty');

  const student = await signIn('student@kasauti.example');
  const { id } = await findPrizeAttempt(student);
  const pathsByName = {
    'results-tab': 'results',
    'result-detail': `results/${id}`,
    leaderboard: `results/${id}/leaderboard`,
    'response-sheet': `results/${id}/response-sheet`,
    solutions: `results/${id}/solutions`,
    'revision-list': 'revision',
  };
  for (const [name, path] of Object.entries(pathsByName)) {
    await captureQueryStates(browser, student, path, `results/${name}`);
  }
});

test('provisional key and challenges', async ({ page, browser }) => {
  const scheduledTest = await createScheduledTest({
    title: 'Revision Sprint',
    startsInMin: 1,
    durationMin: 5,
  });
  const { editor } = scheduledTest;
  const rivals = Array.from({ length: 11 }, (_, index) => [
    `Student ${index + 1}`,
    index < 6 ? [1, 1, 0, index < 2 ? '6' : '3'] : [0, 2, index % 4, null],
  ]);
  const [student] = await sitTest(scheduledTest, {
    'Riya S.': [1, 1, null, '6'],
    ...Object.fromEntries(rivals),
  });
  const consolePage = await (await browser.newContext()).newPage();

  await openApp(page, student, `results/${student.attemptId}`);
  await getVisibleText(page, 'The answer key is sealed').waitFor();
  await captureScreenshot(page, 'results/result-detail.submitted');
  await openConsole(consolePage, editor, `tests/${scheduledTest.id}/results`);
  await consolePage.getByText('No results yet').waitFor();
  await captureConsolePage(consolePage, 'results/console-waiting');

  await advancePastGracePeriod(scheduledTest);
  await page.reload();
  await getVisibleText(page, 'The provisional key is out').waitFor();
  await captureVariants(page, 'results/result-detail-provisional');
  await clickButton(page, 'Check my answers');
  await clickButton(page, /^Question 2,/);
  await clickButton(page, 'Challenge this key');
  await captureScreenshot(page, 'results/challenge-form');
  await page.getByLabel('Why is the key wrong?').fill('My textbook draws this molecule as square planar.');
  await clickButton(page, 'Send challenge');
  await getVisibleText(page, /An editor will review it/).scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'results/challenge-sent');
  await clickButton(page, 'Back');
  await captureVariants(page, 'results/response-sheet');

  await consolePage.reload();
  await consolePage.getByText('Suspect key').first().waitFor();
  await captureConsolePage(consolePage, 'results/console-provisional', { fullPage: true });
  await consolePage.getByRole('link', { name: /Key challenges/ }).click();
  await captureConsolePage(consolePage, 'results/console-challenges');
  await clickButton(consolePage, 'Review question 2 of Revision Sprint');
  await consolePage.getByRole('checkbox', { name: 'B', exact: true }).check();
  await consolePage.getByText('Ranks change').waitFor();
  await consolePage.getByLabel('Reason').fill('The diagram in the question allows both readings.');
  await captureConsolePage(consolePage, 'results/console-correction');
  await clickButton(consolePage, 'Correct and score again');
  await consolePage.getByText('1 accepted').waitFor();
  await consolePage.getByRole('link', { name: 'Revision Sprint' }).click();
  await clickButton(consolePage, 'Publish results');
  await captureConsolePage(consolePage, 'results/console-publish');

  await advanceClockTo(scheduledTest.resultsAt);
  await openApp(
    page,
    student,
    `results/${student.attemptId}/solutions?questionId=${scheduledTest.questions[1].id}`,
  );
  await getVisibleText(page, 'Challenge accepted').scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'results/solutions.corrected');
  await openApp(page, student, `results/${student.attemptId}`);
  await getVisibleText(page, 'By subject').waitFor();
  await page.waitForTimeout(COUNT_UP_DURATION_MS);
  await captureScreenshot(page, 'results/result-detail.few-participants');
});

test('delayed and cancelled results', async ({ page }) => {
  const scheduledTest = await createScheduledTest({ title: 'Weekend Mock' });
  const [student] = await sitTest(scheduledTest, { 'Riya S.': [1, 1, null, '6'] });
  const path = `results/${student.attemptId}`;
  await advancePastGracePeriod(scheduledTest);
  const challenge = { questionId: scheduledTest.questions[1].id, reason: 'Option B is correct too.' };
  await student.post(`/attempts/${student.attemptId}/challenges`, challenge);

  await openApp(page, student, `${path}/solutions`);
  await page.getByRole('heading', { name: 'Solution', exact: true }).waitFor();
  await getVisibleText(page, 'Challenges close on').scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'results/solutions.challenges-open');

  await advanceClockTo(scheduledTest.resultsAt, 1);
  await openApp(page, student, path);
  await getVisibleText(page, 'Challenges have closed').waitFor();
  await captureScreenshot(page, 'results/result-detail.delayed');
  await clickButton(page, 'Check my answers');
  await clickButton(page, /^Question 1,/);
  await page.getByRole('heading', { name: 'Solution', exact: true }).waitFor();
  await getVisibleText(page, 'The time for challenges is over.').scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'results/solutions.challenges-closed');

  const reason = 'The paper was shared before the test started.';
  await scheduledTest.editor.post(`/staff/tests/${scheduledTest.id}/cancel`, { reason });
  await openApp(page, student, path);
  await getVisibleText(page, reason).waitFor();
  await captureScreenshot(page, 'results/result-detail.cancelled');
});
