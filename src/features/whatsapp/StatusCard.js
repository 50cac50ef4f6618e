import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { Text } from '../../components/Text';
import { formatPhone } from '../../lib/phone';
import { openCredentialsForm } from './Preparation';

export function StatusCard({ team }) {
  const { t } = useTranslation();
  const isRevoked = team.whatsappStatus === 'revoked';

  return (
    <Card tone="inverse">
      <View className="flex-row items-center justify-between gap-3">
        <IconCircle icon={MessageCircle} tone={isRevoked ? 'neutral' : 'accent'} />
        {isRevoked ? (
          <Badge tone="danger" icon={Unplug} label={t('whatsapp:status.revoked')} />
        ) : (
          <Badge tone="success" icon={Check} label={t('whatsapp:status.connected')} />
        )}
      </View>
      <Text
        variant="title"
        color="onSurfaceInverse"
        numberOfLines={1}
        adjustsFontSizeToFit
        className="mt-4"
        style={{ letterSpacing: 0 }}
      >
        {formatPhone(team.whatsappPhone)}
      </Text>
      <Text color="onSurfaceInverse" className="mb-4 mt-1">
        {isRevoked ? t('whatsapp:status.revokedMessage') : t('whatsapp:status.connectedMessage')}
      </Text>
      {isRevoked ? (
        <Button label={t('whatsapp:status.enterToken')} onPress={openCredentialsForm} />
      ) : (
        <Button label={t('whatsapp:status.openChats')} onPress={() => router.navigate('/chats')} />
      )}
    </Card>
  );
}
