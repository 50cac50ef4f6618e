import { createElement } from '../core/dom';
import { getColumnName } from './cellReferences';

// How many empty cells a long text may cover.
const MAX_SPILL_COUNT = 12;
const MAX_DRAWN_LENGTH = 300;

function createBox(className, role, text, { left = 0, top = 0, width, height }) {
  const style = { left: `${left}px`, top: `${top}px`, width: `${width}px`, height: `${height}px` };
  const element = createElement('div', { className, textContent: text }, style);
  element.setAttribute('role', role);
  return element;
}

/** Returns the index after the last column that the cell's text may cover. */
function findSpillEnd(sheet, rowIndex, columnIndex) {
  const limit = Math.min(columnIndex + MAX_SPILL_COUNT, sheet.columnCount);
  let endIndex = columnIndex + 1;
  while (endIndex < limit && !sheet.getCell(rowIndex, endIndex)) endIndex++;
  return endIndex;
}

function drawRow({ sheet, layout, columnRange, getCellClass }, rowIndex) {
  const { getLeft, rowHeight: height } = layout;
  const row = createBox('row', 'row', '', {
    top: layout.getTop(rowIndex),
    width: getLeft(sheet.columnCount),
    height,
  });

  const firstIndex = Math.max(columnRange.start - MAX_SPILL_COUNT, 0);
  for (let columnIndex = firstIndex; columnIndex < columnRange.end; columnIndex++) {
    const cell = sheet.getCell(rowIndex, columnIndex);
    if (!cell) continue;
    const left = getLeft(columnIndex);
    const width = getLeft(columnIndex + 1) - left;
    const text = cell.text.slice(0, MAX_DRAWN_LENGTH);
    const className = `cell ${getCellClass(rowIndex, columnIndex, cell)}`;
    const element = createBox(className, 'cell', text, { left, width, height });
    element.classList.toggle('is-bold', Boolean(cell.isBold));
    element.classList.toggle('is-italic', Boolean(cell.isItalic));
    element.style.textAlign = cell.alignment ?? (cell.isNumber ? 'right' : 'left');
    if (!cell.isNumber) {
      const maxWidth = getLeft(findSpillEnd(sheet, rowIndex, columnIndex)) - left;
      Object.assign(element.style, {
        width: '',
        minWidth: `${width}px`,
        maxWidth: `${maxWidth}px`,
      });
    }
    row.append(element);
  }
  return row;
}

function listIndexes({ start, end }) {
  return Array.from({ length: Math.max(end - start, 0) }, (_, index) => start + index);
}

/** Returns the elements of the cells and headers in `rowRange` and `columnRange`. */
export function drawCells(options) {
  const { sheet, layout, rowRange, columnRange } = options;
  const { getLeft, getTop, rowHeight, gutterWidth } = layout;
  const rowIndexes = listIndexes(rowRange);
  const columns = listIndexes(columnRange)
    .filter((index) => !sheet.hiddenColumns.has(index))
    .map((index) => ({ index, left: getLeft(index), width: getLeft(index + 1) - getLeft(index) }));
  const lineBox = { top: getTop(rowRange.start), height: rowIndexes.length * rowHeight };

  return {
    cells: [
      ...columns.map((column) => createBox('column-line', 'none', '', { ...column, ...lineBox })),
      ...rowIndexes.map((rowIndex) => drawRow(options, rowIndex)),
    ],
    columnHeaders: columns.map((column) =>
      createBox('header', 'none', getColumnName(column.index), { ...column, height: rowHeight }),
    ),
    rowHeaders: rowIndexes.map((rowIndex) =>
      createBox('header', 'none', sheet.getRowNumber(rowIndex), {
        top: getTop(rowIndex),
        width: gutterWidth,
        height: rowHeight,
      }),
    ),
  };
}
