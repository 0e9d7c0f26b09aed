import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { withOpacity } from '../theme/colors';
import { useColors } from '../theme/useColors';
import AppText from './AppText';

const MIN_BAR_HEIGHT = 3;
const MARKER_LABEL_WIDTH = 96;
const MARKER_GAP = 10;

/** A right-skewed curve, for the places where the distribution is a brand motif and not data. */
export function buildMotifCounts(barCount) {
  return Array.from({ length: barCount }, (_, index) => {
    const distance = index / barCount - 0.38;
    return 0.02 + Math.exp(-((distance / (distance < 0 ? 0.17 : 0.25)) ** 2));
  });
}

/** A histogram of `counts` with a gold marker on the bar at `markerIndex`. */
export default function ScoreDistribution({ counts, markerIndex, markerLabel, height = 80, label }) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const maxCount = Math.max(...counts) || 1;
  const hasMarker = markerIndex !== undefined;
  const markerX = ((markerIndex + 0.5) / counts.length) * width;
  const labelLeft = Math.min(Math.max(markerX - MARKER_LABEL_WIDTH / 2, 0), width - MARKER_LABEL_WIDTH);
  const getBarHeight = (count) => Math.max(MIN_BAR_HEIGHT, (count / maxCount) * height);

  function getBarColor(index) {
    if (index === markerIndex) return colors.gold;
    return index > markerIndex ? withOpacity(colors.chartBar, 0.35) : colors.chartBar;
  }

  function getLabelAlignment() {
    if (markerX < MARKER_LABEL_WIDTH / 4) return 'left';
    return width - markerX < MARKER_LABEL_WIDTH / 4 ? 'right' : 'center';
  }

  return (
    <View
      accessible={Boolean(label)}
      role="img"
      aria-label={label}
      aria-hidden={!label}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {markerLabel !== undefined && (
        <AppText
          variant="small"
          weight={700}
          color="warning"
          align={getLabelAlignment()}
          numberOfLines={1}
          style={{
            width: MARKER_LABEL_WIDTH,
            marginLeft: Math.max(0, labelLeft),
            opacity: width > 0 ? 1 : 0,
          }}
        >
          {markerLabel}
        </AppText>
      )}
      <View style={[styles.bars, { height: height + MARKER_GAP }]}>
        {hasMarker && width > 0 && (
          <Svg width={width} height={height + MARKER_GAP} style={StyleSheet.absoluteFill}>
            <Line
              x1={markerX}
              x2={markerX}
              y1={2}
              y2={height + MARKER_GAP}
              stroke={colors.gold}
              strokeWidth={1.5}
              strokeDasharray="3 3"
            />
          </Svg>
        )}
        {counts.map((count, index) => (
          <View
            key={index}
            style={[styles.bar, { height: getBarHeight(count), backgroundColor: getBarColor(index) }]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end' },
  bar: { flex: 1, marginHorizontal: 1.25, borderRadius: 2 },
});
