import { File, UploadType } from 'expo-file-system';

import { files, prepareFile } from './files';

// The library reports an HTTP error only in its message: "status 404" on iOS, "status: 404" on Android.
const STATUS_PATTERN = /response has status:? (\d{3})/;

/** The HTTP layer of `createTransfers`. It resolves for any status, and rejects with no response. */
export const nativeTransport = {
  async upload({ url, headers, path, mime, fields, onBytes, signal }) {
    const { status, body } = await new File(files.getUri(path)).upload(url, {
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      mimeType: mime,
      parameters: fields,
      headers,
      // An iOS background session waits up to seven days for a connection instead of failing.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) => onBytes(bytesSent, totalBytes),
      signal,
    });
    return { status, text: body };
  },

  async download({ url, headers, path, onBytes, signal }) {
    try {
      // Not a DownloadTask: on Android its promise may never settle after a cancellation.
      await File.downloadFileAsync(url, prepareFile(path), {
        headers,
        onProgress: ({ bytesWritten, totalBytes }) => onBytes(bytesWritten, totalBytes),
        signal,
      });
      return { status: 200 };
    } catch (error) {
      const match = STATUS_PATTERN.exec(error.message);
      if (!match) throw error;
      return { status: Number(match[1]) };
    }
  },
};
