import { createApiClient } from '../api/createApiClient';
import { createCredentials } from '../api/createCredentials';
import { createUpdatesClient } from '../api/createUpdatesClient';
import { createEmitter } from './createEmitter';
import { createSyncLoop } from './loop/createSyncLoop';
import { startSyncTriggers } from './loop/startSyncTriggers';
import { createMutations } from './queue/createMutations';
import { createRecordStore } from './records/createRecordStore';
import { createAccountManager } from './session/createAccountManager';
import { createSession } from './session/createSession';
import { AccountClosedError } from './session/scopedStorage';

/** Builds the data layer. It needs no React tree, so the background task uses it too. */
export function createSyncRuntime(services) {
  const { apiUrl, fetch, WebSocket, tokenStorage, createId, crashReports } = services;

  function reportError(error) {
    if (!(error instanceof AccountClosedError)) crashReports.captureError(error);
  }

  const credentials = createCredentials(tokenStorage);
  const api = createApiClient({ apiUrl, fetch, credentials });
  const recordStore = createRecordStore({ reportError });
  const { records } = recordStore;
  const mutationWriter = createMutations({ records, createId, reportError });
  const { mutations } = mutationWriter;
  const isSignedIn = () => session.store.getState().status === 'signedIn';
  const syncLoop = createSyncLoop({ api, isSignedIn, reportError });

  function onAccountChange(account) {
    [recordStore, mutationWriter, syncLoop].forEach(({ setAccount }) => setAccount(account));
  }

  const accounts = createAccountManager({ services, onAccountChange, reportError });
  const session = createSession({ services, api, credentials, accounts, reportError });
  session.addUnsentCounter(() => mutations.store.getState().items.length);

  const hintEmitter = createEmitter(reportError);
  const updatesClient = createUpdatesClient({
    url: api.getUrl('/updates'),
    WebSocket,
    credentials,
    onHint: hintEmitter.emit,
  });
  let stopTriggers = null;

  const runtime = {
    services,
    api,
    session,
    records,
    mutations,
    sync: syncLoop.sync,
    updates: { subscribe: hintEmitter.subscribe },
    accountStorage: accounts.featureStorage,
    load: session.load,

    start() {
      const { setConnected } = syncLoop;
      stopTriggers ??= startSyncTriggers({ runtime, updatesClient, setConnected });
    },

    stop() {
      stopTriggers?.();
      stopTriggers = null;
    },
  };
  return runtime;
}
