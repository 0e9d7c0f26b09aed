import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

const STORAGE_KEY = 'deviceId';

let deviceIdPromise;

async function loadDeviceId() {
  const generatedId = randomUUID();
  try {
    const storedId = await AsyncStorage.getItem(STORAGE_KEY);
    if (storedId) return storedId;
    await AsyncStorage.setItem(STORAGE_KEY, generatedId);
  } catch {
    // A phone with full storage can still sit a test. Its id then lasts for this launch.
  }
  return generatedId;
}

/** Resolves to a random id of this installation, which is the same for every account. */
export function getDeviceId() {
  deviceIdPromise ??= loadDeviceId();
  return deviceIdPromise;
}
