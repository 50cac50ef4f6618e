// Each splice moves the whole array, so a larger batch is cheaper to sort again.
const MAX_SPLICED_CHANGES = 200;

function findInsertionIndex(sortedKeys, key) {
  let low = 0;
  let high = sortedKeys.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (sortedKeys[middle] < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

export function buildSortedIndex({ getSortKey, filter }, table) {
  let keys = null;
  let records = null;

  const isIncluded = (record) => record !== null && (!filter || filter(record));
  const getUniqueKey = (record) => `${getSortKey(record)}\u0000${record.id}`;

  function sortTable() {
    const recordsByKey = new Map();
    table.forEach((record) => {
      if (isIncluded(record)) recordsByKey.set(getUniqueKey(record), record);
    });
    // The default comparison orders strings like `<`, without a JavaScript call for each pair.
    keys = Array.from(recordsByKey.keys()).sort();
    records = keys.map((key) => recordsByKey.get(key));
  }

  function spliceChange({ previous, current }) {
    if (isIncluded(previous)) {
      const index = records.indexOf(previous);
      keys.splice(index, 1);
      records.splice(index, 1);
    }
    if (isIncluded(current)) {
      const key = getUniqueKey(current);
      const index = findInsertionIndex(keys, key);
      keys.splice(index, 0, key);
      records.splice(index, 0, current);
    }
  }

  return {
    getRecords() {
      if (!records) sortTable();
      return records;
    },

    applyChanges(allChanges) {
      if (!records) return;
      const changes = allChanges.filter(
        ({ previous, current }) => isIncluded(previous) || isIncluded(current),
      );
      if (changes.length > MAX_SPLICED_CHANGES) {
        records = null;
      } else if (changes.length > 0) {
        records = records.slice();
        changes.forEach(spliceChange);
      }
    },
  };
}
