import { buildAgreementPdf } from '../../dev/sampleFiles/buildAgreementPdf';
import { buildArtworkPng } from '../../dev/sampleFiles/buildArtworkPng';
import { buildLedgerXlsx } from '../../dev/sampleFiles/buildLedgerXlsx';
import { buildProtectedPdf } from '../../dev/sampleFiles/buildProtectedPdf';
import { buildScopeDocx } from '../../dev/sampleFiles/buildScopeDocx';
import { buildSlidesPptx } from '../../dev/sampleFiles/buildSlidesPptx';
import { buildHoursCsv } from '../../dev/sampleFiles/buildSpreadsheets';
import { buildLinkedPdf } from '../../dev/sampleFiles/buildTestPdfs';
import { buildToneWav } from '../../dev/sampleFiles/buildToneWav';
import { uploadAttachment } from '../../dev/testing/uploadAttachment';
import { test as baseTest, expect } from '../support/fixtures';

const AGREEMENT = { title: 'Design services agreement', clientName: 'Lumen SA' };
const NOTES =
  'Kickoff with Lumen SA\n\n- Logo proposals by Friday\n- Marta sends the product photos';

const test = baseTest.extend({
  /** `openFile(name, content)` uploads a file to a new team and opens it in the viewer. */
  openFile: async ({ page, apiUrl, openEmptyTeam }, provide) => {
    const account = await openEmptyTeam('/');
    await provide(async (name, content) => {
      const { id } = await uploadAttachment(apiUrl, account, { name, content: await content });
      await page.goto(`/attachments/${id}`);
      await expect(page.getByRole('heading', { name }).first()).toBeVisible();
    });
  },

  getButton: async ({ page, translate }, provide) => {
    await provide((key, values) =>
      page.getByRole('button', { name: translate(key, values), exact: true }),
    );
  },
});

const getFrame = (page) => page.frameLocator('iframe');

/** Runs in the browser, which has the only video encoder at hand. */
async function recordVideo() {
  const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 360 });
  const context = canvas.getContext('2d');
  const recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/webm' });
  const recording = new Promise((resolve) => (recorder.ondataavailable = resolve));
  recorder.start();
  for (let frame = 0; frame < 20; frame++) {
    context.fillStyle = `hsl(${80 + frame * 3} 60% 60%)`;
    context.fillRect(frame * 32, 0, 640, 360);
    await new Promise((resolve) => setTimeout(resolve, 50));
  }
  recorder.stop();
  return [...new Uint8Array(await (await recording).data.arrayBuffer())];
}

test('PDF', async ({ page, openFile, getButton, capture }) => {
  await openFile('Retainer 2026–27.pdf', buildAgreementPdf(AGREEMENT));
  await expect(getButton('viewer:find.open')).toBeVisible();
  await expect(getFrame(page).locator('canvas').nth(1)).toBeAttached();
  await capture('viewer-pdf');

  await getButton('viewer:page.position', { pageNumber: 1, pageCount: 3 }).click();
  await page.getByTestId('pageNumber').fill('2');
  await capture('viewer-go-to-page');
  await getButton('viewer:jump.submit').click();
  await expect(getButton('viewer:page.position', { pageNumber: 2, pageCount: 3 })).toBeVisible();

  await getButton('viewer:zoomIn').click();
  await getButton('viewer:find.open').click();
  await page.getByRole('searchbox').fill('client');
  await expect(getFrame(page).locator('mark.is-current')).toBeInViewport();
  await expect(getFrame(page).locator('canvas.detail').first()).toBeAttached();
  await capture('viewer-find');
});

test('link and password', async ({ page, openFile, getButton, translate, capture }) => {
  await openFile('Terms.pdf', buildLinkedPdf({ url: 'https://example.com/terms' }));
  await getFrame(page).getByRole('link').first().click();
  await expect(getButton('viewer:link.confirm')).toBeVisible();
  await capture('viewer-link');

  await openFile('Payroll.pdf', buildProtectedPdf({ password: 'norte', text: 'Payroll' }));
  await page.getByTestId('password').fill('sur');
  await getButton('viewer:password.submit').click();
  await expect(page.getByText(translate('viewer:password.wrong'))).toBeVisible();
  await capture('viewer-password');
});

test('documents', async ({ page, openFile, getButton, capture }) => {
  for (const [name, content] of [
    ['Scope of work.docx', buildScopeDocx()],
    ['Launch plan.pptx', buildSlidesPptx(['Spring launch', 'Audience', 'Budget', 'Next steps'])],
    ['Hours worked.csv', buildHoursCsv()],
    ['Kickoff notes.txt', NOTES],
    ['Invoices 2027.xlsx', buildLedgerXlsx(200)],
  ]) {
    await openFile(name, content);
    await expect(getButton('viewer:find.open')).toBeVisible();
    await capture(`viewer-${name.split('.').at(-1)}`);
  }

  await getFrame(page).getByRole('cell', { name: 'Café Olmo' }).first().click({ force: true });
  await expect(page.getByText('B4')).toBeVisible();
  await capture('viewer-cell');

  await page.getByRole('button', { name: 'Q&A' }).click();
  await capture('viewer-empty-sheet');
});

test('media', async ({ page, openFile, getButton, capture }) => {
  await openFile('Label artwork.png', buildArtworkPng());
  await expect(page.getByTestId('viewer-screen').locator('img')).toBeVisible();
  await capture('viewer-image');
  await getButton('viewer:zoomIn').click();
  await expect(getButton('viewer:zoomOut')).toBeVisible();
  await capture('viewer-image-zoomed');

  await openFile('Showroom tour.webm', Buffer.from(await page.evaluate(recordVideo)));
  await expect(page.locator('video')).toHaveJSProperty('ended', true);
  await capture('viewer-video');

  await openFile('Call with Marta.wav', buildToneWav(12));
  await expect(getButton('chat:audio.play')).toBeVisible();
  await capture('viewer-audio');
});

test('files that cannot be shown', async ({ page, openFile, translate, capture }) => {
  await openFile('Floor plan.dwg', Buffer.alloc(240_000, 1));
  await capture('viewer-unsupported');

  await openFile('Scan.pdf', '%PDF-1.7\n1 0 obj');
  await expect(page.getByText(translate('viewer:problems.damaged.title'))).toBeVisible();
  await capture('viewer-damaged');
});

test('download', async ({ page, phone, openFile, translate, capture }) => {
  const download = new Promise((resolve) => page.route('**/attachments/*/file', resolve));
  await openFile('Retainer 2026–27.pdf', buildAgreementPdf(AGREEMENT));
  await capture('viewer-downloading');

  await (await download).fulfill({ status: 500, headers: { 'Access-Control-Allow-Origin': '*' } });
  await expect(page.getByText(translate('viewer:failed.title'))).toBeVisible();
  await capture('viewer-failed');

  await phone.goOffline();
  await expect(page.getByText(translate('viewer:offline.title'))).toBeVisible();
  await capture('viewer-offline');
});
