import { assertWithinLimit, limits } from '../core/limits';
import { getColumnIndex } from './cellReferences';
import { isTrue, parseXml } from './parseXml';

/** Office writes a control character in a string as _x000D_. */
function unescapeText(text) {
  return text.replace(/_x([\dA-F]{4})_/g, (_, code) => String.fromCharCode(parseInt(code, 16)));
}

/** Collects the text of "v" and "t" elements, without phonetic hints. */
function createTextCollector() {
  let text = '';
  let isInValue = false;
  let isInHint = false;

  return {
    setTagState(name, isOpen) {
      if (name === 'v' || name === 't') isInValue = isOpen;
      else if (name === 'rPh') isInHint = isOpen;
    },
    addText(part) {
      if (isInValue && !isInHint) text += part;
    },
    takeText() {
      const collectedText = text;
      text = '';
      return collectedText;
    },
  };
}

export function readSharedStrings(xml) {
  const strings = [];
  const collector = createTextCollector();
  parseXml(xml, {
    onOpen: (name) => collector.setTagState(name, true),
    onText: collector.addText,
    onClose(name) {
      if (name === 'si') strings.push(unescapeText(collector.takeText()));
      else collector.setTagState(name, false);
    },
  });
  return strings;
}

function convertValue(text, type, sharedStrings) {
  if (type === undefined || type === 'n') return Number(text);
  if (type === 's') return sharedStrings[Number(text)] ?? '';
  if (type === 'b') return isTrue(text) ? 'TRUE' : 'FALSE';
  return unescapeText(text);
}

function readCells(xml, sharedStrings) {
  const rows = [];
  const hiddenRows = new Set();
  const hiddenColumns = new Set();
  const collector = createTextCollector();
  let [rowIndex, columnIndex, columnCount] = [-1, -1, 0];
  let cell = null;

  function openTag(name, getAttributes) {
    if (name === 'c') {
      cell = getAttributes();
      columnIndex = cell.r ? getColumnIndex(cell.r) : columnIndex + 1;
    } else if (name === 'row') {
      const { r, hidden } = getAttributes();
      [rowIndex, columnIndex] = [r ? Number(r) - 1 : rowIndex + 1, -1];
      assertWithinLimit(rowIndex + 1, 'rowCount');
      if (isTrue(hidden)) hiddenRows.add(rowIndex);
    } else if (name === 'col' && isTrue(getAttributes().hidden)) {
      const { min, max } = getAttributes();
      const lastNumber = Math.min(Number(max), limits.columnCount);
      for (let number = Math.max(Number(min), 1); number <= lastNumber; number++) {
        hiddenColumns.add(number - 1);
      }
    } else collector.setTagState(name, true);
  }

  function closeTag(name) {
    if (name !== 'c') return collector.setTagState(name, false);
    const text = collector.takeText();
    if (text === '') return;
    assertWithinLimit(columnIndex + 1, 'columnCount');
    const row = (rows[rowIndex] ??= { values: [], styleIndexes: [] });
    row.values[columnIndex] = convertValue(text, cell.t, sharedStrings);
    row.styleIndexes[columnIndex] = Number(cell.s ?? 0);
    columnCount = Math.max(columnCount, columnIndex + 1);
  }

  parseXml(xml, { onOpen: openTag, onClose: closeTag, onText: collector.addText });
  return { rows, hiddenRows, hiddenColumns, columnCount };
}

/** Returns a sheet (see createGrid.js). A number is formatted only when its cell is read. */
export function readWorksheet(xml, { sharedStrings, styles }) {
  const { rows, hiddenRows, hiddenColumns, columnCount } = readCells(xml, sharedStrings);
  const shownIndexes = [...rows.keys()].filter((index) => !hiddenRows.has(index));

  return {
    rowCount: shownIndexes.length,
    columnCount,
    hiddenColumns,
    getRowNumber: (rowIndex) => shownIndexes[rowIndex] + 1,
    getCellCount: (rowIndex) => rows[shownIndexes[rowIndex]]?.values.length ?? 0,
    getCell(rowIndex, columnIndex) {
      const row = rows[shownIndexes[rowIndex]];
      const value = row?.values[columnIndex];
      if (value === undefined || value === '' || hiddenColumns.has(columnIndex)) return null;
      const { formatNumber, ...style } = styles[row.styleIndexes[columnIndex]] ?? styles[0];
      const isNumber = typeof value === 'number';
      return { text: isNumber ? formatNumber(value) : value, isNumber, ...style };
    },
  };
}
