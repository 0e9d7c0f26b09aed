import { test } from '@playwright/test';

import { advanceClockTo, createStudent } from '../support/api.js';
import {
  answerQuestion,
  createRegistration,
  expectQuestion,
  fillStorage,
  goToNextQuestion,
  openPlayer,
  startAttempt,
  submitInPlayer,
} from '../support/attempts.js';
import { buildQuestionRow, SAMPLE_QUESTION_ROWS } from '../support/examPapers.js';
import { clickButton, getVisibleText, openApp, openConsole } from '../support/pages.js';
import { captureQueryStates, captureScreenshot, captureVariants } from '../support/screenshots.js';

const ROLLING_SPHERE_ROW = buildQuestionRow({
  question:
    'A solid sphere of mass $m$ and radius $R$ rolls without slipping down a plane inclined at $\\theta$. ' +
    'Its moment of inertia is $$I=\\tfrac{2}{5}mR^2$$ The acceleration of its centre is',
  question_hi:
    'द्रव्यमान $m$ और त्रिज्या $R$ का एक ठोस गोला, कोण $\\theta$ वाले नत तल पर बिना फिसले लुढ़कता है। इसका त्वरण है',
  options: ['', '\\tfrac{2}{3}', '\\tfrac{5}{7}', '\\tfrac{1}{2}'].map(
    (factor) => `$${factor}g\\sin\\theta$`,
  ),
  answer: 'C',
});
const DENSE_ROWS = [
  {
    question:
      'Match List I with List II.\n\n| List I | List II |\n|---|---|\n' +
      '| (A) Coefficient of viscosity | (I) $[ML^{-1}T^{-1}]$ |\n' +
      '| (B) Permittivity of free space | (II) $[M^{-1}L^{-3}T^{4}A^{2}]$ |',
    options: ['A-I, B-II', 'A-II, B-I', 'A-I, B-I', 'A-II, B-II'],
    answer: 'A',
  },
  {
    question:
      'The table gives the speed of a car.\n\n| Time (s) | 0 | 10 | 20 | 30 | 40 | 50 | 60 | 70 |\n' +
      '|---|---|---|---|---|---|---|---|---|\n| Speed | 0.0 | 12.5 | 25.0 | 37.5 | 50.0 | 62.5 | 75.0 | 87.5 |\n\n' +
      'Evaluate $$\\frac{\\sqrt{1+x+x^2+x^3+x^4+x^5+x^6+x^7+x^8+x^9+x^{10}+x^{11}}}{1+x}$$ at $x=0$.',
    options: ['$\\sin x+\\sin 2x+\\sin 3x+\\sin 4x+\\sin 5x+\\cos 6x$', '0', '2', '3'],
    answer: 'A',
  },
  {
    question_hi:
      'निम्नलिखित कथनों पर विचार कीजिए:\n1. प्रकाश की चाल निर्वात में सबसे अधिक होती है।\n2. ध्वनि निर्वात में चलती है।',
    option_a_hi: 'केवल 1',
    option_b_hi: 'केवल 2',
    option_c_hi: '1 और 2 दोनों',
    option_d_hi: 'न तो 1 और न ही 2',
    type: 'single',
    answer: 'A',
  },
].map(buildQuestionRow);
const TEST_OPTIONS = {
  title: 'Full Syllabus Test 7',
  titleHi: 'पूर्ण पाठ्यक्रम टेस्ट 7',
  durationMin: 180,
  rows: ['Physics', 'Chemistry', 'Mathematics'].flatMap((subject) =>
    Array.from({ length: 25 }, (_, index) => ({
      ...(index < 20 ? ROLLING_SPHERE_ROW : SAMPLE_QUESTION_ROWS[3]),
      subject,
      topic: '',
    })),
  ),
};

test('waiting room', async ({ page, browser }) => {
  const { liveTest, student } = await createRegistration({
    title: TEST_OPTIONS.title,
    titleHi: TEST_OPTIONS.titleHi,
  });
  const path = `tests/${liveTest.id}/waiting-room`;
  await captureQueryStates(browser, student, path, 'live-test/waiting-room');
  await openApp(page, student, path);
  await getVisibleText(page, 'Remind me').waitFor();
  await captureScreenshot(page, 'live-test/waiting-room.early');

  await advanceClockTo(liveTest.startAt, -250);
  await page.reload();
  await getVisibleText(page, 'Paper downloaded').waitFor();
  await captureVariants(page, 'live-test/waiting-room');

  await advanceClockTo(liveTest.endAt);
  await page.reload();
  await getVisibleText(page, 'This test has ended.').waitFor();
  await captureScreenshot(page, 'live-test/waiting-room.ended');
});

test('player, submit and live monitor', async ({ page, context, browser }) => {
  const { liveTest, student } = await createRegistration(TEST_OPTIONS);
  await openPlayer(page, student, liveTest);
  for (let number = 1; number <= 8; number += 1) {
    if (number % 3 !== 0) await answerQuestion(page, number % 4);
    if (number === 5 || number === 6) await page.getByRole('checkbox', { name: 'Mark for review' }).click();
    await goToNextQuestion(page);
  }
  await answerQuestion(page, 2);
  await captureVariants(page, 'live-test/player');

  await clickButton(page, /^All questions/);
  await captureVariants(page, 'live-test/palette');
  await clickButton(page, /^Question 21,/);
  await expectQuestion(page, 21);
  await answerQuestion(page, '-7.5');
  await captureVariants(page, 'live-test/numeric');

  await clickButton(page, 'Submit');
  await captureVariants(page, 'live-test/submit');
  await clickButton(page, 'Keep answering');
  await clickButton(page, /^All questions/);
  await clickButton(page, 'Leave');
  await captureScreenshot(page, 'live-test/leave');
  await clickButton(page, 'Stay in the test');

  await liveTest.editor.post(`/staff/tests/${liveTest.id}/announcements`, {
    text: 'In the rolling sphere question, take g as 10 m/s².',
    textHi: 'लुढ़कते गोले वाले प्रश्न में g का मान 10 m/s² लें।',
  });
  const { id: attemptId } = await startAttempt(student, liveTest.id);
  await student.put(`/attempts/${attemptId}/answers`, { backgroundCount: 2, backgroundSec: 74 });
  await advanceClockTo(liveTest.endAt, -615);
  await openApp(page, student);
  await getVisibleText(page, 'Your test is still running').waitFor();
  await captureScreenshot(page, 'live-test/resume');
  await clickButton(page, 'Resume test');
  await getVisibleText(page, '10 minutes left').waitFor();
  await captureScreenshot(page, 'live-test/player.warning');

  const consolePage = await browser.newPage();
  await openConsole(consolePage, liveTest.editor, `tests/${liveTest.id}/live`);
  await consolePage.getByRole('cell', { name: 'Riya S.' }).waitFor();
  await captureScreenshot(consolePage, 'live-test/console-monitor', { fullPage: true });
  await consolePage.close();

  await context.setOffline(true);
  await answerQuestion(page, '2');
  await captureScreenshot(page, 'live-test/player.offline');
  await submitInPlayer(page);
  await captureScreenshot(page, 'live-test/submitted.queued');
  await context.setOffline(false);
  await getVisibleText(page, 'Test submitted').waitFor();
  await captureVariants(page, 'live-test/submitted');
});

test('tables, long formulas and a Hindi-only question at 320 px', async ({ page }) => {
  const { liveTest, student } = await createRegistration({
    rows: DENSE_ROWS,
    marking: { correct: 2, wrong: 0 },
  });
  await page.setViewportSize({ width: 320, height: 844 });
  await openPlayer(page, student, liveTest);

  for (const [index, name] of ['match-list', 'wide-content', 'hindi-only'].entries()) {
    if (index > 0) await goToNextQuestion(page);
    await captureScreenshot(page, `live-test/player.${name}`);
  }
});

test('an interrupted download, a late join and the deadline', async ({ page }) => {
  const { liveTest, student } = await createRegistration();
  await advanceClockTo(liveTest.startAt, 300);
  await page.route('**/paper', (route) => route.abort());
  await openApp(page, student, `tests/${liveTest.id}/waiting-room`);
  await getVisibleText(page, 'Download interrupted').waitFor();
  await captureScreenshot(page, 'live-test/waiting-room.interrupted');
  await page.unrouteAll();
  await expectQuestion(page, 1);
  await answerQuestion(page, 1);

  await page.route('**/answers', () => {});
  await advanceClockTo(liveTest.endAt, -5);
  await page.reload();
  await getVisibleText(page, 'Sending your last answers').waitFor();
  await captureScreenshot(page, 'live-test/submitted.time-up');
  await page.unrouteAll();
  await getVisibleText(page, 'submitted automatically').waitFor();
  await captureScreenshot(page, 'live-test/submitted.auto');
});

test('full storage, and a cancellation during the test', async ({ page }) => {
  const { liveTest, student } = await createRegistration();
  await openPlayer(page, student, liveTest);
  await fillStorage(page);
  await answerQuestion(page, 1);
  await getVisibleText(page, 'could not save your answers').waitFor();
  await captureScreenshot(page, 'live-test/player.storage-full');

  await liveTest.editor.post(`/staff/tests/${liveTest.id}/cancel`, { reason: 'A power cut.' });
  await getVisibleText(page, 'Test cancelled').waitFor({ timeout: 36_000 });
  await captureScreenshot(page, 'live-test/submitted.cancelled');
});

test('another phone, and no registration', async ({ page }) => {
  const { liveTest, student } = await createRegistration();
  await openPlayer(page, student, liveTest);
  await answerQuestion(page, 1);
  await startAttempt(student, liveTest.id, 'second-phone');
  await page.reload();
  await getVisibleText(page, 'Test moved to another phone').waitFor();
  await captureScreenshot(page, 'live-test/submitted.superseded');

  await openApp(page, await createStudent(), `tests/${liveTest.id}/waiting-room`);
  await getVisibleText(page, 'You are not registered').waitFor();
  await captureScreenshot(page, 'live-test/waiting-room.unregistered');
});
