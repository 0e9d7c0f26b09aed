import fc from 'fast-check';

import {
  buildAttemptRecord,
  buildLiveTest,
  buildStartedAttempt,
  buildSyncResponse,
  mergeAnswers,
} from '../tests/liveTestBuilders';
import {
  addTimeSpent,
  applySyncResponse,
  buildSyncBody,
  changeAnswer,
  hasUnsyncedChanges,
  isAnswered,
  mergeStartedAttempt,
  queueSubmit,
} from './attemptRecord';

function resumeAttempt(record, overrides) {
  return mergeStartedAttempt(record, {
    userId: 'user-1',
    test: buildLiveTest(),
    attempt: buildStartedAttempt(overrides),
  });
}

it('keeps an answer queued that changed while a sync was in flight', () => {
  const sent = changeAnswer(changeAnswer(buildAttemptRecord(), 'q1', { choice: 0 }), 'q2', { choice: 0 });

  const record = applySyncResponse(changeAnswer(sent, 'q1', { choice: 1 }), sent, buildSyncResponse());

  expect(buildSyncBody(record).answers).toEqual({
    q1: expect.objectContaining({ choice: 1, sequenceNumber: 3 }),
  });
  expect(hasUnsyncedChanges(record)).toBe(true);
});

it.each([
  ['-7', true],
  ['0', true],
  ['7.0', true],
  ['-', false],
  ['-.', false],
])('reads the numeric entry %s as answered: %s', (numericValue, expected) => {
  expect(isAnswered({ choice: null, numericValue })).toBe(expected);
});

it('takes no sequence number for viewing a question', () => {
  const record = addTimeSpent(buildAttemptRecord(), 'q1', 5);

  expect(record.answers.q1).toMatchObject({ sequenceNumber: 0, timeSpentSec: 5 });
  expect(hasUnsyncedChanges(record)).toBe(false);
});

it('accepts no change after a submit is queued', () => {
  const record = queueSubmit(buildAttemptRecord());
  expect(changeAnswer(record, 'q1', { choice: 1 })).toBe(record);
});

it("on resumption takes the other phone's changes and keeps the rest of its queue", () => {
  const local = changeAnswer(changeAnswer(buildAttemptRecord(), 'q1', { choice: 0 }), 'q2', { choice: 0 });
  const answers = { q1: { ...local.answers.q1, choice: 3, sequenceNumber: 1001 } };

  const record = resumeAttempt(local, { answers, nextSequenceNumber: 2001 });

  expect(record).toMatchObject({
    answers: { q1: { choice: 3 }, q2: { choice: 0 } },
    unsyncedIds: ['q2'],
    nextSequenceNumber: 2001,
  });
});

it('is not superseded by the response to a request from before its resumption', () => {
  const sent = buildAttemptRecord();

  const record = applySyncResponse(resumeAttempt(sent), sent, buildSyncResponse({ isActiveDevice: false }));

  expect(record.status).toBe('active');
});

it('leaves the server equal to the phone after any duplicated, dropped and reordered syncs', () => {
  const questionId = fc.constantFrom('q1', 'q2', 'q3');
  const fields = fc.oneof(
    fc.record({ choice: fc.constantFrom(0, 1, 2, 3, null) }),
    fc.record({ marked: fc.boolean() }),
  );
  const step = fc.record({
    action: fc.constantFrom('change', 'view', 'send', 'deliver', 'respond'),
    questionId,
    fields,
    index: fc.nat(),
  });

  function runSteps(steps) {
    let record = buildAttemptRecord();
    const serverAnswers = {};
    const requests = [];
    const delivered = [];
    const deliver = (sent) => mergeAnswers(serverAnswers, buildSyncBody(sent).answers);

    // A request or a response that is never picked is dropped, and one that is picked twice is duplicated.
    for (const { action, index, ...change } of steps) {
      if (action === 'change') record = changeAnswer(record, change.questionId, change.fields);
      if (action === 'view') record = addTimeSpent(record, change.questionId, index % 3);
      if (action === 'send') requests.push(record);
      if (action === 'deliver' && requests.length > 0) {
        delivered.push(requests[index % requests.length]);
        deliver(delivered.at(-1));
      }
      if (action === 'respond' && delivered.length > 0) {
        record = applySyncResponse(record, delivered[index % delivered.length], buildSyncResponse());
      }
    }
    deliver(record);
    expect(serverAnswers).toEqual(record.answers);
    requests.forEach(deliver);
    expect(serverAnswers).toEqual(record.answers);
  }

  fc.assert(fc.property(fc.array(step, { maxLength: 80, size: 'max' }), runSteps), {
    seed: 2027,
    numRuns: 500,
  });
});
