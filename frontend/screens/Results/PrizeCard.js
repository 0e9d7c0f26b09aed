import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

import ContentCard from '../../components/ContentCard';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import { playSuccessHaptic } from '../../services/haptics';
import { MOTION_DURATION_MS } from '../../theme/metrics';
import { formatMarks } from '../../utils/numbers';
import { COUNT_UP_DURATION_MS } from './useCountUp';

const REVEAL_DELAY_MS = COUNT_UP_DURATION_MS - MOTION_DURATION_MS;

/** Appears as the percentile finishes counting up. */
export function PrizeCard({ prizeInr, onPress }) {
  const { t } = useTranslation('results');
  const progress = useSharedValue(0);
  const revealStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.92 + 0.08 * progress.get() }],
  }));

  useEffect(() => {
    progress.set(withDelay(REVEAL_DELAY_MS, withTiming(1, { duration: MOTION_DURATION_MS })));
    const timer = setTimeout(playSuccessHaptic, REVEAL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [progress]);

  return (
    <Animated.View style={revealStyle}>
      <ContentCard variant="prize" onPress={onPress} style={styles.card}>
        <ListRow
          icon="trophy"
          tone="warning"
          title={t('prize.won', { amount: prizeInr })}
          subtitle={t('prize.credited')}
          trailing={<Icon name="chevron-forward" size={18} color="warning" />}
        />
      </ContentCard>
    </Animated.View>
  );
}

export function NextPrizeRow({ band }) {
  const { t } = useTranslation('results');
  const values = {
    amount: band.prizeInr,
    count: band.marksBehind,
    marks: formatMarks(band.marksBehind),
    score: formatMarks(band.scoreToExceed),
    percentile: formatMarks(band.minPercentile),
  };
  return (
    <ListRow
      icon="flag"
      tone="warning"
      title={t(band.marksBehind === 0 ? 'prize.tiedAtCutoff' : 'prize.belowCutoff', values)}
      subtitle={t('prize.cutoffHint', values)}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
