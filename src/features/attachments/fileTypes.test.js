import { getFileCategory, getStoredFileName, guessMime } from './fileTypes';

test.each([
  ['Contrato año 2027 #2 (final).PDF', 'application/octet-stream', 'application/pdf'],
  ['hours.csv', 'text/comma-separated-values', 'text/csv'],
  ['plan.dwg', 'image/vnd.dwg', 'image/vnd.dwg'],
  ['scan', undefined, 'application/octet-stream'],
])('guesses the type of %s', (name, mime, expected) => {
  expect(guessMime({ name, mime })).toBe(expected);
});

test.each([
  ['clip.bin', 'video/mp4', 'id.mp4'],
  ['page.html', 'text/plain', 'id.txt'],
  ['plan.DWG', 'application/octet-stream', 'id.dwg'],
  ['../scan', 'application/octet-stream', 'id'],
])('stores %s under the extension of its content', (name, mime, expected) => {
  expect(getStoredFileName({ id: 'id', name, mime })).toBe(expected);
});

test.each([
  ['text/csv', 'spreadsheet'],
  ['video/webm', 'video'],
  ['application/octet-stream', 'other'],
])('puts %s in its category', (mime, expected) => {
  expect(getFileCategory(mime)).toBe(expected);
});
