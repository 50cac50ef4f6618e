import { useTranslation } from 'react-i18next';

import { useDialogs } from '../../../components/DialogProvider';
import { useServices } from '../../../services/ServicesContext';

/** Returns `offerSettings(title, message)`, a prompt that links to the app's page in Settings. */
export function useOfferSettings() {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const { linking } = useServices();

  return async function offerSettings(title, message) {
    const confirmLabel = t('common:actions.openSettings');
    if (await confirm({ title, message, confirmLabel })) await linking.openSettings();
  };
}
