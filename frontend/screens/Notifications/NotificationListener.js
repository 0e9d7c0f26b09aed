import { NavigationContainerRefContext } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { use, useEffect } from 'react';

import { cacheNotification } from '../../api/notifications';
import { invalidateNotifiedQueries } from '../../api/notifiedQueries';
import { chatSocket } from '../../services/chatSocket';
import describeNotification from './describeNotification';
import useLocalAlert from './useLocalAlert';

export default function NotificationListener() {
  const queryClient = useQueryClient();
  const navigation = use(NavigationContainerRefContext);
  const showAlert = useLocalAlert();

  useEffect(
    () =>
      chatSocket.subscribe(({ type, notification }) => {
        if (type !== 'notification.new') return;
        cacheNotification(queryClient, notification);
        invalidateNotifiedQueries(queryClient, notification, navigation.getCurrentRoute().name);
        const { title, body, path } = describeNotification(notification);
        showAlert(
          () => ({ id: `notification-${notification.id}`, title, body, path }),
          (route) => route.name === 'Notifications',
        );
      }),
    [queryClient, navigation, showAlert],
  );

  return null;
}
