import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { RowGroup } from '../../components/Card';
import { DateField } from '../../components/form/DateField';
import { RecordFormRoute } from '../../components/form/RecordFormRoute';
import { RecordFormScreen } from '../../components/form/RecordFormScreen';
import { optionalChoice, requiredName } from '../../components/form/schemas';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { replaceWithRecord } from '../../navigation/navigation';
import { ClientField } from '../clients/ClientField';

const projectSchema = z.object({
  name: requiredName,
  clientId: optionalChoice,
  dueDate: optionalChoice,
});

function ProjectForm({ editor }) {
  const { t } = useTranslation();
  const { record: project, params } = editor;
  const form = useSchemaForm(projectSchema, {
    name: project?.name ?? '',
    clientId: project?.clientId ?? params.clientId ?? null,
    dueDate: project?.dueDate ?? null,
  });

  return (
    <RecordFormScreen
      editor={editor}
      form={form}
      eyebrow={t('common:tabs.work')}
      title={project ? t('projects:projectForm.editTitle') : t('projects:projectForm.newTitle')}
      submitLabel={t('projects:projectForm.save')}
      onDone={project ? undefined : (id) => replaceWithRecord('projects', id)}
    >
      <TextField name="name" label={t('common:fields.name')} autoFocus={!project} />
      <RowGroup>
        <ClientField />
        <DateField isOptional name="dueDate" label={t('projects:fields.dueDate')} />
      </RowGroup>
    </RecordFormScreen>
  );
}

export function ProjectFormScreen() {
  return <RecordFormRoute type="projects" form={ProjectForm} />;
}
