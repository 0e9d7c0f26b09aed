import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { cacheNotification } from '../../api/notifications';
import { invalidateNotifiedQueries } from '../../api/notifiedQueries';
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
        invalidateNotifiedQueries(queryClient, notification.kind);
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
