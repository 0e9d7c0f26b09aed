import { Appearance } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import i18n from '../locales/i18n';
import { imagePicker } from '../services/imagePicker';
import { showToast } from '../stores/toastStore';
import { createFakePushNotifier } from './fakePushNotifier';

const CHECKOUT_POLL_INTERVAL_MS = 250;

const tokenStorage = {
  load: async () => JSON.parse(localStorage.getItem('credentials')),
  save: async (credentials) => localStorage.setItem('credentials', JSON.stringify(credentials)),
  clear: async () => localStorage.removeItem('credentials'),
};

async function findCachedFile(name) {
  return (await caches.open('files')).match(`/${name}`);
}

const fileStore = {
  readBytes: async (name) => (await findCachedFile(name))?.bytes() ?? null,
  readText: async (name) => (await findCachedFile(name))?.text() ?? null,
  write: async (name, content) => (await caches.open('files')).put(`/${name}`, new Response(content)),
  remove: async (name) => (await caches.open('files')).delete(`/${name}`),
  listNames: async () => (await (await caches.open('files')).keys()).map(({ url }) => url.split('/').at(-1)),
};

const network = {
  subscribe(onChange) {
    const reportState = () => onChange(navigator.onLine);
    const controller = new AbortController();
    window.addEventListener('online', reportState, { signal: controller.signal });
    window.addEventListener('offline', reportState, { signal: controller.signal });
    reportState();
    return () => controller.abort();
  },
};

const browser = {
  openLink: async (url) => window.open(url, '_blank', 'noopener'),
  async openCheckout(url) {
    const popup = window.open(url, 'checkout', 'width=420,height=720');
    while (popup && !popup.closed) {
      await new Promise((resolve) => setTimeout(resolve, CHECKOUT_POLL_INTERVAL_MS));
    }
  },
};

function downloadUrl(href, fileName) {
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

const sharing = {
  shareText: async (message) => showToast(message),
  shareFile: async ({ name, mimeType, content }) =>
    downloadUrl(URL.createObjectURL(new Blob([content], { type: mimeType })), name),
  shareView: async (viewRef) =>
    downloadUrl(await captureRef(viewRef.current, { format: 'png', result: 'data-uri' }), 'kasauti.png'),
};

/** Replaces what a browser lacks. End-to-end tests set `window.apiPort` and call `window.changeLanguage`. */
export function createBrowserServices(apiPort) {
  // react-native-web has no system controls to recolour, and omits this function.
  Appearance.setColorScheme = () => {};
  window.changeLanguage = (language) => i18n.changeLanguage(language);
  return {
    apiUrl: `http://${location.hostname}:${window.apiPort ?? apiPort}`,
    browser,
    fileStore,
    imagePicker,
    network,
    pushNotifier: createFakePushNotifier(),
    screenProtection: { enable: async () => {}, disable: async () => {} },
    sharing,
    tokenStorage,
  };
}
