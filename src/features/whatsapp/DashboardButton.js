import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useOpenUrl } from '../../components/useOpenUrl';

const META_DASHBOARD_URL = 'https://developers.facebook.com/apps';

export function DashboardButton({ tone = 'surface' }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();

  return (
    <Button
      tone={tone}
      icon={ExternalLink}
      label={t('whatsapp:openDashboard')}
      onPress={() => openUrl(META_DASHBOARD_URL)}
    />
  );
}
