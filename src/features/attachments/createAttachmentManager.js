import { createContractUploads } from './createContractUploads';
import { createDownloads } from './createDownloads';
import { createFileCache, getCachePath } from './createFileCache';
import { createPendingFiles } from './createPendingFiles';
import { createUploads } from './createUploads';
import { getStoredFileId } from './fileTypes';

/** Builds `runtime.attachments`: the files on this phone, and their transfers. */
export function createAttachmentManager(core) {
  const { api, records, session, services, accountStorage: storage } = core;
  const { files, transfers, createId } = services;
  const cache = createFileCache({ files, storage });
  const pendingFiles = createPendingFiles({ files, storage, createId });
  const downloads = createDownloads({ api, transfers, cache });
  const uploads = createUploads({
    api,
    records,
    files,
    transfers,
    pendingFiles,
    cache,
    onUploaded: (id) => handleUploaded(id),
  });
  const { start, stop, handleUploaded, ...contractUploads } = createContractUploads({
    core,
    pendingFiles,
    uploads,
    discardFile,
  });

  const cancelTransfers = () => Promise.all([uploads.cancelAll(), downloads.cancelAll()]);
  const getAttachment = (id) => records.getRecord('attachments', id) ?? pendingFiles.getItem(id);

  function getLocalUri(id) {
    const path = cache.getPath(id) ?? pendingFiles.getItem(id)?.path;
    return path ? files.getUri(path) : null;
  }

  async function load() {
    await pendingFiles.load();
    for (const path of await pendingFiles.listUnownedPaths()) {
      const attachment = records.getRecord('attachments', getStoredFileId(path));
      if (attachment) await files.moveFile(path, getCachePath(attachment));
      else await files.deletePath(path);
    }
  }

  /** Deletes an imported file that has not been uploaded, and aborts its upload. */
  async function discardFile(id) {
    await uploads.cancelUpload(id);
    await pendingFiles.removeFile(id);
  }

  /** Resolves to the file's URI on this phone, after downloading it if needed. */
  async function fetchFile(id) {
    if (!pendingFiles.getItem(id)) await downloads.downloadFile(getAttachment(id));
    return getLocalUri(id);
  }

  /** Keeps a file cached while it is in use. The last release cancels its download. */
  function retainFile(id) {
    const releaseFile = cache.retainFile(id);
    return () => {
      releaseFile();
      if (!cache.isRetained(id)) downloads.cancelDownload(id);
    };
  }

  async function shareFile(id) {
    const releaseFile = retainFile(id);
    try {
      const uri = await fetchFile(id);
      const { name, mime } = getAttachment(id);
      await services.sharing.shareFile({ uri, name, mime });
    } finally {
      releaseFile();
    }
  }

  /** The local file if there is one. Otherwise the server's, which a player reads by ranges. */
  function getPlaybackSource(id) {
    const uri = getLocalUri(id);
    if (uri) return { uri };
    return { uri: api.getUrl(`/attachments/${id}/file`), headers: api.getAuthorizationHeaders() };
  }

  session.addUnsentCounter(() => pendingFiles.listContractItems().length);
  session.addEraseHandler(async () => {
    pendingFiles.clear();
    await cancelTransfers();
    await cache.clear();
    await files.eraseAll();
  });

  return {
    stores: {
      cache: cache.store,
      pendingFiles: pendingFiles.store,
      downloads: downloads.store,
      uploads: uploads.store,
    },
    ...contractUploads,
    importFile: pendingFiles.importFile,
    uploadFile: (id) => uploads.uploadFile(id),
    discardFile,
    discardDraft: async (id) => pendingFiles.getItem(id)?.isDraft && discardFile(id),
    isPending: (id) => Boolean(pendingFiles.getItem(id)),
    fetchFile,
    retainFile,
    shareFile,
    getPlaybackSource,
    load,

    start() {
      cache.load().catch((error) => services.crashReports.captureError(error));
      start();
    },

    stop() {
      stop();
      cancelTransfers();
    },
  };
}
