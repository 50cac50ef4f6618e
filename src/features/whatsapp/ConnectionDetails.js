import CircleAlert from 'lucide-react-native/icons/circle-alert';
import KeyRound from 'lucide-react-native/icons/key-round';
import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/Card';
import { useDialogs } from '../../components/DialogProvider';
import { getErrorMessageKey } from '../../components/errorMessages';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ScrollContent } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useGuardedAction } from '../../components/useGuardedAction';
import { useConnectionActions, useConnectionQuery } from './hooks';
import { openCredentialsForm } from './Preparation';
import { StatusCard } from './StatusCard';
import { WebhookStep, WebhookValues } from './Webhook';

function WebhookSection({ connection, error, onRetry }) {
  const { t } = useTranslation();

  return (
    <Section title={t('whatsapp:webhook.section')}>
      {!connection && !error && <Skeleton rowCount={2} />}
      {connection && (
        <>
          <WebhookValues connection={connection} />
          <Text variant="caption" color="textMuted" className="px-1 pt-2">
            {t('whatsapp:webhook.hint')}
          </Text>
        </>
      )}
      {!connection && error && (
        <Notice
          icon={CircleAlert}
          message={t(getErrorMessageKey(error))}
          action={{ label: t('common:actions.retry'), onPress: onRetry }}
        />
      )}
    </Section>
  );
}

function ManagementSection() {
  const { t } = useTranslation();
  const { confirm } = useDialogs();
  const { disconnect } = useConnectionActions();
  const runGuarded = useGuardedAction();

  async function confirmAndDisconnect() {
    const isConfirmed = await confirm({
      title: t('whatsapp:disconnect.title'),
      message: t('whatsapp:disconnect.message'),
      confirmLabel: t('whatsapp:disconnect.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await runGuarded(disconnect);
  }

  return (
    <Section title={t('whatsapp:manage')}>
      <RowGroup>
        <ListRow
          leading={<IconCircle icon={KeyRound} />}
          title={t('whatsapp:credentials.replace')}
          lineCount={2}
          onPress={openCredentialsForm}
        />
        <ListRow
          leading={<IconCircle icon={Unplug} tone="danger" />}
          title={t('whatsapp:disconnect.action')}
          titleColor="danger"
          lineCount={2}
          trailing={null}
          onPress={confirmAndDisconnect}
        />
      </RowGroup>
    </Section>
  );
}

/** The last step of the set-up until WhatsApp reaches the webhook, and the status afterwards. */
export function ConnectionDetails({ team }) {
  const { data: connection, error, refetch } = useConnectionQuery();
  const retry = () => refetch();
  const needsWebhook =
    team.whatsappStatus === 'connected' && connection && !connection.webhookVerifiedAt;

  return (
    <ScrollContent onRefresh={retry}>
      {needsWebhook ? (
        <WebhookStep connection={connection} />
      ) : (
        <>
          <StatusCard team={team} />
          <WebhookSection connection={connection} error={error} onRetry={retry} />
        </>
      )}
      <ManagementSection />
    </ScrollContent>
  );
}
