// An amount is a decimal string with at least two decimal places, as in the API.
import Decimal from 'decimal.js';

import { getCurrencyDecimals } from './currencies';
import { memoize } from './memoize';

const AMOUNT_LIMIT = 1_000_000_000;
const MIN_DECIMALS = 2;

const CURRENCY_SYMBOL = /[A-Z]{1,3}\$|\p{Sc}/u;
const UNGROUPED_NUMBER = /^(\d*)(?:[.,](\d*))?$/;
// Groups of two digits are the Indian style, as in 1,50,000.
const GROUPED_NUMBER = /^([1-9]\d{0,2}([., '])(?:\d{2,3}\2)*\d{3})(?:(?!\2)[.,](\d*))?$/;

const getDecimalSeparator = memoize((locale) =>
  new Intl.NumberFormat(locale).format(1.5).includes(',') ? ',' : '.',
);

function toAmount(value, minDecimals = MIN_DECIMALS) {
  return value.toFixed(Math.max(minDecimals, value.decimalPlaces()));
}

function removeCurrency(text, currency) {
  const upperCaseText = text.toUpperCase().replace(/\s+/g, ' ').replace(/’/g, "'");
  return upperCaseText.replace(currency, ' ').replace(CURRENCY_SYMBOL, ' ').trim();
}

// Either separator may mark decimals. Only a number such as 1.500 needs the locale to decide.
function splitNumber(text, locale) {
  const ungrouped = UNGROUPED_NUMBER.exec(text);
  const grouped = GROUPED_NUMBER.exec(text);
  if (grouped && !(ungrouped && text.includes(getDecimalSeparator(locale)))) {
    return { whole: grouped[1].replace(/\D/g, ''), fraction: grouped[3] ?? '' };
  }
  if (!ungrouped || !/\d/.test(text)) return null;
  return { whole: ungrouped[1], fraction: ungrouped[2] ?? '' };
}

/**
 * Returns `{ amount }`, or `{ errorCode }` with one of `required`, `invalid`, `notPositive`,
 * `tooLarge` and `tooManyDecimals`.
 */
export function parseAmount(text, { locale, currency }) {
  if (!text?.trim()) return { errorCode: 'required' };

  const signedText = removeCurrency(text, currency);
  const digits = splitNumber(signedText.replace(/^[-−+] */, ''), locale);
  if (!digits) return { errorCode: 'invalid' };

  const value = new Decimal(`0${digits.whole}.${digits.fraction}0`);
  if (value.isZero() || /^[-−]/.test(signedText)) return { errorCode: 'notPositive' };
  if (value.gte(AMOUNT_LIMIT)) return { errorCode: 'tooLarge' };

  // Typed zeros count too: where the point marks decimals, 1.500 may still mean 1500.
  const decimals = getCurrencyDecimals(currency);
  if (
    value.decimalPlaces() > decimals ||
    digits.fraction.length > Math.max(MIN_DECIMALS, decimals)
  ) {
    return { errorCode: 'tooManyDecimals' };
  }
  return { amount: toAmount(value) };
}

/** Returns the text of an amount field, which `parseAmount` reads back as `amount`. */
export function formatAmountForInput(amount, { locale, currency }) {
  if (!amount) return '';
  const text = toAmount(new Decimal(amount), getCurrencyDecimals(currency));
  return text.replace('.', getDecimalSeparator(locale));
}

export function sumAmounts(amounts) {
  return toAmount(amounts.reduce((sum, amount) => sum.plus(amount), new Decimal(0)));
}

export function subtractAmounts(amount, subtractedAmount) {
  return toAmount(new Decimal(amount).minus(subtractedAmount));
}

export function compareAmounts(firstAmount, secondAmount) {
  return new Decimal(firstAmount).comparedTo(secondAmount);
}

/** Rounds half up to the two decimal places that the app displays. */
export function roundAmount(amount) {
  return toAmount(new Decimal(amount).toDecimalPlaces(MIN_DECIMALS, Decimal.ROUND_HALF_UP));
}
