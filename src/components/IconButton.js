import { View } from 'react-native';

import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { TONES } from './tones';
import { Touchable } from './Touchable';

/** A round 44-point button. `label` is what a screen reader announces. */
export function IconButton({ icon, label, tone = 'surface', badgeCount = 0, ...props }) {
  const { background, color } = TONES[tone];

  return (
    <Touchable
      aria-label={label}
      className={`h-11 w-11 items-center justify-center rounded-full ${background}`}
      {...props}
    >
      <Icon icon={icon} color={color} />
      {badgeCount > 0 && (
        <View className="absolute -right-1 -top-1">
          <CountBadge count={badgeCount} />
        </View>
      )}
    </Touchable>
  );
}
