import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import ContentCard from '../../components/ContentCard';
import Icon from '../../components/Icon';
import ProgressBar from '../../components/ProgressBar';
import Row from '../../components/Row';
import StatusTag from '../../components/StatusTag';
import Touchable from '../../components/Touchable';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { getSyllabusLabel } from '../../utils/labels';

function UnitRow({ unit }) {
  const { t } = useTranslation('tests');
  const isCovered = unit.questionCount > 0;
  return (
    <Row accessible align="flex-start">
      <Icon
        name={isCovered ? 'checkmark-circle' : 'remove-circle-outline'}
        size={16}
        color={isCovered ? 'success' : 'foregroundTertiary'}
      />
      <AppText variant="caption" color={isCovered ? 'foreground' : 'foregroundTertiary'} style={styles.name}>
        {getSyllabusLabel(unit.name)}
      </AppText>
      <AppText variant="caption" color="foregroundTertiary">
        {isCovered ? t('questionCount', { count: unit.questionCount }) : t('coverage.notIncluded')}
      </AppText>
    </Row>
  );
}

function SubjectCoverage({ coverage: { subject, units, coveredUnitCount, questionCount } }) {
  const { t } = useTranslation('tests');
  const [isExpanded, setIsExpanded] = useState(false);
  const name = getSyllabusLabel(subject);
  const heading = (
    <AppText variant="strong" style={styles.name}>
      {name}
    </AppText>
  );
  // The questions of a test that is not full syllabus need no unit.
  if (coveredUnitCount === 0) {
    return (
      <Row accessible>
        {heading}
        <AppText variant="caption" color="foregroundSecondary">
          {t('questionCount', { count: questionCount })}
        </AppText>
      </Row>
    );
  }
  return (
    <View style={styles.units}>
      <Touchable aria-expanded={isExpanded} style={styles.subject} onPress={() => setIsExpanded(!isExpanded)}>
        <Row gap={spacing.xs}>
          {heading}
          <AppText variant="caption" color="foregroundSecondary">
            {t('coverage.units', { covered: coveredUnitCount, total: units.length })}
          </AppText>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color="foregroundTertiary" />
        </Row>
        <ProgressBar progress={coveredUnitCount / units.length} label={name} />
      </Touchable>
      {isExpanded && units.map((unit) => <UnitRow key={unit.name} unit={unit} />)}
    </View>
  );
}

export default function CoverageCard({ coverage }) {
  const { t } = useTranslation('tests');
  const covered = coverage.reduce((sum, subject) => sum + subject.coveredUnitCount, 0);
  const total = coverage.reduce((sum, subject) => sum + subject.units.length, 0);
  return (
    <ContentCard
      title={t('coverage.title')}
      accessory={covered > 0 && <StatusTag tone="primary" label={t('coverage.units', { covered, total })} />}
      style={styles.units}
    >
      {coverage.map((subjectCoverage) => (
        <SubjectCoverage key={subjectCoverage.subject} coverage={subjectCoverage} />
      ))}
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  units: { gap: spacing.sm },
  subject: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', gap: 6 },
  name: { flex: 1 },
});
