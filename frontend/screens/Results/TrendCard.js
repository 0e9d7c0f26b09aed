import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import ContentCard from '../../components/ContentCard';
import FilterChips from '../../components/FilterChips';
import Row from '../../components/Row';
import StatRow from '../../components/StatRow';
import StatusTag from '../../components/StatusTag';
import { getSyllabusLabel } from '../../utils/labels';
import { formatCount, formatPercentile, formatRupees } from '../../utils/numbers';
import TrendChart from './TrendChart';

/** Returns the points of `subject`, or the overall ones if it is null. */
function selectSeries(points, subject) {
  return points
    .map((point) => ({
      startAt: point.startAt,
      percentile: subject === null ? point.percentile : point.subjectPercentiles[subject],
    }))
    .filter((point) => point.percentile !== undefined);
}

function ChangeTag({ change }) {
  const { t } = useTranslation('results');
  if (change === 0) return <StatusTag tone="primary" icon="remove" label={t('trend.unchanged')} />;
  const isUp = change > 0;
  return (
    <StatusTag
      tone={isUp ? 'success' : 'warning'}
      icon={isUp ? 'trending-up' : 'trending-down'}
      label={t(isUp ? 'trend.up' : 'trend.down', { change: formatPercentile(Math.abs(change)) })}
    />
  );
}

export default function TrendCard({ trend }) {
  const { t } = useTranslation('results');
  const [selectedSubject, setSelectedSubject] = useState(null);
  const subjects = [...new Set(trend.points.flatMap((point) => Object.keys(point.subjectPercentiles)))];
  const subject = subjects.includes(selectedSubject) ? selectedSubject : null;
  const series = selectSeries(trend.points, subject);
  const [latest, previous] = series.slice(-2).reverse();

  return (
    <>
      {subjects.length > 1 && (
        <FilterChips
          value={subject}
          onChange={setSelectedSubject}
          options={[
            { value: null, label: t('trend.overall') },
            ...subjects.map((value) => ({ value, label: getSyllabusLabel(value) })),
          ]}
        />
      )}
      <ContentCard variant="hero">
        <View>
          <AppText variant="label" color="heroForeground">
            {t('trend.latest')}
          </AppText>
          <Row justify="space-between" wraps>
            <AppText variant="display" isTabular>
              {formatPercentile(latest.percentile)}
            </AppText>
            {previous && <ChangeTag change={latest.percentile - previous.percentile} />}
          </Row>
        </View>
        {previous ? (
          <TrendChart series={series} />
        ) : (
          <AppText variant="caption" color="heroForeground">
            {t('trend.needsSecondTest')}
          </AppText>
        )}
      </ContentCard>
      <ContentCard style={styles.totals}>
        <StatRow
          stats={[
            { value: formatCount(trend.testCount), label: t('trend.tests') },
            { value: formatPercentile(trend.bestPercentile), label: t('trend.best') },
            { value: formatRupees(trend.totalPrizeInr), label: t('trend.won'), color: 'warning' },
          ]}
        />
      </ContentCard>
    </>
  );
}

const styles = StyleSheet.create({
  totals: { paddingVertical: 14 },
});
