import { createStore } from 'zustand/vanilla';

import { isRequestError, NetworkError } from '../../api/errors';
import { createEmitter } from '../createEmitter';
import { pullChanges } from './pullChanges';
import { pushQueue } from './pushQueue';

const INITIAL_STATE = {
  isSyncing: false,
  hasDownloaded: false,
  downloadedCount: 0,
  lastSyncedAt: null,
  hasFailed: false,
};

function getStoredState(account) {
  const { hasDownloaded, lastSyncedAt } = account?.cache.getSyncState() ?? INITIAL_STATE;
  return { hasDownloaded, lastSyncedAt };
}

export function createSyncLoop({ api, isSignedIn, reportError }) {
  const store = createStore(() => ({ ...INITIAL_STATE, isOnline: true }));
  const completionEmitter = createEmitter(reportError);
  let account = null;
  let isConnected = true;
  let isReachable = true;
  let activeCycle = null;
  let nextCycle = null;

  async function getStepError(step) {
    try {
      await step;
      return null;
    } catch (error) {
      if (!isRequestError(error)) reportError(error);
      return error;
    }
  }

  async function runCycle() {
    const cycleAccount = account;
    if (!cycleAccount || !isSignedIn()) return;
    const setState = (state) => account === cycleAccount && store.setState(state);

    setState({ isSyncing: true });
    const pushError = await getStepError(pushQueue(api, cycleAccount));
    const pullError = await getStepError(
      pullChanges(api, cycleAccount, (downloadedCount) => setState({ downloadedCount })),
    );
    if (account !== cycleAccount) return;

    const hasFailed = Boolean(pushError || pullError);
    isReachable = !(pullError instanceof NetworkError);
    setState({
      ...getStoredState(account),
      isOnline: isConnected && isReachable,
      isSyncing: false,
      hasFailed,
    });
    completionEmitter.emit({ hasFailed });
  }

  /** Pushes, then pulls. Calls made during a cycle share the one cycle that follows it. */
  function run() {
    if (!activeCycle) {
      // Deferred, so that a store listener that calls run() finds activeCycle set.
      activeCycle = Promise.resolve()
        .then(runCycle)
        .catch(reportError)
        .then(() => {
          activeCycle = null;
        });
      return activeCycle;
    }
    nextCycle ??= activeCycle.then(() => {
      nextCycle = null;
      return run();
    });
    return nextCycle;
  }

  return {
    sync: { store, run, subscribeToCompletion: completionEmitter.subscribe },

    setAccount(newAccount) {
      account = newAccount;
      isReachable = true;
      store.setState({ ...INITIAL_STATE, ...getStoredState(account), isOnline: isConnected });
    },

    setConnected(newIsConnected) {
      isConnected = newIsConnected;
      store.setState({ isOnline: isConnected && isReachable });
    },
  };
}
