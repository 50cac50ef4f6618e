import { useTranslation } from 'react-i18next';

import { useDialogs } from '../../../components/DialogProvider';
import { showToast } from '../../../components/ToastHost';
import { useDeleteRecord } from '../../../components/useDeleteRecord';
import { useGuardedAction } from '../../../components/useGuardedAction';
import { useRuntime } from '../../../sync/RuntimeContext';
import { isInSeries } from '../series/seriesEvents';
import { deleteOccurrences, getDeleteScopes } from '../series/seriesOperations';
import { useChooseScope } from '../series/useChooseScope';

/** Returns `deleteOccurrence(occurrence)`, which asks first and resolves to whether it deleted. */
export function useDeleteOccurrence() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { confirm } = useDialogs();
  const chooseScope = useChooseScope();
  const deleteRecord = useDeleteRecord();
  const runGuarded = useGuardedAction();

  async function askForScope(occurrence) {
    const scopes = getDeleteScopes(runtime, occurrence);
    const request = {
      title: t('common:delete.title', { name: occurrence.event.title }),
      isDestructive: true,
    };
    if (scopes.length > 1) {
      return chooseScope({ ...request, message: t('agenda:scope.deleteMessage'), scopes });
    }
    const isConfirmed = await confirm({
      ...request,
      message: t('common:delete.message'),
      confirmLabel: t('common:actions.delete'),
    });
    return isConfirmed ? scopes[0] : undefined;
  }

  return async function deleteOccurrence(occurrence) {
    const { event, date } = occurrence;
    if (!isInSeries(event)) return deleteRecord('events', event.id, event.title);

    const scope = await askForScope(occurrence);
    const isDeleted =
      Boolean(scope) &&
      (await runGuarded(() => deleteOccurrences(runtime, { event, date, scope })));
    if (isDeleted) showToast(t('common:delete.done'));
    return isDeleted;
  };
}
