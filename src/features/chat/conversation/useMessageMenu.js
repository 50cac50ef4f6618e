import Copy from 'lucide-react-native/icons/copy';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '../../../components/DialogProvider';
import { showToast } from '../../../components/ToastHost';
import { useRuntime } from '../../../sync/RuntimeContext';
import { useShareAttachment } from '../../attachments/hooks';
import { describeLatestMessage } from '../conversationText';

/** Returns `showMessageMenu(message)`. `onAttachToContract` receives an attachment's id. */
export function useMessageMenu(onAttachToContract) {
  const { t } = useTranslation();
  const { showMenu } = useDialogs();
  const { chat, services } = useRuntime();
  const shareAttachment = useShareAttachment();

  return useCallback(
    (message) => {
      const { id, text, attachmentId, isLocal, status } = message;

      async function copyText() {
        await services.clipboard.copyText(text);
        showToast(t('common:copied'));
      }

      const options = [
        text && { icon: Copy, label: t('common:actions.copy'), onSelect: copyText },
        attachmentId && {
          icon: Share,
          label: t('common:actions.share'),
          onSelect: () => shareAttachment(attachmentId),
        },
        attachmentId &&
          !isLocal && {
            icon: FilePlus,
            label: t('chat:message.attachToContract'),
            onSelect: () => onAttachToContract(attachmentId),
          },
        isLocal &&
          status === 'failed' && {
            icon: Trash,
            label: t('chat:message.discard'),
            isDestructive: true,
            onSelect: () => chat.outbox.discard(id),
          },
      ].filter(Boolean);

      if (options.length === 0) return;
      services.haptics.signalSelection();
      const title = describeLatestMessage({ ...message, fileName: message.attachment?.name }, t);
      showMenu({ title, options });
    },
    [t, showMenu, chat, services, shareAttachment, onAttachToContract],
  );
}
