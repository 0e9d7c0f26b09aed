import * as Haptics from 'expo-haptics';

// Feedback is optional, so a device without a vibration motor raises no error.
function ignoreError() {}

export function playSelectionHaptic() {
  Haptics.selectionAsync().catch(ignoreError);
}

export function playSuccessHaptic() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreError);
}

export function playWarningHaptic() {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning).catch(ignoreError);
}
