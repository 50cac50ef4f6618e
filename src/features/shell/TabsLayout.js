import { Tabs } from 'expo-router/js-tabs';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import House from 'lucide-react-native/icons/house';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import SquareCheckBig from 'lucide-react-native/icons/square-check-big';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { TabBar } from '../../components/TabBar';
import { useUnreadCount } from '../chat/hooks';

const TAB_ICONS = {
  index: House,
  clients: Users,
  work: SquareCheckBig,
  agenda: CalendarDays,
  more: LayoutGrid,
};

export function TabsLayout() {
  const { t } = useTranslation();
  const unreadCount = useUnreadCount();

  return (
    <Tabs
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      tabBar={(props) => <TabBar {...props} icons={TAB_ICONS} />}
    >
      <Tabs.Screen name="index" options={{ title: t('common:tabs.home') }} />
      <Tabs.Screen name="clients" options={{ title: t('common:tabs.clients') }} />
      <Tabs.Screen name="work" options={{ title: t('common:tabs.work') }} />
      <Tabs.Screen name="agenda" options={{ title: t('common:tabs.agenda') }} />
      <Tabs.Screen
        name="more"
        options={{
          title: t('common:tabs.more'),
          tabBarBadge: unreadCount,
          tabBarAccessibilityLabel: t('home:moreTab', { count: unreadCount }),
        }}
      />
    </Tabs>
  );
}
