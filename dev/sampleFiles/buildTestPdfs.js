const { randomBytes } = require('node:crypto');

const { degrees, PageSizes, PDFDocument, PDFName, PDFString, StandardFonts } = require('pdf-lib');

async function createPdf(pageCount) {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  const pages = Array.from({ length: pageCount }, (_, index) => {
    const page = pdf.addPage(PageSizes.A4);
    page.drawText(`Sheet ${index + 1}`, { x: 60, y: 760, size: 28, font });
    return page;
  });
  return { pdf, pages, font };
}

function addContent(page, operators) {
  const { context } = page.doc;
  page.node.addContentStream(context.register(context.stream(operators)));
}

function addImage(page, data, properties) {
  const { context } = page.doc;
  const image = context.stream(data, { Type: 'XObject', Subtype: 'Image', ...properties });
  page.node.setXObject(PDFName.of('Scan'), context.register(image));
  addContent(page, 'q 475 0 0 600 60 100 cm /Scan Do Q');
}

/** Each page is headed "Sheet N". `linesByPage` maps a page number to more lines of text. */
async function buildNumberedPdf(pageCount, linesByPage = {}) {
  const { pdf, pages, font } = await createPdf(pageCount);
  for (const [pageNumber, lines] of Object.entries(linesByPage)) {
    pages[pageNumber - 1].drawText(lines.join('\n'), { x: 60, y: 420, size: 14, font });
  }
  return pdf.save();
}

/** Each page holds its own 170 KB picture, so 300 pages make 50 MB. */
async function buildIllustratedPdf(pageCount) {
  const { pdf, pages } = await createPdf(pageCount);
  const image = { Width: 360, Height: 486, ColorSpace: 'DeviceGray', BitsPerComponent: 8 };
  pages.forEach((page) => addImage(page, randomBytes(image.Width * image.Height), image));
  return pdf.save({ useObjectStreams: false });
}

/** A page with a black picture in the fax encoding that office scanners use. */
async function buildScannedPdf() {
  const { pdf, pages } = await createPdf(1);
  // In CCITT Group 4, each 1 bit repeats the row above.
  addImage(pages[0], new Uint8Array(8).fill(0xff), {
    Width: 64,
    Height: 64,
    ColorSpace: 'DeviceGray',
    BitsPerComponent: 1,
    Filter: 'CCITTFaxDecode',
    DecodeParms: { K: -1, Columns: 64, Rows: 64, BlackIs1: true },
  });
  return pdf.save();
}

/** An A4 page, a rotated A4 page and a square page. */
async function buildMixedSizePdf() {
  const { pdf, pages } = await createPdf(3);
  pages[1].setRotation(degrees(90));
  pages[2].setSize(1600, 1600);
  return pdf.save();
}

/** A page whose center holds a text field with `value`. */
async function buildFormPdf(value) {
  const { pdf, pages } = await createPdf(1);
  const field = pdf.getForm().createTextField('name');
  field.setText(value);
  field.addToPage(pages[0], { x: 150, y: 390, width: 300, height: 60, borderWidth: 0 });
  return pdf.save();
}

/** Japanese text in a font that is not embedded, which only a character map can decode. */
async function buildJapanesePdf(text) {
  const { pdf, pages } = await createPdf(1);
  const fontName = 'HeiseiMin-W3';
  const descendant = {
    Type: 'Font',
    Subtype: 'CIDFontType0',
    BaseFont: fontName,
    CIDSystemInfo: { Registry: PDFString.of('Adobe'), Ordering: PDFString.of('Japan1') },
    FontDescriptor: { Type: 'FontDescriptor', FontName: fontName, Flags: 6 },
  };
  const font = pdf.context.obj({
    Type: 'Font',
    Subtype: 'Type0',
    BaseFont: fontName,
    Encoding: 'UniJIS-UCS2-H',
    DescendantFonts: [descendant],
  });
  pages[0].node.setFontDictionary(PDFName.of('Japanese'), pdf.context.register(font));
  const hexText = Buffer.from(text, 'utf16le').swap16().toString('hex');
  addContent(pages[0], `BT /Japanese 40 Tf 60 420 Td <${hexText}> Tj ET`);
  return pdf.save();
}

/** Page 1 of 9 has a link to `url`, a link to page 7, and a link that runs `script`. */
async function buildLinkedPdf({ url, script = '' }) {
  const { pdf, pages, font } = await createPdf(9);
  const actions = [
    { A: { S: 'URI', URI: PDFString.of(url) } },
    { Dest: [pages[6].ref, 'Fit'] },
    { A: { S: 'JavaScript', JS: PDFString.of(script) } },
  ];
  actions.forEach((action, index) => {
    const y = 660 - index * 80;
    pages[0].drawText([url, 'Annex', 'Run'][index], { x: 60, y: y + 10, size: 20, font });
    const link = { Type: 'Annot', Subtype: 'Link', Rect: [60, y, 500, y + 40], Border: [0, 0, 0] };
    pages[0].node.addAnnot(pdf.context.register(pdf.context.obj({ ...link, ...action })));
  });
  pdf.addJavaScript('onOpen', script);
  return pdf.save();
}

module.exports = {
  buildFormPdf,
  buildIllustratedPdf,
  buildJapanesePdf,
  buildLinkedPdf,
  buildMixedSizePdf,
  buildNumberedPdf,
  buildScannedPdf,
};
