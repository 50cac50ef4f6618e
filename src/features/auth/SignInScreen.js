import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { EmailField, PasswordField } from '../../components/form/inputFields';
import { existingPassword, requiredEmail } from '../../components/form/schemas';
import { useFormSubmit } from '../../components/form/useFormSubmit';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { useSession } from '../../sync/hooks';
import { useRuntime } from '../../sync/RuntimeContext';
import { AuthScreen } from './AuthScreen';
import { useConfirmAccountSwitch } from './useConfirmAccountSwitch';

const signInSchema = z.object({ email: requiredEmail, password: existingPassword });

const API_ERRORS = {
  invalid_credentials: { field: 'password', message: 'auth:errors.invalidCredentials' },
};

export function SignInScreen() {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const previousEmail = useSession((state) => state.email);
  const confirmAccountSwitch = useConfirmAccountSwitch();
  const form = useSchemaForm(signInSchema, { email: previousEmail ?? '', password: '' });

  async function signIn(credentials) {
    if (await confirmAccountSwitch(credentials.email)) await session.signIn(credentials);
  }

  const submission = useFormSubmit({ form, onSubmit: signIn, apiErrors: API_ERRORS });

  return (
    <AuthScreen
      title={t('auth:signIn.title')}
      subtitle={t('auth:signIn.subtitle')}
      form={form}
      submission={submission}
      submitLabel={t('auth:signIn.submit')}
      link={{
        question: t('auth:signIn.question'),
        label: t('auth:signIn.signUp'),
        onPress: () => router.dismissTo('/sign-up'),
      }}
    >
      <EmailField nextField="password" />
      <PasswordField returnKeyType="go" onSubmitEditing={submission.submit} />
    </AuthScreen>
  );
}
