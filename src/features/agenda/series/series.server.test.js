import { buildEvent } from '../../../../dev/testing/buildRecords';
import { createTestPhone } from '../../../../dev/testing/createTestPhone';
import { buildJsonResponse } from '../../../../dev/testing/createStubbedRuntime';
import { toLocalTime } from '../../../lib/timeZones';
import { listRangeOccurrences } from '../eventIndexes';
import { getShownRule, moveStart, toSavedDraft } from '../form/eventFormValues';
import { readFormSource } from '../form/readFormSource';
import {
  deleteOccurrences,
  getDeleteScopes,
  getEditScopes,
  saveSeriesEdit,
} from './seriesOperations';

const timeZone = 'Europe/Madrid';
const RANGE = { firstDate: '2027-02-15', lastDate: '2027-04-15', timeZone };
const [MONDAY, WEDNESDAY, FRIDAY] = [1, 3, 5];

// Mondays 1, 8, 15, 22 and 29 March at 10:00 in Madrid, where the clocks change on the 28th.
const SERIES = {
  title: 'Sync',
  start: '2027-03-01T09:00:00Z',
  end: '2027-03-01T10:00:00Z',
  repeatWeekdays: [MONDAY],
  repeatUntil: '2027-03-29',
};

let phone;
let teammate;

beforeAll(async () => {
  phone = await createTestPhone();
  teammate = await createTestPhone({ teammateOf: phone });
});

async function syncPhones() {
  for (const each of [phone, teammate, phone]) await each.sync.run();
}

async function createSeries(fields) {
  const event = buildEvent({ ...SERIES, ...fields });
  await phone.mutations.createRecord('events', event, { id: event.id });
  await syncPhones();
  return event.id;
}

afterEach(async () => {
  phone.setRequestInterceptor(null);
  for (const { id } of phone.mutations.store.getState().items) await phone.mutations.discard(id);
  for (const id of [...phone.records.getTable('events').keys()])
    await phone.mutations.deleteRecord('events', id);
  await syncPhones();
});

const listOccurrences = ({ records }) => listRangeOccurrences(records, RANGE);

const findOccurrence = (editor, monthDay) =>
  listOccurrences(editor).find(({ firstDate }) => firstDate.endsWith(monthDay));

/** Opens an occurrence as the form does. `changes` are form values; `rule` may be partial. */
function prepareEdit(monthDay, { startDate, startTime, rule, ...changes }, editor = phone) {
  const { event, date } = findOccurrence(editor, monthDay);
  const { initialValues } = readFormSource(
    editor.records,
    { record: event, params: { date } },
    { now: 0, timeZone },
  );
  const values = {
    ...initialValues,
    ...moveStart(initialValues, { startDate, startTime }),
    ...changes,
  };
  if (rule) values.rule = { ...getShownRule(values, initialValues), ...rule };
  const [before, after] = [initialValues, values].map((entry) =>
    toSavedDraft(entry, initialValues),
  );
  return { event, edit: { before, after } };
}

function editOccurrence(monthDay, scope, changes, editor = phone) {
  return saveSeriesEdit(editor, { ...prepareEdit(monthDay, changes, editor), scope });
}

const deleteOccurrence = (monthDay, scope) =>
  deleteOccurrences(phone, { ...findOccurrence(phone, monthDay), scope });

/** Syncs, and returns what the teammate then sees, as "MM-DD HH:mm title" without the defaults. */
async function readAgenda() {
  await syncPhones();
  expect(phone.mutations.store.getState().items).toEqual([]);
  return listOccurrences(teammate).map(({ firstDate, start, event }) =>
    `${firstDate.slice(5)} ${toLocalTime(start, timeZone)} ${event.title}`
      .replace(' 10:00', '')
      .replace(' Sync', ''),
  );
}

describe('this event', () => {
  test('moves one occurrence to another day', async () => {
    await createSeries();

    await editOccurrence('03-15', 'this', { startDate: '2027-03-17' });

    expect(await readAgenda()).toEqual(['03-01', '03-08', '03-17', '03-22', '03-29']);
  });

  test('changes an occurrence that was already changed, in place', async () => {
    await createSeries();
    const { id } = await editOccurrence('03-15', 'this', { title: 'Demo' });

    expect(await editOccurrence('03-15', 'this', { startDate: '2027-03-16' })).toEqual({
      id,
      date: '2027-03-16',
    });
    expect(await readAgenda()).toEqual(['03-01', '03-08', '03-16 Demo', '03-22', '03-29']);
  });

  test('deletes a changed occurrence without restoring the original', async () => {
    await createSeries();
    await editOccurrence('03-15', 'this', { title: 'Demo' });

    await deleteOccurrence('03-15', 'this');

    expect(await readAgenda()).toEqual(['03-01', '03-08', '03-22', '03-29']);
  });
});

describe('this and following', () => {
  test('keeps the earlier occurrences, and the later deleted and changed ones', async () => {
    await createSeries({ excludedDates: ['2027-03-22'] });
    await editOccurrence('03-29', 'this', { startTime: '18:00' });

    await editOccurrence('03-08', 'following', { startTime: '12:00' });

    expect(await readAgenda()).toEqual(['03-01', '03-08 12:00', '03-15 12:00', '03-29 18:00']);
  });

  test('reaches past an earlier split', async () => {
    await createSeries();
    await editOccurrence('03-22', 'following', { startTime: '12:00' });

    await editOccurrence('03-15', 'following', { title: 'Demo' });

    expect(await readAgenda()).toEqual([
      '03-01',
      '03-08',
      '03-15 Demo',
      '03-22 12:00 Demo',
      '03-29 12:00 Demo',
    ]);
  });

  test('moves one weekday back over another without doubling it', async () => {
    await createSeries({ repeatWeekdays: [MONDAY, WEDNESDAY], repeatUntil: '2027-03-17' });

    await editOccurrence('03-10', 'following', { startDate: '2027-03-07' });

    expect(await readAgenda()).toEqual(['03-01', '03-03', '03-07', '03-08', '03-14', '03-15']);
  });

  test('ends the series with a single event when the repeat is turned off', async () => {
    await createSeries();

    await editOccurrence('03-15', 'following', { rule: { isWeekly: false } });

    expect(await readAgenda()).toEqual(['03-01', '03-08', '03-15']);
  });

  test('deletes the later splits and changed occurrences too', async () => {
    await createSeries();
    await editOccurrence('03-15', 'this', { title: 'Demo' });
    await editOccurrence('03-22', 'following', { startTime: '12:00' });

    await deleteOccurrence('03-08', 'following');

    expect(await readAgenda()).toEqual(['03-01']);
  });

  test('keeps an occurrence that moved before the start of the series', async () => {
    await createSeries();
    await editOccurrence('03-08', 'this', { startDate: '2027-02-26' });

    await deleteOccurrence('03-01', 'following');

    expect(await readAgenda()).toEqual(['02-26']);
  });

  test('keeps a local time that the clock change skips on the date of the split', async () => {
    await createSeries({
      start: '2027-03-21T01:30:00Z',
      end: '2027-03-21T03:00:00Z',
      repeatWeekdays: [0],
      repeatUntil: '2027-04-04',
    });

    await editOccurrence('03-28', 'following', { title: 'Backup' });

    expect(await readAgenda()).toEqual(['03-21 02:30', '03-28 03:30 Backup', '04-04 02:30 Backup']);
  });

  test('can split the same date again offline, after the first split was deleted', async () => {
    await createSeries();
    await editOccurrence('03-15', 'following', { title: 'Demo' });
    await deleteOccurrence('03-15', 'following');
    await editOccurrence('03-01', 'all', { rule: { repeatUntil: '2027-03-22' } });

    await editOccurrence('03-15', 'following', { title: 'Review' });

    expect(await readAgenda()).toEqual(['03-01', '03-08', '03-15 Review', '03-22 Review']);
  });
});

describe('all events', () => {
  test('keeps the first occurrence when edited from a later one', async () => {
    await createSeries({ repeatUntil: '2027-03-15' });

    await editOccurrence('03-15', 'all', { startTime: '12:00' });

    expect(await readAgenda()).toEqual(['03-01 12:00', '03-08 12:00', '03-15 12:00']);
  });

  test('moves every occurrence to the new weekday, the deleted and the last included', async () => {
    await createSeries({ excludedDates: ['2027-03-08'] });

    await editOccurrence('03-15', 'all', { startDate: '2027-03-16' });

    expect(await readAgenda()).toEqual(['03-02', '03-16', '03-23', '03-30']);
  });

  test('adds a weekday on both sides of a split', async () => {
    await createSeries({ repeatUntil: '2027-03-12' });
    await editOccurrence('03-08', 'following', { title: 'Demo' });

    await editOccurrence('03-08', 'all', { rule: { repeatWeekdays: [MONDAY, FRIDAY] } });

    expect(await readAgenda()).toEqual(['03-01', '03-05', '03-08 Demo', '03-12 Demo']);
  });

  test('extends only the last part of a split series', async () => {
    await createSeries({ repeatUntil: '2027-03-08' });
    await editOccurrence('03-08', 'following', { title: 'Demo' });

    await editOccurrence('03-01', 'all', { rule: { repeatUntil: '2027-03-15' } });

    expect(await readAgenda()).toEqual(['03-01', '03-08 Demo', '03-15 Demo']);
  });

  test("keeps an occurrence's own notes", async () => {
    await createSeries({ notes: 'Agenda' });
    await editOccurrence('03-08', 'this', { notes: 'Minutes' });

    await editOccurrence('03-15', 'all', { notes: 'New agenda' });

    expect(findOccurrence(phone, '03-08').event.notes).toBe('Minutes');
    expect(findOccurrence(phone, '03-01').event.notes).toBe('New agenda');
  });

  test('edits a series of another time zone in that zone', async () => {
    // Mondays at 20:00 in New York, which changes its clocks on 14 March.
    const times = { start: '2027-03-02T01:00:00Z', end: '2027-03-02T02:00:00Z' };
    await createSeries({ ...times, timeZone: 'America/New_York', repeatUntil: '2027-03-15' });

    await editOccurrence('03-09', 'all', { startTime: '21:00' });

    expect(await readAgenda()).toEqual(['03-02 03:00', '03-09 03:00', '03-16 02:00']);
  });

  test('deletes the whole series from a derived event', async () => {
    await createSeries();
    await editOccurrence('03-15', 'following', { title: 'Demo' });

    await deleteOccurrence('03-22', 'all');

    expect(await readAgenda()).toEqual([]);
  });
});

describe('scopes', () => {
  test.each([
    ['a later occurrence', '03-08', { title: 'Demo' }, ['this', 'following', 'all']],
    ['the first occurrence', '03-01', { title: 'Demo' }, ['this', 'all']],
    ['a new repeat', '03-08', { rule: { repeatWeekdays: [FRIDAY] } }, ['following', 'all']],
    ['a move onto an earlier occurrence', '03-15', { startDate: '2027-03-08' }, ['this', 'all']],
    ['a move onto another weekday of the series', '03-08', { startDate: '2027-03-10' }, ['this']],
  ])('offers the fitting scopes for %s', async (_, monthDay, changes, expected) => {
    await createSeries({ repeatWeekdays: [MONDAY, WEDNESDAY] });

    expect(getEditScopes(phone, prepareEdit(monthDay, changes))).toEqual(expected);
  });

  test('deletes the series with its only remaining occurrence', async () => {
    await createSeries({ repeatUntil: '2027-03-08', excludedDates: ['2027-03-01'] });

    expect(getDeleteScopes(phone, findOccurrence(phone, '03-08'))).toEqual(['all']);
  });
});

describe('concurrent edits and failures', () => {
  test('two phones that change the same occurrence produce one event', async () => {
    await createSeries({ repeatUntil: '2027-03-15' });

    await editOccurrence('03-08', 'this', { title: 'Demo' });
    await editOccurrence('03-08', 'this', { title: 'Review' }, teammate);

    expect(await readAgenda()).toEqual(['03-01', '03-08 Review', '03-15']);
  });

  test('two phones that change different occurrences keep both changes', async () => {
    await createSeries({ repeatUntil: '2027-03-15' });

    await editOccurrence('03-08', 'this', { title: 'Demo' });
    await editOccurrence('03-15', 'this', { title: 'Review' }, teammate);

    expect(await readAgenda()).toEqual(['03-01', '03-08 Demo', '03-15 Review']);
  });

  test.each([
    ['earlier', ['03-08', 'Demo'], ['03-22', 'Review']],
    ['later', ['03-22', 'Review'], ['03-08', 'Demo']],
  ])(
    'two phones that split at different dates double no date, the %s first',
    async (_, ...splits) => {
      const [[firstDate, firstTitle], [secondDate, secondTitle]] = splits;
      await createSeries();

      await editOccurrence(firstDate, 'following', { title: firstTitle });
      await editOccurrence(secondDate, 'following', { title: secondTitle }, teammate);

      expect(await readAgenda()).toEqual([
        '03-01',
        '03-08 Demo',
        '03-15 Demo',
        '03-22 Review',
        '03-29 Review',
      ]);
    },
  );

  test('an endless part ends at a concurrent split onto another weekday', async () => {
    await createSeries({ repeatUntil: null });

    await editOccurrence('03-29', 'following', { startDate: '2027-03-30' });
    await editOccurrence('03-22', 'following', { title: 'Demo' }, teammate);

    expect((await readAgenda()).slice(3)).toEqual([
      '03-22 Demo',
      '03-29 Demo',
      '03-30',
      '04-06',
      '04-13',
    ]);
  });

  test('deleting the later of two concurrent splits restores no superseded date', async () => {
    await createSeries();
    await editOccurrence('03-15', 'following', { title: 'Demo' });
    await editOccurrence('03-22', 'following', { title: 'Review' }, teammate);
    await syncPhones();

    await deleteOccurrence('03-22', 'following');

    expect(await readAgenda()).toEqual(['03-01', '03-08', '03-15 Demo']);
  });

  test("follows a teammate's split that arrived while the form was open", async () => {
    await createSeries({ repeatUntil: '2027-03-15' });
    const openEdit = prepareEdit('03-15', { startTime: '12:00' });
    await editOccurrence('03-08', 'following', { title: 'Demo' }, teammate);
    await syncPhones();

    await saveSeriesEdit(phone, { ...openEdit, scope: 'this' });

    expect(await readAgenda()).toEqual(['03-01', '03-08 Demo', '03-15 12:00 Demo']);
  });

  test('keeps the edit of an occurrence that a teammate deleted meanwhile', async () => {
    await createSeries({ repeatUntil: '2027-03-15' });
    const openEdit = prepareEdit('03-08', { title: 'Demo' });
    await deleteOccurrences(teammate, { ...findOccurrence(teammate, '03-08'), scope: 'following' });
    await syncPhones();

    await saveSeriesEdit(phone, { ...openEdit, scope: 'following' });

    expect(await readAgenda()).toEqual(['03-01', '03-08 Demo']);
  });

  test('leaves the series whole when the server rejects the derived event', async () => {
    const seriesId = await createSeries();
    phone.setRequestInterceptor((request, send) =>
      request.method === 'PUT' && !request.url.endsWith(seriesId)
        ? buildJsonResponse({ code: 'invalid' }, 422)
        : send(request),
    );

    await editOccurrence('03-15', 'following', { title: 'Demo' });
    await syncPhones();

    expect([phone, teammate].map((each) => listOccurrences(each).length)).toEqual([5, 5]);
  });
});
