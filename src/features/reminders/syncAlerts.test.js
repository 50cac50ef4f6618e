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

describe('a message', () => {
  const buildConversation = (message, fields) => ({
    id: 'chat',
    contactId: null,
    waPhone: '+34600111222',
    displayName: 'Marta Gil',
    unread: 1,
    latestMessage: { id: 'first', direction: 'in', kind: 'text', text: 'Hola', ...message },
    ...fields,
  });

  test('notifies with its sender and text, and opens its conversation', async () => {
    const { push, receive } = await createReminderRuntime();

    await receive({ conversations: [buildConversation()] });

    expect(push.shown).toMatchObject([{ title: 'Marta Gil', body: 'Hola', href: '/chats/chat' }]);
  });

  test('replaces the notification of the previous one', async () => {
    const { push, receive } = await createReminderRuntime();
    await receive({ conversations: [buildConversation()] });

    const message = { id: 'second', kind: 'image', text: null };
    await receive({ conversations: [buildConversation(message, { unread: 2 })] });

    expect(push.getPresented()).toMatchObject([{ title: 'Marta Gil (2 messages)', body: 'Photo' }]);
  });

  test('loses its notification once it is read', async () => {
    const { push, receive } = await createReminderRuntime();
    await receive({ conversations: [buildConversation()] });

    await receive({ conversations: [buildConversation({}, { unread: 0 })] });

    expect([push.shown.length, push.getPresented().length]).toEqual([1, 0]);
  });

  test('is silent while its conversation is open', async () => {
    const { push, chat, receive } = await createReminderRuntime();
    chat.getOpenConversationId.mockReturnValue('chat');

    await receive({ conversations: [buildConversation()] });

    expect(push.shown).toEqual([]);
  });

  test('is silent with the message toggle off', async () => {
    const { push, reminders, receive } = await createReminderRuntime();
    await reminders.settings.setToggle('notifyMessages', false);

    await receive({ conversations: [buildConversation()] });

    expect(push.shown).toEqual([]);
  });

  test.each([
    ['its chat is marked unread', {}],
    ['a teammate sent it', { id: 'second', direction: 'out' }],
  ])('is silent when %s', async (_, message) => {
    const conversations = [buildConversation({}, { unread: 0 })];
    const { push, receive } = await createReminderRuntime({ conversations });

    await receive({ conversations: [buildConversation(message)] });

    expect(push.shown).toEqual([]);
  });
});
