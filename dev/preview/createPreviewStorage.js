import { createStore, del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

/** The AsyncStorage API on IndexedDB. A large team does not fit in localStorage's 5 MB. */
export function createPreviewStorage() {
  const store = createStore('cartera', 'storage');

  return {
    getItem: async (key) => (await get(key, store)) ?? null,
    setItem: (key, value) => set(key, value, store),
    removeItem: (key) => del(key, store),
    getAllKeys: () => keys(store),
    multiGet: async (requestedKeys) => {
      const values = await getMany(requestedKeys, store);
      return requestedKeys.map((key, index) => [key, values[index] ?? null]);
    },
    multiSet: (entries) => setMany(entries, store),
    multiRemove: (removedKeys) => delMany(removedKeys, store),
  };
}
