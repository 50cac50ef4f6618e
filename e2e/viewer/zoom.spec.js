import { buildLedgerXlsx } from '../../dev/sampleFiles/buildLedgerXlsx';
import { buildScopeDocx } from '../../dev/sampleFiles/buildScopeDocx';
import { buildNumberedPdf } from '../../dev/sampleFiles/buildTestPdfs';
import { expect, test } from './support/fixtures';
import { doubleTap, pinch } from './support/gestures';

test.use({ deviceScaleFactor: 3 });

async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

const getWidth = async (locator) => (await locator.boundingBox()).width;

test('a pinch keeps the text between the fingers in place', async ({ page, viewer }) => {
  await viewer.open(buildNumberedPdf(3, { 1: ['The fee is payable within thirty days'] }), 'pdf');
  const line = page.getByText('The fee');
  const [center, width] = [await getCenter(line), await getWidth(line)];

  await pinch(page, center, 3);

  await expect.poll(() => getWidth(line)).toBeCloseTo(width * 3, 0);
  const newCenter = await getCenter(line);
  expect(Math.hypot(newCenter.x - center.x, newCenter.y - center.y)).toBeLessThan(2);
});

test('a fully zoomed page is redrawn at screen resolution on a small canvas', async ({
  page,
  viewer,
}) => {
  await viewer.open(buildNumberedPdf(3), 'pdf');

  await pinch(page, { x: 195, y: 300 }, 4);
  await pinch(page, { x: 195, y: 300 }, 4);

  await expect.poll(() => getWidth(page.locator('.page').first())).toBeCloseTo(366 * 8, 0);
  const detail = page.locator('canvas.detail').first();
  const measureDensity = (canvas) => canvas.width / canvas.getBoundingClientRect().width;
  await expect.poll(() => detail.evaluate(measureDensity)).toBeCloseTo(3, 1);
  await expect(detail).toBeInViewport({ ratio: 0.6 });
});

test('a double tap zooms in, and another zooms out', async ({ page, viewer }) => {
  await viewer.open(buildNumberedPdf(3), 'pdf');

  await doubleTap(page, { x: 200, y: 300 });
  await expect.poll(() => viewer.getLastMessage('zoom')).toMatchObject({ isZoomed: true });
  expect(await getWidth(page.locator('.page').first())).toBeCloseTo(366 * 2.5, 0);

  await doubleTap(page, { x: 200, y: 300 });
  await expect.poll(() => getWidth(page.locator('.page').first())).toBeCloseTo(366, 0);
});

test("the app's button zooms a Word document", async ({ page, viewer }) => {
  await viewer.open(buildScopeDocx(), 'docx');

  await viewer.send({ type: 'toggleZoom' });

  await expect.poll(() => getWidth(page.locator('section.docx'))).toBeCloseTo(366 * 2.5, 0);
});

test('a pinch shrinks a table', async ({ page, viewer }) => {
  await viewer.open(buildLedgerXlsx(100), 'xlsx');
  const cell = page.getByRole('cell', { name: 'Client' });
  const width = await getWidth(cell);

  await pinch(page, { x: 200, y: 300 }, 0.6);

  await expect.poll(() => getWidth(cell)).toBeCloseTo(width * 0.6, 0);
});
