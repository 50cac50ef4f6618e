import { randomUUID } from 'expo-crypto';

import { createTransfers } from './createTransfers';
import { deleteTemporaryFiles, files } from './files';
import { images } from './images';
import { nativeTransport } from './nativeTransport';
import { pickers } from './pickers';
import { sharing } from './sharing';

export function createFileServices() {
  try {
    deleteTemporaryFiles();
  } catch {
    // An undeletable file must not prevent the launch. The next launch tries again.
  }

  return {
    files,
    transfers: createTransfers({ files, transport: nativeTransport, createId: randomUUID }),
    pickers,
    images,
    sharing,
  };
}
