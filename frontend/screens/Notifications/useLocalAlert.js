import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useCallback } from 'react';

import { useServices } from '../../services/ServicesContext';

/**
 * Returns a function that shows the `PushMessage` from `buildMessage` if the student allowed alerts,
 * unless they are writing a test or `isRedundant` accepts the current route.
 */
export default function useLocalAlert() {
  const { pushNotifier } = useServices();
  const navigation = use(NavigationContainerRefContext);
  return useCallback(
    async (buildMessage, isRedundant) => {
      const route = navigation.getCurrentRoute();
      if (route.name === 'TestPlayer' || isRedundant(route)) return;
      try {
        if ((await pushNotifier.getPermissionStatus()) === 'granted')
          await pushNotifier.show(await buildMessage());
      } catch {
        // An alert is optional: the badge and the inbox report the same event.
      }
    },
    [navigation, pushNotifier],
  );
}
