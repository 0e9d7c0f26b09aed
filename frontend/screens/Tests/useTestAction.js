import { useNavigation } from '@react-navigation/native';

import { useAttemptOfTest } from '../../api/tests';
import { getTestAction, isRegistered } from './testState';
import useTestPhase from './useTestPhase';

/** Follows the clock and the student's attempt. `onRegister` handles the actions that open the Payment sheet. */
export default function useTestAction(test, onRegister) {
  const navigation = useNavigation();
  const phase = useTestPhase(test);
  const canHaveAttempt = isRegistered(test) && (phase === 'live' || phase === 'ended');
  const attemptQuery = useAttemptOfTest(test.id, { enabled: canHaveAttempt });
  const action = getTestAction(test, phase, attemptQuery.data);

  function runAction() {
    if (!isRegistered(test)) onRegister();
    else if (action === 'readRules') navigation.navigate('Rules');
    else if (action === 'viewResult')
      navigation.navigate('ResultDetail', { attemptId: attemptQuery.data.id });
    else navigation.navigate('WaitingRoom', { testId: test.id });
  }

  return { phase, action, runAction, isMissed: phase === 'ended' && attemptQuery.data === null };
}
