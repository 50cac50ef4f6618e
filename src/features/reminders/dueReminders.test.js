import fc from 'fast-check';

import { buildContract, buildEvent, buildTask } from '../../../dev/testing/buildRecords';
import { createStubbedRuntime } from '../../../dev/testing/createStubbedRuntime';
import { DAY_MS } from '../../lib/dates';
import { getReminderTime, listOccurrences } from '../agenda/occurrences';
import { listDueReminders } from './dueReminders';

const NOW = Date.parse('2027-03-08T06:00:00Z');
const MEMBER = { uid: 'ana', notifyTasks: true, notifyEvents: true, notifyContracts: true };
const TIME_ZONES = ['Europe/Madrid', 'America/Lima', 'Pacific/Auckland', 'Asia/Kathmandu'];

const buildDueTask = (fields) =>
  buildTask({ dueDate: '2027-03-09T00:00:00Z', dueAllDay: true, ...fields });

async function listReminders(recordsByType, options) {
  const { records } = await createStubbedRuntime(recordsByType);
  const defaults = { member: MEMBER, now: NOW, timeZone: 'Europe/Madrid' };
  return listDueReminders(records, { ...defaults, ...options });
}

async function listFireTimes(recordsByType, options) {
  const reminders = await listReminders(recordsByType, options);
  return reminders.map(({ fireAt }) => `${new Date(fireAt).toISOString().slice(0, 16)}Z`);
}

describe('a task', () => {
  test.each([
    ['Europe/Madrid', '2027-03-09T08:00Z'],
    ['America/Lima', '2027-03-09T14:00Z'],
    ['Pacific/Auckland', '2027-03-08T20:00Z'],
  ])('reminds at 09:00 of its due day in %s', async (timeZone, expected) => {
    expect(await listFireTimes({ tasks: [buildDueTask()] }, { timeZone })).toEqual([expected]);
  });

  test('with a time reminds on the local day of that time', async () => {
    const tasks = [buildTask({ dueDate: '2027-03-09T23:30:00Z' })];

    expect(await listFireTimes({ tasks })).toEqual(['2027-03-10T08:00Z']);
  });

  test.each([
    ['assigned to the member', { assigneeUid: 'ana' }, 1],
    ['assigned to a teammate', { assigneeUid: 'luis' }, 0],
    ['that is done', { status: 'done' }, 0],
    ['with no due date', { dueDate: null }, 0],
    ['whose morning has passed', { dueDate: '2027-03-07T00:00:00Z' }, 0],
  ])('%s', async (_, fields, expectedCount) => {
    expect(await listReminders({ tasks: [buildDueTask(fields)] })).toHaveLength(expectedCount);
  });
});

describe('an event', () => {
  test('reminds once on a date that two concurrent splits of its series hold', async () => {
    const part = {
      seriesId: 'series',
      reminderMin: 15,
      repeatWeekdays: [3],
      repeatUntil: '2027-03-17',
    };
    const laterTimes = { start: '2027-03-17T11:00:00Z', end: '2027-03-17T12:00:00Z' };
    const events = [buildEvent(part), buildEvent({ ...part, ...laterTimes })];

    expect(await listFireTimes({ events })).toEqual(['2027-03-10T08:45Z', '2027-03-17T10:45Z']);
  });

  test('reminds before each occurrence that is not skipped, across a clock change', async () => {
    const event = buildEvent({
      reminderMin: 15,
      repeatWeekdays: [3],
      repeatUntil: '2027-03-31',
      excludedDates: ['2027-03-17'],
    });

    expect(await listFireTimes({ events: [event] })).toEqual([
      '2027-03-10T08:45Z',
      '2027-03-24T08:45Z',
      '2027-03-31T07:45Z',
    ]);
  });

  test('that lasts several days reminds once, the day before at 09:00', async () => {
    const times = { start: '2027-03-10T00:00:00Z', end: '2027-03-20T00:00:00Z', allDay: true };
    const events = [buildEvent({ ...times, reminderMin: 900 })];

    expect(await listFireTimes({ events })).toEqual(['2027-03-09T08:00Z']);
  });

  test.each([
    ['with no reminder', { reminderMin: null }, 0],
    ['that the member attends', { reminderMin: 0, attendeeUids: ['luis', 'ana'] }, 1],
    ['that only a teammate attends', { reminderMin: 0, attendeeUids: ['luis'] }, 0],
    ['whose reminder time has passed', { reminderMin: 7 * 24 * 60 }, 0],
  ])('%s', async (_, fields, expectedCount) => {
    expect(await listReminders({ events: [buildEvent(fields)] })).toHaveLength(expectedCount);
  });
});

describe('a contract', () => {
  test('reminds at 09:00, reminderDays before its end', async () => {
    expect(await listFireTimes({ contracts: [buildContract()] })).toEqual(['2027-12-01T08:00Z']);
  });

  test('that is renewed leaves the reminder to its renewal', async () => {
    const contract = buildContract();
    const renewal = buildContract({ end: '2028-12-31', renewedFromId: contract.id });

    expect(await listFireTimes({ contracts: [contract, renewal] })).toEqual(['2028-12-01T08:00Z']);
  });
});

test.each([
  ['notifyTasks', ['events', 'contracts']],
  ['notifyEvents', ['tasks', 'contracts']],
  ['notifyContracts', ['tasks', 'events']],
])('turning %s off leaves the other types', async (toggle, expectedTypes) => {
  const reminders = await listReminders(
    {
      tasks: [buildDueTask()],
      events: [buildEvent({ reminderMin: 10 })],
      contracts: [buildContract()],
    },
    { member: { ...MEMBER, [toggle]: false } },
  );

  expect(reminders.map(({ type }) => type)).toEqual(expectedTypes);
});

test('finds the same earliest event reminders as a scan of every occurrence', async () => {
  const eventArbitrary = fc
    .record({
      startMinute: fc.integer({ min: -60 * 1440, max: 90 * 1440 }),
      durationMs: fc.constantFrom(0, 3_600_000, 3 * DAY_MS),
      allDay: fc.boolean(),
      timeZone: fc.constantFrom(...TIME_ZONES),
      repeatWeekdays: fc.subarray([0, 2, 5], { maxLength: 2 }),
      reminderMin: fc.constantFrom(0, 15, 900, 1440, 40_320),
    })
    .map(({ startMinute, durationMs, ...fields }) => {
      const start = NOW + startMinute * 60_000;
      const format = (time) => new Date(fields.allDay ? time - (time % DAY_MS) : time).toJSON();
      const times = { start: format(start), end: format(start + durationMs) };
      return buildEvent({ ...fields, ...times, repeatUntil: '2027-10-31' });
    });

  await fc.assert(
    fc.asyncProperty(
      fc.array(eventArbitrary, { maxLength: 8 }),
      fc.constantFrom(...TIME_ZONES),
      async (events, timeZone) => {
        const range = { firstDate: '2027-01-01', lastDate: '2027-12-31', timeZone };
        const expected = events
          .flatMap((event) =>
            listOccurrences(event, range).map((entry) => getReminderTime(event, entry, timeZone)),
          )
          .filter((fireAt) => fireAt > NOW)
          .sort((left, right) => left - right);

        const reminders = await listReminders({ events }, { timeZone });

        expect(reminders.map(({ fireAt }) => fireAt)).toEqual(expected.slice(0, 60));
      },
    ),
    { seed: 20270308, numRuns: 150 },
  );
});
