import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormScreen } from '../../components/form/FormScreen';
import { requiredName } from '../../components/form/schemas';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { useCurrentMember } from '../../sync/hooks';
import { useRuntime } from '../../sync/RuntimeContext';

const nameSchema = z.object({ name: requiredName });

export function NameScreen() {
  const { t } = useTranslation();
  const { api, records } = useRuntime();
  const form = useSchemaForm(nameSchema, { name: useCurrentMember()?.name ?? '' });

  async function saveName(body) {
    await records.putServerRecord('members', await api.request('PATCH', '/account', { body }));
  }

  return (
    <FormScreen
      eyebrow={t('profile:title')}
      title={t('profile:name.title')}
      form={form}
      onSubmit={saveName}
    >
      <TextField
        name="name"
        label={t('auth:fields.yourName')}
        hint={t('profile:name.hint')}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
      />
    </FormScreen>
  );
}
