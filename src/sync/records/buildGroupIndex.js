const EMPTY_GROUP = Object.freeze([]);

export function buildGroupIndex({ getKey }, table) {
  const groups = new Map();
  let keys = null;

  function forEachKey(record, visit) {
    const key = getKey(record);
    if (Array.isArray(key)) new Set(key).forEach((entry) => visit(entry, record));
    else if (key !== null && key !== undefined) visit(key, record);
  }

  function addToGroup(key, record) {
    const group = groups.get(key);
    if (group) group.push(record);
    else groups.set(key, [record]);
  }

  /** Returns a Map from group key to a Map from id to the new record, or null for a removal. */
  function collectEdits(changes) {
    const editsByKey = new Map();
    const addEdit = (key, id, record) => {
      if (!editsByKey.has(key)) editsByKey.set(key, new Map());
      editsByKey.get(key).set(id, record);
    };
    for (const { id, previous, current } of changes) {
      if (previous) forEachKey(previous, (key) => addEdit(key, id, null));
      if (current) forEachKey(current, (key) => addEdit(key, id, current));
    }
    return editsByKey;
  }

  function applyEdits(edits, key) {
    const group = [];
    groups.get(key)?.forEach((record) => {
      const edit = edits.get(record.id);
      if (edit !== null) group.push(edit ?? record);
      if (edit) edits.delete(record.id);
    });
    edits.forEach((record) => record && group.push(record));

    if (groups.has(key) !== group.length > 0) keys = null;
    if (group.length > 0) groups.set(key, group);
    else groups.delete(key);
  }

  table.forEach((record) => forEachKey(record, addToGroup));

  return {
    getGroup: (key) => groups.get(key) ?? EMPTY_GROUP,
    getKeys: () => (keys ??= Array.from(groups.keys())),
    applyChanges: (changes) => collectEdits(changes).forEach(applyEdits),
  };
}
