import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Text } from '../../../components/Text';
import { capitalizeText } from '../../../lib/text';
import { useDayFormatter } from '../../../settings/useDayFormatter';
import { getBubbleStyle } from './bubbleStyles';
import { FailureRow } from './FailureRow';
import { MessageFooter } from './MessageFooter';
import { AudioContent, FileContent, PhotoContent, useMediaWidth } from './MessageMedia';
import { MessageText, Quotation } from './MessageText';

function DaySeparator({ date }) {
  const formatDay = useDayFormatter();
  return (
    <View className="mb-2 mt-1 self-center rounded-full bg-surface-muted px-3 py-1">
      <Text variant="badge" role="heading">
        {capitalizeText(formatDay(date, 'long'))}
      </Text>
    </View>
  );
}

function Bubble({ message, onShowMenu }) {
  const { t } = useTranslation();
  const { kind, attachmentId, replyTo, detailType } = message;
  const photoWidth = useMediaWidth() + 8;
  const isAudio = kind === 'audio' && Boolean(attachmentId);
  const isPhoto = kind === 'image' && Boolean(attachmentId);
  const opensViewer = Boolean(attachmentId) && !isAudio;
  const showMenu = () => onShowMenu(message);

  return (
    <Pressable
      // A screen reader must reach the controls inside an audio bubble.
      accessible={!isAudio}
      role={opensViewer ? 'button' : undefined}
      accessibilityActions={[{ name: 'showMenu', label: t('chat:message.options') }]}
      onAccessibilityAction={showMenu}
      onPress={opensViewer ? () => router.push(`/attachments/${attachmentId}`) : undefined}
      onLongPress={showMenu}
      className={`max-w-[85%] rounded-[20px] active:opacity-80 ${getBubbleStyle(message).background}`}
      style={isPhoto && detailType !== 'sticker' ? { width: photoWidth } : undefined}
    >
      {replyTo && <Quotation message={message} />}
      {isAudio ? (
        <AudioContent message={message} />
      ) : (
        <>
          {isPhoto && <PhotoContent message={message} />}
          {kind !== 'text' && !isPhoto && <FileContent message={message} />}
          <MessageText message={message} onLongPress={showMenu} />
          <MessageFooter message={message} className="px-3.5 pb-2 pt-1" />
        </>
      )}
    </Pressable>
  );
}

export const MessageRow = memo(function MessageRow(props) {
  const { message, separatorDate, startsGroup, isHighlighted, onShowMenu } = props;
  const hasFailed = message.status === 'failed' || message.mediaState === 'failed';
  const { alignment } = getBubbleStyle(message);

  return (
    <View className={startsGroup ? 'pt-1.5' : 'pt-0'}>
      {separatorDate && <DaySeparator date={separatorDate} />}
      <View
        className={`px-4 py-0.5 ${alignment} ${isHighlighted ? 'bg-accent-container' : 'bg-transparent'}`}
      >
        <Bubble message={message} onShowMenu={onShowMenu} />
        {hasFailed && <FailureRow message={message} />}
      </View>
    </View>
  );
});
