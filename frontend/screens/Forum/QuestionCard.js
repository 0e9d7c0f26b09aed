import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import ContentCard from '../../components/ContentCard';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import StatusTag from '../../components/StatusTag';
import { spacing } from '../../theme/metrics';
import { getSyllabusLabel, getUserName } from '../../utils/labels';
import { formatCount } from '../../utils/numbers';
import { useAgeLabel } from '../Community/AuthorLine';
import QuestionTitle from './QuestionTitle';

export function AnswerCountTag({ question: { answerCount, isSolved } }) {
  const { t } = useTranslation('forum');
  if (answerCount === 0) return <StatusTag tone="warning" label={t('unanswered')} />;
  const label = t('answerCount', { count: answerCount });
  if (!isSolved) return <StatusTag icon="chatbubble" label={label} />;
  return <StatusTag tone="success" icon="checkmark-circle" label={`${t('solved')} · ${label}`} />;
}

function QuestionCard({ question }) {
  const { t } = useTranslation('forum');
  const navigation = useNavigation();
  const caption = [
    getUserName(question.author),
    getSyllabusLabel(question.subject),
    useAgeLabel(question.createdAt),
  ];

  return (
    <ContentCard
      style={styles.card}
      onPress={() => navigation.push('ForumQuestion', { questionId: question.id })}
    >
      <Row>
        <Avatar user={question.author} size={28} />
        <AppText variant="caption" color="foregroundSecondary" numberOfLines={1} style={styles.fill}>
          {caption.join(' · ')}
        </AppText>
        {question.image && <Icon name="image-outline" size={16} color="foregroundTertiary" />}
      </Row>
      <QuestionTitle question={question} variant="section" />
      {question.excerpt ? (
        <AppText color="foregroundSecondary" numberOfLines={2}>
          {question.excerpt}
        </AppText>
      ) : null}
      <Row style={styles.footer}>
        <Row wraps gap={6} style={styles.fill}>
          <AnswerCountTag question={question} />
          {question.hasExpertAnswer && (
            <StatusTag tone="primary" icon="ribbon" label={t('community:expert')} />
          )}
          {question.testId && <StatusTag icon="timer" label={t('fromTest')} />}
        </Row>
        {question.upvotes > 0 && (
          <Row gap={spacing.xs}>
            <Icon name="arrow-up" size={16} color="foregroundSecondary" />
            <AppText
              isTabular
              variant="caption"
              color="foregroundSecondary"
              aria-label={`${t('community:toggles.upvote.count')}, ${question.upvotes}`}
            >
              {formatCount(question.upvotes)}
            </AppText>
          </Row>
        )}
      </Row>
    </ContentCard>
  );
}

export default memo(QuestionCard);

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  fill: { flex: 1 },
  footer: { marginTop: spacing.xs },
});
