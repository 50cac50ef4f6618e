import { v5 as createNameBasedUuid } from 'uuid';

import { addDays } from '../../../lib/dates';
import { getChangedEventFields, pickFields, toDraft, toEventFields } from '../eventDrafts';
import { isWeekly } from '../occurrences';
import { hasOccurrence, occursOn } from '../schedules';
import { deleteFromSeries, listDeleteScopes } from './deleteFromSeries';
import { editSeries, listEditScopes } from './editSeries';
import { getSeriesId, listSeriesEvents, listStoredSeriesEvents } from './seriesEvents';

const DERIVED_EVENT_NAMESPACE = '6f1d0c52-8a57-4b0e-9a43-2c1f7e5d9b38';
const MERGED_FIELDS = ['notes', 'attendeeUids'];

function readSeries({ records }, event) {
  const members = listSeriesEvents(records, event).map((entry) => toDraft(entry));
  const storedMembers = listStoredSeriesEvents(records, event).map((entry) => toDraft(entry));
  return { seriesId: getSeriesId(event), members, storedMembers };
}

/** Two phones that derive an event from the same revision, scope and date get the same id. */
function createDerivedId({ records, mutations }, { sourceId, scope, date }) {
  const revision = records.getRecord('events', sourceId)?.revision ?? 0;
  // Offline the revision stands still, so an id can come up again after its event was deleted.
  for (let attempt = 0; ; attempt += 1) {
    const name = [sourceId, revision, scope, date, attempt].join(':');
    const id = createNameBasedUuid(name, DERIVED_EVENT_NAMESPACE);
    if (!records.getRecord('events', id) && !mutations.isUnsynced('events', id)) return id;
  }
}

/** Creates come first and deletes last, so a batch that stops part-way loses no occurrence. */
function buildOperations({ seriesId, storedMembers }, newMembers) {
  const newMembersById = new Map(newMembers.map((member) => [member.id, member]));
  const toOperation = (action, id, fields) => ({ action, type: 'events', id, fields });
  const updates = [];
  const deletes = [];

  for (const member of storedMembers) {
    const newMember = newMembersById.get(member.id);
    newMembersById.delete(member.id);
    if (newMember && (member.id === seriesId || hasOccurrence(newMember))) {
      updates.push(toOperation('update', member.id, getChangedEventFields(member, newMember)));
    } else if (member.id !== seriesId) {
      deletes.push(toOperation('delete', member.id));
    } else if (isWeekly(member)) {
      // Deleting the original would delete every derived event, so it is emptied instead.
      updates.push(toOperation('update', seriesId, { repeatUntil: addDays(member.startDate, -1) }));
    }
  }
  const creates = [...newMembersById.values()]
    .filter(hasOccurrence)
    .map((member) => toOperation('create', member.id, { ...toEventFields(member), seriesId }));
  return [...creates, ...updates, ...deletes];
}

/** The server merges these fields against the values that the form opened with. */
function addMergeBase({ records }, operation, event) {
  if (operation.action !== 'update' || operation.id !== event.id) return operation;
  const names = MERGED_FIELDS.filter((name) => name in operation.fields);
  const original = { ...records.getRecord('events', event.id), ...pickFields(event, names) };
  return { ...operation, original };
}

export function getEditScopes(runtime, { event, edit }) {
  return listEditScopes(readSeries(runtime, event).members, edit);
}

export function getDeleteScopes(runtime, { event, date }) {
  return listDeleteScopes(readSeries(runtime, event).members, {
    ...toDraft(event),
    startDate: date,
  });
}

/** Queues the edit as one batch, and resolves to the `{ id, date }` of the edited occurrence. */
export async function saveSeriesEdit(runtime, { event, edit, scope: chosenScope }) {
  const series = readSeries(runtime, event);
  // A teammate can remove the occurrence while the scope is being chosen.
  const scopes = listEditScopes(series.members, edit);
  const scope = scopes.includes(chosenScope) ? chosenScope : scopes[scopes.length - 1];
  const { members, editedId } = editSeries(series.members, edit, {
    scope,
    seriesId: series.seriesId,
    createId: ({ id }) =>
      createDerivedId(runtime, { sourceId: id, scope, date: edit.before.startDate }),
  });
  const operations = buildOperations(series, members);
  await runtime.mutations.applyBatch(
    operations.map((entry) => addMergeBase(runtime, entry, event)),
  );

  const edited = members.find(({ id }) => id === editedId);
  const { startDate } = edit.after;
  return edited && occursOn(edited, startDate)
    ? { id: editedId, date: startDate }
    : { id: series.seriesId };
}

export function deleteOccurrences(runtime, { event, date, scope }) {
  const series = readSeries(runtime, event);
  if (scope === 'all') return runtime.mutations.deleteRecord('events', series.seriesId);
  const remaining = deleteFromSeries(series.members, { ...toDraft(event), startDate: date }, scope);
  return runtime.mutations.applyBatch(buildOperations(series, remaining));
}
