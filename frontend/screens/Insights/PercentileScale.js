import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Row from '../../components/Row';
import { withOpacity } from '../../theme/colors';
import { radius, spacing } from '../../theme/metrics';
import { useThemedStyles } from '../../theme/useColors';

const TICKS = [0, 50, 100];
const MIN_BAND_WIDTH = 3;

/** Highlights the percentiles from `low` to `high`. The text beside it states them. */
export default function PercentileScale({ low, high }) {
  const styles = useThemedStyles(createStyles);
  const width = Math.max(MIN_BAND_WIDTH, high - low);
  return (
    <View aria-hidden style={styles.scale}>
      <View style={styles.track}>
        <View style={[styles.band, { left: `${Math.min(low, 100 - width)}%`, width: `${width}%` }]} />
      </View>
      <Row justify="space-between">
        {TICKS.map((tick) => (
          <AppText key={tick} variant="caption" color="insightForeground">
            {tick}
          </AppText>
        ))}
      </Row>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    scale: { gap: spacing.xs },
    track: { borderRadius: radius.pill, backgroundColor: withOpacity(colors.insightForeground, 0.16) },
    band: { height: 10, borderRadius: radius.pill, backgroundColor: colors.insightForeground },
  });
