import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { RecordSection } from '../../components/RecordSection';
import { openNewRecordForm } from '../../navigation/navigation';
import { useLocaleSettings, useNow } from '../../settings/hooks';
import { useRecordQuery } from '../../sync/hooks';
import { DateTile } from './DateTile';
import { EVENTS_BY_CLIENT } from './eventIndexes';
import { EventStatusIcon } from './EventStatusIcon';
import { listComingOccurrences } from './occurrenceLookup';
import { openOccurrence } from './openOccurrence';
import { trimSupersededDates } from './series/seriesEvents';
import { useEventFormatters } from './useEventFormatters';

/** Lists a client's coming events. A weekly event shows once, on its next date. */
export function ClientEventsSection({ clientId }) {
  const { t } = useTranslation();
  const { formatOccurrence } = useEventFormatters();
  const { timeZone } = useLocaleSettings();
  const now = useNow();

  function listOccurrences(records) {
    const events = records.getGroup(EVENTS_BY_CLIENT, clientId);
    const trimmedEvents = events.map((event) => trimSupersededDates(records, event));
    return listComingOccurrences(trimmedEvents, { now, timeZone });
  }

  const occurrences = useRecordQuery(['events'], listOccurrences, [clientId, now, timeZone]);

  return (
    <RecordSection
      title={t('agenda:client.title')}
      items={occurrences}
      renderRow={(occurrence) => (
        <ListRow
          leading={<DateTile date={occurrence.firstDate} />}
          title={occurrence.event.title}
          subtitle={formatOccurrence(occurrence)}
          trailing={<EventStatusIcon event={occurrence.event} />}
          onPress={() => openOccurrence(occurrence)}
        />
      )}
      addLabel={t('agenda:client.schedule')}
      onAdd={() => openNewRecordForm('events', { clientId })}
    />
  );
}
