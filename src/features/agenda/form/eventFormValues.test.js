import { buildEvent } from '../../../../dev/testing/buildRecords';
import { getChangedEventFields, toEventFields } from '../eventDrafts';
import { moveStart, switchAllDay, toSavedDraft } from './eventFormValues';
import { eventSchema } from './eventSchema';
import { readFormSource } from './readFormSource';

const timeZone = 'Europe/Madrid';

function openForm({ record = null, date = '2027-03-10', now = '2027-03-01T10:20:00+01:00' } = {}) {
  return readFormSource(null, { record, params: { date } }, { now: Date.parse(now), timeZone })
    .initialValues;
}

function getSavedChanges(record, changes) {
  const values = openForm({ record });
  return getChangedEventFields(
    toSavedDraft(values, values),
    toSavedDraft({ ...values, ...changes }, values),
  );
}

describe('a new event', () => {
  test.each([
    [
      'at 09:00 on another day',
      {},
      { startDate: '2027-03-10', startTime: '09:00', endTime: '10:00' },
    ],
    [
      'at the next full hour today',
      { date: '2027-03-01' },
      { startTime: '11:00', endTime: '12:00' },
    ],
    [
      'today in the last hour',
      { now: '2027-03-10T23:30:00+01:00' },
      { startDate: '2027-03-10', startTime: '23:00' },
    ],
    ['today for an invalid date', { date: '2027-02-31' }, { startDate: '2027-03-01' }],
  ])('opens %s', (_, options, expected) => {
    expect(openForm(options)).toMatchObject(expected);
  });

  test('keeps its length when the start moves toward midnight', () => {
    expect(moveStart(openForm(), { startTime: '23:30' })).toMatchObject({
      endDayOffset: 1,
      endTime: '00:30',
    });
  });

  test('repeats on the weekday of its moved start', () => {
    expect(moveStart(openForm(), { startDate: '2027-03-12' }).rule.repeatWeekdays).toEqual([5]);
  });

  test('stores all-day dates at midnight UTC, with an all-day reminder', () => {
    const values = { ...openForm(), ...switchAllDay(openForm(), true), endDayOffset: 2 };

    expect(toEventFields(toSavedDraft(values, values))).toMatchObject({
      start: '2027-03-10T00:00:00Z',
      end: '2027-03-12T00:00:00Z',
      reminderMin: 900,
    });
  });
});

describe('an edit', () => {
  const event = buildEvent({ timeZone: 'America/Lima' });

  test('leaves the times and the zone alone when only the title changes', () => {
    expect(getSavedChanges(event, { title: 'Demo' })).toEqual({ title: 'Demo' });
  });

  test("takes the phone's zone when the event starts to repeat", () => {
    const rule = { isWeekly: true, repeatWeekdays: [3], repeatUntil: null };

    expect(getSavedChanges(event, { rule })).toMatchObject({
      timeZone,
      start: event.start,
      repeatWeekdays: [3],
    });
  });
});

test.each([
  ['endTime', 'endBeforeStart', { endTime: '08:59' }],
  ['endTime', 'endBeforeStart', { allDay: true, endDayOffset: -1 }],
  ['endTime', 'yearOutOfRange', { startDate: '1899-12-31' }],
  ['rule', 'weekdayRequired', { rule: { isWeekly: true, repeatWeekdays: [], repeatUntil: null } }],
  [
    'rule',
    'noOccurrence',
    { rule: { isWeekly: true, repeatWeekdays: [1], repeatUntil: '2027-03-14' } },
  ],
])('reports on %s the error %s', (field, code, changes) => {
  const { error } = eventSchema.safeParse({ ...openForm(), title: 'Demo', ...changes });

  expect(error.issues).toMatchObject([{ path: [field], message: `agenda:errors.${code}` }]);
});
