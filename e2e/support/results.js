import { advanceClockTo, createStudent } from './api.js';
import { registerStudent } from './registrations.js';

const PAST_GRACE_PERIOD_SEC = 121;

/** `values` holds a choice index, a numeric string or null for each question, in paper order. */
export async function submitAnswers(student, scheduledTest, values) {
  const { id } = await student.post('/attempts', { testId: scheduledTest.id });
  const answers = values.map((value, index) => [
    scheduledTest.questions[index].id,
    {
      choice: typeof value === 'number' ? value : null,
      numericValue: typeof value === 'string' ? value : null,
      timeSpentSec: 45,
      sequenceNumber: index + 1,
    },
  ]);
  await student.post(`/attempts/${id}/submit`, { answers: Object.fromEntries(answers) });
  return id;
}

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
    students[index].attemptId = await submitAnswers(students[index], scheduledTest, values);
  }
  return students;
}

export function advancePastGracePeriod(scheduledTest) {
  return advanceClockTo(scheduledTest.endAt, PAST_GRACE_PERIOD_SEC);
}
