import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '../../components/Card';
import { ChipField, SelectField } from '../../components/form/choiceFields';
import { DateField } from '../../components/form/DateField';
import { NotesField } from '../../components/form/inputFields';
import { RecordField } from '../../components/form/RecordField';
import { RecordFormRoute } from '../../components/form/RecordFormRoute';
import { RecordFormScreen } from '../../components/form/RecordFormScreen';
import { TextField } from '../../components/form/TextField';
import { useSchemaForm } from '../../components/form/useSchemaForm';
import { showToast } from '../../components/ToastHost';
import { toAllDayInstant } from '../../lib/dates';
import { goBack, openRecord } from '../../navigation/navigation';
import { useLocaleSettings } from '../../settings/hooks';
import { useSession } from '../../sync/hooks';
import { useRuntime } from '../../sync/RuntimeContext';
import { listSelectableProjects } from './projectIndexes';
import { buildTaskSchema, getTaskFormValues } from './taskForm';
import { UNASSIGNED } from './taskIndexes';
import { PRIORITIES, TASK_STATUSES } from './taskRules';
import { useAssigneeOptions } from './useAssigneeOptions';

function buildNewTask({ title, projectId, dueDate, assigneeUid }, ownUid) {
  return {
    title,
    projectId,
    assigneeUid: assigneeUid === UNASSIGNED ? null : (assigneeUid ?? ownUid),
    dueDate: dueDate && toAllDayInstant(dueDate),
    dueAllDay: true,
  };
}

function ProjectField() {
  const { t } = useTranslation();
  const { records } = useRuntime();

  function listMatches(query) {
    return listSelectableProjects(records, query).map((project) => ({
      value: project.id,
      label: project.name,
      description: records.getRecord('clients', project.clientId)?.name,
    }));
  }

  return (
    <RecordField
      name="projectId"
      type="projects"
      label={t('common:recordTypes.projects')}
      placeholder={t('projects:taskForm.defaultProject')}
      searchHint={t('projects:taskForm.projectHint')}
      listMatches={listMatches}
    />
  );
}

function TaskForm({ editor }) {
  const { t } = useTranslation();
  const { records, mutations } = useRuntime();
  const { timeZone } = useLocaleSettings();
  const uid = useSession((session) => session.uid);
  const assigneeOptions = useAssigneeOptions();
  const { record: task, params } = editor;
  const form = useSchemaForm(
    buildTaskSchema(timeZone),
    getTaskFormValues(task ?? buildNewTask(params, uid), timeZone),
  );
  const hasDueDate = Boolean(useWatch({ control: form.control, name: 'dueDate' }));
  const buildOptions = (values, group) =>
    values.map((value) => ({ value, label: t(`projects:${group}.${value}`) }));

  /** Every task needs a project, so one without goes to a shared project with a default name. */
  async function resolveProjectId(projectId) {
    if (records.getRecord('projects', projectId)) return projectId;
    const name = t('projects:taskForm.defaultProject');
    const project = listSelectableProjects(records, name).find((match) => match.name === name);
    return project?.id ?? mutations.createRecord('projects', { name });
  }

  async function saveTask(fields) {
    const projectId = await resolveProjectId(fields.projectId);
    await editor.saveRecord({ ...fields, projectId });
    return projectId;
  }

  // The screen behind the form may not list the new task.
  function leaveForm(projectId) {
    goBack();
    if (task || params.projectId === projectId) return;
    const { name } = records.getRecord('projects', projectId);
    showToast(t('projects:taskForm.added', { name }), {
      label: t('projects:taskForm.view'),
      onPress: () => openRecord('projects', projectId),
    });
  }

  return (
    <RecordFormScreen
      editor={editor}
      form={form}
      onSubmit={saveTask}
      onDone={leaveForm}
      eyebrow={t('common:tabs.work')}
      title={task ? t('projects:taskForm.editTitle') : t('projects:taskForm.newTitle')}
      submitLabel={t('projects:taskForm.save')}
      deleteLabel={t('projects:taskForm.delete')}
    >
      <TextField name="title" label={t('common:fields.title')} autoFocus={!task} />
      {task && (
        <ChipField
          name="status"
          label={t('projects:fields.status')}
          options={buildOptions(TASK_STATUSES, 'taskStatuses')}
        />
      )}
      <RowGroup>
        <ProjectField />
        <SelectField
          name="assigneeUid"
          label={t('projects:fields.assignee')}
          options={assigneeOptions}
        />
        <DateField isOptional name="dueDate" label={t('projects:fields.dueDate')} />
        {hasDueDate && (
          <DateField
            isOptional
            mode="time"
            name="dueTime"
            label={t('projects:fields.dueTime')}
            placeholder={t('common:dates.allDay')}
          />
        )}
      </RowGroup>
      <ChipField
        name="priority"
        label={t('projects:fields.priority')}
        options={buildOptions(PRIORITIES, 'priorities')}
      />
      <NotesField />
    </RecordFormScreen>
  );
}

export function TaskFormScreen() {
  return <RecordFormRoute type="tasks" form={TaskForm} />;
}
