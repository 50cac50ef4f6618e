import { listenToHost, postToHost } from '../core/host';
import { assertWithinLimit } from '../core/limits';
import { loadAppFont } from '../core/loadAppFont';
import { ViewerError } from '../core/ViewerError';
import { foldText } from '../find/textSearch';
import { decodeText } from '../text/decodeText';
import { getColumnName } from './cellReferences';
import { createGrid } from './createGrid';
import { readCsv } from './readCsv';
import { readWorkbook } from './readWorkbook';

const ROWS_PER_SECTION = 50;

function findMatchingCells(sheet, sectionIndex, query) {
  const positions = [];
  const endRow = Math.min((sectionIndex + 1) * ROWS_PER_SECTION, sheet.rowCount);
  for (let rowIndex = sectionIndex * ROWS_PER_SECTION; rowIndex < endRow; rowIndex++) {
    for (let columnIndex = 0; columnIndex < sheet.getCellCount(rowIndex); columnIndex++) {
      const cell = sheet.getCell(rowIndex, columnIndex);
      if (cell && foldText(cell.text).includes(query)) positions.push({ rowIndex, columnIndex });
    }
  }
  return positions;
}

/** Shows the first of `sources` (`{ name, read() }`), and returns the source of its finder. */
async function showSheets(sources, fontScale) {
  if (sources.length === 0) throw new ViewerError('empty', 'The workbook has no visible sheet.');
  await loadAppFont();
  document.body.classList.add('is-plain');
  const readSheets = new Map();
  let [sheet, selection, query] = [null, null, ''];

  function getCellClass(rowIndex, columnIndex, cell) {
    const isSelected = selection?.rowIndex === rowIndex && selection.columnIndex === columnIndex;
    const isMatch = query !== '' && foldText(cell.text).includes(query);
    return `${isSelected ? 'is-selected' : ''} ${isMatch ? 'is-match' : ''}`;
  }

  function selectCell(rowIndex, columnIndex) {
    const cell = rowIndex < sheet.rowCount ? sheet.getCell(rowIndex, columnIndex) : null;
    selection = cell && { rowIndex, columnIndex };
    const reference = cell && `${getColumnName(columnIndex)}${sheet.getRowNumber(rowIndex)}`;
    postToHost({ type: 'cell', cell: cell && { reference, text: cell.text } });
    grid.redraw();
  }

  function selectSheet(index) {
    if (!readSheets.has(index)) readSheets.set(index, sources[index].read());
    [sheet, selection] = [readSheets.get(index), null];
    grid.showSheet(sheet);
    const names = sources.map(({ name }) => name);
    postToHost({ type: 'sheet', names, index, rowCount: sheet.rowCount });
  }

  const grid = createGrid({ baseScale: fontScale, getCellClass, onCellTap: selectCell });
  selectSheet(0);
  listenToHost('selectSheet', ({ index }) => selectSheet(index));

  return {
    getSectionCount: () => Math.ceil(sheet.rowCount / ROWS_PER_SECTION),
    getCurrentIndex: () => Math.floor(grid.getFirstRowIndex() / ROWS_PER_SECTION),
    countMatches: async (index, text) => findMatchingCells(sheet, index, text).length,
    showMatch(text, match) {
      query = text;
      selection = match && findMatchingCells(sheet, match.sectionIndex, text)[match.ordinal];
      postToHost({ type: 'cell', cell: null });
      if (selection) grid.scrollToCell(selection.rowIndex, selection.columnIndex);
      else grid.redraw();
    },
  };
}

export async function openXlsx(bytes, { locale, fontScale }) {
  return showSheets(await readWorkbook(bytes, locale), fontScale);
}

export async function openCsv(bytes, { fontScale }) {
  assertWithinLimit(bytes.length, 'csvBytes');
  return showSheets([{ name: '', read: () => readCsv(decodeText(bytes)) }], fontScale);
}
