import { applyAppearance } from './core/applyAppearance';
import { listenToHost, postToHost } from './core/host';
import { interceptLinks } from './core/links';
import { readDocument } from './core/readDocument';
import { createFinder } from './find/createFinder';

// Dynamic imports keep the libraries of the other formats from being evaluated.
const OPENERS = {
  pdf: async () => (await import('./pdf/openPdf')).openPdf,
  docx: async () => (await import('./office/openDocx')).openDocx,
  pptx: async () => (await import('./office/openPptx')).openPptx,
  xlsx: async () => (await import('./sheets/openSheets')).openXlsx,
  csv: async () => (await import('./sheets/openSheets')).openCsv,
  text: async () => (await import('./text/openText')).openText,
};

async function openDocument({ uri, format, locale, fontScale }) {
  // Android's WebView can report the end of one load twice.
  listenToHost('open', null);
  const [bytes, openFormat] = await Promise.all([readDocument(uri), OPENERS[format]()]);
  const findSource = await openFormat(bytes, { locale, fontScale });
  const finder = createFinder(findSource, (result) => postToHost({ type: 'matches', ...result }));
  listenToHost('find', ({ query }) => finder.search(query));
  listenToHost('stepMatch', ({ step }) => finder.stepMatch(step));
  postToHost({ type: 'opened' });
}

listenToHost('setAppearance', applyAppearance);
listenToHost('open', openDocument);
interceptLinks();
