import { useTranslation } from 'react-i18next';

import { useDialogs } from '../../components/DialogProvider';
import { useGuardedAction } from '../../components/useGuardedAction';
import { useRuntime } from '../../sync/RuntimeContext';

/** Returns `signOut()`, which asks first, and says so if unsent changes would be lost. */
export function useSignOut() {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const { confirm } = useDialogs();
  const runGuarded = useGuardedAction();

  return async function signOut() {
    const count = session.countUnsentChanges();
    const question =
      count > 0
        ? {
            message: t('profile:signOut.unsent', { count }),
            confirmLabel: t('profile:signOut.discard'),
            isDestructive: true,
          }
        : { message: t('profile:signOut.message'), confirmLabel: t('profile:signOut.action') };
    if (await confirm({ title: t('profile:signOut.title'), ...question })) {
      await runGuarded(session.signOut);
    }
  };
}
