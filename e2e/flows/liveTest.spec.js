import { expect, test } from '@playwright/test';

import { advanceClockTo, signIn } from '../support/api.js';
import {
  answerQuestion,
  answerQuestions,
  createRegistration,
  expectQuestion,
  fetchAttempt,
  fillStorage,
  openPlayer,
  submitInPlayer,
} from '../support/attempts.js';
import { API_URL } from '../support/environment.js';
import { getVisibleText, openApp, openConsole } from '../support/pages.js';

const OFFLINE_BANNER = 'Offline – answers saved on device';
// Two sync intervals at their longest.
const SYNC_TIMEOUT_MS = 36_000;

function expectServerValues(student, liveTest, expectedValues) {
  return expect
    .poll(async () => (await fetchAttempt(student, liveTest)).values, { timeout: SYNC_TIMEOUT_MS })
    .toEqual(expectedValues);
}

/** Reconnecting syncs at once, which spares the test the 15-second interval. */
async function triggerSync(page) {
  await page.context().setOffline(true);
  await getVisibleText(page, OFFLINE_BANNER).waitFor();
  await page.context().setOffline(false);
}

test('acceptance 3: the waiting room moves to the player at the start', async ({ page }) => {
  const { liveTest, student } = await createRegistration();
  await advanceClockTo(liveTest.startAt, -10);

  await openApp(page, student, `tests/${liveTest.id}/waiting-room`);

  await expect(getVisibleText(page, 'Paper downloaded')).toBeVisible();
  await expectQuestion(page, 1);
  await expect(page.getByRole('timer')).toHaveAccessibleName(/Time left (30:00|29:5)/);
});

test('acceptance 4: three answers given offline reach the server on reconnect', async ({ page, context }) => {
  const { liveTest, student } = await createRegistration();
  await openPlayer(page, student, liveTest);

  await context.setOffline(true);
  await answerQuestions(page, [1, 2, 0]);
  await expect(getVisibleText(page, OFFLINE_BANNER)).toBeVisible();
  await expectServerValues(student, liveTest, [null, null, null, null]);
  await context.setOffline(false);

  await expectServerValues(student, liveTest, [1, 2, 0, null]);
  await expect(getVisibleText(page, 'Saved', { exact: true })).toBeVisible();
});

test('acceptance 5: the test submits itself when the timer reaches the end', async ({ page }) => {
  const { liveTest, student } = await createRegistration();
  await openPlayer(page, student, liveTest);
  await answerQuestions(page, [1, null, null, '-7.5']);

  await advanceClockTo(liveTest.endAt, -3);
  await triggerSync(page);

  await expect(getVisibleText(page, 'Your test was submitted automatically.')).toBeVisible();
  expect(await fetchAttempt(student, liveTest)).toMatchObject({
    state: 'auto_submitted',
    values: [1, null, null, '-7.5'],
  });
});

test('answers survive a restart without a network and sync without a tap', async ({ page }) => {
  const { liveTest, student } = await createRegistration();
  await openPlayer(page, student, liveTest);
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await answerQuestions(page, [3, 0, 2]);

  await openApp(page, student);
  await page.getByRole('button', { name: 'Resume test' }).click();
  await expectQuestion(page, 3);
  await expect(page.getByRole('radio').nth(2)).toBeChecked();
  await openApp(page, student);
  await page.getByRole('button', { name: 'Resume test' }).waitFor();
  await page.unrouteAll();

  await expectServerValues(student, liveTest, [3, 0, 2, null]);
});

test('answers that full storage lost in a restart come back from the server and can be changed', async ({
  page,
}) => {
  const { liveTest, student } = await createRegistration();
  await openPlayer(page, student, liveTest);
  await fillStorage(page);
  for (const choice of [0, 1, 2]) await answerQuestion(page, choice);
  await expectServerValues(student, liveTest, [2, null, null, null]);

  await page.reload();
  await expect(page.getByRole('radio').nth(2)).toBeChecked();
  await answerQuestion(page, 3);
  await triggerSync(page);

  await expectServerValues(student, liveTest, [3, null, null, null]);
});

test('a late joiner whose download fails gets the paper by range, and the remaining time', async ({
  page,
}) => {
  const { liveTest, student } = await createRegistration();
  await advanceClockTo(liveTest.startAt, 600);
  await page.route('**/paper', (route) => route.abort(), { times: 1 });
  const rangeResponse = page.waitForResponse((response) => response.status() === 206);

  await openApp(page, student, `tests/${liveTest.id}/waiting-room`);

  await rangeResponse;
  await expectQuestion(page, 1);
  await expect(page.getByRole('timer')).toHaveAccessibleName(/Time left 19:/);
});

test('a student who is signed out during a test signs in again and loses no answer', async ({ page }) => {
  const { liveTest, student } = await createRegistration();
  await openPlayer(page, student, liveTest);
  await page.context().setOffline(true);
  await answerQuestions(page, [1, 2]);
  await student.post('/auth/sign-out');
  await page.context().setOffline(false);
  await expect(getVisibleText(page, 'You were signed out during your test')).toBeVisible();

  const signedInAgain = await signIn(student.email);
  await openApp(page, signedInAgain);
  await page.getByRole('button', { name: 'Resume test' }).click();

  await expectQuestion(page, 2);
  await expectServerValues(signedInAgain, liveTest, [1, 2, null, null]);
});

test('a submit made offline is queued and sent on reconnect', async ({ page, context }) => {
  const { liveTest, student } = await createRegistration();
  await openPlayer(page, student, liveTest);
  await context.setOffline(true);
  await answerQuestion(page, 1);

  await submitInPlayer(page);
  await expect(getVisibleText(page, 'Submission queued')).toBeVisible();
  await context.setOffline(false);

  await expect(getVisibleText(page, 'Test submitted')).toBeVisible();
  expect(await fetchAttempt(student, liveTest)).toMatchObject({
    state: 'submitted',
    values: [1, null, null, null],
  });
});

test("a second phone's changes stand and the first phone's queue fills the rest", async ({
  page,
  browser,
}) => {
  const { liveTest, student } = await createRegistration();
  await openPlayer(page, student, liveTest);
  await page.context().setOffline(true);
  await answerQuestions(page, [0, 0, 0]);

  const secondPhone = await browser.newPage();
  await openPlayer(secondPhone, student, liveTest);
  await answerQuestions(secondPhone, [3, null, null, '6']);
  await triggerSync(secondPhone);
  await expectServerValues(student, liveTest, [3, null, null, '6']);
  await secondPhone.close();
  await page.context().setOffline(false);

  await expect(getVisibleText(page, 'Test moved to another phone')).toBeVisible();
  await expectServerValues(student, liveTest, [3, 0, 0, '6']);
  await page.getByRole('button', { name: 'Continue on this phone' }).click();
  await expect(page.getByRole('button', { name: 'All questions, 4 of 4 answered' })).toBeVisible();
});

test("an editor's announcement appears in the player", async ({ page, browser }) => {
  const { liveTest, student } = await createRegistration();
  await openPlayer(page, student, liveTest);
  const consolePage = await browser.newPage();
  await openConsole(consolePage, liveTest.editor, `tests/${liveTest.id}/live`);
  await expect(consolePage.getByText('100% of registered')).toBeVisible();

  await consolePage.getByLabel('Announcement', { exact: true }).fill('Take g as 10 m/s².');
  await consolePage.getByRole('button', { name: 'Send to participants' }).click();
  await consolePage.getByRole('button', { name: 'Send', exact: true }).click();
  await consolePage.getByText('Announcement sent.').waitFor();
  await consolePage.close();
  await triggerSync(page);

  await expect(getVisibleText(page, 'Take g as 10 m/s².')).toBeVisible();
});
