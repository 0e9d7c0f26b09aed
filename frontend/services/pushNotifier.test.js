import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createPushNotifier } from './pushNotifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { TIME_INTERVAL: 'timeInterval' },
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const MESSAGE = { id: 'message-1', title: 'Title', body: 'Body' };

beforeEach(() => jest.clearAllMocks());

it('schedules a reminder on the reminders channel', async () => {
  await createPushNotifier().schedule(MESSAGE, 60_000);

  const [{ trigger }] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(trigger).toEqual({ channelId: 'reminders', type: 'timeInterval', seconds: 60 });
});

it('names the channel of a message, on Android only', async () => {
  await createPushNotifier().show(MESSAGE);

  const channelNames = Notifications.setNotificationChannelAsync.mock.calls.map(([, { name }]) => name);
  expect(channelNames).toEqual(Platform.select({ android: ['Messages and updates'], ios: [] }));
});

it.each([
  ['cancelAll', 1],
  ['cancelScheduled', 0],
])('%s dismisses the delivered messages %d times', async (methodName, expectedCallCount) => {
  await createPushNotifier()[methodName]();

  expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalledTimes(expectedCallCount);
});
