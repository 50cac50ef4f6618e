import Check from 'lucide-react-native/icons/check';

import { Icon } from './Icon';
import { ListRow } from './ListRow';

/** `option` is `{ label, description?, icon?, leading?, isDestructive? }`. */
export function OptionRow({ option, isSelected = false, onPress }) {
  const color = option.isDestructive ? 'danger' : 'text';

  return (
    <ListRow
      title={option.label}
      titleColor={color}
      subtitle={option.description}
      lineCount={2}
      leading={option.icon ? <Icon icon={option.icon} color={color} /> : option.leading}
      trailing={isSelected ? <Icon icon={Check} color="accentText" /> : null}
      aria-selected={isSelected}
      onPress={onPress}
    />
  );
}
