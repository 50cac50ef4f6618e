import { ApiError, NetworkError } from '../../api/errors';
import { getParentPath, sanitizeFileName } from './filePaths';

function isSuccessStatus(status) {
  return status >= 200 && status < 300;
}

// A proxy answers with HTML, and a 204 with nothing.
function parseJsonBody(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function buildApiError(status, body) {
  return new ApiError({ ...body, status });
}

function buildProgressListener(onProgress, expectedBytes = 0) {
  // totalBytes is -1 when the response has no Content-Length.
  return (transferredBytes, totalBytes) => {
    const sizeBytes = totalBytes > 0 ? totalBytes : expectedBytes;
    if (sizeBytes > 0) onProgress?.(Math.min(transferredBytes / sizeBytes, 1));
  };
}

async function runRequest(sendRequest, signal) {
  try {
    if (!signal?.aborted) return await sendRequest();
  } catch (error) {
    if (!signal?.aborted)
      throw new NetworkError('The transfer got no complete response', { cause: error });
  }
  throw Object.assign(new Error('The transfer was aborted by its signal.'), { name: 'AbortError' });
}

/**
 * Streams files to and from the server through `transport` (see `nativeTransport.js`).
 *
 * `onProgress` receives a fraction from 0 to 1. Both methods reject with an ApiError for an HTTP
 * error status, with a NetworkError when no complete response arrives, and with an error named
 * 'AbortError' when `signal` aborts.
 */
export function createTransfers({ files, transport, createId }) {
  return {
    /**
     * Posts the file at `uri` as the multipart part `file`, after the string values of `fields`.
     * Resolves to `{ status, body }`, with `body` parsed from JSON.
     */
    async uploadFile({ url, headers = {}, uri, name, mime, fields = {}, onProgress, signal }) {
      // Both native tasks send the name that the file has on disk, and take no other.
      const path = `temporary/${createId()}/${sanitizeFileName(name)}`;
      const onBytes = buildProgressListener(onProgress);
      try {
        await files.copyFile(uri, path);
        const { status, text } = await runRequest(
          () => transport.upload({ url, headers, path, mime, fields, onBytes, signal }),
          signal,
        );
        const body = parseJsonBody(text);
        if (!isSuccessStatus(status)) throw buildApiError(status, body);
        return { status, body };
      } finally {
        await files.deletePath(getParentPath(path));
      }
    },

    /**
     * Saves `url` at `path`, which changes only once the whole file has arrived. `expectedBytes`
     * gives progress to a response with no Content-Length.
     */
    async downloadFile({ url, headers = {}, path, expectedBytes, onProgress, signal }) {
      const temporaryPath = `temporary/${createId()}`;
      const onBytes = buildProgressListener(onProgress, expectedBytes);
      try {
        const { status } = await runRequest(
          () => transport.download({ url, headers, path: temporaryPath, onBytes, signal }),
          signal,
        );
        if (!isSuccessStatus(status)) throw buildApiError(status, null);
        await files.moveFile(temporaryPath, path);
      } finally {
        await files.deletePath(temporaryPath);
      }
    },
  };
}
