import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useServerTimeQuery } from '../../api/time';
import ContentCard from '../../components/ContentCard';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import ProgressBar from '../../components/ProgressBar';
import { usePaperDownloadStore } from '../../stores/paperDownloadStore';
import { spacing } from '../../theme/metrics';
import { formatDate } from '../../utils/dates';

const CLOCK_SYNC_INTERVAL_MS = 20_000;
const STEP_APPEARANCE = {
  paperScheduled: { icon: 'cloud-download-outline', tone: 'neutral' },
  paperDownloading: { icon: 'cloud-download', tone: 'primary' },
  paperInterrupted: { icon: 'cloud-offline', tone: 'warning' },
  paperReady: { icon: 'cloud-done', tone: 'success' },
  clockSyncing: { icon: 'time-outline', tone: 'neutral' },
  clockReady: { icon: 'time', tone: 'success' },
};

function getPaperStep(query, isInterrupted) {
  if (query.isSuccess) return 'paperReady';
  if (!query.isEnabled) return 'paperScheduled';
  return isInterrupted ? 'paperInterrupted' : 'paperDownloading';
}

export default function ReadinessCard({ test, downloadQuery }) {
  const { t } = useTranslation('liveTest');
  const isClockSynced = useServerTimeQuery({ refetchInterval: CLOCK_SYNC_INTERVAL_MS }).data !== undefined;
  const { progress, isInterrupted } = usePaperDownloadStore();
  const paperStep = getPaperStep(downloadQuery, isInterrupted);
  const values = {
    opensAt: formatDate(test.waitingRoomOpensAt, 'weekdayTime'),
    startAt: formatDate(test.startAt, 'time'),
    percent: Math.round(progress * 100),
  };

  function renderStep(step) {
    return (
      <ListRow
        {...STEP_APPEARANCE[step]}
        title={t(`readiness.${step}.title`)}
        subtitle={t(`readiness.${step}.message`, values)}
        trailing={STEP_APPEARANCE[step].tone === 'success' && <Icon name="checkmark" color="success" />}
        style={styles.row}
      />
    );
  }

  return (
    <ContentCard style={styles.card}>
      {renderStep(paperStep)}
      {downloadQuery.isEnabled && !downloadQuery.isSuccess && (
        <ProgressBar progress={progress} label={t('readiness.paperDownloading.title')} />
      )}
      {renderStep(isClockSynced ? 'clockReady' : 'clockSyncing')}
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  row: { paddingVertical: 0 },
});
