import { useMutation, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';
import { Image } from 'expo-image';

import i18n from '../locales/i18n';
import { useServices } from '../services/ServicesContext';
import {
  clearCredentials,
  storeCredentials,
  storeProfile,
  useAuthStore,
  useProfile,
} from '../stores/authStore';
import { clearDrafts } from '../stores/draftStore';
import { clearOutbox } from '../stores/outboxStore';
import { setLanguage } from '../stores/preferencesStore';
import { showToast } from '../stores/toastStore';
import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

const PROFILE_UPDATE_KEY = ['me', 'update'];
export const DELETION_CHECK_KEY = ['me', 'deletion-check'];

export function useRequestCode() {
  return useMutation({
    mutationFn: (/** @type {Schemas['CodeRequest']} */ body) => apiClient.post('/auth/request-code', body),
  });
}

export function useVerifyCode() {
  return useMutation({
    mutationFn: async (/** @type {Schemas['VerificationRequest']} */ body) =>
      storeCredentials(await apiClient.post('/auth/verify', body)),
  });
}

async function applyProfile(/** @type {Schemas['OwnProfile']} */ profile) {
  const previousLanguage = useAuthStore.getState().profile?.language;
  if (profile.isOnboarded && profile.language !== previousLanguage) await setLanguage(profile.language);
  storeProfile(profile);
  return profile;
}

/** Keeps the stored profile current. Screens read it with `useProfile`. */
export function useProfileRefresh() {
  return useQuery({
    queryKey: ['me'],
    queryFn: async () => applyProfile(await apiClient.get('/me')),
    meta: { persist: false },
  });
}

export function useUpdateProfile() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey: PROFILE_UPDATE_KEY,
    // One request at a time, so that the server applies the changes in the order in which they were made.
    scope: { id: 'profile' },
    mutationFn: async (/** @type {Schemas['ProfileUpdate']} */ changes) =>
      applyProfile(await apiClient.patch('/me', changes)),
    // The exam, language and interests select the tests, posts and people that other queries return.
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}

/** Returns the profile with its pending changes applied. A change that fails reverts. */
export function useOptimisticProfile() {
  const pendingChanges = useMutationState({
    filters: { mutationKey: PROFILE_UPDATE_KEY, status: 'pending' },
    select: (mutation) => mutation.state.variables,
  });
  return Object.assign({}, useProfile(), ...pendingChanges);
}

function useClearAccount() {
  const { pushNotifier } = useServices();
  // The image cache holds the photos of the account's chats.
  return () => Promise.allSettled([clearCredentials(), pushNotifier.cancelAll(), Image.clearDiskCache()]);
}

/** Signs out on this device at once, without waiting for the server to revoke the token. */
export function useSignOut() {
  const clearAccount = useClearAccount();
  return useMutation({
    mutationFn: () => Promise.allSettled([apiClient.post('/auth/sign-out'), clearAccount()]),
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['DeletionCheck']>} */
export function useDeletionCheck() {
  return useQuery({
    queryKey: DELETION_CHECK_KEY,
    queryFn: () => apiClient.get('/me/deletion-check'),
    staleTime: 0,
    meta: { persist: false },
  });
}

export function useDeleteAccount() {
  const clearAccount = useClearAccount();
  return useMutation({
    mutationFn: () => apiClient.delete('/me'),
    onSuccess() {
      showToast(i18n.t('profile:deletion.done'));
      // Sign-out keeps these for the same account's next sign-in.
      clearDrafts();
      clearOutbox();
      return clearAccount();
    },
  });
}
