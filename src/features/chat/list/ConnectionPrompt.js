import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { useCurrentMember } from '../../../sync/hooks';

const openSetup = () => router.push('/team/whatsapp');

const useIsOwner = () => useCurrentMember()?.role === 'owner';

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

/** Says that messages cannot be sent. `status` is 'disconnected' or 'revoked'. */
export function ConnectionNotice({ status }) {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  const isRevoked = status === 'revoked';
  const problem = isRevoked ? t('chat:connection.revoked') : t('chat:connection.disconnected');

  return (
    <Notice
      tone={isRevoked ? 'danger' : 'warning'}
      icon={Unplug}
      message={isOwner ? problem : `${problem} ${t('chat:connection.askOwner')}`}
      action={isOwner && { label: t('chat:connection.reconnect'), onPress: openSetup }}
      className="mx-4 mb-2"
    />
  );
}
