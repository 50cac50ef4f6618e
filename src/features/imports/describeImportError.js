import { isRequestError } from '../../api/errors';
import limits from '../../api/limits.json';
import { getErrorMessageKey } from '../../components/errorMessages';

const MEBIBYTE = 1024 * 1024;

const MESSAGE_KEYS_BY_CODE = {
  file_empty: 'imports:errors.empty',
  file_damaged: 'imports:errors.damaged',
  unsupported_format: 'imports:errors.unsupported',
  invalid_quotes: 'imports:errors.quotes',
  too_many_rows: 'imports:errors.tooManyRows',
  too_many_columns: 'imports:errors.tooManyColumns',
  workbook_too_large: 'imports:errors.workbookTooLarge',
  payload_too_large: 'imports:errors.tooLarge',
};

export const LIMIT_VALUES = {
  megabytes: limits.importMaxBytes / MEBIBYTE,
  workbookMegabytes: limits.importWorkbookMaxBytes / MEBIBYTE,
  rows: limits.importRowsMax,
  columns: limits.importColumnsMax,
  nameLength: limits.nameMaxLength,
  notesLength: limits.notesMaxLength,
};

/** Returns `{ message, canRetry }`. Sending a file that was refused again cannot help. */
export function describeImportError(error, t) {
  if (!isRequestError(error)) {
    return { message: t('imports:errors.unopenable'), canRetry: false };
  }
  // A proxy refuses a large body with no code.
  const fileErrorKey =
    MESSAGE_KEYS_BY_CODE[error.status === 413 ? 'payload_too_large' : error.code];
  if (!fileErrorKey) return { message: t(getErrorMessageKey(error)), canRetry: true };
  return { message: t(fileErrorKey, { ...LIMIT_VALUES, row: error.fields?.row }), canRetry: false };
}
