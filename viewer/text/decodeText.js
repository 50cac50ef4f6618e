import { detect } from 'jschardet';

import { ViewerError } from '../core/ViewerError';

// The encodings that Excel and Notepad write in English and Spanish.
const DETECT_OPTIONS = {
  detectEncodings: ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'windows-1252'],
  minimumThreshold: 0,
};

/** Decodes strictly, since the detector reads only the start of a long file. */
export function decodeText(bytes) {
  // The detector writes 'utf-16-le' for 'utf-16le', and null for text with control characters.
  const encoding = detect(bytes, DETECT_OPTIONS).encoding?.replace('16-', '16') ?? 'utf-8';
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    throw new ViewerError('encoding', `bytes is not valid ${encoding}.`);
  }
}
