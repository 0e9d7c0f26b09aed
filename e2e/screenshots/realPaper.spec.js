import { test } from '@playwright/test';

import { createStudent } from '../support/api.js';
import { expectQuestion, goToNextQuestion, openPlayer } from '../support/attempts.js';
import { scheduleRealPaper, skipWithoutRealData } from '../support/realPaper.js';
import { registerStudent } from '../support/registrations.js';
import { captureScreenshot } from '../support/screenshots.js';

skipWithoutRealData();
test.use({ viewport: { width: 360, height: 1800 } });

test('every question of a real paper', async ({ page }) => {
  test.slow();
  const { liveTest, keys } = await scheduleRealPaper();
  const student = await createStudent();
  await registerStudent(student, liveTest.id);
  await openPlayer(page, student, liveTest);

  for (let number = 1; number <= keys.length; number += 1) {
    if (number > 1) await goToNextQuestion(page);
    await expectQuestion(page, number);
    await captureScreenshot(page, `real-paper/${String(number).padStart(2, '0')}`);
  }
});
