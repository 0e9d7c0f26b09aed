import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';

const TAG = 'live-test';

/** Keeps the screen awake and blocks screenshots. A device that refuses either must not stop a test. */
export const screenProtection = {
  enable: () => Promise.allSettled([activateKeepAwakeAsync(TAG), preventScreenCaptureAsync(TAG)]),
  disable: () => Promise.allSettled([deactivateKeepAwake(TAG), allowScreenCaptureAsync(TAG)]),
};
