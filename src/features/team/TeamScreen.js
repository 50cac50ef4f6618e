import { router } from 'expo-router';
import Building from 'lucide-react-native/icons/building';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '../../components/Card';
import { GroupedList } from '../../components/GroupedList';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { SyncNotice } from '../../components/SyncNotice';
import { useSortedRecords, useTeam } from '../../sync/hooks';
import { ExportRow } from './ExportRow';
import { InviteCard } from './InviteCard';
import { MEMBERS_BY_NAME } from './memberIndexes';
import { MemberRow } from './MemberRow';
import { OwnerGate } from './OwnerGate';
import { useTeamActions } from './useTeamActions';

const WHATSAPP_STATUS_KEYS = {
  disconnected: 'team:whatsapp.disconnected',
  connected: 'team:whatsapp.connected',
  revoked: 'team:whatsapp.revoked',
};

function InviteSection() {
  const { t } = useTranslation();
  const { replaceInviteCode } = useTeamActions();

  return (
    <View className="gap-2.5">
      <InviteCard />
      <RowGroup>
        <ListRow
          leading={<IconCircle icon={MailPlus} />}
          title={t('team:invitation.title')}
          lineCount={2}
          onPress={() => router.push('/team/invite')}
        />
        <ListRow
          leading={<IconCircle icon={RefreshCw} />}
          title={t('team:replace.action')}
          lineCount={2}
          onPress={replaceInviteCode}
        />
      </RowGroup>
    </View>
  );
}

function SettingsSection({ team }) {
  const { t } = useTranslation();

  return (
    <Section title={t('team:settings')}>
      <RowGroup>
        <ListRow
          leading={<IconCircle icon={Building} />}
          title={t('auth:fields.teamName')}
          subtitle={team.name}
          lineCount={2}
          onPress={() => router.push('/team/name')}
        />
        <ListRow
          leading={<IconCircle icon={MessageCircle} />}
          title={t('team:whatsapp.title')}
          subtitle={t(WHATSAPP_STATUS_KEYS[team.whatsappStatus])}
          subtitleColor={team.whatsappStatus === 'revoked' ? 'danger' : 'textMuted'}
          lineCount={2}
          onPress={() => router.push('/team/whatsapp')}
        />
        <ExportRow title={t('team:export.title')} />
      </RowGroup>
      <RowGroup className="mt-6">
        <ListRow
          leading={<IconCircle icon={Trash} tone="danger" />}
          title={t('team:delete.title')}
          titleColor="danger"
          onPress={() => router.push('/team/delete')}
        />
      </RowGroup>
    </Section>
  );
}

function TeamSettings() {
  const { t } = useTranslation();
  const team = useTeam();
  const members = useSortedRecords(MEMBERS_BY_NAME);
  const { ownerId } = team;

  const sections = useMemo(
    () => [
      { key: 'members', title: t('team:members.title'), count: members.length, items: members },
    ],
    [members, t],
  );
  const renderRow = useCallback(
    (member) => <MemberRow member={member} isOwner={member.uid === ownerId} />,
    [ownerId],
  );

  return (
    <Screen testID="team-screen">
      <ScreenHeader hasBackButton eyebrow={team.name} title={t('team:title')} />
      <SyncNotice />
      <GroupedList
        sections={sections}
        renderRow={renderRow}
        header={<InviteSection />}
        footer={<SettingsSection team={team} />}
      />
    </Screen>
  );
}

export function TeamScreen() {
  return (
    <OwnerGate>
      <TeamSettings />
    </OwnerGate>
  );
}
