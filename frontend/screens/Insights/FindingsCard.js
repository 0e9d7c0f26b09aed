import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import ContentCard from '../../components/ContentCard';
import ListRow from '../../components/ListRow';
import { formatMarks } from '../../utils/numbers';
import QuestionLinks from './QuestionLinks';

const FINDING_APPEARANCES = {
  within_reach: { icon: 'locate', tone: 'insight' },
  rushed: { icon: 'flash', tone: 'warning' },
  overlong: { icon: 'hourglass', tone: 'primary' },
  guessed: { icon: 'dice', tone: 'danger' },
};

export default function FindingsCard({ findings, onOpenQuestion }) {
  const { t } = useTranslation('insights');
  return (
    <ContentCard title={t('findings.title')}>
      {findings.map(({ kind, questions, lostMarks }) => (
        <View key={kind}>
          <ListRow
            {...FINDING_APPEARANCES[kind]}
            title={t(`findings.${kind}`)}
            trailing={
              <AppText variant="section" color="danger" isTabular>
                {formatMarks(-lostMarks)}
              </AppText>
            }
            style={styles.row}
          />
          <QuestionLinks questions={questions} onOpenQuestion={onOpenQuestion} />
        </View>
      ))}
      {findings.length > 1 && (
        <AppText variant="caption" color="foregroundTertiary">
          {t('findings.overlap')}
        </AppText>
      )}
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 0 },
});
