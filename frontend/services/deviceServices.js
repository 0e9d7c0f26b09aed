import { browser } from './browser';
import { fileStore } from './fileStore';
import { imagePicker } from './imagePicker';
import { createNetworkMonitor } from './network';
import { createPushNotifier } from './pushNotifier';
import { screenProtection } from './screenProtection';
import { sharing } from './sharing';
import { tokenStorage } from './tokenStorage';

export function createDeviceServices(apiUrl) {
  return {
    apiUrl,
    browser,
    fileStore,
    imagePicker,
    network: createNetworkMonitor(apiUrl),
    pushNotifier: createPushNotifier(),
    screenProtection,
    sharing,
    tokenStorage,
  };
}
