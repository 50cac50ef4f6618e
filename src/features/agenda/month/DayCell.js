import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useFormatters } from '../../../settings/hooks';

const MAX_MARK_COUNT = 4;
const MAX_DOT_COUNT = 3;

/** The height of a cell's number and marks, under which the lanes start. */
export const DAY_HEADER_HEIGHT = 42;

function DayMarks({ dotCount, taskCount, contractCount }) {
  const otherMarkCount = Math.sign(taskCount) + Math.sign(contractCount);
  const shownDotCount = Math.min(dotCount, MAX_DOT_COUNT, MAX_MARK_COUNT - otherMarkCount);

  return (
    <View className="h-2.5 flex-row items-center gap-[3px]">
      {Array.from({ length: shownDotCount }, (_, index) => (
        <View key={index} className="h-[5px] w-[5px] rounded-full bg-text-muted" />
      ))}
      {taskCount > 0 && (
        <View className="h-[7px] w-[7px] rounded-full border-[1.5px] border-warning" />
      )}
      {contractCount > 0 && <View className="h-1.5 w-1.5 rounded-[1px] bg-warning" />}
    </View>
  );
}

function getNumberStyle({ isSelected, isToday, isInMonth }) {
  if (isToday && isSelected) return { background: 'bg-accent', color: 'onAccent', weight: 'bold' };
  if (isSelected) {
    return { background: 'bg-surface-inverse', color: 'onSurfaceInverse', weight: 'bold' };
  }
  if (isToday) return { background: 'bg-accent-container', color: 'accentText', weight: 'bold' };
  return isInMonth
    ? { background: 'bg-transparent', color: 'text', weight: 'semibold' }
    : { background: 'bg-transparent', color: 'textMuted', weight: 'light' };
}

/** Takes the fields of a day of `buildMonthWeeks` as props, so that an unchanged day is skipped. */
export const DayCell = memo(function DayCell({ onSelect, ...day }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { date, eventCount, taskCount, contractCount, hiddenBarCount } = day;
  const { background, color, weight } = getNumberStyle(day);
  const label = [
    day.isToday && t('common:dates.today'),
    formatDate(date, 'long'),
    eventCount > 0 && t('common:recordCounts.events', { count: eventCount }),
    taskCount > 0 && t('common:recordCounts.tasks', { count: taskCount }),
    contractCount > 0 && t('common:recordCounts.contracts', { count: contractCount }),
  ];

  return (
    <Touchable
      testID={`day-${date}`}
      aria-label={label.filter(Boolean).join(', ')}
      aria-selected={day.isSelected}
      onPress={() => onSelect(date)}
      className="flex-1 items-center"
    >
      <View
        collapsable={false}
        className={`mt-0.5 h-[30px] w-[30px] items-center justify-center rounded-full ${background}`}
      >
        <Text isTabular color={color} weight={weight} maxFontSizeMultiplier={1.2}>
          {Number(date.slice(8))}
        </Text>
      </View>
      <DayMarks {...day} />
      {hiddenBarCount > 0 && (
        <Text
          variant="micro"
          color="textMuted"
          maxFontSizeMultiplier={1.1}
          className="absolute bottom-0"
        >
          +{hiddenBarCount}
        </Text>
      )}
    </Touchable>
  );
});
