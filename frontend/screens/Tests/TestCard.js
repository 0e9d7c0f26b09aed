import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import ContentCard from '../../components/ContentCard';
import Divider from '../../components/Divider';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import { spacing } from '../../theme/metrics';
import { formatFee } from './formatters';
import TestRow from './TestRow';
import { isRegistrationOpen } from './testState';
import TestTag from './TestTag';
import useTestPhase from './useTestPhase';

export default function TestCard({ test, onPress }) {
  const { t } = useTranslation('tests');
  const phase = useTestPhase(test);
  const fee = isRegistrationOpen(phase) && (
    <AppText variant="section" weight={800} isTabular>
      {formatFee(test.feeInr)}
    </AppText>
  );
  return (
    <ContentCard onPress={onPress}>
      <TestRow test={test} trailing={fee} style={styles.row} />
      <Divider />
      <Row justify="space-between" wraps>
        <TestTag test={test} phase={phase} />
        <Row gap={spacing.xs}>
          <Icon name="people-outline" size={16} color="foregroundSecondary" />
          <AppText variant="caption" color="foregroundSecondary">
            {t('registeredCount', { count: test.registeredCount })}
          </AppText>
        </Row>
      </Row>
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 0 },
});
