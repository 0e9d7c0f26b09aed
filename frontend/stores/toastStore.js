import { create } from 'zustand';

import { getErrorMessage } from '../utils/labels';

export const useToastStore = create(() => ({ toast: null }));

export function showToast(message) {
  useToastStore.setState({ toast: { message, tone: 'success' } });
}

export function showErrorToast(error) {
  useToastStore.setState({ toast: { message: getErrorMessage(error), tone: 'danger' } });
}

export function hideToast() {
  useToastStore.setState({ toast: null });
}
