import { OPTION_LETTERS } from '../../../../frontend/utils/answerKeys';

export const TYPE_LABELS = { single: 'Single choice', numeric: 'Numeric' };
export const DIFFICULTY_LABELS = { easy: 'Easy', medium: 'Medium', hard: 'Hard' };
export const STATUS_LABELS = {
  in_review: 'In review',
  changes_requested: 'Changes requested',
  approved: 'Approved',
};
export const STATUS_TONES = { in_review: 'warning', changes_requested: 'danger', approved: 'success' };

/** A language's texts, named as the import's columns and the server's issues name them. */
export function listTextFields(language) {
  const [suffix, labelSuffix] = language === 'hi' ? ['_hi', ' (Hindi)'] : ['', ''];
  const buildField = (name, label) => ({ name: name + suffix, label: label + labelSuffix });
  return [
    buildField('question', 'Question'),
    ...OPTION_LETTERS.map((letter) => buildField(`option_${letter.toLowerCase()}`, `Option ${letter}`)),
    buildField('solution', 'Solution'),
  ];
}

export const FIELD_LABELS = {
  subject: 'Subject',
  topic: 'Unit',
  type: 'Type',
  difficulty: 'Difficulty',
  answer: 'Answer',
  ...Object.fromEntries(['en', 'hi'].flatMap(listTextFields).map(({ name, label }) => [name, label])),
};

export function getStaffName(user) {
  return user.displayName ?? 'Unnamed expert';
}

export function formatKey({ type, correctIndex, numericMin, numericMax }) {
  if (type === 'single') return OPTION_LETTERS[correctIndex] ?? '';
  return numericMax && numericMax !== numericMin ? `${numericMin} to ${numericMax}` : (numericMin ?? '');
}
