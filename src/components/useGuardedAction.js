import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessageKey } from './errorMessages';
import { showToast } from './ToastHost';

/**
 * Returns `runGuarded(action)` for a save or request outside a form. It resolves to whether
 * `action` succeeded, and explains a failure in a toast.
 */
export function useGuardedAction() {
  const { t } = useTranslation();

  return useCallback(
    async (action) => {
      try {
        await action();
        return true;
      } catch (error) {
        showToast(t(getErrorMessageKey(error)));
        return false;
      }
    },
    [t],
  );
}
