import { useTranslation } from 'react-i18next';

import { useDialogs } from '../../components/DialogProvider';
import { useRuntime } from '../../sync/RuntimeContext';
import { useAccountEmail } from './useAccountEmail';

/**
 * After a session expires, its unsent changes stay on the phone until another account signs in.
 * Returns `confirmAccountSwitch(email)`, which asks before they are erased.
 */
export function useConfirmAccountSwitch() {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const { confirm } = useDialogs();
  const previousEmail = useAccountEmail();

  return async function confirmAccountSwitch(email) {
    const { status } = session.store.getState();
    if (status !== 'expired' || email.toLowerCase() === previousEmail?.toLowerCase()) return true;

    const count = await session.countUnsentChanges();
    if (count === 0) return true;
    return confirm({
      title: t('auth:switchAccount.title'),
      message: t('auth:switchAccount.message', { count, email: previousEmail }),
      confirmLabel: t('auth:switchAccount.confirm'),
      isDestructive: true,
    });
  };
}
