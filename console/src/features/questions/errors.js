import { formatCount } from '../../../../frontend/utils/numbers';

export default {
  invalid_question: ({ fields }) => `Not saved. ${[...new Set(Object.values(fields))].join(' ')}`,
  stale_revision: 'A colleague has just changed this question. Read the new version first.',
  self_review: 'You wrote or last edited this question, so another expert must review it.',
  question_in_use: 'This question is in a test, so it cannot be deleted.',
  question_owner_required: 'Only its author or an editor can delete this question.',
  export_too_large: ({ maxCount }) =>
    `An export holds up to ${formatCount(maxCount)} questions. Narrow the filters.`,
  import_file_too_large: ({ maxSizeBytes }) =>
    `The file is larger than ${maxSizeBytes / 2 ** 20} MB. Split it.`,
  import_not_ready: 'This file is not ready to import.',
  import_already_committed: 'This file has already been imported.',
};
