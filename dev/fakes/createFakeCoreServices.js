import { createFakeStorage } from './createFakeStorage';

export function createFakeTokenStorage(initialToken = null) {
  let token = initialToken;
  return {
    getToken: async () => token,
    setToken: async (newToken) => {
      token = newToken;
    },
    deleteToken: async () => {
      token = null;
    },
  };
}

function createObservableFlag() {
  const listeners = new Set();
  let value = true;
  return {
    getValue: () => value,
    setValue(newValue) {
      value = newValue;
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      listener(value);
      return () => listeners.delete(listener);
    },
  };
}

/** A socket that never opens: it closes on the next tick if `isRefused`, and otherwise idles. */
function createUnopenedSocket(isRefused) {
  const socket = { send() {}, close() {} };
  if (isRefused) Promise.resolve().then(() => socket.onclose?.({ code: 1006 }));
  return socket;
}

/**
 * The services of createSyncRuntime, in memory. `fetch` and `WebSocket` reach the real server
 * until `connectivity.setOnline(false)`. Without a `WebSocket`, no hints arrive.
 */
export function createFakeCoreServices({
  apiUrl,
  fetch = globalThis.fetch,
  WebSocket,
  storage = createFakeStorage(),
  tokenStorage = createFakeTokenStorage(),
}) {
  const isOnline = createObservableFlag();
  const isActive = createObservableFlag();
  const sockets = new Set();
  const errors = [];

  function assertOnline() {
    if (!isOnline.getValue()) throw new TypeError('Network request failed');
  }

  function FakeNetworkWebSocket(url) {
    if (!WebSocket || !isOnline.getValue()) return createUnopenedSocket(!isOnline.getValue());
    const socket = new WebSocket(url);
    sockets.add(socket);
    socket.addEventListener('close', () => sockets.delete(socket));
    return socket;
  }

  return {
    apiUrl,
    storage,
    tokenStorage,
    WebSocket: FakeNetworkWebSocket,
    createId: () => globalThis.crypto.randomUUID(),
    crashReports: { errors, captureError: (error) => errors.push(error) },
    appState: { subscribe: isActive.subscribe, setActive: isActive.setValue },

    async fetch(...parameters) {
      assertOnline();
      const response = await fetch(...parameters);
      assertOnline();
      return response;
    },

    connectivity: {
      subscribe: isOnline.subscribe,
      setOnline(value) {
        isOnline.setValue(value);
        if (!value) sockets.forEach((socket) => socket.close());
      },
    },
  };
}
