import { serializeSegments } from './segments';

const FORMAT_VERSION = 1;
const MANIFEST_KEY = 'manifest';
const SEGMENT_PREFIX = 'segment:';

// A shorter last segment is rewritten with the new entries, so that edits do not each add a key.
const MAX_OPEN_SEGMENT_LENGTH = 16_000;

const EMPTY_MANIFEST = { version: FORMAT_VERSION, metadata: {}, logs: {} };
const EMPTY_LOG = { keys: [], entryCount: 0 };

const listSegmentKeys = (manifest) => Object.values(manifest.logs).flatMap(({ keys }) => keys);

async function readLog(storage) {
  const manifestJson = await storage.getItem(MANIFEST_KEY);
  const manifest = manifestJson === null ? EMPTY_MANIFEST : JSON.parse(manifestJson);
  if (manifest.version !== FORMAT_VERSION) {
    throw new Error(`Unsupported cache format version: ${manifest.version}`);
  }
  const segments = new Map(await storage.multiGet(listSegmentKeys(manifest)));
  segments.forEach((segment, key) => {
    if (segment === null) throw new Error(`Cache segment is missing: ${key}`);
  });
  return { manifest, segments };
}

/**
 * Stores an append-only log of entries for each record type. Segments are never overwritten and
 * the manifest names the current ones, so writing the manifest commits a change atomically.
 * An unreadable log opens empty. Callers must not overlap writes.
 */
export async function openSegmentLog({ storage, storedKeys, createId, reportError }) {
  const stored = await readLog(storage).catch((error) => {
    reportError(error);
    return { manifest: EMPTY_MANIFEST, segments: new Map() };
  });
  const { segments } = stored;
  let { manifest } = stored;
  const obsoleteKeys = new Set(
    storedKeys.filter((key) => key.startsWith(SEGMENT_PREFIX) && !segments.has(key)),
  );

  const getLog = (type) => manifest.logs[type] ?? EMPTY_LOG;

  function getOpenSegment(log) {
    const segment = segments.get(log.keys[log.keys.length - 1]);
    return segment?.length <= MAX_OPEN_SEGMENT_LENGTH ? segment : null;
  }

  function extendLog(log, entries) {
    const openSegment = getOpenSegment(log);
    const pairs = serializeSegments(entries, openSegment).map((segment) => [
      `${SEGMENT_PREFIX}${createId()}`,
      segment,
    ]);
    const keptKeys = openSegment ? log.keys.slice(0, -1) : log.keys;
    const keys = keptKeys.concat(pairs.map(([key]) => key));
    return { pairs, log: { keys, entryCount: log.entryCount + entries.length } };
  }

  async function removeObsoleteSegments() {
    obsoleteKeys.forEach((key) => segments.delete(key));
    if (obsoleteKeys.size === 0) return;
    await storage.multiRemove(Array.from(obsoleteKeys));
    obsoleteKeys.clear();
  }

  async function write(entriesByType, metadata, getBaseLog) {
    const logs = { ...manifest.logs };
    const pairs = Object.entries(entriesByType).flatMap(([type, entries]) => {
      const extension = extendLog(getBaseLog(type), entries);
      logs[type] = extension.log;
      return extension.pairs;
    });
    const nextManifest = { ...manifest, metadata, logs };

    // Until the manifest names them, the new segments are leftovers of a failed write.
    pairs.forEach(([key]) => obsoleteKeys.add(key));
    if (pairs.length > 0) await storage.multiSet(pairs);
    await storage.setItem(MANIFEST_KEY, JSON.stringify(nextManifest));

    listSegmentKeys(manifest).forEach((key) => obsoleteKeys.add(key));
    listSegmentKeys(nextManifest).forEach((key) => obsoleteKeys.delete(key));
    manifest = nextManifest;
    pairs.forEach(([key, segment]) => {
      if (segment.length <= MAX_OPEN_SEGMENT_LENGTH) segments.set(key, segment);
    });
    await removeObsoleteSegments().catch(reportError);
  }

  return {
    getMetadata: () => manifest.metadata,
    getEntryCount: (type) => getLog(type).entryCount,

    /** Returns the stored segments of a type and frees them. Call once, before any write to it. */
    takeSegments(type) {
      return getLog(type).keys.map((key) => {
        const segment = segments.get(key);
        if (segment.length > MAX_OPEN_SEGMENT_LENGTH) segments.delete(key);
        return segment;
      });
    },

    append: (entriesByType, metadata) => write(entriesByType, metadata, getLog),
    rewrite: (entriesByType, metadata) => write(entriesByType, metadata, () => EMPTY_LOG),
  };
}
