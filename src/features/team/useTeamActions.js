import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useDialogs } from '../../components/DialogProvider';
import { showToast } from '../../components/ToastHost';
import { useGuardedAction } from '../../components/useGuardedAction';
import { useRuntime } from '../../sync/RuntimeContext';

/** The owner's actions that ask first, and report their result in a toast. */
export function useTeamActions() {
  const { t } = useTranslation();
  const { team } = useRuntime();
  const { confirm } = useDialogs();
  const runGuarded = useGuardedAction();

  async function confirmAndRun({ action, successMessage, ...question }) {
    if (!(await confirm({ ...question, isDestructive: true }))) return;
    if (await runGuarded(action)) showToast(successMessage);
  }

  return {
    replaceInviteCode: () =>
      confirmAndRun({
        title: t('team:replace.title'),
        message: t('team:replace.message'),
        confirmLabel: t('team:replace.confirm'),
        successMessage: t('team:replace.done'),
        action: team.replaceInviteCode,
      }),

    removeMember: ({ uid, name }) =>
      confirmAndRun({
        title: t('team:remove.title', { name }),
        message: t('team:remove.message'),
        confirmLabel: t('team:remove.confirm'),
        successMessage: t('team:remove.done', { name }),
        action: () => team.removeMember(uid),
      }),

    transferOwnership: ({ uid, name }) =>
      confirmAndRun({
        title: t('team:transfer.title', { name }),
        message: t('team:transfer.message'),
        confirmLabel: t('team:transfer.confirm'),
        successMessage: t('team:transfer.done', { name }),
        async action() {
          await team.transferOwnership(uid);
          // Team settings are now closed to this user.
          router.dismissTo('/profile');
        },
      }),
  };
}
