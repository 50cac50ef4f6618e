import { createStore } from 'zustand/vanilla';

import { NetworkError } from '../../api/errors';
import { roundProgress } from './roundProgress';

/**
 * Sends pending files to the server. `store` maps an id to `{ status: 'uploading', progress }` or,
 * after a failed attempt, to `{ status: 'failed', error }`. `onUploaded(id)` runs while the
 * file still counts as pending.
 */
export function createUploads({ api, records, files, transfers, pendingFiles, cache, onUploaded }) {
  const store = createStore(() => ({}));
  const activeUploads = new Map();

  function setUpload(id, upload) {
    const { [id]: previous, ...others } = store.getState();
    if (upload?.status === 'uploading' && previous?.progress === upload.progress) return;
    store.setState(upload ? { ...others, [id]: upload } : others, true);
  }

  async function transferFile({ id, name, mime, path }, signal) {
    const { body: attachment } = await transfers.uploadFile({
      url: api.getUrl('/attachments'),
      headers: api.getAuthorizationHeaders(),
      uri: files.getUri(path),
      name,
      mime,
      fields: { id },
      signal,
      onProgress(fraction) {
        if (!signal.aborted)
          setUpload(id, { status: 'uploading', progress: roundProgress(fraction) });
      },
    });
    // A captive portal answers 200 with its own page.
    if (attachment?.id !== id)
      throw new NetworkError('The response is not the uploaded attachment');
    await records.putServerRecord('attachments', attachment);
    return attachment;
  }

  // The item is removed last. After a crash at any step, the next attempt completes the rest.
  async function runUpload(item, signal) {
    try {
      const attachment =
        records.getRecord('attachments', item.id) ?? (await transferFile(item, signal));
      if (signal.aborted) throw Object.assign(new Error('Cancelled'), { name: 'AbortError' });
      await onUploaded(item.id);
      // A viewer or player may be reading the file, so it moves to the cache at the next launch.
      await cache.addFile(attachment, item.path);
      await pendingFiles.removeItem(item.id);
      setUpload(item.id, null);
      return attachment;
    } catch (error) {
      setUpload(item.id, signal.aborted ? null : { status: 'failed', error });
      throw error;
    } finally {
      activeUploads.delete(item.id);
    }
  }

  /** Resolves to the Attachment, also for a file that was uploaded before. */
  async function uploadFile(id) {
    if (activeUploads.has(id)) return activeUploads.get(id).completion;
    const item = pendingFiles.getItem(id);
    if (!item) {
      const attachment = records.getRecord('attachments', id);
      if (!attachment) throw new Error(`id "${id}" names no imported file.`);
      return attachment;
    }
    const controller = new AbortController();
    setUpload(id, { status: 'uploading', progress: 0 });
    const completion = runUpload(item, controller.signal);
    activeUploads.set(id, { controller, completion });
    return completion;
  }

  /** Aborts the upload or forgets its failure, and resolves when nothing reads the file. */
  async function cancelUpload(id) {
    const upload = activeUploads.get(id);
    upload?.controller.abort();
    await upload?.completion.catch(() => {});
    setUpload(id, null);
  }

  return {
    store,
    uploadFile,
    cancelUpload,
    cancelAll: () => Promise.all(Object.keys(store.getState()).map(cancelUpload)),
  };
}
