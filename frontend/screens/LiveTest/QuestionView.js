import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useShallow } from 'zustand/react/shallow';

import AnswerOption from '../../components/AnswerOption';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import ImageViewer from '../../components/ImageViewer';
import RichText from '../../components/RichText';
import Row from '../../components/Row';
import StatusTag from '../../components/StatusTag';
import Touchable from '../../components/Touchable';
import { LANGUAGE_NAMES } from '../../locales/i18n';
import { playSelectionHaptic } from '../../services/haptics';
import { changeAnswer } from '../../stores/attemptRecord';
import { updateAttemptRecord, useAttemptRecord } from '../../stores/attemptStore';
import { useTextSizeStore } from '../../stores/textSizeStore';
import { MIN_TOUCH_SIZE, MOTION_DURATION_MS, spacing } from '../../theme/metrics';
import { getMarkingLabels } from './markingLabels';
import NumericKeypad from './NumericKeypad';
import QuestionStopwatch from './QuestionStopwatch';
import TextSizeControl from './TextSizeControl';

/** Leaves out the time spent, so that recording it does not re-render the question. */
function selectResponse(record, questionId) {
  const { choice = null, numericValue = null, marked = false } = record.answers[questionId] ?? {};
  return { choice, numericValue, marked };
}

function TextAction({ icon, label, color, ...pressableProps }) {
  return (
    <Touchable style={styles.action} {...pressableProps}>
      {icon && <Icon name={icon} size={18} color={color} />}
      <AppText variant="strong" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

export default function QuestionView({ test, paper, question, chosenLanguage, isTimed, onChangeLanguage }) {
  const { t, i18n } = useTranslation('liveTest');
  const fontSize = useTextSizeStore((state) => state.fontSize);
  const selectOwnResponse = useShallow((record) => selectResponse(record, question.id));
  const { choice, numericValue, marked } = useAttemptRecord(test.id, selectOwnResponse) ?? {};
  const [zoomedFigure, setZoomedFigure] = useState(null);

  const content = useMemo(() => paper.readContent(question.id), [paper, question.id]);
  const languages = Object.keys(content);
  const language = chosenLanguage ?? (languages.includes(i18n.language) ? i18n.language : languages[0]);
  const otherLanguage = languages.find((candidate) => candidate !== language);
  const { text, options } = content[language];
  const marks = getMarkingLabels(test.marking);

  function saveChange(fields) {
    playSelectionHaptic();
    updateAttemptRecord(test.id, changeAnswer, question.id, fields);
  }

  return (
    <ScrollView>
      <Animated.View entering={FadeIn.duration(MOTION_DURATION_MS)} style={styles.content}>
        <Row gap={6} style={styles.heading}>
          <AppText variant="label" role="heading" color="primaryForeground" style={styles.number}>
            {t('question.number', { number: question.index + 1, total: test.questionCount })}
          </AppText>
          <Row accessible gap={6} aria-label={t('rules.marking', marks)}>
            <StatusTag tone="success" label={marks.correct} />
            <StatusTag tone={test.marking.wrong < 0 ? 'danger' : 'neutral'} label={marks.wrong} />
          </Row>
          {otherLanguage && (
            <Touchable
              aria-label={t('question.showIn', { language: LANGUAGE_NAMES[otherLanguage] })}
              onPress={() => onChangeLanguage(otherLanguage)}
              style={styles.action}
            >
              <StatusTag icon="language" label={LANGUAGE_NAMES[otherLanguage]} />
            </Touchable>
          )}
        </Row>
        <RichText value={text} fontSize={fontSize} onFigurePress={setZoomedFigure} />
        {question.type === 'numeric' ? (
          <NumericKeypad entry={numericValue} onChange={(entry) => saveChange({ numericValue: entry })} />
        ) : (
          <View role="radiogroup" style={styles.options}>
            {options.map((option, index) => (
              <Touchable
                key={index}
                role="radio"
                aria-checked={choice === index}
                onPress={() => saveChange({ choice: index })}
              >
                <AnswerOption index={index} isSelected={choice === index}>
                  {/* The first tap on a figure chooses its option, and the next one zooms it. */}
                  <RichText
                    value={option}
                    fontSize={fontSize - 1}
                    onFigurePress={choice === index ? setZoomedFigure : undefined}
                  />
                </AnswerOption>
              </Touchable>
            ))}
          </View>
        )}
        <View>
          <Row wraps justify="space-between" gap={0}>
            <TextAction
              role="checkbox"
              aria-checked={marked}
              icon={marked ? 'bookmark' : 'bookmark-outline'}
              label={t(marked ? 'question.marked' : 'question.mark')}
              color="warning"
              onPress={() => saveChange({ marked: !marked })}
            />
            <TextAction
              label={t('question.clear')}
              color="foregroundSecondary"
              disabled={choice === null && numericValue === null}
              onPress={() => saveChange({ choice: null, numericValue: null })}
            />
          </Row>
          <Row justify="space-between">
            <QuestionStopwatch testId={test.id} questionId={question.id} isRunning={isTimed} />
            <TextSizeControl />
          </Row>
        </View>
      </Animated.View>
      <ImageViewer source={zoomedFigure} onClose={() => setZoomedFigure(null)} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm, gap: spacing.md },
  heading: { minHeight: MIN_TOUCH_SIZE, marginBottom: -spacing.sm },
  number: { flex: 1 },
  options: { gap: spacing.md },
  action: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 6 },
});
