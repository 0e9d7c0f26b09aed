import Constants from 'expo-constants';

import { browser } from '../services/browser';
import { fileStore } from '../services/fileStore';
import { imagePicker } from '../services/imagePicker';
import { createNetworkMonitor } from '../services/network';
import { screenProtection } from '../services/screenProtection';
import { sharing } from '../services/sharing';
import { tokenStorage } from '../services/tokenStorage';
import { createFakePushNotifier } from './fakePushNotifier';

/** The API runs on the computer that served this bundle. Expo Go lacks notifications, so they are faked. */
export function createPhoneServices(apiPort) {
  const [host] = Constants.expoConfig.hostUri.split(':');
  const apiUrl = `http://${host}:${apiPort}`;
  return {
    apiUrl,
    browser,
    fileStore,
    imagePicker,
    network: createNetworkMonitor(apiUrl),
    pushNotifier: createFakePushNotifier(),
    screenProtection,
    sharing,
    tokenStorage,
  };
}
