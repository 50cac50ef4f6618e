import { useToday } from '../../settings/hooks';
import { useTeam } from '../../sync/hooks';
import { useRuntime } from '../../sync/RuntimeContext';
import { useSharedDownload } from './useSharedDownload';

/** The archive streams with no Content-Length. Its files make up nearly all of a large one. */
function sumAttachmentBytes(records) {
  let byteCount = 0;
  records.getTable('attachments').forEach(({ sizeBytes }) => (byteCount += sizeBytes));
  return byteCount;
}

/**
 * `exportTeam()` shares the whole team as a ZIP archive, and resolves to whether it succeeded.
 * `progress` is a fraction from 0 to 1, or null while it is unknown.
 */
export function useExportTeam() {
  const { records } = useRuntime();
  const team = useTeam();
  const today = useToday();
  const { shareDownload, isPending, progress } = useSharedDownload();

  function exportTeam() {
    return shareDownload({
      path: '/exports/team',
      name: `${team?.name ?? 'Cartera'} ${today}.zip`,
      mime: 'application/zip',
      expectedBytes: sumAttachmentBytes(records),
    });
  }

  return { exportTeam, isExporting: isPending, progress };
}
