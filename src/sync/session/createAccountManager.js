import { openRecordCache } from '../cache/openRecordCache';
import { openMutationQueue } from '../queue/openMutationQueue';
import { AccountClosedError, createScopedStorage, listAccountKeys } from './scopedStorage';

const FEATURE_PREFIX = 'feature:';

/** Opens and erases the data of the one account that the phone holds. */
export function createAccountManager({ services, onAccountChange, reportError }) {
  const eraseHandlers = new Set();
  let storage = null;
  let abortController = null;

  /** Reads the account's cache and queue, and returns them without activating them. */
  async function open({ storageId, teamId }) {
    const scopedStorage = createScopedStorage(services.storage, storageId);
    const options = {
      storage: scopedStorage,
      storedKeys: await scopedStorage.getAllKeys(),
      createId: services.createId,
      reportError,
    };
    const [cache, queue] = await Promise.all([
      openRecordCache(options),
      openMutationQueue(options),
    ]);
    return { storage: scopedStorage, cache, queue, teamId };
  }

  function activate(account) {
    storage = account.storage;
    abortController = new AbortController();
    onAccountChange({ ...account, signal: abortController.signal });
  }

  function deactivate() {
    abortController?.abort();
    onAccountChange(null);
  }

  /** The keys go last: while any is left, the next start or sign-in repeats the erase. */
  async function erase() {
    await Promise.all(
      Array.from(eraseHandlers, (handler) => Promise.resolve().then(handler).catch(reportError)),
    );
    const closingStorage = storage;
    storage = null;
    await closingStorage?.close();
    const keys = await listAccountKeys(services.storage);
    if (keys.length > 0) await services.storage.multiRemove(keys);
  }

  async function eraseLeftovers() {
    if ((await listAccountKeys(services.storage)).length > 0) await erase();
  }

  async function callFeatureStorage(method, key, value) {
    try {
      return (await storage?.[method](FEATURE_PREFIX + key, value)) ?? null;
    } catch (error) {
      if (error instanceof AccountClosedError) return null;
      throw error;
    }
  }

  return {
    open,
    activate,
    deactivate,
    erase,
    eraseLeftovers,

    addEraseHandler(handler) {
      eraseHandlers.add(handler);
      return () => eraseHandlers.delete(handler);
    },

    /** While no account is open, reads return null and writes are dropped. */
    featureStorage: {
      getItem: (key) => callFeatureStorage('getItem', key),
      setItem: (key, value) => callFeatureStorage('setItem', key, value),
      removeItem: (key) => callFeatureStorage('removeItem', key),
    },
  };
}
