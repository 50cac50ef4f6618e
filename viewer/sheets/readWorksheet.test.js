import { getColumnIndex, getColumnName } from './cellReferences';
import { readStyles } from './readStyles';
import { readSharedStrings, readWorksheet } from './readWorksheet';

function readSheet(rows, { columns = '', numFmtId = 0, uses1904Dates = false } = {}) {
  const stylesXml = `<styleSheet><cellXfs><xf numFmtId="${numFmtId}"/></cellXfs></styleSheet>`;
  return readWorksheet(`<worksheet>${columns}<sheetData>${rows}</sheetData></worksheet>`, {
    sharedStrings: [],
    styles: readStyles(stylesXml, { locale: 'en-GB', uses1904Dates }),
  });
}

test.each([
  ['a binary fraction', '<c><v>0.30000000000000004</v></c>', {}, '0.3'],
  ['a phone number', '<c><v>34600111222333</v></c>', {}, '34600111222333'],
  ['a date', '<c><v>46447</v></c>', { numFmtId: 14 }, '01/03/2027'],
  ['a 1904 date', '<c><v>44985</v></c>', { numFmtId: 14, uses1904Dates: true }, '01/03/2027'],
  ['a number with an unknown format', '<c><v>1.5</v></c>', { numFmtId: 999 }, '1.5'],
  ['the result of a formula', '<c><f>1+1</f><v>2</v></c>', {}, '2'],
  ['an error', '<c t="e"><v>#DIV/0!</v></c>', {}, '#DIV/0!'],
  ['a boolean', '<c t="b"><v>1</v></c>', {}, 'TRUE'],
  ['prefixed tags', '<x:c t="inlineStr"><x:is><x:t>R&amp;D</x:t></x:is></x:c>', {}, 'R&D'],
])('shows %s', (description, cell, options, expectedText) => {
  expect(readSheet(`<row>${cell}</row>`, options).getCell(0, 0).text).toBe(expectedText);
});

test('places a cell by its reference', () => {
  expect(readSheet('<row r="3"><c r="C3"><v>7</v></c></row>').getCell(2, 2).text).toBe('7');
});

test('skips a hidden row and keeps the numbers of the others', () => {
  const sheet = readSheet('<row hidden="1"><c><v>1</v></c></row><row><c><v>2</v></c></row>');

  expect([sheet.rowCount, sheet.getRowNumber(0), sheet.getCell(0, 0).text]).toEqual([1, 2, '2']);
});

test('shows nothing of a hidden column', () => {
  const columns = '<cols><col min="1" max="1" hidden="1"/></cols>';

  expect(readSheet('<row><c><v>1</v></c></row>', { columns }).getCell(0, 0)).toBeNull();
});

test('ignores trailing cells that only have a style', () => {
  const sheet = readSheet('<row><c><v>1</v></c><c s="0"/></row><row r="9000"><c s="0"/></row>');

  expect(sheet).toMatchObject({ rowCount: 1, columnCount: 1 });
});

test('refuses a row number past the limit', () => {
  expect(() => readSheet('<row r="2000000000"/>')).toThrow('limits.rowCount');
});

test('joins the runs of a shared string, without its phonetic hint', () => {
  const xml = '<sst><si><r><t>東</t></r><r><t>京</t></r><rPh><t>トウキョウ</t></rPh></si></sst>';

  expect(readSharedStrings(xml)).toEqual(['東京']);
});

test.each([
  [0, 'A'],
  [26, 'AA'],
  [16_383, 'XFD'],
])('column %i is named %s', (index, name) => {
  expect([getColumnName(index), getColumnIndex(`${name}12`)]).toEqual([name, index]);
});
