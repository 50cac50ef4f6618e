import { useGuardedAction } from '../../components/useGuardedAction';
import { useRuntime } from '../../sync/RuntimeContext';

/**
 * Returns `saveContract(values)`, which resolves to the contract's id. The record lists uploaded
 * files only: each of the others joins it after its upload. `queuedFileIds` are the files that
 * were already on their way when the form opened.
 */
export function useSaveContract(editor, queuedFileIds) {
  const { attachments, preferences } = useRuntime();
  const runGuarded = useGuardedAction();

  const isInRecord = (id) =>
    editor.record?.attachmentIds.includes(id) ||
    !(attachments.isPending(id) || queuedFileIds.includes(id));

  async function saveFiles(contractId, fileIds) {
    await attachments.addToContract(contractId, fileIds.filter(attachments.isPending));
    for (const id of queuedFileIds) {
      if (!fileIds.includes(id)) await attachments.removeFromContract(contractId, id);
    }
  }

  return async function saveContract({ attachmentIds: fileIds, ...fields }) {
    const id = await editor.saveRecord({ ...fields, attachmentIds: fileIds.filter(isInRecord) });
    preferences.setState({ lastCurrency: fields.currency });
    // The contract exists by now, so a failure must not keep the form open for a second Save.
    await runGuarded(() => saveFiles(id, fileIds));
    return id;
  };
}
