import { sanitizeFileName, splitPath } from './filePaths';

test.each(['', '/uploads/a', 'documents/a', 'uploads/../a', 'uploads//a', 'file:///uploads/a'])(
  'rejects the path "%s"',
  (path) => {
    expect(() => splitPath(path)).toThrow('path must stay inside');
  },
);

test.each([
  ['Contrato año 2027 [final] #2 100%.pdf', 'Contrato año 2027 [final] #2 100%.pdf'],
  ['見積書 📎.xlsx', '見積書 📎.xlsx'],
  ['an\u0303o.pdf', 'año.pdf'],
  ['Plan "B".pdf', "Plan 'B'.pdf"],
  ['../2026\\2027\r\n.pdf', '.._2026_2027__.pdf'],
  ['\ud83d.pdf', '_.pdf'],
  ['..', 'file'],
  ['', 'file'],
])('turns the name %j into %j', (name, expectedName) => {
  expect(sanitizeFileName(name)).toBe(expectedName);
});

test('shortens a long name by whole characters and keeps its extension', () => {
  expect(sanitizeFileName(`${'見'.repeat(200)}.pdf`)).toBe(`${'見'.repeat(65)}.pdf`);
});
