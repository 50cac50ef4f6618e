const { RELATIONSHIPS, SCHEMAS } = require('./buildOfficePackage');
const { buildRelationshipsXml, zipParts } = require('./zipParts');

const NAMESPACE = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const CLIENTS = ['Lumen SA', 'Clínica Sur', 'Café Olmo', 'Álamo Viajes'];
const HEADINGS = ['Date', 'Client', 'Amount', 'Tax', 'Invoice'];
const MARCH_1_2027 = 46447;
// Plain, bold, a date, an amount in euros and a percentage.
const STYLES = `<styleSheet ${NAMESPACE}><numFmts><numFmt numFmtId="164" formatCode="#,##0.00\\ &quot;€&quot;"/></numFmts><fonts><font/><font><b/></font></fonts><cellXfs><xf numFmtId="0" fontId="0"/><xf numFmtId="0" fontId="1"/><xf numFmtId="14"/><xf numFmtId="164"/><xf numFmtId="9"/></cellXfs></styleSheet>`;

const buildWorksheet = (rows) =>
  `<worksheet ${NAMESPACE}><sheetData>${rows.join('')}</sheetData></worksheet>`;

function buildInvoiceRow(index) {
  const cells = [
    `<c s="2"><v>${MARCH_1_2027 + (index % 365)}</v></c>`,
    `<c t="s"><v>${HEADINGS.length + (index % CLIENTS.length)}</v></c>`,
    `<c s="3"><v>${1234.5 + ((index * 731) % 4000)}</v></c>`,
    '<c s="4"><v>0.21</v></c>',
    `<c t="str"><f>"F-"&amp;ROW()-1</f><v>F-${index + 1}</v></c>`,
  ];
  return `<row>${cells.join('')}</row>`;
}

/** A workbook with `invoiceCount` formatted rows, an empty sheet and a hidden one. */
function buildLedgerXlsx(invoiceCount) {
  const headingCells = HEADINGS.map((_, index) => `<c s="1" t="s"><v>${index}</v></c>`);
  const invoiceRows = Array.from({ length: invoiceCount }, (_, index) => buildInvoiceRow(index));
  const strings = [...HEADINGS, ...CLIENTS].map((text) => `<si><t>${text}</t></si>`);

  return zipParts('xl/workbook.xml', {
    'xl/workbook.xml': `<workbook ${NAMESPACE} xmlns:r="${RELATIONSHIPS}"><sheets><sheet name="Invoices" r:id="invoices"/><sheet name="Q&amp;A" r:id="empty"/><sheet name="Lookup" state="hidden" r:id="empty"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': buildRelationshipsXml({
      invoices: ['worksheet', 'worksheets/sheet1.xml'],
      empty: ['worksheet', '/xl/worksheets/sheet2.xml'],
      styles: ['styles', 'styles.xml'],
      strings: ['sharedStrings', 'sharedStrings.xml'],
    }),
    'xl/worksheets/sheet1.xml': buildWorksheet([
      `<row>${headingCells.join('')}</row>`,
      ...invoiceRows,
    ]),
    'xl/worksheets/sheet2.xml': buildWorksheet([]),
    'xl/styles.xml': STYLES,
    'xl/sharedStrings.xml': `<sst ${NAMESPACE}>${strings.join('')}</sst>`,
  });
}

module.exports = { buildLedgerXlsx };
