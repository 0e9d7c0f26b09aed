import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';

import AppText from '../../components/AppText';
import ContentCard from '../../components/ContentCard';
import Row from '../../components/Row';
import { withOpacity } from '../../theme/colors';
import { useColors } from '../../theme/useColors';
import { getSyllabusLabel } from '../../utils/labels';
import { formatMarks, formatPercentile } from '../../utils/numbers';
import ChartLegend from './ChartLegend';

const CHART_HEIGHT = 76;
const VALUE_LABEL_HEIGHT = 20;
const BAR_WIDTH = 22;
const BAR_GAP = 4;
const MIN_BAR_SHARE = 0.04;

function SubjectBars({ subject, series, maxValue }) {
  const { t } = useTranslation('results');
  const name = getSyllabusLabel(subject.subject);
  const description = series.map(({ field, label }) => `${label} ${formatMarks(subject[field])}`).join(', ');
  const chartWidth = series.length * (BAR_WIDTH + BAR_GAP) + BAR_GAP;
  const bars = series.map(({ field, color }) => ({
    // A score of 0 or less keeps a short bar, and its label shows the value.
    value: Math.max(subject[field], maxValue * MIN_BAR_SHARE),
    frontColor: color,
    topLabelComponent: () => (
      <AppText
        variant="small"
        weight={field === 'score' ? 700 : 400}
        color={field === 'score' ? 'foreground' : 'foregroundSecondary'}
        align="center"
        allowFontScaling={false}
        style={styles.value}
      >
        {formatMarks(Math.round(subject[field]))}
      </AppText>
    ),
  }));

  return (
    <View accessible role="img" aria-label={`${name}: ${description}`} style={styles.subject}>
      <View style={[styles.plot, { width: chartWidth }]}>
        <BarChart
          data={bars}
          width={chartWidth}
          height={CHART_HEIGHT}
          maxValue={maxValue}
          yAxisExtraHeight={VALUE_LABEL_HEIGHT}
          barWidth={BAR_WIDTH}
          spacing={BAR_GAP}
          initialSpacing={BAR_GAP}
          endSpacing={0}
          barBorderTopLeftRadius={6}
          barBorderTopRightRadius={6}
          yAxisLabelWidth={0}
          yAxisThickness={0}
          xAxisThickness={0}
          hideYAxisText
          hideRules
          disableScroll
          disablePress
        />
      </View>
      <AppText variant="caption" align="center">
        {name}
      </AppText>
      {subject.percentile !== null && (
        <AppText variant="small" weight={400} color="foregroundSecondary" align="center">
          {t('subjects.percentile', { percentile: formatPercentile(subject.percentile) })}
        </AppText>
      )}
    </View>
  );
}

export default function SubjectChart({ subjects, hasStatistics }) {
  const { t } = useTranslation('results');
  const colors = useColors();
  const comparisons = [
    { field: 'meanScore', label: t('subjects.average'), color: withOpacity(colors.foregroundTertiary, 0.4) },
    { field: 'topMeanScore', label: t('subjects.top'), color: colors.foregroundSecondary },
  ];
  const series = [
    { field: 'score', label: t('you'), color: colors.primary },
    ...(hasStatistics ? comparisons : []),
  ];
  const maxValue = Math.max(1, ...subjects.flatMap((subject) => series.map(({ field }) => subject[field])));

  return (
    <ContentCard title={t('subjects.title')} accessory={<ChartLegend series={series} />}>
      <Row wraps align="flex-start" justify="center" gap={0} style={styles.subjects}>
        {subjects.map((subject) => (
          <SubjectBars key={subject.subject} subject={subject} series={series} maxValue={maxValue} />
        ))}
      </Row>
      {!hasStatistics && (
        <AppText variant="caption" color="foregroundSecondary" align="center">
          {t('subjects.pending')}
        </AppText>
      )}
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  subjects: { rowGap: 12 },
  subject: { width: '33.3%', alignItems: 'center' },
  plot: { height: CHART_HEIGHT + VALUE_LABEL_HEIGHT + 6, overflow: 'hidden', pointerEvents: 'none' },
  value: { width: BAR_WIDTH + 2 * BAR_GAP, marginBottom: 2 },
});
