import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePayments } from '../../api/payments';
import AppText from '../../components/AppText';
import ContentCard from '../../components/ContentCard';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import ListRow from '../../components/ListRow';
import PagedList from '../../components/PagedList';
import Screen from '../../components/Screen';
import { TONE_TOKENS } from '../../theme/colors';
import { formatDate } from '../../utils/dates';
import { getTestTitle } from '../../utils/labels';
import { formatRupees } from '../../utils/numbers';
import { getPaymentDisplay, METHOD_ICONS } from './paymentState';

function PaymentCard({ payment, onPress }) {
  const { t } = useTranslation('payments');
  const { state, tone } = getPaymentDisplay(payment);
  const amount = (
    <View style={styles.amount}>
      <AppText weight={700} isTabular>
        {formatRupees(payment.amountInr)}
      </AppText>
      <AppText variant="small" color={TONE_TOKENS[tone]} align="right">
        {t(`states.${state}`)}
      </AppText>
    </View>
  );
  return (
    <ContentCard variant="list" onPress={onPress}>
      <ListRow
        icon={METHOD_ICONS[payment.method]}
        tone={tone}
        title={getTestTitle(payment)}
        subtitle={`${t(`methods.${payment.method}`)} · ${formatDate(payment.createdAt, 'date')}`}
        trailing={amount}
      />
    </ContentCard>
  );
}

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
  return (
    <Screen title={t('history.title')}>
      <PagedList
        query={paymentsQuery}
        empty={empty}
        renderItem={({ item }) => (
          <PaymentCard
            payment={item}
            onPress={() => navigation.navigate('PaymentReceipt', { paymentId: item.id })}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  amount: { maxWidth: '35%', alignItems: 'flex-end' },
});
