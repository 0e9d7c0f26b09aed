import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../services/ServicesContext';
import { clearCredentials, storeCredentials, storeProfile, useAuthStore } from '../stores/authStore';
import { clearDrafts } from '../stores/draftStore';
import { clearOutbox } from '../stores/outboxStore';
import { setLanguage } from '../stores/preferencesStore';
import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

const SIGN_OUT_TIMEOUT_MS = 5000;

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
    mutationFn: async (/** @type {Schemas['ProfileUpdate']} */ changes) =>
      applyProfile(await apiClient.patch('/me', changes)),
    // The exam, language and interests select the tests, posts and people that other queries return.
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}

function useClearAccount() {
  const { pushNotifier } = useServices();
  return () => Promise.all([pushNotifier.cancelAll(), clearCredentials()]);
}

/** Signs out on this device even when the server cannot be reached. */
export function useSignOut() {
  return useMutation({
    mutationFn: () => apiClient.post('/auth/sign-out', undefined, { timeout: SIGN_OUT_TIMEOUT_MS }),
    onSettled: useClearAccount(),
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['DeletionCheck']>} */
export function useDeletionCheck() {
  return useQuery({
    queryKey: ['me', 'deletion-check'],
    queryFn: () => apiClient.get('/me/deletion-check'),
    staleTime: 0,
    meta: { persist: false },
  });
}

export function useDeleteAccount() {
  const clearAccount = useClearAccount();
  return useMutation({
    mutationFn: () => apiClient.delete('/me'),
    // Sign-out keeps these for the same account's next sign-in.
    onSuccess() {
      clearDrafts();
      clearOutbox();
      return clearAccount();
    },
  });
}
