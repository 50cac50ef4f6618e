const { PDFDocument, PageSizes, StandardFonts, layoutMultilineText } = require('pdf-lib');

const { CLAUSES } = require('./agreementText');

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
const MARGIN = 68;
const CLAUSES_PER_PAGE = 4;

function createPageWriter(page) {
  let y = PAGE_HEIGHT - MARGIN;

  return function writeParagraph(text, { font, size, spaceAfter }) {
    const bounds = { x: 0, y: 0, width: PAGE_WIDTH - 2 * MARGIN, height: PAGE_HEIGHT };
    for (const line of layoutMultilineText(text, { font, fontSize: size, bounds }).lines) {
      y -= size * 1.5;
      page.drawText(line.text, { x: MARGIN, y, font, size });
    }
    y -= spaceAfter;
  };
}

/** Resolves to the bytes of a three-page agreement with selectable text. */
async function buildAgreementPdf({ title, clientName }) {
  const pdf = await PDFDocument.create();
  const regular = await pdf.embedFont(StandardFonts.TimesRoman);
  const bold = await pdf.embedFont(StandardFonts.TimesRomanBold);
  const body = { font: regular, size: 14, spaceAfter: 22 };
  let writeParagraph = createPageWriter(pdf.addPage(PageSizes.A4));

  pdf.setTitle(title);
  writeParagraph(title, { font: bold, size: 26, spaceAfter: 0 });
  writeParagraph(`Estudio Norte (the Studio) and ${clientName} (the Client)`, body);
  CLAUSES.forEach(([heading, text], index) => {
    if (index > 0 && index % CLAUSES_PER_PAGE === 0) {
      writeParagraph = createPageWriter(pdf.addPage(PageSizes.A4));
    }
    writeParagraph(`${index + 1}. ${heading}`, { font: bold, size: 16, spaceAfter: 4 });
    writeParagraph(text, body);
  });
  for (const party of ['Estudio Norte', clientName]) {
    writeParagraph(`Signed for ${party}: ________________________`, { ...body, spaceAfter: 36 });
  }
  pdf.getPages().forEach((page, index, pages) => {
    const position = { x: PAGE_WIDTH / 2 - 10, y: MARGIN / 2 };
    page.drawText(`${index + 1} / ${pages.length}`, { ...position, font: regular, size: 10 });
  });
  return pdf.save();
}

module.exports = { buildAgreementPdf };
