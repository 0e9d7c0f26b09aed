import { LANGUAGE_LABELS } from '../../../utils/labels';
import { DIFFICULTY_LABELS, FIELD_LABELS, formatKey, listTextFields, TYPE_LABELS } from '../labels';

const LANGUAGES = Object.keys(LANGUAGE_LABELS);
const DIGIT_PATTERN = /[0-9]/;

export function buildBlankDraft(classification) {
  return { exam: 'JEE', subject: '', type: 'single', difficulty: 'medium', source: {}, ...classification };
}

/** The form's values are flat, and its texts have the names that the server's issues use. */
export function convertDraftToValues(draft) {
  const texts = LANGUAGES.flatMap((language) => {
    const { text, options = [], solution } = draft.source[language] ?? {};
    const sources = [text, options[0], options[1], options[2], options[3], solution];
    return listTextFields(language).map(({ name }, index) => [name, sources[index] ?? '']);
  });
  return {
    exam: draft.exam,
    subject: draft.subject,
    topic: draft.topic ?? null,
    type: draft.type,
    difficulty: draft.difficulty,
    correctIndex: draft.correctIndex ?? null,
    numericMin: draft.numericMin ?? '',
    numericMax: draft.numericMax === draft.numericMin ? '' : (draft.numericMax ?? ''),
    ...Object.fromEntries(texts),
  };
}

export function convertValuesToDraft(values) {
  const { exam, subject, topic, type, difficulty, correctIndex, numericMin, numericMax } = values;
  const source = LANGUAGES.map((language) => {
    const [text, ...texts] = listTextFields(language).map(({ name }) => values[name]);
    return [language, { text, options: texts.slice(0, -1), solution: texts.at(-1) }];
  });
  // A lone "-" or "." in either bound leaves the key missing, so that it is never saved as an exact key.
  const hasNumericKey = DIGIT_PATTERN.test(numericMin) && (!numericMax || DIGIT_PATTERN.test(numericMax));
  return {
    exam,
    subject,
    topic,
    type,
    difficulty,
    correctIndex,
    numericMin: hasNumericKey ? numericMin : null,
    numericMax: (hasNumericKey && numericMax) || null,
    source: Object.fromEntries(source),
  };
}

function describeDraft(draft) {
  return {
    ...convertDraftToValues(draft),
    type: TYPE_LABELS[draft.type],
    difficulty: DIFFICULTY_LABELS[draft.difficulty],
    answer: formatKey(draft),
  };
}

/** Returns `{ label, before, after }` for each field that differs. */
export function listDraftChanges(previousDraft, draft) {
  const [before, after] = [previousDraft, draft].map(describeDraft);
  return Object.entries(FIELD_LABELS)
    .map(([name, label]) => ({ label, before: before[name] ?? '', after: after[name] ?? '' }))
    .filter((change) => change.before !== change.after);
}
