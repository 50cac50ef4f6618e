const haveSameElements = (left, right) =>
  Array.isArray(left) &&
  Array.isArray(right) &&
  left.length === right.length &&
  left.every((element, index) => element === right[index]);

/**
 * Returns a getter of `compute(records)` that recomputes only after a change to one of `types`.
 * An array with the same elements as the previous result keeps its identity.
 */
export function createRecordQuery(records, types, compute) {
  let computedVersion = null;
  let result;

  return function getResult() {
    const version = types.reduce((sum, type) => sum + records.getVersion(type), 0);
    if (version !== computedVersion) {
      const newResult = compute(records);
      if (!haveSameElements(result, newResult)) result = newResult;
      computedVersion = version;
    }
    return result;
  };
}
