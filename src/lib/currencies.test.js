import { CURRENCY_CODES, getCurrencyDecimals, getCurrencyName } from './currencies';

test.each([
  ['EUR', 2],
  ['COP', 2],
  ['CLP', 0],
  ['JOD', 3],
])('%s has %d decimal places', (code, expected) => {
  expect(getCurrencyDecimals(code)).toBe(expected);
});

test.each([
  ['USD', 'en', 'US Dollar'],
  ['USD', 'es', 'Dólar estadounidense'],
  ['ESP', 'es', 'ESP'],
])('names %s in %s as %j', (code, language, expected) => {
  expect(getCurrencyName(code, language)).toBe(expected);
});

test.each(['en', 'es'])('has a name for every currency in %s', (language) => {
  expect(CURRENCY_CODES.filter((code) => getCurrencyName(code, language) === code)).toEqual([]);
});
