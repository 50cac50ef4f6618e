import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { EmailField, PasswordField } from '../../components/form/inputFields';
import { existingPassword, requiredEmail } from '../../components/form/schemas';
import { useFormSubmit } from '../../components/form/useFormSubmit';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useRuntime } from '../../sync/RuntimeContext';
import { AuthScreen } from './AuthScreen';
import { useAccountEmail } from './useAccountEmail';
import { useConfirmAccountSwitch } from './useConfirmAccountSwitch';

const signInSchema = z.object({ email: requiredEmail, password: existingPassword });

const API_ERRORS = {
  invalid_credentials: { field: 'password', message: 'auth:errors.invalidCredentials' },
};

export function SignInScreen() {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const previousEmail = useAccountEmail();
  const confirmAccountSwitch = useConfirmAccountSwitch();
  const form = useSchemaForm(signInSchema, { email: previousEmail ?? '', password: '' });

  async function signIn(credentials) {
    if (await confirmAccountSwitch(credentials.email)) await session.signIn(credentials);
  }

  function openPasswordReset() {
    router.push({ pathname: '/reset-password', params: { email: form.getValues('email') } });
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
      <Touchable
        role="link"
        onPress={openPasswordReset}
        className="-mt-4 min-h-11 justify-center self-end px-1"
      >
        <Text variant="button" color="accentText">
          {t('auth:signIn.forgotPassword')}
        </Text>
      </Touchable>
    </AuthScreen>
  );
}
