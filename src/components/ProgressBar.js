import { View } from 'react-native';

import { useColors } from '../theme/useTheme';

/** `percent` runs from 0 to 100; `color` and `trackColor` name palette tokens. */
export function ProgressBar({
  percent,
  label,
  color = 'accentText',
  trackColor = 'surfaceMuted',
  className = '',
}) {
  const colors = useColors();

  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className={`h-2 overflow-hidden rounded-full ${className}`}
      style={{ backgroundColor: colors[trackColor] }}
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: colors[color] }}
      />
    </View>
  );
}
