import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { syncAttempt } from '../../api/liveTest';
import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import ContentCard from '../../components/ContentCard';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import StatRow from '../../components/StatRow';
import { playSuccessHaptic } from '../../services/haptics';
import { AttemptStatus, countAnswered, hasUnsyncedChanges } from '../../stores/attemptRecord';
import { useAreAttemptsLoaded, useAttemptRecord } from '../../stores/attemptStore';
import { spacing } from '../../theme/metrics';
import { formatDate } from '../../utils/dates';
import { getTestTitle } from '../../utils/labels';
import { getGracePeriodEndMs } from '../../utils/testSchedule';
import AttemptRedirect from './AttemptRedirect';
import useIsDisconnected from './useIsDisconnected';

const OUTCOME_APPEARANCE = {
  submitted: { icon: 'checkmark-done', tone: 'success' },
  auto_submitted: { icon: 'checkmark-done', tone: 'success' },
  sending: { icon: 'cloud-upload-outline', tone: 'primary' },
  timeUp: { icon: 'alarm-outline', tone: 'primary' },
  queued: { icon: 'cloud-offline-outline', tone: 'warning' },
  superseded: { icon: 'phone-portrait-outline', tone: 'warning' },
  cancelled: { icon: 'close-circle-outline', tone: 'danger' },
};

function getOutcome(status, isDisconnected) {
  if (status in OUTCOME_APPEARANCE) return status;
  if (isDisconnected) return 'queued';
  return status === AttemptStatus.FINAL_SYNC_PENDING ? 'timeUp' : 'sending';
}

function AnswerSummary({ record }) {
  const { t } = useTranslation('liveTest');
  const answeredCount = countAnswered(record);
  const totalSec = Object.values(record.answers).reduce((sum, answer) => sum + answer.timeSpentSec, 0);
  const stats = [
    { value: answeredCount, label: t('status.answered'), color: 'primaryForeground' },
    { value: record.test.questionCount - answeredCount, label: t('submit.columns.skipped') },
    { value: t('duration.minutes', { count: Math.ceil(totalSec / 60) }), label: t('submitted.timeSpent') },
  ];
  return (
    <ContentCard>
      <StatRow stats={stats} />
    </ContentCard>
  );
}

function Outcome({ record }) {
  const { t } = useTranslation('liveTest');
  const navigation = useNavigation();
  const { test, attemptId, status } = record;
  const outcome = getOutcome(status, useIsDisconnected());
  const isAccepted = OUTCOME_APPEARANCE[outcome].tone === 'success';
  const isPending = ['sending', 'timeUp', 'queued'].includes(outcome);
  const messageName = outcome === 'queued' && !hasUnsyncedChanges(record) ? 'syncedMessage' : 'message';
  const openPrediction = () => navigation.navigate('Prediction', { attemptId });

  useEffect(() => {
    if (isAccepted) playSuccessHaptic();
  }, [isAccepted]);

  const footer = (
    <>
      {isAccepted && (
        <ActionButton icon="sparkles" label={t('submitted.prediction')} onPress={openPrediction} />
      )}
      {isPending && (
        <ActionButton
          label={t('submitted.sendNow')}
          isLoading={outcome === 'sending'}
          onPress={() => syncAttempt(test.id)}
        />
      )}
      {outcome === 'superseded' && (
        <ActionButton
          label={t('submitted.continueHere')}
          onPress={() => navigation.replace('WaitingRoom', { testId: test.id })}
        />
      )}
      <ActionButton
        variant="secondary"
        label={t('submitted.backToTests')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Tests' })}
      />
    </>
  );

  return (
    <Screen title={getTestTitle(test)} offlineMessage={null} footer={footer}>
      <ScrollBody>
        <View aria-live="polite" style={styles.hero}>
          <IconTile {...OUTCOME_APPEARANCE[outcome]} size={88} />
          <AppText variant="title" role="heading" align="center" style={styles.title}>
            {t(`submitted.${outcome}.title`)}
          </AppText>
          <AppText color="foregroundSecondary" align="center">
            {t(`submitted.${outcome}.${messageName}`, {
              time: formatDate(getGracePeriodEndMs(test), 'time'),
            })}
          </AppText>
        </View>
        {/* The phone's counts would overstate an attempt whose last changes the server refused. */}
        {(isPending || (isAccepted && !hasUnsyncedChanges(record))) && <AnswerSummary record={record} />}
        {(isAccepted || isPending) && (
          <RowGroup>
            <ListRow
              icon="trophy-outline"
              tone="warning"
              title={t('submitted.resultsOn', { time: formatDate(test.resultsAt, 'weekdayDateTime') })}
              subtitle={t('submitted.resultsHint')}
            />
            <ListRow
              icon="key-outline"
              title={t('submitted.answerKey')}
              subtitle={t('submitted.answerKeyHint')}
              onPress={isAccepted ? () => navigation.navigate('ResultDetail', { attemptId }) : undefined}
            />
          </RowGroup>
        )}
      </ScrollBody>
    </Screen>
  );
}

export default function SubmittedScreen({ route }) {
  const { testId } = route.params;
  const isLoaded = useAreAttemptsLoaded();
  const record = useAttemptRecord(testId);

  if (!isLoaded) return <Screen offlineMessage={null} />;
  if (!record || record.status === AttemptStatus.ACTIVE)
    return <AttemptRedirect testId={testId} status={record?.status} />;
  return <Outcome record={record} />;
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, padding: spacing.lg, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  title: { marginTop: spacing.sm },
});
