import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useIsOwner } from '../../team/useIsOwner';
import { useWhatsAppStatus } from '../hooks';

const openSetup = () => router.push('/team/whatsapp');

function Explanation({ title, children }) {
  return (
    <View className="gap-1">
      <Text variant="rowTitle">{title}</Text>
      <Text variant="caption" color="textMuted">
        {children}
      </Text>
    </View>
  );
}

/** Fills the chat list of a team that has no WhatsApp number. */
export function ConnectionPrompt() {
  const { t } = useTranslation();
  const isOwner = useIsOwner();

  return (
    <>
      <EmptyState
        icon={MessageCircle}
        title={t('chat:connection.title')}
        message={isOwner ? t('chat:connection.ownerMessage') : t('chat:connection.memberMessage')}
        action={isOwner && { label: t('chat:connection.connect'), onPress: openSetup }}
      />
      <Card className="gap-4">
        <Explanation title={t('chat:connection.numberInUseTitle')}>
          {t('chat:connection.numberInUse')}
        </Explanation>
        <Explanation title={t('chat:connection.meanwhileTitle')}>
          {t('chat:connection.meanwhile')}
        </Explanation>
      </Card>
    </>
  );
}

/** Returns the `message` that says why nothing can be sent, and the owner's `action`. */
export function useConnectionProblem() {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  const isRevoked = useWhatsAppStatus() === 'revoked';
  const problem = isRevoked ? t('chat:connection.revoked') : t('chat:connection.disconnected');

  return isOwner
    ? { message: problem, action: { label: t('chat:connection.reconnect'), onPress: openSetup } }
    : { message: `${problem} ${t('chat:connection.askOwner')}` };
}

export function ConnectionNotice() {
  return <Notice icon={Unplug} className="mx-4 mb-2" {...useConnectionProblem()} />;
}
