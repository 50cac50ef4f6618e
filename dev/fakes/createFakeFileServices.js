import { randomUUID } from 'node:crypto';
import { join } from 'node:path';

import { createTransfers } from '../../src/services/files/createTransfers';
import { describeJpeg, getScaledSize } from '../../src/services/files/scaledImages';
import { createFakeFiles } from './createFakeFiles';
import { createFakePickers } from './createFakePickers';
import { createFetchTransport } from './createFetchTransport';

/**
 * File services on real files and real HTTP. Transfers go through `fetch`, so they fail while the
 * fake connectivity is offline. The test environment deletes `TEST_FILE_DIRECTORY`.
 */
export function createFakeFileServices({ fetch }) {
  const files = createFakeFiles(join(process.env.TEST_FILE_DIRECTORY, randomUUID()));
  const transport = createFetchTransport({
    fetch,
    readBlob: async (path) => new Blob([await files.readContent(files.getUri(path))]),
    writeBlob: async (path, blob) =>
      files.writeContent(path, Buffer.from(await blob.arrayBuffer())),
  });

  // Keeps the bytes, and reports the dimensions that the real adapter would produce.
  async function scaleToJpeg(file, maxSize) {
    const path = `temporary/${randomUUID()}`;
    await files.copyFile(file.uri, path);
    return {
      ...file,
      ...describeJpeg(file.name),
      ...getScaledSize({ width: maxSize, height: maxSize, ...file }, maxSize),
      uri: files.getUri(path),
    };
  }

  return {
    files,
    transfers: createTransfers({ files, transport, createId: randomUUID }),
    pickers: createFakePickers(files),
    images: { scaleToJpeg: jest.fn(scaleToJpeg) },
    sharing: { shareFile: jest.fn(async () => {}) },
  };
}
