import { useRef } from 'react';

import { useGuardedAction } from '../../../components/useGuardedAction';
import { useRuntime } from '../../../sync/RuntimeContext';
import { buildMessageContents } from './fileRules';

/** Returns the two ways in which the composer hands messages to the outbox. */
export function useSendMessages(conversationId) {
  const { chat, attachments } = useRuntime();
  const runGuarded = useGuardedAction();
  const isSendingDraftRef = useRef(false);

  /** Copies `files` into the app's storage: all of them, or none. */
  async function importFiles(files) {
    const importedFiles = [];
    try {
      for (const file of files) {
        importedFiles.push({ kind: file.kind, attachmentId: await attachments.importFile(file) });
      }
    } catch (error) {
      await Promise.all(importedFiles.map((file) => attachments.discardFile(file.attachmentId)));
      throw error;
    }
    return importedFiles;
  }

  async function queueMessages(text, files) {
    const importedFiles = files.length > 0 ? await importFiles(files) : [];
    for (const content of buildMessageContents(text, importedFiles)) {
      chat.outbox.send(conversationId, content);
    }
  }

  /** Sends the draft with `files`. Resolves to false, and keeps the draft, if nothing was queued. */
  async function sendDraft(files) {
    if (isSendingDraftRef.current) return false;
    const getDraft = () => chat.drafts.store.getState()[conversationId] ?? '';
    const draft = getDraft();
    isSendingDraftRef.current = true;
    const isQueued = await runGuarded(() => queueMessages(draft.trim(), files));
    isSendingDraftRef.current = false;
    // Copying a large file takes long enough for the user to type on.
    if (isQueued) chat.drafts.setDraft(conversationId, getDraft().replace(draft, ''));
    return isQueued;
  }

  const sendVoiceNote = (file) => runGuarded(() => queueMessages('', [{ ...file, kind: 'audio' }]));

  return { sendDraft, sendVoiceNote };
}
