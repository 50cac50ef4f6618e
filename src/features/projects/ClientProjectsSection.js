import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { RecordSection } from '../../components/RecordSection';
import { Text } from '../../components/Text';
import { openNewRecordForm, openRecord } from '../../navigation/navigation';
import { useRecordGroup } from '../../sync/hooks';
import { PROJECTS_BY_CLIENT, sortProjects } from './projectIndexes';
import { useProjectSummary } from './useProjectSummary';

function ProjectRow({ project }) {
  const { t } = useTranslation();
  const { percent, percentText, summaryText } = useProjectSummary(project);

  return (
    <ListRow
      title={project.name}
      subtitle={summaryText}
      trailing={
        <View className="items-end gap-1">
          <Text weight="bold" isTabular>
            {percentText}
          </Text>
          <ProgressBar className="w-16" percent={percent} label={t('projects:progress')} />
        </View>
      }
      onPress={() => openRecord('projects', project.id)}
    />
  );
}

export function ClientProjectsSection({ clientId }) {
  const { t } = useTranslation();
  const projects = useRecordGroup(PROJECTS_BY_CLIENT, clientId);

  return (
    <RecordSection
      title={t('projects:projects')}
      items={sortProjects(projects)}
      renderRow={(project) => <ProjectRow project={project} />}
      addLabel={t('projects:addProject')}
      onAdd={() => openNewRecordForm('projects', { clientId })}
    />
  );
}
