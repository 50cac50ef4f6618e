import { useTranslation } from 'react-i18next';

import { EmailField, NotesField, PhoneField } from '../../components/form/inputFields';
import { RecordFormRoute } from '../../components/form/RecordFormRoute';
import { RecordFormScreen } from '../../components/form/RecordFormScreen';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { formatPhone } from '../../lib/phone';
import { replaceWithRecord } from '../../navigation/navigation';
import { useLocaleSettings } from '../../settings/hooks';
import { AddressBookButton } from '../addressBook/AddressBookButton';
import { buildClientSchema } from './clientSchemas';

function ClientForm({ editor }) {
  const { t } = useTranslation();
  const { regionCode } = useLocaleSettings();
  const { record: client, params } = editor;
  const form = useSchemaForm(buildClientSchema(regionCode), {
    name: client?.name ?? params.name ?? '',
    company: client?.company ?? '',
    phone: formatPhone(client?.phone),
    email: client?.email ?? '',
    notes: client?.notes ?? '',
  });

  return (
    <RecordFormScreen
      editor={editor}
      form={form}
      eyebrow={t('common:tabs.clients')}
      title={client ? t('clients:form.editTitle') : t('clients:form.newTitle')}
      submitLabel={t('clients:form.save')}
      onDone={client ? undefined : (id) => replaceWithRecord('clients', id)}
    >
      {!client && <AddressBookButton />}
      <TextField
        name="name"
        label={t('common:fields.name')}
        autoCapitalize="words"
        autoFocus={!client}
        nextField="company"
      />
      <TextField
        name="company"
        label={t('common:fields.company')}
        autoCapitalize="words"
        nextField="phone"
      />
      <PhoneField nextField="email" />
      <EmailField autoComplete="off" nextField="notes" />
      <NotesField />
    </RecordFormScreen>
  );
}

export function ClientFormScreen() {
  return <RecordFormRoute type="clients" form={ClientForm} />;
}
