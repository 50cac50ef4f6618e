import { router } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import FileText from 'lucide-react-native/icons/file-text';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import { useTranslation } from 'react-i18next';

import { DownloadGate } from '../../components/DownloadGate';
import { EmptyCard } from '../../components/EmptyState';
import { RecordSection } from '../../components/RecordSection';
import { Screen, ScrollContent } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SyncNotice } from '../../components/SyncNotice';
import { openNewRecordForm } from '../../navigation/navigation';
import { useLocaleSettings, useToday } from '../../settings/hooks';
import { useRecordQuery, useSession } from '../../sync/hooks';
import { listEndingContracts } from '../contracts/contractIndexes';
import { ContractRow } from '../contracts/ContractRow';
import { TaskRow } from '../projects/TaskRow';
import { Greeting } from './Greeting';
import { listHomeTasks, listTodayOccurrences } from './homeData';
import { HomeHeader } from './HomeHeader';
import { InviteCard } from './InviteCard';
import { TodayCard } from './TodayCard';

function EmptySection({ type, icon, params }) {
  const { t } = useTranslation();

  return (
    <Section title={t(`home:${type}.title`)}>
      <EmptyCard
        icon={icon}
        title={t(`home:${type}.emptyTitle`)}
        message={t(`home:${type}.emptyMessage`)}
        addLabel={t(`home:${type}.add`)}
        onAdd={() => openNewRecordForm(type, params)}
      />
    </Section>
  );
}

function useHomeData() {
  const today = useToday();
  const { timeZone } = useLocaleSettings();
  const uid = useSession((session) => session.uid);

  return {
    occurrences: useRecordQuery(
      ['events'],
      (records) => listTodayOccurrences(records, { today, timeZone }),
      [today, timeZone],
    ),
    tasks: useRecordQuery(
      ['tasks', 'projects'],
      (records) => listHomeTasks(records, { today, timeZone, uid }),
      [today, timeZone, uid],
    ),
    contracts: useRecordQuery(['contracts'], (records) => listEndingContracts(records, today), [
      today,
    ]),
  };
}

export function HomeScreen() {
  const { t } = useTranslation();
  const today = useToday();
  const homeData = useHomeData();
  const { occurrences, tasks, contracts } = homeData;
  const buildSeeAllAction = (type, path) => ({
    label: t('common:actions.seeAll'),
    accessibilityLabel: t(`home:${type}.seeAll`),
    onPress: () => router.navigate(path),
  });

  return (
    <Screen testID="home-screen">
      <HomeHeader />
      <SyncNotice />
      <ScrollContent hasTabBar>
        <Greeting homeData={homeData} />
        <DownloadGate>
          {occurrences.length > 0 ? (
            <TodayCard occurrences={occurrences} />
          ) : (
            <EmptySection type="events" icon={CalendarDays} params={{ date: today }} />
          )}
          {tasks.length > 0 ? (
            <RecordSection
              title={t('home:tasks.title')}
              action={buildSeeAllAction('tasks', '/work?filter=tasks')}
              items={tasks}
              renderRow={(task) => <TaskRow task={task} />}
            />
          ) : (
            <EmptySection type="tasks" icon={SquareCheckBig} params={{ dueDate: today }} />
          )}
          {contracts.length > 0 ? (
            <RecordSection
              title={t('home:contracts.endingTitle')}
              action={buildSeeAllAction('contracts', '/contracts')}
              items={contracts}
              renderRow={(contract) => <ContractRow showsClient contract={contract} />}
            />
          ) : (
            <EmptySection type="contracts" icon={FileText} />
          )}
          <InviteCard />
        </DownloadGate>
      </ScrollContent>
    </Screen>
  );
}
