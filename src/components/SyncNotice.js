import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { useMutationItems, useSyncState } from '../sync/hooks';
import { Notice } from './Notice';

/** Goes under a screen's header. It shows while the phone is offline or a change is rejected. */
export function SyncNotice() {
  const { t } = useTranslation();
  const isOnline = useSyncState((state) => state.isOnline);
  const items = useMutationItems();
  const rejectedCount = items.filter((item) => item.state === 'rejected').length;

  if (rejectedCount > 0) {
    return (
      <Notice
        tone="danger"
        icon={CircleAlert}
        message={t('sync:notice.rejected', { count: rejectedCount })}
        action={{ label: t('sync:notice.review'), onPress: () => router.push('/sync') }}
        className="mx-4 mb-2"
      />
    );
  }
  if (isOnline) return null;
  return (
    <Notice
      icon={CloudOff}
      message={t('sync:notice.offline', { count: items.length })}
      className="mx-4 mb-2"
    />
  );
}
