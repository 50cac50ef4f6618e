/** Caches `compute(key)` for the life of the process. Use it only where the keys are few. */
export function memoize(compute) {
  const results = new Map();
  return (key) => {
    let result = results.get(key);
    if (result === undefined) {
      result = compute(key);
      results.set(key, result);
    }
    return result;
  };
}
