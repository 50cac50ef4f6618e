import { createFormatters } from './formatters';

const british = createFormatters({ locale: 'en-GB', timeZone: 'UTC', uses24HourClock: false });
const spanish = createFormatters({
  locale: 'es-ES',
  timeZone: 'Europe/Madrid',
  uses24HourClock: true,
});

// Commas and kinds of space vary between ICU versions.
function normalizePunctuation(text) {
  return text.replace(/,?\s/g, ' ');
}

test.each([
  ['short', undefined, '10 Mar'],
  ['weekday', undefined, 'Wed 10 Mar'],
  ['long', undefined, 'Wednesday 10 March'],
  ['dayMonth', undefined, '10 March'],
  ['full', undefined, '10 March 2027'],
  ['short', '2027-12-31', '10 Mar'],
  ['short', '2028-01-01', '10 Mar 2027'],
])('formats a date in the %s style, with today %s, as %j', (style, today, expected) => {
  expect(normalizePunctuation(british.formatDate('2027-03-10', style, today))).toBe(expected);
});

test.each(['America/Lima', 'Pacific/Auckland'])('does not shift a date in %s', (timeZone) => {
  const { formatDate } = createFormatters({ locale: 'en-US', timeZone });

  expect(formatDate('2027-03-01', 'short')).toBe('Mar 1');
});

test.each([
  ['long', 'Marzo'],
  ['short', 'Mar'],
  ['withYear', 'Marzo de 2027'],
])('capitalizes a month in the %s style', (style, expected) => {
  expect(spanish.formatMonth('2027-03', style)).toBe(expected);
});

test.each([
  [0, 'long', 'Sunday'],
  [1, 'short', 'Mon'],
  [6, 'narrow', 'S'],
])('formats weekday %d in the %s style as %j', (weekday, style, expected) => {
  expect(british.formatWeekday(weekday, style)).toBe(expected);
});

test('formats an instant in the given time zone', () => {
  expect(spanish.formatTime('2027-03-10T15:30:00Z')).toBe('16:30');
});

test('prefers the 12-hour setting to the clock of the locale', () => {
  expect(normalizePunctuation(british.formatClockTime('12:30'))).toBe('12:30 pm');
});

test.each([
  ['1300.05', false, '€1,300.05'],
  ['1.005', false, '€1.01'],
  ['-200.05', false, '−€200.05'],
  ['1500.10', true, '+€1,500.10'],
  ['-0.004', true, '€0.00'],
  ['900719925474099.01', false, '€900,719,925,474,099.01'],
])('formats the amount %s, with signed %s, as %j', (amount, signed, expected) => {
  expect(british.formatMoney(amount, 'EUR', { signed })).toBe(expected);
});

test.each([
  ['formatNumber', 50_000, '50.000'],
  ['formatPercent', 25, '25 %'],
  ['formatFileSize', 512, '512 B'],
  ['formatFileSize', 860_160, '840 KB'],
  ['formatFileSize', 1_258_291, '1,2 MB'],
  ['formatFileSize', 104_857_600, '100 MB'],
  ['formatDuration', 6.98, '0:07'],
  ['formatDuration', 300, '5:00'],
  ['formatDuration', 3725, '1:02:05'],
  ['formatDuration', NaN, '0:00'],
])('%s(%d) is %j in Spanish', (functionName, value, expected) => {
  expect(normalizePunctuation(spanish[functionName](value))).toBe(expected);
});
