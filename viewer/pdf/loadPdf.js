import { getDocument, PasswordResponses, PDFWorker } from 'pdfjs-dist/legacy/build/pdf.mjs';

import { listenToHost, postToHost } from '../core/host';
import { readResource } from '../core/readResource';

// iOS refuses a canvas of more than 4096 x 4096 pixels, so larger scans are scaled down.
const MAX_IMAGE_CANVAS_BYTES = 4096 * 4096 * 4;

class EmbeddedCMapReader {
  async fetch({ name }) {
    return { cMapData: readResource(`cmaps/${name}.bcmap`), isCompressed: true };
  }
}

function defineEmbeddedFactory(directory) {
  return class {
    async fetch({ filename }) {
      return readResource(`${directory}/${filename}`);
    }
  };
}

function startWorker() {
  const script = new Blob([readResource('pdf.worker.js')], { type: 'text/javascript' });
  return new PDFWorker({ port: new Worker(URL.createObjectURL(script)) });
}

/** Resolves to the pdf.js document, after asking the app for a password if it needs one. */
export function loadPdf(bytes) {
  const task = getDocument({
    // The buffer is transferred to the worker, so the file is in memory once.
    data: bytes,
    worker: startWorker(),
    CMapReaderFactory: EmbeddedCMapReader,
    StandardFontDataFactory: defineEmbeddedFactory('standard_fonts'),
    WasmFactory: defineEmbeddedFactory('wasm'),
    useWorkerFetch: false,
    // Android has no Times, Helvetica or Courier.
    useSystemFonts: false,
    isEvalSupported: false,
    canvasMaxAreaInBytes: MAX_IMAGE_CANVAS_BYTES,
  });

  task.onPassword = (submitPassword, response) => {
    listenToHost('submitPassword', ({ password }) => submitPassword(password));
    postToHost({ type: 'password', isWrong: response === PasswordResponses.INCORRECT_PASSWORD });
  };
  return task.promise;
}
