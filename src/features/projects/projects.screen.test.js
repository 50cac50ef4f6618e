import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildClient, buildProject, buildTask } from '../../../dev/testing/buildRecords';
import { pickDate } from '../../../dev/testing/pickDate';
import { renderApp } from '../../../dev/testing/renderApp';
import { fetchRecords, fetchSyncedRecords, putRecords } from '../../../dev/testing/testSessions';
import { enterText, pressButton } from '../../../dev/testing/userActions';

async function renderProject(taskFields = [], options = {}) {
  const project = buildProject();
  const tasks = taskFields.map((fields) => buildTask({ projectId: project.id, ...fields }));
  const path = `/projects/${project.id}`;
  const app = await renderApp({ path, records: { projects: [project], tasks }, ...options });
  return { app, project, tasks };
}

async function swipeTask(task, direction) {
  const row = await screen.findByTestId(`swipe-${task.id}`);
  await act(async () => fireEvent(row, 'swipeableWillOpen', direction));
}

test('acceptance check 3: a project with 1 of 4 tasks done reads 25%', async () => {
  await renderProject([{ status: 'done' }, {}, {}, { status: 'doing' }], { path: '/work' });

  expect(await screen.findByText('25%')).toBeOnTheScreen();
});

test('creates a project for a client that the picker creates', async () => {
  const app = await renderApp({ path: '/work' });

  await pressButton('Add a project');
  await enterText('Name', 'Lumen rebrand');
  await pressButton(/^Client,/);
  await enterText('Search or add a client', 'Lumen SA');
  await pressButton('Create “Lumen SA”');
  await screen.findByRole('button', { name: 'Client, Lumen SA' });
  await pressButton('Save project');

  expect(await screen.findByText('0%')).toBeOnTheScreen();
  const [client] = await fetchSyncedRecords(app, 'clients');
  expect(await fetchRecords(app.session, 'projects')).toMatchObject([
    { name: 'Lumen rebrand', clientId: client.id },
  ]);
});

test('adds a task by its title alone', async () => {
  await renderProject();

  await enterText('Add a task', 'Send the logo');
  fireEvent(screen.getByLabelText('Add a task'), 'submitEditing');

  expect(await screen.findByText('0 of 1 task')).toBeOnTheScreen();
  expect(screen.getByLabelText('Add a task')).toHaveDisplayValue('');
});

test.each([
  ['todo', 'right', 'doing'],
  ['doing', 'right', 'done'],
  ['done', 'left', 'doing'],
])('a %s task swiped %s becomes %s', async (status, direction, expected) => {
  const { app, tasks } = await renderProject([{ status }]);

  await swipeTask(tasks[0], direction);

  await screen.findByRole('button', { name: 'Undo' });
  expect(await fetchSyncedRecords(app, 'tasks')).toMatchObject([{ status: expected }]);
});

test('Undo reopens a task that the checkbox completed', async () => {
  await renderProject([{ status: 'doing' }]);
  fireEvent.press(await screen.findByRole('checkbox'));
  await screen.findByText('100%');

  await pressButton('Undo');

  expect(await screen.findByText('Doing · 1')).toBeOnTheScreen();
});

test('the full form saves the assignee, priority and due time', async () => {
  const { app } = await renderProject([], { withTeammate: true });

  await pressButton('Add a task with details');
  await enterText('Title', 'Approve proofs');
  await pressButton('Assigned to, Ana Ruiz');
  await pressButton(/Luis Vega/);
  await pressButton('High');
  await pressButton(/^Due date,/);
  await pickDate('2027-03-10');
  await pressButton(/^Time,/);
  await pickDate('16:30');
  await pressButton('Save task');

  await screen.findByText('0 of 1 task');
  expect(await fetchSyncedRecords(app, 'tasks')).toMatchObject([
    {
      assigneeUid: app.teammate.member.uid,
      priority: 'high',
      dueDate: '2027-03-10T15:30:00.000Z',
      dueAllDay: false,
    },
  ]);
});

test('a task with no project goes to a new General project', async () => {
  const app = await renderApp({ path: '/tasks/new' });

  await enterText('Title', 'Call the printer');
  await pressButton('Save task');

  expect(await screen.findByText('Task added to General')).toBeOnTheScreen();
  expect(await fetchSyncedRecords(app, 'projects')).toMatchObject([{ name: 'General' }]);
});

test('moves a task to another project', async () => {
  const { app } = await renderProject([{ title: 'Book the studio' }]);
  const otherProject = buildProject({ name: 'Spring catalogue' });
  await putRecords(app.session, { projects: [otherProject] });
  await app.sync();

  await pressButton('Book the studio');
  await pressButton(/^Project,/);
  await pressButton('Spring catalogue');
  await pressButton('Save task');

  await screen.findByText('No tasks');
  expect(await fetchSyncedRecords(app, 'tasks')).toMatchObject([{ projectId: otherProject.id }]);
});

test('an archived project moves to the Archived filter', async () => {
  const { app, project } = await renderProject([], { path: '/work' });
  await app.navigate(`/projects/${project.id}`);

  await pressButton('More options');
  await pressButton('Archive project');
  await app.goBack();

  expect(await screen.findByText('No active projects')).toBeOnTheScreen();
  await pressButton('Archived');
  expect(await screen.findByText(project.name)).toBeOnTheScreen();
});

test('deleting a project says how many tasks go with it', async () => {
  const { app } = await renderProject([{}, {}]);

  await pressButton('More options');
  await pressButton('Delete project');
  expect(await screen.findByText(/Also deleted: 2 tasks\./)).toBeOnTheScreen();
  await pressButton('Delete');

  await waitFor(() => expect(app.getPathname()).toBe('/'));
  expect(await fetchSyncedRecords(app, 'tasks')).toEqual([]);
});

test('My tasks can switch to the unassigned ones', async () => {
  const project = buildProject();
  const records = ({ session }) => ({
    projects: [project],
    tasks: [
      buildTask({ projectId: project.id, title: 'Own task', assigneeUid: session.member.uid }),
      buildTask({ projectId: project.id, title: 'Open task' }),
    ],
  });
  await renderApp({ path: '/work', records });
  await pressButton('My tasks · 1');
  await screen.findByText('Own task');

  await pressButton('Show the tasks of, Ana Ruiz');
  await pressButton('Unassigned');

  expect(await screen.findByText('Open task')).toBeOnTheScreen();
  expect(screen.queryByText('Own task')).not.toBeOnTheScreen();
});

test("a teammate's change shows without a refresh", async () => {
  const { app, tasks } = await renderProject([{}, {}], { withTeammate: true });

  await putRecords(app.teammate, { tasks: [{ id: tasks[0].id, status: 'done' }] });

  expect(await screen.findByText('50%')).toBeOnTheScreen();
});

test("a client's detail lists its projects", async () => {
  const client = buildClient();
  const projects = [buildProject({ clientId: client.id, name: 'Trade fair stand' })];

  await renderApp({ path: `/clients/${client.id}`, records: { clients: [client], projects } });

  expect(await screen.findByText('Trade fair stand')).toBeOnTheScreen();
});
