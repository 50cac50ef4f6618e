import fc from 'fast-check';

import { addDays, getWeekday } from '../../../lib/dates';
import { occursOn } from '../schedules';
import { canMoveWeekday, moveWeekday } from './moveWeekday';

const DATES = Array.from({ length: 200 }, (_, index) => addDays('2027-01-01', index));
const dates = fc.constantFrom(...DATES.slice(60, 120));

const schedules = fc.record({
  startDate: dates,
  repeatUntil: dates,
  repeatWeekdays: fc.uniqueArray(fc.nat(6), { minLength: 1, maxLength: 4 }),
  excludedDates: fc.uniqueArray(dates),
});

const listDates = (schedule) => DATES.filter((date) => occursOn(schedule, date));

test('moves each date of one weekday, and gains or loses no other date', () => {
  const property = fc.property(
    schedules,
    dates,
    fc.integer({ min: -20, max: 20 }),
    (schedule, fromDate, dayShift) => {
      const move = { fromDate, toDate: addDays(fromDate, dayShift) };
      fc.pre(canMoveWeekday(schedule, move));
      const expected = listDates(schedule).map((date) =>
        getWeekday(date) === getWeekday(fromDate) ? addDays(date, dayShift) : date,
      );

      expect(listDates(moveWeekday(schedule, move))).toEqual(expected.sort());
    },
  );

  fc.assert(property, { seed: 20270301, numRuns: 1000 });
});
