.grid {
  display: grid;
  width: max-content;
  min-width: 100%;
  font-size: calc(14px * var(--scale));
  font-variant-numeric: tabular-nums;
  line-height: var(--row-height);
  -webkit-user-select: none;
  user-select: none;
}

.grid-corner,
.column-headers,
.row-headers {
  position: sticky;
  z-index: 1;
  background: var(--background);
  color: var(--text-muted);
  font-size: 0.85em;
}

.grid-corner {
  top: 0;
  left: 0;
  z-index: 2;
}

.column-headers {
  top: 0;
}

.row-headers {
  left: 0;
}

.cells {
  position: relative;
  cursor: pointer;
}

.cells,
.row-headers {
  overflow: clip;
}

/* Drawing replaces these elements, and a touch that began on a removed one would be lost. */
.grid :is(.row, .cell, .header, .column-line) {
  position: absolute;
  box-sizing: border-box;
  border: 0 solid var(--surface-muted);
  pointer-events: none;
}

.grid :is(.row, .cell, .header) {
  border-bottom-width: 1px;
}

.grid :is(.cell, .header, .column-line) {
  border-right-width: 1px;
}

.grid .header {
  text-align: center;
}

.grid .cell {
  padding: 0 0.65em;
  overflow: hidden;
  background: var(--surface);
  text-overflow: ellipsis;
  white-space: nowrap;
}

.cell.is-bold {
  font-weight: 700;
}

.cell.is-italic {
  font-style: italic;
}

.grid .cell.is-match {
  background: var(--match);
  color: var(--ink);
}

.grid .cell.is-match.is-selected {
  background: var(--current-match);
}

.cell.is-selected:not(.is-match) {
  box-shadow: inset 0 0 0 2px var(--accent-text);
}
