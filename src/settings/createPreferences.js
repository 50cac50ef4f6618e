import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

const DEFAULT_PREFERENCES = { theme: 'system', language: 'system', lastCurrency: null };

/** The choices that belong to the phone, and so outlive a sign-out. */
export function createPreferences(storage) {
  return createStore(
    persist(() => DEFAULT_PREFERENCES, {
      name: 'preferences',
      version: 1,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
    }),
  );
}
