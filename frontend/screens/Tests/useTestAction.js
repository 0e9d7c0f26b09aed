import { useIsFocused, useNavigation } from '@react-navigation/native';

import { useAttemptOfTest } from '../../api/tests';
import { AttemptStatus } from '../../stores/attemptRecord';
import { useAttemptRecord } from '../../stores/attemptStore';
import { getTestAction, isRegistered } from './testState';
import useTestPhase from './useTestPhase';

/** Follows the clock and the student's attempt. `onRegister` handles the actions that open the Payment sheet. */
export default function useTestAction(test, onRegister) {
  const navigation = useNavigation();
  const phase = useTestPhase(test);
  const canHaveAttempt = isRegistered(test) && (phase === 'live' || phase === 'ended');
  const isFocused = useIsFocused();
  // Below the waiting room, this query would otherwise run on every phone at the start.
  const attemptQuery = useAttemptOfTest(test.id, { enabled: canHaveAttempt && isFocused });
  // The phone's record is right offline too, and when a changed device clock makes the test look ended.
  const isRunning = useAttemptRecord(test.id, ({ status }) => status === AttemptStatus.ACTIVE);
  const action = isRunning && isRegistered(test) ? 'resume' : getTestAction(test, phase, attemptQuery.data);

  function runAction() {
    if (!isRegistered(test)) onRegister();
    else if (action === 'readRules') navigation.navigate('Rules');
    else if (action === 'viewResult')
      navigation.navigate('ResultDetail', { attemptId: attemptQuery.data.id });
    else navigation.navigate('WaitingRoom', { testId: test.id });
  }

  return { phase, action, runAction, isMissed: phase === 'ended' && attemptQuery.data === null };
}
