const LETTER_A = 65;

/** Converts 0 to 'A' and 26 to 'AA'. */
export function getColumnName(columnIndex) {
  const letter = String.fromCharCode(LETTER_A + (columnIndex % 26));
  return columnIndex < 26 ? letter : getColumnName(Math.floor(columnIndex / 26) - 1) + letter;
}

/** Converts 'AA7' to 26. */
export function getColumnIndex(reference) {
  let columnNumber = 0;
  for (let index = 0; reference.charCodeAt(index) >= LETTER_A; index++) {
    columnNumber = columnNumber * 26 + reference.charCodeAt(index) - LETTER_A + 1;
  }
  return columnNumber - 1;
}
