import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormScreen } from '../../components/form/FormScreen';
import { EmailField, PasswordField } from '../../components/form/inputFields';
import { existingPassword, requiredEmail } from '../../components/form/schemas';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { showToast } from '../../components/ToastHost';
import { useCurrentMember } from '../../sync/hooks';
import { useRuntime } from '../../sync/RuntimeContext';
import { CREDENTIAL_ERRORS } from './credentialErrors';

const emailSchema = z.object({ email: requiredEmail, currentPassword: existingPassword });

export function EmailScreen() {
  const { t } = useTranslation();
  const { api, records } = useRuntime();
  const member = useCurrentMember();
  const form = useSchemaForm(emailSchema, { email: '', currentPassword: '' });

  async function changeEmail(body) {
    const changedMember = await api.request('PUT', '/account/email', { body });
    await records.putServerRecord('members', changedMember);
    showToast(t('profile:email.done', { email: changedMember.email }));
  }

  return (
    <FormScreen
      eyebrow={t('profile:title')}
      title={t('profile:email.title')}
      form={form}
      onSubmit={changeEmail}
      apiErrors={CREDENTIAL_ERRORS}
    >
      <EmailField
        label={t('profile:email.newEmail')}
        hint={member && t('profile:email.hint', { email: member.email })}
        autoFocus
        nextField="currentPassword"
      />
      <PasswordField name="currentPassword" label={t('profile:currentPassword')} />
    </FormScreen>
  );
}
