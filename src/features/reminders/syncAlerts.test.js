import { buildProject, buildTask } from '../../../dev/testing/buildRecords';
import { createReminderRuntime } from '../../../dev/testing/createReminderRuntime';
import { runBackgroundSync } from './runBackgroundSync';

describe('an assigned task', () => {
  const project = buildProject();
  const task = buildTask({ projectId: project.id });
  const assignedTask = { ...task, assigneeUid: 'ana' };

  test('notifies once', async () => {
    const { push, receive } = await createReminderRuntime({ projects: [project], tasks: [task] });

    await receive({ tasks: [assignedTask] });
    await receive({ tasks: [{ ...assignedTask, priority: 'high' }] });

    expect(push.shown).toMatchObject([
      {
        title: 'New task for you',
        body: 'Send the proposal · Website redesign',
        href: `/tasks/${task.id}/edit`,
      },
    ]);
  });

  test('notifies from the background task', async () => {
    const { push, queuePage, relaunch } = await createReminderRuntime();
    queuePage({ tasks: [assignedTask] });

    await runBackgroundSync(relaunch());

    expect(push.shown).toHaveLength(1);
  });

  test('is silent during the first download', async () => {
    const { push } = await createReminderRuntime({ tasks: [assignedTask] });

    expect(push.shown).toEqual([]);
  });

  test('is silent when the member assigned it', async () => {
    const { push, mutations, receive } = await createReminderRuntime({ tasks: [task] });

    await mutations.updateRecord('tasks', task.id, { assigneeUid: 'ana' });
    await receive({ tasks: [assignedTask] });

    expect(push.shown).toEqual([]);
  });

  test('is silent with the task toggle off', async () => {
    const { push, reminders, receive } = await createReminderRuntime();
    await reminders.settings.setToggle('notifyTasks', false);

    await receive({ tasks: [assignedTask] });

    expect(push.shown).toEqual([]);
  });

  test('shares one notification with many others', async () => {
    const { push, receive } = await createReminderRuntime();

    await receive({ tasks: Array.from({ length: 12 }, () => buildTask({ assigneeUid: 'ana' })) });

    expect(push.shown).toMatchObject([{ title: '12 new tasks for you' }]);
  });
});
