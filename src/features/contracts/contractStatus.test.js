import { getContractStatus, getElapsedPercent } from './contractStatus';

test.each([
  ['2027-02-17', 30, 'active'],
  ['2027-02-18', 30, 'active'],
  ['2027-02-19', 30, 'expiring'],
  ['2027-03-20', 30, 'expiring'],
  ['2027-03-21', 30, 'expired'],
  ['2027-03-20', 0, 'active'],
  ['2027-03-21', 0, 'expired'],
])('on %s, with %i reminder days before 20 March, is %s', (today, reminderDays, expected) => {
  expect(getContractStatus({ end: '2027-03-20', reminderDays }, today)).toBe(expected);
});

test.each([
  ['2027-02-01', 0],
  ['2027-03-06', 50],
  ['2027-03-11', 100],
  ['2028-01-01', 100],
])('on %s, %i percent of 1 to 10 March has passed', (today, expected) => {
  expect(getElapsedPercent({ start: '2027-03-01', end: '2027-03-10' }, today)).toBe(expected);
});
