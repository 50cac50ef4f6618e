import Search from 'lucide-react-native/icons/search';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { usePendingAction } from '../../components/usePendingAction';
import { goBack } from '../../navigation/navigation';
import { useFormatters } from '../../settings/hooks';
import { useLocalUri, useShareAttachment } from '../attachments/hooks';

export function HeaderBar({ children }) {
  return <View className="min-h-16 flex-row items-center gap-2 px-3 py-2">{children}</View>;
}

/** The file's name and size, with Share. `onFind` adds the search button. */
export function ViewerHeader({ attachment, onFind }) {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const isLocal = Boolean(useLocalUri(attachment.id));
  const shareAttachment = useShareAttachment();
  const [share, isSharing] = usePendingAction(() => shareAttachment(attachment.id));
  const size = formatFileSize(attachment.sizeBytes);

  return (
    <HeaderBar>
      <IconButton icon={X} label={t('common:actions.close')} onPress={goBack} />
      <View className="flex-1 px-1">
        <Text variant="rowTitle" role="heading" numberOfLines={1} ellipsizeMode="middle">
          {attachment.name}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {isLocal ? t('viewer:availableOffline', { size }) : size}
        </Text>
      </View>
      {onFind && <IconButton icon={Search} label={t('viewer:find.open')} onPress={onFind} />}
      <IconButton
        icon={Share}
        tone="accent"
        label={t('common:actions.share')}
        disabled={isSharing}
        onPress={share}
      />
    </HeaderBar>
  );
}
