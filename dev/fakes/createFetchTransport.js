import { splitPath } from '../../src/services/files/filePaths';

/** The counterpart of `nativeTransport` for Node and the browser. It buffers each file. */
export function createFetchTransport({ fetch, readBlob, writeBlob }) {
  return {
    async upload({ url, headers, path, mime, fields, onBytes, signal }) {
      const blob = await readBlob(path);
      const body = new FormData();
      Object.entries(fields).forEach(([name, value]) => body.append(name, value));
      body.append('file', new Blob([blob], { type: mime }), splitPath(path).at(-1));

      onBytes(0, blob.size);
      const response = await fetch(url, { method: 'POST', headers, body, signal });
      onBytes(blob.size, blob.size);
      return { status: response.status, text: await response.text() };
    },

    async download({ url, headers, path, onBytes, signal }) {
      const response = await fetch(url, { headers, signal });
      if (response.ok) {
        onBytes(0, Number(response.headers.get('Content-Length')));
        const blob = await response.blob();
        await writeBlob(path, blob);
        onBytes(blob.size, blob.size);
      }
      return { status: response.status };
    },
  };
}
