import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import Share2 from 'lucide-react-native/icons/share-2';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { showToast } from '../../components/ToastHost';
import { useGuardedAction } from '../../components/useGuardedAction';
import { usePendingAction } from '../../components/usePendingAction';
import { useTeam } from '../../sync/hooks';
import { useRuntime } from '../../sync/RuntimeContext';

/** Shows the code in two halves. Sign-up ignores the space. */
function splitCode(code) {
  const middle = code.length / 2;
  return `${code.slice(0, middle)} ${code.slice(middle)}`;
}

function InviteCode({ code }) {
  const { t } = useTranslation();
  const { api, services } = useRuntime();
  const runGuarded = useGuardedAction();
  const team = useTeam();

  function shareInvitation() {
    const url = api.getUrl(`/join/${code}`);
    runGuarded(() => services.shareText(t('team:code.shareText', { team: team.name, url, code })));
  }

  async function copyCode() {
    if (await runGuarded(() => services.clipboard.copyText(code))) showToast(t('common:copied'));
  }

  return (
    <>
      <Text
        testID="invite-code"
        variant="display"
        color="onSurfaceInverse"
        aria-label={[...code].join(' ')}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={{ letterSpacing: 2 }}
      >
        {splitCode(code)}
      </Text>
      <View className="mt-3 flex-row items-center gap-2">
        <Button
          isSmall
          icon={Share2}
          label={t('team:code.share')}
          className="flex-1"
          onPress={shareInvitation}
        />
        <IconButton icon={Copy} label={t('team:code.copy')} onPress={copyCode} />
      </View>
    </>
  );
}

function MissingInviteCode() {
  const { t } = useTranslation();
  const [fetchCode, isFetching] = usePendingAction(useRuntime().team.refreshInviteCode);

  // eslint-disable-next-line react-hooks/exhaustive-deps -- one attempt on mount; Retry makes the rest
  useEffect(() => void fetchCode(), []);

  return (
    <>
      <Text color="onSurfaceInverse" className="py-2">
        {isFetching ? t('common:loading') : t('team:code.unavailable')}
      </Text>
      <Button
        isSmall
        label={t('common:actions.retry')}
        isLoading={isFetching}
        className="mt-3"
        onPress={fetchCode}
      />
    </>
  );
}

export function InviteCard() {
  const { t } = useTranslation();
  const code = useStore(useRuntime().team.store, (state) => state.inviteCode);

  return (
    <Card tone="inverse">
      <View className="p-1">
        <Text variant="label" color="accent" role="heading" className="pb-1">
          {t('team:code.title')}
        </Text>
        {code ? <InviteCode code={code} /> : <MissingInviteCode />}
        <View className="mt-4 flex-row gap-2">
          <Icon icon={Eye} color="onSurfaceInverseMuted" size={18} />
          <Text variant="caption" color="onSurfaceInverseMuted" className="flex-1">
            {t('team:code.accessWarning')}
          </Text>
        </View>
      </View>
    </Card>
  );
}
