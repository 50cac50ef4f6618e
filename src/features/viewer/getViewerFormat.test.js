import { getViewerFormat } from './getViewerFormat';

test.each([
  ['Contrato año 2027 #2 (final).PDF', 'application/octet-stream', 'pdf'],
  ['scan.docx', 'application/pdf', 'pdf'],
  ['truncated.docx', 'application/zip', 'docx'],
  ['export.tsv', 'text/csv', 'csv'],
  ['page.html', 'text/html', 'text'],
  ['logo.svg', 'image/svg+xml', 'unsupported'],
  ['tour.webm', 'video/webm', 'video'],
  ['budget.xls', 'application/vnd.ms-excel', 'legacyOffice'],
  ['photos.zip', 'application/zip', 'unsupported'],
])('shows %s of type %s as %s', (name, mime, expectedFormat) => {
  expect(getViewerFormat({ name, mime })).toBe(expectedFormat);
});
