import { v4 as createUuid } from 'uuid';

import { createTransfers } from '../../src/services/files/createTransfers';
import { describeJpeg, getScaledSize, JPEG_QUALITY } from '../../src/services/files/scaledImages';
import { createFetchTransport } from '../fakes/createFetchTransport';
import { createPreviewFiles, fetchBlob } from './createPreviewFiles';
import { previewPickers } from './previewPickers';

async function scaleToJpeg(file, maxSize) {
  const bitmap = await createImageBitmap(await fetchBlob(file.uri));
  const size = getScaledSize(bitmap, maxSize);
  const canvas = new OffscreenCanvas(size.width, size.height);
  canvas.getContext('2d').drawImage(bitmap, 0, 0, size.width, size.height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return {
    uri: URL.createObjectURL(blob),
    ...describeJpeg(file.name),
    sizeBytes: blob.size,
    ...size,
  };
}

/** Downloads the file, which Playwright observes through its `download` event. */
async function shareFile({ uri, name }) {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

export function createPreviewFileServices() {
  const { readBlob, writeBlob, ...files } = createPreviewFiles();
  const transport = createFetchTransport({ fetch: window.fetch.bind(window), readBlob, writeBlob });

  return {
    files,
    transfers: createTransfers({ files, transport, createId: () => createUuid() }),
    pickers: previewPickers,
    images: { scaleToJpeg },
    sharing: { shareFile },
  };
}
