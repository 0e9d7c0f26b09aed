import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import RowGroup from '../../components/RowGroup';
import { formatDate } from '../../utils/dates';
import PaymentNotice from '../Payments/PaymentNotice';
import { getPaymentDisplay } from '../Payments/paymentState';
import { isRegistered } from './testState';
import useTestPhase from './useTestPhase';

/** Where the student stands with `test`, and what became of their money. */
export default function RegistrationStatus({ test }) {
  const { t } = useTranslation('tests');
  const navigation = useNavigation();
  const phase = useTestPhase(test);
  const payment = test.registration?.payment;
  const openReceipt = payment
    ? () => navigation.navigate('PaymentReceipt', { paymentId: payment.id })
    : undefined;

  if (isRegistered(test)) {
    const subtitle = t('detail.waitingRoomOpens', {
      time: formatDate(test.waitingRoomOpensAt, 'weekdayTime'),
    });
    return (
      <RowGroup>
        <ListRow
          icon="checkmark-circle"
          tone="success"
          title={t('tags.registered')}
          subtitle={phase === 'upcoming' ? subtitle : payment && t('payments:sheet.viewReceipt')}
          onPress={openReceipt}
        />
      </RowGroup>
    );
  }
  if (test.state !== 'cancelled') return <PaymentNotice registration={test.registration} />;

  const refundDisplay = payment?.refund && getPaymentDisplay(payment);
  return (
    <>
      <Notice tone="danger" message={t('detail.cancelled', { reason: test.cancellationReason })} />
      {refundDisplay && (
        <RowGroup>
          <ListRow
            icon={refundDisplay.icon}
            tone={refundDisplay.tone}
            title={t(`payments:states.${refundDisplay.state}`)}
            subtitle={t(`payments:refundTo.${payment.method}`, { amountInr: payment.amountInr })}
            onPress={openReceipt}
          />
        </RowGroup>
      )}
    </>
  );
}
