import { View } from 'react-native';

import { Icon } from './Icon';
import { TONES } from './tones';

export function IconCircle({ icon, tone = 'accentSoft', size = 44 }) {
  const { background, color } = TONES[tone];

  return (
    <View
      className={`items-center justify-center rounded-full ${background}`}
      style={{ width: size, height: size }}
    >
      <Icon icon={icon} color={color} size={Math.round(size * 0.45)} />
    </View>
  );
}
