/** Properties of attemptRecord.js over random taps, failed writes, lost responses and restarts. */

import fc from 'fast-check';

import {
  buildAttemptRecord,
  buildLiveTest,
  buildStartedAttempt,
  buildSyncResponse,
  getHighestSequenceNumber,
  mergeAnswers,
  START_AT,
} from '../tests/liveTestBuilders';
import {
  addTimeSpent,
  applySyncResponse,
  buildSyncBody,
  changeAnswer,
  mergeStartedAttempt,
  recoverRecord,
  restoreRecord,
} from './attemptRecord';

const DEVICE_ID = 'device-1';
const SEQUENCE_RANGE_PER_DEVICE = 10 ** 9;
const STEP_DURATION_MS = 500;
const ACTIONS = ['tap', 'tap', 'view', 'sync', 'restart', 'recover'];
const PROPERTY_OPTIONS = { seed: 2027, numRuns: 500 };

/** Each tap enters the next integer, so a greater `numericValue` is a later tap. */
class AttemptSimulation {
  serverAnswers = {};
  sequenceBase = 0;
  tapCount = 0;
  nowMs = Date.parse(START_AT);
  record = buildAttemptRecord();
  storedRecord = { ...this.record, savedAt: this.nowMs };
  /** Question id → value of the latest tap since the last restart. */
  launchValues = {};
  /** Question id → value of the latest tap that reached the server. */
  deliveredValues = {};

  runStep(step) {
    this.nowMs += STEP_DURATION_MS;
    this[step.action](step);
    if (step.isWritten) this.storedRecord = { ...this.record, savedAt: this.nowMs + step.clockErrorMs };
  }

  readServerAttempt() {
    const highestNumber = Math.max(this.sequenceBase, getHighestSequenceNumber(this.serverAnswers));
    const answers = { ...this.serverAnswers };
    return buildStartedAttempt({ deviceId: DEVICE_ID, answers, nextSequenceNumber: highestNumber + 1 });
  }

  tap({ questionId }) {
    this.tapCount += 1;
    this.launchValues[questionId] = this.tapCount;
    this.record = changeAnswer(this.record, questionId, { numericValue: String(this.tapCount) });
  }

  view({ questionId }) {
    this.record = addTimeSpent(this.record, questionId, 1);
  }

  sync({ isResponseLost }) {
    const { answers } = buildSyncBody(this.record);
    mergeAnswers(this.serverAnswers, answers);
    for (const [id, value] of Object.entries(readValues(answers)))
      this.deliveredValues[id] = Math.max(value, this.deliveredValues[id] ?? 0);
    if (!isResponseLost) this.record = applySyncResponse(this.record, this.record, buildSyncResponse());
  }

  restart({ clockErrorMs }) {
    this.record = restoreRecord(this.storedRecord, this.nowMs + clockErrorMs);
    this.launchValues = {};
  }

  recover() {
    this.record = recoverRecord(this.record, this.readServerAttempt(), DEVICE_ID);
  }

  /** Another device takes the attempt, and this one takes it back. */
  changeDevice() {
    this.recover();
    this.sequenceBase = this.readServerAttempt().nextSequenceNumber + 2 * SEQUENCE_RANGE_PER_DEVICE;
    const start = { userId: 'user-1', test: buildLiveTest(), attempt: this.readServerAttempt() };
    this.record = mergeStartedAttempt(this.record, start);
  }
}

function readValues(answers) {
  return Object.fromEntries(Object.entries(answers).map(([id, answer]) => [id, Number(answer.numericValue)]));
}

function generateSteps(actions, clockErrorMs) {
  const step = fc.record({
    action: fc.constantFrom(...actions),
    questionId: fc.constantFrom('q1', 'q2'),
    isWritten: fc.boolean(),
    isResponseLost: fc.boolean(),
    clockErrorMs,
  });
  return fc.array(step, { maxLength: 60, size: 'max' });
}

function simulateSteps(steps) {
  const simulation = new AttemptSimulation();
  steps.forEach((step) => simulation.runStep(step));
  return simulation;
}

it('with a correct clock, keeps the latest tap that reached the server, even without a recovery', () => {
  function checkSteps(steps) {
    const simulation = simulateSteps(steps);
    simulation.sync({});

    expect(readValues(simulation.serverAnswers)).toEqual(simulation.deliveredValues);
    expect(simulation.deliveredValues).toMatchObject(simulation.launchValues);
  }

  fc.assert(fc.property(generateSteps(ACTIONS, fc.constant(0)), checkSteps), PROPERTY_OPTIONS);
});

it('with any clock and device changes, saves what the phone shows after a recovery', () => {
  function checkSteps(steps) {
    const simulation = simulateSteps(steps);
    simulation.recover();
    simulation.sync({});

    expect(simulation.serverAnswers).toEqual(simulation.record.answers);
    expect(readValues(simulation.serverAnswers)).toMatchObject(simulation.launchValues);
  }

  const clockErrorMs = fc.constantFrom(0, -3_600_000, 600_000, 3_600_000);
  const steps = generateSteps([...ACTIONS, 'changeDevice'], clockErrorMs);
  fc.assert(fc.property(steps, checkSteps), PROPERTY_OPTIONS);
});

it("stays below the next device's sequence range when savedAt is years too early", () => {
  const record = restoreRecord({ ...buildAttemptRecord(), savedAt: 0 }, Date.parse(START_AT));

  expect(record.nextSequenceNumber).toBeLessThan(SEQUENCE_RANGE_PER_DEVICE);
});

it('ignores a recovery response that predates taking the attempt back', () => {
  const restored = restoreRecord(buildAttemptRecord(), Date.parse(START_AT));
  const start = { userId: 'user-1', test: buildLiveTest(), attempt: buildStartedAttempt() };
  const record = mergeStartedAttempt(restored, start);

  expect(recoverRecord(record, buildStartedAttempt({ deviceId: 'device-2' }), DEVICE_ID)).toBe(record);
});
