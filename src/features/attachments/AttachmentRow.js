import { router } from 'expo-router';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { useRuntime } from '../../sync/RuntimeContext';
import { FileIcon } from './FileIcon';
import { useAttachment } from './hooks';
import { useTransferSummary } from './useTransferSummary';

function KnownAttachmentRow({ attachment, control }) {
  const { t } = useTranslation();
  const { attachments } = useRuntime();
  const { id, name, mime } = attachment;
  const { text, percent, hasFailed, canRetry } = useTransferSummary(attachment);

  return (
    <View>
      <ListRow
        leading={<FileIcon mime={mime} />}
        title={name}
        subtitle={text}
        subtitleColor={hasFailed ? 'danger' : 'textMuted'}
        lineCount={2}
        onPress={() => router.push(`/attachments/${id}`)}
        trailingControl={
          <View className="-mr-1.5 flex-row">
            {canRetry && (
              <IconButton
                icon={RotateCw}
                tone="neutral"
                label={t('attachments:actions.retryUpload', { name })}
                onPress={() => attachments.retryUpload(id)}
              />
            )}
            {control}
          </View>
        }
      />
      {percent !== undefined && (
        <ProgressBar percent={percent} label={name} className="mb-3 ml-[72px] mr-4" />
      )}
    </View>
  );
}

/** A file that opens in the viewer. `renderControl(attachment)` returns the button at its end. */
export function AttachmentRow({ id, renderControl }) {
  const { t } = useTranslation();
  const attachment = useAttachment(id);

  // A contract can arrive one sync page before its files.
  if (!attachment) {
    const title = t('attachments:unavailable');
    return <ListRow leading={<FileIcon />} title={title} titleColor="textMuted" />;
  }
  return <KnownAttachmentRow attachment={attachment} control={renderControl(attachment)} />;
}
