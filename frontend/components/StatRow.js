import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import AppText from './AppText';
import Row from './Row';

// At a larger scale, one word is wider than a quarter of a card.
const MAX_LABEL_SCALE = 1.15;
const MAX_LARGE_VALUE_LENGTH = 5;

/** `stats` is a list of `{ value, label, color }`, shown as equal columns. */
export default function StatRow({ stats }) {
  const isCrowded =
    stats.length > 3 && stats.some(({ value }) => String(value).length > MAX_LARGE_VALUE_LENGTH);
  return (
    <Row align="flex-start" gap={spacing.xs}>
      {stats.map(({ value, label, color }) => (
        <View key={label} accessible style={styles.stat}>
          <AppText
            variant={isCrowded ? 'section' : 'heading'}
            weight={800}
            color={color}
            isTabular
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {value}
          </AppText>
          <AppText
            variant="caption"
            color="foregroundSecondary"
            align="center"
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
          >
            {label}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  stat: { flex: 1, alignItems: 'center', gap: 2 },
});
