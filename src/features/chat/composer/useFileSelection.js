import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/ToastHost';
import { PermissionDeniedError } from '../../../services/files/PermissionDeniedError';
import { useServices } from '../../../services/ServicesContext';
import { guessMime } from '../../attachments/fileTypes';
import { findFileProblem, getMessageKind, MAX_BYTES_BY_KIND } from './fileRules';
import { useOfferSettings } from './useOfferSettings';

const PHOTO_MAX_SIZE = 2048;
const BYTES_PER_MEGABYTE = 1_000_000;

function usePhotoPermission() {
  const { pickers, appState } = useServices();
  const [permission, setPermission] = useState('undetermined');

  useEffect(() => {
    const readPermission = () => pickers.getPhotoPermission().then(setPermission);
    readPermission();
    // It can change in Settings.
    return appState.subscribe((isActive) => isActive && readPermission());
  }, [pickers, appState]);

  async function requestPermission() {
    if (permission === 'granted') return true;
    const answer = await pickers.requestPhotoPermission();
    setPermission(answer);
    return answer === 'granted';
  }

  return [permission, requestPermission];
}

/** The files that were picked for the next send: checked, with their `kind`, and photos scaled. */
export function useFileSelection() {
  const { t } = useTranslation();
  const { pickers, images } = useServices();
  const offerSettings = useOfferSettings();
  const [photoPermission, requestPhotoPermission] = usePhotoPermission();
  const [files, setFiles] = useState([]);
  const [isPicking, setIsPicking] = useState(false);

  async function addFile(pickedFile) {
    const { name } = pickedFile;
    const mime = guessMime(pickedFile);
    const kind = getMessageKind(mime);
    let file = { ...pickedFile, mime, kind };
    try {
      if (kind === 'image') file = { ...(await images.scaleToJpeg(file, PHOTO_MAX_SIZE)), kind };
    } catch {
      return showToast(t('chat:composer.unreadable', { name }));
    }

    const problem = findFileProblem(file);
    const megabytes = MAX_BYTES_BY_KIND[kind] / BYTES_PER_MEGABYTE;
    if (problem) showToast(t(`chat:composer.${problem}`, { name, megabytes }));
    else setFiles((selectedFiles) => [...selectedFiles, file]);
  }

  async function addPickedFiles(pickFiles) {
    setIsPicking(true);
    try {
      // One at a time, since each decoded photo takes tens of megabytes.
      for (const pickedFile of await pickFiles()) await addFile(pickedFile);
    } catch (error) {
      if (error instanceof PermissionDeniedError) {
        offerSettings(t('chat:composer.cameraTitle'), t('chat:composer.cameraMessage'));
      } else {
        showToast(t('chat:composer.pickFailed'));
      }
    } finally {
      setIsPicking(false);
    }
  }

  return {
    files,
    isPicking,
    hasPhotoAccess: photoPermission !== 'denied',
    pickPhotos: () =>
      addPickedFiles(async () =>
        (await requestPhotoPermission())
          ? pickers.pickMedia({ multiple: true, includeVideos: true })
          : [],
      ),
    takePhoto: () => addPickedFiles(pickers.takePhoto),
    pickDocuments: () => addPickedFiles(() => pickers.pickDocuments({ multiple: true })),
    removeFile: (file) => setFiles((selected) => selected.filter((other) => other !== file)),
  };
}
