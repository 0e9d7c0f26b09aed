import { formatDateTime } from '../../utils/dates';
import { CHECK_LABELS, TEST_STATES } from './labels';

export default {
  invalid_test_state: ({ state }) =>
    `This test is now ${TEST_STATES[state].label.toLowerCase()}, so that is not possible.`,
  test_terms_frozen: 'A student has registered, so the fee, marking and prizes can no longer change.',
  test_not_ready: ({ checks }) =>
    `The test is not ready. Still needed: ${checks.map((name) => CHECK_LABELS[name].toLowerCase()).join('; ')}.`,
  reuse_not_acknowledged: 'Another test has just taken some of these questions. Check the list again.',
  start_time_in_past: 'Choose a start time in the future.',
  results_too_early: ({ earliestResultsAt }) =>
    `Results can come no earlier than ${formatDateTime(earliestResultsAt)} IST.`,
  waiting_room_open:
    'The waiting room is open, so this test can no longer change. It can still be cancelled.',
  notice_too_short: 'Choose a start at least 10 minutes from now.',
  too_many_questions: ({ maxCount }) => `A test holds at most ${maxCount} questions.`,
  exam_mismatch: 'A test and its questions must belong to the same exam.',
  stale_question_order: 'A colleague changed the questions meanwhile. The list is up to date now: try again.',
};
