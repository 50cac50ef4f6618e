import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Text } from '../../../components/Text';
import { getFirstName } from '../../../lib/text';
import { useFormatters } from '../../../settings/hooks';
import { useRecord, useSession } from '../../../sync/hooks';
import { useColors } from '../../../theme/useTheme';
import { StatusIcon } from '../StatusIcon';
import { getBubbleStyle } from './bubbleStyles';

const SPINNER_STYLE = { width: 15, height: 15, transform: [{ scale: 0.65 }] };

/** Returns who sent an outgoing message, or null if it was the user. */
function useTeammateName({ direction, senderUid }) {
  const { t } = useTranslation();
  const isOwnMessage = useSession((session) => session.uid === senderUid);
  const sender = useRecord('members', senderUid);
  if (direction === 'in' || isOwnMessage) return null;
  if (!senderUid) return t('chat:message.businessApp');
  return sender ? getFirstName(sender.name) : t('chat:message.formerTeammate');
}

function Status({ status }) {
  const { t } = useTranslation();
  const colors = useColors();

  if (status === 'sending') {
    return <ActivityIndicator color={colors.onSurfaceInverseMuted} style={SPINNER_STYLE} />;
  }
  return (
    <View accessible role="img" aria-label={t(`chat:status.${status}`)}>
      <StatusIcon status={status} isInverse />
    </View>
  );
}

/** The sender, the time and, for an outgoing message, its status. */
export function MessageFooter({ message, className = '' }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const teammateName = useTeammateName(message);
  const { direction, status, createdAt } = message;
  const timeText = status === 'sending' ? t('chat:status.sending') : formatTime(createdAt);

  return (
    <View className={`flex-row items-center justify-end gap-1 ${className}`}>
      <Text
        variant="badge"
        weight="medium"
        color={getBubbleStyle(message).muted}
        numberOfLines={1}
        className="shrink"
      >
        {teammateName ? `${teammateName} · ${timeText}` : timeText}
      </Text>
      {direction === 'out' && status !== 'failed' && <Status status={status} />}
    </View>
  );
}
