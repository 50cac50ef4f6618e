import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Text } from '../../../components/Text';
import { useFormatters } from '../../../settings/hooks';
import { fillsDay } from './agendaDays';

const MAX_FONT_SCALE = 1.3;
const MAX_SCREEN_FRACTION = 0.27;

/** Returns null where the column would leave too little room for the titles beside it. */
export function useTimeColumnWidth() {
  const { formatClockTime } = useFormatters();
  const { width: screenWidth, fontScale } = useWindowDimensions();
  const hasDayPeriod = formatClockTime('22:00').length > '22:00'.length;
  const width = (hasDayPeriod ? 76 : 54) * Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE);
  return width > screenWidth * MAX_SCREEN_FRACTION ? null : width;
}

/** Returns `{ label }` or `{ time, caption }` for the column, and the same as one line of `text`. */
export function useDayTimes(occurrence, date) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { start, end, firstDate, lastDate } = occurrence;

  if (fillsDay(occurrence, date)) {
    return { label: t('common:dates.allDay'), text: t('common:dates.allDay') };
  }
  if (firstDate !== lastDate) {
    const time = formatTime(date === firstDate ? start : end);
    const caption = date === firstDate ? t('agenda:day.starts') : t('agenda:day.ends');
    return { time, caption, text: `${caption} ${time}` };
  }
  const time = formatTime(start);
  if (start === end) return { time, text: time };
  return { time, caption: formatTime(end), text: `${time}–${formatTime(end)}` };
}

export function TimeColumn({ width, times: { label, time, caption } }) {
  const textProps = { isTabular: true, maxFontSizeMultiplier: MAX_FONT_SCALE };

  return (
    <View style={{ width }}>
      <Text variant={time ? 'body' : 'caption'} weight="bold" {...textProps}>
        {time ?? label}
      </Text>
      {Boolean(caption) && (
        <Text variant="caption" color="textMuted" numberOfLines={1} {...textProps}>
          {caption}
        </Text>
      )}
    </View>
  );
}
