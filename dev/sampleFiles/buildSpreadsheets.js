const { buildOfficePackage, escapeXml, RELATIONSHIPS, SCHEMAS } = require('./buildOfficePackage');

const NAMESPACE = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;

const SHEETS = {
  Budget: [
    ['Item', 'Hours', 'Amount'],
    ['Art direction', 24, 1800],
    ['Layout', 60, 3600],
    ['Photo retouching', 32, 1920],
    ['Print supervision', 28, 1680],
    ['Total', 144, 9000],
  ],
  Payments: [
    ['Milestone', 'Amount'],
    ['On signing', 3000],
    ['First proofs', 3000],
    ['Final files', 3000],
  ],
};

const HOURS_CSV = `Week,Task,Person,Hours
1,Plugin updates,Luis,2.5
2,"New page: Dermatología, prices",Ana,6
3,Booking form fix,Luis,1.5
4,Monthly report,Ana,1
`;

function buildCell(value, reference) {
  return typeof value === 'number'
    ? `<c r="${reference}"><v>${value}</v></c>`
    : `<c r="${reference}" t="inlineStr"><is><t>${escapeXml(value)}</t></is></c>`;
}

function buildWorksheet(rows, sheetIndex) {
  const sheetRows = rows.map((values, rowIndex) => {
    const cells = values.map((value, index) => buildCell(value, `${'ABC'[index]}${rowIndex + 1}`));
    return `<row r="${rowIndex + 1}">${cells.join('')}</row>`;
  });
  return {
    path: `xl/worksheets/sheet${sheetIndex + 1}.xml`,
    contentType: 'spreadsheetml.worksheet',
    relationship: 'worksheet',
    xml: `<worksheet ${NAMESPACE}><cols><col min="1" max="1" width="20" customWidth="1"/></cols><sheetData>${sheetRows.join('')}</sheetData></worksheet>`,
  };
}

/** Returns the bytes of a workbook with two sheets. */
function buildBudgetXlsx() {
  const sheets = Object.keys(SHEETS).map(
    (name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  );
  const workbook = {
    path: 'xl/workbook.xml',
    contentType: 'spreadsheetml.sheet.main',
    xml: `<workbook ${NAMESPACE} xmlns:r="${RELATIONSHIPS}"><sheets>${sheets.join('')}</sheets></workbook>`,
  };
  return buildOfficePackage(workbook, Object.values(SHEETS).map(buildWorksheet));
}

const buildHoursCsv = () => Buffer.from(HOURS_CSV);

module.exports = { buildBudgetXlsx, buildHoursCsv };
