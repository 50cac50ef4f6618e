import { router } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { Logo } from '../../components/Logo';
import { useUnreadCount } from '../chat/hooks';

export function HomeHeader() {
  const { t } = useTranslation();
  const unreadCount = useUnreadCount();

  return (
    <View className="flex-row items-center gap-2 py-3 pl-5 pr-4">
      <View className="flex-1 items-start">
        <Logo />
      </View>
      <IconButton
        icon={Search}
        label={t('common:actions.search')}
        onPress={() => router.push('/search')}
      />
      <IconButton
        icon={MessageCircle}
        label={t('home:chatsButton', { count: unreadCount })}
        badgeCount={unreadCount}
        onPress={() => router.push('/chats')}
      />
    </View>
  );
}
