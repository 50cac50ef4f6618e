import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../../components/Text';
import { useOpenUrl } from '../../../components/useOpenUrl';
import { describeDetailType, describeLatestMessage } from '../conversationText';
import { getBubbleStyle } from './bubbleStyles';
import { splitLinks } from './links';

const MAP_URL = 'https://maps.google.com/';

/** The message that this one quotes, reacts to or edits. */
export function Quotation({ message }) {
  const { t } = useTranslation();
  const { color, inset } = getBubbleStyle(message);

  return (
    <View className={`mx-1.5 mt-1.5 rounded-[14px] px-2.5 py-1.5 ${inset}`}>
      <Text variant="caption" color={color} numberOfLines={2}>
        {describeLatestMessage(message.replyTo, t)}
      </Text>
    </View>
  );
}

/** The body or caption, under the name of any special content. Web addresses can be tapped. */
export function MessageText({ message, onLongPress }) {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const { color, muted, link } = getBubbleStyle(message);
  const { detailType, kind } = message;
  const text = detailType === 'unsupported' ? t('chat:message.unsupportedHint') : message.text;
  const hasLabel = Boolean(detailType) && kind === 'text';
  if (!text && !hasLabel) return null;

  function renderPart({ text: partText, url }, index) {
    if (!url) return partText;
    return (
      <Text
        key={index}
        role="link"
        color={link}
        onPress={() => openUrl(url)}
        onLongPress={onLongPress}
        className="underline"
      >
        {detailType === 'location' && url.startsWith(MAP_URL)
          ? t('chat:message.openMap')
          : partText}
      </Text>
    );
  }

  return (
    <View className="gap-0.5 px-3.5 pt-2">
      {hasLabel && (
        <Text variant="badge" color={muted}>
          {describeDetailType(detailType, t)}
        </Text>
      )}
      {Boolean(text) && (
        <Text variant={detailType === 'reaction' ? 'title' : 'body'} color={color}>
          {splitLinks(text).map(renderPart)}
        </Text>
      )}
    </View>
  );
}
