import { useTranslation } from 'react-i18next';

import { useLocaleSettings } from '../../settings/hooks';
import { useSharedDownload } from './useSharedDownload';

/** `shareMonth('2027-03')` shares that month's transactions as CSV, and resolves to a boolean. */
export function useShareMonth() {
  const { t } = useTranslation();
  const { language } = useLocaleSettings();
  const { shareDownload, isPending } = useSharedDownload();

  function shareMonth(month) {
    return shareDownload({
      path: '/exports/transactions',
      query: { month, language },
      name: t('exports:monthFileName', { month }),
      mime: 'text/csv',
    });
  }

  return { shareMonth, isSharing: isPending };
}
