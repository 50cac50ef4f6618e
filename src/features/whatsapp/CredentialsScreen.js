import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../components/form/FormScreen';
import { PasswordField } from '../../components/form/inputFields';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { useTeam } from '../../sync/hooks';
import { OwnerGate } from '../team/OwnerGate';
import { credentialsSchema } from './credentialsSchema';
import { useConnectionActions, useConnectionQuery } from './hooks';
import { StepHeading } from './SetupStep';

const API_ERRORS = {
  phone_number_taken: { field: 'phoneNumberId', message: 'whatsapp:errors.taken' },
  whatsapp_unavailable: { message: 'whatsapp:errors.unavailable' },
};

const REJECTION_KEYS_BY_FIELD = {
  phoneNumberId: 'whatsapp:errors.phoneNumberId',
  businessAccountId: 'whatsapp:errors.businessAccountId',
  accessToken: 'whatsapp:errors.accessToken',
  appSecret: 'whatsapp:errors.appSecret',
};

function CredentialsForm() {
  const { t } = useTranslation();
  const { connect } = useConnectionActions();
  const { data: connection } = useConnectionQuery();
  const isFirstConnection = useTeam().whatsappStatus === 'disconnected';
  const form = useSchemaForm(credentialsSchema, {
    phoneNumberId: connection?.phoneNumberId ?? '',
    businessAccountId: connection?.businessAccountId ?? '',
    accessToken: '',
    appSecret: '',
  });

  async function submitCredentials(credentials) {
    try {
      await connect(credentials);
      return true;
    } catch (error) {
      if (error.code !== 'whatsapp_rejected') throw error;
      const [field] = Object.keys(error.fields);
      form.setError(field, { message: REJECTION_KEYS_BY_FIELD[field] }, { shouldFocus: true });
      return false;
    }
  }

  return (
    <FormScreen
      eyebrow={t('whatsapp:title')}
      title={t('whatsapp:credentials.screenTitle')}
      form={form}
      onSubmit={submitCredentials}
      apiErrors={API_ERRORS}
      submitLabel={t('whatsapp:credentials.connect')}
    >
      {isFirstConnection && (
        <StepHeading
          stepNumber={3}
          title={t('whatsapp:credentials.title')}
          message={t('whatsapp:credentials.message')}
        />
      )}
      <TextField
        name="phoneNumberId"
        label={t('whatsapp:credentials.phoneNumberId')}
        hint={t('whatsapp:credentials.phoneNumberIdHint')}
        inputMode="numeric"
        nextField="businessAccountId"
      />
      <TextField
        name="businessAccountId"
        label={t('whatsapp:credentials.businessAccountId')}
        hint={t('whatsapp:credentials.businessAccountIdHint')}
        inputMode="numeric"
        nextField="accessToken"
      />
      <PasswordField
        name="accessToken"
        label={t('whatsapp:credentials.accessToken')}
        hint={t('whatsapp:credentials.accessTokenHint')}
        autoComplete="off"
        nextField="appSecret"
      />
      <PasswordField
        name="appSecret"
        label={t('whatsapp:credentials.appSecret')}
        hint={t('whatsapp:credentials.appSecretHint')}
        autoComplete="off"
      />
    </FormScreen>
  );
}

export function CredentialsScreen() {
  return (
    <OwnerGate>
      <CredentialsForm />
    </OwnerGate>
  );
}
