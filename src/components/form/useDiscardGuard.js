import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '../DialogProvider';

/**
 * Asks before any way of leaving the screen discards changes. Returns `allowLeaving()`, to call
 * once the changes are saved.
 */
export function useDiscardGuard(hasChanges) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useDialogs();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const canLeave =
      isLeavingAllowedRef.current ||
      (await confirm({
        title: t('common:discard.title'),
        message: t('common:discard.message'),
        confirmLabel: t('common:discard.confirm'),
        cancelLabel: t('common:discard.cancel'),
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });

  return function allowLeaving() {
    isLeavingAllowedRef.current = true;
  };
}
