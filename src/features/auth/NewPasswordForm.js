import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import limits from '../../api/limits.json';
import { PasswordField } from '../../components/form/inputFields';
import { newPassword } from '../../components/form/schemas';
import { TextField } from '../../components/form/TextField';
import { useFormSubmit } from '../../components/form/useFormSubmit';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Text } from '../../components/Text';
import { showToast } from '../../components/ToastHost';
import { useRuntime } from '../../sync/RuntimeContext';
import { AuthScreen } from './AuthScreen';
import { useConfirmAccountSwitch } from './useConfirmAccountSwitch';

const confirmationSchema = z.object({
  code: z
    .string()
    .overwrite((text) => text.replace(/\D/g, ''))
    .length(limits.resetCodeLength, 'auth:errors.resetCodeLength'),
  password: newPassword,
});

const API_ERRORS = {
  reset_code_invalid: { field: 'code', message: 'auth:errors.resetCodeInvalid' },
};

export function NewPasswordForm({ email, onRestart }) {
  const { t } = useTranslation();
  const { api, session } = useRuntime();
  const confirmAccountSwitch = useConfirmAccountSwitch();
  const form = useSchemaForm(confirmationSchema, { code: '', password: '' });

  async function resetPassword({ code, password }) {
    if (!(await confirmAccountSwitch(email))) return;
    await api.request('POST', '/auth/password-reset/confirm', { body: { email, code, password } });
    showToast(t('auth:newPassword.done'));
    // The code is used up, so a failed sign-in is repeated on its own screen.
    await session.signIn({ email, password }).catch(() => router.dismissTo('/sign-in'));
  }

  const submission = useFormSubmit({ form, onSubmit: resetPassword, apiErrors: API_ERRORS });

  return (
    <AuthScreen
      title={t('auth:newPassword.title')}
      subtitle={t('auth:newPassword.subtitle')}
      form={form}
      submission={submission}
      submitLabel={t('auth:newPassword.submit')}
      link={{
        question: t('auth:newPassword.question'),
        label: t('auth:newPassword.restart'),
        onPress: onRestart,
      }}
    >
      <Text color="textMuted" className="px-1">
        {t('auth:newPassword.message', { email })}
      </Text>
      <TextField
        name="code"
        label={t('auth:fields.resetCode')}
        placeholder={t('auth:fields.resetCodeHint', limits)}
        inputMode="numeric"
        autoComplete="one-time-code"
        nextField="password"
      />
      <PasswordField
        isNew
        label={t('auth:fields.newPassword')}
        placeholder={t('auth:fields.passwordHint', limits)}
        onSubmitEditing={submission.submit}
      />
    </AuthScreen>
  );
}
