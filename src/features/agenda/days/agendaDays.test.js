import { buildContract, buildEvent, buildTask } from '../../../../dev/testing/buildRecords';
import { createStubbedRuntime } from '../../../../dev/testing/createStubbedRuntime';
import { listAgendaDays, listComingDays } from './agendaDays';

const timeZone = 'Europe/Madrid';
const DAY = { firstDate: '2027-03-10', lastDate: '2027-03-10', timeZone };
const DUE = { dueDate: '2027-03-10T00:00:00Z', dueAllDay: true };

async function listTitles(recordsByType, query) {
  const { records } = await createStubbedRuntime(recordsByType);
  const [{ items }] = listAgendaDays(records, query);
  return items.map(
    ({ occurrence, task, contract }) => (occurrence?.event ?? task ?? contract).title,
  );
}

async function listComing(events, minItemCount) {
  const { records } = await createStubbedRuntime({ events });
  const { days, hasMore } = listComingDays(records, {
    firstDate: '2027-03-01',
    minItemCount,
    timeZone,
  });
  return { dates: days.map(({ date }) => date), hasMore };
}

test('orders a day as all-day events, timed events, tasks and contracts', async () => {
  const titles = await listTitles(
    {
      contracts: [buildContract({ title: 'Retainer', end: '2027-03-10' })],
      tasks: [buildTask({ title: 'Proofs', ...DUE })],
      events: [
        buildEvent({ title: 'Meeting' }),
        buildEvent({
          title: 'Night shift',
          start: '2027-03-09T21:00:00Z',
          end: '2027-03-10T05:00:00Z',
        }),
        buildEvent({ title: 'Holiday', allDay: true, start: DUE.dueDate, end: DUE.dueDate }),
        buildEvent({ title: 'Trip', start: '2027-03-09T08:00:00Z', end: '2027-03-11T18:00:00Z' }),
      ],
    },
    DAY,
  );

  expect(titles).toEqual(['Trip', 'Holiday', 'Night shift', 'Meeting', 'Proofs', 'Retainer']);
});

test("keeps a member's own events and tasks, and the events of the whole team", async () => {
  const titles = await listTitles(
    {
      contracts: [buildContract({ end: '2027-03-10' })],
      tasks: [
        buildTask({ title: 'Own task', assigneeUid: 'ana', ...DUE }),
        buildTask({ assigneeUid: 'luis', ...DUE }),
      ],
      events: [
        buildEvent({ title: 'Own event', attendeeUids: ['luis', 'ana'] }),
        buildEvent({ title: 'Team event' }),
        buildEvent({ attendeeUids: ['luis'] }),
      ],
    },
    { ...DAY, memberUid: 'ana' },
  );

  expect(titles.sort()).toEqual(['Own event', 'Own task', 'Team event']);
});

test('stops an endless series at the requested item count', async () => {
  expect(await listComing([buildEvent({ repeatWeekdays: [3] })], 3)).toEqual({
    dates: ['2027-03-10', '2027-03-17', '2027-03-24'],
    hasMore: true,
  });
});

test('skips empty years, and ends after the last event', async () => {
  const farEvent = buildEvent({ start: '2035-06-01T09:00:00Z', end: '2035-06-01T10:00:00Z' });

  expect(await listComing([buildEvent(), farEvent], 40)).toEqual({
    dates: ['2027-03-10', '2035-06-01'],
    hasMore: false,
  });
});
