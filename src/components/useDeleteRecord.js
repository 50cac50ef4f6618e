import { useTranslation } from 'react-i18next';

import { useRuntime } from '../sync/RuntimeContext';
import { useDialogs } from './DialogProvider';
import { showToast } from './ToastHost';
import { useGuardedAction } from './useGuardedAction';

function describeEffect(t, effect, countsByType) {
  const counts = Object.entries(countsByType)
    .filter(([, count]) => count > 0)
    .map(([type, count]) => t(`common:recordCounts.${type}`, { count }));
  return counts.length > 0 ? t(`common:delete.${effect}`, { records: counts.join(', ') }) : null;
}

/**
 * Returns `deleteRecord(type, id, name)`, which says what else the delete affects, asks for
 * confirmation, and resolves to whether the record was deleted.
 */
export function useDeleteRecord() {
  const { t } = useTranslation();
  const { records, mutations } = useRuntime();
  const { confirm } = useDialogs();
  const runGuarded = useGuardedAction();

  return async function deleteRecord(type, id, name) {
    const { deleted, detached } = records.countDeleteEffects(type, id);
    const isConfirmed = await confirm({
      title: t('common:delete.title', { name }),
      message: [
        t('common:delete.message'),
        describeEffect(t, 'deleted', deleted),
        describeEffect(t, 'detached', detached),
      ]
        .filter(Boolean)
        .join('\n'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    const isDeleted = isConfirmed && (await runGuarded(() => mutations.deleteRecord(type, id)));
    if (isDeleted) showToast(t('common:delete.done'));
    return isDeleted;
  };
}
