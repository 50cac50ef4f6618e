import Copy from 'lucide-react-native/icons/copy';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { showToast } from '../../components/ToastHost';
import { useGuardedAction } from '../../components/useGuardedAction';
import { useServices } from '../../services/ServicesContext';
import { DashboardButton } from './DashboardButton';
import { Instruction, NumberCircle, StepHeading } from './SetupStep';

function CopyRow({ label, copyLabel, value }) {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const runGuarded = useGuardedAction();

  async function copyValue() {
    if (await runGuarded(() => clipboard.copyText(value))) showToast(t('common:copied'));
  }

  return (
    <View className="flex-row items-center gap-3 py-3 pl-4 pr-3">
      <View className="flex-1">
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text weight="semibold" selectable>
          {value}
        </Text>
      </View>
      <IconButton tone="accentSoft" icon={Copy} label={copyLabel} onPress={copyValue} />
    </View>
  );
}

export function WebhookValues({ connection }) {
  const { t } = useTranslation();

  return (
    <RowGroup>
      <CopyRow
        label={t('whatsapp:webhook.url')}
        copyLabel={t('whatsapp:webhook.copyUrl')}
        value={connection.webhookUrl}
      />
      <CopyRow
        label={t('whatsapp:webhook.verifyToken')}
        copyLabel={t('whatsapp:webhook.copyVerifyToken')}
        value={connection.verifyToken}
      />
    </RowGroup>
  );
}

export function WebhookStep({ connection }) {
  const { t } = useTranslation();

  return (
    <View className="gap-4">
      <StepHeading
        stepNumber={4}
        title={t('whatsapp:webhook.title')}
        message={t('whatsapp:webhook.message')}
      />
      <View className="gap-2.5">
        <WebhookValues connection={connection} />
        <RowGroup>
          <Instruction
            leading={<NumberCircle number={1} />}
            title={t('whatsapp:webhook.pasteTitle')}
            message={t('whatsapp:webhook.pasteMessage')}
          />
          <Instruction
            leading={<NumberCircle number={2} />}
            title={t('whatsapp:webhook.subscribeTitle')}
            message={t('whatsapp:webhook.subscribeMessage')}
          />
        </RowGroup>
        <Notice icon={Hourglass} message={t('whatsapp:webhook.waiting')} />
      </View>
      <DashboardButton tone="accent" />
    </View>
  );
}
