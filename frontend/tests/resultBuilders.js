export function buildParagraph(text) {
  return [{ type: 'paragraph', children: [{ type: 'text', text }] }];
}

export function buildAttemptedTest(overrides) {
  return {
    id: 'test-1',
    title: 'Full Syllabus Test 7',
    titleHi: null,
    exam: 'JEE',
    state: 'published',
    questionCount: 3,
    maxScore: 300,
    startAt: '2027-01-10T03:30:00Z',
    endAt: '2027-01-10T06:30:00Z',
    resultsAt: '2027-01-10T12:30:00Z',
    cancellationReason: null,
    ...overrides,
  };
}

const RANKING = { score: 196, percentile: 96.41, rank: 164, participantCount: 4570, prizeInr: 300 };

export function buildPublishedAttempt(overrides) {
  return {
    id: 'attempt-1',
    test: buildAttemptedTest(),
    state: 'evaluated',
    answers: {},
    challengeDeadline: null,
    ...RANKING,
    ...overrides,
  };
}

export function buildPendingAttempt(state, testOverrides) {
  const nullRanking = Object.fromEntries(Object.keys(RANKING).map((name) => [name, null]));
  return buildPublishedAttempt({ ...nullRanking, state, test: buildAttemptedTest(testOverrides) });
}

export function buildResultDetail(overrides) {
  return {
    ...RANKING,
    lowerCount: 4406,
    correctCount: 52,
    wrongCount: 12,
    skippedCount: 11,
    voidedCount: 0,
    distribution: { lowestScore: -20, medianScore: 88, topScore: 271, binCounts: [500, 3000, 1000, 70] },
    ownBinIndex: 2,
    nextPrizeBand: { minPercentile: 99, prizeInr: 2000, scoreToExceed: 230, marksBehind: 34 },
    hasStatistics: true,
    subjects: [
      { subject: 'Physics', score: 76, maxScore: 100, percentile: 97, meanScore: 31, topMeanScore: 90 },
    ],
    questions: [
      {
        questionId: 'question-1',
        number: 1,
        subject: 'Physics',
        outcome: 'wrong',
        timeSpentSec: 95,
        medianTimeSec: 60,
      },
    ],
    ...overrides,
  };
}

export function buildAnswerKey(overrides) {
  return { acceptedChoices: [1], numericMin: null, numericMax: null, isVoided: false, ...overrides };
}

export function buildSheetRow(number, overrides) {
  return {
    questionId: `question-${number}`,
    number,
    subject: 'Physics',
    topic: null,
    type: 'single',
    key: buildAnswerKey(),
    choice: 1,
    numericValue: null,
    marked: false,
    timeSpentSec: 95,
    outcome: 'correct',
    marks: 4,
    isBookmarked: false,
    challenge: null,
    corrections: [],
    correctShare: 0.42,
    medianTimeSec: 60,
    ...overrides,
  };
}

export function buildResponseSheet(overrides) {
  return {
    test: buildAttemptedTest(),
    isProvisional: false,
    challengeDeadline: null,
    score: 3,
    rows: [
      buildSheetRow(1),
      buildSheetRow(2, { choice: 0, outcome: 'wrong', marks: -1 }),
      buildSheetRow(3, { choice: null, outcome: 'skipped', marks: 0 }),
    ],
    ...overrides,
  };
}

/** The times of an evaluated test, as minutes from now. */
export function buildChallengeWindow(resultsInMin, deadlineInMin = resultsInMin) {
  const [resultsAt, challengeDeadline] = [resultsInMin, deadlineInMin].map((minutes) =>
    new Date(Date.now() + minutes * 60_000).toISOString(),
  );
  return { test: buildAttemptedTest({ state: 'evaluated', resultsAt }), challengeDeadline };
}
