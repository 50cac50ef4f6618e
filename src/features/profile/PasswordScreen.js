import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import limits from '../../api/limits.json';
import { FormScreen } from '../../components/form/FormScreen';
import { PasswordField } from '../../components/form/inputFields';
import { existingPassword, newPassword } from '../../components/form/schemas';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { showToast } from '../../components/ToastHost';
import { useRuntime } from '../../sync/RuntimeContext';
import { CREDENTIAL_ERRORS } from './credentialErrors';

const passwordSchema = z.object({ currentPassword: existingPassword, password: newPassword });

export function PasswordScreen() {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const form = useSchemaForm(passwordSchema, { currentPassword: '', password: '' });

  async function changePassword(body) {
    await api.request('PUT', '/account/password', { body });
    showToast(t('profile:password.done'));
  }

  return (
    <FormScreen
      eyebrow={t('profile:title')}
      title={t('profile:password.title')}
      form={form}
      onSubmit={changePassword}
      apiErrors={CREDENTIAL_ERRORS}
    >
      <PasswordField
        name="currentPassword"
        label={t('profile:currentPassword')}
        autoFocus
        nextField="password"
      />
      <PasswordField
        isNew
        label={t('auth:fields.newPassword')}
        placeholder={t('auth:fields.passwordHint', limits)}
        hint={t('profile:password.hint')}
      />
    </FormScreen>
  );
}
