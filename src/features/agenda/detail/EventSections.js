import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Repeat from 'lucide-react-native/icons/repeat';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/Avatar';
import { RowGroup } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { RecordSection } from '../../../components/RecordSection';
import { Section } from '../../../components/Section';
import { openRecord } from '../../../navigation/navigation';
import { useRecord, useRecordQuery } from '../../../sync/hooks';
import { isWeekly } from '../occurrences';
import { isInSeries } from '../series/seriesEvents';
import { getSeriesEnd } from '../series/seriesMembers';
import { useAttendees } from '../useAttendees';
import { useEventFormatters } from '../useEventFormatters';

function FactRow({ icon, text }) {
  return <ListRow leading={<Icon icon={icon} color="textMuted" />} title={text} lineCount={3} />;
}

export function EventFacts({ event }) {
  const { t } = useTranslation();
  const { formatRepeat, formatReminder } = useEventFormatters();
  const repeatUntil = useRecordQuery(['events'], (records) => getSeriesEnd(records, event), [
    event,
  ]);
  const hasReminder = event.reminderMin !== null;
  const repeat = isWeekly(event)
    ? formatRepeat({ ...event, repeatUntil })
    : t('agenda:detail.changedOccurrence');

  return (
    <RowGroup className="mt-3">
      {isInSeries(event) && <FactRow icon={Repeat} text={repeat} />}
      <FactRow icon={hasReminder ? Bell : BellOff} text={formatReminder(event)} />
      {event.attendeeUids.length === 0 && (
        <FactRow icon={Users} text={t('agenda:fields.everyone')} />
      )}
    </RowGroup>
  );
}

export function EventClientSection({ clientId }) {
  const { t } = useTranslation();
  const client = useRecord('clients', clientId);
  if (!client) return null;

  return (
    <Section title={t('common:fields.client')}>
      <RowGroup>
        <ListRow
          leading={<Avatar name={client.name} />}
          title={client.name}
          subtitle={client.company}
          onPress={() => openRecord('clients', client.id)}
        />
      </RowGroup>
    </Section>
  );
}

export function AttendeesSection({ attendeeUids }) {
  const { t } = useTranslation();
  const attendees = useAttendees(attendeeUids);

  return (
    <RecordSection
      title={t('agenda:fields.attendees')}
      items={attendees}
      renderRow={({ name }) => <ListRow leading={<Avatar name={name} size={32} />} title={name} />}
    />
  );
}
