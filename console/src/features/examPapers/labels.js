import { formatRupees } from '../../../../frontend/utils/numbers';

export const TEST_STATES = {
  draft: { label: 'Draft', tone: 'neutral' },
  scheduled: { label: 'Scheduled', tone: 'primary' },
  live: { label: 'Live', tone: 'danger' },
  closed: { label: 'Closed', tone: 'warning' },
  evaluated: { label: 'Evaluated', tone: 'warning' },
  published: { label: 'Published', tone: 'success' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
};

export const CHECK_LABELS = {
  has_questions: 'The paper has questions',
  questions_approved: 'Every question is approved',
  starts_in_future: 'The start is in the future',
  units_assigned: 'Every question has a syllabus unit',
  syllabus_covered: 'Every unit is covered',
  pattern_matched: 'The paper follows the exam pattern',
  options_consistent: 'Options are distinct and in one order',
  questions_translated: 'English and Hindi throughout',
  solutions_written: 'Every question has a solution',
  questions_unused: 'No question is in another test',
};

export function formatFee(feeInr) {
  return feeInr === 0 ? 'Free' : formatRupees(feeInr);
}

/** "+2 / −2/3" */
export function formatMarking({ correctText, wrongText }) {
  return `+${correctText} / ${wrongText.replace('-', '−')}`;
}
