import { browser } from './browser';
import { fileStore } from './fileStore';
import { imagePicker } from './imagePicker';
import { network } from './network';
import { screenProtection } from './screenProtection';
import { sharing } from './sharing';
import { tokenStorage } from './tokenStorage';

export function createDeviceServices(apiUrl, pushNotifier) {
  return {
    apiUrl,
    browser,
    fileStore,
    imagePicker,
    network,
    pushNotifier,
    screenProtection,
    sharing,
    tokenStorage,
  };
}
