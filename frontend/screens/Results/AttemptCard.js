import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import ContentCard from '../../components/ContentCard';
import Divider from '../../components/Divider';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import StatusTag from '../../components/StatusTag';
import { spacing } from '../../theme/metrics';
import { formatDate } from '../../utils/dates';
import { getTestTitle } from '../../utils/labels';
import { formatMarks, formatPercentile } from '../../utils/numbers';
import useAreResultsDue from './useAreResultsDue';

const STATE_APPEARANCES = {
  in_progress: { tone: 'danger', icon: 'radio-button-on' },
  submitted: { tone: 'primary', icon: 'checkmark-done' },
  auto_submitted: { tone: 'primary', icon: 'alarm' },
  evaluated: { tone: 'warning', icon: 'key' },
  cancelled: { tone: 'neutral', icon: 'close-circle' },
};

function PublishedSummary({ attempt }) {
  const { t } = useTranslation('results');
  return (
    <>
      <AppText variant="caption" color="foregroundSecondary">
        {t('list.rankAndScore', {
          rank: attempt.rank,
          total: attempt.participantCount,
          score: formatMarks(attempt.score),
          maxScore: formatMarks(attempt.test.maxScore),
        })}
      </AppText>
      {attempt.prizeInr > 0 && (
        <StatusTag tone="warning" icon="trophy" label={t('list.won', { amount: attempt.prizeInr })} />
      )}
    </>
  );
}

function PendingSummary({ attempt }) {
  const { t } = useTranslation('results');
  const state = attempt.test.state === 'cancelled' ? 'cancelled' : attempt.state;
  const isDue = useAreResultsDue(attempt.test);
  return (
    <>
      <StatusTag {...STATE_APPEARANCES[state]} label={t(`states.${state}`)} />
      {state !== 'cancelled' && (
        <AppText variant="caption" color="foregroundSecondary">
          {t(isDue ? 'pending.dueTitle' : 'list.resultsOn', {
            date: formatDate(attempt.test.resultsAt, 'dayMonth'),
            time: formatDate(attempt.test.resultsAt, 'time'),
          })}
        </AppText>
      )}
    </>
  );
}

export default function AttemptCard({ attempt, onPress }) {
  const { t } = useTranslation('results');
  const { test } = attempt;
  const isPublished = test.state === 'published';

  return (
    <ContentCard onPress={onPress}>
      <Row gap={spacing.md}>
        <View style={styles.title}>
          <AppText variant="strong" weight={700}>
            {getTestTitle(test)}
          </AppText>
          <AppText variant="caption" color="foregroundSecondary">
            {`${test.exam} · ${formatDate(test.startAt, 'date')}`}
          </AppText>
        </View>
        {isPublished ? (
          <View style={styles.percentile}>
            <AppText variant="heading" weight={800} isTabular>
              {formatPercentile(attempt.percentile)}
            </AppText>
            <AppText variant="small" weight={400} color="foregroundSecondary">
              {t('percentile')}
            </AppText>
          </View>
        ) : (
          <Icon name="chevron-forward" size={18} color="foregroundTertiary" />
        )}
      </Row>
      <Divider />
      <Row justify="space-between" wraps>
        {isPublished ? <PublishedSummary attempt={attempt} /> : <PendingSummary attempt={attempt} />}
      </Row>
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, gap: 2 },
  percentile: { alignItems: 'flex-end' },
});
