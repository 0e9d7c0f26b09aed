const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const PING_INTERVAL_MS = 25_000;
export const REPLY_TIMEOUT_MS = 10_000;

/** The jitter spreads the reconnections that follow a server restart. */
export function calculateReconnectDelayMs(failureCount, random = Math.random()) {
  const maxDelayMs = Math.min(MAX_RECONNECT_DELAY_MS, MIN_RECONNECT_DELAY_MS * 2 ** failureCount);
  return (maxDelayMs * (1 + random)) / 2;
}

/**
 * Keeps one authenticated WebSocket open between `start` and `stop`. Listeners receive the server's
 * events, and `{ type: 'closed', code }` whenever the connection is lost.
 */
function createChatSocket() {
  const listeners = new Set();
  let credentials = null;
  let webSocket = null;
  let isReady = false;
  let failureCount = 0;
  // The next step: a reconnection, a ping, or giving up on a reply.
  let timer;

  function schedule(callback, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function emitEvent(event) {
    [...listeners].forEach((listener) => listener(event));
  }

  function sendFrame(frame) {
    if (isReady) webSocket.send(JSON.stringify(frame));
  }

  function closeConnection(code) {
    clearTimeout(timer);
    if (!webSocket) return;
    Object.assign(webSocket, { onopen: null, onmessage: null, onclose: null });
    webSocket.close();
    webSocket = null;
    isReady = false;
    emitEvent({ type: 'closed', code });
  }

  function reconnect(code) {
    closeConnection(code);
    if (credentials) schedule(openConnection, calculateReconnectDelayMs(failureCount++));
  }

  // A mobile network can drop a connection without closing it, which only a missing reply reveals.
  function sendPing() {
    sendFrame({ type: 'ping' });
    schedule(reconnect, REPLY_TIMEOUT_MS);
  }

  function handleMessage({ data }) {
    const event = JSON.parse(data);
    if (event.type === 'ready') {
      isReady = true;
      failureCount = 0;
    }
    schedule(sendPing, PING_INTERVAL_MS);
    emitEvent(event);
  }

  function openConnection() {
    webSocket = new WebSocket(`${credentials.apiUrl.replace(/^http/, 'ws')}/ws`);
    webSocket.onopen = () => webSocket.send(JSON.stringify({ type: 'connect', token: credentials.token }));
    webSocket.onmessage = handleMessage;
    webSocket.onclose = ({ code }) => reconnect(code);
    schedule(reconnect, REPLY_TIMEOUT_MS);
  }

  return {
    start(apiUrl, token) {
      closeConnection();
      credentials = { apiUrl, token };
      failureCount = 0;
      openConnection();
    },
    stop() {
      credentials = null;
      closeConnection();
    },
    reconnect,
    /** Drops `frame` unless the socket is ready. */
    sendFrame,
    getIsReady: () => isReady,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export const chatSocket = createChatSocket();
