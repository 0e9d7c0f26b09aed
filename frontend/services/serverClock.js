/** Server time, without trusting the device clock. docs/live-test.md explains the two values. */

import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const STORAGE_KEY = 'serverClock';
const TICK_INTERVAL_MS = 1000;

export function createServerClock({ getWallMs, getMonotonicMs }) {
  let anchor;
  let isAnchored = false;
  let isInBackground = false;

  function setAnchor(estimateMs, lowerBoundMs) {
    anchor = { estimateMs, lowerBoundMs, wallMs: getWallMs(), monotonicMs: getMonotonicMs() };
  }

  function read() {
    const wallMs = getWallMs();
    const monotonicElapsedMs = getMonotonicMs() - anchor.monotonicMs;
    // Monotonic time stops while the phone sleeps, which it does only with the app in the background.
    const elapsedMs = Math.max(monotonicElapsedMs, isInBackground ? wallMs - anchor.wallMs : 0);
    return {
      estimateMs: anchor.estimateMs + elapsedMs,
      lowerBoundMs: anchor.lowerBoundMs + monotonicElapsedMs,
      wallMs,
    };
  }

  setAnchor(getWallMs(), 0);
  return {
    read,
    synchronize(serverMs, roundTripMs) {
      setAnchor(serverMs + roundTripMs / 2, serverMs);
      isAnchored = true;
    },
    setInBackground(value) {
      const { estimateMs, lowerBoundMs } = read();
      setAnchor(estimateMs, lowerBoundMs);
      isInBackground = value;
    },
    /** `reading` is a result of `read` from an earlier launch. */
    restore(reading) {
      if (isAnchored) return;
      setAnchor(reading.estimateMs + Math.max(0, getWallMs() - reading.wallMs), reading.lowerBoundMs);
      isAnchored = true;
    },
  };
}

const clock = createServerClock({ getWallMs: () => Date.now(), getMonotonicMs: () => performance.now() });
const tickListeners = new Set();

function notifyTickListeners() {
  tickListeners.forEach((listener) => listener());
}

// Without a stored reading the clock falls back to the device's until the next synchronisation.
function ignoreStorageError() {}

export function saveServerClock() {
  AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(clock.read())).catch(ignoreStorageError);
}

export function restoreServerClock() {
  return AsyncStorage.getItem(STORAGE_KEY)
    .then((text) => text && clock.restore(JSON.parse(text)))
    .catch(ignoreStorageError);
}

/** Returns the function that stops tracking. */
export function trackAppState() {
  const subscription = AppState.addEventListener('change', (state) => {
    clock.setInBackground(state !== 'active');
    saveServerClock();
    notifyTickListeners();
  });
  return () => subscription.remove();
}

export function anchorServerClock(serverTime, roundTripMs) {
  clock.synchronize(Date.parse(serverTime), roundTripMs);
  saveServerClock();
  notifyTickListeners();
}

export function getServerTimeMs() {
  return clock.read().estimateMs;
}

/** Returns a time that the server has certainly reached, whatever was done to the device clock. */
export function getServerTimeLowerBoundMs() {
  return clock.read().lowerBoundMs;
}

/** Calls `listener` at each multiple of `intervalMs` in server time, and when the clock is corrected. */
function subscribeToTicks(listener, intervalMs = TICK_INTERVAL_MS) {
  let timer;
  function scheduleTick() {
    clearTimeout(timer);
    timer = setTimeout(handleTick, Math.ceil(intervalMs - (getServerTimeMs() % intervalMs)));
  }
  function handleTick() {
    scheduleTick();
    listener();
  }
  scheduleTick();
  tickListeners.add(handleTick);
  return () => {
    clearTimeout(timer);
    tickListeners.delete(handleTick);
  };
}

/** Returns the server time in milliseconds, and re-renders the caller every `intervalMs`. */
export function useServerTime(intervalMs = TICK_INTERVAL_MS) {
  const [timeMs, setTimeMs] = useState(getServerTimeMs);
  useEffect(() => subscribeToTicks(() => setTimeMs(getServerTimeMs()), intervalMs), [intervalMs]);
  return timeMs;
}

/** Returns `select(serverTimeMs)`, and re-renders the caller only when that value changes. */
export function useServerTimeSelector(select) {
  return useSyncExternalStore(subscribeToTicks, () => select(getServerTimeMs()));
}
