import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import ErrorBoundary from '../../components/ErrorBoundary';
import FilterChips from '../../components/FilterChips';
import Screen from '../../components/Screen';
import { openQuestion } from '../../stores/attemptRecord';
import { updateAttemptRecord, useAttemptRecord } from '../../stores/attemptStore';
import { spacing } from '../../theme/metrics';
import { getSyllabusLabel } from '../../utils/labels';
import LeaveGuard from './LeaveGuard';
import PaletteSheet from './PaletteSheet';
import PlayerFooter from './PlayerFooter';
import PlayerHeader from './PlayerHeader';
import PlayerNotices from './PlayerNotices';
import { arrangeQuestions } from './questionOrder';
import QuestionView from './QuestionView';
import SubmitDialog from './SubmitDialog';
import TimeWarning from './TimeWarning';

// Past a scroll view's own threshold, so that a wide formula or table scrolls instead.
const SWIPE_ACTIVATION_DISTANCE = 32;
const SWIPE_MAX_VERTICAL_DISTANCE = 16;
const SWIPE_MIN_DISTANCE = 64;

function createSwipeGesture(onSwipe) {
  return Gesture.Pan()
    .withTestId('question-swipe')
    .runOnJS(true)
    .activeOffsetX([-SWIPE_ACTIVATION_DISTANCE, SWIPE_ACTIVATION_DISTANCE])
    .failOffsetY([-SWIPE_MAX_VERTICAL_DISTANCE, SWIPE_MAX_VERTICAL_DISTANCE])
    .onEnd(({ translationX }, isSuccess) => {
      if (isSuccess && Math.abs(translationX) >= SWIPE_MIN_DISTANCE) onSwipe(-Math.sign(translationX));
    });
}

/** Renders only the open question. Each part selects its own state, so none depends on the paper's size. */
export default function TestPlayer({ test, paper }) {
  const attemptId = useAttemptRecord(test.id, (record) => record.attemptId);
  const questionIndex = useAttemptRecord(test.id, (record) => record.questionIndex) ?? 0;
  const { questions, sections } = useMemo(() => arrangeQuestions(paper, attemptId), [paper, attemptId]);
  const [overlay, setOverlay] = useState(null);
  const [languageByQuestionId, setLanguageByQuestionId] = useState({});
  const question = questions[questionIndex];

  const closeOverlay = () => setOverlay(null);
  const openSubmitDialog = () => setOverlay('submit');
  const moveBy = (offset) => updateAttemptRecord(test.id, openQuestion, questionIndex + offset);

  function goToQuestion({ index }) {
    closeOverlay();
    updateAttemptRecord(test.id, openQuestion, index);
  }

  return (
    <Screen
      header={<PlayerHeader test={test} onSubmit={openSubmitDialog} />}
      offlineMessage={null}
      footer={
        <PlayerFooter
          test={test}
          questionIndex={questionIndex}
          onMove={moveBy}
          onOpenPalette={() => setOverlay('palette')}
          onSubmit={openSubmitDialog}
        />
      }
    >
      <View style={styles.subjects}>
        <FilterChips
          options={sections.map(({ subject }) => ({ value: subject, label: getSyllabusLabel(subject) }))}
          value={question.subject}
          onChange={(subject) => goToQuestion(questions.find((candidate) => candidate.subject === subject))}
        />
        <TimeWarning endAt={test.endAt} />
      </View>
      <GestureDetector gesture={createSwipeGesture(moveBy)} touchAction="pan-y">
        <View collapsable={false} style={styles.question}>
          {/* A question that fails to render must not stop the sync or hide the other questions. */}
          <ErrorBoundary key={question.id}>
            <QuestionView
              test={test}
              paper={paper}
              question={question}
              chosenLanguage={languageByQuestionId[question.id]}
              isTimed={overlay !== 'submit'}
              onChangeLanguage={(language) =>
                setLanguageByQuestionId({ ...languageByQuestionId, [question.id]: language })
              }
            />
          </ErrorBoundary>
        </View>
      </GestureDetector>
      {/* Below the question, so that a notice never moves the options under the student's finger. */}
      <PlayerNotices test={test} />
      {overlay === 'palette' && (
        <PaletteSheet
          testId={test.id}
          sections={sections}
          currentQuestion={question}
          onSelect={goToQuestion}
          onSubmit={openSubmitDialog}
          onClose={closeOverlay}
        />
      )}
      {overlay === 'submit' && <SubmitDialog testId={test.id} sections={sections} onClose={closeOverlay} />}
      <LeaveGuard endAt={test.endAt} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  subjects: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
  question: { flex: 1 },
});
