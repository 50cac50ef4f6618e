// File systems allow 255 bytes; the rest is room for Unicode decomposition on iOS.
const MAX_FILE_NAME_BYTES = 200;

/**
 * The first segment of every stored path. Store such paths, never URIs: iOS moves the app's
 * container on each update.
 *
 * - `uploads`: kept until it is deleted, for files that exist nowhere else yet.
 * - `cache`: the system may delete it when storage is low.
 * - `temporary`: deleted at each launch.
 */
export const ROOT_NAMES = ['uploads', 'cache', 'temporary'];

/** Splits a path such as 'uploads/<id>/plan.pdf'. Throws if it could leave its root directory. */
export function splitPath(path) {
  const segments = path.split('/');
  if (!ROOT_NAMES.includes(segments[0]) || segments.some((segment) => /^\.{0,2}$/.test(segment))) {
    throw new Error(`path must stay inside one of ${ROOT_NAMES.join(', ')}; got "${path}".`);
  }
  return segments;
}

export function getParentPath(path) {
  return splitPath(path).slice(0, -1).join('/');
}

/** Splits 'plan.v2.pdf' into `{ stem: 'plan.v2', extension: '.pdf' }`. */
export function splitExtension(name) {
  const [, stem, extension = ''] = name.match(/^([^]*?)(\.\w{1,10})?$/);
  return { stem, extension };
}

function truncateToByteCount(text, maxByteCount) {
  const encoder = new TextEncoder();
  const characters = Array.from(text).slice(0, maxByteCount);
  while (encoder.encode(characters.join('')).length > maxByteCount) characters.pop();
  return characters.join('');
}

/** Turns a name from a user or the server into one path segment, changing as little as possible. */
export function sanitizeFileName(name) {
  const { stem, extension } = splitExtension(
    name
      .normalize('NFC')
      // The iOS upload task writes the name into a quoted header without escaping it.
      .replaceAll('"', "'")
      .replace(/[/\\\p{Cc}\p{Cs}]/gu, '_')
      .trim(),
  );
  const safeStem = /^\.*$/.test(stem) ? 'file' : stem;
  return truncateToByteCount(safeStem, MAX_FILE_NAME_BYTES - extension.length) + extension;
}
