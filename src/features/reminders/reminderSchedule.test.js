import {
  buildClient,
  buildContract,
  buildEvent,
  buildProject,
  buildTask,
} from '../../../dev/testing/buildRecords';
import { createReminderRuntime } from '../../../dev/testing/createReminderRuntime';
import { runBackgroundSync } from './runBackgroundSync';

const client = buildClient();
const project = buildProject();
const task = buildTask({
  projectId: project.id,
  assigneeUid: 'ana',
  dueDate: '2027-03-09T00:00:00Z',
  dueAllDay: true,
});
const workdayEvent = buildEvent({
  start: '2027-03-08T09:00:00Z',
  end: '2027-03-08T09:30:00Z',
  repeatWeekdays: [1, 2, 3, 4, 5],
  repeatUntil: '2027-07-23',
  reminderMin: 10,
});

const createRuntimeWithTask = () => createReminderRuntime({ projects: [project], tasks: [task] });
const setTime = (instant) => jest.setSystemTime(Date.parse(instant));

function moveToTimeZone({ services, locale }, timeZone) {
  services.getLocaleSettings.mockReturnValue({ ...services.getLocaleSettings(), timeZone });
  locale.refresh();
}

beforeEach(() => jest.useFakeTimers({ now: Date.parse('2027-03-08T06:00:00Z') }));
afterEach(() => jest.useRealTimers());

test('describes each type and links to its record', async () => {
  const event = buildEvent({ clientId: client.id, reminderMin: 1440 });
  const contract = buildContract({ clientId: client.id });

  const { push } = await createReminderRuntime({
    clients: [client],
    projects: [project],
    tasks: [task],
    events: [event],
    contracts: [contract],
  });

  expect(push.getScheduled().map(({ title, body, href }) => [title, body, href])).toEqual([
    ['Send the proposal', 'Due today · Website redesign', `/tasks/${task.id}/edit`],
    ['Kickoff meeting', 'Tomorrow, 10:00 · Lumen SA', `/events/${event.id}?date=2027-03-10`],
    [
      'Annual maintenance',
      'Contract ends in 30 days, on 31 December · Lumen SA',
      `/contracts/${contract.id}`,
    ],
  ]);
});

test('schedules the earliest 60, with the task among 100 occurrences', async () => {
  const { push } = await createReminderRuntime({ tasks: [task], events: [workdayEvent] });

  expect(push.getScheduled()).toHaveLength(60);
  expect(push.getScheduled()[1].title).toBe(task.title);
});

test('schedules a later reminder when one fires in the open app', async () => {
  setTime('2027-03-08T08:48:00Z');
  const { push, start, stop } = await createReminderRuntime({ events: [workdayEvent] });
  start();
  await jest.advanceTimersByTimeAsync(120_000);
  push.fireDueReminders();

  await jest.advanceTimersByTimeAsync(1000);
  stop();

  expect(push.shown).toHaveLength(1);
  expect(push.getScheduled()).toHaveLength(60);
});

test.each([
  ['completed', { tasks: [{ ...task, status: 'done' }] }, []],
  ['reassigned', { tasks: [{ ...task, assigneeUid: 'luis' }] }, []],
  ['deleted', {}, [{ type: 'tasks', id: task.id }]],
])('cancels the reminder of a task %s on another phone', async (_, records, deletions) => {
  const { push, receive } = await createRuntimeWithTask();

  await receive(records, deletions);

  expect(push.getScheduled()).toEqual([]);
});

test('schedules only the reminder that changed', async () => {
  const { push, receive } = await createReminderRuntime({ tasks: [task], events: [workdayEvent] });
  push.calls.length = 0;

  await receive({ tasks: [{ ...task, title: 'Send the quote' }] });

  expect(push.calls).toEqual([
    { method: 'schedule', argument: expect.objectContaining({ title: 'Send the quote' }) },
  ]);
});

test('schedules nothing again after a restart', async () => {
  const { push, relaunch } = await createRuntimeWithTask();
  push.calls.length = 0;

  await runBackgroundSync(relaunch());

  expect(push.calls).toEqual([]);
});

test('updates after an edit has been saved, not during it', async () => {
  const { push, mutations, start, stop } = await createRuntimeWithTask();
  start();
  await jest.advanceTimersByTimeAsync(1000);

  await mutations.updateRecord('tasks', task.id, { status: 'done' });
  const countAfterSave = push.getScheduled().length;
  await jest.advanceTimersByTimeAsync(1000);
  stop();

  expect([countAfterSave, push.getScheduled().length]).toEqual([1, 0]);
});

test('moves a reminder to 09:00 of a new time zone', async () => {
  const runtime = await createRuntimeWithTask();

  moveToTimeZone(runtime, 'America/Lima');
  await runtime.reminders.refresh();

  expect(runtime.push.getScheduled()).toMatchObject([{ fireAt: Date.parse('2027-03-09T14:00Z') }]);
});

test('does not repeat a reminder when 09:00 comes again in another time zone', async () => {
  const runtime = await createRuntimeWithTask();
  setTime('2027-03-09T10:00:00Z');
  runtime.push.fireDueReminders();

  moveToTimeZone(runtime, 'America/Lima');
  await runBackgroundSync(runtime.relaunch());

  expect(runtime.push.getScheduled()).toEqual([]);
});

test('rewrites reminders and channels in a new language', async () => {
  const { push, preferences, reminders } = await createRuntimeWithTask();

  preferences.setState({ language: 'es' });
  await reminders.refresh();

  expect(push.getScheduled()[0].body).toBe('Vence hoy · Website redesign');
  expect(push.channels).toContainEqual({ id: 'tasks', name: 'Tareas' });
});

test.each([
  ['keeps a delayed alarm', 'todo', 1],
  ['cancels a delayed alarm whose task is done', 'done', 0],
])('%s', async (_, status, expectedCount) => {
  const { push, receive } = await createRuntimeWithTask();
  setTime('2027-03-09T08:20:00Z');

  await receive({ tasks: [{ ...task, status }] });

  expect(push.getScheduled()).toHaveLength(expectedCount);
});

test('completes an update that failed part-way', async () => {
  const { push, receive, reminders } = await createReminderRuntime();
  jest.spyOn(push, 'schedule').mockRejectedValueOnce(new Error('Failed to schedule.'));
  await receive({ contracts: [buildContract()] });

  await reminders.refresh();

  expect(push.getScheduled()).toHaveLength(1);
});

test('schedules once the permission is granted', async () => {
  const { push, reminders } = await createReminderRuntime(
    { tasks: [task] },
    { permission: 'denied' },
  );
  const countWhileDenied = push.getScheduled().length;

  push.setPermission('granted');
  await reminders.refresh();

  expect([countWhileDenied, push.getScheduled().length]).toEqual([0, 1]);
});

test('cancels the reminders and the background task at sign-out', async () => {
  const { push, session, services } = await createRuntimeWithTask();
  const wasRegistered = services.backgroundSync.isRegistered;

  await session.signOut();

  expect(push.getScheduled()).toEqual([]);
  expect([wasRegistered, services.backgroundSync.isRegistered]).toEqual([true, false]);
});

test('the background task syncs before it schedules', async () => {
  const { push, queuePage, relaunch } = await createReminderRuntime();
  queuePage({ contracts: [buildContract()] });

  expect(await runBackgroundSync(relaunch())).toBe(true);
  expect(push.getScheduled()).toHaveLength(1);
});

test('a toggle applies offline, and is sent after a restart', async () => {
  const { push, reminders, services, server, relaunch } = await createRuntimeWithTask();
  services.connectivity.setOnline(false);
  await reminders.settings.setToggle('notifyTasks', false);
  await reminders.refresh();
  const scheduledOffline = push.getScheduled();

  services.connectivity.setOnline(true);
  await runBackgroundSync(relaunch());

  expect(scheduledOffline).toEqual([]);
  expect(server.requests.at(-1)).toMatchObject({ path: '/account', body: { notifyTasks: false } });
});
