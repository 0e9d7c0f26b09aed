import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import ContentCard from '../../components/ContentCard';
import Row from '../../components/Row';
import ScoreDistribution from '../../components/ScoreDistribution';
import { spacing } from '../../theme/metrics';
import { formatMarks, formatPercentile } from '../../utils/numbers';
import useCountUp from './useCountUp';

function Percentile({ percentile, isAnimated }) {
  return (
    <AppText
      variant="display"
      aria-label={formatPercentile(percentile)}
      maxFontSizeMultiplier={1}
      isTabular
      style={styles.percentile}
    >
      {formatPercentile(useCountUp(percentile, isAnimated))}
    </AppText>
  );
}

/** `header` goes above `label`, and `markerName` replaces "You" on the distribution. */
export default function PercentileCard({ result, label, header, markerName, isAnimated = false }) {
  const { t } = useTranslation('results');
  const { distribution } = result;
  const scores = {
    score: formatMarks(result.score),
    lowest: formatMarks(distribution.lowestScore),
    median: formatMarks(distribution.medianScore),
    top: formatMarks(distribution.topScore),
  };

  return (
    <ContentCard variant="hero" style={styles.card}>
      {header}
      <AppText variant="label" color="heroForeground">
        {label}
      </AppText>
      <Row justify="space-between" align="flex-end" wraps style={styles.figures}>
        <Percentile percentile={result.percentile} isAnimated={isAnimated} />
        <View accessible style={styles.rank}>
          <AppText variant="heading" weight={800}>
            {t('detail.rank', { rank: result.rank })}
          </AppText>
          <AppText variant="caption" color="heroForeground">
            {t('detail.ofParticipants', { total: result.participantCount })}
          </AppText>
        </View>
      </Row>
      <ScoreDistribution
        counts={distribution.binCounts}
        markerIndex={result.ownBinIndex}
        markerLabel={`${markerName ?? t('you')} · ${scores.score}`}
        height={72}
        label={t('detail.distributionLabel', scores)}
      />
      <Row justify="space-between" aria-hidden>
        {[scores.lowest, t('detail.median', scores), t('detail.top', scores)].map((text) => (
          <AppText key={text} variant="caption" color="heroForeground">
            {text}
          </AppText>
        ))}
      </Row>
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  figures: { rowGap: 0 },
  percentile: { fontSize: 54, lineHeight: 58, letterSpacing: -2, marginTop: -spacing.xs },
  rank: { flexGrow: 1, alignItems: 'flex-end' },
});
