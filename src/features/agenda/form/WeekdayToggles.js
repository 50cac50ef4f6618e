import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { TONES } from '../../../components/tones';
import { Touchable } from '../../../components/Touchable';
import { useFormatters, useLocaleSettings } from '../../../settings/hooks';
import { listWeekdays } from '../eventFormatters';
import { sortWeekdays } from '../schedules';
import { useHasRoomForWeek } from '../useHasRoomForWeek';

const ONE_ROW = { target: 'flex-1', shape: 'aspect-square max-h-11 max-w-11', nameStyle: 'narrow' };
const TWO_ROWS = { target: 'w-1/4', shape: 'min-h-9', nameStyle: 'short' };

export function WeekdayToggles({ weekdays, onChange }) {
  const { firstWeekday } = useLocaleSettings();
  const { formatWeekday } = useFormatters();
  const { target, shape, nameStyle } = useHasRoomForWeek() ? ONE_ROW : TWO_ROWS;

  return (
    <View className="flex-row flex-wrap px-2.5 pb-1">
      {listWeekdays(firstWeekday).map((weekday) => {
        const isChecked = weekdays.includes(weekday);
        const { background, color } = TONES[isChecked ? 'accent' : 'neutral'];
        const others = weekdays.filter((other) => other !== weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={formatWeekday(weekday)}
            aria-checked={isChecked}
            onPress={() => onChange(isChecked ? others : sortWeekdays([...others, weekday]))}
            className={`min-h-11 items-center justify-center px-0.5 ${target}`}
          >
            <View
              className={`w-full items-center justify-center rounded-full ${shape} ${background}`}
            >
              <Text
                color={color}
                weight={isChecked ? 'bold' : 'medium'}
                maxFontSizeMultiplier={1.3}
              >
                {formatWeekday(weekday, nameStyle)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
