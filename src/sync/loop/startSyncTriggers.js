import { getBackoffDelay } from '../../api/getBackoffDelay';

// Hints normally arrive by WebSocket; polling covers a socket that died without closing.
const POLL_INTERVAL_MS = 60_000;

/** Runs the sync loop whenever there may be something to send or fetch. Returns a stop function. */
export function startSyncTriggers({ runtime, updatesClient, setConnected }) {
  const { services, session, mutations, sync, updates } = runtime;
  let isActive = true;
  let isConnected = true;
  let failureCount = 0;
  let timer = null;

  const isSignedIn = () => session.store.getState().status === 'signedIn';

  function restartSync() {
    clearTimeout(timer);
    failureCount = 0;
    updatesClient.disconnect();
    if (!isSignedIn() || !isActive) return;
    if (isConnected) updatesClient.connect();
    sync.run();
  }

  function scheduleNextRun({ hasFailed }) {
    clearTimeout(timer);
    if (!isSignedIn() || !isActive) return;
    failureCount = hasFailed ? failureCount + 1 : 0;
    const shouldRetry = hasFailed && isConnected;
    timer = setTimeout(sync.run, shouldRetry ? getBackoffDelay(failureCount) : POLL_INTERVAL_MS);
  }

  const unsubscribeFunctions = [
    sync.subscribeToCompletion(scheduleNextRun),
    mutations.subscribeToWrites(() => sync.run()),
    updates.subscribe(({ type }) => type === 'sync' && sync.run()),
    session.store.subscribe((state, previous) => state.status !== previous.status && restartSync()),
    services.appState.subscribe((newIsActive) => {
      if (newIsActive === isActive) return;
      isActive = newIsActive;
      restartSync();
    }),
    services.connectivity.subscribe((newIsConnected) => {
      setConnected(newIsConnected);
      if (newIsConnected === isConnected) return;
      isConnected = newIsConnected;
      restartSync();
    }),
  ];
  restartSync();

  return function stopSyncTriggers() {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    clearTimeout(timer);
    updatesClient.disconnect();
  };
}
