import i18n from '../../locales/i18n';
import { formatRupees } from '../../utils/numbers';

export function formatFee(feeInr) {
  return feeInr === 0 ? i18n.t('tests:free') : formatRupees(feeInr);
}

/** Keeps a fraction exact: { correctText: "2", wrongText: "-2/3" } -> ["+2", "−2/3"] */
export function formatMarking({ correctText, wrongText }) {
  return [`+${correctText}`, wrongText.replace('-', '−')];
}
