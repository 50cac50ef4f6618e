import { act, screen, waitFor } from '@testing-library/react-native';

import { buildProject, buildTask } from '../../../dev/testing/buildRecords';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/userActions';
import { connectWhatsApp, sendAsCustomer } from '../../../dev/testing/whatsApp';
import { DAY_MS } from '../../lib/dates';

const QUESTION = 'Want a reminder?';

function buildDueRecords() {
  const project = buildProject();
  const dueDate = new Date(Date.now() + 3 * DAY_MS).toISOString();
  return { projects: [project], tasks: [buildTask({ projectId: project.id, dueDate })] };
}

async function renderUnasked(options) {
  const app = await renderApp({
    prepare: ({ services }) => services.push.setPermission('undetermined'),
    ...options,
  });
  await act(app.runtime.reminders.refresh);
  return app;
}

test('asks nothing of a member with nothing to be reminded of', async () => {
  const app = await renderUnasked();

  expect(screen.queryByText(QUESTION)).toBeNull();
  expect(app.services.push.calls).not.toContainEqual({ method: 'register' });
});

test('explains the permission, then schedules the reminder', async () => {
  const app = await renderUnasked({ records: buildDueRecords() });

  await pressButton('Turn on notifications');

  await waitFor(() => expect(app.services.push.getScheduled()).toHaveLength(1));
});

test('holds the question until a form is left', async () => {
  const app = await renderUnasked({ records: buildDueRecords(), path: '/clients/new' });
  expect(screen.queryByText(QUESTION)).toBeNull();

  await app.navigate('/clients');

  expect(await screen.findByText(QUESTION)).toBeOnTheScreen();
});

test('does not repeat a declined question after a restart', async () => {
  const app = await renderUnasked({ records: buildDueRecords() });
  await pressButton('Not now');

  await app.restart();
  await act(app.runtime.reminders.refresh);

  expect(screen.queryByText(QUESTION)).toBeNull();
});

test('opens the record of a tapped reminder', async () => {
  const app = await renderApp({ records: buildDueRecords() });
  await act(app.runtime.reminders.refresh);
  const { push } = app.services;

  await act(async () => push.tapReminder(push.getScheduled()[0]));

  expect(await screen.findByDisplayValue('Send the proposal')).toBeOnTheScreen();
});

test('opens the record of the reminder that launched the app, over Home', async () => {
  const app = await renderApp({
    records: buildDueRecords(),
    async prepare({ runtime, services: { push } }) {
      await runtime.reminders.refresh();
      push.tapReminder(push.getScheduled()[0]);
    },
  });
  expect(await screen.findByDisplayValue('Send the proposal')).toBeOnTheScreen();

  await app.goBack();

  expect(app.getPathname()).toBe('/');
});

test('notifies of a message that a live update brings', async () => {
  const { services, session } = await renderApp();
  const number = await connectWhatsApp({ apiUrl: services.apiUrl, token: session.token });

  await act(() => sendAsCustomer(number, { name: 'Marta Gil', text: 'Hola' }));

  await waitFor(() =>
    expect(services.push.shown).toMatchObject([{ title: 'Marta Gil', body: 'Hola' }]),
  );
});
