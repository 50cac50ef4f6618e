import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { getPermissionState } from '../getPermissionState';
import { PermissionDeniedError } from './PermissionDeniedError';

function describeAsset({ uri, name, fileName, mimeType, width, height }) {
  const file = new File(uri);
  return {
    uri,
    name: (name || fileName || file.name).normalize('NFC'),
    mime: mimeType || file.type || 'application/octet-stream',
    // The size that a picker reports can be missing, or be that of the file before conversion.
    sizeBytes: file.size,
    ...(width > 0 && height > 0 && { width, height }),
  };
}

function describeResult({ canceled, assets }) {
  return canceled ? [] : assets.map(describeAsset);
}

/**
 * The system pickers. Each resolves to `[{ uri, name, mime, sizeBytes, width?, height? }]`, or to
 * `[]` when the user cancels. A picked file is deleted at the next launch: `files.copyFile` keeps it.
 *
 * A permission is 'granted', 'undetermined' (a request shows the system prompt) or 'denied' (only
 * Settings can change it).
 */
export const pickers = {
  /** `types` are MIME types, which may end in a wildcard. */
  async pickDocuments({ multiple = false, types = ['*/*'] } = {}) {
    return describeResult(
      await getDocumentAsync({ multiple, type: types, copyToCacheDirectory: true }),
    );
  },

  /** Opens the photo library. The system picker needs no permission. */
  async pickMedia({ multiple = false, includeVideos = false } = {}) {
    return describeResult(
      await ImagePicker.launchImageLibraryAsync({
        mediaTypes: includeVideos ? ['images', 'videos'] : ['images'],
        allowsMultipleSelection: multiple,
        orderedSelection: true,
        // Makes iOS convert HEIC to JPEG, which a teammate's Android phone can display.
        preferredAssetRepresentationMode:
          ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
        // Without it, a video that is stored only in iCloud fails to load.
        shouldDownloadFromNetwork: true,
      }),
    );
  },

  /** Asks for the camera permission first, and rejects with a PermissionDeniedError without it. */
  async takePhoto() {
    if ((await pickers.requestCameraPermission()) !== 'granted') {
      throw new PermissionDeniedError('camera');
    }
    return describeResult(await ImagePicker.launchCameraAsync({ mediaTypes: ['images'] }));
  },

  getPhotoPermission: () => ImagePicker.getMediaLibraryPermissionsAsync().then(getPermissionState),
  requestPhotoPermission: () =>
    ImagePicker.requestMediaLibraryPermissionsAsync().then(getPermissionState),
  getCameraPermission: () => ImagePicker.getCameraPermissionsAsync().then(getPermissionState),
  requestCameraPermission: () =>
    ImagePicker.requestCameraPermissionsAsync().then(getPermissionState),
};
