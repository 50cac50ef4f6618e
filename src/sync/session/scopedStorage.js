const ACCOUNT_PREFIX = 'cartera:account:';

/** A storage call was made for an account that has been erased from the phone. */
export class AccountClosedError extends Error {
  constructor() {
    super('The account was erased from this device');
    this.name = 'AccountClosedError';
  }
}

const getPrefix = (storageId) => `${ACCOUNT_PREFIX}${storageId}:`;

export async function listAccountKeys(storage) {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(ACCOUNT_PREFIX));
}

/** AsyncStorage under the key prefix of one sign-in. After close(), every call rejects. */
export function createScopedStorage(storage, storageId) {
  const prefix = getPrefix(storageId);
  const addPrefix = (key) => prefix + key;
  const removePrefix = (key) => key.slice(prefix.length);
  const pendingCalls = new Set();
  let isClosed = false;

  async function callStorage(method, ...parameters) {
    if (isClosed) throw new AccountClosedError();
    const call = storage[method](...parameters);
    pendingCalls.add(call);
    const result = await call.finally(() => pendingCalls.delete(call));
    if (isClosed) throw new AccountClosedError();
    return result;
  }

  return {
    getItem: (key) => callStorage('getItem', addPrefix(key)),
    setItem: (key, value) => callStorage('setItem', addPrefix(key), value),
    removeItem: (key) => callStorage('removeItem', addPrefix(key)),
    multiRemove: (keys) => callStorage('multiRemove', keys.map(addPrefix)),

    multiSet(pairs) {
      const prefixedPairs = pairs.map(([key, value]) => [addPrefix(key), value]);
      return callStorage('multiSet', prefixedPairs);
    },

    async multiGet(keys) {
      if (keys.length === 0) return [];
      const pairs = await callStorage('multiGet', keys.map(addPrefix));
      return pairs.map(([key, value]) => [removePrefix(key), value]);
    },

    async getAllKeys() {
      const keys = await callStorage('getAllKeys');
      return keys.filter((key) => key.startsWith(prefix)).map(removePrefix);
    },

    /** Resolves when no call is in flight, so that nothing is written after the keys are erased. */
    async close() {
      isClosed = true;
      await Promise.allSettled(Array.from(pendingCalls));
    },
  };
}
