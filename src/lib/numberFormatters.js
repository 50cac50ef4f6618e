import { memoize } from './memoize';
import { roundAmount } from './money';

const MINUS_SIGN = '−';
const FILE_SIZE_UNITS = ['B', 'KB', 'MB', 'GB'];
// Hermes formats only doubles, which lose cents above about 7e13.
const EXACT_CENTS_LIMIT = 1e13;

const NUMBER_STYLES = {
  plain: {},
  percent: { style: 'percent' },
  oneDecimal: { maximumFractionDigits: 1 },
};

function formatMagnitude(formatter, magnitude) {
  if (Number(magnitude) < EXACT_CENTS_LIMIT) return formatter.format(Number(magnitude));
  const [whole, cents] = magnitude.split('.');
  return formatter.format(Number(whole)).replace(/00(?=\D*$)/, cents);
}

function padTwoDigits(number) {
  return String(number).padStart(2, '0');
}

function formatDuration(seconds) {
  const totalSeconds = Math.max(0, Math.round(seconds) || 0);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const leadingUnits = hours > 0 ? `${hours}:${padTwoDigits(minutes)}` : minutes;
  return `${leadingUnits}:${padTwoDigits(totalSeconds % 60)}`;
}

export function createNumberFormatters(locale) {
  const getFormatter = memoize((style) => new Intl.NumberFormat(locale, NUMBER_STYLES[style]));
  const getMoneyFormatter = memoize(
    (currency) =>
      new Intl.NumberFormat(locale, {
        style: 'currency',
        currency,
        minimumFractionDigits: 2,
        maximumFractionDigits: 2,
      }),
  );

  /** With `signed`, a positive amount gets a plus sign. */
  function formatMoney(amount, currency, { signed = false } = {}) {
    const roundedAmount = roundAmount(amount);
    const text = formatMagnitude(getMoneyFormatter(currency), roundedAmount.replace('-', ''));
    if (Number(roundedAmount) < 0) return `${MINUS_SIGN}${text}`;
    return signed && Number(roundedAmount) > 0 ? `+${text}` : text;
  }

  function formatNumber(number) {
    return getFormatter('plain').format(number);
  }

  function formatPercent(percentage) {
    return getFormatter('percent').format(percentage / 100);
  }

  function formatFileSize(bytes) {
    let size = bytes;
    let unitIndex = 0;
    while (Math.round(size) >= 1000 && unitIndex < FILE_SIZE_UNITS.length - 1) {
      size /= 1024;
      unitIndex += 1;
    }
    const sizeText = getFormatter('oneDecimal').format(size < 10 ? size : Math.round(size));
    return `${sizeText} ${FILE_SIZE_UNITS[unitIndex]}`;
  }

  return { formatMoney, formatNumber, formatPercent, formatFileSize, formatDuration };
}
