import { useEffect, useState } from 'react';

let anchor = { serverMs: Date.now(), monotonicMs: performance.now() };

export function anchorServerClock(serverTime, roundTripMs) {
  anchor = { serverMs: Date.parse(serverTime) + roundTripMs / 2, monotonicMs: performance.now() };
}

export function getServerTimeMs() {
  return anchor.serverMs + performance.now() - anchor.monotonicMs;
}

/** Returns the server time in milliseconds, and re-renders the caller every `intervalMs`. */
export function useServerTime(intervalMs = 1000) {
  const [timeMs, setTimeMs] = useState(getServerTimeMs);
  useEffect(() => {
    const timer = setInterval(() => setTimeMs(getServerTimeMs()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return timeMs;
}
