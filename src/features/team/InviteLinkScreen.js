import { Redirect, useLocalSearchParams } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { goBack } from '../../navigation/navigation';
import { useSession, useTeam } from '../../sync/hooks';
import { useSignOut } from '../profile/useSignOut';

/** Leads an invite link to sign-up. An account has one team, so a member has to sign out first. */
export function InviteLinkScreen() {
  const { t } = useTranslation();
  const { code } = useLocalSearchParams();
  const isSignedIn = useSession((session) => session.status === 'signedIn');
  const team = useTeam();
  const signOut = useSignOut();
  if (!isSignedIn)
    return <Redirect href={{ pathname: '/sign-up', params: { inviteCode: code } }} />;

  return (
    <Screen>
      <ScreenHeader hasBackButton />
      <EmptyState
        icon={Users}
        title={t('team:inviteLink.title')}
        message={t('team:inviteLink.message', { team: team?.name })}
        action={{ label: t('team:inviteLink.stay'), onPress: goBack }}
        secondaryAction={{ label: t('team:inviteLink.signOut'), onPress: signOut }}
      />
    </Screen>
  );
}
