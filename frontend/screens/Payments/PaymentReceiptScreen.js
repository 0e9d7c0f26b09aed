import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { usePayment } from '../../api/payments';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import BrandMark from '../../components/BrandMark';
import ContentCard from '../../components/ContentCard';
import DetailRow from '../../components/DetailRow';
import Divider from '../../components/Divider';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import QueryContent from '../../components/QueryContent';
import Row from '../../components/Row';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import Skeleton from '../../components/Skeleton';
import StatusTag from '../../components/StatusTag';
import { useServices } from '../../services/ServicesContext';
import { useProfile } from '../../stores/authStore';
import { showErrorToast } from '../../stores/toastStore';
import { spacing } from '../../theme/metrics';
import { formatDate } from '../../utils/dates';
import { getTestTitle } from '../../utils/labels';
import { formatRupees } from '../../utils/numbers';
import { getPaymentDisplay } from './paymentState';

function Receipt({ payment, ref }) {
  const { t } = useTranslation('payments');
  const profile = useProfile();
  const { state, tone, icon } = getPaymentDisplay(payment);
  const { refund, gatewayReference } = payment;
  return (
    <ContentCard ref={ref} collapsable={false}>
      <Row justify="space-between" wraps>
        <Row>
          <BrandMark size={32} />
          <AppText variant="section">{t('appName')}</AppText>
        </Row>
        <StatusTag tone={tone} icon={icon} label={t(`states.${state}`)} />
      </Row>
      <View style={styles.amount}>
        <AppText variant="display" isTabular>
          {formatRupees(payment.amountInr)}
        </AppText>
        <AppText color="foregroundSecondary" align="center">
          {t('receipt.feeFor', { title: getTestTitle(payment) })}
        </AppText>
      </View>
      <Divider />
      <DetailRow label={t('receipt.student')} value={profile.displayName} />
      <DetailRow
        label={t('receipt.date')}
        value={formatDate(payment.settledAt ?? payment.createdAt, 'dateTime')}
      />
      <DetailRow label={t('receipt.method')} value={t(`methods.${payment.method}`)} />
      {gatewayReference && <DetailRow label={t('receipt.reference')} value={gatewayReference} />}
      {refund && (
        <>
          <Divider />
          <DetailRow
            label={t('receipt.refund')}
            value={t(`refundTo.${payment.method}`, { amountInr: payment.amountInr })}
          />
          <DetailRow label={t('receipt.reason')} value={t(`refundReasons.${refund.reason}`)} />
          {refund.status === 'succeeded' && (
            <DetailRow label={t('receipt.refundedOn')} value={formatDate(refund.settledAt, 'dateTime')} />
          )}
          {refund.gatewayReference && (
            <DetailRow label={t('receipt.refundReference')} value={refund.gatewayReference} />
          )}
        </>
      )}
      <Divider />
      <View accessible>
        <AppText variant="label" color="foregroundTertiary" align="center">
          {t('receipt.paymentId')}
        </AppText>
        <AppText variant="caption" color="foregroundSecondary" align="center" selectable>
          {payment.id}
        </AppText>
      </View>
    </ContentCard>
  );
}

function StateExplanation({ payment }) {
  const { t } = useTranslation('payments');
  const { state, tone } = getPaymentDisplay(payment);
  if (state === 'paid' || payment.method === 'wallet') return null;
  return <Notice tone={tone} message={t(`receipt.explanations.${state}`)} />;
}

export default function PaymentReceiptScreen({ navigation, route }) {
  const { t } = useTranslation('payments');
  const { sharing } = useServices();
  const receiptRef = useRef(null);
  const paymentQuery = usePayment(route.params.paymentId);
  const shareButton = paymentQuery.data?.status === 'succeeded' && (
    <ActionButton
      icon="share-social-outline"
      label={t('receipt.share')}
      onPress={() => sharing.shareView(receiptRef).catch(showErrorToast)}
    />
  );
  return (
    <Screen title={t('receipt.title')} footer={shareButton}>
      <ScrollBody query={paymentQuery}>
        <QueryContent query={paymentQuery} skeleton={<Skeleton heroHeight={380} cardCount={1} />}>
          {(payment) => (
            <>
              <StateExplanation payment={payment} />
              <Receipt ref={receiptRef} payment={payment} />
              <RowGroup>
                <ListRow
                  icon="timer"
                  title={t('receipt.viewTest')}
                  subtitle={getTestTitle(payment)}
                  onPress={() => navigation.navigate('TestDetail', { testId: payment.testId })}
                />
              </RowGroup>
            </>
          )}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  amount: { paddingVertical: spacing.sm, alignItems: 'center' },
});
