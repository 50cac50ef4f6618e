import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/ToastHost';
import { useGuardedAction } from '../../components/useGuardedAction';
import { useRuntime } from '../../sync/RuntimeContext';

/** Returns `setStatus(record, status)` for 'tasks' or 'projects'. Its toast offers Undo. */
export function useSetStatus(type) {
  const { t } = useTranslation();
  const { mutations, services } = useRuntime();
  const runGuarded = useGuardedAction();

  return async function setStatus(record, status) {
    const saveStatus = (value) =>
      runGuarded(() => mutations.updateRecord(type, record.id, { status: value }));

    if (status === 'done') services.haptics.signalSuccess();
    else services.haptics.signalImpact();
    if (!(await saveStatus(status))) return;
    showToast(t(`projects:statusChanged.${type}.${status}`), {
      label: t('common:actions.undo'),
      onPress: () => saveStatus(record.status),
    });
  };
}
