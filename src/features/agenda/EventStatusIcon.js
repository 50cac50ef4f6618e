import Bell from 'lucide-react-native/icons/bell';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Repeat from 'lucide-react-native/icons/repeat';

import { Icon } from '../../components/Icon';
import { UnsyncedIcon } from '../../components/UnsyncedIcon';
import { useIsUnsynced } from '../../sync/hooks';
import { isInSeries } from './series/seriesEvents';

/** Ends an event's row with the first that applies: unsynced, repeats, or has a reminder. */
export function EventStatusIcon({ event }) {
  const isUnsynced = useIsUnsynced('events', event.id);

  if (isUnsynced) return <UnsyncedIcon />;
  if (isInSeries(event)) return <Icon icon={Repeat} size={18} />;
  return <Icon icon={event.reminderMin === null ? ChevronRight : Bell} size={18} />;
}
