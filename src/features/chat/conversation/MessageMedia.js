import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '../../../components/Icon';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { splitExtension } from '../../../services/files/filePaths';
import { useFormatters } from '../../../settings/hooks';
import { useRuntime } from '../../../sync/RuntimeContext';
import { useColors } from '../../../theme/useTheme';
import { FileIcon } from '../../attachments/FileIcon';
import { useAttachment, useAttachmentFile } from '../../attachments/hooks';
import { AudioControls } from '../../audio/AudioControls';
import { describeKind } from '../conversationText';
import { getBubbleStyle } from './bubbleStyles';
import { MessageFooter } from './MessageFooter';

const MAX_MEDIA_WIDTH = 250;
const STICKER_SIZE = 128;
// Longer audio is streamed when it is played.
const MAX_PRELOADED_AUDIO_BYTES = 3_000_000;
const MIMES_BY_KIND = { image: 'image/*', audio: 'audio/*', video: 'video/*' };

export const useMediaWidth = () => Math.min(MAX_MEDIA_WIDTH, useWindowDimensions().width * 0.72);

// An unsent message has only an imported file, and a received one can precede its record.
const useMessageAttachment = (message) => useAttachment(message.attachmentId) ?? message.attachment;

export function PhotoContent({ message }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { status, uri } = useAttachmentFile(message.attachmentId);
  const { color, muted, inset } = getBubbleStyle(message);
  const width = useMediaWidth();
  const isSticker = message.detailType === 'sticker';
  // The height is fixed, so that the list does not move when the photo arrives.
  const size = isSticker
    ? { width: STICKER_SIZE, height: STICKER_SIZE }
    : { width, height: width * 0.75 };

  return (
    <View
      accessible
      role="img"
      aria-label={t(isSticker ? 'chat:details.sticker' : 'chat:kinds.image')}
      className={`mx-1 mt-1 items-center justify-center gap-2 overflow-hidden rounded-2xl ${inset}`}
      style={size}
    >
      {/* Sign-out cannot erase a copy in the image library's disk cache. */}
      {uri && (
        <Image
          source={{ uri }}
          cachePolicy="memory"
          contentFit={isSticker ? 'contain' : 'cover'}
          style={size}
        />
      )}
      {status === 'downloading' && <ActivityIndicator color={colors[muted]} />}
      {(status === 'offline' || status === 'failed') && (
        <>
          <Icon icon={ImageOff} color={muted} size={24} />
          <Text variant="caption" color={color} className="px-2 text-center">
            {t(
              status === 'offline' ? 'chat:message.needsConnection' : 'chat:message.downloadFailed',
            )}
          </Text>
        </>
      )}
    </View>
  );
}

export function AudioContent({ message }) {
  const { attachmentId, waveform, direction } = message;
  const attachment = useMessageAttachment(message);
  useAttachmentFile(attachmentId, { enabled: attachment?.sizeBytes <= MAX_PRELOADED_AUDIO_BYTES });

  return (
    <View className="pb-2 pl-2.5 pr-3.5 pt-2.5" style={{ width: useMediaWidth() + 8 }}>
      <AudioControls
        attachmentId={attachmentId}
        durationSec={attachment?.durationSec}
        waveform={waveform}
        isInverse={direction === 'out'}
        trailing={<MessageFooter message={message} className="grow" />}
      />
    </View>
  );
}

function useFileDetails({ mediaState }, attachment) {
  const { t } = useTranslation();
  const { formatFileSize, formatDuration } = useFormatters();
  if (!attachment) return mediaState === 'downloading' ? t('chat:message.receiving') : null;

  const { name, durationSec, sizeBytes } = attachment;
  const format = splitExtension(name).extension.slice(1).toUpperCase();
  const details = [format, durationSec && formatDuration(durationSec), formatFileSize(sizeBytes)];
  return details.filter(Boolean).join(' · ');
}

/** A document or a video, or any file that the server has not received yet. */
export function FileContent({ message }) {
  const { t } = useTranslation();
  const { stores } = useRuntime().attachments;
  const attachment = useMessageAttachment(message);
  const details = useFileDetails(message, attachment);
  const progress = useStore(stores.uploads, (uploads) => uploads[message.attachmentId]?.progress);
  const { color, muted } = getBubbleStyle(message);

  return (
    <View className="gap-2 pl-2.5 pr-3.5 pt-2.5">
      <View className="flex-row items-center gap-2.5">
        <FileIcon mime={attachment?.mime ?? MIMES_BY_KIND[message.kind]} />
        <View className="shrink">
          <Text weight="semibold" color={color} numberOfLines={2}>
            {attachment?.name ?? describeKind(message.kind, t)}
          </Text>
          {Boolean(details) && (
            <Text variant="badge" weight="medium" color={muted}>
              {details}
            </Text>
          )}
        </View>
      </View>
      {progress !== undefined && (
        <ProgressBar
          percent={progress * 100}
          label={t('chat:status.sending')}
          color="accent"
          trackColor="trackInverse"
        />
      )}
    </View>
  );
}
