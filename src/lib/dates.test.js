import {
  addDays,
  addMonths,
  countDaysBetween,
  getMonth,
  getMonthRange,
  getWeekday,
  toAllDayInstant,
} from './dates';

const DAY_CASES = [
  ['2027-03-10', 0, '2027-03-10'],
  ['2027-03-27', 2, '2027-03-29'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
];

test.each(DAY_CASES)('%s plus %d days is %s', (date, dayCount, expected) => {
  expect(addDays(date, dayCount)).toBe(expected);
});

test.each(DAY_CASES)('%s is %d days before %s', (firstDate, expected, lastDate) => {
  expect(countDaysBetween(firstDate, lastDate)).toBe(expected);
});

test.each([
  ['2027-03-07', 0],
  ['2027-03-13', 6],
  ['1969-07-20', 0],
])('%s is weekday %d', (date, expected) => {
  expect(getWeekday(date)).toBe(expected);
});

test('puts the first day of a month in that month', () => {
  expect(getMonth('2027-03-01')).toBe('2027-03');
});

test.each([
  ['2027-01', 1, '2027-02'],
  ['2027-01', -1, '2026-12'],
  ['2027-11', 14, '2029-01'],
])('%s plus %d months is %s', (month, monthCount, expected) => {
  expect(addMonths(month, monthCount)).toBe(expected);
});

test.each([
  ['2027-02', '2027-02-28'],
  ['2028-02', '2028-02-29'],
  ['2027-12', '2027-12-31'],
])('%s ends on %s', (month, lastDate) => {
  expect(getMonthRange(month)).toEqual({ firstDate: `${month}-01`, lastDate });
});

test('represents an all-day date as midnight UTC', () => {
  expect(toAllDayInstant('2027-03-10')).toBe('2027-03-10T00:00:00.000Z');
});
