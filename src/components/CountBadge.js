import { View } from 'react-native';

import { Text } from './Text';
import { TONES } from './tones';

const MAX_SHOWN_COUNT = 99;

export function CountBadge({ count, tone = 'accent' }) {
  const { background, color } = TONES[tone];

  return (
    <View className={`h-5 min-w-5 items-center justify-center rounded-full px-1.5 ${background}`}>
      <Text variant="micro" weight="bold" color={color} maxFontSizeMultiplier={1.1}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </Text>
    </View>
  );
}
