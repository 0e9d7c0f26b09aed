import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { getServerTimeMs } from '../services/serverClock';

/**
 * @typedef {object} OutboxEntry A message that the server has not acknowledged.
 * @property {string} clientId
 * @property {string} chatId
 * @property {string} createdAt
 * @property {string} [text]
 * @property {string} [postId]
 * @property {{ uri: string, file: object }} [image] From `imagePicker.pickImage`.
 * @property {string} [uploadUrl] Set once `image` is uploaded.
 * @property {{ code: string, details: object } | null} error Set when refused. Only the user retries it.
 */

const EMPTY_OUTBOX = { userId: null, entries: [] };

export const useOutboxStore = create(
  persist(() => EMPTY_OUTBOX, {
    name: 'chat-outbox',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** Loads the stored outbox, and discards it if it belongs to another account. */
export async function restoreOutbox(userId) {
  await useOutboxStore.persist.rehydrate();
  if (useOutboxStore.getState().userId !== userId) useOutboxStore.setState({ ...EMPTY_OUTBOX, userId });
}

function updateEntries(update) {
  useOutboxStore.setState(({ entries }) => ({ entries: update(entries) }));
}

/** `content` has `text`, `image` or `postId`. */
export function enqueueMessage(chatId, content) {
  const createdAt = new Date(getServerTimeMs()).toISOString();
  updateEntries((entries) => [
    ...entries,
    { ...content, clientId: randomUUID(), chatId, createdAt, error: null },
  ]);
}

export function updateOutboxEntry(clientId, changes) {
  updateEntries((entries) =>
    entries.map((entry) => (entry.clientId === clientId ? { ...entry, ...changes } : entry)),
  );
}

/** Uploads the image again, because the server deletes an upload that no message uses. */
export function retryOutboxEntry(clientId) {
  updateOutboxEntry(clientId, { error: null, uploadUrl: undefined });
}

/** Removes the entries that the server stored as one of `messages`, although their ack was lost. */
export function removeStoredEntries(messages) {
  const storedClientIds = new Set(messages.map(({ clientId }) => clientId));
  const isStored = ({ clientId }) => storedClientIds.has(clientId);
  // A write before `restoreOutbox` has finished would overwrite the stored outbox.
  if (useOutboxStore.getState().entries.some(isStored)) {
    updateEntries((entries) => entries.filter((entry) => !isStored(entry)));
  }
}

export function removeOutboxEntry(clientId) {
  updateEntries((entries) => entries.filter((entry) => entry.clientId !== clientId));
}

export function clearOutbox() {
  useOutboxStore.setState(EMPTY_OUTBOX);
}
