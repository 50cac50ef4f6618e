import { readCsv } from './readCsv';

function readRows(text) {
  const sheet = readCsv(text);
  return Array.from({ length: sheet.rowCount }, (_, row) =>
    Array.from(
      { length: sheet.getCellCount(row) },
      (_, column) => sheet.getCell(row, column)?.text,
    ),
  );
}

test.each([
  ['commas', 'Name,Total\nAna,"1,50"\n'],
  ['semicolons and decimal commas', 'Name;Total\r\nAna;1,50\r\n'],
  ['tabs', 'Name\tTotal\nAna\t1,50'],
  ['vertical bars', 'Name|Total\nAna|1,50'],
  ['a separator directive', 'sep=;\nName;Total\nAna;1,50'],
  ['classic Mac line ends', 'Name;Total\rAna;1,50\r'],
])('reads a file with %s', (description, text) => {
  expect(readRows(text)).toEqual([
    ['Name', 'Total'],
    ['Ana', '1,50'],
  ]);
});

test('finds the separator under a title row and an empty row', () => {
  const rows = readRows('Sales, March\n\nName;City;Total\nAna;Vigo;1,50\nLuis;Lugo;2\n');

  expect(rows.at(-2)).toEqual(['Ana', 'Vigo', '1,50']);
});

test('keeps a line break inside quotes', () => {
  expect(readRows('Name,Note\nAna,"One\nTwo"')[1]).toEqual(['Ana', 'One\nTwo']);
});

test('keeps leading zeros and formulas as they are written', () => {
  expect(readRows('00123,=1+1')).toEqual([['00123', '=1+1']]);
});

test('refuses more columns than a spreadsheet has', () => {
  expect(() => readCsv('a,'.repeat(20_000))).toThrow('limits.columnCount');
});
