import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import Notice from '../../components/Notice';
import { playWarningHaptic } from '../../services/haptics';
import { useServerTimeSelector } from '../../services/serverClock';
import { spacing } from '../../theme/metrics';
import { useThemedStyles } from '../../theme/useColors';

const VISIBLE_DURATION_MS = 8000;
const TIME_WARNINGS = [
  { name: 'oneMinute', remainingMs: 60_000, tone: 'danger' },
  { name: 'tenMinutes', remainingMs: 600_000, tone: 'warning' },
];

export function findTimeWarning(remainingMs) {
  return TIME_WARNINGS.find((warning) => remainingMs <= warning.remainingMs);
}

/** Briefly covers its parent. It takes no space, so the options do not move under the student's finger. */
export default function TimeWarning({ endAt }) {
  const { t } = useTranslation('liveTest');
  const styles = useThemedStyles(createStyles);
  const warning = useServerTimeSelector((nowMs) => {
    const remainingMs = Date.parse(endAt) - nowMs;
    const current = findTimeWarning(remainingMs);
    return current?.remainingMs - remainingMs < VISIBLE_DURATION_MS ? current : undefined;
  });
  const message = warning && t(`warnings.${warning.name}`);

  useEffect(() => {
    if (!message) return;
    playWarningHaptic();
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!warning) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Notice tone={warning.tone} icon="alarm" message={message} />
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    overlay: {
      justifyContent: 'flex-end',
      paddingHorizontal: spacing.lg,
      backgroundColor: colors.background,
    },
  });
