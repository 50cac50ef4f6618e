import CircleAlert from 'lucide-react-native/icons/circle-alert';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { toLocalDate } from '../../lib/timeZones';
import { openRecord } from '../../navigation/navigation';
import { useLocaleSettings } from '../../settings/hooks';
import { useDayFormatter } from '../../settings/useDayFormatter';
import { useRecord } from '../../sync/hooks';
import { useColors } from '../../theme/useTheme';
import { useCorrespondent } from '../chat/hooks';
import { HighlightedText } from './HighlightedText';
import { findSnippet } from './highlights';

// A message can be found before its conversation has synced.
const UNKNOWN_CONVERSATION = {};

export const MessageResult = memo(function MessageResult({ message, query, onOpen }) {
  const { timeZone } = useLocaleSettings();
  const formatDay = useDayFormatter();
  const conversation = useRecord('conversations', message.conversationId);
  const { name } = useCorrespondent(conversation ?? UNKNOWN_CONVERSATION);
  const snippet = findSnippet(message.text, query.words) ?? message.text ?? '';

  function handlePress() {
    onOpen();
    openRecord('conversations', message.conversationId, { messageId: message.id });
  }

  return (
    <ListRow
      leading={<IconCircle icon={MessageCircle} />}
      title={name}
      subtitle={<HighlightedText text={snippet} query={query} />}
      titleLineCount={1}
      lineCount={2}
      trailing={
        <Text variant="badge" weight="medium" color="textMuted">
          {formatDay(toLocalDate(message.createdAt, timeZone))}
        </Text>
      }
      onPress={handlePress}
    />
  );
});

/** Says why messages are missing from the results. Its props come from `useMessageSearch`. */
export function MessageSearchStatus({ status, retry }) {
  const { t } = useTranslation();
  const colors = useColors();

  if (status === 'failed') {
    return (
      <Notice
        icon={CircleAlert}
        message={t('search:messages.failed')}
        action={{ label: t('common:actions.retry'), onPress: () => retry() }}
        className="mt-4"
      />
    );
  }
  if (status !== 'loading' && status !== 'offline') return null;
  return (
    <View className="mt-5 flex-row items-center justify-center gap-2 px-4">
      {status === 'loading' && <ActivityIndicator color={colors.textMuted} />}
      <Text variant="caption" color="textMuted" className="shrink text-center">
        {status === 'loading' ? t('search:messages.loading') : t('search:messages.offline')}
      </Text>
    </View>
  );
}
