const ENCODINGS_BY_BYTE_ORDER_MARK = { '255,254': 'utf-16le', '254,255': 'utf-16be' };

/** Decodes the encodings that Excel and Notepad write in English and Spanish. */
export function decodeText(bytes) {
  const encoding = ENCODINGS_BY_BYTE_ORDER_MARK[bytes.subarray(0, 2).join()] ?? 'utf-8';
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    // Excel's plain "CSV" format.
    return new TextDecoder('windows-1252').decode(bytes);
  }
}
