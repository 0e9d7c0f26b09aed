import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import ContentCard from '../../components/ContentCard';
import DetailRow from '../../components/DetailRow';
import ListRow from '../../components/ListRow';
import RowGroup from '../../components/RowGroup';
import StatRow from '../../components/StatRow';
import { LANGUAGE_NAMES } from '../../locales/i18n';
import { spacing } from '../../theme/metrics';
import { formatDate } from '../../utils/dates';
import { getTestTitle, getUserName } from '../../utils/labels';
import { formatCount, formatMarks } from '../../utils/numbers';
import { getMarkingLabels } from '../LiveTest/markingLabels';
import ReminderPrompt from '../LiveTest/ReminderPrompt';
import CoverageCard from './CoverageCard';
import PrizesCard from './PrizesCard';
import RegistrationStatus from './RegistrationStatus';
import ScholarshipNote from './ScholarshipNote';
import { isRegistered } from './testState';

const MINUTES_PER_HOUR = 60;

function buildStats({ questionCount, durationMin, marking }, t) {
  const marks = getMarkingLabels(marking);
  const duration =
    durationMin % MINUTES_PER_HOUR === 0
      ? { value: t('detail.hours', { count: durationMin / MINUTES_PER_HOUR }), label: t('detail.duration') }
      : { value: durationMin, label: t('detail.minutes') };
  return [
    { value: questionCount, label: t('detail.questions') },
    duration,
    { value: marks.correct, label: t('detail.correct'), color: 'success' },
    { value: marks.wrong, label: t('detail.wrong'), color: marking.wrong < 0 ? 'danger' : undefined },
  ];
}

export default function TestOverview({ test }) {
  const { t } = useTranslation('tests');
  const navigation = useNavigation();
  const languages = test.languages.map((language) => LANGUAGE_NAMES[language]).join(` ${t('detail.and')} `);
  return (
    <>
      <View style={styles.heading}>
        <AppText variant="title" role="heading">
          {getTestTitle(test)}
        </AppText>
        <AppText variant="caption" color="foregroundSecondary">
          {[test.exam, formatDate(test.startAt, 'weekdayDateTime'), languages].join(' · ')}
        </AppText>
      </View>
      <RegistrationStatus test={test} />
      <ContentCard>
        <StatRow stats={buildStats(test, t)} />
      </ContentCard>
      {isRegistered(test) && <ReminderPrompt test={test} />}
      {test.state !== 'cancelled' && <PrizesCard test={test} />}
      <CoverageCard coverage={test.coverage} />
      {test.state !== 'cancelled' && <ScholarshipNote test={test} />}
      {test.experts.length > 0 && (
        <RowGroup label={t('detail.writtenBy')}>
          {test.experts.map((expert) => (
            <ListRow
              key={expert.id}
              leading={<Avatar user={expert} />}
              title={getUserName(expert)}
              subtitle={[t('questionCount', { count: expert.questionCount }), expert.credentials]
                .filter(Boolean)
                .join(' · ')}
              onPress={() => navigation.navigate('ExpertProfile', { expertId: expert.id })}
            />
          ))}
        </RowGroup>
      )}
      {test.state !== 'cancelled' && (
        <ContentCard title={t('detail.facts.title')}>
          <DetailRow label={t('detail.facts.closes')} value={formatDate(test.startAt, 'dateTime')} />
          <DetailRow label={t('detail.facts.results')} value={formatDate(test.resultsAt, 'dateTime')} />
          <DetailRow label={t('detail.facts.maxScore')} value={formatMarks(test.maxScore)} />
          <DetailRow label={t('detail.facts.students')} value={formatCount(test.registeredCount)} />
        </ContentCard>
      )}
      <RowGroup>
        <ListRow
          icon="document-text"
          tone="neutral"
          title={t('detail.rules.title')}
          subtitle={t('detail.rules.message')}
          onPress={() => navigation.navigate('Rules')}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
});
