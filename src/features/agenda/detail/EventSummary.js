import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import Globe from 'lucide-react-native/icons/globe';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { countDaysBetween } from '../../../lib/dates';
import { capitalizeText } from '../../../lib/text';
import { toLocalTime } from '../../../lib/timeZones';
import { useFormatters, useLocaleSettings, useNow, useToday } from '../../../settings/hooks';
import { useIsUnsynced } from '../../../sync/hooks';
import { formatTimeZone } from '../eventFormatters';
import { isInSeries } from '../series/seriesEvents';
import { useEventFormatters } from '../useEventFormatters';

const LONG_TITLE_LENGTH = 36;

function StatusBadge({ occurrence: { firstDate, startTimestamp, endTimestamp } }) {
  const { t } = useTranslation();
  const now = useNow();
  const dayCount = countDaysBetween(useToday(), firstDate);

  if (endTimestamp <= now) return <Badge tone="surface" label={t('agenda:detail.ended')} />;
  if (startTimestamp <= now) return <Badge tone="accent" label={t('agenda:detail.now')} />;
  const label = [t('common:dates.today'), t('common:dates.tomorrow')][dayCount];
  return <Badge tone="inverse" label={label ?? t('agenda:detail.inDays', { count: dayCount })} />;
}

function SummaryLine({ icon, children }) {
  return (
    <View className="flex-row gap-2.5">
      <View className="pt-0.5">
        <Icon icon={icon} color="accentText" size={18} />
      </View>
      <Text variant="rowTitle" className="flex-1">
        {children}
      </Text>
    </View>
  );
}

function useWhenTexts(occurrence) {
  const { t } = useTranslation();
  const { formatDate, formatTime, formatClockTime } = useFormatters();
  const { formatTimeRange } = useEventFormatters();
  const { timeZone } = useLocaleSettings();
  const today = useToday();
  const { event, start, end, firstDate, lastDate } = occurrence;
  const dayCount = countDaysBetween(firstDate, lastDate) + 1;
  const formatLongDate = (date) => capitalizeText(formatDate(date, 'long', today));

  const homeTime = toLocalTime(start, event.timeZone);
  const showsZone = isInSeries(event) && !event.allDay && homeTime !== toLocalTime(start, timeZone);
  const zone =
    showsZone &&
    t('agenda:detail.zoneTime', {
      time: formatClockTime(homeTime),
      place: formatTimeZone(event.timeZone),
    });
  if (dayCount === 1) {
    return { dates: formatLongDate(firstDate), times: formatTimeRange(occurrence), zone };
  }

  const formatBound = (date, instant) =>
    formatLongDate(date) + (event.allDay ? '' : `, ${formatTime(instant)}`);
  const length = t('agenda:detail.dayCount', { count: dayCount });
  return {
    dates: `${formatBound(firstDate, start)}\u00a0–\n${formatBound(lastDate, end)}`,
    times: event.allDay ? `${t('common:dates.allDay')} · ${length}` : null,
    zone,
  };
}

export function EventSummary({ occurrence }) {
  const { t } = useTranslation();
  const { event } = occurrence;
  const isUnsynced = useIsUnsynced('events', event.id);
  const { dates, times, zone } = useWhenTexts(occurrence);

  return (
    <Card tone="accentSoft" className="gap-3">
      <View className="flex-row flex-wrap gap-2">
        <StatusBadge occurrence={occurrence} />
        {isUnsynced && <Badge tone="surface" label={t('sync:savedOnPhone')} />}
      </View>
      <Text
        selectable
        role="heading"
        variant={event.title.length > LONG_TITLE_LENGTH ? 'heading' : 'title'}
      >
        {event.title}
      </Text>
      <View className="gap-2 pb-1">
        <SummaryLine icon={CalendarDays}>{dates}</SummaryLine>
        {Boolean(times) && <SummaryLine icon={Clock}>{times}</SummaryLine>}
        {Boolean(zone) && <SummaryLine icon={Globe}>{zone}</SummaryLine>}
      </View>
    </Card>
  );
}
