import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { radius, spacing } from '../theme/metrics';
import { useColors } from '../theme/useColors';
import ContentCard from './ContentCard';
import Row from './Row';

const PULSE_DURATION_MS = 800;

export function SkeletonBlock({ width = '100%', height = 14, borderRadius = 7 }) {
  const colors = useColors();
  return <View style={{ width, height, borderRadius, backgroundColor: colors.outline }} />;
}

/** A card with a tile, two lines beside it and `lineCount` lines below. */
export function SkeletonCard({ lineCount = 0 }) {
  return (
    <ContentCard>
      <Row gap={spacing.md}>
        <SkeletonBlock width={40} height={40} borderRadius={radius.control} />
        <View style={styles.lines}>
          <SkeletonBlock width="70%" />
          <SkeletonBlock width="45%" height={12} />
        </View>
      </Row>
      {Array.from({ length: lineCount }, (_, index) => (
        <SkeletonBlock key={index} width={index === lineCount - 1 ? '60%' : '100%'} />
      ))}
    </ContentCard>
  );
}

/** Pulses an optional hero block of `heroHeight`, then `cardCount` cards, or its own `children`. */
export default function Skeleton({ heroHeight, cardCount = 4, lineCount, children }) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.skeleton, pulseStyle]}
    >
      {heroHeight !== undefined && <SkeletonBlock height={heroHeight} borderRadius={radius.card} />}
      {children ??
        Array.from({ length: cardCount }, (_, index) => <SkeletonCard key={index} lineCount={lineCount} />)}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
