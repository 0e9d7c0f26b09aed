import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import ContentCard from '../../components/ContentCard';
import Divider from '../../components/Divider';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import { spacing } from '../../theme/metrics';
import { formatRupees } from '../../utils/numbers';

function PrizeRow({ band, registeredCount }) {
  const { t } = useTranslation('tests');
  return (
    <Row accessible gap={spacing.md}>
      <Row justify="space-between" gap={2} wraps style={styles.description}>
        <AppText variant="strong">{t('prizes.band', { percentile: band.minPercentile })}</AppText>
        <AppText variant="caption" color="foregroundSecondary">
          {registeredCount < band.minParticipantCount
            ? t('prizes.needsParticipants', { count: band.minParticipantCount })
            : t('prizes.winners', { count: band.expectedWinnerCount })}
        </AppText>
      </Row>
      <AppText weight={700} color="warning" align="right" isTabular style={styles.amount}>
        {formatRupees(band.prizeInr)}
      </AppText>
    </Row>
  );
}

export default function PrizesCard({ test }) {
  const { t } = useTranslation('tests');
  const bands = test.prizeProjections;
  return (
    <ContentCard title={t('prizes.title')} accessory={<Icon name="trophy" color="warning" />}>
      {bands.map((band) => (
        <Fragment key={band.minPercentile}>
          <PrizeRow band={band} registeredCount={test.registeredCount} />
          <Divider />
        </Fragment>
      ))}
      <AppText variant="caption" color="foregroundTertiary">
        {bands.length > 0 ? t('prizes.note', { count: bands[0].minParticipantCount }) : t('prizes.none')}
      </AppText>
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  description: { flex: 1 },
  amount: { minWidth: 58 },
});
