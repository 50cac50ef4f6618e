import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useFormatters } from '../../settings/hooks';
import { useSyncState } from '../../sync/hooks';
import { useRuntime } from '../../sync/RuntimeContext';
import { isTransientError } from './createContractUploads';
import { useLocalUri, usePendingFile } from './hooks';

/**
 * Describes where `attachment` stands, for its row: `{ text, percent?, hasFailed?, canRetry? }`.
 * `percent` is set while the file uploads or downloads.
 */
export function useTransferSummary({ id, sizeBytes, durationSec }) {
  const { t } = useTranslation();
  const { formatDuration, formatFileSize, formatPercent } = useFormatters();
  const { stores } = useRuntime().attachments;
  const upload = useStore(stores.uploads, (uploads) => uploads[id]);
  const download = useStore(stores.downloads, (downloads) => downloads[id]);
  const pendingFile = usePendingFile(id);
  const isOnPhone = Boolean(useLocalUri(id));
  const isOnline = useSyncState((state) => state.isOnline);

  function describeProgress(key, { progress }) {
    const percent = Math.round(progress * 100);
    return { text: t(key, { percent: formatPercent(percent) }), percent };
  }

  function describeFile(note) {
    const parts = [durationSec && formatDuration(durationSec), formatFileSize(sizeBytes), note];
    return { text: parts.filter(Boolean).join(' · ') };
  }

  if (upload?.status === 'uploading') {
    return describeProgress('attachments:status.uploading', upload);
  }
  if (download?.status === 'downloading' && !isOnPhone) {
    return describeProgress('attachments:status.downloading', download);
  }
  if (!pendingFile) return describeFile(isOnPhone && t('attachments:status.availableOffline'));
  if (pendingFile.isDraft) return describeFile(t('attachments:status.draft'));
  if (upload?.error && !isTransientError(upload.error)) {
    const isServerFull = upload.error.code === 'storage_full';
    const text = isServerFull ? t('attachments:status.serverFull') : t('attachments:status.failed');
    return { text, hasFailed: true, canRetry: true };
  }
  if (!isOnline) return { text: t('attachments:status.waitingForConnection') };
  if (upload?.error) return { text: t('attachments:status.interrupted'), canRetry: true };
  return describeFile(t('attachments:status.queued'));
}
