import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import AppText from '../../components/AppText';
import Row from '../../components/Row';
import { withOpacity } from '../../theme/colors';
import { getFontFamily } from '../../theme/typography';
import { useColors } from '../../theme/useColors';
import { formatDate } from '../../utils/dates';
import { formatPercentile } from '../../utils/numbers';

const CHART_HEIGHT = 96;
const AXIS_WIDTH = 28;
const EDGE_SPACING = 8;
const AXIS_STEP = 20;

/** `series` is a list of two or more `{ startAt, percentile }`, oldest first. */
export default function TrendChart({ series }) {
  const { t } = useTranslation('results');
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const percentiles = series.map((point) => point.percentile);
  const axisMinimum = Math.min(Math.floor(Math.min(...percentiles) / AXIS_STEP) * AXIS_STEP, 100 - AXIS_STEP);
  const plotWidth = width - AXIS_WIDTH;

  return (
    <View
      accessible
      role="img"
      aria-label={t('trend.chartLabel', { values: percentiles.map(formatPercentile).join(', ') })}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <View style={styles.plot}>
        {width > 0 && (
          <LineChart
            key={`${width}:${percentiles}`}
            areaChart
            disableScroll
            data={percentiles.map((percentile, index) => ({
              value: percentile - axisMinimum,
              dataPointColor: index === series.length - 1 ? colors.gold : colors.primaryForeground,
            }))}
            width={plotWidth}
            height={CHART_HEIGHT}
            maxValue={100 - axisMinimum}
            noOfSections={2}
            yAxisLabelTexts={[axisMinimum, (axisMinimum + 100) / 2, 100].map(String)}
            yAxisLabelWidth={AXIS_WIDTH}
            yAxisTextStyle={{ color: colors.heroForeground, fontSize: 12, fontFamily: getFontFamily('') }}
            yAxisThickness={0}
            initialSpacing={EDGE_SPACING}
            endSpacing={0}
            spacing={(plotWidth - 2 * EDGE_SPACING) / (series.length - 1)}
            thickness={2.5}
            color={colors.primaryForeground}
            dataPointsRadius={4}
            startFillColor={colors.primary}
            endFillColor={colors.primary}
            startOpacity={0.45}
            endOpacity={0.02}
            rulesType="solid"
            rulesColor={withOpacity(colors.heroForeground, 0.15)}
            xAxisColor={withOpacity(colors.heroForeground, 0.15)}
          />
        )}
      </View>
      <Row justify="space-between" style={styles.dates}>
        {[series[0], series.at(-1)].map((point, index) => (
          <AppText key={index} variant="small" weight={400} color="heroForeground">
            {formatDate(point.startAt, 'dayMonth')}
          </AppText>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { height: CHART_HEIGHT + 22, overflow: 'hidden', pointerEvents: 'none' },
  dates: { marginLeft: AXIS_WIDTH },
});
