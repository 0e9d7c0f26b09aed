import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { usePrediction } from '../../api/insights';
import { useAttempt } from '../../api/results';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import ContentCard from '../../components/ContentCard';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import ListRow from '../../components/ListRow';
import QueryContent from '../../components/QueryContent';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import Skeleton, { SkeletonBlock, SkeletonCard } from '../../components/Skeleton';
import StatusTag from '../../components/StatusTag';
import { radius } from '../../theme/metrics';
import { formatDate } from '../../utils/dates';
import { formatMarks } from '../../utils/numbers';
import { isTestFinal } from '../../utils/testSchedule';
import useAreResultsDue from '../Results/useAreResultsDue';
import InsightLabel from './InsightLabel';
import PercentileScale from './PercentileScale';
import PredictionBasis from './PredictionBasis';

function PredictionSkeleton() {
  return (
    <Skeleton>
      <SkeletonCard />
      <SkeletonBlock height={220} borderRadius={radius.card} />
      <SkeletonCard lineCount={4} />
    </Skeleton>
  );
}

function EstimateCard({ prediction }) {
  const { t } = useTranslation('insights');
  const { percentileLow, percentileHigh, predictedScoreLow, predictedScoreHigh } = prediction;
  const formatRange = (low, high) => {
    if (low === high) return formatMarks(low);
    // A dash beside a minus sign would be misread.
    return t(low < 0 ? 'prediction.signedRange' : 'prediction.range', {
      low: formatMarks(low),
      high: formatMarks(high),
    });
  };
  return (
    <ContentCard variant="insight">
      <InsightLabel
        label={t('prediction.percentile')}
        accessory={<StatusTag tone="insight" label={t('prediction.estimate')} />}
      />
      <AppText variant="display">{formatRange(percentileLow, percentileHigh)}</AppText>
      <PercentileScale low={percentileLow} high={percentileHigh} />
      <Row accessible wraps justify="space-between">
        <AppText color="insightForeground">{t('prediction.score')}</AppText>
        <AppText variant="title">{formatRange(predictedScoreLow, predictedScoreHigh)}</AppText>
      </Row>
    </ContentCard>
  );
}

function PredictionBody({ attempt, refetchAttempt }) {
  const { t } = useTranslation('insights');
  const query = usePrediction(attempt);
  const isDue = useAreResultsDue(attempt.test);
  const isExpired = query.error?.code === 'prediction_expired';

  useEffect(() => {
    if (isExpired) refetchAttempt();
  }, [isExpired, refetchAttempt]);

  return (
    <ScrollBody query={query}>
      <QueryContent query={query} skeleton={<PredictionSkeleton />}>
        {(prediction) => (
          <>
            <ContentCard variant="list">
              <ListRow
                icon="checkmark-done"
                tone="success"
                title={t('prediction.submitted')}
                subtitle={t(isDue ? 'results:pending.dueTitle' : 'prediction.resultsAt', {
                  time: formatDate(attempt.test.resultsAt, 'weekdayDateTime'),
                })}
              />
            </ContentCard>
            <EstimateCard prediction={prediction} />
            <PredictionBasis prediction={prediction} />
            <AppText variant="caption" color="foregroundSecondary" align="center">
              {t('prediction.disclaimer')}
            </AppText>
          </>
        )}
      </QueryContent>
    </ScrollBody>
  );
}

function ReplacedPrediction({ attempt }) {
  const { t } = useTranslation('insights');
  const navigation = useNavigation();
  const isPublished = attempt.test.state === 'published';
  return (
    <EmptyPlaceholder
      icon={isPublished ? 'trophy' : 'close-circle'}
      tone={isPublished ? 'success' : 'neutral'}
      title={t(`prediction.${attempt.test.state}.title`)}
      message={t(`prediction.${attempt.test.state}.message`)}
      actionLabel={t(`prediction.${attempt.test.state}.action`)}
      onAction={() => navigation.popTo('ResultDetail', { attemptId: attempt.id })}
    />
  );
}

export default function PredictionScreen({ navigation, route }) {
  const { t } = useTranslation('insights');
  const { attemptId } = route.params;
  const query = useAttempt(attemptId, { isPolling: useIsFocused() });
  const hasPrediction = query.data && !isTestFinal(query.data.test);
  const footer = query.data?.test.state === 'evaluated' && (
    <ActionButton
      label={t('results:pending.openSheet')}
      onPress={() => navigation.navigate('ResponseSheet', { attemptId })}
    />
  );

  return (
    <Screen title={t('prediction.title')} footer={footer}>
      {hasPrediction ? (
        <PredictionBody attempt={query.data} refetchAttempt={query.refetch} />
      ) : (
        <ScrollBody query={query}>
          <QueryContent query={query} skeleton={<PredictionSkeleton />}>
            {(attempt) => <ReplacedPrediction attempt={attempt} />}
          </QueryContent>
        </ScrollBody>
      )}
    </Screen>
  );
}
