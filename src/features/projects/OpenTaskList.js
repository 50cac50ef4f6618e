import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton } from '../../components/AddButton';
import { RowGroup } from '../../components/Card';
import { useDialogs } from '../../components/DialogProvider';
import { EmptyState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { openNewRecordForm } from '../../navigation/navigation';
import { useLocaleSettings, useNow, useToday } from '../../settings/hooks';
import { useRecordQuery, useSession } from '../../sync/hooks';
import { SwipeableTask } from './SwipeableTask';
import { listOpenTasks, UNASSIGNED } from './taskIndexes';
import { TaskRow } from './TaskRow';
import { groupTasksByDueDate } from './taskRules';
import { useAssigneeOptions } from './useAssigneeOptions';

function renderTask(task) {
  return <SwipeableTask task={task} row={TaskRow} showsAssignee={false} />;
}

function AssigneeSwitch({ assigneeUid, onChange }) {
  const { t } = useTranslation();
  const { chooseOption } = useDialogs();
  const options = useAssigneeOptions();
  const selected = options.find((option) => option.value === assigneeUid) ?? options.at(-1);
  const title = t('projects:openTasks.switch');

  async function chooseAssignee() {
    const value = await chooseOption({ title, options, selectedValue: assigneeUid });
    if (value !== undefined) onChange(value);
  }

  return (
    <RowGroup>
      <ListRow
        aria-label={`${title}, ${selected.label}`}
        leading={selected.leading}
        title={selected.label}
        trailing={<Icon icon={ChevronsUpDown} size={18} />}
        onPress={chooseAssignee}
      />
    </RowGroup>
  );
}

/** One member's open tasks across projects, starting with the user's own. */
export function OpenTaskList() {
  const { t } = useTranslation();
  const { timeZone } = useLocaleSettings();
  const now = useNow();
  const today = useToday();
  const [assigneeUid, setAssigneeUid] = useState(useSession((session) => session.uid));
  const assigneeKey = assigneeUid ?? UNASSIGNED;
  const tasks = useRecordQuery(
    ['tasks', 'projects'],
    (records) => listOpenTasks(records, assigneeKey),
    [assigneeKey],
  );
  const sections = useMemo(
    () =>
      Object.entries(groupTasksByDueDate(tasks, { now, today, timeZone }))
        .filter(([, items]) => items.length > 0)
        .map(([key, items]) => ({
          key,
          title: t(`projects:openTasks.groups.${key}`),
          count: items.length,
          items,
        })),
    [tasks, now, today, timeZone, t],
  );
  const openNewTaskForm = () => openNewRecordForm('tasks', { assigneeUid: assigneeKey });

  return (
    <>
      <GroupedList
        hasTabBar
        header={<AssigneeSwitch assigneeUid={assigneeUid} onChange={setAssigneeUid} />}
        sections={sections}
        renderRow={renderTask}
        empty={
          <EmptyState
            icon={ListChecks}
            title={t('projects:openTasks.emptyTitle')}
            message={t('projects:openTasks.emptyMessage')}
            action={{ label: t('projects:addTask'), onPress: openNewTaskForm }}
          />
        }
      />
      <AddButton label={t('projects:taskForm.newTitle')} onPress={openNewTaskForm} />
    </>
  );
}
