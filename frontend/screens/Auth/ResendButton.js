import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import { MIN_TOUCH_SIZE } from '../../theme/metrics';

const RESEND_DELAY_SEC = 30;
const TICK_INTERVAL_MS = 1000;

/** Counts down from its mount, and then offers a new code. */
export default function ResendButton({ isLoading, onPress }) {
  const { t } = useTranslation('auth');
  const [remainingSec, setRemainingSec] = useState(RESEND_DELAY_SEC);

  useEffect(() => {
    // Timers pause while the student is in the mail or SMS app, so each tick reads the clock.
    const startMs = Date.now();
    const timer = setInterval(() => {
      const elapsedSec = Math.round((Date.now() - startMs) / 1000);
      setRemainingSec(Math.max(0, RESEND_DELAY_SEC - elapsedSec));
    }, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  if (remainingSec === 0) {
    return (
      <ActionButton
        variant="text"
        isCompact
        label={t('code.resend')}
        isLoading={isLoading}
        onPress={onPress}
      />
    );
  }
  return (
    <View style={styles.countdown}>
      <AppText color="foregroundTertiary" align="center" isTabular>
        {t('code.resendIn', { seconds: remainingSec })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  countdown: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
