import { test } from '@playwright/test';

import { advanceClockTo, createStudent, signIn } from '../support/api.js';
import { createRegistration } from '../support/attempts.js';
import { getVisibleText, openApp } from '../support/pages.js';
import { captureQueryStates, captureScreenshot, captureVariants } from '../support/screenshots.js';

async function captureWhenVisible(page, text, name, capture = captureScreenshot) {
  await getVisibleText(page, text).last().waitFor();
  await capture(page, `tests/${name}`);
}

test('list, detail and expert profile', async ({ page, browser }) => {
  const student = await signIn('student@kasauti.example');
  // Other specs register the seeded student, so the detail screen needs a new one.
  const newStudent = await createStudent();
  const { items } = await newStudent.get('/tests');
  const { id: testId } = items.findLast((item) => item.title.startsWith('Sample') && item.feeInr > 0);
  const { experts } = await student.get(`/tests/${testId}`);
  const screens = [
    { name: 'list', user: student, path: 'tests', text: 'Starts in' },
    { name: 'detail', user: newStudent, path: `tests/${testId}`, text: 'Syllabus coverage' },
    { name: 'expert', user: student, path: `experts/${experts[0].id}`, text: 'Latest tests' },
  ];

  for (const { name, user, path, text } of screens) {
    await openApp(page, user, path);
    await captureWhenVisible(page, text, name, captureVariants);
    await captureQueryStates(browser, user, path, `tests/${name}`);
  }
});

test('empty lists', async ({ page }) => {
  await openApp(page, await createStudent(), 'tests');
  await page.getByRole('tab', { name: 'Registered' }).click();
  await captureWhenVisible(page, 'You have no test coming up', 'list.empty-filter');

  await page.route('**/tests?*', (route) => route.fulfill({ json: { items: [], nextCursor: null } }));
  await openApp(page, await createStudent(), 'tests');
  await captureWhenVisible(page, 'No tests scheduled', 'list.empty');
});

test('a registered test from before its start to after its end', async ({ page }) => {
  const { liveTest, student } = await createRegistration();
  const path = `tests/${liveTest.id}`;
  await openApp(page, student, path);
  await captureWhenVisible(page, 'Remind me', 'detail.registered', captureVariants);
  await page.getByRole('button', { name: /^Physics/ }).click();
  await getVisibleText(page, 'Kinematics').scrollIntoViewIfNeeded();
  await captureScreenshot(page, 'tests/detail.units');

  await advanceClockTo(liveTest.startAt, 60);
  await openApp(page, student, 'tests');
  await captureWhenVisible(page, 'Join now', 'list.live', captureVariants);
  await openApp(page, await createStudent(), path);
  await captureWhenVisible(page, 'Registration closed', 'detail.closed');

  await advanceClockTo(liveTest.endAt);
  await openApp(page, student, path);
  await captureWhenVisible(page, 'You did not take this test', 'detail.missed');
});
