import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';

import { Icon } from '../../components/Icon';

const ICONS_BY_STATUS = {
  sending: Clock,
  sent: Check,
  delivered: CheckCheck,
  read: CheckCheck,
  failed: CircleAlert,
};

/** The ticks of an outgoing message. `isInverse` suits a dark background. */
export function StatusIcon({ status, isInverse = false }) {
  const colorsByStatus = { read: isInverse ? 'accent' : 'accentText', failed: 'danger' };
  const color = colorsByStatus[status] ?? (isInverse ? 'onSurfaceInverseMuted' : 'textMuted');
  const strokeWidth = status === 'read' ? 3 : 2;
  return <Icon icon={ICONS_BY_STATUS[status]} color={color} size={15} strokeWidth={strokeWidth} />;
}
