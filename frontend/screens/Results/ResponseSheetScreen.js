import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useResponseSheet } from '../../api/solutions';
import AppText from '../../components/AppText';
import ContentCard from '../../components/ContentCard';
import Divider from '../../components/Divider';
import Icon from '../../components/Icon';
import Notice from '../../components/Notice';
import PagedList from '../../components/PagedList';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Skeleton from '../../components/Skeleton';
import StatusTag from '../../components/StatusTag';
import Touchable from '../../components/Touchable';
import { TONE_TOKENS } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { formatDate } from '../../utils/dates';
import { formatMarks, formatSignedMarks } from '../../utils/numbers';
import { CHALLENGE_TONES, getAnswerLabel, getKeyLabel, OUTCOME_APPEARANCES } from './answerLabels';
import useChallengeDeadline from './useChallengeDeadline';

const COLUMNS = ['number', 'answer', 'key', 'marks'];

function getSheetHint(t, sheet, deadline) {
  if (!sheet.isProvisional) return t('sheet.finalHint');
  if (!deadline) return t('challenge.closed');
  const time = formatDate(deadline, 'weekdayDateTime');
  return `${t('sheet.challengeHint')} ${t('challenge.deadline', { time })}`;
}

function SheetHeader({ sheet }) {
  const { t } = useTranslation('results');
  const deadline = useChallengeDeadline(sheet);
  return (
    <>
      <ContentCard variant="hero" style={styles.summary}>
        <Row justify="space-between" wraps>
          <AppText variant="label" color="heroForeground">
            {t(sheet.isProvisional ? 'sheet.provisionalScore' : 'sheet.finalScore')}
          </AppText>
          <StatusTag
            tone={sheet.isProvisional ? 'warning' : 'success'}
            icon="key"
            label={t(sheet.isProvisional ? 'sheet.provisionalKey' : 'sheet.finalKey')}
          />
        </Row>
        <Row align="baseline">
          <AppText variant="display" isTabular>
            {formatMarks(sheet.score)}
          </AppText>
          <AppText color="heroForeground">{`/ ${formatMarks(sheet.test.maxScore)}`}</AppText>
        </Row>
        <AppText variant="caption" color="heroForeground">
          {getSheetHint(t, sheet, deadline)}
        </AppText>
      </ContentCard>
      {sheet.isShuffled && <Notice icon="shuffle" message={t('sheet.shuffledHint')} />}
      <Row aria-hidden style={styles.headings}>
        {COLUMNS.map((column) => (
          <AppText key={column} variant="label" color="foregroundTertiary" style={styles[column]}>
            {t(`sheet.columns.${column}`)}
          </AppText>
        ))}
      </Row>
    </>
  );
}

function SheetRow({ row, onPress }) {
  const { t } = useTranslation('results');
  const { tone, icon } = OUTCOME_APPEARANCES[row.outcome];
  const cells = {
    answer: getAnswerLabel(row),
    key: getKeyLabel(row.key),
    marks: formatSignedMarks(row.marks),
  };
  const tags = [
    row.corrections.length > 0 && { tone: 'primary', label: t('corrections.tag') },
    row.challenge && {
      tone: CHALLENGE_TONES[row.challenge.status],
      label: t(`challenge.${row.challenge.status}`),
    },
  ].filter(Boolean);
  const label = t('sheet.rowLabel', { ...cells, number: row.number, outcome: t(`outcomes.${row.outcome}`) });

  return (
    <Touchable
      aria-label={[label, ...tags.map((tag) => tag.label)].join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <Row>
        <AppText color="foregroundSecondary" isTabular style={styles.number}>
          {row.number}
        </AppText>
        <Row gap={6} style={styles.answer}>
          <Icon name={icon} size={18} color={TONE_TOKENS[tone]} />
          <AppText variant="strong" style={styles.answerText}>
            {cells.answer}
          </AppText>
        </Row>
        <AppText variant="strong" style={styles.key}>
          {cells.key}
        </AppText>
        <Row justify="space-between" gap={0} style={styles.marks}>
          <AppText variant="strong" color={TONE_TOKENS[tone]} isTabular>
            {cells.marks}
          </AppText>
          <Icon name="chevron-forward" size={16} color="foregroundTertiary" />
        </Row>
      </Row>
      {tags.length > 0 && (
        <Row wraps>
          <View style={styles.number} />
          {tags.map((tag) => (
            <StatusTag key={tag.label} {...tag} />
          ))}
        </Row>
      )}
    </Touchable>
  );
}

export default function ResponseSheetScreen({ navigation, route }) {
  const { t } = useTranslation('results');
  const { attemptId } = route.params;
  const query = useResponseSheet(attemptId);

  return (
    <Screen title={t('sheet.title')}>
      <PagedList
        query={{ ...query, data: query.data?.rows }}
        header={query.data && <SheetHeader sheet={query.data} />}
        skeleton={<Skeleton heroHeight={160} cardCount={5} />}
        keyExtractor={(row) => row.questionId}
        ItemSeparatorComponent={Divider}
        renderItem={({ item }) => (
          <SheetRow
            row={item}
            onPress={() => navigation.navigate('Solutions', { attemptId, questionId: item.questionId })}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xs },
  headings: { paddingHorizontal: spacing.xs, marginTop: spacing.xs, marginBottom: -spacing.sm },
  row: { minHeight: 50, padding: spacing.xs, paddingVertical: spacing.md, justifyContent: 'center', gap: 6 },
  number: { width: 36 },
  answer: { flex: 1.2 },
  answerText: { flexShrink: 1, minWidth: 0 },
  key: { flex: 1, minWidth: 0 },
  marks: { width: 72 },
});
