import Constants from 'expo-constants';

import { createDeviceServices } from '../services/deviceServices';
import { createFakePushNotifier } from './fakePushNotifier';

/** The API runs on the computer that served this bundle. Expo Go lacks notifications, so they are faked. */
export function createPhoneServices(apiPort) {
  const [host] = Constants.expoConfig.hostUri.split(':');
  return createDeviceServices(`http://${host}:${apiPort}`, createFakePushNotifier());
}
