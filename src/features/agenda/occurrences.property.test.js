import fc from 'fast-check';

import { createStubbedRuntime } from '../../../dev/testing/createStubbedRuntime';
import { addDays } from '../../lib/dates';
import { listRangeOccurrences } from './eventIndexes';
import { listOccurrences } from './occurrences';

const OPTIONS = { seed: 20270301, numRuns: 300 };
const QUARTER_HOUR_MS = 900_000;
const TIME_ZONES = [
  'UTC',
  'Europe/Madrid',
  'America/New_York',
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

const wallClockFormats = new Map(
  TIME_ZONES.map((timeZone) => [
    timeZone,
    new Intl.DateTimeFormat('sv-SE', { timeZone, dateStyle: 'short', timeStyle: 'short' }),
  ]),
);

/** Reads `[date, time]` from Intl, independently of the app's own time zone code. */
const readWallClock = (instant, timeZone) =>
  wallClockFormats.get(timeZone).format(new Date(instant)).split(' ');

const dates = fc.integer({ min: 0, max: 400 }).map((offset) => addDays('2027-01-01', offset));

const ranges = fc
  .record({ firstDate: dates, dayCount: fc.nat(42), timeZone: fc.constantFrom(...TIME_ZONES) })
  .map(({ dayCount, ...range }) => ({ ...range, lastDate: addDays(range.firstDate, dayCount) }));

const events = fc
  .record({
    date: dates,
    startQuarter: fc.nat(95),
    quarterCount: fc.oneof(fc.nat(12), fc.nat(4000)),
    allDay: fc.boolean(),
    timeZone: fc.constantFrom(...TIME_ZONES),
    repeatWeekdays: fc.uniqueArray(fc.nat(6)),
    repeatUntil: fc.option(dates),
    excludedDates: fc.array(dates, { maxLength: 40 }),
  })
  .map(({ date, startQuarter, quarterCount, ...event }) => {
    const start = Date.parse(date) + (event.allDay ? 0 : startQuarter * QUARTER_HOUR_MS);
    const length =
      (event.allDay ? quarterCount - (quarterCount % 96) : quarterCount) * QUARTER_HOUR_MS;
    return {
      ...event,
      start: new Date(start).toISOString(),
      end: new Date(start + length).toISOString(),
    };
  });

const weeklyEvents = events.filter((event) => event.repeatWeekdays.length > 0);

const widenRange = (range, dayCount) => ({
  ...range,
  firstDate: addDays(range.firstDate, -dayCount),
  lastDate: addDays(range.lastDate, dayCount),
});

const checkProperty = (...parameters) => fc.assert(fc.property(...parameters), OPTIONS);

test('a range holds exactly the occurrences of a wider range that touch it', () => {
  checkProperty(events, ranges, (event, range) => {
    const expected = listOccurrences(event, widenRange(range, 50)).filter(
      ({ firstDate, lastDate }) => firstDate <= range.lastDate && lastDate >= range.firstDate,
    );

    expect(listOccurrences(event, range)).toEqual(expected);
  });
});

test('a weekly event starts on each selected date that is not excluded, in order', () => {
  checkProperty(weeklyEvents, ranges, (event, range) => {
    const [startDate] = readWallClock(event.start, event.allDay ? 'UTC' : event.timeZone);
    const rangeDates = Array.from({ length: 30 }, (_, index) => addDays(range.firstDate, index));
    const expected = rangeDates.filter(
      (date) =>
        date >= startDate &&
        date <= (event.repeatUntil ?? date) &&
        event.repeatWeekdays.includes(new Date(date).getUTCDay()) &&
        !event.excludedDates.includes(date),
    );

    const actual = listOccurrences(event, widenRange(range, 35)).map(({ date }) => date);

    expect(actual.filter((date) => rangeDates.includes(date))).toEqual(expected);
  });
});

test('a timed repeat keeps its local start, unless a clock change skips that time', () => {
  checkProperty(
    weeklyEvents.filter(({ allDay }) => !allDay),
    ranges,
    (event, range) => {
      const [, time] = readWallClock(event.start, event.timeZone);

      for (const { date, start } of listOccurrences(event, range)) {
        const hasTime = (quarterOffset) =>
          readWallClock(Date.parse(start) + quarterOffset * QUARTER_HOUR_MS, event.timeZone)[1] ===
          time;
        const isSkipped = !hasTime(0) && ![-4, -2, 2, 4].some(hasTime);
        if (isSkipped) continue;
        expect(readWallClock(start, event.timeZone)).toEqual([date, time]);
      }
    },
  );
});

test("an occurrence starts on its date in the viewer's zone, or on a fixed date if all-day", () => {
  checkProperty(events, ranges, (event, range) => {
    for (const { start, firstDate } of listOccurrences(event, range)) {
      expect(firstDate).toBe(readWallClock(start, event.allDay ? 'UTC' : range.timeZone)[0]);
    }
  });
});

test('the index finds every occurrence that a scan of all events finds', async () => {
  const allEvents = fc
    .sample(events, OPTIONS)
    .map((event, index) => ({ ...event, id: String(index) }));
  const { records } = await createStubbedRuntime({ events: allEvents });

  checkProperty(ranges, (range) => {
    const expected = allEvents.flatMap((event) =>
      listOccurrences(event, range).map(({ date }) => `${event.id}:${date}`),
    );

    const actual = listRangeOccurrences(records, range).map(({ id }) => id);

    expect(actual.sort()).toEqual(expected.sort());
  });
});
