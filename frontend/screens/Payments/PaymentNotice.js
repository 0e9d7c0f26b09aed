import { useTranslation } from 'react-i18next';

import Notice from '../../components/Notice';
import { formatDate } from '../../utils/dates';
import { getUnpaidReason } from './paymentState';

const TONES = { declined: 'danger', refunded: 'primary' };

/** Renders nothing unless `registration` has a payment that did not register the student. */
export default function PaymentNotice({ registration }) {
  const { t } = useTranslation('payments');
  const reason = getUnpaidReason(registration);
  if (reason === null) return null;
  const message = t(`notices.${reason}`, {
    amountInr: registration.payment.amountInr,
    time: registration.expiresAt && formatDate(registration.expiresAt, 'time'),
  });
  return <Notice tone={TONES[reason] ?? 'warning'} message={message} />;
}
