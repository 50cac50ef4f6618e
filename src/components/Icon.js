import { sizes } from '../theme/tokens';
import { useColors } from '../theme/useTheme';

/** `icon` is a Lucide component, and `color` names a palette token. */
export function Icon({ icon: Glyph, color = 'text', size = sizes.icon, ...props }) {
  return <Glyph color={useColors()[color]} size={size} strokeWidth={2} {...props} />;
}
