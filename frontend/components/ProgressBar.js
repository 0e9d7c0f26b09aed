import { StyleSheet, View } from 'react-native';

import { TONE_TOKENS } from '../theme/colors';
import { radius } from '../theme/metrics';
import { useColors } from '../theme/useColors';

/** `progress` runs from 0 to 1. */
export default function ProgressBar({ progress, tone = 'primary', height = 6, label, style }) {
  const colors = useColors();
  const percent = Math.round(Math.min(1, Math.max(0, progress || 0)) * 100);
  const backgroundColor = tone === 'primary' ? colors.primary : colors[TONE_TOKENS[tone]];
  return (
    <View
      accessible={Boolean(label)}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { height, backgroundColor: colors.outline }, style]}
    >
      <View style={[styles.track, { width: `${percent}%`, height, backgroundColor }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: radius.pill, overflow: 'hidden' },
});
