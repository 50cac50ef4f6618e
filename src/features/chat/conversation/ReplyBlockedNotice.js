import Clock from 'lucide-react-native/icons/clock';
import Unplug from 'lucide-react-native/icons/unplug';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconCircle } from '../../../components/IconCircle';
import { Text } from '../../../components/Text';
import { getFirstName } from '../../../lib/text';
import { useCorrespondent } from '../hooks';
import { useConnectionProblem } from '../list/ConnectionPrompt';
import { openTemplates } from '../templates/templateRoutes';
import { useTemplates } from '../templates/useTemplates';
import { useWhatsAppAppAction } from '../useOpenChat';

/** The first of `actions`, which are props of Button, is the main one. */
function NoticeCard({ icon, title, message, actions }) {
  return (
    <Card className="mx-4 mt-2 gap-3">
      <View className="flex-row items-center gap-3">
        <IconCircle icon={icon} tone="warning" size={40} />
        <Text variant="rowTitle" role="alert" maxFontSizeMultiplier={1.3} className="flex-1">
          {title}
        </Text>
      </View>
      <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
        {message}
      </Text>
      {actions.filter(Boolean).map((action, index) => (
        <Button key={action.label} isSmall tone={index === 0 ? 'accent' : 'neutral'} {...action} />
      ))}
    </Card>
  );
}

export function WindowClosedNotice({ conversation }) {
  const { t } = useTranslation();
  const name = getFirstName(useCorrespondent(conversation).name);
  const appAction = useWhatsAppAppAction(conversation.waPhone);
  const offersApp = useTemplates().data?.length === 0 && Boolean(appAction);
  const wasOpen = Boolean(conversation.lastIncomingAt);
  const reason = t(wasOpen ? 'chat:window.closedMessage' : 'chat:window.unopenedMessage', { name });
  const templateAction = {
    label: t('chat:window.sendTemplate'),
    onPress: () => openTemplates(conversation.id),
  };

  return (
    <NoticeCard
      icon={Clock}
      title={t(wasOpen ? 'chat:window.closedTitle' : 'chat:window.unopenedTitle')}
      message={`${reason} ${t(offersApp ? 'chat:window.useApp' : 'chat:window.useTemplate')}`}
      actions={[offersApp ? appAction : templateAction]}
    />
  );
}

export function NotConnectedNotice({ conversation }) {
  const { t } = useTranslation();
  const { message, action } = useConnectionProblem();

  return (
    <NoticeCard
      icon={Unplug}
      title={t('chat:window.notConnectedTitle')}
      message={message}
      actions={[action, useWhatsAppAppAction(conversation.waPhone)]}
    />
  );
}
