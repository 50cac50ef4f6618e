import CloudOff from 'lucide-react-native/icons/cloud-off';
import Database from 'lucide-react-native/icons/database';
import UserX from 'lucide-react-native/icons/user-x';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useDialogs } from '../../components/DialogProvider';
import { FormScreen } from '../../components/form/FormScreen';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { useTeam } from '../../sync/hooks';
import { useRuntime } from '../../sync/RuntimeContext';
import { DeleteTeamForm } from '../team/DeleteTeamScreen';
import { DeletionSummary } from '../team/DeletionSummary';
import { useIsOwner } from '../team/useIsOwner';

const emptySchema = z.object({});

const API_ERRORS = { owner_cannot_leave: { message: 'profile:errors.ownerCannotLeave' } };

function LeaveTeamForm({ eyebrow, title }) {
  const { t } = useTranslation();
  const { api, session } = useRuntime();
  const { confirm } = useDialogs();
  const team = useTeam();
  const form = useSchemaForm(emptySchema, {});
  const unsentCount = session.countUnsentChanges();

  async function deleteAccount() {
    const isConfirmed = await confirm({
      title: t('profile:delete.question'),
      message: t('profile:delete.warning'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await api.request('DELETE', '/account');
    await session.eraseAccount();
  }

  const effects = [
    { icon: UserX, text: t('profile:delete.account') },
    { icon: Database, text: t('profile:delete.records') },
  ];
  if (unsentCount > 0) {
    effects.push({ icon: CloudOff, text: t('profile:signOut.unsent', { count: unsentCount }) });
  }

  return (
    <FormScreen
      eyebrow={eyebrow}
      title={title}
      form={form}
      onSubmit={deleteAccount}
      // Either the user declined, or the sign-out has already replaced this screen.
      onDone={() => {}}
      apiErrors={API_ERRORS}
      submitLabel={t('profile:delete.submit')}
      submitTone="danger"
    >
      <DeletionSummary
        title={t('profile:delete.summary', { team: team?.name })}
        effects={effects}
      />
    </FormScreen>
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const Form = useIsOwner() ? DeleteTeamForm : LeaveTeamForm;
  return <Form eyebrow={t('profile:title')} title={t('profile:delete.title')} />;
}
