import { formatAnswerKey } from '../../../../frontend/utils/answerKeys';

export const SUSPECT_KEY_LABELS = {
  no_correct_answer: 'Nobody matched the key.',
  negative_discrimination: 'Low scorers matched the key more often than high scorers.',
  upper_group_prefers_other_option: 'High scorers preferred another option.',
};

export function getKeyLabel(key) {
  return key.isVoided ? 'Voided' : formatAnswerKey(key);
}

export function calculatePercent(count, totalCount) {
  return totalCount > 0 ? Math.round((100 * count) / totalCount) : 0;
}
