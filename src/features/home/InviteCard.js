import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { useRecordCount } from '../../sync/hooks';

/** Shows while the owner is the team's only member. */
export function InviteCard() {
  const { t } = useTranslation();
  if (useRecordCount('members') > 1) return null;

  return (
    <View className="mt-5 rounded-highlight bg-surface-inverse py-1">
      <ListRow
        leading={<IconCircle icon={UserPlus} tone="accent" />}
        title={t('home:invite.title')}
        titleColor="onSurfaceInverse"
        subtitle={t('home:invite.message')}
        subtitleColor="onSurfaceInverseMuted"
        lineCount={2}
        trailing={<Icon icon={ChevronRight} color="onSurfaceInverse" size={18} />}
        onPress={() => router.push('/team')}
      />
    </View>
  );
}
