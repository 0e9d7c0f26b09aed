import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Row from '../../components/Row';
import { spacing } from '../../theme/metrics';

/** `series` is a list of `{ label, color }`. */
export default function ChartLegend({ series }) {
  return (
    <Row wraps justify="flex-end" aria-hidden style={styles.legend}>
      {series.map(({ label, color }) => (
        <Row key={label} gap={spacing.xs}>
          <View style={[styles.swatch, { backgroundColor: color }]} />
          <AppText variant="small" weight={400} color="foregroundSecondary">
            {label}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { flex: 1, rowGap: 0 },
  swatch: { width: 10, height: 10, borderRadius: 2 },
});
