import { memo } from 'react';
import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { TONES } from '../../../components/tones';
import { getMonth } from '../../../lib/dates';
import { useLocaleSettings, useToday } from '../../../settings/hooks';
import { useRecordQuery } from '../../../sync/hooks';
import { AGENDA_RECORD_TYPES } from '../days/agendaDays';
import { getSeriesId } from '../series/seriesEvents';
import { DAY_HEADER_HEIGHT, DayCell } from './DayCell';
import { buildMonthWeeks } from './monthLayout';

const LANE_HEIGHT = 19;
const HIDDEN_COUNT_HEIGHT = 15;
const MIN_WEEK_HEIGHT = 48;
const BAR_TONES = ['accent', 'inverse'];

const toPercentage = (columnCount) => `${(columnCount / 7) * 100}%`;

// The tone depends on the event alone, so a bar keeps it from week to week and month to month.
function getBarTone(event) {
  return TONES[BAR_TONES[parseInt(getSeriesId(event).slice(-4), 16) % BAR_TONES.length]];
}

function EventBar({
  occurrence: { event },
  lane,
  firstColumn,
  lastColumn,
  continuesBefore,
  continuesAfter,
}) {
  const { background, color } = getBarTone(event);
  const continuedStartEdge = firstColumn === 0 ? '-ml-1.5 pl-3' : 'pl-1.5';
  const startEdge = continuesBefore ? continuedStartEdge : 'ml-0.5 rounded-l-md pl-1.5';
  const endEdge = continuesAfter ? '-mr-1.5' : 'mr-0.5 rounded-r-md';

  return (
    <View
      className="absolute"
      style={{
        top: DAY_HEADER_HEIGHT + lane * LANE_HEIGHT,
        left: toPercentage(firstColumn),
        width: toPercentage(lastColumn - firstColumn + 1),
      }}
    >
      <View className={`h-[17px] justify-center pr-1 ${startEdge} ${endEdge} ${background}`}>
        <Text variant="micro" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
          {event.title}
        </Text>
      </View>
    </View>
  );
}

function getWeekHeight({ days, laneCount }) {
  const hasHiddenBars = days.some((day) => day.hiddenBarCount > 0);
  const contentHeight = laneCount * LANE_HEIGHT + (hasHiddenBars ? HIDDEN_COUNT_HEIGHT : 0);
  return Math.max(MIN_WEEK_HEIGHT, DAY_HEADER_HEIGHT + contentHeight);
}

/** The weeks of one month. A bar is too thin to press, so its day takes the press. */
export const MonthGrid = memo(function MonthGrid({ month, memberUid, selectedDate, onSelectDate }) {
  const { firstWeekday, timeZone } = useLocaleSettings();
  const today = useToday();
  const weeks = useRecordQuery(
    AGENDA_RECORD_TYPES,
    (records) => buildMonthWeeks(records, { month, firstWeekday, timeZone, memberUid }),
    [month, firstWeekday, timeZone, memberUid],
  );

  return weeks.map((week) => (
    <View
      key={week.days[0].date}
      className="mx-1.5 flex-row"
      style={{ height: getWeekHeight(week) }}
    >
      {week.days.map((day) => (
        <DayCell
          key={day.date}
          {...day}
          isInMonth={getMonth(day.date) === month}
          isToday={day.date === today}
          isSelected={day.date === selectedDate}
          onSelect={onSelectDate}
        />
      ))}
      <View aria-hidden pointerEvents="none" className="absolute inset-0">
        {week.bars.map((bar) => (
          <EventBar key={bar.occurrence.id} {...bar} />
        ))}
      </View>
    </View>
  ));
});
