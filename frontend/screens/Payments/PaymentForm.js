import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRegister } from '../../api/registrations';
import { useWallet } from '../../api/wallet';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import ChoiceRow from '../../components/ChoiceRow';
import ErrorNotice from '../../components/ErrorNotice';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import { spacing } from '../../theme/metrics';
import { getTestTitle } from '../../utils/labels';
import { formatFee } from '../Tests/formatters';
import PaymentNotice from './PaymentNotice';
import { getUnpaidReason, METHOD_ICONS } from './paymentState';

function describeWallet({ data: wallet, isLoading }, feeInr, t) {
  if (!wallet) return t(isLoading ? 'sheet.walletLoading' : 'sheet.walletUnknown');
  const { balanceInr } = wallet;
  return balanceInr >= feeInr
    ? t('sheet.walletAvailable', { balanceInr })
    : t('sheet.walletInsufficient', { balanceInr, shortfallInr: feeInr - balanceInr });
}

export default function PaymentForm({ test }) {
  const { t } = useTranslation('payments');
  const walletQuery = useWallet();
  const register = useRegister(test);
  const [chosenMethod, setChosenMethod] = useState(
    test.registration?.payment?.status === 'pending' ? 'card' : null,
  );
  const isFree = test.feeInr === 0;
  const options = [
    {
      method: 'wallet',
      isAvailable: walletQuery.data?.balanceInr >= test.feeInr,
      subtitle: describeWallet(walletQuery, test.feeInr, t),
    },
    {
      method: 'card',
      isAvailable: test.isCardPaymentAvailable,
      subtitle: t(test.isCardPaymentAvailable ? 'sheet.cardHint' : 'sheet.cardUnavailable'),
    },
  ];
  const availableMethods = options.filter((option) => option.isAvailable).map((option) => option.method);
  const method = availableMethods.includes(chosenMethod) ? chosenMethod : availableMethods[0];

  function getButtonLabel() {
    if (isFree) return t('sheet.confirmFree');
    if (register.isPending && method === 'card') return t('sheet.waiting');
    if (method === 'card' && getUnpaidReason(test.registration) === 'unfinished') return t('sheet.continue');
    return t('sheet.pay', { feeInr: test.feeInr });
  }

  function submitPayment() {
    // A balance that loads later must not change the selection during checkout.
    setChosenMethod(method);
    register.mutate(isFree ? undefined : method);
  }

  return (
    <>
      <Row gap={spacing.md}>
        <View style={styles.text}>
          <AppText variant="heading" role="heading">
            {t(isFree ? 'sheet.titleFree' : 'sheet.title')}
          </AppText>
          <AppText variant="caption" color="foregroundSecondary">
            {getTestTitle(test)}
          </AppText>
        </View>
        <AppText variant="headline" isTabular>
          {formatFee(test.feeInr)}
        </AppText>
      </Row>
      {!isFree && (
        <View role="radiogroup" style={styles.methods}>
          {options.map((option) => (
            <ChoiceRow
              key={option.method}
              icon={METHOD_ICONS[option.method]}
              title={t(`sheet.methods.${option.method}`)}
              subtitle={option.subtitle}
              isSelected={option.method === method}
              disabled={!option.isAvailable || register.isPending}
              onPress={() => setChosenMethod(option.method)}
            />
          ))}
        </View>
      )}
      <ErrorNotice error={register.error} />
      {!register.error && !register.isPending && <PaymentNotice registration={test.registration} />}
      <Row>
        <Icon
          name={isFree ? 'time-outline' : 'shield-checkmark-outline'}
          size={16}
          color="foregroundSecondary"
        />
        <AppText variant="caption" color="foregroundSecondary" style={styles.text}>
          {t(isFree ? 'sheet.freeNote' : 'sheet.refundNote')}
        </AppText>
      </Row>
      <ActionButton
        label={getButtonLabel()}
        isLoading={register.isPending}
        disabled={!isFree && (!method || (walletQuery.isLoading && !chosenMethod))}
        onPress={submitPayment}
      />
    </>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  methods: { gap: spacing.md },
});
