import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { toLocalDate } from '../../lib/timeZones';
import { useFormatters, useLocaleSettings, useToday } from '../../settings/hooks';
import { useMutationItems, useSyncState } from '../../sync/hooks';

/** Describes the state of the sync as `{ icon, tone, title, lastSyncText }`. */
export function useSyncSummary() {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const { timeZone } = useLocaleSettings();
  const today = useToday();
  const items = useMutationItems();
  const { isOnline, hasFailed, hasDownloaded, lastSyncedAt } = useSyncState((state) => state);
  const rejectedCount = items.filter((item) => item.state === 'rejected').length;

  function describeState() {
    if (rejectedCount > 0) {
      const title = t('sync:notice.rejected', { count: rejectedCount });
      return { icon: CircleAlert, tone: 'danger', title };
    }
    if (!isOnline) return { icon: CloudOff, tone: 'warning', title: t('sync:state.offline') };
    if (hasFailed) return { icon: CircleAlert, tone: 'warning', title: t('sync:state.failed') };
    if (items.length > 0) {
      const title = t('sync:state.sending', { count: items.length });
      return { icon: RefreshCw, tone: 'neutral', title };
    }
    if (!hasDownloaded) return { icon: RefreshCw, tone: 'neutral', title: t('sync:state.loading') };
    return { icon: CloudCheck, tone: 'success', title: t('sync:state.saved') };
  }

  function describeLastSync() {
    if (!lastSyncedAt) return t('sync:lastSync.never');
    const date = toLocalDate(lastSyncedAt, timeZone);
    const time = formatTime(lastSyncedAt);
    if (date === today) return t('sync:lastSync.today', { time });
    return t('sync:lastSync.earlier', { time, date: formatDate(date, 'short', today) });
  }

  return { ...describeState(), lastSyncText: describeLastSync() };
}
