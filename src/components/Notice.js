import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { TONES } from './tones';
import { Touchable } from './Touchable';

/** A tinted banner. `action` is `{ label, onPress }`. */
export function Notice({ icon, message, tone = 'warning', action, className = '' }) {
  const { background, color } = TONES[tone];

  return (
    <View
      className={`min-h-11 flex-row items-center gap-2.5 rounded-2xl px-4 ${background} ${className}`}
    >
      {icon && <Icon icon={icon} color={color} size={18} />}
      <Text
        variant="caption"
        weight="semibold"
        color={color}
        role="alert"
        className="flex-1 py-2.5"
      >
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} className="min-h-11 min-w-11 items-end justify-center">
          <Text variant="caption" weight="bold" color={color} className="underline">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
