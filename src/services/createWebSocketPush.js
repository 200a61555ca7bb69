import { createEmitter } from './createEmitter';

const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;
// The server sends a heartbeat every 25 s; a connection can die without a close event.
const IDLE_TIMEOUT_MS = 60_000;
const CLOSE_CODE_UNAUTHORIZED = 4401;

/** Exponential backoff with jitter, so that clients do not return together after an outage. */
function getRetryDelayMs(failureCount) {
  const limitMs = Math.min(MAX_RETRY_DELAY_MS, MIN_RETRY_DELAY_MS * 2 ** failureCount);
  return limitMs * (0.5 + Math.random() / 2);
}

/**
 * Receives alerts over the server's WebSocket. The token travels in the first message, which
 * keeps it out of URLs and access logs.
 *
 * @param {Pick<import('./ServicesContext').Services, 'config' | 'clock' | 'network'>} services
 * @returns {import('./interfaces/notifications').PushService}
 */
export function createWebSocketPush({ config, clock, network }) {
  const alerts = createEmitter();
  const catchUps = createEmitter();
  let accessToken = null;
  let socket = null;
  let failureCount = 0;
  let cancelTimer = null;
  let unsubscribeNetwork = null;

  function restartTimer(callback, delayMs) {
    cancelTimer?.();
    cancelTimer = clock.startTimeout(callback, delayMs);
  }

  function disconnect() {
    cancelTimer?.();
    if (socket) {
      Object.assign(socket, { onopen: null, onmessage: null, onclose: null });
      socket.close();
      socket = null;
    }
  }

  function handleMessage({ data }) {
    restartTimer(connect, IDLE_TIMEOUT_MS);
    const message = JSON.parse(data);
    if (message.type === 'ready') {
      failureCount = 0;
      catchUps.emit();
    } else if (message.type === 'alert') {
      alerts.emit(message.alert);
    }
  }

  function handleClose({ code }) {
    socket = null;
    restartTimer(connect, getRetryDelayMs(failureCount));
    failureCount += 1;
    if (code === CLOSE_CODE_UNAUTHORIZED) {
      // The catch-up request renews the token or signs out, which calls register or unregister.
      catchUps.emit();
    }
  }

  function connect() {
    disconnect();
    socket = new WebSocket(`${config.apiUrl.replace(/^http/, 'ws')}/push`);
    socket.onopen = () => socket.send(JSON.stringify({ type: 'authenticate', token: accessToken }));
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
    restartTimer(connect, IDLE_TIMEOUT_MS);
  }

  function unregister() {
    unsubscribeNetwork?.();
    unsubscribeNetwork = null;
    disconnect();
  }

  return {
    register(token) {
      unregister();
      accessToken = token;
      failureCount = 0;
      unsubscribeNetwork = network.subscribe(isOnline => (isOnline ? connect() : disconnect()));
    },
    unregister,
    onAlert: alerts.subscribe,
    onInvasion: handler => alerts.subscribe(alert => alert.kind === 'invasion' && handler(alert)),
    onCatchUp: catchUps.subscribe,
  };
}
