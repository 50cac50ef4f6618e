import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildClient,
  buildEvent,
  buildProject,
  buildTask,
} from '../../../dev/testing/buildRecords';
import { pickDate } from '../../../dev/testing/pickDate';
import { renderApp } from '../../../dev/testing/renderApp';
import { startClockAt } from '../../../dev/testing/startClockAt';
import { fetchRecords, requestAs } from '../../../dev/testing/testSessions';
import { enterText, pressButton } from '../../../dev/testing/userActions';
import { addDays, getWeekday, toAllDayInstant } from '../../lib/dates';
import { toInstant } from '../../lib/timeZones';

const TIME_ZONE = 'Europe/Madrid';
const TODAY = '2027-02-10';

startClockAt(`${TODAY}T11:00:00Z`);

function buildEventOn(date, fields) {
  return buildEvent({
    start: toInstant(date, '10:00', TIME_ZONE),
    end: toInstant(date, '11:00', TIME_ZONE),
    ...fields,
  });
}

const pressControl = (element) => act(async () => fireEvent.press(element));

async function pickInField(label, value) {
  await pressButton(new RegExp(`^${label},`));
  await pickDate(value);
}

function listDatesWithEvents() {
  return screen
    .queryAllByLabelText(/\d+ events?\b/)
    .map(({ props }) => props.testID.replace('day-', ''));
}

describe('views', () => {
  test('acceptance check 4: a weekly event on Mon and Wed shows on exactly those days of the month', async () => {
    const expectedDays = ['01', '03', '08', '10', '15', '17', '22', '24', '29', '31'];
    const expectedDates = expectedDays.map((day) => `2027-03-${day}`);
    await renderApp({ path: '/agenda' });

    await pressButton('Next month');
    await pressButton('Add event');
    await enterText('Title', 'Team check-in');
    await pressButton('Weekly');
    // The form opens on Monday 1 March, whose weekday is already checked.
    await pressControl(screen.getByRole('checkbox', { name: 'Wednesday' }));
    await pickInField('Until', '2027-03-31');
    expect(screen.getByText(/^Every Monday and Wednesday until .+: 10 times/)).toBeOnTheScreen();
    await pressButton('Save event');

    await waitFor(() => expect(listDatesWithEvents()).toEqual(expectedDates));
  });

  test('says which day of a multi-day event is selected', async () => {
    const times = {
      allDay: true,
      start: toAllDayInstant(addDays(TODAY, -1)),
      end: toAllDayInstant(addDays(TODAY, 1)),
    };

    await renderApp({ path: '/agenda', records: { events: [buildEvent(times)] } });

    expect(await screen.findByText('Day 2 of 3')).toBeOnTheScreen();
  });

  test('returns to today after a jump to another year', async () => {
    await renderApp({ path: '/agenda' });

    await pressButton(/Choose a month/);
    await pressButton('Next year');
    await pressButton('June 2028');
    expect(screen.getByTestId('day-2028-06-01')).toBeSelected();
    await pressButton('Today');

    expect(screen.getByTestId(`day-${TODAY}`)).toBeSelected();
  });

  test('completes a due task from the day list', async () => {
    const project = buildProject();
    const task = buildTask({
      projectId: project.id,
      dueDate: toAllDayInstant(TODAY),
      dueAllDay: true,
    });
    const app = await renderApp({
      path: '/agenda',
      records: { projects: [project], tasks: [task] },
    });

    await pressControl(await screen.findByRole('checkbox', { name: /Send the proposal/ }));

    expect(await screen.findByText('Nothing planned')).toBeOnTheScreen();
    expect(app.runtime.records.getRecord('tasks', task.id).status).toBe('done');
  });

  test("hides a teammate's event from the member's own list", async () => {
    const buildRecords = ({ teammate }) => ({
      events: [
        buildEventOn(addDays(TODAY, 50), { title: 'Team lunch' }),
        buildEventOn(addDays(TODAY, 2), { title: 'Dentist', attendeeUids: [teammate.member.uid] }),
      ],
    });
    await renderApp({ path: '/agenda', withTeammate: true, records: buildRecords });
    await pressButton('Show as a list');
    await screen.findByText('Dentist');

    await pressButton('Only mine');

    expect(await screen.findByText('Team lunch')).toBeOnTheScreen();
    expect(screen.queryByText('Dentist')).toBeNull();
  });
});

describe('detail', () => {
  test('opens its client', async () => {
    const client = buildClient();
    const event = buildEvent({ clientId: client.id });
    const app = await renderApp({
      path: `/events/${event.id}`,
      records: { clients: [client], events: [event] },
    });

    await pressButton(/Lumen SA/);

    expect(app.getPathname()).toBe(`/clients/${client.id}`);
  });

  test('says so when a teammate deletes the event', async () => {
    const event = buildEvent();
    const app = await renderApp({ path: `/events/${event.id}`, records: { events: [event] } });

    await requestAs(app.session, 'DELETE', `/records/events/${event.id}`);
    await app.sync();

    expect(await screen.findByText('This is no longer here')).toBeOnTheScreen();
  });
});

describe('form', () => {
  test('saves the client, attendees and reminder, and keeps the duration of a moved start', async () => {
    const client = buildClient();
    const path = `/events/new?date=2031-03-10&clientId=${client.id}`;
    const app = await renderApp({ path, withTeammate: true, records: { clients: [client] } });

    await enterText('Title', 'Brand review');
    await pickInField('End time', '10:30');
    await pickInField('Start time', '16:00');
    await pressButton(/^Attendees,/);
    await pressButton(/Luis Vega/);
    await pressButton('Done');
    await pressButton(/^Reminder,/);
    await pressButton('1 hour before');
    await pressButton('Save event');
    await app.sync();

    expect(await fetchRecords(app.session, 'events')).toMatchObject([
      {
        start: expect.stringContaining('2031-03-10T15:00:00'),
        end: expect.stringContaining('2031-03-10T16:30:00'),
        timeZone: TIME_ZONE,
        clientId: client.id,
        attendeeUids: [app.teammate.member.uid],
        reminderMin: 60,
      },
    ]);
  });

  test('refuses an end before the start', async () => {
    const app = await renderApp({ path: '/events/new?date=2031-03-10' });

    await enterText('Title', 'Brand review');
    await pickInField('End time', '08:00');
    await pressButton('Save event');

    expect(screen.getByText('The end can’t be before the start.')).toBeOnTheScreen();
    expect(app.runtime.records.getTable('events').size).toBe(0);
  });
});

describe('an occurrence, offline', () => {
  async function openTodaysOccurrence() {
    const series = buildEventOn(addDays(TODAY, -14), { repeatWeekdays: [getWeekday(TODAY)] });
    const app = await renderApp({
      path: '/agenda',
      isOnline: false,
      records: { events: [series] },
    });
    await pressButton(/Kickoff meeting/);
    return app;
  }

  test('shows the moved event in its detail, with the agenda behind it', async () => {
    const app = await openTodaysOccurrence();

    await pressButton('Edit');
    await pickInField('Start date', addDays(TODAY, 1));
    await pressButton('Save event');
    await pressButton('This event');

    expect(await screen.findByText('Changed from its weekly series')).toBeOnTheScreen();
    await pressButton('Back');
    expect(app.getPathname()).toBe('/agenda');
    expect(await screen.findByText('Nothing planned')).toBeOnTheScreen();
  });

  test('keeps the form open when the choice is cancelled', async () => {
    const app = await openTodaysOccurrence();

    await pressButton('Edit');
    await enterText('Title', 'Demo');
    await pressButton('Save event');
    await pressButton('Cancel');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Demo');
    expect(app.runtime.mutations.store.getState().items).toEqual([]);
  });

  test('deletes this and the following events once it is back online', async () => {
    const app = await openTodaysOccurrence();

    await pressButton('Delete event');
    await pressButton('This and following events');
    await screen.findByText('Nothing planned');
    await app.setOnline(true);
    await app.sync();

    expect(await fetchRecords(app.session, 'events')).toMatchObject([
      { repeatUntil: addDays(TODAY, -1) },
    ]);
  });
});
