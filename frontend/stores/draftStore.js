import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { useAuthStore } from './authStore';

/** Unsent posts, comments, questions and answers of one account. */
export const useDraftStore = create(
  persist(() => ({ userId: null, drafts: {} }), {
    name: 'community-drafts',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

function getOwnDrafts() {
  const { userId, drafts } = useDraftStore.getState();
  return userId === useAuthStore.getState().userId ? drafts : {};
}

function setDrafts(drafts) {
  useDraftStore.setState({ userId: useAuthStore.getState().userId, drafts });
}

/** @returns {{ values: object, idempotencyKey: string } | undefined} */
export function getDraft(draftKey) {
  return getOwnDrafts()[draftKey];
}

/** Each change gets a new `idempotencyKey`, so only the resend of an unchanged draft is deduplicated. */
export function storeDraft(draftKey, values) {
  setDrafts({ ...getOwnDrafts(), [draftKey]: { values, idempotencyKey: randomUUID() } });
}

export function removeDraft(draftKey) {
  const drafts = { ...getOwnDrafts() };
  delete drafts[draftKey];
  setDrafts(drafts);
}
