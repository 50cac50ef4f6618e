import FileText from 'lucide-react-native/icons/file-text';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../../components/Avatar';
import { IconCircle } from '../../../components/IconCircle';
import { ListRow } from '../../../components/ListRow';
import { openRecord } from '../../../navigation/navigation';
import { useFormatters } from '../../../settings/hooks';
import { useRecord } from '../../../sync/hooks';
import { TaskCheckbox } from '../../projects/TaskCheckbox';
import { EventStatusIcon } from '../EventStatusIcon';
import { isWeekly } from '../occurrences';
import { openOccurrence } from '../openOccurrence';
import { useEventFormatters } from '../useEventFormatters';
import { TimeColumn, useDayTimes, useTimeColumnWidth } from './TimeColumn';

// ListRow pads a leading control this much less than other leading content.
const CONTROL_PADDING_DIFFERENCE = 20;

const joinDetails = (details) => details.filter(Boolean).join(' · ');

// An occurrence can be rebuilt with the same content, which follows from these values.
const showsSameOccurrence = (left, right) =>
  left.date === right.date &&
  left.occurrence.event === right.occurrence.event &&
  left.occurrence.id === right.occurrence.id &&
  left.occurrence.firstDate === right.occurrence.firstDate &&
  left.occurrence.lastDate === right.occurrence.lastDate;

const EventRow = memo(function EventRow({ occurrence, date }) {
  const { formatDayPosition, formatWeekdays } = useEventFormatters();
  const width = useTimeColumnWidth();
  const times = useDayTimes(occurrence, date);
  const { event } = occurrence;
  const client = useRecord('clients', event.clientId);
  const repeat = isWeekly(event) && !client && formatWeekdays(event.repeatWeekdays, 'short');
  const details = joinDetails([formatDayPosition(occurrence, date), client?.name, repeat]);

  return (
    <ListRow
      leading={width && <TimeColumn width={width} times={times} />}
      title={event.title}
      titleLineCount={2}
      subtitle={width ? details : joinDetails([times.text, details])}
      lineCount={width ? 1 : 2}
      trailing={<EventStatusIcon event={event} />}
      onPress={() => openOccurrence(occurrence)}
    />
  );
}, showsSameOccurrence);

const DueTaskRow = memo(function DueTaskRow({ task }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const columnWidth = useTimeColumnWidth();
  const width = columnWidth && columnWidth + CONTROL_PADDING_DIFFERENCE;
  const project = useRecord('projects', task.projectId);
  const assignee = useRecord('members', task.assigneeUid);
  const dueTime = !task.dueAllDay && formatTime(task.dueDate);

  return (
    <ListRow
      leadingControl={
        <View style={{ width }}>
          <TaskCheckbox task={task} />
        </View>
      }
      title={task.title}
      titleLineCount={2}
      subtitle={joinDetails([t('agenda:day.task'), dueTime, project?.name])}
      trailing={assignee ? <Avatar name={assignee.name} size={30} /> : undefined}
      onPress={() => openRecord('tasks', task.id)}
    />
  );
});

const ContractEndRow = memo(function ContractEndRow({ contract }) {
  const { t } = useTranslation();
  const width = useTimeColumnWidth();
  const client = useRecord('clients', contract.clientId);

  return (
    <ListRow
      leading={
        <View style={{ width }}>
          <IconCircle icon={FileText} tone="warning" size={32} />
        </View>
      }
      title={contract.title}
      titleLineCount={2}
      subtitle={joinDetails([t('agenda:day.contractEnds'), client?.name])}
      onPress={() => openRecord('contracts', contract.id)}
    />
  );
});

/** The `renderRow` of a GroupedList whose sections come from `useDaySections`. */
export function renderAgendaRow({ occurrence, task, contract }, { date }) {
  if (occurrence) return <EventRow occurrence={occurrence} date={date} />;
  return task ? <DueTaskRow task={task} /> : <ContractEndRow contract={contract} />;
}
