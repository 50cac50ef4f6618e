import { createEmitter } from '../createEmitter';
import { createSerialExecutor } from '../createSerialExecutor';
import { isJsonEqual } from '../isJsonEqual';
import { listDeleteEffects } from '../records/deleteEffects';
import { getRecordKey, RECORD_TYPES } from '../recordTypes';
import { openSegmentLog } from './openSegmentLog';
import { applyEntries } from './segments';
import { getPageEntries, normalizeRecord } from './syncPages';

// Superseded entries slow the start-up parse, so a log is rewritten past this share of them.
const MAX_SUPERSEDED_RATIO = 0.2;
const MIN_SUPERSEDED_COUNT = 500;

const isDeletion = (entry) => typeof entry === 'string';

function changesTable(table, entry) {
  if (isDeletion(entry)) return true;
  const stored = table.get(entry.id);
  if (!stored || entry.revision > stored.revision) return true;
  return !(entry.revision < stored.revision) && !isJsonEqual(entry, stored);
}

/** The server's records on this phone. A change becomes readable only after it is stored. */
export async function openRecordCache({ storage, storedKeys, createId, reportError }) {
  const log = await openSegmentLog({ storage, storedKeys, createId, reportError });
  const emitter = createEmitter(reportError);
  const runSerially = createSerialExecutor();
  const deletedKeys = new Set();
  let tables = new Map();
  let version = 0;
  let isCorrupt = log.getMetadata().isCorrupt ?? false;

  function parseTable(type) {
    const table = new Map();
    for (const segment of log.takeSegments(type)) {
      try {
        applyEntries(table, JSON.parse(segment));
      } catch {
        // The parser's own message would quote record content.
        reportError(new Error(`A cache segment of ${type} is not a JSON array of entries`));
        isCorrupt = true;
      }
    }
    return table;
  }

  function getTable(type) {
    if (!tables.has(type)) tables.set(type, parseTable(type));
    return tables.get(type);
  }

  const buildMetadata = (changes) => ({ ...log.getMetadata(), isCorrupt, ...changes });

  function applyEntry(type, entry) {
    const table = getTable(type);
    const id = isDeletion(entry) ? entry : entry.id;
    const previous = table.get(id) ?? null;
    if (isDeletion(entry)) {
      table.delete(id);
      deletedKeys.add(getRecordKey(type, id));
    } else {
      table.set(id, entry);
    }
    return { type, id, previous };
  }

  async function commit(candidatesByType, origin, syncState) {
    const entriesByType = {};
    for (const [type, candidates] of Object.entries(candidatesByType)) {
      const entries = candidates.filter((entry) => changesTable(getTable(type), entry));
      if (entries.length > 0) entriesByType[type] = entries;
    }
    if (!syncState && Object.keys(entriesByType).length === 0) return;

    await log.append(entriesByType, buildMetadata(syncState));
    const changes = Object.entries(entriesByType).flatMap(([type, entries]) =>
      entries.map((entry) => applyEntry(type, entry)),
    );
    version += 1;
    emitter.emit({ changes, isReset: false, origin });
  }

  async function putRecord(type, wireRecord, origin) {
    const record = normalizeRecord(type, wireRecord);
    // A response that was in flight during a deletion must not bring the record back.
    if (!deletedKeys.has(getRecordKey(type, record.id))) await commit({ [type]: [record] }, origin);
  }

  async function deleteRecord(type, id) {
    const entriesByType = { [type]: [id] };
    for (const effect of listDeleteEffects(type, new Set([id]), getTable)) {
      const { record, field, cascades } = effect;
      (entriesByType[effect.type] ??= []).push(cascades ? record.id : { ...record, [field]: null });
    }
    await commit(entriesByType, 'local');
  }

  async function rewriteTables(newTables, metadata) {
    const entries = Array.from(newTables, ([type, table]) => [type, Array.from(table.values())]);
    await log.rewrite(Object.fromEntries(entries), metadata);
  }

  async function replaceAll(pages, syncState) {
    const newTables = new Map(RECORD_TYPES.map((type) => [type, new Map()]));
    for (const entriesByType of pages.map(getPageEntries)) {
      newTables.forEach((table, type) => applyEntries(table, entriesByType[type]));
    }
    // The old records stay readable during the write, which frees the segments that they are in.
    RECORD_TYPES.forEach(getTable);
    await rewriteTables(newTables, syncState);
    tables = newTables;
    isCorrupt = false;
    deletedKeys.clear();
    version += 1;
    emitter.emit({ changes: [], isReset: true, origin: 'download' });
  }

  async function compact() {
    const sparseTables = Array.from(tables).filter(([type, { size }]) => {
      const supersededCount = log.getEntryCount(type) - size;
      return supersededCount > Math.max(size * MAX_SUPERSEDED_RATIO, MIN_SUPERSEDED_COUNT);
    });
    if (sparseTables.length > 0) await rewriteTables(sparseTables, buildMetadata());
  }

  return {
    getTable,
    getRecord: (type, id) => getTable(type).get(id) ?? null,
    getVersion: () => version,
    subscribe: emitter.subscribe,

    getSyncState() {
      const { cursor = null, hasDownloaded = false, lastSyncedAt = null } = log.getMetadata();
      return { cursor, hasDownloaded, lastSyncedAt, isCorrupt };
    },

    putRecord: (type, record, origin) => runSerially(() => putRecord(type, record, origin)),
    deleteRecord: (type, id) => runSerially(() => deleteRecord(type, id)),
    applyPage: (page, origin, syncState) =>
      runSerially(() => commit(getPageEntries(page), origin, syncState)),
    replaceAll: (pages, syncState) => runSerially(() => replaceAll(pages, syncState)),
    compact: () => runSerially(compact),
  };
}
