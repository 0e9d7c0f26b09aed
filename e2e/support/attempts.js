import { expect } from '@playwright/test';

import { advanceClockTo, createStudent } from './api.js';
import { createScheduledTest } from './examPapers.js';
import { openApp } from './pages.js';
import { registerStudent } from './registrations.js';

/** Returns a new student and a test that they are registered for. Takes the options of `createScheduledTest`. */
export async function createRegistration(testOptions) {
  const liveTest = await createScheduledTest(testOptions);
  const student = await createStudent();
  await registerStudent(student, liveTest.id);
  return { liveTest, student };
}

export function startAttempt(student, testId, deviceId) {
  return student.post('/attempts', { testId, deviceId });
}

/** `values` has one entry per question: a choice index, a numeric string, or null for a blank. */
export function buildAnswers(liveTest, values) {
  const entries = values.map((value, index) => [
    liveTest.questions[index].id,
    {
      choice: typeof value === 'number' ? value : null,
      numericValue: typeof value === 'string' ? value : null,
      timeSpentSec: 30,
      sequenceNumber: index + 1,
    },
  ]);
  return Object.fromEntries(entries);
}

/** Starts and submits an attempt at a live test through the API. Returns the attempt's id. */
export async function submitAttempt(student, liveTest, values) {
  const { id } = await startAttempt(student, liveTest.id);
  await student.post(`/attempts/${id}/submit`, { answers: buildAnswers(liveTest, values) });
  return id;
}

/** Returns the server's copy of the student's attempt, and its `values` in the form that `buildAnswers` takes. */
export async function fetchAttempt(student, liveTest) {
  const attempt = await startAttempt(student, liveTest.id);
  const answers = liveTest.questions.map(({ id }) => attempt.answers[id]);
  return { ...attempt, values: answers.map((answer) => answer?.choice ?? answer?.numericValue ?? null) };
}

export function expectQuestion(page, number) {
  return expect(page.getByRole('heading', { name: `Question ${number} of` })).toBeVisible();
}

/** Advances the clock to the start, and enters the player through the waiting room. */
export async function openPlayer(page, student, liveTest) {
  await advanceClockTo(liveTest.startAt);
  await openApp(page, student, `tests/${liveTest.id}/waiting-room`);
  await expectQuestion(page, 1);
}

/** Answers the open question with a choice index or a numeric string. */
export async function answerQuestion(page, value) {
  if (typeof value === 'number') return page.getByRole('radio').nth(value).click();
  for (const character of value) {
    const name = { '-': 'Plus or minus', '.': 'Decimal point' }[character] ?? character;
    await page.getByRole('button', { name, exact: true }).click();
  }
}

export function goToNextQuestion(page) {
  return page.getByRole('button', { name: 'Next', exact: true }).click();
}

/** Answers consecutive questions from the open one. A null skips its question. */
export async function answerQuestions(page, values) {
  for (const [index, value] of values.entries()) {
    if (index > 0) await goToNextQuestion(page);
    if (value !== null) await answerQuestion(page, value);
  }
}

export async function submitInPlayer(page) {
  await page.getByRole('button', { name: 'Submit', exact: true }).click();
  await page.getByRole('button', { name: 'Submit test' }).click();
}

/** Makes every write of the answer queue fail until the page is reloaded. */
export function fillStorage(page) {
  return page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('storage is full', 'QuotaExceededError');
    };
  });
}
