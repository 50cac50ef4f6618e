import { ViewerError } from './ViewerError';

const MEBIBYTE = 1024 * 1024;

export const limits = {
  textBytes: 5 * MEBIBYTE,
  csvBytes: 30 * MEBIBYTE,
  archiveEntryCount: 10_000,
  // How far the content of an archive may exceed the size of its file.
  documentExpansionBytes: 64 * MEBIBYTE,
  workbookExpansionBytes: 128 * MEBIBYTE,
  // A DOCX file is laid out whole, in a time that grows with its XML.
  docxXmlBytes: 6 * MEBIBYTE,
  rowCount: 1_048_576,
  columnCount: 16_384,
  pageCount: 10_000,
};

export function assertWithinLimit(value, limitName) {
  if (value > limits[limitName]) {
    throw new ViewerError('tooLarge', `${value} exceeds limits.${limitName}.`);
  }
}
