import { ApiError, NetworkError } from '../../api/errors';

const TRANSIENT_STATUSES = [401, 408, 429, 502, 503, 504];

/** Whether an upload that failed with `error` is tried again without the user. */
export function isTransientError(error) {
  return (
    error instanceof NetworkError ||
    (error instanceof ApiError && TRANSIENT_STATUSES.includes(error.status))
  );
}

/**
 * Uploads the files that wait for a contract, one at a time and outside the record queue, and then
 * adds each to its contract. A pass follows every sync, which brings backoff and reconnection.
 */
export function createContractUploads({ core, pendingFiles, uploads, discardFile }) {
  const { records, mutations, session, sync, services } = core;
  let unsubscribeFromSync = null;
  let activePass = null;
  let needsAnotherPass = false;

  async function updateAttachmentIds(contractId, change) {
    const contract = records.getRecord('contracts', contractId);
    if (!contract) throw new Error(`contractId "${contractId}" names no contract.`);
    const attachmentIds = change(contract.attachmentIds);
    await mutations.updateRecord('contracts', contractId, { attachmentIds });
  }

  const appendAttachmentIds = (contractId, addedIds) =>
    updateAttachmentIds(contractId, (ids) => [...new Set([...ids, ...addedIds])]);

  // A contract is also absent during a full download, and while its creation is rejected.
  function isContractDeleted(contractId) {
    const { hasDownloaded, isSyncing, hasFailed } = sync.store.getState();
    const isSettled = hasDownloaded && !isSyncing && !hasFailed;
    return isSettled && !mutations.isUnsynced('contracts', contractId);
  }

  function canUpload(id) {
    const { error } = uploads.store.getState()[id] ?? {};
    const isSignedIn = session.store.getState().status === 'signedIn';
    return isSignedIn && sync.store.getState().isOnline && (!error || isTransientError(error));
  }

  async function processItem({ id, contractId }) {
    if (!unsubscribeFromSync || !pendingFiles.getItem(id)) return;
    if (!records.getRecord('contracts', contractId)) {
      if (isContractDeleted(contractId)) await discardFile(id);
    } else if (canUpload(id)) {
      // `uploads.store` keeps the failure for the file's row.
      await uploads.uploadFile(id).catch(() => {});
    }
  }

  async function runPasses() {
    while (needsAnotherPass) {
      needsAnotherPass = false;
      for (const item of pendingFiles.listContractItems()) await processItem(item);
    }
  }

  function processQueue() {
    needsAnotherPass = true;
    activePass ??= runPasses()
      .catch((error) => services.crashReports.captureError(error))
      .finally(() => {
        activePass = null;
        if (needsAnotherPass) processQueue();
      });
  }

  return {
    /** Queues the pending files among `ids`, and adds the uploaded ones at once. */
    async addToContract(contractId, ids) {
      const uploadedIds = ids.filter((id) => !pendingFiles.getItem(id));
      try {
        await pendingFiles.assignToContract(ids, contractId);
      } finally {
        processQueue();
      }
      if (uploadedIds.length > 0) await appendAttachmentIds(contractId, uploadedIds);
    },

    async handleUploaded(id) {
      const contractId = pendingFiles.getItem(id)?.contractId;
      if (contractId) await appendAttachmentIds(contractId, [id]);
    },

    /** Takes a file off a contract, whether it is waiting, uploading or uploaded. */
    async removeFromContract(contractId, id) {
      await discardFile(id);
      await updateAttachmentIds(contractId, (ids) => ids.filter((other) => other !== id));
    },

    async retryUpload(id) {
      await uploads.cancelUpload(id);
      if (!sync.store.getState().isOnline) await sync.run();
      processQueue();
    },

    start() {
      unsubscribeFromSync ??= sync.subscribeToCompletion(processQueue);
    },

    stop() {
      unsubscribeFromSync?.();
      unsubscribeFromSync = null;
    },
  };
}
