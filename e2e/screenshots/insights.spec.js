import { test } from '@playwright/test';

import { advanceClockTo, signIn } from '../support/api.js';
import { submitAttempt } from '../support/attempts.js';
import { createScheduledTest } from '../support/examPapers.js';
import { setInsightEngineMode } from '../support/insights.js';
import { getVisibleText, openApp } from '../support/pages.js';
import { registerStudent } from '../support/registrations.js';
import { advancePastGracePeriod, sitTest } from '../support/results.js';
import { captureQueryStates, captureScreenshot, captureVariants } from '../support/screenshots.js';

const TIPS_TITLE = 'Tips for your next test';

test.afterEach(() => setInsightEngineMode('real'));

async function captureScreen(page, student, path, expectedText, name) {
  await openApp(page, student, path);
  await getVisibleText(page, expectedText).waitFor();
  await captureScreenshot(page, `insights/${name}`);
}

test('performance report', async ({ page, browser }) => {
  const student = await signIn('student@kasauti.example');
  const { items } = await student.get('/attempts');
  const attempt = items.filter(({ percentile }) => percentile !== null)[3];
  const path = `results/${attempt.id}/report`;
  await student.get(`/attempts/${attempt.id}/report?language=hi`);

  await openApp(page, student, path);
  await getVisibleText(page, TIPS_TITLE).waitFor();
  await captureVariants(page, 'insights/report');
  await page.getByRole('heading', { name: 'Syllabus mastery' }).evaluate((node) => node.scrollIntoView());
  await captureScreenshot(page, 'insights/report.mastery');
  await captureQueryStates(browser, student, path, 'insights/report');
});

test('prediction, and the reports of a small test', async ({ page, browser }) => {
  const student = await signIn('student@kasauti.example');
  const liveTest = await createScheduledTest();
  await registerStudent(student, liveTest.id);
  const [perfect, blank, failed] = await sitTest(liveTest, {
    'Arjun K.': [1, 2, 0, '6'],
    'Meera P.': [],
    'Kabir D.': [0, 2],
  });
  const path = `results/${await submitAttempt(student, liveTest, [1, 2, 1, '6'])}/prediction`;

  await openApp(page, student, path);
  await getVisibleText(page, 'Estimate', { exact: true }).waitFor();
  await captureVariants(page, 'insights/prediction');
  await captureQueryStates(browser, student, path, 'insights/prediction');
  await advancePastGracePeriod(liveTest);
  await captureScreen(page, student, path, 'The provisional answer key', 'prediction.provisional');
  await advanceClockTo(liveTest.resultsAt, 1);
  await captureScreen(page, student, path, 'Your result is out', 'prediction.replaced');

  for (const [name, participant] of Object.entries({ perfect, blank })) {
    const reportPath = `results/${participant.attemptId}/report`;
    await captureScreen(await browser.newPage(), participant, reportPath, TIPS_TITLE, `report.${name}`);
  }
  await setInsightEngineMode('failing');
  const failedPage = await browser.newPage();
  await captureScreen(failedPage, failed, `results/${failed.attemptId}/report`, 'Retry', 'report.failed');
  await failedPage.route('**/report/retry*', () => {});
  await failedPage.getByRole('button', { name: 'Retry' }).click();
  await captureScreenshot(failedPage, 'insights/report.generating');
});

test('prediction without history', async ({ page }) => {
  const [student] = await sitTest(await createScheduledTest(), { 'Riya S.': [1, 2, 0, '6'] });
  const path = `results/${student.attemptId}/prediction`;
  await captureScreen(page, student, path, 'No past results yet', 'prediction.no-history');
});
