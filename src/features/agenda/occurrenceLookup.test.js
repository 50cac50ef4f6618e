import { buildEvent } from '../../../dev/testing/buildRecords';
import { createStubbedRuntime } from '../../../dev/testing/createStubbedRuntime';
import { findDefaultOccurrence, findLinkedOccurrence } from './occurrenceLookup';

// Wednesdays 10, 17 and 24 March, from 09:00 to 10:00 UTC.
const SERIES = buildEvent({ repeatWeekdays: [3], repeatUntil: '2027-03-24' });

const getClock = (instant) => ({ now: Date.parse(instant), timeZone: 'Europe/Madrid' });

test.each([
  ['the first occurrence before the series', '2020-01-01T00:00:00Z', '2027-03-10'],
  ['the occurrence in progress', '2027-03-17T09:30:00Z', '2027-03-17'],
  ['the next occurrence once one ends', '2027-03-17T10:00:00Z', '2027-03-24'],
  ['the last occurrence after the series', '2030-01-01T00:00:00Z', '2027-03-24'],
])('defaults to %s', (_, instant, expected) => {
  expect(findDefaultOccurrence(SERIES, getClock(instant)).date).toBe(expected);
});

test('finds no occurrence in an emptied series', () => {
  expect(
    findDefaultOccurrence({ ...SERIES, repeatUntil: '2027-03-09' }, getClock('2027-03-01')),
  ).toBeNull();
});

test('follows a linked date to the event that a split gave it to', async () => {
  const continuation = buildEvent({
    seriesId: SERIES.id,
    start: '2027-03-31T09:00:00Z',
    end: '2027-03-31T10:00:00Z',
    repeatWeekdays: [3],
  });
  const { records } = await createStubbedRuntime({ events: [SERIES, continuation] });

  const occurrence = findLinkedOccurrence(
    records,
    { event: SERIES, date: '2027-04-07' },
    getClock('2027-03-01'),
  );

  expect(occurrence.id).toBe(`${continuation.id}:2027-04-07`);
});

test.each(['2027-02-31', 'soon', '2027-03-11'])(
  'shows the next occurrence for the linked date %s',
  async (date) => {
    const { records } = await createStubbedRuntime({ events: [SERIES] });

    expect(
      findLinkedOccurrence(records, { event: SERIES, date }, getClock('2027-03-12')).date,
    ).toBe('2027-03-17');
  },
);
