import { expect, test } from '@playwright/test';

import { advanceClockTo } from '../support/api.js';
import { answerQuestions, createRegistration, openPlayer, submitInPlayer } from '../support/attempts.js';
import { createScheduledTest } from '../support/examPapers.js';
import { setInsightEngineMode } from '../support/insights.js';
import { clickButton, getVisibleText, openApp } from '../support/pages.js';
import { advancePastGracePeriod, sitTest } from '../support/results.js';

test.afterEach(() => setInsightEngineMode('real'));

test('acceptance 10: an estimate follows submission, and the result replaces it', async ({ page }) => {
  const { liveTest, student } = await createRegistration();
  await sitTest(liveTest, { 'Arjun K.': [0, 0, 1] });
  await openPlayer(page, student, liveTest);
  await answerQuestions(page, [1, 2, 1]);
  await submitInPlayer(page);

  await page.getByRole('button', { name: /prediction/i }).click();
  await expect(getVisibleText(page, 'Estimate', { exact: true })).toBeVisible();
  await expect(getVisibleText(page, /^\d+ – \d+$/).first()).toBeVisible();
  await expect(getVisibleText(page, 'No past results yet')).toBeVisible();

  await advancePastGracePeriod(liveTest);
  await page.reload();
  await expect(getVisibleText(page, 'Room for 1 key correction')).toBeVisible();
  await expect(getVisibleText(page, '2 – 12')).toBeVisible();

  await clickButton(page, 'Check my answers');
  await expect(getVisibleText(page, 'Provisional score')).toBeVisible();
  await clickButton(page, 'Back');
  await expect(getVisibleText(page, 'Room for 1 key correction')).toBeVisible();

  await advanceClockTo(liveTest.resultsAt, 1);
  await page.reload();
  await page.getByRole('button', { name: 'See your result' }).click();
  await expect(getVisibleText(page, '50.00', { exact: true })).toBeVisible();
  await expect(getVisibleText(page, 'Estimate', { exact: true })).toHaveCount(0);
});

test('acceptance 12: a failed report offers Retry, and then lists tips', async ({ page }) => {
  const scheduledTest = await createScheduledTest();
  const [student] = await sitTest(scheduledTest, { 'Riya S.': [1, 2, 1, '6'], 'Arjun K.': [1, 2, 0, '6'] });
  await advanceClockTo(scheduledTest.resultsAt, 1);
  await setInsightEngineMode('failing');

  await openApp(page, student, `results/${student.attemptId}`);
  await page.getByRole('button', { name: 'My report' }).click();
  await expect(getVisibleText(page, 'We could not write your report')).toBeVisible();

  await setInsightEngineMode('real');
  await page.getByRole('button', { name: 'Retry' }).click();
  await expect(getVisibleText(page, 'Tips for your next test')).toBeVisible();
  await expect(getVisibleText(page, 'Revise Integral Calculus')).toBeVisible();

  await page.getByRole('button', { name: 'Solution to question 3' }).first().click();
  await expect(getVisibleText(page, /antiderivative/).first()).toBeVisible();

  await clickButton(page, 'Discuss this question');
  await expect(getVisibleText(page, `${scheduledTest.title} · Question 3`)).toBeVisible();
});
