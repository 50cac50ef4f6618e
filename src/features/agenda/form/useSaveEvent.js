import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components/ToastHost';
import { goBack, openRecord } from '../../../navigation/navigation';
import { useFormatters, useToday } from '../../../settings/hooks';
import { useRuntime } from '../../../sync/RuntimeContext';
import { getChangedEventFields, toEventFields } from '../eventDrafts';
import { findFirstDate } from '../schedules';
import { getEditScopes, saveSeriesEdit } from '../series/seriesOperations';
import { useChooseScope } from '../series/useChooseScope';
import { toSavedDraft } from './eventFormValues';

/** Returns the `onSubmit` and `onDone` of the event form. */
export function useSaveEvent({ editor, initialValues, occurrence }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const chooseScope = useChooseScope();
  const { formatDate } = useFormatters();
  const today = useToday();

  async function saveOccurrence(edit) {
    const { event } = occurrence;
    if (Object.keys(getChangedEventFields(edit.before, edit.after)).length === 0) {
      return { id: event.id, date: occurrence.date };
    }
    const scopes = getEditScopes(runtime, { event, edit });
    const needsChoice = scopes.some((scope) => scope !== 'this');
    const request = {
      title: t('agenda:scope.editTitle'),
      message: t('agenda:scope.editMessage'),
      scopes,
    };
    const scope = needsChoice ? await chooseScope(request) : 'this';
    return scope ? saveSeriesEdit(runtime, { event, edit, scope }) : false;
  }

  async function onSubmit(values) {
    const before = toSavedDraft(initialValues, initialValues);
    const after = toSavedDraft(values, initialValues);
    const isNew = !editor.record || editor.isDeleted;
    if (occurrence && !isNew) return saveOccurrence({ before, after });

    const id = await editor.saveRecord(
      isNew ? toEventFields(after) : getChangedEventFields(before, after),
    );
    return { id, date: findFirstDate(after) };
  }

  function onDone({ id, date }) {
    if (editor.record && !editor.correction) {
      // The detail behind the form must follow the occurrence to its new event and date.
      router.dismissTo({ pathname: '/events/[id]', params: { id, date } });
      return;
    }
    goBack();
    if (!editor.record && date !== editor.params.date) {
      showToast(t('agenda:form.saved', { date: formatDate(date, 'long', today) }), {
        label: t('agenda:form.open'),
        onPress: () => openRecord('events', id, { date }),
      });
    }
  }

  return { onSubmit, onDone };
}
