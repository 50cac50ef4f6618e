import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { useSyncState } from '../sync/hooks';
import { useRuntime } from '../sync/RuntimeContext';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

/**
 * Holds `children` back until the first download has ended, so that "nothing here" is never
 * shown for records that are still on their way.
 */
export function DownloadGate({ children }) {
  const { t } = useTranslation();
  const { sync } = useRuntime();
  const hasDownloaded = useSyncState((state) => state.hasDownloaded);
  const isStalled = useSyncState((state) => state.hasFailed || !state.isOnline);

  if (hasDownloaded) return children;
  if (!isStalled) return <Skeleton />;
  return (
    <EmptyState
      icon={CloudOff}
      tone="warning"
      title={t('sync:downloadFailed.title')}
      message={t('sync:downloadFailed.message')}
      action={{ label: t('common:actions.retry'), onPress: () => sync.run() }}
    />
  );
}
