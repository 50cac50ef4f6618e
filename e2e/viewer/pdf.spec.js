import { buildProtectedPdf } from '../../dev/sampleFiles/buildProtectedPdf';
import {
  buildFormPdf,
  buildJapanesePdf,
  buildLinkedPdf,
  buildMixedSizePdf,
  buildNumberedPdf,
  buildScannedPdf,
} from '../../dev/sampleFiles/buildTestPdfs';
import { expect, test } from './support/fixtures';

const CENTER = { left: 0.3, top: 0.47, width: 0.4, height: 0.06 };
const HEADING = { left: 0.1, top: 0.07, width: 0.17, height: 0.03 };
const LINK_URL = 'https://example.com/terms';

/** Resolves to the share of dark pixels in `region` of the first page's canvas. */
function measureInk(page, region) {
  return page
    .locator('canvas')
    .first()
    .evaluate((canvas, { left, top, width, height }) => {
      const [w, h] = [canvas.width, canvas.height];
      const { data } = canvas
        .getContext('2d')
        .getImageData(left * w, top * h, width * w, height * h);
      return (
        data.filter((value, index) => index % 4 === 0 && value < 128).length / (data.length / 4)
      );
    }, region);
}

test('draws text in a font that the file does not embed', async ({ page, viewer }) => {
  await viewer.open(buildNumberedPdf(2), 'pdf');

  expect(await measureInk(page, HEADING)).toBeGreaterThan(0.1);
  expect(await measureInk(page, CENTER)).toBe(0);
});

test('draws a scan', async ({ page, viewer }) => {
  await viewer.open(buildScannedPdf(), 'pdf');

  expect(await measureInk(page, CENTER)).toBe(1);
});

test('draws the value of a filled form', async ({ page, viewer }) => {
  await viewer.open(buildFormPdf('Marta Gil Ortega'), 'pdf');

  expect(await measureInk(page, CENTER)).toBeGreaterThan(0.05);
});

test('decodes Japanese text', async ({ page, viewer }) => {
  await viewer.open(buildJapanesePdf('契約書'), 'pdf');

  await expect(page.getByText('契約書')).toBeVisible();
});

test('fits rotated and mixed page sizes to the width', async ({ page, viewer }) => {
  await viewer.open(buildMixedSizePdf(), 'pdf');

  const listSizes = (pages) =>
    pages.map(({ clientWidth, clientHeight }) => [clientWidth, clientHeight]);
  await expect
    .poll(() => page.locator('.page').evaluateAll(listSizes))
    .toEqual([
      [366, 518],
      [366, 259],
      [366, 366],
    ]);
});

test('selects a word where it is drawn', async ({ page, viewer }) => {
  await viewer.open(buildNumberedPdf(1), 'pdf');
  const box = await page.locator('.page').boundingBox();

  await page.mouse.dblclick(box.x + box.width * 0.15, box.y + box.height * 0.087);

  expect(await page.evaluate(() => getSelection().toString().trim())).toBe('Sheet');
});

test('renders only the pages near the viewport after a jump', async ({ page, viewer }) => {
  await viewer.open(buildNumberedPdf(300), 'pdf');

  await viewer.send({ type: 'goToPage', pageNumber: 200 });

  await expect(page.getByText('Sheet 200')).toBeInViewport();
  await expect(page.getByText('Sheet 1', { exact: true })).toHaveCount(0);
  expect(await page.locator('canvas').count()).toBeLessThan(8);
  expect(await viewer.getLastMessage('page')).toMatchObject({ pageNumber: 200, pageCount: 300 });
});

test('reports the last page at the end of the scroll', async ({ page, viewer }) => {
  await viewer.open(buildMixedSizePdf(), 'pdf');
  await expect(page.getByText('Sheet 3')).toBeAttached();

  await page.locator('#scroller').evaluate((scroller) => scroller.scrollTo(0, 5000));

  await expect.poll(() => viewer.getLastMessage('page')).toMatchObject({ pageNumber: 3 });
});

test('finds a phrase across lines, whatever its case and accents', async ({ page, viewer }) => {
  await viewer.open(buildNumberedPdf(40, { 31: ['La Cláusula', 'de renovación'] }), 'pdf');

  expect(await viewer.find('clausula de')).toMatchObject({ matchNumber: 1, matchCount: 1 });
  await expect(page.locator('mark.is-current')).toHaveText(['Cláusula', 'de']);
  await expect(page.locator('mark.is-current').first()).toBeInViewport();
});

test('steps back from the first match to the last', async ({ page, viewer }) => {
  await viewer.open(buildNumberedPdf(40, { 1: ['fee'], 35: ['fee and late fee'] }), 'pdf');
  await viewer.find('fee');

  await viewer.send({ type: 'stepMatch', step: -1 });

  await expect(page.locator('.page').nth(34).locator('mark').last()).toHaveClass('is-current');
  await expect(page.locator('mark.is-current')).toBeInViewport();
  expect(await viewer.getLastMessage('matches')).toMatchObject({ matchNumber: 3, matchCount: 3 });
});

test('opens and searches without the features that older WebKit lacks', async ({
  page,
  viewer,
}) => {
  await page.evaluate(() => {
    delete ReadableStream.prototype[Symbol.asyncIterator];
    delete Promise.withResolvers;
    delete AbortSignal.any;
    delete URL.parse;
    delete Map.prototype.getOrInsertComputed;
  });
  await viewer.open(buildNumberedPdf(20), 'pdf');

  expect(await viewer.find('Sheet 20')).toMatchObject({ matchCount: 1 });
  await expect(page.locator('mark.is-current')).toBeInViewport();
});

test('passes a web link to the app', async ({ page, viewer }) => {
  await viewer.open(buildLinkedPdf({ url: LINK_URL }), 'pdf');

  await page.getByRole('link').first().tap();

  await expect.poll(() => viewer.listMessages('link')).toEqual([{ type: 'link', url: LINK_URL }]);
});

test('follows a link to another page', async ({ page, viewer }) => {
  await viewer.open(buildLinkedPdf({ url: LINK_URL }), 'pdf');

  await page.getByRole('link').nth(1).tap();

  await expect(page.getByText('Sheet 7')).toBeInViewport();
});

test('asks for the password until it is correct', async ({ page, viewer }) => {
  const pdf = buildProtectedPdf({ password: 'norte', text: 'Confidential' });
  expect(await viewer.open(pdf, 'pdf')).toEqual({ type: 'password', isWrong: false });

  await viewer.send({ type: 'submitPassword', password: 'sur' });
  await expect.poll(() => viewer.getLastMessage('password')).toMatchObject({ isWrong: true });
  await viewer.send({ type: 'submitPassword', password: 'norte' });

  await expect(page.getByText('Confidential')).toBeVisible();
});
