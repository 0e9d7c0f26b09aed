import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import { addTimeSpent } from '../../stores/attemptRecord';
import { getAttemptRecord, updateAttemptRecord } from '../../stores/attemptStore';
import { formatCountdown } from '../../utils/numbers';

const SECOND_MS = 1000;
const SAVE_INTERVAL_SEC = 5;

/** Shows and records the time for which a question is on screen. */
export default function QuestionStopwatch({ testId, questionId, isRunning }) {
  const { t } = useTranslation('liveTest');
  const isFocused = useIsFocused();
  const [totalSec, setTotalSec] = useState(
    () => getAttemptRecord(testId)?.answers[questionId]?.timeSpentSec ?? 0,
  );

  useEffect(() => {
    if (!isRunning || !isFocused) return undefined;
    let unsavedSec = 0;

    function saveTime() {
      updateAttemptRecord(testId, addTimeSpent, questionId, unsavedSec);
      unsavedSec = 0;
    }

    saveTime();
    const timer = setInterval(() => {
      if (AppState.currentState === 'background') return;
      unsavedSec += 1;
      setTotalSec((seconds) => seconds + 1);
      if (unsavedSec >= SAVE_INTERVAL_SEC) saveTime();
    }, SECOND_MS);
    return () => {
      clearInterval(timer);
      saveTime();
    };
  }, [testId, questionId, isRunning, isFocused]);

  return (
    <Row gap={6} style={styles.shrinking}>
      <Icon name="stopwatch-outline" size={16} color="foregroundTertiary" />
      <AppText variant="caption" color="foregroundTertiary" isTabular style={styles.shrinking}>
        {t('question.timeSpent', { time: formatCountdown(totalSec * SECOND_MS) })}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
});
