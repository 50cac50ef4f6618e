import fc from 'fast-check';

import { getCurrencyDecimals } from './currencies';
import { formatAmountForInput, parseAmount, subtractAmounts, sumAmounts } from './money';

const PROPERTY_OPTIONS = { seed: 20270310, numRuns: 300 };
const LOCALES = ['en-US', 'es-ES', 'es-MX', 'fr-FR', 'de-CH', 'en-IN'];
const thousandths = fc.bigInt({ min: 1000n, max: 999_999_999_999n });

function toAmount(thousandthCount) {
  const fraction = String(thousandthCount % 1000n).padStart(3, '0');
  return `${thousandthCount / 1000n}.${fraction.replace(/0$/, '')}`;
}

describe.each(['en-US', 'es-ES'])('in %s', (locale) => {
  test.each([
    ['48,90', '48.90'],
    ['48.90', '48.90'],
    ['48,9', '48.90'],
    ['48,', '48.00'],
    ['.5', '0.50'],
    [' 230.4 €', '230.40'],
    ['eur 12', '12.00'],
    ['US$12', '12.00'],
    ['1.500,10', '1500.10'],
    ['1,500.10', '1500.10'],
    ['1 500,10', '1500.10'],
    ['1.500.000', '1500000.00'],
    ['999999999.99', '999999999.99'],
  ])('parses %j as %s', (text, amount) => {
    expect(parseAmount(text, { locale, currency: 'EUR' })).toEqual({ amount });
  });

  test.each([
    [' ', 'required'],
    ['1e3', 'invalid'],
    ['5k', 'invalid'],
    ['€', 'invalid'],
    [',', 'invalid'],
    ['1.2.3', 'invalid'],
    ['1,500,10', 'invalid'],
    ['12 50', 'invalid'],
    ['12€50', 'invalid'],
    ['0', 'notPositive'],
    ['-5', 'notPositive'],
    ['−€5', 'notPositive'],
    ['1000000000', 'tooLarge'],
    ['0.125', 'tooManyDecimals'],
  ])('rejects %j as %s', (text, errorCode) => {
    expect(parseAmount(text, { locale, currency: 'EUR' })).toEqual({ errorCode });
  });
});

test.each([
  ['1.500', 'es-ES', 'EUR', { amount: '1500.00' }],
  ['1,500', 'en-US', 'EUR', { amount: '1500.00' }],
  ['1.500', 'en-US', 'EUR', { errorCode: 'tooManyDecimals' }],
  ['24.125', 'en-US', 'EUR', { errorCode: 'tooManyDecimals' }],
  ['12.345', 'en-US', 'JOD', { amount: '12.345' }],
  ['1500.00', 'en-US', 'JPY', { amount: '1500.00' }],
  ['1500.50', 'en-US', 'JPY', { errorCode: 'tooManyDecimals' }],
])('reads %j in %s and %s as %j', (text, locale, currency, expected) => {
  expect(parseAmount(text, { locale, currency })).toEqual(expected);
});

test.each([
  ['1500.10', 'es-ES', 'EUR', '1500,10'],
  ['1500.00', 'en-US', 'JPY', '1500'],
  [null, 'en-US', 'EUR', ''],
])('shows %j in %s and %s as the input %j', (amount, locale, currency, expected) => {
  expect(formatAmountForInput(amount, { locale, currency })).toBe(expected);
});

describe.each([
  ['its own input text', formatAmountForInput],
  ['locale-formatted text', (amount, { locale }) => Number(amount).toLocaleString(locale)],
])('with %s', (_description, formatAmount) => {
  test('parses back every valid amount', () => {
    const settings = fc.record({
      locale: fc.constantFrom(...LOCALES),
      currency: fc.constantFrom('EUR', 'JPY', 'JOD'),
    });
    const property = fc.property(thousandths, settings, (count, options) => {
      const minorUnit = 10n ** BigInt(3 - getCurrencyDecimals(options.currency));
      const amount = toAmount(count - (count % minorUnit));

      expect(parseAmount(formatAmount(amount, options), options)).toEqual({ amount });
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

test('sums amounts exactly', () => {
  const property = fc.property(fc.array(thousandths), (counts) => {
    const expected = toAmount(counts.reduce((sum, count) => sum + count, 0n));

    expect(sumAmounts(counts.map(toAmount))).toBe(expected);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  ['1500.10', '200.05', '1300.05'],
  ['0.10', '0.30', '-0.20'],
])('%s minus %s is %s', (amount, subtractedAmount, expected) => {
  expect(subtractAmounts(amount, subtractedAmount)).toBe(expected);
});
