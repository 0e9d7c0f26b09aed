import { Linking, Platform } from 'react-native';

const ANDROID_14_API_LEVEL = 34;

/**
 * From Android 14, SCHEDULE_EXACT_ALARM is denied until the user allows it. expo-notifications then falls back
 * to an inexact alarm, which can be an hour late, and has no function that reports or requests the permission.
 */
export function isExactAlarmOptIn() {
  return Platform.OS === 'android' && Platform.Version >= ANDROID_14_API_LEVEL;
}

export function openExactAlarmSettings() {
  return Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(() =>
    Linking.openSettings(),
  );
}
