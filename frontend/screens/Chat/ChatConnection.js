import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { applySocketEvent } from '../../api/chatEvents';
import { startOutboxSender } from '../../api/chatOutbox';
import { buildChatQuery } from '../../api/chats';
import { useIsOnline } from '../../api/queryClient';
import { chatSocket } from '../../services/chatSocket';
import { useServices } from '../../services/ServicesContext';
import { useAuthStore } from '../../stores/authStore';
import { restoreOutbox } from '../../stores/outboxStore';
import { getUserName } from '../../utils/labels';
import useLocalAlert from '../Notifications/useLocalAlert';
import summarizeMessage from './summarizeMessage';
import useIsForeground from './useIsForeground';

function useMessageAlerts() {
  const queryClient = useQueryClient();
  const showAlert = useLocalAlert();

  useEffect(() => {
    async function buildAlert(message) {
      const { chatId } = message;
      const chat = await queryClient.ensureQueryData(buildChatQuery(chatId));
      return {
        id: `chat-${chatId}`,
        title: getUserName(chat.user),
        body: summarizeMessage(message),
        path: `chats/${chatId}`,
      };
    }

    return chatSocket.subscribe(({ type, message }) => {
      const { profile } = useAuthStore.getState();
      if (type !== 'message.new' || !profile || message.senderId === profile.id) return;
      if (profile.mutedNotificationCategories.includes('messages')) return;
      const isRedundant = ({ name, params }) => name === 'Chat' || params?.chatId === message.chatId;
      showAlert(() => buildAlert(message), isRedundant);
    });
  }, [queryClient, showAlert]);
}

/** Keeps the socket open while the app is online and in the foreground, and sends the outbox through it. */
export default function ChatConnection() {
  const { apiUrl } = useServices();
  const queryClient = useQueryClient();
  const token = useAuthStore((state) => state.token);
  const userId = useAuthStore((state) => state.userId);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const isCacheRestoring = useIsRestoring();
  const [isOutboxRestored, setIsOutboxRestored] = useState(false);
  const shouldConnect = token !== null && isOutboxRestored && !isCacheRestoring && isOnline && isForeground;
  useMessageAlerts();

  useEffect(() => {
    if (userId) restoreOutbox(userId).then(() => setIsOutboxRestored(true));
  }, [userId]);

  useEffect(() => chatSocket.subscribe((event) => applySocketEvent(queryClient, event)), [queryClient]);

  useEffect(() => startOutboxSender(), []);

  useEffect(() => {
    if (!shouldConnect) return undefined;
    chatSocket.start(apiUrl, token);
    return chatSocket.stop;
  }, [shouldConnect, apiUrl, token]);

  return null;
}
