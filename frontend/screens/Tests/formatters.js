import i18n from '../../locales/i18n';
import { formatRupees } from '../../utils/numbers';

export function formatFee(feeInr) {
  return feeInr === 0 ? i18n.t('tests:free') : formatRupees(feeInr);
}
