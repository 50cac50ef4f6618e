import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/Card';
import { EmailField, PhoneField } from '../../components/form/inputFields';
import { RecordFormRoute } from '../../components/form/RecordFormRoute';
import { RecordFormScreen } from '../../components/form/RecordFormScreen';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { formatPhone } from '../../lib/phone';
import { useLocaleSettings } from '../../settings/hooks';
import { AddressBookButton } from '../addressBook/AddressBookButton';
import { ClientField } from './ClientField';
import { buildContactSchema } from './clientSchemas';

function ContactForm({ editor }) {
  const { t } = useTranslation();
  const { regionCode } = useLocaleSettings();
  const { record: contact, params } = editor;
  const form = useSchemaForm(buildContactSchema(regionCode), {
    clientId: contact?.clientId ?? params.clientId ?? null,
    name: contact?.name ?? params.name ?? '',
    role: contact?.role ?? '',
    phone: formatPhone(contact?.phone ?? params.phone),
    email: contact?.email ?? '',
  });

  return (
    <RecordFormScreen
      editor={editor}
      form={form}
      eyebrow={t('common:tabs.clients')}
      title={contact ? t('clients:contactForm.editTitle') : t('clients:contactForm.newTitle')}
      submitLabel={t('clients:contactForm.save')}
      deleteLabel={t('clients:contactForm.delete')}
    >
      {!contact && <AddressBookButton />}
      <TextField
        name="name"
        label={t('common:fields.name')}
        autoCapitalize="words"
        autoFocus={!contact}
        nextField="role"
      />
      <TextField name="role" label={t('common:fields.role')} nextField="phone" />
      <PhoneField hint={t('clients:contactForm.phoneHint')} nextField="email" />
      <EmailField autoComplete="off" />
      <RowGroup>
        <ClientField isRequired />
      </RowGroup>
    </RecordFormScreen>
  );
}

export function ContactFormScreen() {
  return <RecordFormRoute type="contacts" form={ContactForm} />;
}
