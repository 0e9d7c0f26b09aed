import { useSyncExternalStore } from 'react';

const STORAGE_KEY = 'token';
const listeners = new Set();
let isExpired = false;

export function getToken() {
  return localStorage.getItem(STORAGE_KEY);
}

/** An empty `token` signs out. */
export function setToken(token, { hasExpired = false } = {}) {
  isExpired = hasExpired;
  localStorage.setItem(STORAGE_KEY, token);
  listeners.forEach((listener) => listener());
}

export function isTokenExpired() {
  return isExpired;
}

function subscribeToToken(listener) {
  listeners.add(listener);
  window.addEventListener('storage', listener);
  return () => {
    listeners.delete(listener);
    window.removeEventListener('storage', listener);
  };
}

export function useToken() {
  return useSyncExternalStore(subscribeToToken, getToken);
}
