import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { getParentPath, ROOT_NAMES, splitPath } from './filePaths';

// Where the pickers, the image manipulator, the recorder and iOS uploads leave their copies.
const LIBRARY_CACHE_DIRECTORIES = [
  'DocumentPicker',
  'ImagePicker',
  'ImageManipulator',
  'ExpoAudio',
  'Audio',
  'uploads',
];

function getUri(path) {
  const segments = splitPath(path);
  const baseDirectory = segments[0] === 'uploads' ? Paths.document : Paths.cache;
  // Paths.join leaves characters such as "[" unescaped, and Android's URI parser rejects them.
  const encodedPath = segments.map(encodeURIComponent).join('/');
  return `${Paths.join(baseDirectory, 'cartera')}/${encodedPath}`;
}

function createDirectory(path) {
  new Directory(getUri(path)).create({ intermediates: true, idempotent: true });
}

/** Returns the File at `path`, after creating its parent directories. */
export function prepareFile(path) {
  createDirectory(getParentPath(path));
  return new File(getUri(path));
}

function deleteUri(uri) {
  const { exists, isDirectory } = Paths.info(uri);
  if (exists) (isDirectory ? new Directory(uri) : new File(uri)).delete();
}

function describeFile(file, path) {
  return { path, sizeBytes: file.size, modifiedAt: file.lastModified };
}

function listDirectory(directory, path) {
  return directory.list().flatMap((entry) => {
    const entryPath = `${path}/${entry.name.normalize('NFC')}`;
    return entry instanceof File ? describeFile(entry, entryPath) : listDirectory(entry, entryPath);
  });
}

/** Deletes `temporary` and the copies that native libraries made. */
export function deleteTemporaryFiles() {
  deleteUri(getUri('temporary'));
  LIBRARY_CACHE_DIRECTORIES.forEach((name) => deleteUri(Paths.join(Paths.cache, name)));
}

/**
 * The app's own files, addressed by the relative paths of `filePaths.js`. Every write creates
 * the parent directories and replaces an existing file.
 */
export const files = {
  /** Returns the URI for an image, a player or a WebView. Valid until the app exits. */
  getUri,

  /** Copies the file at `sourceUri`, such as a picked one, to `path`. Never leaves a partial file. */
  async copyFile(sourceUri, path) {
    const temporaryPath = `temporary/${randomUUID()}`;
    try {
      await new File(sourceUri).copy(prepareFile(temporaryPath));
      await files.moveFile(temporaryPath, path);
    } finally {
      deleteUri(getUri(temporaryPath));
    }
  },

  async moveFile(sourcePath, destinationPath) {
    const source = new File(getUri(sourcePath));
    // iOS deletes the destination before it finds that the source is missing.
    if (!source.exists) throw new Error(`sourcePath "${sourcePath}" does not exist.`);
    await source.move(prepareFile(destinationPath), { overwrite: true });
  },

  /** Resolves to `{ path, sizeBytes, modifiedAt }` (epoch milliseconds), or null with no file. */
  async getFileInfo(path) {
    const file = new File(getUri(path));
    return file.exists ? describeFile(file, path) : null;
  },

  /** Resolves to the `getFileInfo` result of every file under `directoryPath`, at any depth. */
  async listFiles(directoryPath) {
    const directory = new Directory(getUri(directoryPath));
    return directory.exists ? listDirectory(directory, directoryPath) : [];
  },

  /** Deletes a file, or a directory with its content. Does nothing when `path` does not exist. */
  async deletePath(path) {
    deleteUri(getUri(path));
  },

  /** Writes `text` as UTF-8. */
  async writeText(path, text) {
    prepareFile(path).write(text);
  },

  /** Deletes every file of the account, for sign-out. */
  async eraseAll() {
    ROOT_NAMES.forEach((name) => deleteUri(getUri(name)));
    deleteTemporaryFiles();
  },
};
