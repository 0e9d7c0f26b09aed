import { expect } from '@playwright/test';

import { advanceClock, createStaff, getServerTimeMs } from './api.js';

const MINUTE_MS = 60_000;
const OPTION_COLUMNS = ['option_a', 'option_b', 'option_c', 'option_d'];

/** Returns a row of a question file, keyed by column. Without `options` the question is numeric. */
export function buildQuestionRow({ options = [], ...cells }) {
  const optionCells = Object.fromEntries(options.map((option, index) => [OPTION_COLUMNS[index], option]));
  return { subject: 'Physics', type: options.length > 0 ? 'single' : 'numeric', ...optionCells, ...cells };
}

/** The keys are B, C, A and 6. */
export const SAMPLE_QUESTION_ROWS = [
  {
    topic: 'Laws of Motion',
    question: 'A net force of 6 N acts on a 2 kg block. What is its acceleration?',
    question_hi: '2 kg के गुटके पर 6 N का नेट बल लगता है। उसका त्वरण कितना है?',
    options: ['2 m/s²', '3 m/s²', '6 m/s²', '12 m/s²'],
    answer: 'B',
    solution: 'By the second law, $a=\\frac{F}{m}=3$ m/s².',
  },
  {
    subject: 'Chemistry',
    topic: 'Chemical Bonding and Molecular Structure',
    question: 'What is the shape of a $\\ce{CH4}$ molecule?',
    question_hi: '$\\ce{CH4}$ अणु की आकृति क्या है?',
    options: ['Linear', 'Square planar', 'Tetrahedral', 'Bent'],
    answer: 'C',
    solution: 'Four bond pairs and no lone pair point to the corners of a tetrahedron.',
  },
  {
    subject: 'Mathematics',
    topic: 'Integral Calculus',
    question: 'Evaluate $$\\int_0^2 3x^2\\,dx$$',
    question_hi: 'मान ज्ञात कीजिए: $$\\int_0^2 3x^2\\,dx$$',
    options: ['8', '12', '4', '24'],
    answer: 'A',
    solution: 'The antiderivative is $x^3$, and $2^3=8$.',
  },
  {
    subject: 'Mathematics',
    topic: 'Permutations and Combinations',
    question: 'In how many ways can three different books be arranged in a row?',
    question_hi: 'तीन अलग-अलग पुस्तकें एक पंक्ति में कितने प्रकार से रखी जा सकती हैं?',
    answer: '6',
    solution: '$3!=6$.',
  },
].map(buildQuestionRow);

export function buildQuestionCsv(rows) {
  const columns = [...new Set(rows.flatMap(Object.keys))];
  const formatLine = (cells) =>
    cells.map((cell) => `"${String(cell ?? '').replaceAll('"', '""')}"`).join(',');
  return [columns, ...rows.map((row) => columns.map((column) => row[column]))].map(formatLine).join('\n');
}

/** Creates a ₹49 JEE draft. `fields` override the body of POST /staff/tests. */
export async function createDraftTest(editor, options = {}) {
  const { startsInMin = 60, durationMin = 30, resultsDelayMin = 60, ...fields } = options;
  const startMs = (await getServerTimeMs()) + startsInMin * MINUTE_MS;
  return editor.post('/staff/tests', {
    title: 'Mock Test 1',
    exam: 'JEE',
    startAt: new Date(startMs).toISOString(),
    durationMin,
    resultsAt: new Date(startMs + (durationMin + resultsDelayMin) * MINUTE_MS).toISOString(),
    feeInr: 49,
    marking: { correct: 4, wrong: -1 },
    prizeBands: [
      { minPercentile: 90, prizeInr: 500 },
      { minPercentile: 75, prizeInr: 100 },
    ],
    ...fields,
  });
}

/** Imports `csv`, a string or a buffer, into a draft. */
export async function importQuestions(author, testId, csv) {
  const form = new FormData();
  form.append('file', new Blob([csv]), 'questions.csv');
  const { id } = await author.post(`/staff/tests/${testId}/question-imports`, form);
  const path = `/staff/question-imports/${id}`;
  await advanceClock(0);
  await expect.poll(async () => (await author.get(path)).status, { timeout: 60_000 }).not.toBe('processing');
  const { status, errors } = await author.get(path);
  expect(status, JSON.stringify(errors)).toBe('ready');
  await author.post(`${path}/commit`);
}

/**
 * Creates, fills, approves and schedules a test. `rows` or `csv` give its questions, and the other options
 * are those of `createDraftTest`. Returns the test with its `questions` (id, correctIndex) and its staff.
 */
export async function createScheduledTest(options = {}) {
  const { rows = SAMPLE_QUESTION_ROWS, csv = buildQuestionCsv(rows), author, ...draftOptions } = options;
  const editor = await createStaff('editor');
  const expert = author ?? (await createStaff('expert'));
  const { id } = await createDraftTest(editor, draftOptions);
  await importQuestions(expert, id, csv);
  await editor.post(`/staff/tests/${id}/approve`);
  const scheduledTest = await editor.post(`/staff/tests/${id}/schedule`);
  const { items: questions } = await editor.get(`/staff/tests/${id}/questions`);
  return { ...scheduledTest, questions, editor, expert };
}
