import i18n from '../../locales/i18n';
import { formatAnswerKey, OPTION_LETTERS } from '../../utils/answerKeys';
import { formatCountdown } from '../../utils/numbers';

export const OUTCOME_APPEARANCES = {
  correct: { tone: 'success', icon: 'checkmark-circle' },
  wrong: { tone: 'danger', icon: 'close-circle' },
  skipped: { tone: 'neutral', icon: 'remove-circle-outline' },
  voided: { tone: 'primary', icon: 'gift' },
};

export const CHALLENGE_TONES = { open: 'warning', accepted: 'success', rejected: 'neutral' };

export function getKeyLabel(key) {
  return key.isVoided ? i18n.t('results:outcomes.voided') : formatAnswerKey(key);
}

export function getAnswerLabel({ type, choice, numericValue }) {
  return (type === 'numeric' ? numericValue : OPTION_LETTERS[choice]) ?? '–';
}

export function formatSeconds(seconds) {
  return formatCountdown(seconds * 1000);
}

/** Returns `language` if `versions` has it, and otherwise the language that it has. */
export function selectLanguage(versions, language) {
  return language in versions ? language : Object.keys(versions)[0];
}
