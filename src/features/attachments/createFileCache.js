import { createStore } from 'zustand/vanilla';

import { readStoredValue, writeStoredValue } from '../../lib/storedValue';
import { createSerialExecutor } from '../../sync/createSerialExecutor';
import { getStoredFileId, getStoredFileName } from './fileTypes';

const DIRECTORY = 'cache/attachments';
const STORAGE_KEY = 'attachmentCache';
const DEFAULT_LIMITS = { maxBytes: 500 * 1024 * 1024, maxFileCount: 1000 };

export const getCachePath = (attachment) => `${DIRECTORY}/${getStoredFileName(attachment)}`;

/**
 * The downloaded files. `store` holds `entries`, a Map from id to `{ path, sizeBytes }` that runs
 * from the least to the most recently used. Past a limit, the least recently used are deleted.
 */
export function createFileCache({ files, storage, limits = DEFAULT_LIMITS }) {
  const store = createStore(() => ({ entries: new Map() }));
  const retainCounts = new Map();
  const runSerially = createSerialExecutor();
  let isLoaded = false;

  // The directory is the index, since the system deletes cached files when storage is low.
  async function readEntries() {
    const storedIds = (await readStoredValue(storage, STORAGE_KEY).catch(() => null)) ?? [];
    const ranks = new Map(storedIds.map((id, index) => [id, index]));
    const pairs = (await files.listFiles(DIRECTORY)).map((file) => [
      getStoredFileId(file.path),
      file,
    ]);
    const getRank = ([id]) => ranks.get(id) ?? storedIds.length;
    store.setState({ entries: new Map(pairs.sort((a, b) => getRank(a) - getRank(b))) });
    isLoaded = true;
  }

  /** Runs `change` on a copy of the entries, and publishes the copy. */
  const updateEntries = (change) =>
    runSerially(async () => {
      if (!isLoaded) await readEntries();
      const entries = new Map(store.getState().entries);
      const result = await change(entries);
      store.setState({ entries });
      return result;
    });

  async function markAsUsed(entries, id, file) {
    entries.delete(id);
    entries.set(id, file);
    // A lost order only changes which file is evicted first.
    await writeStoredValue(storage, STORAGE_KEY, [...entries.keys()]).catch(() => {});
  }

  async function evictFiles(entries, addedId) {
    let totalBytes = [...entries.values()].reduce((sum, file) => sum + file.sizeBytes, 0);
    for (const [id, { path, sizeBytes }] of [...entries]) {
      if (totalBytes <= limits.maxBytes && entries.size <= limits.maxFileCount) return;
      if (id === addedId || retainCounts.has(id)) continue;
      await files.deletePath(path);
      entries.delete(id);
      totalBytes -= sizeBytes;
    }
  }

  return {
    store,
    load: () => updateEntries(() => {}),
    getPath: (id) => store.getState().entries.get(id)?.path ?? null,

    /** Resolves to whether the file is still on disk, and marks it as used if so. */
    touchFile: (id) =>
      updateEntries(async (entries) => {
        const file = entries.has(id) && (await files.getFileInfo(entries.get(id).path));
        if (file) await markAsUsed(entries, id, file);
        else entries.delete(id);
        return Boolean(file);
      }),

    /** Records the file at `path`. Only one at `getCachePath` is found after a restart. */
    addFile: (attachment, path) =>
      updateEntries(async (entries) => {
        await markAsUsed(entries, attachment.id, { path, sizeBytes: attachment.sizeBytes });
        await evictFiles(entries, attachment.id);
      }),

    /** Protects a file from eviction. Returns the function that releases it. */
    retainFile(id) {
      retainCounts.set(id, (retainCounts.get(id) ?? 0) + 1);
      return () => {
        if (retainCounts.get(id) > 1) retainCounts.set(id, retainCounts.get(id) - 1);
        else retainCounts.delete(id);
      };
    },

    isRetained: (id) => retainCounts.has(id),
    clear: () => runSerially(() => store.setState({ entries: new Map() })),
  };
}
