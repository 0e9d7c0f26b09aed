import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import ContentCard from '../../components/ContentCard';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import { spacing } from '../../theme/metrics';
import { useThemedStyles } from '../../theme/useColors';
import { formatDate } from '../../utils/dates';
import { listWithdrawalSteps } from './descriptions';

const MARKERS = {
  done: { name: 'checkmark-circle', color: 'success' },
  next: { name: 'time', color: 'warning' },
  later: { name: 'ellipse-outline', color: 'foregroundTertiary' },
  rejected: { name: 'close-circle', color: 'danger' },
  returned: { name: 'arrow-undo-circle', color: 'danger' },
  cancelled: { name: 'close-circle', color: 'foregroundSecondary' },
};

export default function WithdrawalTimeline({ withdrawal }) {
  const { t } = useTranslation('wallet');
  const styles = useThemedStyles(createStyles);
  const steps = listWithdrawalSteps(withdrawal);
  const nextStep = steps.find((step) => !step.time);

  function renderStep(step, index) {
    const { name, time } = step;
    const isLast = index === steps.length - 1;
    const upcomingMarker = step === nextStep ? MARKERS.next : MARKERS.later;
    return (
      <Row key={name} accessible align="stretch" gap={spacing.md}>
        <View style={styles.rail}>
          <Icon size={24} {...(time ? (MARKERS[name] ?? MARKERS.done) : upcomingMarker)} />
          {!isLast && <View style={[styles.connector, steps[index + 1].time && styles.doneConnector]} />}
        </View>
        <View style={[styles.text, !isLast && styles.spacedText]}>
          <AppText variant="strong" color={time ? 'foreground' : 'foregroundSecondary'}>
            {t(time ? `withdrawal.steps.${name}` : `withdrawal.upcoming.${name}.title`)}
          </AppText>
          <AppText variant="caption" color="foregroundSecondary">
            {time ? formatDate(time, 'dateTime') : t(`withdrawal.upcoming.${name}.message`)}
          </AppText>
          {isLast && withdrawal.reason ? (
            <AppText selectable>{t('withdrawal.reason', { reason: withdrawal.reason })}</AppText>
          ) : null}
        </View>
      </Row>
    );
  }

  return <ContentCard style={styles.card}>{steps.map(renderStep)}</ContentCard>;
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: { gap: 0 },
    rail: { alignItems: 'center' },
    connector: { flex: 1, width: 2, marginVertical: 2, borderRadius: 1, backgroundColor: colors.outline },
    doneConnector: { backgroundColor: colors.success },
    text: { flex: 1, paddingTop: 2, gap: 2 },
    spacedText: { paddingBottom: spacing.lg },
  });
