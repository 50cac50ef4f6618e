import { createStore } from 'zustand/vanilla';

import limits from '../../api/limits.json';
import { readStoredValue, writeStoredValue } from '../../lib/storedValue';
import { createSerialExecutor } from '../../sync/createSerialExecutor';
import { AccountClosedError } from '../../sync/session/scopedStorage';
import { FileTooLargeError } from './FileTooLargeError';
import { getStoredFileName, guessMime } from './fileTypes';

const DIRECTORY = 'uploads/attachments';
const STORAGE_KEY = 'pendingFiles';

/**
 * The files that exist only on this phone. `store` holds `items`, in the order of their import:
 * `{ id, name, mime, sizeBytes, durationSec, path, contractId, isDraft }`. A draft belongs to an
 * open form, so it is not stored, and the next launch deletes its file.
 */
export function createPendingFiles({ files, storage, createId }) {
  const store = createStore(() => ({ items: [] }));
  const runSerially = createSerialExecutor();
  let eraseCount = 0;
  const getItem = (id) => store.getState().items.find((item) => item.id === id) ?? null;

  function storeItems(items) {
    const storedItems = items.filter((item) => !item.isDraft);
    return writeStoredValue(storage, STORAGE_KEY, storedItems);
  }

  /** Publishes the change even if storing it fails, so that no file is lost while the app runs. */
  function updateItems(change) {
    store.setState({ items: change(store.getState().items) });
    return runSerially(() => storeItems(store.getState().items));
  }

  async function load() {
    store.setState({ items: (await readStoredValue(storage, STORAGE_KEY)) ?? [] });
  }

  /** Lists the paths that belong to no item: abandoned drafts, and files that were uploaded. */
  async function listUnownedPaths() {
    const paths = (await files.listFiles(DIRECTORY)).map(({ path }) => path);
    return paths.filter((path) => !store.getState().items.some((item) => item.path === path));
  }

  const removeItem = (id) => updateItems((items) => items.filter((item) => item.id !== id));

  async function removeFile(id) {
    const item = getItem(id);
    if (!item) return;
    await removeItem(id);
    await files.deletePath(item.path);
  }

  async function importFile(pickedFile, { isDraft = false } = {}) {
    const { uri, name, sizeBytes, durationSec = null } = pickedFile;
    if (sizeBytes > limits.attachmentMaxBytes) throw new FileTooLargeError(sizeBytes);

    const file = { id: createId(), name, mime: guessMime(pickedFile), durationSec };
    const path = `${DIRECTORY}/${getStoredFileName(file)}`;
    const eraseCountAtStart = eraseCount;
    await files.copyFile(uri, path);
    try {
      const copy = await files.getFileInfo(path);
      if (eraseCount !== eraseCountAtStart) throw new AccountClosedError();
      if (copy.sizeBytes > limits.attachmentMaxBytes) throw new FileTooLargeError(copy.sizeBytes);
      const item = { ...file, sizeBytes: copy.sizeBytes, path, contractId: null, isDraft };
      await updateItems((items) => [...items, item]);
    } catch (error) {
      store.setState(({ items }) => ({ items: items.filter(({ id }) => id !== file.id) }));
      await files.deletePath(path);
      throw error;
    }
    return file.id;
  }

  return {
    store,
    load,
    getItem,
    importFile,
    listUnownedPaths,
    removeItem,
    removeFile,
    listContractItems: () => store.getState().items.filter((item) => item.contractId),

    assignToContract: (ids, contractId) =>
      updateItems((items) =>
        items.map((item) =>
          ids.includes(item.id) ? { ...item, contractId, isDraft: false } : item,
        ),
      ),

    clear() {
      eraseCount += 1;
      store.setState({ items: [] });
    },
  };
}
