import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { measurePart } from './geometry';

const MIN_FIT_RATIO = 0.7;
const LINE_GAP = 2;

/**
 * The box is symmetric about the centre of the line, which is `baselineOffset` above the text's baseline.
 * Centring it therefore aligns the baselines, and a tall formula makes its own line taller.
 */
export default function FormulaPart({ part, label, fontSize, color, baselineOffset, availableWidth }) {
  const fitRatio = availableWidth / measurePart(part, fontSize).width;
  const ratio = Math.min(1, Math.max(MIN_FIT_RATIO, fitRatio));
  const { viewBox, width, height, descent } = measurePart(part, fontSize * ratio);
  const belowCenter = descent + baselineOffset;
  const halfHeight = Math.max(belowCenter, height - belowCenter) + LINE_GAP;
  const box = { width, height: 2 * halfHeight, paddingTop: halfHeight + belowCenter - height };

  const drawing = (
    <View role={label ? 'img' : undefined} aria-label={label} style={box}>
      <Svg width={width} height={height} viewBox={viewBox} pointerEvents="none">
        <Path d={part.path} fill={color} />
      </Svg>
    </View>
  );
  if (fitRatio >= MIN_FIT_RATIO) return drawing;
  return (
    <ScrollView horizontal persistentScrollbar testID="formula-scroller" style={{ width: availableWidth }} contentContainerStyle={styles.scrollContent}>
      {drawing}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollContent: { paddingVertical: 6 },
});
