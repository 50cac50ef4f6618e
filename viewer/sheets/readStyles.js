import { format, getFormatFromId, isDateFormat, isValidFormat } from 'numfmt';

import { listElements } from './parseXml';

const DAYS_FROM_1900_TO_1904 = 1462;
const FIRST_CUSTOM_FORMAT_ID = 164;
const ALIGNMENTS = ['left', 'center', 'right'];

function getBuiltInPattern(formatId, locale) {
  return formatId < FIRST_CUSTOM_FORMAT_ID ? getFormatFromId(formatId, locale) : 'General';
}

/** Returns a function that formats a number as the spreadsheet application would in `locale`. */
function createNumberFormatter(givenPattern, { locale, uses1904Dates }) {
  const pattern = givenPattern && isValidFormat(givenPattern) ? givenPattern : 'General';
  const dayOffset = uses1904Dates && isDateFormat(pattern) ? DAYS_FROM_1900_TO_1904 : 0;

  return (value) => {
    // "General" would turn a phone number into 3.46001E+10.
    if (pattern === 'General' && Number.isSafeInteger(value)) return String(value);
    return format(pattern, value + dayOffset, { locale, throws: false }).trim();
  };
}

/** Returns `{ formatNumber, isBold, isItalic, alignment }` for each cell style, at least one. */
export function readStyles(xml, options) {
  const patterns = new Map();
  const fonts = [];
  const cellFormats = [];

  for (const { name, parentName, attributes } of xml ? listElements(xml) : []) {
    const isOn = attributes.val !== '0' && attributes.val !== 'false';
    if (parentName === 'numFmts') patterns.set(attributes.numFmtId, attributes.formatCode);
    else if (parentName === 'fonts') fonts.push({});
    else if (parentName === 'cellXfs') cellFormats.push(attributes);
    // Fonts after the cell formats belong to conditional formats.
    else if (cellFormats.length === 0 && parentName === 'font') fonts.at(-1)[name] = isOn;
    else if (cellFormats.length > 0 && name === 'alignment' && parentName === 'xf') {
      cellFormats.at(-1).horizontal = attributes.horizontal;
    }
  }

  return (cellFormats.length > 0 ? cellFormats : [{}]).map(({ numFmtId, fontId, horizontal }) => ({
    formatNumber: createNumberFormatter(
      patterns.get(numFmtId) ?? getBuiltInPattern(Number(numFmtId), options.locale),
      options,
    ),
    isBold: Boolean(fonts[fontId]?.b),
    isItalic: Boolean(fonts[fontId]?.i),
    alignment: ALIGNMENTS.find((alignment) => alignment === horizontal),
  }));
}
