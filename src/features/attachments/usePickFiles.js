import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import limits from '../../api/limits.json';
import { useDialogs } from '../../components/DialogProvider';
import { showToast } from '../../components/ToastHost';
import { splitExtension } from '../../services/files/filePaths';
import { PermissionDeniedError } from '../../services/files/PermissionDeniedError';
import { useFormatters, useToday } from '../../settings/hooks';
import { useRuntime } from '../../sync/RuntimeContext';
import { FileTooLargeError } from './FileTooLargeError';

/**
 * Returns `{ pickFiles, isImporting }`. `pickFiles()` asks for a source, imports up to `maxCount`
 * files as drafts, awaits `onImport(id)` for each, and explains the files that it left out.
 */
export function usePickFiles({ maxCount, onImport }) {
  const { t } = useTranslation();
  const { attachments, services } = useRuntime();
  const { chooseOption } = useDialogs();
  const { formatFileSize } = useFormatters();
  const today = useToday();
  const [isImporting, setIsImporting] = useState(false);

  // The camera names its files with a random id.
  async function takeNamedPhoto() {
    const stem = t('attachments:photoName', { date: today });
    const photos = await services.pickers.takePhoto();
    return photos.map((photo) => ({ ...photo, name: stem + splitExtension(photo.name).extension }));
  }

  const sources = [
    {
      icon: FolderOpen,
      label: t('attachments:sources.files'),
      value: () => services.pickers.pickDocuments({ multiple: true }),
    },
    {
      icon: Images,
      label: t('attachments:sources.library'),
      value: () => services.pickers.pickMedia({ multiple: true, includeVideos: true }),
    },
    { icon: Camera, label: t('attachments:sources.camera'), value: takeNamedPhoto },
  ];

  async function openPicker() {
    const pickFromSource = await chooseOption({ title: t('attachments:add'), options: sources });
    try {
      return (await pickFromSource?.()) ?? [];
    } catch (error) {
      if (error instanceof PermissionDeniedError) {
        const label = t('common:actions.openSettings');
        const onPress = services.linking.openSettings;
        showToast(t('attachments:errors.cameraDenied'), { label, onPress });
      } else {
        showToast(t('attachments:errors.pickFailed'));
      }
      return [];
    }
  }

  /** Resolves to the messages that explain the files left out. */
  async function importFiles(pickedFiles) {
    const messages = new Set();
    const oversizedNames = [];
    let importedCount = 0;
    for (const file of pickedFiles) {
      if (importedCount === maxCount) {
        messages.add(t('attachments:errors.tooMany'));
        break;
      }
      try {
        await onImport(await attachments.importFile(file, { isDraft: true }));
        importedCount += 1;
      } catch (error) {
        if (error instanceof FileTooLargeError) oversizedNames.push(file.name);
        else messages.add(t('common:errors.storage'));
      }
    }
    if (oversizedNames.length > 0) {
      const maxSize = formatFileSize(limits.attachmentMaxBytes);
      const [name] = oversizedNames;
      messages.add(
        t('attachments:errors.tooLarge', { count: oversizedNames.length, name, maxSize }),
      );
    }
    return [...messages];
  }

  async function pickFiles() {
    if (maxCount <= 0) {
      showToast(t('attachments:errors.tooMany'));
      return;
    }
    const pickedFiles = await openPicker();
    setIsImporting(true);
    const messages = await importFiles(pickedFiles);
    setIsImporting(false);
    if (messages.length > 0) showToast(messages.join(' '));
  }

  return { pickFiles, isImporting };
}
