/** Caches a value derived from a record. Records are immutable, so an edit is a new cache key. */
export function cacheByRecord(computeValue) {
  const values = new WeakMap();
  return (record) => {
    let value = values.get(record);
    if (value === undefined) {
      value = computeValue(record);
      values.set(record, value);
    }
    return value;
  };
}
