import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { goBack } from '../../navigation/navigation';
import { useIsOwner } from './useIsOwner';

/** Renders `children` for the team's owner, and an explanation for anyone else. */
export function OwnerGate({ children }) {
  const { t } = useTranslation();
  const isOwner = useIsOwner();
  if (isOwner) return children;

  return (
    <Screen>
      <ScreenHeader hasBackButton />
      <EmptyState
        icon={Lock}
        tone="neutral"
        title={t('team:ownerOnly.title')}
        message={t('team:ownerOnly.message')}
        action={{ label: t('common:actions.goBack'), onPress: goBack }}
      />
    </Screen>
  );
}
