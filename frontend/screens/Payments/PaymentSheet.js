import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import IconTile from '../../components/IconTile';
import Sheet from '../../components/Sheet';
import { playSuccessHaptic } from '../../services/haptics';
import { spacing } from '../../theme/metrics';
import { getTestTitle } from '../../utils/labels';
import ReminderPrompt from '../LiveTest/ReminderPrompt';
import TestCountdown from '../Tests/TestCountdown';
import { isRegistered, isRegistrationOpen } from '../Tests/testState';
import useTestPhase from '../Tests/useTestPhase';
import PaymentForm from './PaymentForm';
import PaymentNotice from './PaymentNotice';

function Outcome({ icon, tone, title, message }) {
  return (
    <View role="alert" style={styles.outcome}>
      <IconTile icon={icon} tone={tone} size={64} />
      <AppText variant="title" role="heading" align="center">
        {title}
      </AppText>
      <AppText color="foregroundSecondary" align="center">
        {message}
      </AppText>
    </View>
  );
}

function Confirmation({ test, onClose }) {
  const { t } = useTranslation('payments');
  const { payment } = test.registration;
  const title = getTestTitle(test);
  useEffect(() => playSuccessHaptic(), []);
  return (
    <>
      <Outcome
        icon="checkmark-circle"
        tone="success"
        title={t('tests:tags.registered')}
        message={payment ? t(`sheet.paid.${payment.method}`, { amountInr: payment.amountInr, title }) : title}
      />
      <TestCountdown test={test} align="center" />
      <ReminderPrompt test={test} />
      <ActionButton label={t('actions.done')} onPress={onClose} />
    </>
  );
}

function SheetContent({ test, onClose }) {
  const { t } = useTranslation('payments');
  const phase = useTestPhase(test);
  if (isRegistered(test)) return <Confirmation test={test} onClose={onClose} />;
  if (isRegistrationOpen(phase)) return <PaymentForm test={test} />;
  if (phase === 'live' && test.registration?.payment?.status === 'pending') {
    return (
      <>
        <Outcome icon="time" tone="warning" title={t('sheet.checking')} message={t('notices.checking')} />
        <ActionButton variant="secondary" label={t('actions.close')} onPress={onClose} />
      </>
    );
  }
  return (
    <>
      <Outcome
        icon="lock-closed"
        tone="neutral"
        title={t('sheet.closed.title')}
        message={t(phase === 'cancelled' ? 'sheet.closed.cancelled' : 'sheet.closed.started')}
      />
      {test.registration?.status === 'refunded' && phase !== 'cancelled' && (
        <PaymentNotice registration={test.registration} />
      )}
      <ActionButton variant="secondary" label={t('actions.close')} onPress={onClose} />
    </>
  );
}

/** What it shows follows from the server's registration, so it is the same after the app restarts. */
export default function PaymentSheet({ test, onClose }) {
  return (
    <Sheet isOpen onClose={onClose}>
      <SheetContent test={test} onClose={onClose} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  outcome: { paddingTop: spacing.sm, alignItems: 'center', gap: spacing.sm },
});
