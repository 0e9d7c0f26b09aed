export function buildPrediction(basisOverrides, overrides) {
  return {
    predictedScoreLow: 168,
    predictedScoreHigh: 214,
    percentileLow: 88,
    percentileHigh: 97,
    keyReleasedAt: '2027-01-10T06:32:00Z',
    basis: {
      pastPercentiles: [99.1, 81.5, 90],
      answeredCount: 64,
      markedCount: 3,
      rushedCount: 0,
      keyCorrectionCount: null,
      ...basisOverrides,
    },
    ...overrides,
  };
}

export function buildQuestionReferences(...numbers) {
  return numbers.map((number) => ({ questionId: `question-${number}`, number }));
}

function buildUnit(subject, unit, correctCount, mastery) {
  return { subject, unit, correctCount, mastery, questionCount: 3, testCount: 1 };
}

export function buildReadyReport(contentOverrides) {
  const weakUnit = buildUnit('Mathematics', 'Integral Calculus', 0, 0.21);
  const strongUnit = buildUnit('Physics', 'Kinematics', 3, 0.88);
  const questions = buildQuestionReferences(4, 9, 12, 20, 31);
  return {
    status: 'ready',
    content: {
      summary: { title: '20 more marks were within reach', body: 'You missed 4 questions.' },
      tips: [
        { title: 'Revise Integral Calculus', body: 'You got 0 of 3.', recoverableMarks: 9.4, questions },
      ],
      percentile: 96.41,
      reachablePercentile: 98.2,
      hasPeerComparison: true,
      subjectStats: [
        { subject: 'Physics', correct: 3, wrong: 0, skipped: 0 },
        { subject: 'Mathematics', correct: 0, wrong: 2, skipped: 1 },
      ],
      findings: [{ kind: 'rushed', questions: questions.slice(0, 2), lostMarks: 10, timeSec: 25 }],
      weakUnits: [weakUnit],
      strongUnits: [strongUnit],
      units: [weakUnit, strongUnit],
      ...contentOverrides,
    },
  };
}
