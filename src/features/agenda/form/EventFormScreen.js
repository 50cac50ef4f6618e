import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../../components/Card';
import { SelectField } from '../../../components/form/choiceFields';
import { NotesField } from '../../../components/form/inputFields';
import { RecordFormRoute } from '../../../components/form/RecordFormRoute';
import { RecordFormScreen } from '../../../components/form/RecordFormScreen';
import { TextField } from '../../../components/form/TextField';
import { useSchemaForm } from '../../../components/form/useSchemaForm';
import { useLocaleSettings } from '../../../settings/hooks';
import { useRuntime } from '../../../sync/RuntimeContext';
import { ClientField } from '../../clients/ClientField';
import { isWeekly } from '../occurrences';
import { listReminderChoices } from '../reminderPresets';
import { useEventFormatters } from '../useEventFormatters';
import { AttendeesField } from './AttendeesField';
import { eventSchema } from './eventSchema';
import { readFormSource } from './readFormSource';
import { RepeatFields } from './RepeatFields';
import { TimeFields } from './TimeFields';
import { useSaveEvent } from './useSaveEvent';

function ReminderField() {
  const { t } = useTranslation();
  const { formatReminder } = useEventFormatters();
  const [allDay, reminderMin] = useWatch({ name: ['allDay', 'reminderMin'] });
  const options = listReminderChoices({ allDay, reminderMin }).map((value) => ({
    value,
    label: formatReminder({ allDay, reminderMin: value }),
  }));

  return <SelectField name="reminderMin" label={t('agenda:fields.reminder')} options={options} />;
}

function EventForm({ editor }) {
  const { t } = useTranslation();
  const { records } = useRuntime();
  const { timeZone } = useLocaleSettings();
  const [{ initialValues, occurrence }] = useState(() =>
    readFormSource(records, editor, { now: Date.now(), timeZone }),
  );
  const form = useSchemaForm(eventSchema, initialValues);
  const saveHandlers = useSaveEvent({ editor, initialValues, occurrence });
  const { record } = editor;
  // An occurrence that was changed on its own has no repeat to edit.
  const canRepeat = !record?.seriesId || isWeekly(initialValues);

  return (
    <RecordFormScreen
      editor={editor}
      form={form}
      eyebrow={t('common:tabs.agenda')}
      title={record ? t('agenda:form.editTitle') : t('agenda:form.newTitle')}
      submitLabel={t('agenda:form.save')}
      {...saveHandlers}
    >
      <TextField
        name="title"
        label={t('common:fields.title')}
        placeholder={t('agenda:form.titlePlaceholder')}
        autoCapitalize="sentences"
        autoFocus={!record}
      />
      <TimeFields />
      {canRepeat && (
        <RepeatFields initialValues={initialValues} showsCount={!isWeekly(initialValues)} />
      )}
      <RowGroup>
        <ClientField />
        <AttendeesField />
        <ReminderField />
      </RowGroup>
      <NotesField />
    </RecordFormScreen>
  );
}

export function EventFormScreen() {
  return <RecordFormRoute type="events" form={EventForm} />;
}
