// Android stores a larger value, but cannot read it back through a CursorWindow.
const MAX_READABLE_VALUE_BYTES = 2 * 1024 * 1024;

const WRITE_METHODS = ['setItem', 'removeItem', 'multiSet', 'multiRemove'];

const encoder = new TextEncoder();
const countBytes = (text) => encoder.encode(text).length;

/** An in-memory AsyncStorage with Android's value limit, write statistics and fault injection. */
export function createFakeStorage(initialEntries = []) {
  const values = new Map(initialEntries);
  const oversizedKeys = new Set();
  let bytesWritten = 0;
  let interceptCall = null;

  function readValue(key) {
    if (oversizedKeys.has(key)) throw new Error(`Row too big to fit into CursorWindow: ${key}`);
    return values.get(key) ?? null;
  }

  function writeValue(key, value) {
    if (typeof value !== 'string') throw new Error(`The value of ${key} must be a string`);
    const byteCount = countBytes(value);
    if (byteCount > MAX_READABLE_VALUE_BYTES) oversizedKeys.add(key);
    else oversizedKeys.delete(key);
    bytesWritten += byteCount;
    values.set(key, value);
  }

  function removeValue(key) {
    oversizedKeys.delete(key);
    values.delete(key);
  }

  function requireEntries(list) {
    if (list.length === 0) throw new Error('AsyncStorage expects a non-empty array');
    return list;
  }

  const methods = {
    getItem: readValue,
    setItem: writeValue,
    removeItem: removeValue,
    multiGet: (keys) => keys.map((key) => [key, readValue(key)]),
    multiSet: (pairs) => requireEntries(pairs).forEach(([key, value]) => writeValue(key, value)),
    multiRemove: (keys) => requireEntries(keys).forEach(removeValue),
    getAllKeys: () => Array.from(values.keys()),
  };

  const asyncMethods = Object.entries(methods).map(([method, run]) => [
    method,
    async (...parameters) => {
      await interceptCall?.({ method, parameters, isWrite: WRITE_METHODS.includes(method) });
      return run(...parameters);
    },
  ]);

  return {
    ...Object.fromEntries(asyncMethods),
    getEntries: () => Array.from(values),
    getBytesWritten: () => bytesWritten,
    getLargestValueBytes: () => Math.max(0, ...Array.from(values.values(), countBytes)),

    /** The interceptor runs before each call; it throws to fail the call, or delays it. */
    setInterceptor(interceptor) {
      interceptCall = interceptor;
    },

    setWritesFailing(isFailing) {
      interceptCall = ({ isWrite }) => {
        if (isFailing && isWrite) throw new Error('Database or disk is full');
      };
    },
  };
}
