import JSZip from 'jszip';

import { assertWithinLimit } from '../core/limits';
import { ViewerError } from '../core/ViewerError';

// Office stores a password-protected document in an OLE container, not in a ZIP archive.
const OLE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

function streamEntry(entry, onChunk) {
  return new Promise((resolve, reject) => {
    const stream = entry.internalStream('uint8array');
    stream.on('data', (chunk) => {
      try {
        onChunk(chunk);
      } catch (error) {
        stream.pause();
        reject(error);
      }
    });
    stream.on('error', reject).on('end', resolve).resume();
  });
}

/**
 * Inflates every entry, passing each chunk to `onChunk(name, chunk)`, and stops as soon as the
 * content exceeds the file's size by `limits[limitName]`. It counts the real output, because the
 * sizes that an archive declares can be false.
 */
export async function inflateArchive(bytes, limitName, onChunk) {
  if (OLE_SIGNATURE.every((byte, index) => bytes[index] === byte)) {
    throw new ViewerError('encrypted', 'The file is an OLE container.');
  }
  const entries = Object.values((await JSZip.loadAsync(bytes)).files);
  assertWithinLimit(entries.length, 'archiveEntryCount');

  let expansion = -bytes.length;
  for (const entry of entries.filter(({ dir }) => !dir)) {
    await streamEntry(entry, (chunk) => {
      expansion += chunk.length;
      assertWithinLimit(expansion, limitName);
      onChunk?.(entry.name, chunk);
    });
  }
}
