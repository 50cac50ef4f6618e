import { useTranslation } from 'react-i18next';

import { useServices } from '../services/ServicesContext';
import { showToast } from './ToastHost';

/** Returns `openUrl(url)`, which says so when no app on the phone handles the URL. */
export function useOpenUrl() {
  const { t } = useTranslation();
  const { linking } = useServices();

  return async function openUrl(url) {
    if (!(await linking.openUrl(url))) showToast(t('common:errors.noApp'));
  };
}
