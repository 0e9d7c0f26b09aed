import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import AppText from '../../components/AppText';
import { useServerTime } from '../../services/serverClock';
import { useColors } from '../../theme/useColors';
import { formatCountdown } from '../../utils/numbers';

const SIZE = 204;
const STROKE_WIDTH = 10;
const CENTER = SIZE / 2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const MAX_LARGE_TEXT_LENGTH = 5;

/** Counts down to the start, and for a late joiner to the end. */
export default function CountdownRing({ test, isOpening }) {
  const { t } = useTranslation('liveTest');
  const colors = useColors();
  const nowMs = useServerTime();
  const hasStarted = nowMs >= Date.parse(test.startAt);
  const [fromMs, toMs] = (
    hasStarted ? [test.startAt, test.endAt] : [test.waitingRoomOpensAt, test.startAt]
  ).map(Date.parse);
  const remainingShare = Math.min(1, Math.max(0, (toMs - nowMs) / (toMs - fromMs)));
  const countdown = formatCountdown(toMs - nowMs);
  const circle = { cx: CENTER, cy: CENTER, r: RADIUS, fill: 'none', strokeWidth: STROKE_WIDTH };

  return (
    <View accessible role="timer" style={styles.ring}>
      <Svg width={SIZE} height={SIZE} style={styles.drawing} aria-hidden>
        <Circle {...circle} stroke={colors.outline} />
        <Circle
          {...circle}
          stroke={colors.primary}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE * remainingShare, CIRCUMFERENCE]}
        />
      </Svg>
      <AppText variant="label" color="foregroundTertiary">
        {t(hasStarted ? 'waitingRoom.timeLeft' : 'waitingRoom.startsIn')}
      </AppText>
      <AppText
        variant={countdown.length > MAX_LARGE_TEXT_LENGTH ? 'headline' : 'display'}
        isTabular
        allowFontScaling={false}
        style={countdown.length <= MAX_LARGE_TEXT_LENGTH && styles.largeText}
      >
        {countdown}
      </AppText>
      {isOpening && (
        <ActivityIndicator aria-label={t('waitingRoom.opening')} color={colors.primaryForeground} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  largeText: { fontSize: 46, lineHeight: 56 },
});
