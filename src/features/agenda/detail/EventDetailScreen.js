import { useLocalSearchParams } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/IconButton';
import { MissingRecordScreen } from '../../../components/MissingRecordScreen';
import { NotesSection } from '../../../components/NotesSection';
import { Notice } from '../../../components/Notice';
import { Screen, ScrollContent } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SyncNotice } from '../../../components/SyncNotice';
import { goBack, openRecordForm } from '../../../navigation/navigation';
import { useLocaleSettings } from '../../../settings/hooks';
import { useRecordQuery } from '../../../sync/hooks';
import { findLinkedOccurrence } from '../occurrenceLookup';
import { isWeekly } from '../occurrences';
import { AttendeesSection, EventClientSection, EventFacts } from './EventSections';
import { EventSummary } from './EventSummary';
import { useDeleteOccurrence } from './useDeleteOccurrence';

function useLinkedOccurrence({ id, date }) {
  const { timeZone } = useLocaleSettings();

  function findOccurrence(records) {
    const event = records.getRecord('events', id);
    return event && findLinkedOccurrence(records, { event, date }, { now: Date.now(), timeZone });
  }

  return useRecordQuery(['events'], findOccurrence, [id, date, timeZone]);
}

export function EventDetailScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const occurrence = useLinkedOccurrence(params);
  const deleteOccurrence = useDeleteOccurrence();
  if (!occurrence) return <MissingRecordScreen />;

  const { event, date } = occurrence;
  const isOtherDate =
    Boolean(params.date) && params.date !== date && (isWeekly(event) || event.id !== params.id);

  async function deleteAndLeave() {
    if (await deleteOccurrence(occurrence)) goBack();
  }

  return (
    <Screen testID="event-detail">
      <ScreenHeader hasBackButton>
        <IconButton
          icon={Pencil}
          label={t('common:actions.edit')}
          onPress={() => openRecordForm('events', event.id, { date })}
        />
        <IconButton icon={Trash} label={t('agenda:detail.delete')} onPress={deleteAndLeave} />
      </ScreenHeader>
      <SyncNotice />
      <ScrollContent>
        {isOtherDate && (
          <Notice icon={CalendarX} message={t('agenda:detail.otherDate')} className="mb-3" />
        )}
        <EventSummary occurrence={occurrence} />
        <EventFacts event={event} />
        <EventClientSection clientId={event.clientId} />
        <AttendeesSection attendeeUids={event.attendeeUids} />
        <NotesSection notes={event.notes} />
      </ScrollContent>
    </Screen>
  );
}
