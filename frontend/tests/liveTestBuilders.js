import { createCipheriv, randomBytes } from 'node:crypto';

import { strToU8, zipSync } from 'fflate';

import { getDeviceId } from '../services/deviceId';
import { anchorServerClock } from '../services/serverClock';
import { mergeStartedAttempt } from '../stores/attemptRecord';
import { useAttemptStore } from '../stores/attemptStore';
import { resetPaperDownload } from '../stores/paperDownloadStore';
import { buildPage } from './builders';
import { mockApi } from './mockApi';

const PAPER_KEY = Buffer.alloc(32, 7);
const FIGURE = { type: 'figure', alt: 'Circuit', uri: 'data:image/webp;base64,', width: 200, height: 100 };

export const START_AT = '2027-01-10T03:30:00.000Z';
export const END_AT = '2027-01-10T04:00:00.000Z';
const RESULTS_AT = '2027-01-10T12:30:00.000Z';

export function buildLiveTest(overrides) {
  return {
    id: 'test-1',
    title: 'Mock Test 1',
    titleHi: null,
    state: 'scheduled',
    waitingRoomOpensAt: '2027-01-10T03:20:00.000Z',
    startAt: START_AT,
    endAt: END_AT,
    resultsAt: RESULTS_AT,
    marking: { correct: 2, wrong: -2 / 3, correctText: '2', wrongText: '-2/3' },
    questionCount: 4,
    registeredCount: 4812,
    registration: { status: 'registered' },
    ...overrides,
  };
}

function buildRichText(text) {
  return [{ type: 'paragraph', children: [{ type: 'text', text }] }];
}

/** The first half is Physics and the rest Chemistry. The second question has a figure, and the last is numeric. */
export function buildPaper(questionCount = 4, overrides = {}) {
  const questions = Array.from({ length: questionCount }, (_, index) => {
    const isNumeric = index === questionCount - 1;
    const options = isNumeric ? [] : ['Alpha', 'Beta', 'Gamma', 'Delta'].map(buildRichText);
    return {
      id: `q${index + 1}`,
      subject: index < questionCount / 2 ? 'Physics' : 'Chemistry',
      type: isNumeric ? 'numeric' : 'single',
      content: {
        en: { text: [...buildRichText(`Stem ${index + 1}`), ...(index === 1 ? [FIGURE] : [])], options },
        hi: { text: buildRichText(`कथन ${index + 1}`), options },
      },
    };
  });
  return { version: 1, isShuffled: false, questions, ...overrides };
}

function serializeAsAscii(value) {
  const escapeCharacter = (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
  return JSON.stringify(value).replace(/[^ -~]/g, escapeCharacter);
}

function buildArchive({ questions, ...fields }) {
  const manifest = {
    ...fields,
    questions: questions.map(({ id, subject, type }) => ({ id, subject, type })),
  };
  const entries = [['manifest', manifest], ...questions.map(({ id, content }) => [id, content])];
  return zipSync(
    Object.fromEntries(entries.map(([name, value]) => [`${name}.json`, strToU8(serializeAsAscii(value))])),
  );
}

export function encryptPaper(paper) {
  const nonce = randomBytes(12);
  const cipher = createCipheriv('aes-256-gcm', PAPER_KEY, nonce);
  const ciphertext = [cipher.update(buildArchive(paper)), cipher.final()];
  return Uint8Array.from(Buffer.concat([nonce, ...ciphertext, cipher.getAuthTag()])).buffer;
}

export function buildStartedAttempt(overrides) {
  return {
    id: 'attempt-1',
    state: 'in_progress',
    answers: {},
    decryptionKey: PAPER_KEY.toString('base64'),
    nextSequenceNumber: 1,
    backgroundCount: 0,
    backgroundSec: 0,
    endAt: END_AT,
    resultsAt: RESULTS_AT,
    ...overrides,
  };
}

export function buildAttemptRecord(test = buildLiveTest()) {
  return mergeStartedAttempt(undefined, { userId: 'user-1', test, attempt: buildStartedAttempt() });
}

export function buildSyncResponse(overrides) {
  return { state: 'in_progress', isActiveDevice: true, announcements: [], ...overrides };
}

/** The server's merge rule: the highest sequence number wins, and then the longest time. */
export function mergeAnswers(storedAnswers, answers) {
  for (const [id, answer] of Object.entries(answers)) {
    const stored = storedAnswers[id];
    const difference =
      stored && (answer.sequenceNumber - stored.sequenceNumber || answer.timeSpentSec - stored.timeSpentSec);
    if (!stored || difference > 0) storedAnswers[id] = answer;
  }
}

export function getHighestSequenceNumber(answers) {
  return Math.max(0, ...Object.values(answers).map(({ sequenceNumber }) => sequenceNumber));
}

/** Forgets what the app holds in memory, as killing it does. */
export function clearAttemptMemory() {
  useAttemptStore.setState(useAttemptStore.getInitialState());
  resetPaperDownload();
}

/**
 * Serves one test from the time `now`. While `isReachable` is false, answers get a network error.
 * `errorReply` is a `[status, body]` reply to answers, and `response` overrides fields of a successful one.
 * `deviceId` is the active device, when that is another one.
 */
export function createFakeLiveTestServer({ now = START_AT, questionCount = 4 } = {}) {
  const server = {
    test: buildLiveTest({ questionCount }),
    answers: {},
    state: 'in_progress',
    isReachable: true,
  };
  let clockOffsetMs;
  const getNow = () => new Date(Math.round(performance.now() + clockOffsetMs)).toISOString();

  function handleAnswers({ method, data }) {
    if (!server.isReachable) throw new Error('Network Error');
    if (server.errorReply) return server.errorReply;
    mergeAnswers(server.answers, JSON.parse(data).answers);
    if (server.state === 'in_progress' && getNow() >= server.test.endAt) server.state = 'auto_submitted';
    if (server.state === 'in_progress' && method === 'post') server.state = 'submitted';
    return [200, buildSyncResponse({ state: server.state, now: getNow(), ...server.response })];
  }

  async function handleStart() {
    if (!server.isReachable) throw new Error('Network Error');
    const attempt = buildStartedAttempt({
      deviceId: server.deviceId ?? (await getDeviceId()),
      answers: { ...server.answers },
      nextSequenceNumber: getHighestSequenceNumber(server.answers) + 1,
      endAt: server.test.endAt,
      now: getNow(),
    });
    return [200, attempt];
  }

  server.setTime = (time, offsetSec = 0) => {
    clockOffsetMs = Date.parse(time) + offsetSec * 1000 - performance.now();
    anchorServerClock(getNow(), 0);
  };
  server.listChoices = () => Object.values(server.answers).map(({ choice }) => choice);
  server.setTime(now);

  mockApi.onGet('/time').reply(() => [200, { now: getNow() }]);
  mockApi.onGet('/tests').reply(() => [200, buildPage([server.test])]);
  mockApi.onGet('/tests/test-1').reply(() => [200, server.test]);
  mockApi.onGet('/tests/test-1/paper').reply(() => [200, encryptPaper(buildPaper(questionCount))]);
  mockApi.onPost('/attempts').reply(handleStart);
  mockApi.onAny(/^\/attempts\/attempt-1\/(answers|submit)$/).reply(async (config) => handleAnswers(config));
  return server;
}
