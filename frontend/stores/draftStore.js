import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { useAuthStore } from './authStore';

const EMPTY_DRAFTS = { userId: null, drafts: {} };

/** The unsent posts, comments, questions, answers and messages of one account. */
export const useDraftStore = create(
  persist(() => EMPTY_DRAFTS, {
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

export function useDraftValues(draftKey) {
  return useDraftStore(() => getDraft(draftKey)?.values);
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

export function clearDrafts() {
  useDraftStore.setState(EMPTY_DRAFTS);
}
