import { splitExtension } from '../../services/files/filePaths';

const OFFICE = 'application/vnd.openxmlformats-officedocument';

// The first extension of each type is the one that its cached files get.
const FILE_TYPES = [
  ['application/pdf', 'pdf', ['.pdf']],
  [`${OFFICE}.wordprocessingml.document`, 'document', ['.docx']],
  [`${OFFICE}.spreadsheetml.sheet`, 'spreadsheet', ['.xlsx']],
  [`${OFFICE}.presentationml.presentation`, 'presentation', ['.pptx']],
  ['application/msword', 'document', ['.doc']],
  ['application/vnd.ms-excel', 'spreadsheet', ['.xls']],
  ['application/vnd.ms-powerpoint', 'presentation', ['.ppt', '.pps']],
  ['application/vnd.oasis.opendocument.text', 'document', ['.odt']],
  ['application/vnd.oasis.opendocument.spreadsheet', 'spreadsheet', ['.ods']],
  ['application/vnd.oasis.opendocument.presentation', 'presentation', ['.odp']],
  ['application/rtf', 'document', ['.rtf']],
  ['application/zip', 'archive', ['.zip']],
  ['text/csv', 'spreadsheet', ['.csv', '.tsv']],
  ['text/plain', 'document', ['.txt', '.md', '.log']],
  ['image/jpeg', 'image', ['.jpg', '.jpeg']],
  ['image/png', 'image', ['.png']],
  ['image/gif', 'image', ['.gif']],
  ['image/webp', 'image', ['.webp']],
  ['image/heic', 'image', ['.heic']],
  ['video/mp4', 'video', ['.mp4', '.m4v']],
  ['video/quicktime', 'video', ['.mov']],
  ['video/3gpp', 'video', ['.3gp']],
  ['audio/mp4', 'audio', ['.m4a']],
  ['audio/mpeg', 'audio', ['.mp3']],
  ['audio/aac', 'audio', ['.aac']],
  ['audio/ogg', 'audio', ['.ogg', '.opus']],
  ['audio/wav', 'audio', ['.wav']],
].map(([mime, category, extensions]) => ({ mime, category, extensions }));

const MEDIA_CATEGORIES = ['image', 'video', 'audio'];

const findType = (mime) => FILE_TYPES.find((type) => type.mime === mime);
const getNameExtension = (name) => splitExtension(name).extension.toLowerCase();

/** Returns 'pdf', 'document', 'spreadsheet', 'presentation', 'archive', a media kind, or 'other'. */
export function getFileCategory(mime = '') {
  const mediaCategory = MEDIA_CATEGORIES.find((category) => mime.startsWith(`${category}/`));
  return findType(mime)?.category ?? mediaCategory ?? 'other';
}

/** The type of a picked file until the server detects it. Pickers often report a generic one. */
export function guessMime({ name, mime }) {
  const extension = getNameExtension(name);
  const type = FILE_TYPES.find(({ extensions }) => extensions.includes(extension));
  return type?.mime ?? mime ?? 'application/octet-stream';
}

/** Returns the id in a path that ends with the result of `getStoredFileName`. */
export const getStoredFileId = (path) => splitExtension(path.split('/').at(-1)).stem;

/** iOS players and previews choose their decoder by extension, so it follows the content. */
export function getStoredFileName({ id, name, mime }) {
  return id + (findType(mime)?.extensions[0] ?? getNameExtension(name));
}
