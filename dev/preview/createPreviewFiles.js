import { clear, createStore, delMany, entries, set } from 'idb-keyval';

import { splitPath } from '../../src/services/files/filePaths';

export async function fetchBlob(uri) {
  return (await fetch(uri)).blob();
}

/** The `files` service on blobs in IndexedDB, plus `readBlob` and `writeBlob`. */
export function createPreviewFiles() {
  const store = createStore('cartera-files', 'files');
  // `getUri` is synchronous, so every file keeps an object URL in memory.
  const filesByPath = new Map();

  function indexFile(path, file) {
    filesByPath.set(path, { ...file, uri: URL.createObjectURL(file.blob) });
  }

  const indexLoaded = entries(store).then((storedFiles) =>
    storedFiles.forEach(([path, file]) => indexFile(path, file)),
  );

  async function listPaths(rootPath) {
    splitPath(rootPath);
    await indexLoaded;
    return [...filesByPath.keys()].filter((path) => `${path}/`.startsWith(`${rootPath}/`));
  }

  const files = {
    async readBlob(path) {
      await indexLoaded;
      if (!filesByPath.has(path)) throw new Error(`path "${path}" does not exist.`);
      return filesByPath.get(path).blob;
    },

    async writeBlob(path, blob) {
      const [rootName] = splitPath(path);
      await indexLoaded;
      const file = { blob, modifiedAt: Date.now() };
      if (rootName !== 'temporary') await set(path, file, store);
      indexFile(path, file);
    },

    // As on a phone, a missing file has a URI that fails to load.
    getUri: (path) => filesByPath.get(path)?.uri ?? `blob:${window.location.origin}/missing`,
    copyFile: async (sourceUri, path) => files.writeBlob(path, await fetchBlob(sourceUri)),
    writeText: (path, text) => files.writeBlob(path, new Blob([text])),

    async moveFile(sourcePath, destinationPath) {
      await files.writeBlob(destinationPath, await files.readBlob(sourcePath));
      await files.deletePath(sourcePath);
    },

    async getFileInfo(path) {
      await indexLoaded;
      const file = filesByPath.get(path);
      return file ? { path, sizeBytes: file.blob.size, modifiedAt: file.modifiedAt } : null;
    },

    async listFiles(directoryPath) {
      return Promise.all((await listPaths(directoryPath)).map(files.getFileInfo));
    },

    async deletePath(rootPath) {
      const paths = await listPaths(rootPath);
      paths.forEach((path) => {
        URL.revokeObjectURL(filesByPath.get(path).uri);
        filesByPath.delete(path);
      });
      await delMany(paths, store);
    },

    async eraseAll() {
      await indexLoaded;
      filesByPath.forEach(({ uri }) => URL.revokeObjectURL(uri));
      filesByPath.clear();
      await clear(store);
    },
  };
  return files;
}
