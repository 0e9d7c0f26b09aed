import i18n from '../../locales/i18n';
import { getTestTitle } from '../../utils/labels';

export const WITHDRAWAL_STATUS_TONES = {
  pending: 'warning',
  approved: 'primary',
  paid: 'success',
  rejected: 'danger',
  cancelled: 'neutral',
  returned: 'danger',
};
export const DESTINATION_ICONS = { bank: 'business', mobile_wallet: 'phone-portrait' };

const TRANSACTION_APPEARANCES = {
  prize: { icon: 'trophy', tone: 'success' },
  fee: { icon: 'ticket', tone: 'neutral' },
  withdrawal: { icon: 'arrow-up', tone: 'neutral' },
  feeReversal: { icon: 'arrow-undo', tone: 'primary' },
  withdrawalReversal: { icon: 'arrow-undo', tone: 'primary' },
};

export function describeTransaction({ type, testId, amountInr, description, descriptionHi }) {
  const reversalKind = testId ? 'feeReversal' : 'withdrawalReversal';
  const kind = type === 'reversal' ? reversalKind : type;
  return {
    ...TRANSACTION_APPEARANCES[kind],
    title: i18n.t(`wallet:transaction.kinds.${kind}`),
    subject: getTestTitle({ title: description, titleHi: descriptionHi }),
    amountColor: amountInr > 0 ? 'success' : 'foreground',
  };
}

export function describeDestination({ destType, institutionName, lastDigits }) {
  return {
    icon: DESTINATION_ICONS[destType],
    title: institutionName ?? i18n.t(`wallet:destination.types.${destType}`),
    subtitle: i18n.t(`wallet:destination.ending.${destType}`, { lastDigits }),
  };
}

/** Returns the `{ name, time }` steps of a withdrawal. A step that has not happened yet has no time. */
export function listWithdrawalSteps({ status, createdAt, approvedAt, paidAt, reversedAt }) {
  const steps = [
    { name: 'requested', time: createdAt },
    { name: 'approved', time: approvedAt },
    { name: 'paid', time: paidAt },
  ];
  return reversedAt ? [...steps.filter((step) => step.time), { name: status, time: reversedAt }] : steps;
}
