import { router, useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import limits from '../../api/limits.json';
import { ChipField } from '../../components/form/choiceFields';
import { EmailField, PasswordField } from '../../components/form/inputFields';
import { newPassword, requiredEmail, requiredName, teamName } from '../../components/form/schemas';
import { TextField } from '../../components/form/TextField';
import { useFormSubmit } from '../../components/form/useFormSubmit';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { useLocaleSettings } from '../../settings/hooks';
import { useRuntime } from '../../sync/RuntimeContext';
import { AuthScreen } from './AuthScreen';
import { useConfirmAccountSwitch } from './useConfirmAccountSwitch';

const accountFields = { name: requiredName, email: requiredEmail, password: newPassword };

const inviteCode = z
  .string()
  .trim()
  .min(1, 'common:errors.required')
  .max(limits.inviteCodeMaxLength, 'auth:errors.inviteCodeInvalid');

const signUpSchema = z.discriminatedUnion('mode', [
  z.object({ mode: z.literal('create'), teamName, ...accountFields }),
  z.object({ mode: z.literal('join'), inviteCode, ...accountFields }),
]);

const API_ERRORS = {
  email_taken: { field: 'email', message: 'auth:errors.emailTaken' },
  invite_code_invalid: { field: 'inviteCode', message: 'auth:errors.inviteCodeInvalid' },
};

function SignUpForm({ linkedInviteCode }) {
  const { t } = useTranslation();
  const { session } = useRuntime();
  const { language, timeZone } = useLocaleSettings();
  const confirmAccountSwitch = useConfirmAccountSwitch();
  const form = useSchemaForm(signUpSchema, {
    mode: linkedInviteCode ? 'join' : 'create',
    teamName: '',
    inviteCode: linkedInviteCode,
    name: '',
    email: '',
    password: '',
  });
  const isJoining = useWatch({ control: form.control, name: 'mode' }) === 'join';

  async function signUp({ mode, ...fields }) {
    if (await confirmAccountSwitch(fields.email)) {
      await session.signUp({ ...fields, locale: language, timeZone });
    }
  }

  const submission = useFormSubmit({ form, onSubmit: signUp, apiErrors: API_ERRORS });

  return (
    <AuthScreen
      title={t('auth:signUp.title')}
      subtitle={t('auth:signUp.subtitle')}
      form={form}
      submission={submission}
      submitLabel={isJoining ? t('auth:signUp.join') : t('auth:signUp.create')}
      link={{
        question: t('auth:signUp.question'),
        label: t('auth:signIn.submit'),
        onPress: () => router.navigate('/sign-in'),
      }}
    >
      <ChipField
        name="mode"
        options={[
          { value: 'create', label: t('auth:signUp.createMode') },
          { value: 'join', label: t('auth:signUp.joinMode') },
        ]}
      />
      {isJoining ? (
        <TextField
          key="inviteCode"
          name="inviteCode"
          label={t('auth:fields.inviteCode')}
          hint={t('auth:fields.inviteCodeHint')}
          autoCapitalize="characters"
          autoCorrect={false}
          nextField="name"
        />
      ) : (
        <TextField
          key="teamName"
          name="teamName"
          label={t('auth:fields.teamName')}
          autoCapitalize="words"
          autoComplete="organization"
          nextField="name"
        />
      )}
      <TextField
        name="name"
        label={t('auth:fields.yourName')}
        autoCapitalize="words"
        autoComplete="name"
        nextField="email"
      />
      <EmailField nextField="password" />
      <PasswordField
        isNew
        placeholder={t('auth:fields.passwordHint', limits)}
        onSubmitEditing={submission.submit}
      />
    </AuthScreen>
  );
}

/** An invite link opens this screen with `inviteCode`. */
export function SignUpScreen() {
  const { inviteCode: linkedInviteCode = '' } = useLocalSearchParams();
  return <SignUpForm key={linkedInviteCode} linkedInviteCode={linkedInviteCode} />;
}
