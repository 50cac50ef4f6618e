import { getBackoffDelay } from './getBackoffDelay';

// A connection that closes sooner counts as a failure, so a refusal cannot cause a fast loop.
const STABLE_CONNECTION_MS = 10_000;

function parseHint(data) {
  try {
    return JSON.parse(data);
  } catch {
    return null;
  }
}

/** Keeps a WebSocket open between connect() and disconnect(), and passes its hints to onHint. */
export function createUpdatesClient({ url, WebSocket, credentials, onHint }) {
  let socket = null;
  let reconnectTimer = null;
  let failureCount = 0;

  function scheduleReconnect() {
    failureCount += 1;
    reconnectTimer = setTimeout(connect, getBackoffDelay(failureCount));
  }

  function connect() {
    if (socket) return;
    clearTimeout(reconnectTimer);
    const token = credentials.getToken();
    if (!token) {
      scheduleReconnect();
      return;
    }

    const connection = new WebSocket(url.replace(/^http/, 'ws'));
    let openedAt = null;
    socket = connection;

    connection.onopen = () => {
      if (socket !== connection) return;
      openedAt = Date.now();
      connection.send(JSON.stringify({ token }));
    };
    connection.onmessage = ({ data }) => {
      const hint = parseHint(data);
      if (socket === connection && hint?.type) onHint(hint);
    };
    // Every error is followed by a close event.
    connection.onerror = () => {};
    connection.onclose = () => {
      if (socket !== connection) return;
      socket = null;
      if (openedAt !== null && Date.now() - openedAt >= STABLE_CONNECTION_MS) failureCount = 0;
      scheduleReconnect();
      // The server closes the socket when the session ends, and only a request tells why.
      if (openedAt !== null) onHint({ type: 'sync' });
    };
  }

  function disconnect() {
    const connection = socket;
    socket = null;
    failureCount = 0;
    clearTimeout(reconnectTimer);
    connection?.close();
  }

  return { connect, disconnect };
}
