import { ActivityIndicator } from 'react-native';

import { useColors } from '../theme/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { TONES } from './tones';
import { Touchable } from './Touchable';
import { usePendingAction } from './usePendingAction';

/** A pill button. It shows a spinner while an async `onPress` runs. */
export function Button({
  label,
  onPress,
  icon,
  tone = 'accent',
  isSmall = false,
  isLoading = false,
  className = '',
  ...props
}) {
  const colors = useColors();
  const [handlePress, isPending] = usePendingAction(onPress);
  const isBusy = isPending || isLoading;
  const { background, color } = TONES[tone];
  const size = isSmall ? 'min-h-11 px-4' : 'min-h-[52px] px-6';

  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      onPress={isLoading ? undefined : handlePress}
      className={`flex-row items-center justify-center gap-2 rounded-full py-2 ${size} ${background} ${className}`}
      {...props}
    >
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {!isBusy && icon && <Icon icon={icon} color={color} size={isSmall ? 16 : 20} />}
      <Text
        variant={isSmall ? 'button' : 'rowTitle'}
        weight={isSmall ? 'semibold' : 'bold'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
