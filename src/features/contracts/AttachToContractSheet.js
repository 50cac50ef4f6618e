import { useTranslation } from 'react-i18next';

import limits from '../../api/limits.json';
import { showToast } from '../../components/ToastHost';
import { useGuardedAction } from '../../components/useGuardedAction';
import { openNewRecordForm, openRecord } from '../../navigation/navigation';
import { useRuntime } from '../../sync/RuntimeContext';
import { ContractPickerSheet } from './ContractPickerSheet';

/** Adds the file `attachmentId` to the contract that the user picks, or to a new one. */
export function AttachToContractSheet({ attachmentId, clientId, onClose }) {
  const { t } = useTranslation();
  const { attachments } = useRuntime();
  const runGuarded = useGuardedAction();

  async function attachToContract({ id, title, attachmentIds }) {
    onClose();
    if (new Set([...attachmentIds, attachmentId]).size > limits.attachmentsPerContractMax) {
      showToast(t('attachments:errors.tooMany'));
    } else if (await runGuarded(() => attachments.addToContract(id, [attachmentId]))) {
      showToast(t('contracts:picker.attached', { title }), {
        label: t('contracts:picker.view'),
        onPress: () => openRecord('contracts', id),
      });
    }
  }

  function attachToNewContract() {
    onClose();
    openNewRecordForm('contracts', { attachmentId, ...(clientId && { clientId }) });
  }

  return (
    <ContractPickerSheet
      title={t('contracts:picker.attachTitle')}
      clientId={clientId}
      onSelect={attachToContract}
      onCreate={attachToNewContract}
      onClose={onClose}
    />
  );
}
