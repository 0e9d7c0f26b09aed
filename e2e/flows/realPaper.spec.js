import { expect, test } from '@playwright/test';

import { createStudent } from '../support/api.js';
import {
  answerQuestion,
  expectQuestion,
  goToNextQuestion,
  openPlayer,
  submitInPlayer,
} from '../support/attempts.js';
import { clickButton, getVisibleText, openApp } from '../support/pages.js';
import { scheduleRealPaper, skipWithoutRealData } from '../support/realPaper.js';
import { payWithTestCard } from '../support/registrations.js';
import { advancePastGracePeriod, sitTest } from '../support/results.js';

const RAW_LATEX_PATTERN = /[\\$]|[_^]\{/;

/** Of every five questions, three are answered correctly, one wrongly, and one is skipped. */
function chooseAnswer(key, index) {
  if (index % 5 === 4) return null;
  if (index % 5 !== 3) return key;
  return typeof key === 'number' ? (key + 1) % 4 : `-${key}`;
}

skipWithoutRealData();

test('a real 75-question paper is imported, paid for, sat, evaluated and published', async ({ page }) => {
  const { liveTest, keys } = await scheduleRealPaper();
  const student = await createStudent();
  expect(keys).toHaveLength(75);

  await test.step('the student pays by card', async () => {
    await openApp(page, student, `tests/${liveTest.id}`);
    await clickButton(page, 'Pay and register');
    await payWithTestCard(page);
    await expect(page.getByRole('dialog').getByRole('heading', { name: 'Registered' })).toBeVisible();
  });

  await sitTest(liveTest, { 'Arjun K.': keys.slice(0, 41), 'Meera P.': keys.slice(0, 20), 'Kabir D.': [] });

  await test.step('the student reads and answers every question', async () => {
    await openPlayer(page, student, liveTest);
    for (const [index, answer] of keys.map(chooseAnswer).entries()) {
      if (index > 0) await goToNextQuestion(page);
      await expectQuestion(page, index + 1);
      const texts = await page.getByTestId('rich-text').allInnerTexts();
      expect(texts).toHaveLength(typeof keys[index] === 'number' ? 5 : 1);
      expect(texts.join('\n'), `question ${index + 1}`).not.toMatch(RAW_LATEX_PATTERN);
      if (answer !== null) await answerQuestion(page, answer);
    }
    await submitInPlayer(page);
    await expect(getVisibleText(page, 'Test submitted')).toBeVisible();
  });

  await test.step('the published result has 45 × 4 − 15 marks, one above the next participant', async () => {
    await advancePastGracePeriod(liveTest);
    await liveTest.editor.post(`/staff/tests/${liveTest.id}/publish`);
    await openApp(page, student, `results/${(await student.get('/attempts')).items[0].id}`);
    for (const text of ['You · 165', 'Rank 1', '75.00', 'You won ₹100']) {
      await expect(getVisibleText(page, text, { exact: true })).toBeVisible();
    }
    expect((await student.get('/wallet')).balanceInr).toBe(100);
  });
});
