import { clamp } from '../core/clamp';
import { createElement, scroller } from '../core/dom';
import { enableZoom } from '../core/enableZoom';
import { drawCells } from './drawCells';
import { measureColumns } from './measureColumns';

const ROW_HEIGHT = 36;
// Browsers cap the height of an element. A taller sheet scrolls faster than the finger.
const MAX_SCROLL_HEIGHT = 6_000_000;
const OVERSCAN_ROW_COUNT = 24;
const OVERSCAN_WIDTH = 300;
const ROW_STEP = 8;

function createLayers() {
  const [grid, corner, columnHeaders, rowHeaders, cells] = [
    'grid',
    'grid-corner',
    'column-headers',
    'row-headers',
    'cells',
  ].map((className) => createElement('div', { className }));
  cells.setAttribute('role', 'table');
  grid.append(corner, columnHeaders, rowHeaders, cells);
  scroller.append(grid);
  return { grid, columnHeaders, rowHeaders, cells };
}

/**
 * A table that has elements only for the cells near the viewport.
 *
 * A sheet has `rowCount`, `columnCount`, `hiddenColumns`, `getRowNumber(row)`, `getCellCount(row)`
 * and `getCell(row, column)`, which returns `{ text, isNumber, isBold, isItalic, alignment }` or
 * null.
 */
export function createGrid({ baseScale, getCellClass, onCellTap }) {
  const layers = createLayers();
  let [sheet, edges, scale, drawnKey] = [null, [0], baseScale, null];

  const getRowHeight = () => ROW_HEIGHT * scale;
  const getGutterWidth = () => (String(sheet.rowCount).length * 8 + 22) * scale;
  const getBodyHeight = () => Math.min(sheet.rowCount * getRowHeight(), MAX_SCROLL_HEIGHT);
  const getOffsetY = () => scroller.scrollTop * getScrollRatio();
  const findRow = (y) => clamp(Math.floor(y / getRowHeight()), 0, sheet.rowCount);
  const findColumn = (x) =>
    Math.max(
      edges.findLastIndex((edge) => edge * scale <= x),
      0,
    );

  function getScrollRatio() {
    const excessHeight = sheet.rowCount * getRowHeight() - getBodyHeight();
    return excessHeight === 0
      ? 1
      : 1 + excessHeight / (scroller.scrollHeight - scroller.clientHeight);
  }

  function draw({ isForced = false } = {}) {
    const offsetY = getOffsetY();
    const shift = offsetY - scroller.scrollTop;
    const firstRow = Math.floor(findRow(offsetY) / ROW_STEP) * ROW_STEP;
    const rowSpan = Math.ceil(scroller.clientHeight / getRowHeight()) + ROW_STEP;
    const right = scroller.scrollLeft + scroller.clientWidth + OVERSCAN_WIDTH;
    const rowRange = {
      start: Math.max(firstRow - OVERSCAN_ROW_COUNT, 0),
      end: Math.min(firstRow + rowSpan + OVERSCAN_ROW_COUNT, sheet.rowCount),
    };
    const columnRange = {
      start: findColumn(scroller.scrollLeft - OVERSCAN_WIDTH),
      end: Math.min(findColumn(right) + 1, sheet.columnCount),
    };
    const key = JSON.stringify([rowRange, columnRange, shift]);
    if (key === drawnKey && !isForced) return;
    drawnKey = key;

    const layout = {
      rowHeight: getRowHeight(),
      gutterWidth: getGutterWidth(),
      getLeft: (columnIndex) => edges[columnIndex] * scale,
      getTop: (rowIndex) => rowIndex * getRowHeight() - shift,
    };
    const elements = drawCells({ sheet, layout, rowRange, columnRange, getCellClass });
    Object.entries(elements).forEach(([name, list]) => layers[name].replaceChildren(...list));
  }

  function applyLayout({ x, y }) {
    const { style } = layers.grid;
    style.setProperty('--scale', scale);
    style.setProperty('--row-height', `${getRowHeight()}px`);
    style.gridTemplateColumns = `${getGutterWidth()}px minmax(${edges.at(-1) * scale}px, 1fr)`;
    style.gridTemplateRows = `${getRowHeight()}px ${getBodyHeight()}px`;
    scroller.scrollTo(x, y / getScrollRatio());
    draw({ isForced: true });
  }

  scroller.addEventListener('scroll', () => draw());
  window.addEventListener('resize', () => draw());
  layers.cells.addEventListener('click', ({ clientX, clientY }) =>
    onCellTap(
      findRow(getOffsetY() + clientY - getRowHeight()),
      findColumn(scroller.scrollLeft + clientX - getGutterWidth()),
    ),
  );
  enableZoom({
    minZoom: 0.5,
    doubleTapZoom: 1.5,
    getMaxZoom: () => 2.5,
    getOffset: () => ({ x: scroller.scrollLeft, y: getOffsetY() }),
    applyZoom(zoom, offset) {
      scale = zoom * baseScale;
      applyLayout(offset);
    },
  });

  return {
    redraw: () => draw({ isForced: true }),
    getFirstRowIndex: () => findRow(getOffsetY()),

    showSheet(newSheet) {
      sheet = newSheet;
      edges = measureColumns(sheet);
      applyLayout({ x: 0, y: 0 });
    },

    scrollToCell(rowIndex, columnIndex) {
      const center = ((edges[columnIndex] + edges[columnIndex + 1]) / 2) * scale;
      applyLayout({
        x: center - (scroller.clientWidth - getGutterWidth()) / 2,
        y: (rowIndex + 1.5) * getRowHeight() - scroller.clientHeight / 2,
      });
    },
  };
}
