import Plus from 'lucide-react-native/icons/plus';

import { shadows } from '../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useBottomSpace } from './useBottomSpace';

/** The floating button of a tab. */
export function AddButton({ label, onPress }) {
  const { aboveTabBar } = useBottomSpace();

  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className="absolute right-5 h-14 w-14 items-center justify-center rounded-full bg-surface-inverse"
      style={{ bottom: aboveTabBar, boxShadow: shadows.floating }}
    >
      <Icon icon={Plus} color="accent" size={24} />
    </Touchable>
  );
}
