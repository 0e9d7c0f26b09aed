import i18n from '../../locales/i18n';
import { formatDate } from '../../utils/dates';
import { getTestTitle, getUserName } from '../../utils/labels';
import { formatPercentile } from '../../utils/numbers';

const WITHDRAWAL_TONES = { paid: 'success', rejected: 'danger', returned: 'danger', cancelled: 'neutral' };

/** For each kind: its look, the deep-link `path` that it opens, and the `variant` of its text. */
const KIND_PRESENTERS = {
  test_cancelled: ({ testId }) => ({ icon: 'close-circle', tone: 'danger', path: `tests/${testId}` }),
  test_rescheduled: ({ testId }) => ({ icon: 'calendar', tone: 'warning', path: `tests/${testId}` }),
  result_published: ({ attemptId }) => ({ icon: 'stats-chart', path: `results/${attemptId}` }),
  challenge_resolved: ({ attemptId, isAccepted }) => ({
    icon: 'flag',
    tone: isAccepted ? 'success' : 'neutral',
    path: `results/${attemptId}/solutions?filter=challenged`,
    variant: isAccepted ? 'accepted' : 'rejected',
  }),
  key_corrected: ({ attemptId }) => ({
    icon: 'key',
    tone: 'warning',
    path: `results/${attemptId}/response-sheet`,
  }),
  prize_credited: () => ({ icon: 'trophy', tone: 'warning', path: 'wallet' }),
  payment_refunded: ({ method }) => ({
    icon: 'arrow-undo',
    tone: 'success',
    path: 'payments',
    variant: method,
  }),
  withdrawal_updated: ({ withdrawalId, status }) => ({
    icon: 'wallet',
    tone: WITHDRAWAL_TONES[status],
    path: `withdrawals/${withdrawalId}`,
    variant: status,
  }),
  scholarship_decided: ({ status }) => ({
    icon: 'school',
    tone: 'insight',
    path: 'scholarships?section=applications',
    variant: status,
  }),
  connection_requested: (_parameters, actor) => ({ path: `users/${actor.id}` }),
  connection_accepted: (_parameters, actor) => ({ path: `users/${actor.id}` }),
  post_commented: ({ postId }) => ({ icon: 'chatbubble', path: `posts/${postId}` }),
  question_answered: ({ questionId }) => ({ icon: 'help-circle', path: `questions/${questionId}` }),
  answer_accepted: ({ questionId }) => ({
    icon: 'checkmark-circle',
    tone: 'success',
    path: `questions/${questionId}`,
  }),
  content_hidden: ({ targetType, excerpt }) => ({
    icon: 'eye-off',
    tone: 'danger',
    path: targetType === 'profile' ? 'profile/edit' : 'rules?section=community',
    variant: targetType,
    quotation: excerpt,
  }),
};

/**
 * Returns `{ title, body, icon, tone, path }` in the current language, and the `quotation` of hidden text.
 * A kind from a newer server has no `path`.
 */
export default function describeNotification({ kind, parameters, actor }) {
  const { variant, ...presentation } = KIND_PRESENTERS[kind]?.(parameters, actor) ?? {};
  const replace = {
    ...parameters,
    name: actor && getUserName(actor),
    testTitle: getTestTitle({ title: parameters.testTitle, titleHi: parameters.testTitleHi }),
    startAt: parameters.startAt && formatDate(parameters.startAt, 'weekdayDateTime'),
    percentile: formatPercentile(parameters.percentile),
  };
  const translate = (part) =>
    i18n.t([`kinds.${kind}.${variant}.${part}`, `kinds.${kind}.${part}`, `kinds.unknown.${part}`], {
      ns: 'notifications',
      replace,
    });
  return { icon: 'notifications', ...presentation, title: translate('title'), body: translate('body') };
}
