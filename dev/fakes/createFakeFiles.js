import fs from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { ROOT_NAMES, splitPath } from '../../src/services/files/filePaths';

/** The `files` service on real files under `rootDirectory`, plus methods for tests. */
export function createFakeFiles(rootDirectory) {
  const resolvePath = (path) => join(rootDirectory, ...splitPath(path));

  async function prepareFile(path) {
    await fs.mkdir(dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  async function getStats(path) {
    try {
      return await fs.stat(resolvePath(path));
    } catch (error) {
      if (error.code === 'ENOENT') return null;
      throw error;
    }
  }

  const files = {
    getUri: (path) => pathToFileURL(resolvePath(path)).href,

    async copyFile(sourceUri, path) {
      await fs.copyFile(fileURLToPath(sourceUri), await prepareFile(path));
    },

    async moveFile(sourcePath, destinationPath) {
      await fs.rename(resolvePath(sourcePath), await prepareFile(destinationPath));
    },

    async getFileInfo(path) {
      const stats = await getStats(path);
      return stats?.isFile() ? { path, sizeBytes: stats.size, modifiedAt: stats.mtimeMs } : null;
    },

    async listFiles(directoryPath) {
      if (!(await getStats(directoryPath))) return [];
      const names = await fs.readdir(resolvePath(directoryPath), { recursive: true });
      const infos = names.map((name) => files.getFileInfo(`${directoryPath}/${name}`));
      return (await Promise.all(infos)).filter(Boolean);
    },

    async deletePath(path) {
      await fs.rm(resolvePath(path), { recursive: true, force: true });
    },

    writeText: (path, text) => files.writeContent(path, text),

    async eraseAll() {
      await Promise.all(ROOT_NAMES.map(files.deletePath));
    },

    /** For tests: writes a string or a Buffer. */
    async writeContent(path, content) {
      await fs.writeFile(await prepareFile(path), content);
    },

    /** For tests: resolves to the Buffer at `uri`. */
    readContent: (uri) => fs.readFile(fileURLToPath(uri)),
  };
  return files;
}
