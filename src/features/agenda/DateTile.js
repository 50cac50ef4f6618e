import { View } from 'react-native';

import { Text } from '../../components/Text';
import { getMonth } from '../../lib/dates';
import { useFormatters } from '../../settings/hooks';

/** A 44-point calendar leaf. The row that holds it states the date for screen readers. */
export function DateTile({ date }) {
  const { formatMonth } = useFormatters();

  return (
    <View
      aria-hidden
      className="h-11 w-11 items-center justify-center rounded-field bg-accent-container"
    >
      <Text
        variant="label"
        color="accentText"
        allowFontScaling={false}
        style={{ fontSize: 10, lineHeight: 13, letterSpacing: 0.4 }}
      >
        {formatMonth(getMonth(date), 'short')}
      </Text>
      <Text variant="cardTitle" allowFontScaling={false} style={{ lineHeight: 21 }}>
        {Number(date.slice(8))}
      </Text>
    </View>
  );
}
