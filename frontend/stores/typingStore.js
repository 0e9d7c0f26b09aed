import { create } from 'zustand';

export const TYPING_SIGNAL_INTERVAL_MS = 3000;
const TYPING_LIFETIME_MS = 5000;

// Maps the id of each chat in which the other user is typing to the timer that ends that state.
const useTypingStore = create(() => ({}));

export function clearTyping(chatId) {
  clearTimeout(useTypingStore.getState()[chatId]);
  useTypingStore.setState({ [chatId]: undefined });
}

export function markTyping(chatId) {
  clearTimeout(useTypingStore.getState()[chatId]);
  useTypingStore.setState({ [chatId]: setTimeout(() => clearTyping(chatId), TYPING_LIFETIME_MS) });
}

export function useIsTyping(chatId) {
  return useTypingStore((timersByChatId) => timersByChatId[chatId] !== undefined);
}
