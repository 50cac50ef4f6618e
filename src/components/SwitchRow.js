import { Switch } from 'react-native';

import { useColors } from '../theme/useTheme';
import { ListRow } from './ListRow';

export function SwitchRow({ label, description, leading, value, onChange, disabled }) {
  const colors = useColors();

  return (
    <ListRow
      title={label}
      subtitle={description}
      leading={leading}
      lineCount={3}
      trailingControl={
        <Switch
          // Unlike View, Switch does not translate `aria-label` for the phone.
          accessibilityLabel={label}
          value={value}
          onValueChange={onChange}
          disabled={disabled}
          trackColor={{ false: colors.inputOutline, true: colors.switchTrack }}
          thumbColor={colors.switchThumb}
          hitSlop={8}
        />
      }
    />
  );
}
