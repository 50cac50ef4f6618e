import { getFileCategory, guessMime } from '../attachments/fileTypes';

const OFFICE = 'application/vnd.openxmlformats-officedocument';

const FORMATS_BY_MIME = {
  'application/pdf': 'pdf',
  [`${OFFICE}.wordprocessingml.document`]: 'docx',
  [`${OFFICE}.spreadsheetml.sheet`]: 'xlsx',
  [`${OFFICE}.presentationml.presentation`]: 'pptx',
  'text/csv': 'csv',
  'application/json': 'text',
  'application/msword': 'legacyOffice',
  'application/vnd.ms-excel': 'legacyOffice',
  'application/vnd.ms-powerpoint': 'legacyOffice',
  // An SVG file is a document that can hold scripts and remote references.
  'image/svg+xml': 'unsupported',
};

// A damaged or encrypted Office file is detected as one of these. Opening it names the cause.
const GENERIC_MIMES = ['application/octet-stream', 'application/zip'];

/** The formats that the viewer's page renders. */
export const PAGE_FORMATS = ['pdf', 'docx', 'xlsx', 'pptx', 'csv', 'text'];

/** Returns one of `PAGE_FORMATS`, 'image', 'video', 'audio', 'legacyOffice' or 'unsupported'. */
export function getViewerFormat(attachment) {
  const mime = GENERIC_MIMES.includes(attachment.mime) ? guessMime(attachment) : attachment.mime;
  if (FORMATS_BY_MIME[mime]) return FORMATS_BY_MIME[mime];
  if (mime.startsWith('text/')) return 'text';

  const category = getFileCategory(mime);
  return ['image', 'video', 'audio'].includes(category) ? category : 'unsupported';
}
