import { randomUUID } from 'node:crypto';
import { join } from 'node:path';

import { createAttachmentManager } from '../../src/features/attachments/createAttachmentManager';
import { createTransfers } from '../../src/services/files/createTransfers';
import { createSyncRuntime } from '../../src/sync/createSyncRuntime';
import { createFakeFiles } from '../fakes/createFakeFiles';
import { createFetchTransport } from '../fakes/createFetchTransport';
import { createTestPhone } from './createTestPhone';

/**
 * A `createTestPhone` with `attachments`, whose files live under `directory` and outlast `restart`.
 * `phone.transferFetch` is a Jest mock that every upload and download goes through.
 */
export async function createFilePhone(directory, options) {
  const files = createFakeFiles(join(directory, randomUUID()));
  const transferFetch = jest.fn(fetch);
  const transport = createFetchTransport({
    fetch: transferFetch,
    readBlob: async (path) => new Blob([await files.readContent(files.getUri(path))]),
    writeBlob: async (path, blob) =>
      files.writeContent(path, Buffer.from(await blob.arrayBuffer())),
  });
  const transfers = createTransfers({ files, transport, createId: randomUUID });

  function createRuntime(services) {
    const core = createSyncRuntime({ ...services, files, transfers });
    const attachments = createAttachmentManager(core);
    return {
      ...core,
      attachments,
      load: () => core.load().then(attachments.load).then(attachments.start),
      stop: attachments.stop,
    };
  }

  async function pickFile(fields) {
    const { content = 'content', name = 'notes.txt', ...others } = fields ?? {};
    const path = `temporary/${randomUUID()}`;
    await files.writeContent(path, content);
    return { uri: files.getUri(path), name, sizeBytes: content.length, ...others };
  }

  const phone = await createTestPhone({ ...options, createRuntime });
  return Object.assign(phone, {
    files,
    transferFetch,
    importFile: async (fields, flags) =>
      phone.attachments.importFile(await pickFile(fields), flags),
    readText: async (uri) => String(await files.readContent(uri)),
  });
}
