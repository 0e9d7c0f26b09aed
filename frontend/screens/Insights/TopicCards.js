import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Chip from '../../components/Chip';
import ContentCard from '../../components/ContentCard';
import Divider from '../../components/Divider';
import ProgressBar from '../../components/ProgressBar';
import Row from '../../components/Row';
import StatusTag from '../../components/StatusTag';
import { spacing } from '../../theme/metrics';
import { getSyllabusLabel } from '../../utils/labels';

const MIN_VISIBLE_PROGRESS = 0.04;
const MAX_LOW_SHARE = 0.33;
const MIN_HIGH_SHARE = 0.7;

function getUnitKey({ subject, unit }) {
  return `${subject}/${unit}`;
}

function getShareTone(share) {
  if (share >= MIN_HIGH_SHARE) return 'success';
  return share > MAX_LOW_SHARE ? 'warning' : 'danger';
}

function UnitBar({ unit, share, value }) {
  const label = getSyllabusLabel(unit.unit);
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.unit}>
      <Row align="flex-end" gap={spacing.md}>
        <AppText variant="strong" style={styles.name}>
          {label}
        </AppText>
        <AppText variant="caption" color="foregroundSecondary" isTabular>
          {value}
        </AppText>
      </Row>
      <ProgressBar
        label={label}
        progress={Math.max(MIN_VISIBLE_PROGRESS, share)}
        tone={getShareTone(share)}
      />
    </View>
  );
}

function Hint({ children }) {
  return (
    <AppText variant="caption" color="foregroundSecondary">
      {children}
    </AppText>
  );
}

export function TopicsCard({ weakUnits, strongUnits }) {
  const { t } = useTranslation('insights');
  const hasHistory = weakUnits.some((unit) => unit.testCount > 1);
  return (
    <ContentCard title={t('topics.weak')} accessory={hasHistory && <Hint>{t('topics.recentTests')}</Hint>}>
      {weakUnits.length === 0 && <Hint>{t('topics.noWeak')}</Hint>}
      {weakUnits.map((unit) => (
        <UnitBar
          key={getUnitKey(unit)}
          unit={unit}
          share={unit.correctCount / unit.questionCount}
          value={t('topics.correctOf', unit)}
        />
      ))}
      <Divider />
      <AppText variant="section" role="heading">
        {t('topics.strengths')}
      </AppText>
      {strongUnits.length === 0 ? (
        <Hint>{t('topics.noStrengths')}</Hint>
      ) : (
        <Row wraps gap={6}>
          {strongUnits.map((unit) => (
            <StatusTag key={getUnitKey(unit)} tone="success" label={getSyllabusLabel(unit.unit)} />
          ))}
        </Row>
      )}
    </ContentCard>
  );
}

export function MasteryCard({ units, subjects }) {
  const { t } = useTranslation('insights');
  const [selectedSubject, setSelectedSubject] = useState(subjects[0]);
  return (
    <ContentCard title={t('mastery.title')}>
      <Hint>{t('mastery.hint')}</Hint>
      {subjects.length > 1 && (
        <Row wraps role="tablist" gap={6} style={styles.subjects}>
          {subjects.map((subject) => (
            <Chip
              key={subject}
              role="tab"
              label={getSyllabusLabel(subject)}
              isSelected={subject === selectedSubject}
              onPress={() => setSelectedSubject(subject)}
            />
          ))}
        </Row>
      )}
      {units
        .filter((unit) => unit.subject === selectedSubject)
        .map((unit) => (
          <UnitBar
            key={getUnitKey(unit)}
            unit={unit}
            share={unit.mastery}
            value={`${Math.round(100 * unit.mastery)}%`}
          />
        ))}
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  unit: { gap: spacing.xs },
  name: { flex: 1 },
  subjects: { rowGap: 0 },
});
