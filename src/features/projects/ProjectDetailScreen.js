import { useLocalSearchParams } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import UserRound from 'lucide-react-native/icons/user-round';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DetailHeader } from '../../components/DetailHeader';
import { GroupedList } from '../../components/GroupedList';
import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { SyncNotice } from '../../components/SyncNotice';
import { Text } from '../../components/Text';
import { openRecord } from '../../navigation/navigation';
import { useRecord, useRecordGroup } from '../../sync/hooks';
import { PROJECT_STATUSES } from './projectIndexes';
import { QuickAddRow } from './QuickAddRow';
import { SwipeableTask } from './SwipeableTask';
import { TASKS_BY_PROJECT } from './taskIndexes';
import { ProjectTaskRow } from './TaskRow';
import { groupTasksByStatus } from './taskRules';
import { useProjectSummary } from './useProjectSummary';
import { useSetStatus } from './useSetStatus';

const KEYBOARD_GAP = 24;
const STATUS_ICONS = { active: RotateCcw, done: CircleCheckBig, archived: Archive };

function renderRow(item) {
  if (item.rowType === 'quickAdd') return <QuickAddRow projectId={item.projectId} />;
  return <SwipeableTask task={item} row={ProjectTaskRow} />;
}

/** Keeps the row that adds a task above the keyboard. */
function renderScrollView(props) {
  return <KeyboardAwareScrollView bottomOffset={KEYBOARD_GAP} {...props} />;
}

function ProgressCard({ project }) {
  const { t } = useTranslation();
  const setStatus = useSetStatus('projects');
  const { percent, percentText, summaryText } = useProjectSummary(project);

  return (
    <Card tone="inverse" className="gap-2.5">
      <View className="flex-row items-end gap-3">
        <Text
          variant="display"
          color="onSurfaceInverse"
          isTabular
          style={{ fontSize: 40, lineHeight: 46 }}
        >
          {percentText}
        </Text>
        <Text variant="caption" color="onSurfaceInverseMuted" className="flex-1 pb-1.5 text-right">
          {summaryText}
        </Text>
      </View>
      <ProgressBar
        percent={percent}
        label={t('projects:progress')}
        color="accent"
        trackColor="trackInverse"
      />
      {percent === 100 && project.status === 'active' && (
        <Button
          isSmall
          className="mt-1.5"
          label={t('projects:setStatus.done')}
          onPress={() => setStatus(project, 'done')}
        />
      )}
    </Card>
  );
}

function ProjectHeader({ project }) {
  const { t } = useTranslation();
  const client = useRecord('clients', project.clientId);
  const setStatus = useSetStatus('projects');
  const statusOptions = PROJECT_STATUSES.filter((status) => status !== project.status).map(
    (status) => ({
      icon: STATUS_ICONS[status],
      label: t(`projects:setStatus.${status}`),
      onSelect: () => setStatus(project, status),
    }),
  );
  const clientOption = {
    icon: UserRound,
    label: t('projects:openClient'),
    onSelect: () => openRecord('clients', client.id),
  };

  return (
    <DetailHeader
      type="projects"
      record={project}
      eyebrow={client?.name ?? t('common:recordTypes.projects')}
      title={project.name}
      menuOptions={client ? [clientOption, ...statusOptions] : statusOptions}
      deleteLabel={t('projects:deleteProject')}
    />
  );
}

export function ProjectDetailScreen() {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams();
  const project = useRecord('projects', id);
  const tasks = useRecordGroup(TASKS_BY_PROJECT, id);
  const sections = useMemo(() => {
    const quickAddItem = { id: 'quickAdd', rowType: 'quickAdd', projectId: id };
    return Object.entries(groupTasksByStatus(tasks))
      .map(([status, items]) => ({
        key: status,
        title: t(`projects:taskStatuses.${status}`),
        count: items.length,
        items: status === 'todo' ? [...items, quickAddItem] : items,
      }))
      .filter((section) => section.items.length > 0);
  }, [tasks, id, t]);
  if (!project) return <MissingRecordScreen />;

  return (
    <Screen>
      <ProjectHeader project={project} />
      <SyncNotice />
      <GroupedList
        header={<ProgressCard project={project} />}
        footer={
          <Text variant="caption" color="textMuted" className="px-1 pt-4">
            {tasks.length > 0 ? t('projects:swipe.hint') : t('projects:noTasksHint')}
          </Text>
        }
        sections={sections}
        renderRow={renderRow}
        renderScrollComponent={renderScrollView}
      />
    </Screen>
  );
}
