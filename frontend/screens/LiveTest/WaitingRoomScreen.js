import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAttemptStart, usePaperDownload } from '../../api/liveTest';
import { useTest } from '../../api/tests';
import AppText from '../../components/AppText';
import EmptyPlaceholder from '../../components/EmptyPlaceholder';
import Notice from '../../components/Notice';
import QueryContent from '../../components/QueryContent';
import Screen from '../../components/Screen';
import ScrollBody from '../../components/ScrollBody';
import Skeleton from '../../components/Skeleton';
import { getServerTimeMs, useServerTimeSelector } from '../../services/serverClock';
import { AttemptStatus } from '../../stores/attemptRecord';
import { useAreAttemptsLoaded, useAttemptRecord } from '../../stores/attemptStore';
import { spacing } from '../../theme/metrics';
import { getErrorMessage, getTestTitle } from '../../utils/labels';
import AttemptRedirect from './AttemptRedirect';
import CountdownRing from './CountdownRing';
import ReadinessCard from './ReadinessCard';
import ReminderPrompt from './ReminderPrompt';
import RulesCard from './RulesCard';
import useScreenProtection from './useScreenProtection';

const TEST_REFRESH_INTERVAL_MS = 30_000;
const ENTRY_ERROR_ICONS = {
  test_cancelled: 'close-circle-outline',
  test_ended: 'flag-outline',
  registration_required: 'ticket-outline',
};

/** A test can be rescheduled until its waiting room opens, so the last refresh comes after that time. */
function getTestRefreshInterval({ state }) {
  const lastRefreshMs = Date.parse(state.data?.waitingRoomOpensAt) + 2 * TEST_REFRESH_INTERVAL_MS;
  return getServerTimeMs() < lastRefreshMs ? TEST_REFRESH_INTERVAL_MS : false;
}

function EntryError({ testId, error, onRetry }) {
  const { t } = useTranslation('liveTest');
  const navigation = useNavigation();
  const isFinal = error.code in ENTRY_ERROR_ICONS;
  return (
    <EmptyPlaceholder
      icon={ENTRY_ERROR_ICONS[error.code] ?? 'alert-circle-outline'}
      tone={isFinal ? 'neutral' : 'danger'}
      title={t('waitingRoom.refused')}
      message={getErrorMessage(error)}
      actionLabel={t(isFinal ? 'waitingRoom.viewTest' : 'actions.retry')}
      onAction={isFinal ? () => navigation.popTo('TestDetail', { testId }) : onRetry}
    />
  );
}

/** The server decides who may enter: its refusal of the download or of the start is what is shown. */
function WaitingRoom({ test }) {
  const { t } = useTranslation('liveTest');
  const isOpen = useServerTimeSelector((nowMs) => nowMs >= Date.parse(test.waitingRoomOpensAt));
  const hasStarted = useServerTimeSelector((nowMs) => nowMs >= Date.parse(test.startAt));
  const downloadQuery = usePaperDownload(test, isOpen);
  const startQuery = useAttemptStart(test, hasStarted && downloadQuery.isSuccess);
  const failedQuery = [downloadQuery, startQuery].find((query) => query.isError);
  useScreenProtection();

  if (failedQuery)
    return <EntryError testId={test.id} error={failedQuery.error} onRetry={() => failedQuery.refetch()} />;
  return (
    <>
      <CountdownRing test={test} isOpening={startQuery.isFetching} />
      <View style={styles.heading}>
        <AppText variant="heading" align="center">
          {getTestTitle(test)}
        </AppText>
        <AppText variant="caption" color="foregroundSecondary" align="center">
          {hasStarted
            ? t('waitingRoom.started')
            : t('waitingRoom.opensItself', { count: test.registeredCount })}
        </AppText>
      </View>
      {startQuery.failureReason?.isTransient && <Notice tone="warning" message={t('waitingRoom.retrying')} />}
      <ReadinessCard test={test} downloadQuery={downloadQuery} />
      {!isOpen && <ReminderPrompt test={test} />}
      <RulesCard test={test} />
    </>
  );
}

export default function WaitingRoomScreen({ route }) {
  const { testId } = route.params;
  const { t } = useTranslation('liveTest');
  const testQuery = useTest(testId, { refetchInterval: getTestRefreshInterval });
  const isLoaded = useAreAttemptsLoaded();
  const status = useAttemptRecord(testId, (record) => record.status);
  const skeleton = <Skeleton heroHeight={260} cardCount={2} lineCount={2} />;

  function renderContent(test) {
    if (test.state === 'cancelled') return <EntryError testId={testId} error={{ code: 'test_cancelled' }} />;
    return isLoaded ? <WaitingRoom test={test} /> : skeleton;
  }

  if (status !== undefined && status !== AttemptStatus.SUPERSEDED) {
    return <AttemptRedirect testId={testId} status={status} />;
  }
  return (
    <Screen title={t('waitingRoom.title')} offlineMessage={t('waitingRoom.offline')}>
      <ScrollBody query={testQuery}>
        <QueryContent query={testQuery} skeleton={skeleton}>
          {renderContent}
        </QueryContent>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
});
