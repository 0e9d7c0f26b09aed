import { showToast } from '../stores/toastStore';

/** A `PushNotifier` that shows its messages as toasts. `tapMessage` simulates a tap on one. */
export function createFakePushNotifier() {
  const listeners = new Set();
  const timersById = new Map();
  let permissionStatus = 'undetermined';

  async function show({ title }) {
    showToast(title);
  }

  async function cancelScheduled() {
    timersById.forEach(clearTimeout);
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
      clearTimeout(timersById.get(message.id));
      timersById.set(message.id, setTimeout(show, delayMs, message));
    },
    // A toast hides itself.
    dismiss: async () => {},
    cancelScheduled,
    cancelAll: cancelScheduled,
    tapMessage: (message) => listeners.forEach((listener) => listener(message)),
  };
}
