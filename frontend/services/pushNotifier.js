import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import i18n from '../locales/i18n';

/**
 * @typedef {{ id: string, title: string, body: string, path?: string }} PushMessage `path` is a deep-link path.
 *
 * @typedef {object} PushNotifier
 * @property {() => Promise<'granted' | 'denied' | 'undetermined'>} getPermissionStatus
 * @property {() => Promise<boolean>} register Asks for permission, and resolves to whether it was granted.
 * @property {(listener: (message: { path?: string }) => void) => () => void} onMessage Reports a tapped message.
 * @property {(message: PushMessage) => Promise<void>} show
 * @property {(message: PushMessage, delayMs: number) => Promise<void>} schedule Replaces one with the same id.
 * @property {(id: string) => Promise<void>} dismiss Removes a delivered message.
 * @property {() => Promise<void>} cancelScheduled
 * @property {() => Promise<void>} cancelAll Also removes the delivered messages.
 */

async function postNotification({ id, title, body, path }, trigger) {
  // Android's settings list channels by name. Setting an existing one only translates its name.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(trigger.channelId, {
      name: i18n.t(`liveTest:notificationChannels.${trigger.channelId}`),
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { path } },
    trigger,
  });
}

/** @returns {PushNotifier} Local notifications only: no push token is requested. */
export function createPushNotifier() {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      // Android shows no banner for a notification without sound.
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    async getPermissionStatus() {
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },
    register: async () => (await Notifications.requestPermissionsAsync()).granted,
    onMessage(listener) {
      function handleResponse(response) {
        Notifications.clearLastNotificationResponse();
        listener(response.notification.request.content.data);
      }
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
    show: (message) => postNotification(message, { channelId: 'updates' }),
    schedule: (message, delayMs) =>
      postNotification(message, {
        channelId: 'reminders',
        type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
        seconds: Math.max(1, Math.round(delayMs / 1000)),
      }),
    dismiss: (id) => Notifications.dismissNotificationAsync(id),
    cancelScheduled: () => Notifications.cancelAllScheduledNotificationsAsync(),
    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
  };
}
