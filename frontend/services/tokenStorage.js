import * as SecureStore from 'expo-secure-store';

const STORAGE_KEY = 'credentials';
// Answers sync when the app goes to the background, which includes locking the phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Stores `{ token, userId }` in the Keychain or Keystore. */
export const tokenStorage = {
  load: async () => JSON.parse(await SecureStore.getItemAsync(STORAGE_KEY, OPTIONS)),
  save: (credentials) => SecureStore.setItemAsync(STORAGE_KEY, JSON.stringify(credentials), OPTIONS),
  clear: () => SecureStore.deleteItemAsync(STORAGE_KEY, OPTIONS),
};
