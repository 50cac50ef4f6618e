import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormScreen } from '../../components/form/FormScreen';
import { teamName } from '../../components/form/schemas';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { useTeam } from '../../sync/hooks';
import { useRuntime } from '../../sync/RuntimeContext';
import { OwnerGate } from './OwnerGate';

const teamNameSchema = z.object({ name: teamName });

function TeamNameForm() {
  const { t } = useTranslation();
  const { renameTeam } = useRuntime().team;
  const form = useSchemaForm(teamNameSchema, { name: useTeam().name });

  return (
    <FormScreen
      eyebrow={t('team:title')}
      title={t('team:rename')}
      form={form}
      onSubmit={({ name }) => renameTeam(name)}
    >
      <TextField
        name="name"
        label={t('auth:fields.teamName')}
        autoFocus
        autoCapitalize="words"
        autoComplete="organization"
      />
    </FormScreen>
  );
}

export function TeamNameScreen() {
  return (
    <OwnerGate>
      <TeamNameForm />
    </OwnerGate>
  );
}
