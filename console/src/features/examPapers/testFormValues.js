import { isInRange, isNotEmpty } from '@mantine/form';

import { GRACE_PERIOD_MIN } from '../../../../frontend/utils/testSchedule';
import { convertIstInputToIso } from '../../utils/dates';
import { DAY_MS, formatTimeInput, MINUTE_MS, parseTimeInput, validateTimeInput } from './IstTimeInput';

const MARKS_PATTERN = /^[+\-−]?[0-9]{1,3}(\.[0-9]{1,2}|\/[1-9][0-9]?)?$/;
const MAX_MARKS = 100;

export function buildPresetValues({ name, exam, durationMin, marking }) {
  return {
    preset: name,
    exam,
    durationMin,
    marking: { correct: marking.correctText, wrong: marking.wrongText },
  };
}

/** A test at 9 am a week from now, with results that evening. */
export function buildNewTestValues(preset) {
  const [date] = formatTimeInput(Date.now() + 7 * DAY_MS).split('T');
  return {
    ...buildPresetValues(preset),
    title: '',
    titleHi: '',
    startAt: `${date}T09:00`,
    resultsAt: `${date}T18:00`,
    feeInr: 49,
    prizeBands: [
      { minPercentile: 99, prizeInr: 1000 },
      { minPercentile: 95, prizeInr: 300 },
      { minPercentile: 90, prizeInr: 100 },
    ],
    isFullSyllabus: false,
    isShuffled: false,
  };
}

export function buildExistingTestValues(test) {
  const { title, feeInr, prizeBands, isFullSyllabus, isShuffled } = test;
  return {
    ...buildPresetValues({ ...test, name: test.preset ?? '' }),
    title,
    titleHi: test.titleHi ?? '',
    startAt: formatTimeInput(test.startAt),
    resultsAt: formatTimeInput(test.resultsAt),
    feeInr,
    prizeBands,
    isFullSyllabus,
    isShuffled,
  };
}

export function buildTestRequest(values) {
  return {
    ...values,
    titleHi: values.titleHi.trim() || null,
    preset: values.preset || null,
    startAt: convertIstInputToIso(values.startAt),
    resultsAt: convertIstInputToIso(values.resultsAt),
  };
}

export function calculateEndMs({ startAt, durationMin }) {
  return parseTimeInput(startAt) + durationMin * MINUTE_MS;
}

function parseMarks(text) {
  if (!MARKS_PATTERN.test(text.trim())) return NaN;
  const [numerator, denominator = 1] = text.replace('−', '-').split('/');
  return numerator / denominator;
}

function validateResultsTime(resultsAt, values) {
  const isTooEarly = parseTimeInput(resultsAt) < calculateEndMs(values) + GRACE_PERIOD_MIN * MINUTE_MS;
  return isTooEarly
    ? `Allow at least ${GRACE_PERIOD_MIN} minutes after the end.`
    : validateTimeInput(resultsAt);
}

function validateMinPercentile(minPercentile, { prizeBands }) {
  const isRepeated = prizeBands.filter((band) => band.minPercentile === minPercentile).length > 1;
  const rangeError = isInRange({ min: 0, max: 100 }, 'Enter 0 to 100.')(minPercentile);
  return rangeError ?? (isRepeated ? 'Another band has this percentile.' : null);
}

function validatePrize(prizeInr, { prizeBands }, path) {
  const { minPercentile } = prizeBands[path.split('.')[1]];
  const isBelowLowerBand = prizeBands.some(
    (band) => band.minPercentile < minPercentile && band.prizeInr > prizeInr,
  );
  const rangeError = isInRange({ min: 1, max: 1_000_000 }, 'Enter ₹1 to ₹10,00,000.')(prizeInr);
  return rangeError ?? (isBelowLowerBand ? 'A lower band pays more than this.' : null);
}

export const TEST_FORM_RULES = {
  title: isNotEmpty('Enter a title.'),
  startAt: validateTimeInput,
  durationMin: isInRange({ min: 1, max: 360 }, 'Enter 1 to 360 minutes.'),
  resultsAt: validateResultsTime,
  feeInr: isInRange({ min: 0, max: 10_000 }, 'Enter ₹0 to ₹10,000.'),
  marking: {
    correct: (text) =>
      parseMarks(text) > 0 && parseMarks(text) <= MAX_MARKS ? null : 'Enter marks above 0, such as 4 or 2.5.',
    wrong: (text) =>
      parseMarks(text) <= 0 && parseMarks(text) >= -MAX_MARKS ? null : 'Enter 0 or less, such as -1 or -2/3.',
  },
  prizeBands: { minPercentile: validateMinPercentile, prizeInr: validatePrize },
};
