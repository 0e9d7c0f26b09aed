import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import Screen from '../../components/Screen';
import { AttemptStatus } from '../../stores/attemptRecord';

function getRouteName(status) {
  if (status === undefined) return 'WaitingRoom';
  return status === AttemptStatus.ACTIVE ? 'TestPlayer' : 'Submitted';
}

/** Replaces the current screen with the one for an attempt's `status`. */
export default function AttemptRedirect({ testId, status }) {
  const navigation = useNavigation();
  const routeName = getRouteName(status);
  useFocusEffect(
    useCallback(() => navigation.replace(routeName, { testId }), [navigation, routeName, testId]),
  );
  return <Screen offlineMessage={null} />;
}
