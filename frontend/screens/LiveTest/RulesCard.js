import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import ContentCard from '../../components/ContentCard';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import { spacing } from '../../theme/metrics';
import { formatDate } from '../../utils/dates';
import { getMarkingLabels } from './markingLabels';

const RULE_ICONS = {
  marking: 'add-circle-outline',
  saving: 'save-outline',
  review: 'bookmark-outline',
  deadline: 'alarm-outline',
  integrity: 'phone-portrait-outline',
};

export default function RulesCard({ test }) {
  const { t } = useTranslation('liveTest');
  const values = { ...getMarkingLabels(test.marking), time: formatDate(test.endAt, 'time') };
  return (
    <ContentCard title={t('rules.title')}>
      {Object.entries(RULE_ICONS).map(([name, icon]) => (
        <Row key={name} align="flex-start" gap={spacing.md}>
          <Icon name={icon} size={18} color="primaryForeground" style={styles.icon} />
          <AppText color="foregroundSecondary" style={styles.text}>
            {t(`rules.${name}`, values)}
          </AppText>
        </Row>
      ))}
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  icon: { marginTop: 2 },
  text: { flex: 1, fontSize: 14 },
});
