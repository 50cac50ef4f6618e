import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { UnsyncedIcon } from '../../components/UnsyncedIcon';
import { openRecord } from '../../navigation/navigation';
import { useIsUnsynced, useRecord, useSortedRecords } from '../../sync/hooks';
import { MEMBERS_BY_NAME } from '../team/memberIndexes';
import { useProjectSummary } from './useProjectSummary';

const MAX_AVATAR_COUNT = 3;

function Assignees({ tasks }) {
  const uids = new Set(tasks.map((task) => task.assigneeUid));
  const assignees = useSortedRecords(MEMBERS_BY_NAME).filter((member) => uids.has(member.id));

  return (
    <View aria-hidden className="flex-row items-center gap-0.5">
      {assignees.slice(0, MAX_AVATAR_COUNT).map((member) => (
        <Avatar key={member.id} name={member.name} size={28} />
      ))}
      {assignees.length > MAX_AVATAR_COUNT && (
        <Text variant="badge" color="textMuted">
          +{assignees.length - MAX_AVATAR_COUNT}
        </Text>
      )}
    </View>
  );
}

export const ProjectCard = memo(function ProjectCard({ project }) {
  const { t } = useTranslation();
  const client = useRecord('clients', project.clientId);
  const isUnsynced = useIsUnsynced('projects', project.id);
  const { tasks, overdueCount, percent, percentText, summaryText } = useProjectSummary(project);

  return (
    <Card className="mb-2.5" onPress={() => openRecord('projects', project.id)}>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          {client && (
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {client.name}
            </Text>
          )}
          <Text variant="cardTitle" numberOfLines={2}>
            {project.name}
          </Text>
        </View>
        {isUnsynced && <UnsyncedIcon />}
        {overdueCount > 0 && (
          <Badge tone="danger" label={t('projects:summary.overdue', { count: overdueCount })} />
        )}
      </View>
      <View className="mt-2.5 flex-row items-center gap-2.5">
        <ProgressBar className="flex-1" percent={percent} label={t('projects:progress')} />
        <Text weight="bold" isTabular>
          {percentText}
        </Text>
      </View>
      <View className="mt-1 min-h-7 flex-row items-center gap-2">
        <Text variant="caption" color="textMuted" className="flex-1">
          {summaryText}
        </Text>
        <Assignees tasks={tasks} />
      </View>
    </Card>
  );
});
