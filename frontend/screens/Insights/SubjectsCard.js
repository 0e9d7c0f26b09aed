import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import ContentCard from '../../components/ContentCard';
import Row from '../../components/Row';
import { radius, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { getSyllabusLabel } from '../../utils/labels';

const OUTCOME_TOKENS = { correct: 'success', wrong: 'danger', skipped: 'outline' };

function SubjectBar({ counts }) {
  const { t } = useTranslation('insights');
  const colors = useColors();
  const outcomes = Object.keys(OUTCOME_TOKENS).filter((outcome) => counts[outcome] > 0);
  return (
    <View accessible style={styles.subject}>
      <Row wraps justify="space-between" style={styles.heading}>
        <AppText variant="strong">{getSyllabusLabel(counts.subject)}</AppText>
        <AppText variant="caption" color="foregroundSecondary">
          {outcomes.map((outcome) => t(`subjects.${outcome}`, counts)).join(' · ')}
        </AppText>
      </Row>
      <Row gap={2}>
        {outcomes.map((outcome) => (
          <View
            key={outcome}
            style={[
              styles.segment,
              { flex: counts[outcome], backgroundColor: colors[OUTCOME_TOKENS[outcome]] },
            ]}
          />
        ))}
      </Row>
    </View>
  );
}

export default function SubjectsCard({ subjectStats }) {
  const { t } = useTranslation('insights');
  return (
    <ContentCard title={t('subjects.title')}>
      {subjectStats.map((counts) => (
        <SubjectBar key={counts.subject} counts={counts} />
      ))}
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  subject: { gap: spacing.xs },
  heading: { rowGap: 0 },
  segment: { height: 8, borderRadius: radius.pill },
});
