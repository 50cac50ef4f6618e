import CloudOff from 'lucide-react-native/icons/cloud-off';
import ExternalLink from 'lucide-react-native/icons/external-link';
import File from 'lucide-react-native/icons/file';
import FileX from 'lucide-react-native/icons/file-x';
import Lock from 'lucide-react-native/icons/lock';
import Scaling from 'lucide-react-native/icons/scaling';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { ValueRow } from '../../components/ValueRow';
import { splitExtension } from '../../services/files/filePaths';
import { useFormatters } from '../../settings/hooks';
import { FileIcon } from '../attachments/FileIcon';
import { useShareAttachment } from '../attachments/hooks';

const PROBLEMS = {
  damaged: { icon: FileX, tone: 'danger' },
  unplayable: { icon: FileX, tone: 'danger' },
  encoding: { icon: FileX, tone: 'warning' },
  empty: { icon: File, tone: 'neutral' },
  encrypted: { icon: Lock, tone: 'warning' },
  tooLarge: { icon: Scaling, tone: 'warning' },
  interrupted: { icon: TriangleAlert, tone: 'danger', canRetry: true },
};

export function CenteredContent({ children }) {
  return (
    <ScrollView
      className="flex-1 bg-background"
      contentContainerClassName="grow justify-center px-4 pb-20"
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </ScrollView>
  );
}

/** A large icon of the file's type over a heading. */
export function FileHeading({ attachment, title, message }) {
  return (
    <View className="items-center px-6 pb-6 pt-4">
      <FileIcon mime={attachment.mime} size={76} />
      <Text variant="heading" role="heading" numberOfLines={3} className="mt-5 text-center">
        {title}
      </Text>
      <Text color="textMuted" isTabular className="mt-2 max-w-80 text-center">
        {message}
      </Text>
    </View>
  );
}

function useOpenElsewhereAction(attachment) {
  const { t } = useTranslation();
  const shareAttachment = useShareAttachment();

  return {
    label: t('viewer:openElsewhere'),
    icon: ExternalLink,
    onPress: () => shareAttachment(attachment.id),
  };
}

export function UnsupportedState({ attachment }) {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const openElsewhere = useOpenElsewhereAction(attachment);
  const type = splitExtension(attachment.name).extension.slice(1).toUpperCase();

  return (
    <CenteredContent>
      <FileHeading
        attachment={attachment}
        title={t('viewer:unsupported.title')}
        message={t('viewer:unsupported.message')}
      />
      <RowGroup>
        <ValueRow label={t('common:fields.name')} value={attachment.name} />
        <ValueRow label={t('viewer:details.type')} value={type || t('viewer:details.unknown')} />
        <ValueRow label={t('viewer:details.size')} value={formatFileSize(attachment.sizeBytes)} />
      </RowGroup>
      <Button className="mt-4" {...openElsewhere} />
    </CenteredContent>
  );
}

/** Explains why a file on the phone is not shown. `reason` is a key of `PROBLEMS`. */
export function ProblemState({ attachment, reason, onRetry }) {
  const { t } = useTranslation();
  const openElsewhere = useOpenElsewhereAction(attachment);
  const { icon, tone, canRetry } = PROBLEMS[reason];
  const retry = { label: t('common:actions.retry'), onPress: onRetry };

  return (
    <CenteredContent>
      <EmptyState
        icon={icon}
        tone={tone}
        title={t(`viewer:problems.${reason}.title`)}
        message={t(`viewer:problems.${reason}.message`)}
        action={canRetry ? retry : openElsewhere}
        secondaryAction={canRetry ? openElsewhere : undefined}
      />
    </CenteredContent>
  );
}

/** The state of a file that is not on the phone. `file` is the result of `useAttachmentFile`. */
export function TransferState({ attachment, file }) {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const isOffline = file.status === 'offline';

  return (
    <CenteredContent>
      {file.status === 'downloading' ? (
        <>
          <FileHeading
            attachment={attachment}
            title={t('viewer:downloading.title')}
            message={t('viewer:downloading.progress', {
              received: formatFileSize(Math.round(attachment.sizeBytes * file.progress)),
              total: formatFileSize(attachment.sizeBytes),
            })}
          />
          <ProgressBar
            percent={file.progress * 100}
            label={t('viewer:downloading.title')}
            className="w-56 self-center"
          />
        </>
      ) : (
        <EmptyState
          icon={isOffline ? CloudOff : TriangleAlert}
          tone={isOffline ? 'warning' : 'danger'}
          title={isOffline ? t('viewer:offline.title') : t('viewer:failed.title')}
          message={isOffline ? t('viewer:offline.message') : t('viewer:failed.message')}
          action={{ label: t('common:actions.retry'), onPress: file.retry }}
        />
      )}
    </CenteredContent>
  );
}
