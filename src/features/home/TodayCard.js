import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormatters, useNow, useToday } from '../../settings/hooks';
import { useRecord } from '../../sync/hooks';
import { openOccurrence } from '../agenda/openOccurrence';
import { useEventFormatters } from '../agenda/useEventFormatters';
import { findFeaturedOccurrence } from './homeData';

// Only an unusually full day is collapsed, so that the tasks stay within reach.
const COLLAPSED_ROW_COUNT = 12;

function getTiming({ event, startTimestamp, endTimestamp }, now) {
  if (event.allDay) return 'today';
  if (endTimestamp < now) return 'ended';
  return startTimestamp <= now ? 'now' : 'next';
}

function FeaturedEvent({ occurrence, now }) {
  const { t } = useTranslation();
  const { formatOccurrence } = useEventFormatters();
  const client = useRecord('clients', occurrence.event.clientId);

  return (
    <Touchable onPress={() => openOccurrence(occurrence)}>
      <View className="flex-row items-center gap-2.5">
        <Badge tone="surface" label={t(`home:events.timing.${getTiming(occurrence, now)}`)} />
        <Text variant="caption" color="textMuted" className="flex-1">
          {formatOccurrence(occurrence)}
        </Text>
        <View className="h-9 w-9 items-center justify-center rounded-full bg-surface-inverse">
          <Icon icon={ArrowUpRight} color="accent" size={18} />
        </View>
      </View>
      <Text variant="heading" numberOfLines={2} className="mt-2">
        {occurrence.event.title}
      </Text>
      {client && (
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {client.name}
        </Text>
      )}
    </Touchable>
  );
}

function EventLine({ occurrence, now }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const today = useToday();
  const { event, start, firstDate, lastDate, end } = occurrence;

  function formatStart() {
    if (event.allDay || (firstDate < today && lastDate > today)) return t('common:dates.allDay');
    return firstDate < today ? `–${formatTime(end)}` : formatTime(start);
  }

  return (
    <Touchable
      onPress={() => openOccurrence(occurrence)}
      className="min-h-11 flex-row items-center gap-2"
    >
      <Text variant="caption" color="textMuted" isTabular className="min-w-[72px]">
        {formatStart()}
      </Text>
      <Text
        weight="semibold"
        color={getTiming(occurrence, now) === 'ended' ? 'textMuted' : 'text'}
        numberOfLines={1}
        className="flex-1"
      >
        {event.title}
      </Text>
    </Touchable>
  );
}

/** All of today's events, under the one that matters now. */
export function TodayCard({ occurrences }) {
  const { t } = useTranslation();
  const now = useNow();
  const [isExpanded, setIsExpanded] = useState(false);
  const featured = findFeaturedOccurrence(occurrences, now);
  const others = occurrences.filter((occurrence) => occurrence !== featured);
  const shown = isExpanded ? others : others.slice(0, COLLAPSED_ROW_COUNT);

  return (
    <Card tone="accentSoft" className="mt-4">
      <FeaturedEvent occurrence={featured} now={now} />
      {others.length > 0 && (
        <View className="-mb-2.5 mt-3">
          <View className="h-px bg-accent-text opacity-20" />
          {shown.map((occurrence) => (
            <EventLine key={occurrence.id} occurrence={occurrence} now={now} />
          ))}
          {shown.length < others.length && (
            <Touchable onPress={() => setIsExpanded(true)} className="min-h-11 justify-center">
              <Text variant="button" color="accentText">
                {t('common:actions.showMore', { count: others.length - shown.length })}
              </Text>
            </Touchable>
          )}
        </View>
      )}
    </Card>
  );
}
