import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { FORMULA_STROKE_WIDTH, LINE_HEIGHT_EM, measurePart, MIN_FIT_RATIO } from './geometry';
import HorizontalScroller from './HorizontalScroller';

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
  const halfHeight = Math.max(
    belowCenter + LINE_GAP,
    height - belowCenter + LINE_GAP,
    (fontSize * LINE_HEIGHT_EM) / 2,
  );
  const box = { width, height: 2 * halfHeight, paddingTop: halfHeight + belowCenter - height };

  const drawing = (
    <View role={label ? 'img' : undefined} aria-label={label} style={box}>
      <Svg width={width} height={height} viewBox={viewBox} pointerEvents="none">
        <Path d={part.path} fill={color} stroke={color} strokeWidth={FORMULA_STROKE_WIDTH} />
      </Svg>
    </View>
  );
  if (fitRatio >= MIN_FIT_RATIO) return drawing;
  return <HorizontalScroller width={availableWidth}>{drawing}</HorizontalScroller>;
}
