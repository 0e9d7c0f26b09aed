import { showToast } from '../stores/toastStore';

/** A `PushNotifier` that shows its messages as toasts. `tapMessage` simulates a tap on one. */
export function createFakePushNotifier() {
  const listeners = new Set();
  const timersById = new Map();
  let permissionStatus = 'undetermined';

  async function show({ title }) {
    showToast(title);
  }

  async function cancel(id) {
    clearTimeout(timersById.get(id));
  }

  return {
    getPermissionStatus: async () => permissionStatus,
    async register() {
      permissionStatus = 'granted';
      return true;
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    show,
    async schedule(message, delayMs) {
      await cancel(message.id);
      timersById.set(message.id, setTimeout(show, delayMs, message));
    },
    cancel,
    cancelAll: async () => timersById.forEach(clearTimeout),
    tapMessage: (message) => listeners.forEach((listener) => listener(message)),
  };
}
