import { randomUUID } from 'expo-crypto';
import { shareAsync } from 'expo-sharing';

import { sanitizeFileName } from './filePaths';
import { files } from './files';

export const sharing = {
  /** Opens the system share sheet for the local file at `uri`, under the file name `name`. */
  async shareFile({ uri, name, mime }) {
    // The copy stays until the next launch: on Android the target app may read it after this returns.
    const path = `temporary/${randomUUID()}/${sanitizeFileName(name)}`;
    await files.copyFile(uri, path);
    await shareAsync(files.getUri(path), { mimeType: mime, dialogTitle: name });
  },
};
