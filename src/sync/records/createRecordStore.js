import { createEmitter } from '../createEmitter';
import { isJsonEqual } from '../isJsonEqual';
import { RECORD_TYPES } from '../recordTypes';
import { buildGroupIndex } from './buildGroupIndex';
import { buildSortedIndex } from './buildSortedIndex';
import { createOverlay } from './createOverlay';
import { countEffectsByType, listDeleteEffects } from './deleteEffects';

/** The records that screens read. Tables and indexes are built on first use. */
export function createRecordStore({ reportError }) {
  const emitter = createEmitter(reportError);
  const versions = Object.fromEntries(RECORD_TYPES.map((type) => [type, 0]));
  const tables = new Map();
  const indexStates = new Map();
  let account = null;
  let overlay = null;
  let unsubscribeFunctions = [];

  function getTable(type) {
    if (!tables.has(type)) {
      if (!(type in versions)) throw new Error(`Unknown record type: ${type}`);
      tables.set(type, overlay ? overlay.buildTable(type) : new Map());
    }
    return tables.get(type);
  }

  function getIndexState(index, buildIndex) {
    if (!indexStates.has(index)) indexStates.set(index, buildIndex(index, getTable(index.type)));
    return indexStates.get(index);
  }

  function refreshRecord({ type, id, previous: cachedPrevious }) {
    const table = tables.get(type);
    const current = overlay.resolveRecord(type, id);
    const previous = (table ? table.get(id) : cachedPrevious) ?? null;
    if (isJsonEqual(previous, current)) return null;

    if (current) table?.set(id, current);
    else table?.delete(id);
    return { type, id, previous, current };
  }

  function updateIndex(state, index, changes) {
    try {
      state.applyChanges(changes.filter(({ type }) => type === index.type));
    } catch (error) {
      // A callback that throws must not leave the other indexes stale.
      indexStates.delete(index);
      reportError(error);
    }
  }

  function refreshRecords(targets, origin) {
    const changes = targets.map(refreshRecord).filter(Boolean);
    if (changes.length === 0) return;

    const changedTypes = new Set(changes.map(({ type }) => type));
    changedTypes.forEach((type) => (versions[type] += 1));
    indexStates.forEach((state, index) => {
      if (changedTypes.has(index.type)) updateIndex(state, index, changes);
    });
    emitter.emit({ changes, isReset: false, origin });
  }

  function reset(origin) {
    tables.clear();
    indexStates.clear();
    RECORD_TYPES.forEach((type) => (versions[type] += 1));
    emitter.emit({ changes: [], isReset: true, origin });
  }

  function handleCacheEvent({ changes, isReset, origin }) {
    if (isReset) reset(origin);
    else refreshRecords(changes, origin);
  }

  function handleQueueEvent(changedItems) {
    // A table that nothing has read yet is built later, from the queue as it is then.
    const targets = overlay
      .listAffectedRecords(changedItems)
      .filter(({ type }) => tables.has(type));
    refreshRecords(targets, 'local');
  }

  function setAccount(newAccount) {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    account = newAccount;
    overlay = account && createOverlay(account);
    unsubscribeFunctions = account
      ? [account.cache.subscribe(handleCacheEvent), account.queue.subscribe(handleQueueEvent)]
      : [];
    reset('local');
  }

  const records = {
    getTable,
    getRecord: (type, id) => getTable(type).get(id) ?? null,
    getGroup: (index, key) => getIndexState(index, buildGroupIndex).getGroup(key),
    getGroupKeys: (index) => getIndexState(index, buildGroupIndex).getKeys(),
    getSorted: (index) => getIndexState(index, buildSortedIndex).getRecords(),
    /** A number that grows whenever a record of the type changes. */
    getVersion: (type) => versions[type],
    subscribe: emitter.subscribe,

    countDeleteEffects: (type, id) =>
      countEffectsByType(listDeleteEffects(type, new Set([id]), getTable)),

    /** Resolves once the record is readable. Never rejects: the next pull brings it too. */
    async putServerRecord(type, record) {
      if (!account || (record.teamId && record.teamId !== account.teamId)) return;
      await account.cache.putRecord(type, record, 'remote').catch(reportError);
    },
  };

  return { records, setAccount };
}
