import { getRecordPath } from '../../navigation/getRecordPath';
import { describeLatestMessage, getConversationName } from '../chat/conversationText';

const MAX_SEPARATE_ASSIGNMENTS = 3;

const isOpenTaskOf = (task, uid) => task?.assigneeUid === uid && task.status !== 'done';

function describeAssignments(tasks, { records, t }) {
  if (tasks.length > MAX_SEPARATE_ASSIGNMENTS) {
    const title = t('reminders:assignment.summary', { count: tasks.length });
    const titles = tasks.slice(0, MAX_SEPARATE_ASSIGNMENTS).map((task) => task.title);
    const body = `${titles.join(', ')}…`;
    return [
      {
        id: `assignment:${tasks[0].id}`,
        channel: 'tasks',
        title,
        body,
        href: '/work?filter=tasks',
      },
    ];
  }
  return tasks.map((task) => {
    const project = records.getRecord('projects', task.projectId);
    return {
      id: `assignment:${task.id}`,
      channel: 'tasks',
      title: t('reminders:assignment.title'),
      body: project ? `${task.title} · ${project.name}` : task.title,
      href: getRecordPath('tasks', task.id),
    };
  });
}

// One id for each conversation, so that a later message replaces the earlier notification.
const getMessageAlertId = (conversationId) => `messages:${conversationId}`;

function describeMessage(conversation, { records, t }) {
  const { id, contactId, latestMessage, unread } = conversation;
  const contact = records.getRecord('contacts', contactId);
  const name = getConversationName(conversation, contact) || t('chat:unknownSender');
  return {
    id: getMessageAlertId(id),
    channel: 'messages',
    title: unread > 1 ? t('reminders:messages', { name, count: unread }) : name,
    body: describeLatestMessage(latestMessage, t),
    href: getRecordPath('conversations', id),
  };
}

/** Collects what a sync finds that notifies at once: assigned tasks and incoming messages. */
export function createSyncAlerts({ records, mutations, session, chat }) {
  const assignedTaskIds = new Set();
  const unreadConversationIds = new Set();
  const readConversationIds = new Set();

  const listRecords = (type, ids) => Array.from(ids, (id) => records.getRecord(type, id));

  function collectTask({ id, previous, current }) {
    const { uid } = session.store.getState();
    const isNewlyAssigned = isOpenTaskOf(current, uid) && previous?.assigneeUid !== uid;
    // The member's own write arrives by a pull when its response was lost.
    if (isNewlyAssigned && !mutations.isUnsynced('tasks', id)) assignedTaskIds.add(id);
  }

  function collectConversation({ id, previous, current }) {
    if (previous?.unread > 0 && !current?.unread) readConversationIds.add(id);
    const message = current?.latestMessage;
    const isNewMessage = message?.direction === 'in' && message.id !== previous?.latestMessage?.id;
    if (isNewMessage && chat.getOpenConversationId() !== id) unreadConversationIds.add(id);
  }

  function clear() {
    [assignedTaskIds, unreadConversationIds, readConversationIds].forEach((ids) => ids.clear());
  }

  return {
    clear,

    collectChanges(changes) {
      for (const change of changes) {
        if (change.type === 'tasks') collectTask(change);
        else if (change.type === 'conversations') collectConversation(change);
      }
    },

    /** Returns `{ alerts, obsoleteIds }` for the changes collected since the last call. */
    takeAlerts(context) {
      const { uid, notifyTasks, notifyMessages } = context.member;
      const tasks = listRecords('tasks', assignedTaskIds).filter(
        (task) => notifyTasks && isOpenTaskOf(task, uid),
      );
      const messageAlerts = listRecords('conversations', unreadConversationIds)
        .filter((conversation) => notifyMessages && conversation?.unread > 0)
        .map((conversation) => describeMessage(conversation, context));
      const obsoleteIds = Array.from(readConversationIds, getMessageAlertId);
      clear();
      return { alerts: [...describeAssignments(tasks, context), ...messageAlerts], obsoleteIds };
    },
  };
}
