// Hermes has no Intl.DisplayNames. The names come from the Unicode CLDR (Unicode License v3).
import currencyNames from './currencyNames.json';

const ZERO_DECIMAL_CODES = new Set(
  'BIF CLP DJF GNF ISK JPY KMF KRW PYG RWF UGX VND VUV XAF XOF XPF'.split(' '),
);
const THREE_DECIMAL_CODES = new Set('BHD IQD JOD KWD LYD OMR TND'.split(' '));

/** The ISO 4217 currencies in circulation, in alphabetical order. */
export const CURRENCY_CODES = Object.keys(currencyNames);

/** Returns the number of decimal places that ISO 4217 gives the currency. */
export function getCurrencyDecimals(code) {
  if (ZERO_DECIMAL_CODES.has(code)) return 0;
  return THREE_DECIMAL_CODES.has(code) ? 3 : 2;
}

/** Returns the name in `language` (`en` or `es`), or `code` for an unknown currency. */
export function getCurrencyName(code, language) {
  const names = currencyNames[code];
  return names?.[language] ?? names?.en ?? code;
}
