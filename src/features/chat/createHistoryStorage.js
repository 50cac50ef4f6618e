import { createPersistedStore } from '../../sync/createPersistedStore';

const MAX_STORED_HISTORY_COUNT = 100;

/** The account's storage, keeping only the histories that were written most recently. */
export function createHistoryStorage(core) {
  const { accountStorage } = core;
  const { store, load } = createPersistedStore(core, {
    name: 'chatHistoryKeys',
    initialState: { keys: [] },
  });

  async function setItem(key, text) {
    const { keys: previousKeys } = store.getState();
    if (previousKeys[0] !== key) {
      const keys = [key, ...previousKeys.filter((other) => other !== key)];
      const evictedKeys = keys.splice(MAX_STORED_HISTORY_COUNT);
      store.setState({ keys });
      await Promise.all(evictedKeys.map(accountStorage.removeItem));
    }
    await accountStorage.setItem(key, text);
  }

  return {
    load,
    // A history that was not stored is downloaded again.
    storage: { ...accountStorage, setItem: (key, text) => setItem(key, text).catch(() => {}) },
  };
}
