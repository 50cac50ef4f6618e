import { getNextPeriod, getPeriodEnd } from './contractPeriods';

test.each([
  ['2027-01-01', 12, '2027-12-31'],
  ['2027-03-15', 3, '2027-06-14'],
  ['2027-01-31', 1, '2027-02-28'],
  ['2028-02-29', 12, '2029-02-28'],
])('a period from %s of %i months ends on %s', (start, monthCount, expected) => {
  expect(getPeriodEnd(start, monthCount)).toBe(expected);
});

test.each([
  ['a year into a leap year', '2027-01-01', '2027-12-31', '2028-01-01', '2028-12-31'],
  ['a short month', '2027-02-01', '2027-02-28', '2027-03-01', '2027-03-31'],
  ['a mid-month quarter', '2027-01-15', '2027-04-14', '2027-04-15', '2027-07-14'],
  ['anniversary dates', '2027-03-01', '2028-03-01', '2028-03-02', '2029-03-01'],
  ['ten days', '2027-03-22', '2027-03-31', '2027-04-01', '2027-04-10'],
  ['one day', '2027-03-01', '2027-03-01', '2027-03-02', '2027-03-02'],
])('renews %s', (_, start, end, nextStart, nextEnd) => {
  expect(getNextPeriod({ start, end })).toEqual({ start: nextStart, end: nextEnd });
});
