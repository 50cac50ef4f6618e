import { buildIllustratedDocx } from '../../dev/sampleFiles/buildIllustratedDocx';
import { buildScopeDocx } from '../../dev/sampleFiles/buildScopeDocx';
import { buildSlidesPptx } from '../../dev/sampleFiles/buildSlidesPptx';
import { expect, test } from './support/fixtures';

const LINK_URL = 'https://example.com/brand';
const TITLES = Array.from({ length: 30 }, (_, index) => `Topic ${index + 1}`);

const getNaturalWidth = (image) => image.naturalWidth;

test.describe('DOCX', () => {
  test('shows a table inside the width of the phone', async ({ page, viewer }) => {
    await viewer.open(buildScopeDocx(), 'docx');

    await expect(page.getByRole('cell', { name: 'Twice a year' })).toBeInViewport({ ratio: 1 });
  });

  test('shows list items with a bullet that the phone can draw', async ({ page, viewer }) => {
    await viewer.open(buildIllustratedDocx(), 'docx');

    const getMarker = (item) => getComputedStyle(item, '::before').content;
    expect(await page.locator('p', { hasText: 'Logo' }).evaluate(getMarker)).toContain('•');
  });

  test('shrinks a wide picture in proportion', async ({ page, viewer }) => {
    await viewer.open(buildIllustratedDocx(), 'docx');

    await expect.poll(() => page.locator('img').evaluate(getNaturalWidth)).toBeGreaterThan(300);
    expect(await page.locator('img').boundingBox()).toMatchObject({ width: 330, height: 165 });
  });

  test('finds a word that is split between runs', async ({ page, viewer }) => {
    await viewer.open(buildIllustratedDocx(), 'docx');

    expect(await viewer.find('guidelines')).toMatchObject({ matchCount: 2 });
    await expect(page.locator('mark.is-current')).toHaveText(['gui', 'delines']);
  });

  test('removes the highlights when the search ends', async ({ page, viewer }) => {
    await viewer.open(buildIllustratedDocx(), 'docx');
    await viewer.find('rule');

    await viewer.find('');

    await expect(page.locator('mark')).toHaveCount(0);
    await expect(page.getByText('Rule 1', { exact: true })).toBeVisible();
  });

  test('scrolls to a bookmark', async ({ page, viewer }) => {
    await viewer.open(buildIllustratedDocx(), 'docx');

    await page.getByRole('link', { name: 'See the annex' }).tap();

    await expect(page.getByText('Annex of the guidelines')).toBeInViewport();
  });

  test('passes a web link to the app', async ({ page, viewer }) => {
    await viewer.open(buildIllustratedDocx({ url: LINK_URL }), 'docx');

    await page.getByRole('link', { name: 'Website' }).tap();

    await expect.poll(() => viewer.listMessages('link')).toEqual([{ type: 'link', url: LINK_URL }]);
  });
});

test.describe('PPTX', () => {
  test('shows the text and picture of the slides in view', async ({ page, viewer }) => {
    await viewer.open(buildSlidesPptx(TITLES), 'pptx');

    await expect(page.getByText('Topic 2', { exact: true })).toBeInViewport({ ratio: 0.99 });
    await expect
      .poll(() => page.locator('img').first().evaluate(getNaturalWidth))
      .toBeGreaterThan(0);
    await expect(page.getByText('Topic 30')).toHaveCount(0);
    expect(await viewer.getLastMessage('page')).toMatchObject({ pageNumber: 1, pageCount: 30 });
  });

  test('finds text on a slide that is not rendered', async ({ page, viewer }) => {
    await viewer.open(buildSlidesPptx(TITLES), 'pptx');

    expect(await viewer.find('topic 27')).toMatchObject({ matchCount: 1 });
    await expect(page.locator('mark.is-current')).toBeInViewport();
  });

  test('passes a web link to the app', async ({ page, viewer }) => {
    await viewer.open(buildSlidesPptx(['Launch'], LINK_URL), 'pptx');

    await page.getByText('Website').tap();

    await expect.poll(() => viewer.listMessages('link')).toEqual([{ type: 'link', url: LINK_URL }]);
  });
});

test.describe('text', () => {
  test('follows a change of theme', async ({ page, viewer }) => {
    await viewer.open('Reunión del lunes', 'text');

    await viewer.setTheme('dark');

    await expect(page.getByText('Reunión del lunes')).toHaveCSS('color', 'rgb(238, 243, 232)');
    await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(23, 36, 29)');
  });

  test("follows the phone's text size", async ({ page, viewer }) => {
    await viewer.open('Notes', 'text', { fontScale: 1.5 });

    expect((await page.getByText('Notes').boundingBox()).height).toBeCloseTo(15 * 1.55 * 1.5, 0);
  });

  test('finds the last line of a long file', async ({ page, viewer }) => {
    const lines = Array.from({ length: 50_000 }, (_, index) => `Entry ${index + 1} of the log`);
    await viewer.open(lines.join('\r\n'), 'text');

    expect(await viewer.find('entry 50000')).toMatchObject({ matchCount: 1 });
    await expect(page.locator('mark.is-current')).toBeInViewport();
  });
});
