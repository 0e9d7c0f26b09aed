import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Chip from '../../components/Chip';
import Row from '../../components/Row';

const COLLAPSED_QUESTION_COUNT = 4;

/** One chip per question, which opens its solution. */
export default function QuestionLinks({ questions, onOpenQuestion }) {
  const { t } = useTranslation('insights');
  const [isExpanded, setIsExpanded] = useState(false);
  if (questions.length === 0) return null;

  const isCollapsed = !isExpanded && questions.length > COLLAPSED_QUESTION_COUNT;
  const visibleQuestions = isCollapsed ? questions.slice(0, COLLAPSED_QUESTION_COUNT - 1) : questions;
  const hiddenCount = questions.length - visibleQuestions.length;
  return (
    <Row wraps gap={6} style={styles.links}>
      {visibleQuestions.map(({ questionId, number }) => (
        <Chip
          key={questionId}
          label={t('questions.short', { number })}
          aria-label={t('questions.open', { number })}
          onPress={() => onOpenQuestion(questionId)}
        />
      ))}
      {isCollapsed && (
        <Chip
          label={`+${hiddenCount}`}
          aria-label={t('questions.showMore', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  links: { rowGap: 0 },
});
