/** Deep equality of JSON values, in any key order. A missing value equals null. */
export function isJsonEqual(left, right) {
  if ((left ?? null) === (right ?? null)) return true;
  if (!left || !right || typeof left !== 'object' || typeof right !== 'object') return false;
  const keys = Object.keys(left);
  return (
    keys.length === Object.keys(right).length &&
    keys.every((key) => key in right && isJsonEqual(left[key], right[key]))
  );
}
