import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

const FORMAT_VERSION = 1;

/**
 * A store under the key `name` of the account's storage, which sign-out resets. `restore` adjusts
 * the stored state when it is read. After a failed write, the state lasts until the app exits.
 */
export function createPersistedStore(core, { name, initialState, restore = (state) => state }) {
  const { accountStorage, session, services } = core;
  const storage = {
    ...accountStorage,
    setItem: (key, text) =>
      accountStorage.setItem(key, text).catch(services.crashReports.captureError),
  };
  const store = createStore(
    persist(() => initialState, {
      name,
      version: FORMAT_VERSION,
      storage: createJSONStorage(() => storage),
      merge: (storedState) => (storedState ? restore(storedState) : initialState),
      skipHydration: true,
    }),
  );
  session.addEraseHandler(() => store.setState(initialState, true));

  async function load() {
    await store.persist.rehydrate();
    // The middleware swallows a failed read, and the next write would replace what is stored.
    if (!store.persist.hasHydrated()) throw new Error(`The stored "${name}" could not be read.`);
  }

  return { store, load };
}
