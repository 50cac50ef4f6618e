import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { TONES } from './tones';

export function Badge({ label, icon, tone = 'neutral' }) {
  const { background, color } = TONES[tone];

  return (
    <View className={`flex-row items-center gap-1 rounded-full px-2.5 py-1 ${background}`}>
      {icon && <Icon icon={icon} color={color} size={13} />}
      <Text variant="badge" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </View>
  );
}
