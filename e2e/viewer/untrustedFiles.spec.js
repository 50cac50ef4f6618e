import { once } from 'node:events';
import { createServer } from 'node:http';

import { buildIllustratedDocx } from '../../dev/sampleFiles/buildIllustratedDocx';
import { buildScopeDocx } from '../../dev/sampleFiles/buildScopeDocx';
import { buildLinkedPdf } from '../../dev/sampleFiles/buildTestPdfs';
import { expect, test } from './support/fixtures';

const SCRIPT = 'window.hasRun = true';
const MARKUP = `<img src=x onerror="${SCRIPT}">`;
const MEBIBYTE = 1024 * 1024;

const checkHasRun = (page) => page.evaluate(() => window.hasRun === true);

function buildExpandingDocx(byteCount, path = 'word/media/padding.bmp') {
  return buildIllustratedDocx({ extraParts: { [path]: new Uint8Array(byteCount) } });
}

/** Rewrites every 32-bit field that holds `realSize`. */
function declareFalseSize(bytes, realSize) {
  const archive = Buffer.from(bytes);
  const field = Buffer.from(new Uint32Array([realSize]).buffer);
  for (let index = archive.indexOf(field); index !== -1; index = archive.indexOf(field)) {
    archive.writeUInt32LE(100, index);
  }
  return archive;
}

for (const format of ['text', 'csv']) {
  test(`shows markup in a ${format} file as text`, async ({ page, viewer }) => {
    await viewer.open(MARKUP, format);

    await expect(page.getByText(MARKUP)).toBeVisible();
  });
}

test("runs none of a PDF's scripts", async ({ page, viewer }) => {
  await viewer.open(buildLinkedPdf({ url: `javascript:${SCRIPT}`, script: SCRIPT }), 'pdf');

  // Only the link to another page remains.
  await expect(page.getByRole('link')).toHaveCount(1);
  expect(await checkHasRun(page)).toBe(false);
});

test("drops a Word document's HTML and script links", async ({ page, viewer }) => {
  await viewer.open(buildIllustratedDocx({ url: `javascript:${SCRIPT}`, html: MARKUP }), 'docx');

  await page.getByText('Website').tap();

  await expect(page.locator('iframe, [href]')).toHaveCount(0);
  expect(await viewer.listMessages('link')).toEqual([]);
  expect(await checkHasRun(page)).toBe(false);
});

test('the policy blocks markup that got past the sanitizer', async ({ page, viewer }) => {
  const requestPaths = [];
  const server = createServer((request, response) =>
    response.end(`${requestPaths.push(request.url)}`),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  await viewer.open(buildScopeDocx(), 'docx');

  await page.evaluate(
    async ({ url, script }) => {
      document.body.insertAdjacentHTML(
        'beforeend',
        `<img id="probe" src="${url}/image" onerror="${script}">`,
      );
      await document
        .getElementById('probe')
        .decode()
        .catch(() => {});
      await fetch(`${url}/fetch`, { mode: 'no-cors' }).catch(() => {});
    },
    { url: `http://127.0.0.1:${server.address().port}`, script: SCRIPT },
  );
  server.close();

  expect(requestPaths).toEqual([]);
  expect(await checkHasRun(page)).toBe(false);
});

test('reads no file after the document, not even its own', async ({ page, viewer }) => {
  await viewer.open('Notes', 'text');

  const eventType = await page.evaluate(
    () =>
      new Promise((resolve) => {
        const request = new XMLHttpRequest();
        request.onload = request.onerror = ({ type }) => resolve(type);
        request.open('GET', location.href);
        request.send();
      }),
  );

  expect(eventType).toBe('error');
});

test('refuses an archive that expands past the limit', async ({ viewer }) => {
  const outcome = await viewer.open(buildExpandingDocx(70 * MEBIBYTE), 'docx');

  expect(outcome).toEqual({ type: 'failed', reason: 'tooLarge' });
});

test('refuses a DOCX file with more XML than it can lay out', async ({ viewer }) => {
  const outcome = await viewer.open(buildExpandingDocx(7 * MEBIBYTE, 'word/padding.xml'), 'docx');

  expect(outcome).toEqual({ type: 'failed', reason: 'tooLarge' });
});

test('refuses an expanding archive that declares a small size', async ({ viewer }) => {
  const byteCount = 70 * MEBIBYTE + 12_345;
  const archive = declareFalseSize(await buildExpandingDocx(byteCount), byteCount);

  expect(await viewer.open(archive, 'pptx')).toEqual({ type: 'failed', reason: 'tooLarge' });
});

for (const [description, content, format, reason] of [
  ['a truncated PDF', '%PDF-1.7\n1 0 obj', 'pdf', 'damaged'],
  ['a truncated DOCX', buildScopeDocx().slice(0, 500), 'docx', 'damaged'],
  ['a DOCX named as a workbook', buildScopeDocx(), 'xlsx', 'damaged'],
  ['an encrypted workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'xlsx', 'encrypted'],
  ['a file with no bytes', '', 'pdf', 'empty'],
  ['6 MB of text', 'a'.repeat(6 * MEBIBYTE), 'text', 'tooLarge'],
]) {
  test(`reports ${description} as ${reason}`, async ({ viewer }) => {
    expect(await viewer.open(content, format)).toEqual({ type: 'failed', reason });
  });
}

test('reports a file that has been deleted', async ({ viewer }, testInfo) => {
  const outcome = await viewer.openFile(testInfo.outputPath('missing.pdf'), 'pdf');

  expect(outcome).toEqual({ type: 'failed', reason: 'interrupted' });
});
