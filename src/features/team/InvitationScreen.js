import Eye from 'lucide-react-native/icons/eye';
import MailX from 'lucide-react-native/icons/mail-x';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ChipField } from '../../components/form/choiceFields';
import { FormScreen } from '../../components/form/FormScreen';
import { EmailField } from '../../components/form/inputFields';
import { requiredChoice, requiredEmail } from '../../components/form/schemas';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/ToastHost';
import { LANGUAGE_OPTIONS } from '../../locales';
import { useLocaleSettings } from '../../settings/hooks';
import { useRuntime } from '../../sync/RuntimeContext';
import { OwnerGate } from './OwnerGate';
import { useIsMailMissing } from './useIsMailMissing';

const invitationSchema = z.object({ email: requiredEmail, locale: requiredChoice });

const API_ERRORS = {
  already_member: { field: 'email', message: 'team:invitation.alreadyMember' },
  validation_failed: { field: 'email', message: 'common:errors.emailInvalid' },
  mail_not_configured: { message: 'team:invitation.notSent' },
  rate_limited: { message: 'team:invitation.rateLimited' },
};

function InvitationForm() {
  const { t } = useTranslation();
  const { api } = useRuntime();
  const isMailMissing = useIsMailMissing();
  const form = useSchemaForm(invitationSchema, { email: '', locale: useLocaleSettings().language });

  async function sendInvitation(body) {
    await api.request('POST', '/team/invitations', { body });
    showToast(t('team:invitation.done', { email: body.email }));
  }

  return (
    <FormScreen
      eyebrow={t('team:title')}
      title={t('team:invitation.title')}
      form={form}
      onSubmit={sendInvitation}
      apiErrors={API_ERRORS}
      submitLabel={t('team:invitation.submit')}
    >
      {isMailMissing && <Notice icon={MailX} message={t('team:invitation.mailMissing')} />}
      <EmailField autoFocus autoComplete="off" hint={t('team:invitation.hint')} />
      <ChipField name="locale" label={t('team:invitation.language')} options={LANGUAGE_OPTIONS} />
      <Notice tone="neutral" icon={Eye} message={t('team:code.accessWarning')} />
    </FormScreen>
  );
}

export function InvitationScreen() {
  return (
    <OwnerGate>
      <InvitationForm />
    </OwnerGate>
  );
}
