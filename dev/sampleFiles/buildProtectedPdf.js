// Revision 2 of the standard security handler (ISO 32000-1, 7.6.3), since pdf-lib cannot encrypt.
const { createHash } = require('node:crypto');

const { PageSizes, PDFDocument, PDFHexString, PDFName } = require('pdf-lib');

const PADDING = Buffer.from(
  '28bf4e5e4e758a4164004e56fffa01082e2e00b6d0683e802f0ca9fe6453697a',
  'hex',
);
const OWNER_ENTRY = Buffer.alloc(32, 1);
const FILE_ID = Buffer.alloc(16, 2);
const ALL_PERMISSIONS = Buffer.alloc(4, 0xff);

const hashMd5 = (...parts) => createHash('md5').update(Buffer.concat(parts)).digest();
const toHexString = (bytes) => PDFHexString.of(Buffer.from(bytes).toString('hex'));

function encryptRc4(key, data) {
  const state = Array.from({ length: 256 }, (_, index) => index);
  const swap = (first, second) => ([state[first], state[second]] = [state[second], state[first]]);
  for (let i = 0, j = 0; i < 256; i++) {
    j = (j + state[i] + key[i % key.length]) % 256;
    swap(i, j);
  }

  let [i, j] = [0, 0];
  return Uint8Array.from(data, (byte) => {
    i = (i + 1) % 256;
    j = (j + state[i]) % 256;
    swap(i, j);
    return byte ^ state[(state[i] + state[j]) % 256];
  });
}

/** Resolves to a one-page PDF that shows `text` once `password` is entered. */
async function buildProtectedPdf({ password, text }) {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const { context } = pdf;
  const paddedPassword = Buffer.concat([Buffer.from(password, 'latin1'), PADDING], 32);
  const fileKey = hashMd5(paddedPassword, OWNER_ENTRY, ALL_PERMISSIONS, FILE_ID).subarray(0, 5);

  const streamRef = context.nextRef();
  const streamKey = hashMd5(fileKey, Buffer.from([streamRef.objectNumber, 0, 0, 0, 0]));
  const operators = Buffer.from(`BT /Body 24 Tf 60 760 Td (${text}) Tj ET`);
  context.assign(streamRef, context.stream(encryptRc4(streamKey.subarray(0, 10), operators)));

  const page = pdf.addPage(PageSizes.A4);
  const font = context.obj({ Type: 'Font', Subtype: 'Type1', BaseFont: 'Helvetica' });
  page.node.setFontDictionary(PDFName.of('Body'), context.register(font));
  page.node.set(PDFName.of('Contents'), streamRef);

  const entries = { O: toHexString(OWNER_ENTRY), U: toHexString(encryptRc4(fileKey, PADDING)) };
  context.trailerInfo.ID = context.obj([toHexString(FILE_ID), toHexString(FILE_ID)]);
  context.trailerInfo.Encrypt = context.register(
    context.obj({ Filter: 'Standard', V: 1, R: 2, P: -1, ...entries }),
  );
  return pdf.save({ useObjectStreams: false });
}

module.exports = { buildProtectedPdf };
