import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import ActionButton from '../../components/ActionButton';
import AppText from '../../components/AppText';
import ContentCard from '../../components/ContentCard';
import Divider from '../../components/Divider';
import Icon from '../../components/Icon';
import ProgressBar from '../../components/ProgressBar';
import Row from '../../components/Row';
import StatusTag from '../../components/StatusTag';
import { formatDate } from '../../utils/dates';
import { formatPercentile } from '../../utils/numbers';
import ApplicationStatusTag from './ApplicationStatusTag';
import OfferHeading from './OfferHeading';

function Criterion({ label, progressLabel, value, target }) {
  const isMet = value !== null && value >= target;
  return (
    <View style={styles.criterion}>
      <Row gap={6}>
        <Icon
          name={isMet ? 'checkmark-circle' : 'ellipse-outline'}
          size={16}
          color={isMet ? 'success' : 'foregroundTertiary'}
        />
        <AppText variant="caption" weight={600} style={styles.criterionLabel}>
          {label}
        </AppText>
        <AppText variant="caption" color="foregroundSecondary" isTabular>
          {progressLabel}
        </AppText>
      </Row>
      <ProgressBar label={label} tone={isMet ? 'success' : 'insight'} progress={isMet ? 1 : value / target} />
    </View>
  );
}

function OfferStatusTag({ offer, hasFreeSeat }) {
  const { t } = useTranslation('scholarships');
  if (offer.applicationStatus) return <ApplicationStatusTag status={offer.applicationStatus} />;
  if (!hasFreeSeat) return <StatusTag label={t('full')} />;
  if (offer.isEligible) return <StatusTag tone="success" icon="checkmark-circle" label={t('eligible')} />;
  return <StatusTag tone="warning" icon="lock-closed" label={t('notEligible')} />;
}

export default function OfferCard({ offer, onApply }) {
  const { t } = useTranslation('scholarships');
  const { minPercentile, bestPercentile, minTests, testCount } = offer;
  const freeSeatCount = offer.seats - offer.awardedCount;

  return (
    <ContentCard>
      <OfferHeading offer={offer} />
      <Criterion
        label={t('criteria.percentile', { minPercentile })}
        progressLabel={
          bestPercentile === null
            ? t('criteria.noResult')
            : t('criteria.best', { percentile: formatPercentile(bestPercentile) })
        }
        value={bestPercentile}
        target={minPercentile}
      />
      <Criterion
        label={t('criteria.tests')}
        progressLabel={t('criteria.testProgress', {
          testCount: Math.min(testCount, minTests),
          count: minTests,
        })}
        value={testCount}
        target={minTests}
      />
      <Divider />
      <Row wraps justify="space-between">
        <OfferStatusTag offer={offer} hasFreeSeat={freeSeatCount > 0} />
        <AppText variant="caption" color="foregroundSecondary">
          {freeSeatCount > 0
            ? t('seatsAndClosing', { count: freeSeatCount, date: formatDate(offer.closesAt, 'dayMonth') })
            : t('seatsAwarded', { count: offer.seats })}
        </AppText>
      </Row>
      {offer.isEligible && !offer.applicationStatus && freeSeatCount > 0 && (
        <ActionButton isCompact label={t('apply.action')} onPress={onApply} />
      )}
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  criterion: { gap: 6 },
  criterionLabel: { flex: 1 },
});
