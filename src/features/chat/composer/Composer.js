import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Image from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import limits from '../../../api/limits.json';
import { useDiscardGuard } from '../../../components/form/useDiscardGuard';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { TextInput } from '../../../components/TextInput';
import { useRuntime } from '../../../sync/RuntimeContext';
import { AttachButton } from './AttachButton';
import { RecordButton } from './RecordButton';
import { RecordingBar } from './RecordingBar';
import { SelectedFiles } from './SelectedFiles';
import { useFileSelection } from './useFileSelection';
import { useSendMessages } from './useSendMessages';
import { useVoiceNote } from './useVoiceNote';

function SendButton(props) {
  return <IconButton icon={ArrowUp} tone="accent" {...props} />;
}

export function Composer({ conversationId, isDisabled }) {
  const { t } = useTranslation();
  const { drafts } = useRuntime().chat;
  const draft = useStore(drafts.store, (state) => state[conversationId] ?? '');
  const { sendDraft, sendVoiceNote } = useSendMessages(conversationId);
  const selection = useFileSelection();
  const voiceNote = useVoiceNote(sendVoiceNote);
  const { files } = selection;
  const hasVoiceNote = voiceNote.status !== 'idle';
  const isHandsFree = hasVoiceNote && !voiceNote.isHeld;
  const hasContent = draft.trim() !== '' || files.length > 0;
  const limit = limits.messageTextMaxLength;
  const excess = Array.from(draft.trim()).length - limit;
  useDiscardGuard(hasVoiceNote || files.length > 0);

  async function sendContent() {
    if (await sendDraft(files)) files.forEach(selection.removeFile);
  }

  function renderMainButton() {
    if (isHandsFree)
      return <SendButton label={t('chat:recording.send')} onPress={voiceNote.send} />;
    if (!hasContent) return <RecordButton voiceNote={voiceNote} disabled={isDisabled} />;
    return (
      <SendButton
        label={t('chat:composer.send')}
        disabled={isDisabled || excess > 0 || selection.isPicking}
        onPress={sendContent}
      />
    );
  }

  return (
    <View>
      {excess > 0 && (
        <Notice
          tone="danger"
          message={t('chat:composer.tooLong', { limit, excess })}
          className="mx-4 mt-2"
        />
      )}
      {files.length > 0 && <SelectedFiles files={files} onRemove={selection.removeFile} />}
      <View className="flex-row items-end gap-2 px-4 py-2">
        {hasVoiceNote ? (
          <IconButton
            icon={Trash}
            tone="danger"
            label={t('chat:recording.discard')}
            onPress={voiceNote.discard}
          />
        ) : (
          <IconButton
            icon={Image}
            label={t('chat:composer.photo')}
            disabled={isDisabled || !selection.hasPhotoAccess || selection.isPicking}
            onPress={selection.pickPhotos}
          />
        )}
        <View className="flex-1">
          <View
            aria-hidden={hasVoiceNote}
            className={`flex-row items-end rounded-3xl bg-surface pr-1 ${isDisabled ? 'opacity-40' : 'opacity-100'}`}
          >
            <TextInput
              multiline
              aria-label={t('chat:composer.message')}
              placeholder={t(files.length > 0 ? 'chat:composer.caption' : 'chat:composer.message')}
              value={draft}
              onChangeText={(text) => hasVoiceNote || drafts.setDraft(conversationId, text)}
              readOnly={isDisabled}
              textAlignVertical="center"
              className="max-h-36 min-h-11 flex-1 py-[11px] pl-4"
            />
            {!isDisabled && <AttachButton conversationId={conversationId} selection={selection} />}
          </View>
          {hasVoiceNote && <RecordingBar store={voiceNote.store} />}
        </View>
        {renderMainButton()}
      </View>
    </View>
  );
}
