// Declare an index once, at module level: the record store keeps its state by identity. The
// callbacks must depend only on the record, since they also locate its previous entry.

/** getKey returns a key, an array of keys, or null to leave the record out. */
export function defineGroupIndex({ type, getKey }) {
  return Object.freeze({ type, getKey });
}

/** getSortKey returns a string, compared with `<`. Records with equal keys are ordered by id. */
export function defineSortedIndex({ type, getSortKey, filter }) {
  return Object.freeze({ type, getSortKey, filter });
}
