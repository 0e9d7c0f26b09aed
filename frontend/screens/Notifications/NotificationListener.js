import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { cacheNotification } from '../../api/notifications';
import { chatSocket } from '../../services/chatSocket';
import describeNotification from './describeNotification';
import useLocalAlert from './useLocalAlert';

export default function NotificationListener() {
  const queryClient = useQueryClient();
  const showAlert = useLocalAlert();

  useEffect(
    () =>
      chatSocket.subscribe(({ type, notification }) => {
        if (type !== 'notification.new') return;
        cacheNotification(queryClient, notification);
        const { title, body, path } = describeNotification(notification);
        showAlert(
          () => ({ id: `notification-${notification.id}`, title, body, path }),
          (route) => route.name === 'Notifications',
        );
      }),
    [queryClient, showAlert],
  );

  return null;
}
