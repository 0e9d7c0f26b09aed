import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import ContentCard from '../../components/ContentCard';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import ScoreDistribution, { buildMotifCounts } from '../../components/ScoreDistribution';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import { countAnswered } from '../../stores/attemptRecord';
import { formatDate } from '../../utils/dates';
import { getTestTitle } from '../../utils/labels';
import { getGracePeriodEndMs } from '../../utils/testSchedule';
import useAreResultsDue from './useAreResultsDue';
import useChallengeDeadline from './useChallengeDeadline';

const MOTIF_COUNTS = buildMotifCounts(32);

function ResultsTimeCard({ test }) {
  const { t } = useTranslation('results');
  const isDue = useAreResultsDue(test);
  return (
    <ContentCard variant="hero">
      <AppText variant="label" color="heroForeground">
        {t(isDue ? 'pending.dueLabel' : 'pending.resultsOn')}
      </AppText>
      <AppText variant="title">
        {isDue ? t('pending.dueTitle') : formatDate(test.resultsAt, 'weekdayDateTime')}
      </AppText>
      <ScoreDistribution counts={MOTIF_COUNTS} height={56} />
      <AppText variant="caption" color="heroForeground">
        {t(isDue ? 'pending.dueMessage' : 'pending.message')}
      </AppText>
    </ContentCard>
  );
}

function ChallengeDeadlineRow({ attempt }) {
  const { t } = useTranslation('results');
  const deadline = useChallengeDeadline(attempt);
  if (!deadline) {
    return (
      <ListRow
        icon="flag"
        tone="neutral"
        title={t('pending.challengesClosed')}
        subtitle={t('pending.challengesClosedHint')}
      />
    );
  }
  return (
    <ListRow
      icon="flag"
      title={t('pending.challengesOpen')}
      subtitle={t('challenge.deadline', { time: formatDate(deadline, 'weekdayDateTime') })}
    />
  );
}

function ProgressRows({ attempt }) {
  const { t } = useTranslation('results');
  const navigation = useNavigation();
  const { test } = attempt;
  const isInProgress = attempt.state === 'in_progress';
  const isEvaluated = attempt.state === 'evaluated';
  const answeredCount = countAnswered(attempt);
  const keyTime = formatDate(getGracePeriodEndMs(test), 'time');

  return (
    <RowGroup>
      <ListRow
        icon={isInProgress ? 'timer' : 'checkmark-done'}
        tone={isInProgress ? 'danger' : 'success'}
        title={t(`states.${isEvaluated ? 'submitted' : attempt.state}`)}
        subtitle={t('pending.answered', { answeredCount, questionCount: test.questionCount })}
      />
      <ListRow
        icon={isEvaluated ? 'key' : 'lock-closed'}
        tone={isEvaluated ? 'warning' : 'neutral'}
        title={t(isEvaluated ? 'pending.keyReleased' : 'pending.keySealed')}
        subtitle={isEvaluated ? t('pending.keyReleasedHint') : t('pending.keySealedHint', { time: keyTime })}
      />
      {isEvaluated && <ChallengeDeadlineRow attempt={attempt} />}
      {!isInProgress && (
        <ListRow
          icon="sparkles"
          tone="insight"
          title={t('pending.prediction')}
          subtitle={t('pending.predictionHint')}
          onPress={() => navigation.navigate('Prediction', { attemptId: attempt.id })}
        />
      )}
    </RowGroup>
  );
}

/** An attempt whose test is live, awaits publishing or is cancelled. */
export default function PendingResult({ query }) {
  const { t } = useTranslation('results');
  const navigation = useNavigation();
  const attempt = query.data;
  const { test } = attempt;

  if (test.state === 'cancelled') {
    return (
      <Screen title={getTestTitle(test)}>
        <EmptyPlaceholder
          icon="close-circle"
          tone="neutral"
          title={t('pending.cancelledTitle')}
          message={test.cancellationReason}
          actionLabel={t('pending.viewTest')}
          onAction={() => navigation.navigate('TestDetail', { testId: test.id })}
        />
      </Screen>
    );
  }

  const action = {
    in_progress: {
      label: t('pending.resume'),
      onPress: () => navigation.navigate('WaitingRoom', { testId: test.id }),
    },
    evaluated: {
      label: t('pending.openSheet'),
      onPress: () => navigation.navigate('ResponseSheet', { attemptId: attempt.id }),
    },
  }[attempt.state];

  return (
    <Screen title={getTestTitle(test)} footer={action && <ActionButton {...action} />}>
      <ScrollBody query={query}>
        <ResultsTimeCard test={test} />
        <ProgressRows attempt={attempt} />
      </ScrollBody>
    </Screen>
  );
}
