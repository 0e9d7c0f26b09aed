import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const SIGNED_OUT_STATE = { token: null, userId: null, profile: null };

let tokenStorage;

/** The token lives in the secure store. The profile is persisted here so that the app opens offline. */
export const useAuthStore = create(
  persist(() => SIGNED_OUT_STATE, {
    name: 'profile',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ profile }) => ({ profile }),
    skipHydration: true,
  }),
);

export function setTokenStorage(storage) {
  tokenStorage = storage;
}

export async function restoreAuthState() {
  await useAuthStore.persist.rehydrate();
  const credentials = await tokenStorage.load();
  const { profile } = useAuthStore.getState();
  useAuthStore.setState({
    ...SIGNED_OUT_STATE,
    ...credentials,
    profile: profile?.id === credentials?.userId ? profile : null,
  });
}

export async function storeCredentials({ token, userId }) {
  await tokenStorage.save({ token, userId });
  useAuthStore.setState({ token, userId, profile: null });
}

export async function clearCredentials() {
  useAuthStore.setState(SIGNED_OUT_STATE);
  await tokenStorage.clear();
}

export function storeProfile(profile) {
  if (profile.id === useAuthStore.getState().userId) useAuthStore.setState({ profile });
}

/**
 * Returns the signed-in user's profile, which every screen behind sign-in can rely on.
 * @returns {import('../api/schema').components['schemas']['OwnProfile']}
 */
export function useProfile() {
  return useAuthStore((state) => state.profile);
}
