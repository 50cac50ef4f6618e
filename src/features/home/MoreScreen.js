import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { RowGroup } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { useCurrentMember, useTeam } from '../../sync/hooks';
import { useSyncSummary } from '../syncStatus/useSyncSummary';
import { ChatsTile, ContractsTile, FinancesTile, SearchTile } from './moduleTiles';

function ProfileRow() {
  const { t } = useTranslation();
  const member = useCurrentMember();

  return (
    <ListRow
      leading={<Avatar name={member?.name} tone="accent" />}
      title={t('home:more.profile')}
      subtitle={member && `${member.name} · ${t(`team:roles.${member.role}`)}`}
      onPress={() => router.push('/profile')}
    />
  );
}

function SyncRow() {
  const { t } = useTranslation();
  const { icon, tone, title } = useSyncSummary();

  return (
    <ListRow
      leading={<IconCircle icon={icon} tone={tone === 'success' ? 'neutral' : tone} />}
      title={t('sync:title')}
      subtitle={title}
      onPress={() => router.push('/sync')}
    />
  );
}

export function MoreScreen() {
  const { t } = useTranslation();
  const team = useTeam();

  return (
    <Screen>
      <ScreenHeader eyebrow={team?.name} title={t('common:tabs.more')} />
      <ScrollContent hasTabBar>
        <View className="flex-row gap-2.5">
          <ChatsTile />
          <ContractsTile />
        </View>
        <View className="mt-2.5 flex-row gap-2.5">
          <FinancesTile />
          <SearchTile />
        </View>
        <Section title={t('home:more.account')}>
          <RowGroup>
            <ProfileRow />
            <SyncRow />
          </RowGroup>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
