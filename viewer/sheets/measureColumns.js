import { clamp } from '../core/clamp';

const FONT_SIZE = 14;
const CELL_PADDING = 22;
const EMPTY_WIDTH = 40;
const MIN_WIDTH = 64;
const MAX_WIDTH = 220;
const SAMPLE_ROW_COUNT = 100;
const MAX_MEASURED_COLUMNS = 200;

/** The first rows, and as many again from the rest of the sheet. */
function listSampleRows(rowCount) {
  const length = Math.min(rowCount, SAMPLE_ROW_COUNT);
  const firstRows = Array.from({ length }, (_, index) => index);
  const spreadRows = firstRows.map((index) => Math.ceil(((index + 1) * rowCount) / length) - 1);
  return [...new Set([...firstRows, ...spreadRows])];
}

/** Returns the left edge of each column at zoom 1, then the right edge of the last. */
export function measureColumns(sheet) {
  const context = document.createElement('canvas').getContext('2d');
  const sampleRows = listSampleRows(sheet.rowCount);

  function measureCell(rowIndex, columnIndex) {
    const cell = sheet.getCell(rowIndex, columnIndex);
    if (!cell) return EMPTY_WIDTH;
    const canSpill = [1, 2].every(
      (step) =>
        columnIndex + step < sheet.columnCount && !sheet.getCell(rowIndex, columnIndex + step),
    );
    // A title spills into the empty cells after it, and need not widen its column.
    if (!cell.isNumber && canSpill) return MIN_WIDTH;
    context.font = `${cell.isBold ? 700 : 500} ${FONT_SIZE}px Manrope`;
    // Tabular digits are all as wide as the zero.
    const { width } = context.measureText(cell.text.slice(0, 60).replace(/\d/g, '0'));
    return clamp(Math.ceil(width) + CELL_PADDING, MIN_WIDTH, MAX_WIDTH);
  }

  function measureColumn(columnIndex) {
    if (sheet.hiddenColumns.has(columnIndex)) return 0;
    if (columnIndex >= MAX_MEASURED_COLUMNS) return 2 * MIN_WIDTH;
    return Math.max(EMPTY_WIDTH, ...sampleRows.map((row) => measureCell(row, columnIndex)));
  }

  const edges = [0];
  for (let index = 0; index < sheet.columnCount; index++) {
    edges.push(edges[index] + measureColumn(index));
  }
  return edges;
}
