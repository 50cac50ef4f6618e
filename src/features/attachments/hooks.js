import { useCallback, useEffect, useEffectEvent, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { NetworkError } from '../../api/errors';
import { showToast } from '../../components/ToastHost';
import { useRecord, useSyncState } from '../../sync/hooks';
import { useRuntime } from '../../sync/RuntimeContext';

export function usePendingFile(id) {
  const { stores } = useRuntime().attachments;
  return useStore(stores.pendingFiles, ({ items }) => items.find((item) => item.id === id));
}

/** Returns `{ id, name, mime, sizeBytes, durationSec, isPending }`, or null for an unknown id. */
export function useAttachment(id) {
  const record = useRecord('attachments', id);
  const pendingFile = usePendingFile(id);

  return useMemo(() => {
    if (!record && !pendingFile) return null;
    const { name, mime, sizeBytes, durationSec } = record ?? pendingFile;
    return { id, name, mime, sizeBytes, durationSec, isPending: Boolean(pendingFile) };
  }, [id, record, pendingFile]);
}

/** Returns the file's URI if it is on this phone, and never downloads it. */
export function useLocalUri(id) {
  const { attachments, services } = useRuntime();
  const cachedPath = useStore(attachments.stores.cache, ({ entries }) => entries.get(id)?.path);
  const pendingPath = usePendingFile(id)?.path;
  const path = cachedPath ?? pendingPath;
  return path ? services.files.getUri(path) : null;
}

/**
 * Downloads the file while `enabled`, and again when the connection returns. Returns
 * `{ status: 'downloading' | 'ready' | 'offline' | 'failed', progress, uri, retry }`, with
 * `progress` from 0 to 1. A file that is on the phone is 'ready' even when not `enabled`.
 */
export function useAttachmentFile(id, { enabled = true } = {}) {
  const { attachments, sync } = useRuntime();
  const isKnown = Boolean(useAttachment(id));
  const uri = useLocalUri(id);
  const download = useStore(attachments.stores.downloads, (downloads) => downloads[id]);
  const isOnline = useSyncState((state) => state.isOnline);

  const retry = useCallback(() => {
    // A chat message can arrive before its attachment's record. `download` shows any failure.
    return isKnown ? attachments.fetchFile(id).catch(() => {}) : sync.run();
  }, [attachments, sync, id, isKnown]);

  useEffect(() => (enabled ? attachments.retainFile(id) : undefined), [attachments, id, enabled]);

  useEffect(() => {
    if (enabled && isKnown) retry();
  }, [enabled, isKnown, retry]);

  // Going offline turns a failure into an interruption, which resumes without the user.
  const retryIfFailed = useEffectEvent(() => enabled && download?.status === 'failed' && retry());
  useEffect(() => {
    if (!isOnline) retryIfFailed();
  }, [isOnline]);

  const isInterrupted = download?.status === 'offline';
  useEffect(() => {
    if (!enabled || !isInterrupted) return undefined;
    return sync.subscribeToCompletion(() => sync.store.getState().isOnline && retry());
  }, [enabled, isInterrupted, retry, sync]);

  if (uri) return { status: 'ready', progress: 1, uri, retry };
  const status = download?.status ?? (isOnline ? 'downloading' : 'offline');
  return { status, progress: download?.progress ?? 0, uri: null, retry };
}

/** Returns `shareAttachment(id)`, which downloads the file if needed and explains a failure. */
export function useShareAttachment() {
  const { t } = useTranslation();
  const { attachments } = useRuntime();

  return useCallback(
    (id) =>
      attachments.shareFile(id).catch((error) => {
        const isOffline = error instanceof NetworkError;
        showToast(isOffline ? t('attachments:share.offline') : t('attachments:share.failed'));
      }),
    [attachments, t],
  );
}

/** Returns the ids of the files that are queued for a contract and not yet uploaded. */
export function useQueuedFileIds(contractId) {
  return useStore(
    useRuntime().attachments.stores.pendingFiles,
    useShallow(({ items }) =>
      items.filter((item) => contractId && item.contractId === contractId).map(({ id }) => id),
    ),
  );
}
