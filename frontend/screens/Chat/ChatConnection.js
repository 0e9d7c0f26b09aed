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

function buildAlertId(chatId) {
  return `chat-${chatId}`;
}

/** A chat has one alert, which quotes its latest message until that is deleted or hidden. */
function useMessageAlerts() {
  const { pushNotifier } = useServices();
  const queryClient = useQueryClient();
  const showAlert = useLocalAlert();

  useEffect(() => {
    const quotedIdByChatId = new Map();

    async function buildAlert(message) {
      const { chatId } = message;
      const chat = await queryClient.ensureQueryData(buildChatQuery(chatId));
      quotedIdByChatId.set(chatId, message.id);
      return {
        id: buildAlertId(chatId),
        title: getUserName(chat.user),
        body: summarizeMessage(message),
        path: `chats/${chatId}`,
      };
    }

    return chatSocket.subscribe(({ type, message }) => {
      if (type === 'message.updated' && quotedIdByChatId.get(message.chatId) === message.id) {
        // The student can still clear an alert that the system failed to remove.
        pushNotifier.dismiss(buildAlertId(message.chatId)).catch(() => {});
      }
      const { profile } = useAuthStore.getState();
      if (type !== 'message.new' || !profile || message.senderId === profile.id) return;
      if (profile.mutedNotificationCategories.includes('messages')) return;
      const isRedundant = ({ name, params }) => name === 'Chat' || params?.chatId === message.chatId;
      showAlert(() => buildAlert(message), isRedundant);
    });
  }, [pushNotifier, queryClient, showAlert]);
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
