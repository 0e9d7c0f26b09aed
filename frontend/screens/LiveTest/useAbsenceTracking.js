import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';

import { getServerTimeMs } from '../../services/serverClock';
import { endBackgroundPeriod, startBackgroundPeriod } from '../../stores/attemptRecord';
import { updateAttemptRecord } from '../../stores/attemptStore';

/** Records the time away from the calling screen: in another app, or elsewhere in this one, such as a chat. */
export default function useAbsenceTracking(testId) {
  useFocusEffect(
    useCallback(() => {
      const startAbsence = () => updateAttemptRecord(testId, startBackgroundPeriod, getServerTimeMs());
      const endAbsence = () => updateAttemptRecord(testId, endBackgroundPeriod, getServerTimeMs());

      endAbsence();
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'background') startAbsence();
        if (state === 'active') endAbsence();
      });
      return () => {
        subscription.remove();
        startAbsence();
      };
    }, [testId]),
  );
}
