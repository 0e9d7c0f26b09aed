import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from '../../components/AppText';
import ContentCard from '../../components/ContentCard';
import ListRow from '../../components/ListRow';
import ProgressBar from '../../components/ProgressBar';
import Row from '../../components/Row';
import StatusTag from '../../components/StatusTag';
import { spacing } from '../../theme/metrics';
import { describeDestination, listWithdrawalSteps, WITHDRAWAL_STATUS_TONES } from './descriptions';

// On a narrower screen the icon leaves too little room for the bank's name.
const MIN_WIDTH_WITH_ICON = 360;

export default function OpenWithdrawalCard({ withdrawal, onPress }) {
  const { t } = useTranslation('wallet');
  const { width } = useWindowDimensions();
  const { icon, title, subtitle } = describeDestination(withdrawal);
  const tone = WITHDRAWAL_STATUS_TONES[withdrawal.status];
  return (
    <ContentCard onPress={onPress}>
      <ListRow
        icon={width >= MIN_WIDTH_WITH_ICON ? icon : undefined}
        tone={tone}
        title={t('withdrawal.amountTo', { amountInr: withdrawal.amountInr, destination: title })}
        subtitle={subtitle}
        trailing={<StatusTag tone={tone} label={t(`withdrawal.statuses.${withdrawal.status}`)} />}
        style={styles.summary}
      />
      <Row aria-hidden gap={spacing.xs} align="flex-start">
        {listWithdrawalSteps(withdrawal).map(({ name, time }) => (
          <View key={name} style={styles.step}>
            <ProgressBar progress={time ? 1 : 0} tone={tone} />
            <AppText variant="small" weight={400} color={time ? 'foreground' : 'foregroundSecondary'}>
              {t(`withdrawal.steps.${name}`)}
            </AppText>
          </View>
        ))}
      </Row>
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  summary: { paddingVertical: 0 },
  step: { flex: 1, gap: 6 },
});
