import { View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';

/** `action` is `{ label, onPress, accessibilityLabel? }`. */
export function SectionHeader({ title, count, action }) {
  return (
    <View className="min-h-11 flex-row items-end justify-between gap-3 px-1">
      <Text variant="label" color="accentText" role="heading" className="shrink pb-2">
        {count > 0 ? `${title} · ${count}` : title}
      </Text>
      {action && (
        <Touchable
          aria-label={action.accessibilityLabel ?? action.label}
          onPress={action.onPress}
          className="min-h-11 min-w-11 items-end justify-end pb-1.5"
        >
          <Text variant="caption" weight="bold" color="textMuted">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

export function Section({ children, ...headerProps }) {
  return (
    <View>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}
