import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { EmailField } from '../../components/form/inputFields';
import { requiredEmail } from '../../components/form/schemas';
import { useFormSubmit } from '../../components/form/useFormSubmit';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { useRuntime } from '../../sync/RuntimeContext';
import { AuthScreen } from './AuthScreen';
import { NewPasswordForm } from './NewPasswordForm';

const requestSchema = z.object({ email: requiredEmail });

const API_ERRORS = { mail_not_configured: { message: 'auth:errors.mailMissing' } };

function CodeRequestForm({ initialEmail, onRequested }) {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const form = useSchemaForm(requestSchema, { email: initialEmail });

  async function requestCode(body) {
    await api.request('POST', '/auth/password-reset', { body });
    onRequested(body.email);
  }

  const submission = useFormSubmit({ form, onSubmit: requestCode, apiErrors: API_ERRORS });

  return (
    <AuthScreen
      title={t('auth:reset.title')}
      subtitle={t('auth:reset.subtitle')}
      form={form}
      submission={submission}
      submitLabel={t('auth:reset.submit')}
      link={{
        question: t('auth:reset.question'),
        label: t('auth:signIn.submit'),
        onPress: () => router.dismissTo('/sign-in'),
      }}
    >
      <EmailField
        hint={t('auth:reset.hint')}
        returnKeyType="send"
        onSubmitEditing={submission.submit}
      />
    </AuthScreen>
  );
}

/** Asks for the email, and then for the mailed code and a new password. */
export function ResetPasswordScreen() {
  const { email: typedEmail = '' } = useLocalSearchParams();
  const [{ email, isRequested }, setRequest] = useState({ email: typedEmail, isRequested: false });

  return isRequested ? (
    <NewPasswordForm email={email} onRestart={() => setRequest({ email, isRequested: false })} />
  ) : (
    <CodeRequestForm
      initialEmail={email}
      onRequested={(requestedEmail) => setRequest({ email: requestedEmail, isRequested: true })}
    />
  );
}
