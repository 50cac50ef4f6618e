import { buildLedgerXlsx } from '../../dev/sampleFiles/buildLedgerXlsx';
import { buildBudgetXlsx } from '../../dev/sampleFiles/buildSpreadsheets';
import { expect, test } from './support/fixtures';

const getRowCells = (page, index) => page.getByRole('row').nth(index).getByRole('cell');

for (const [locale, expectedCells] of [
  ['en-US', ['3/1/2027', 'Lumen SA', '1,234.50 €', '21%', 'F-1']],
  ['es-ES', ['01/03/2027', 'Lumen SA', '1.234,50 €', '21%', 'F-1']],
]) {
  test(`formats dates and numbers for ${locale}`, async ({ page, viewer }) => {
    await viewer.open(buildLedgerXlsx(3), 'xlsx', { locale });

    await expect(getRowCells(page, 1)).toHaveText(expectedCells);
  });
}

test('lists the sheets that are not hidden', async ({ viewer }) => {
  await viewer.open(buildLedgerXlsx(3), 'xlsx');

  expect(await viewer.getLastMessage('sheet')).toMatchObject({ names: ['Invoices', 'Q&A'] });
});

test('switches to another sheet', async ({ page, viewer }) => {
  await viewer.open(buildBudgetXlsx(), 'xlsx');

  await viewer.send({ type: 'selectSheet', index: 1 });

  await expect(getRowCells(page, 1)).toHaveText(['On signing', '3000']);
});

test('reports the whole text of a tapped cell', async ({ page, viewer }) => {
  const note = 'A long note. '.repeat(40).trim();
  await viewer.open(`Name,Note\nAna,${note}`, 'csv');
  const box = await getRowCells(page, 1).last().boundingBox();

  await page.touchscreen.tap(box.x + 10, box.y + 10);

  await expect
    .poll(() => viewer.getLastMessage('cell'))
    .toMatchObject({ cell: { reference: 'B2', text: note } });
});

test('finds a cell among 50,000 rows, and draws only those near it', async ({ page, viewer }) => {
  await viewer.open(buildLedgerXlsx(50_000), 'xlsx');

  expect(await viewer.find('F-49999')).toMatchObject({ matchCount: 1 });
  await expect(page.getByRole('cell', { name: 'F-49999' })).toBeInViewport({ ratio: 0.9 });
  expect(await page.getByRole('row').count()).toBeLessThan(100);
});

test('scrolls to the last of a million rows', async ({ page, viewer }) => {
  const lines = Array.from({ length: 1_000_000 }, (_, index) => `Row ${index + 1}`);
  await viewer.open(lines.join('\n'), 'csv');

  await page.locator('#scroller').evaluate((scroller) => scroller.scrollTo(0, 1e9));

  await expect(page.getByRole('cell', { name: 'Row 1000000' })).toBeInViewport({ ratio: 0.9 });
});

test('shows a CSV file that Excel saved in Spanish', async ({ page, viewer }) => {
  const bytes = Buffer.from('Cliente;Total\r\nClínica Muñoz;2.160,00 \x80\r\n', 'latin1');

  await viewer.open(bytes, 'csv');

  await expect(getRowCells(page, 1)).toHaveText(['Clínica Muñoz', '2.160,00 €']);
});
