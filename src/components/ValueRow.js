import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A label with its current value. With `onPress`, it opens the picker that changes the value. */
export function ValueRow({ label, value, placeholder, onPress }) {
  const Container = onPress ? Touchable : View;
  const shownValue = value ?? placeholder;

  return (
    <Container
      {...(onPress && { onPress, 'aria-label': `${label}, ${shownValue}` })}
      className="min-h-14 flex-row items-center gap-3 px-4 py-2"
    >
      <Text variant="rowTitle" weight="medium" className="max-w-[55%]">
        {label}
      </Text>
      <Text
        color={value == null ? 'textMuted' : 'text'}
        weight={value == null ? 'medium' : 'semibold'}
        numberOfLines={2}
        className="flex-1 text-right"
      >
        {shownValue}
      </Text>
      {onPress && <Icon icon={ChevronRight} size={18} />}
    </Container>
  );
}
