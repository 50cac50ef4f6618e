import { createStore } from 'zustand/vanilla';

import { NetworkError } from '../../api/errors';
import { getCachePath } from './createFileCache';
import { roundProgress } from './roundProgress';

/**
 * Downloads attachments into `cache`, once for any number of callers. `store` maps an id to
 * `{ status: 'downloading' | 'offline' | 'failed', progress }`.
 */
export function createDownloads({ api, transfers, cache }) {
  const store = createStore(() => ({}));
  const activeDownloads = new Map();

  function setDownload(id, download) {
    const { [id]: previous, ...others } = store.getState();
    if (previous?.status === download?.status && previous?.progress === download?.progress) return;
    store.setState(download ? { ...others, [id]: download } : others, true);
  }

  async function transferFile(attachment, signal) {
    const { id, fileUrl } = attachment;
    if (await cache.touchFile(id)) return;
    const path = getCachePath(attachment);
    await transfers.downloadFile({
      url: api.getUrl(fileUrl),
      headers: api.getAuthorizationHeaders(),
      path,
      signal,
      onProgress(fraction) {
        if (signal.aborted) return;
        setDownload(id, { status: 'downloading', progress: roundProgress(fraction) });
      },
    });
    await cache.addFile(attachment, path);
  }

  async function runDownload(attachment, signal) {
    let outcome = null;
    try {
      await transferFile(attachment, signal);
    } catch (error) {
      outcome = { status: error instanceof NetworkError ? 'offline' : 'failed', progress: 0 };
      throw error;
    } finally {
      // After a cancellation, the id may already belong to a newer download.
      if (!signal.aborted) {
        activeDownloads.delete(attachment.id);
        setDownload(attachment.id, outcome);
      }
    }
  }

  /** Resolves once the file is in the cache. */
  function downloadFile(attachment) {
    if (!activeDownloads.has(attachment.id)) {
      const controller = new AbortController();
      setDownload(attachment.id, { status: 'downloading', progress: 0 });
      const completion = runDownload(attachment, controller.signal);
      activeDownloads.set(attachment.id, { controller, completion });
    }
    return activeDownloads.get(attachment.id).completion;
  }

  async function cancelDownload(id) {
    const download = activeDownloads.get(id);
    activeDownloads.delete(id);
    download?.controller.abort();
    setDownload(id, null);
    await download?.completion.catch(() => {});
  }

  return {
    store,
    downloadFile,
    cancelDownload,
    cancelAll: () => Promise.all(Object.keys(store.getState()).map(cancelDownload)),
  };
}
