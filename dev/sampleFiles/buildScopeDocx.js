const { CLAUSES } = require('./agreementText');
const { buildOfficePackage, escapeXml, SCHEMAS } = require('./buildOfficePackage');

const DELIVERABLES = [
  ['Deliverable', 'Format', 'Frequency'],
  ['Campaign layouts', 'PDF and source files', 'Monthly'],
  ['Social media artwork', 'PNG', 'Weekly'],
  ['Brand guidelines', 'PDF', 'Twice a year'],
];
const BORDER_SIDES = ['top', 'left', 'bottom', 'right', 'insideH', 'insideV'];

function buildParagraph(text, { points = 11, isBold = false, spaceBefore = 60 } = {}) {
  const style = `<w:rFonts w:ascii="Arial" w:hAnsi="Arial"/>${isBold ? '<w:b/>' : ''}<w:sz w:val="${points * 2}"/>`;
  return `<w:p><w:pPr><w:spacing w:before="${spaceBefore}" w:after="60"/></w:pPr><w:r><w:rPr>${style}</w:rPr><w:t>${escapeXml(text)}</w:t></w:r></w:p>`;
}

const buildHeading = (text) => buildParagraph(text, { points: 14, isBold: true, spaceBefore: 280 });

function buildTable(rows) {
  const borders = BORDER_SIDES.map(
    (side) => `<w:${side} w:val="single" w:sz="4" w:color="BBBBBB"/>`,
  );
  const tableRows = rows.map((cells, index) => {
    const paragraphs = cells.map((text) => buildParagraph(text, { isBold: index === 0 }));
    return `<w:tr><w:tc>${paragraphs.join('</w:tc><w:tc>')}</w:tc></w:tr>`;
  });
  const grid = '<w:gridCol w:w="3000"/>'.repeat(rows[0].length);
  return `<w:tbl><w:tblPr><w:tblW w:w="5000" w:type="pct"/><w:tblBorders>${borders.join('')}</w:tblBorders><w:tblCellMar><w:left w:w="108" w:type="dxa"/><w:right w:w="108" w:type="dxa"/></w:tblCellMar></w:tblPr><w:tblGrid>${grid}</w:tblGrid>${tableRows.join('')}</w:tbl>`;
}

/** Returns the bytes of a Word document with headings and a table. */
function buildScopeDocx() {
  const body = [
    buildParagraph('Scope of work', { points: 22, isBold: true }),
    buildHeading('Deliverables'),
    buildTable(DELIVERABLES),
    ...CLAUSES.slice(0, 4).flatMap(([title, text]) => [buildHeading(title), buildParagraph(text)]),
    '<w:sectPr><w:pgSz w:w="11906" w:h="16838"/><w:pgMar w:top="1440" w:right="1440" w:bottom="1440" w:left="1440"/></w:sectPr>',
  ];
  return buildOfficePackage({
    path: 'word/document.xml',
    contentType: 'wordprocessingml.document.main',
    xml: `<w:document xmlns:w="${SCHEMAS}/wordprocessingml/2006/main"><w:body>${body.join('')}</w:body></w:document>`,
  });
}

module.exports = { buildScopeDocx };
