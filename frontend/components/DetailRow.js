import { StyleSheet } from 'react-native';

import { spacing } from '../theme/metrics';
import AppText from './AppText';
import Row from './Row';

/** A label with its value on the right, as on a receipt. */
export default function DetailRow({ label, value, color }) {
  return (
    <Row accessible align="flex-start" gap={spacing.lg}>
      <AppText color="foregroundSecondary" style={styles.label}>
        {label}
      </AppText>
      <AppText weight={600} color={color} align="right" selectable style={styles.value}>
        {value}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { maxWidth: '60%' },
  value: { flex: 1, minWidth: 0 },
});
