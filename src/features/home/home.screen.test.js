import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildContract,
  buildEvent,
  buildProject,
  buildTask,
} from '../../../dev/testing/buildRecords';
import { buildTestLogin } from '../../../dev/testing/createTestPhone';
import { renderApp } from '../../../dev/testing/renderApp';
import { enterText, pressButton } from '../../../dev/testing/userActions';
import { addDays, toAllDayInstant } from '../../lib/dates';
import { toLocalDate } from '../../lib/timeZones';

const project = buildProject();

function getDate(dayOffset) {
  return addDays(toLocalDate(Date.now(), 'Europe/Madrid'), dayOffset);
}

function buildDueTask(title, dayOffset, fields) {
  const dueDate = toAllDayInstant(getDate(dayOffset));
  return buildTask({ projectId: project.id, title, dueDate, dueAllDay: true, ...fields });
}

function listTaskLabels() {
  return screen.getAllByRole('checkbox').map((checkbox) => checkbox.props.accessibilityLabel);
}

test('acceptance check 1: a new team sees empty cards, and a prompt to add a client', async () => {
  const { email, password } = buildTestLogin();
  await renderApp({ isSignedIn: false });
  await enterText('Team name', 'Estudio Norte');
  await enterText('Your name', 'Ana Ruiz');
  await enterText('Email', email);
  await enterText('Password', password);

  await pressButton('Create team');

  expect(await screen.findByText('No events today')).toBeOnTheScreen();
  expect(screen.getByText('Nothing due')).toBeOnTheScreen();
  expect(screen.getByText('None ending soon')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('tab', { name: 'Clients' }));
  expect(await screen.findByRole('button', { name: 'Add a client' })).toBeOnTheScreen();
});

test('the first task can be added before there is a project', async () => {
  await renderApp();

  await pressButton('Add a task');
  await enterText('Title', 'Call the printer');
  await pressButton('Save task');

  expect(await screen.findByRole('checkbox', { name: /Call the printer/ })).toBeOnTheScreen();
});

test.each([
  ['Add an event', '/events/new'],
  ['Add a contract', '/contracts/new'],
])('"%s" opens its form', async (label, expectedPath) => {
  const app = await renderApp();

  await pressButton(label);

  await waitFor(() => expect(app.getPathname()).toBe(expectedPath));
});

test("lists tasks that are overdue or due within 7 days, the member's own first", async () => {
  const records = ({ session }) => ({
    projects: [project],
    tasks: [
      buildDueTask('Overdue', -30),
      buildDueTask('Own', 7, { assigneeUid: session.member.uid }),
      buildDueTask('Later', 8),
      buildDueTask('Finished', 0, { status: 'done' }),
    ],
  });

  await renderApp({ records });

  await screen.findByText('1 task is overdue.');
  expect(listTaskLabels()).toEqual(['Complete Own', 'Complete Overdue']);
});

test('completes a task', async () => {
  await renderApp({ records: { projects: [project], tasks: [buildDueTask('Send the logo', 0)] } });

  fireEvent.press(await screen.findByRole('checkbox'));

  expect(await screen.findByText('Nothing due')).toBeOnTheScreen();
});

test("shows each of today's events, and none of tomorrow's", async () => {
  const buildDayEvent = (title, firstOffset, lastOffset) =>
    buildEvent({
      title,
      allDay: true,
      start: toAllDayInstant(getDate(firstOffset)),
      end: toAllDayInstant(getDate(lastOffset)),
    });
  const events = [
    buildDayEvent('Lighting fair', -1, 1),
    buildDayEvent('Studio day', 0, 0),
    buildDayEvent('Shoot', 1, 1),
  ];

  await renderApp({ records: { events } });

  expect(await screen.findByText('Lighting fair')).toBeOnTheScreen();
  expect(screen.getByText('Studio day')).toBeOnTheScreen();
  expect(screen.queryByText('Shoot')).not.toBeOnTheScreen();
});

test('lists the contracts that end within 30 days', async () => {
  const contracts = [-1, 30, 31].map((dayOffset) =>
    buildContract({ title: `Ends ${dayOffset}`, start: getDate(-90), end: getDate(dayOffset) }),
  );

  await renderApp({ records: { contracts } });

  expect(await screen.findByText('Contracts ending · 1')).toBeOnTheScreen();
  expect(screen.getByText('Ends 30')).toBeOnTheScreen();
});

test.each([
  [/^Chats/, '/chats'],
  [/^Contracts/, '/contracts'],
  [/^Finances/, '/finances'],
  [/^Search/, '/search'],
  [/Profile/, '/profile'],
  [/^Sync/, '/sync'],
])('More leads to %s', async (name, expectedPath) => {
  const app = await renderApp({ path: '/more' });

  await pressButton(name);

  await waitFor(() => expect(app.getPathname()).toBe(expectedPath));
});
