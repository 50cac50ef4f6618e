import { router, useLocalSearchParams } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';

import { ChipOptions, FilterBar } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SyncNotice } from '../../components/SyncNotice';
import { useRecordQuery, useSession, useSortedRecords } from '../../sync/hooks';
import { OpenTaskList } from './OpenTaskList';
import { PROJECT_STATUSES, PROJECTS_BY_STATUS } from './projectIndexes';
import { ProjectList } from './ProjectList';
import { listOpenTasks } from './taskIndexes';

/** The route's `filter` is a project status, or 'tasks' for the list of open tasks. */
export function WorkScreen() {
  const { t } = useTranslation();
  const { filter = 'active' } = useLocalSearchParams();
  const uid = useSession((session) => session.uid);
  const activeCount = useSortedRecords(PROJECTS_BY_STATUS.active).length;
  const ownTaskCount = useRecordQuery(
    ['tasks', 'projects'],
    (records) => listOpenTasks(records, uid).length,
    [uid],
  );

  return (
    <Screen>
      <ScreenHeader
        eyebrow={t('projects:activeCount', { count: activeCount })}
        title={t('common:tabs.work')}
      >
        <IconButton
          icon={Search}
          label={t('common:actions.search')}
          onPress={() => router.push('/search')}
        />
      </ScreenHeader>
      <SyncNotice />
      <FilterBar>
        <ChipOptions
          value={filter}
          onChange={(value) => router.setParams({ filter: value })}
          options={[
            { value: 'active', label: t('projects:filters.active') },
            { value: 'tasks', label: t('projects:filters.tasks', { count: ownTaskCount }) },
            { value: 'done', label: t('projects:filters.done') },
            { value: 'archived', label: t('projects:filters.archived') },
          ]}
        />
      </FilterBar>
      {PROJECT_STATUSES.includes(filter) ? <ProjectList status={filter} /> : <OpenTaskList />}
    </Screen>
  );
}
