import { advanceClockTo, createStudent } from './api.js';
import { submitAttempt } from './attempts.js';
import { registerStudent } from './registrations.js';

const PAST_GRACE_PERIOD_SEC = 121;

/**
 * Starts the test, and submits an attempt for a new student per entry of `valuesByName`.
 * Returns the students, each with its `attemptId`.
 */
export async function sitTest(scheduledTest, valuesByName) {
  const students = [];
  for (const displayName of Object.keys(valuesByName)) {
    students.push(await createStudent({ displayName }));
    await registerStudent(students.at(-1), scheduledTest.id);
  }
  await advanceClockTo(scheduledTest.startAt, 1);
  for (const [index, values] of Object.values(valuesByName).entries()) {
    students[index].attemptId = await submitAttempt(students[index], scheduledTest, values);
  }
  return students;
}

export function advancePastGracePeriod(scheduledTest) {
  return advanceClockTo(scheduledTest.endAt, PAST_GRACE_PERIOD_SEC);
}
