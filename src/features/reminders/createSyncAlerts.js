import { getRecordPath } from '../../navigation/getRecordPath';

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

/** Collects what a sync finds that deserves a notification at once: newly assigned tasks. */
export function createSyncAlerts({ records, mutations, session }) {
  const assignedTaskIds = new Set();

  function collectTask({ id, previous, current }) {
    const { uid } = session.store.getState();
    const isNewlyAssigned = isOpenTaskOf(current, uid) && previous?.assigneeUid !== uid;
    // The member's own write arrives by a pull when its response was lost.
    if (isNewlyAssigned && !mutations.isUnsynced('tasks', id)) assignedTaskIds.add(id);
  }

  function clear() {
    assignedTaskIds.clear();
  }

  return {
    clear,

    collectChanges(changes) {
      for (const change of changes) {
        if (change.type === 'tasks') collectTask(change);
      }
    },

    /** Returns `{ alerts, obsoleteIds }` for the changes collected since the last call. */
    takeAlerts(context) {
      const { member } = context;
      const tasks = Array.from(assignedTaskIds, (id) => records.getRecord('tasks', id)).filter(
        (task) => isOpenTaskOf(task, member.uid),
      );
      clear();
      return {
        alerts: member.notifyTasks ? describeAssignments(tasks, context) : [],
        obsoleteIds: [],
      };
    },
  };
}
