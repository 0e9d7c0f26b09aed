import { useTranslation } from 'react-i18next';

import { usePayments } from '../../api/payments';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { getTestTitle } from '../../utils/labels';
import { formatRupees } from '../../utils/numbers';
import MonthGroupedRow from '../Wallet/MonthGroupedRow';
import { getPaymentDisplay, METHOD_ICONS } from './paymentState';

export default function PaymentHistoryScreen({ navigation }) {
  const { t } = useTranslation('payments');
  const paymentsQuery = usePayments();
  const empty = (
    <EmptyPlaceholder
      icon="receipt-outline"
      title={t('history.emptyTitle')}
      message={t('history.emptyMessage')}
      actionLabel={t('tests:actions.browse')}
      onAction={() => navigation.popTo('Tabs', { screen: 'Tests' })}
    />
  );

  function renderPayment({ item: payment, index }) {
    const { state, tone } = getPaymentDisplay(payment);
    return (
      <MonthGroupedRow
        items={paymentsQuery.data}
        index={index}
        icon={METHOD_ICONS[payment.method]}
        tone={tone}
        title={getTestTitle(payment)}
        detail={t(`methods.${payment.method}`)}
        amount={formatRupees(payment.amountInr)}
        status={t(`states.${state}`)}
        onPress={() => navigation.navigate('PaymentReceipt', { paymentId: payment.id })}
      />
    );
  }

  return (
    <Screen title={t('history.title')}>
      <PagedList
        query={paymentsQuery}
        empty={empty}
        ItemSeparatorComponent={null}
        renderItem={renderPayment}
      />
    </Screen>
  );
}
