import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Flag from 'lucide-react-native/icons/flag';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { UnsyncedIcon } from '../../components/UnsyncedIcon';
import { toLocalDate } from '../../lib/timeZones';
import { openRecord } from '../../navigation/navigation';
import { useFormatters, useLocaleSettings, useToday } from '../../settings/hooks';
import { useIsUnsynced, useRecord, useSession } from '../../sync/hooks';
import { TaskCheckbox } from './TaskCheckbox';
import { useTaskDue } from './useTaskDue';

function TaskRowFrame({ task, assignee, subtitle, subtitleColor, children, ...props }) {
  const isUnsynced = useIsUnsynced('tasks', task.id);
  const isDone = task.status === 'done';
  const doneTitle = (
    <Text variant="rowTitle" color="textMuted" className="line-through">
      {task.title}
    </Text>
  );

  return (
    <ListRow
      leadingControl={<TaskCheckbox task={task} />}
      title={isDone ? doneTitle : task.title}
      titleLineCount={2}
      subtitle={subtitle}
      subtitleColor={subtitleColor}
      trailing={
        <View className="flex-row items-center gap-2">
          {isUnsynced && <UnsyncedIcon />}
          {!isDone && children}
          {assignee && <Avatar name={assignee.name} size={30} />}
        </View>
      }
      onPress={() => openRecord('tasks', task.id)}
      {...props}
    />
  );
}

function DueBadge({ due }) {
  if (due.isOverdue) return <Badge tone="danger" icon={CircleAlert} label={due.dayText} />;
  return <Badge tone={due.isToday ? 'warning' : 'neutral'} label={due.dayText} />;
}

/** A task outside its project: it names the project, and the assignee if that is a teammate. */
export const TaskRow = memo(function TaskRow({ task, showsAssignee = true, ...props }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const project = useRecord('projects', task.projectId);
  const isOwn = useSession((session) => session.uid === task.assigneeUid);
  const assignee = useRecord('members', showsAssignee && !isOwn ? task.assigneeUid : null);
  const due = useTaskDue(task);
  const details = [due && !task.dueAllDay && formatTime(task.dueDate), project?.name];

  return (
    <TaskRowFrame
      task={task}
      assignee={assignee}
      subtitle={details.filter(Boolean).join(' · ')}
      {...props}
    >
      {task.priority === 'high' && (
        <View accessible role="img" aria-label={t('projects:task.highPriority')}>
          <Icon icon={Flag} color="danger" size={15} />
        </View>
      )}
      {due && <DueBadge due={due} />}
    </TaskRowFrame>
  );
});

/** A task inside its project: it shows the due date, the priority and the assignee. */
export function ProjectTaskRow({ task, ...props }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { timeZone } = useLocaleSettings();
  const today = useToday();
  const assignee = useRecord('members', task.assigneeUid);
  const due = useTaskDue(task);

  function describeDate() {
    if (task.completedAt) {
      const date = formatDate(toLocalDate(task.completedAt, timeZone), 'short', today);
      return t('projects:task.doneOn', { date });
    }
    return due?.isOverdue ? t('projects:task.overdue', { date: due.text }) : due?.text;
  }

  return (
    <TaskRowFrame
      task={task}
      assignee={assignee}
      subtitle={describeDate()}
      subtitleColor={due?.isOverdue ? 'danger' : 'textMuted'}
      {...props}
    >
      {task.priority === 'high' && (
        <Badge tone="danger" icon={Flag} label={t('projects:priorities.high')} />
      )}
      {task.priority === 'low' && <Badge label={t('projects:priorities.low')} />}
    </TaskRowFrame>
  );
}
