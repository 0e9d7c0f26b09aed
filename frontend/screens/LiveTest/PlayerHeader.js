import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import ProgressBar from '../../components/ProgressBar';
import Row from '../../components/Row';
import { useServerTime } from '../../services/serverClock';
import { countAnswered, hasUnsyncedChanges } from '../../stores/attemptRecord';
import { useAttemptRecord } from '../../stores/attemptStore';
import { TONE_TOKENS } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { formatCountdown } from '../../utils/numbers';
import { findTimeWarning } from './TimeWarning';
import useIsDisconnected from './useIsDisconnected';

function RemainingTime({ endAt }) {
  const { t } = useTranslation('liveTest');
  const remainingMs = Date.parse(endAt) - useServerTime();
  const color = TONE_TOKENS[findTimeWarning(remainingMs)?.tone];
  const countdown = formatCountdown(remainingMs);
  return (
    <Row accessible role="timer" aria-label={t('player.timeLeft', { countdown })}>
      <Icon name={color ? 'alarm' : 'time-outline'} size={22} color={color ?? 'primaryForeground'} />
      <AppText variant="heading" weight={800} color={color} isTabular>
        {countdown}
      </AppText>
    </Row>
  );
}

function SyncStatus({ testId }) {
  const { t } = useTranslation('liveTest');
  const isSynced = !useAttemptRecord(testId, hasUnsyncedChanges);
  const isDisconnected = useIsDisconnected();
  return (
    <Row gap={spacing.xs} style={styles.syncStatus}>
      {!isDisconnected && (
        <>
          <Icon
            name={isSynced ? 'cloud-done-outline' : 'cloud-upload-outline'}
            size={17}
            color={isSynced ? 'success' : 'foregroundSecondary'}
          />
          <AppText variant="caption" color="foregroundSecondary" numberOfLines={1} style={styles.syncLabel}>
            {t(isSynced ? 'player.synced' : 'player.unsynced')}
          </AppText>
        </>
      )}
    </Row>
  );
}

export default function PlayerHeader({ test, onSubmit }) {
  const { t } = useTranslation('liveTest');
  const answeredCount = useAttemptRecord(test.id, countAnswered);
  return (
    <>
      <Row style={styles.header}>
        <RemainingTime endAt={test.endAt} />
        <SyncStatus testId={test.id} />
        <ActionButton variant="secondary" isCompact label={t('player.submit')} onPress={onSubmit} />
      </Row>
      <ProgressBar height={3} progress={answeredCount / test.questionCount} label={t('status.answered')} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingVertical: 10 },
  syncStatus: { flex: 1 },
  syncLabel: { flexShrink: 1 },
});
