import { StyleSheet } from 'react-native';

import { getToneColors, TONE_TOKENS } from '../theme/colors';
import { radius, spacing } from '../theme/metrics';
import { useColors } from '../theme/useColors';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

export default function StatusTag({ label, tone = 'neutral', icon, style }) {
  const { tint } = getToneColors(useColors(), tone);
  return (
    <Row gap={spacing.xs} style={[styles.tag, { backgroundColor: tint }, style]}>
      {icon && <Icon name={icon} size={13} color={TONE_TOKENS[tone]} />}
      <AppText variant="small" weight={700} color={TONE_TOKENS[tone]} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  tag: { maxWidth: '100%', paddingHorizontal: 10, paddingVertical: spacing.xs, borderRadius: radius.pill },
  label: { flexShrink: 1 },
});
