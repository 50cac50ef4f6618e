import { useTranslation } from 'react-i18next';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useTeam } from '../../sync/hooks';
import { OwnerGate } from '../team/OwnerGate';
import { ConnectionDetails } from './ConnectionDetails';
import { Preparation } from './Preparation';

function WhatsAppSettings() {
  const { t } = useTranslation();
  const team = useTeam();

  return (
    <Screen testID="whatsapp-screen">
      <ScreenHeader hasBackButton eyebrow={team.name} title={t('whatsapp:title')} />
      {team.whatsappStatus === 'disconnected' ? <Preparation /> : <ConnectionDetails team={team} />}
    </Screen>
  );
}

export function WhatsAppScreen() {
  return (
    <OwnerGate>
      <WhatsAppSettings />
    </OwnerGate>
  );
}
