import { router } from 'expo-router';
import AtSign from 'lucide-react-native/icons/at-sign';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Card, RowGroup } from '../../components/Card';
import { IconCircle } from '../../components/IconCircle';
import { ListRow } from '../../components/ListRow';
import { Screen, ScrollContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Section } from '../../components/Section';
import { SyncNotice } from '../../components/SyncNotice';
import { Text } from '../../components/Text';
import { useCurrentMember, useTeam } from '../../sync/hooks';
import { useRuntime } from '../../sync/RuntimeContext';
import { NotificationSettings } from '../reminders/NotificationSettings';
import { useIsOwner } from '../team/useIsOwner';
import { PreferencesSection } from './PreferencesSection';
import { ReminderMailToggle } from './ReminderMailToggle';
import { useSignOut } from './useSignOut';

function IdentityCard({ member, isOwner }) {
  const { t } = useTranslation();
  const role = isOwner ? t('team:roles.owner') : t('team:roles.member');
  const team = useTeam();

  return (
    <Card tone="inverse" className="flex-row items-center gap-4">
      <Avatar name={member.name} size={68} tone="accent" />
      <View className="flex-1">
        <Text variant="heading" color="onSurfaceInverse" numberOfLines={2}>
          {member.name}
        </Text>
        <Text color="onSurfaceInverseMuted" numberOfLines={2}>
          {[role, team?.name].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </Card>
  );
}

function AccountSection({ member }) {
  const { t } = useTranslation();

  return (
    <Section title={t('profile:account')}>
      <RowGroup>
        <ListRow
          leading={<IconCircle icon={User} />}
          title={t('common:fields.name')}
          subtitle={member?.name}
          onPress={() => router.push('/profile/name')}
        />
        <ListRow
          leading={<IconCircle icon={AtSign} />}
          title={t('common:fields.email')}
          subtitle={member?.email}
          onPress={() => router.push('/profile/email')}
        />
        <ListRow
          leading={<IconCircle icon={KeyRound} />}
          title={t('profile:password.title')}
          lineCount={2}
          onPress={() => router.push('/profile/password')}
        />
      </RowGroup>
    </Section>
  );
}

export function ProfileScreen() {
  const { t } = useTranslation();
  const { appVersion } = useRuntime().services;
  const member = useCurrentMember();
  const isOwner = useIsOwner();
  const signOut = useSignOut();

  return (
    <Screen testID="profile-screen">
      <ScreenHeader hasBackButton title={t('profile:title')} />
      <SyncNotice />
      <ScrollContent>
        {member && <IdentityCard member={member} isOwner={isOwner} />}
        {isOwner && (
          <RowGroup className="mt-2.5">
            <ListRow
              leading={<IconCircle icon={Users} />}
              title={t('team:title')}
              subtitle={t('profile:teamHint')}
              lineCount={2}
              onPress={() => router.push('/team')}
            />
          </RowGroup>
        )}
        <AccountSection member={member} />
        <PreferencesSection />
        <NotificationSettings>
          <ReminderMailToggle />
        </NotificationSettings>
        <RowGroup className="mt-6">
          <ListRow
            leading={<IconCircle icon={LogOut} tone="neutral" />}
            title={t('profile:signOut.action')}
            trailing={null}
            onPress={signOut}
          />
          <ListRow
            leading={<IconCircle icon={Trash} tone="danger" />}
            title={t('profile:delete.title')}
            titleColor="danger"
            onPress={() => router.push('/profile/delete')}
          />
        </RowGroup>
        <Text variant="caption" color="textMuted" className="pt-6 text-center">
          {t('profile:version', { version: appVersion })}
        </Text>
      </ScrollContent>
    </Screen>
  );
}
