import fc from 'fast-check';

import { toInstant, toLocalDate, toLocalTime } from './timeZones';

const PROPERTY_OPTIONS = { seed: 20270310, numRuns: 500 };
const timeZones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
const timestamps = fc
  .noBias(fc.integer({ min: Date.UTC(1980, 0) / 60_000, max: Date.UTC(2060, 0) / 60_000 }))
  .map((minuteCount) => minuteCount * 60_000);

function toLocalDateTime(instant, timeZone) {
  return [toLocalDate(instant, timeZone), toLocalTime(instant, timeZone)];
}

test.each([
  ['2027-03-01T02:00:00Z', 'America/Lima', '2027-02-28', '21:00'],
  ['2027-02-28T11:00:00Z', 'Pacific/Auckland', '2027-03-01', '00:00'],
  ['2027-03-10T12:00:00+02:00', 'Asia/Kathmandu', '2027-03-10', '15:45'],
  ['2027-03-28T00:59:59.999Z', 'Europe/Madrid', '2027-03-28', '01:59'],
  ['2027-03-28T01:00:00Z', 'Europe/Madrid', '2027-03-28', '03:00'],
  [-60_000, 'UTC', '1969-12-31', '23:59'],
])('%s in %s is %s %s', (instant, timeZone, date, time) => {
  expect(toLocalDateTime(instant, timeZone)).toEqual([date, time]);
});

test.each([
  ['2027-03-28', '02:30', 'Europe/Madrid', '2027-03-28T01:30:00.000Z'],
  ['2027-03-14', '02:30', 'America/New_York', '2027-03-14T07:30:00.000Z'],
  ['2027-09-05', '00:00', 'America/Santiago', '2027-09-05T04:00:00.000Z'],
  ['2027-10-03', '02:15', 'Australia/Lord_Howe', '2027-10-02T15:45:00.000Z'],
  ['2011-12-30', '12:00', 'Pacific/Apia', '2011-12-30T22:00:00.000Z'],
])('moves the nonexistent %s %s in %s forward by the gap', (date, time, timeZone, expected) => {
  expect(toInstant(date, time, timeZone)).toBe(expected);
});

test.each([
  ['2027-10-31', '02:30', 'Europe/Madrid', '2027-10-31T00:30:00.000Z'],
  ['2027-11-07', '01:30', 'America/New_York', '2027-11-07T05:30:00.000Z'],
  ['2027-04-04', '02:30', 'Pacific/Auckland', '2027-04-03T13:30:00.000Z'],
])('takes the first instant of the ambiguous %s %s in %s', (date, time, timeZone, expected) => {
  expect(toInstant(date, time, timeZone)).toBe(expected);
});

test.each([
  ['2027-03-28', '03:00', '2027-03-28T01:00:00.000Z'],
  ['2027-10-31', '03:00', '2027-10-31T02:00:00.000Z'],
])('uses the new offset at %s %s, right after a clock change', (date, time, expected) => {
  expect(toInstant(date, time, 'Europe/Madrid')).toBe(expected);
});

test('agrees with Intl in every time zone', () => {
  const property = fc.property(timestamps, timeZones, (timestamp, timeZone) => {
    const expected = new Date(timestamp).toLocaleString('sv-SE', { timeZone }).slice(0, 16);

    expect(toLocalDateTime(timestamp, timeZone).join(' ')).toBe(expected);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test('converts an existing local time to an instant with that local time', () => {
  const property = fc.property(timestamps, timeZones, (timestamp, timeZone) => {
    const [date, time] = toLocalDateTime(timestamp, timeZone);

    expect(toLocalDateTime(toInstant(date, time, timeZone), timeZone)).toEqual([date, time]);
  });
  fc.assert(property, PROPERTY_OPTIONS);
});

test("reads a zone that the phone does not know as the phone's own", () => {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();

  expect(toInstant('2027-03-10', '09:00', 'Europe/Unknown')).toBe(
    toInstant('2027-03-10', '09:00', timeZone),
  );
});
