import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import ContentCard from '../../components/ContentCard';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Touchable from '../../components/Touchable';
import { TONE_TOKENS, withOpacity } from '../../theme/colors';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { formatSeconds, OUTCOME_APPEARANCES } from './answerLabels';
import ChartLegend from './ChartLegend';

const CHART_HEIGHT = 84;
const MIN_BAR_HEIGHT = 3;
const TIME_LABEL_HEIGHT = 20;

function QuestionColumn({ question, series, maxTimeSec, onPress }) {
  const { t } = useTranslation('results');
  const { tone, icon } = OUTCOME_APPEARANCES[question.outcome];
  const label = t('time.questionLabel', {
    number: question.number,
    outcome: t(`outcomes.${question.outcome}`),
    time: formatSeconds(question.timeSpentSec),
    median: question.medianTimeSec === null ? '–' : formatSeconds(question.medianTimeSec),
  });

  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.column}>
      <View style={styles.plot}>
        <AppText variant="small" color="primaryForeground" allowFontScaling={false}>
          {formatSeconds(question.timeSpentSec)}
        </AppText>
        <Row gap={2} align="flex-end">
          {series.map(({ field, color }) => {
            const height = Math.max(MIN_BAR_HEIGHT, (question[field] / maxTimeSec) * CHART_HEIGHT);
            return <View key={field} style={[styles.bar, { height, backgroundColor: color }]} />;
          })}
        </Row>
      </View>
      <AppText variant="small">{question.number}</AppText>
      <Icon name={icon} size={16} color={TONE_TOKENS[tone]} />
    </Touchable>
  );
}

export default function TimeChart({ questions, hasStatistics, onQuestionPress }) {
  const { t } = useTranslation('results');
  const colors = useColors();
  const series = [
    { field: 'timeSpentSec', label: t('you'), color: colors.primary },
    hasStatistics && {
      field: 'medianTimeSec',
      label: t('time.median'),
      color: withOpacity(colors.foregroundTertiary, 0.4),
    },
  ].filter(Boolean);
  const maxTimeSec = Math.max(
    1,
    ...questions.flatMap((question) => series.map(({ field }) => question[field])),
  );

  return (
    <ContentCard title={t('time.title')} accessory={<ChartLegend series={series} />}>
      <FlatList
        horizontal
        data={questions}
        keyExtractor={(question) => question.questionId}
        getItemLayout={(_, index) => ({ index, length: MIN_TOUCH_SIZE, offset: index * MIN_TOUCH_SIZE })}
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.listContent}
        renderItem={({ item }) => (
          <QuestionColumn
            question={item}
            series={series}
            maxTimeSec={maxTimeSec}
            onPress={() => onQuestionPress(item.questionId)}
          />
        )}
      />
      <AppText variant="caption" color="foregroundSecondary">
        {t('time.hint')}
      </AppText>
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.lg },
  listContent: { paddingHorizontal: spacing.md },
  column: { width: MIN_TOUCH_SIZE, alignItems: 'center', gap: spacing.xs },
  plot: {
    height: CHART_HEIGHT + TIME_LABEL_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
  },
  bar: { width: 12, borderTopLeftRadius: 4, borderTopRightRadius: 4 },
});
