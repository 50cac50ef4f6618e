import limits from '../../../api/limits.json';
import { getFileCategory } from '../../attachments/fileTypes';

const OFFICE = 'application/vnd.openxmlformats-officedocument';

// Photos, audio and video are converted before they reach WhatsApp, so any format of them will do.
const DOCUMENT_MIMES = [
  'application/pdf',
  'text/plain',
  'application/msword',
  'application/vnd.ms-excel',
  'application/vnd.ms-powerpoint',
  `${OFFICE}.wordprocessingml.document`,
  `${OFFICE}.spreadsheetml.sheet`,
  `${OFFICE}.presentationml.presentation`,
];

export const MAX_BYTES_BY_KIND = {
  image: limits.whatsappImageMaxBytes,
  audio: limits.whatsappAudioMaxBytes,
  video: limits.messageVideoMaxBytes,
  document: limits.whatsappDocumentMaxBytes,
};

export function getMessageKind(mime) {
  const category = getFileCategory(mime);
  return category in MAX_BYTES_BY_KIND ? category : 'document';
}

/** Returns why WhatsApp would refuse the file, 'unsupported' or 'tooLarge', or else null. */
export function findFileProblem({ kind, mime, sizeBytes }) {
  if (kind === 'document' && !DOCUMENT_MIMES.includes(mime)) return 'unsupported';
  return sizeBytes > MAX_BYTES_BY_KIND[kind] ? 'tooLarge' : null;
}

/**
 * Returns one message for each of `files` (`{ kind, attachmentId }`). `text` is the caption of the
 * first file that takes one, or else a message of its own.
 */
export function buildMessageContents(text, files) {
  const fitsCaption = Array.from(text).length <= limits.messageCaptionMaxLength;
  const captionedFile = text && fitsCaption && files.find(({ kind }) => kind !== 'audio');
  const contents = files.map((file) => (file === captionedFile ? { ...file, text } : file));
  return text && !captionedFile ? [...contents, { kind: 'text', text }] : contents;
}
