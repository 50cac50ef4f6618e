import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import { MissingRecordScreen } from '../../../components/MissingRecordScreen';
import { Screen } from '../../../components/Screen';
import { useRecord } from '../../../sync/hooks';
import { useRuntime } from '../../../sync/RuntimeContext';
import { useStopPlaybackOnBlur } from '../../audio/usePlayback';
import { Composer } from '../composer/Composer';
import { KeyboardSpacer } from '../composer/KeyboardSpacer';
import { useWhatsAppStatus } from '../hooks';
import { ConversationHeader } from './ConversationHeader';
import { ConversationHistory } from './ConversationHistory';
import { NotConnectedNotice, WindowClosedNotice } from './ReplyBlockedNotice';
import { UnknownSenderNotice } from './UnknownSenderNotice';
import { useReplyTimeLeft } from './useReplyTimeLeft';

function Conversation({ conversation, messageId }) {
  const { id, contactId } = conversation;
  const { chat } = useRuntime();
  const isConnected = useWhatsAppStatus() === 'connected';
  const timeLeftMs = useReplyTimeLeft(conversation);
  useFocusEffect(useCallback(() => chat.showConversation(id), [chat, id]));
  useStopPlaybackOnBlur();

  return (
    <Screen testID="conversation-screen">
      <ConversationHeader conversation={conversation} timeLeftMs={isConnected ? timeLeftMs : 0} />
      {!contactId && <UnknownSenderNotice conversation={conversation} />}
      <ConversationHistory conversation={conversation} messageId={messageId} />
      {!isConnected && <NotConnectedNotice conversation={conversation} />}
      {isConnected && timeLeftMs === 0 && <WindowClosedNotice conversation={conversation} />}
      <Composer conversationId={id} isDisabled={!isConnected || timeLeftMs === 0} />
      <KeyboardSpacer />
    </Screen>
  );
}

export function ConversationScreen() {
  const { id, messageId } = useLocalSearchParams();
  const conversation = useRecord('conversations', id);
  if (!conversation) return <MissingRecordScreen />;
  return <Conversation key={id} conversation={conversation} messageId={messageId} />;
}
