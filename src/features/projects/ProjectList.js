import Archive from 'lucide-react-native/icons/archive';
import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import FolderKanban from 'lucide-react-native/icons/folder-kanban';
import { useTranslation } from 'react-i18next';

import { AddButton } from '../../components/AddButton';
import { EmptyState } from '../../components/EmptyState';
import { RecordList } from '../../components/RecordList';
import { openNewRecordForm } from '../../navigation/navigation';
import { useSortedRecords } from '../../sync/hooks';
import { ProjectCard } from './ProjectCard';
import { PROJECTS_BY_STATUS } from './projectIndexes';

const EMPTY_ICONS = { active: FolderKanban, done: CircleCheckBig, archived: Archive };

function renderProject({ item }) {
  return <ProjectCard project={item} />;
}

function openNewProjectForm() {
  openNewRecordForm('projects');
}

export function ProjectList({ status }) {
  const { t } = useTranslation();
  const projects = useSortedRecords(PROJECTS_BY_STATUS[status]);
  const addAction = { label: t('projects:addProject'), onPress: openNewProjectForm };

  return (
    <>
      <RecordList
        hasTabBar
        scrollResetKey={status}
        data={projects}
        renderItem={renderProject}
        empty={
          <EmptyState
            icon={EMPTY_ICONS[status]}
            title={t(`projects:empty.${status}.title`)}
            message={t(`projects:empty.${status}.message`)}
            action={status === 'active' ? addAction : undefined}
          />
        }
      />
      <AddButton label={t('projects:projectForm.newTitle')} onPress={openNewProjectForm} />
    </>
  );
}
