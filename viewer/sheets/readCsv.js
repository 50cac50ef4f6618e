import Papa from 'papaparse';

import { assertWithinLimit } from '../core/limits';

// In order of preference. A comma comes last, since it is also a decimal separator.
const SEPARATORS = ['\t', ';', '|', ','];
const SEPARATOR_DIRECTIVE = /^sep=(.)\r?\n/i;
const SAMPLE_LENGTH = 64_000;
const SAMPLE_ROW_COUNT = 50;
const NUMBER_PATTERN = /^[-(]?[$€£]?\s?\d[\d.,\s]*[$€£%)]?$/;

/** Counts the sample's rows that have its most common number of columns, above one. */
function scoreSeparator(sample, delimiter) {
  const { data } = Papa.parse(sample, { delimiter, preview: SAMPLE_ROW_COUNT });
  const rowCounts = new Map();
  for (const { length } of data.filter((row) => row.length > 1)) {
    rowCounts.set(length, (rowCounts.get(length) ?? 0) + 1);
  }
  return Math.max(0, ...rowCounts.values());
}

// Papa Parse's own guess is misled by a title row and by decimal commas.
function chooseSeparator(text) {
  const scores = SEPARATORS.map((value) => scoreSeparator(text.slice(0, SAMPLE_LENGTH), value));
  return SEPARATORS[scores.indexOf(Math.max(...scores))];
}

/** Returns a sheet (see createGrid.js) that shows each value as it is written. */
export function readCsv(fileText) {
  const [directive = '', declaredSeparator] = fileText.match(SEPARATOR_DIRECTIVE) ?? [];
  const text = fileText.slice(directive.length).trimEnd();
  const { data: rows } = Papa.parse(text, {
    delimiter: declaredSeparator ?? chooseSeparator(text),
  });
  const columnCount = rows.reduce((count, row) => Math.max(count, row.length), 0);
  assertWithinLimit(rows.length, 'rowCount');
  assertWithinLimit(columnCount, 'columnCount');

  return {
    rowCount: rows.length,
    columnCount,
    hiddenColumns: new Set(),
    getRowNumber: (rowIndex) => rowIndex + 1,
    getCellCount: (rowIndex) => rows[rowIndex].length,
    getCell(rowIndex, columnIndex) {
      const value = rows[rowIndex][columnIndex];
      if (!value) return null;
      return { text: value, isNumber: value.length < 30 && NUMBER_PATTERN.test(value) };
    },
  };
}
