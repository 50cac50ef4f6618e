import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '../../components/DialogProvider';
import { IconButton } from '../../components/IconButton';
import { Section } from '../../components/Section';
import { useGuardedAction } from '../../components/useGuardedAction';
import { useRuntime } from '../../sync/RuntimeContext';
import { AttachmentList } from '../attachments/AttachmentList';
import { useQueuedFileIds, useShareAttachment } from '../attachments/hooks';

function FileControl({ attachment: { id, name, isPending }, contractId }) {
  const { t } = useTranslation();
  const { attachments } = useRuntime();
  const { confirm, showMenu } = useDialogs();
  const shareAttachment = useShareAttachment();
  const runGuarded = useGuardedAction();

  async function removeFile() {
    const isConfirmed = await confirm({
      title: t('attachments:remove.title', { name }),
      message: isPending ? t('attachments:remove.pendingMessage') : t('attachments:remove.message'),
      confirmLabel: t('common:actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await runGuarded(() => attachments.removeFromContract(contractId, id));
  }

  if (isPending) {
    const label = t('attachments:actions.cancelUpload', { name });
    return <IconButton icon={X} tone="plain" label={label} onPress={removeFile} />;
  }

  const options = [
    { icon: Share, label: t('common:actions.share'), onSelect: () => shareAttachment(id) },
    { icon: Trash, label: t('common:actions.remove'), isDestructive: true, onSelect: removeFile },
  ];
  return (
    <IconButton
      icon={Ellipsis}
      tone="plain"
      label={t('attachments:actions.options', { name })}
      onPress={() => showMenu({ title: name, options })}
    />
  );
}

/** The files of a saved contract. A change here applies at once. */
export function ContractFilesSection({ contract }) {
  const { t } = useTranslation();
  const { attachments } = useRuntime();
  const ids = [...new Set([...contract.attachmentIds, ...useQueuedFileIds(contract.id)])];

  return (
    <Section title={t('attachments:title')} count={ids.length}>
      <AttachmentList
        ids={ids}
        onImport={(id) => attachments.addToContract(contract.id, [id])}
        renderControl={(attachment) => (
          <FileControl attachment={attachment} contractId={contract.id} />
        )}
      />
    </Section>
  );
}
