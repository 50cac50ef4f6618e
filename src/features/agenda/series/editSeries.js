// An edit is `{ before, after }`: the drafts of one occurrence as its form opened and as it was
// saved. Only their differences are applied, so what a teammate changed meanwhile survives.
import { addDays } from '../../../lib/dates';
import { isJsonEqual } from '../../../sync/isJsonEqual';
import { DETAIL_FIELDS, pickChangedFields, pickFields } from '../eventDrafts';
import { isWeekly } from '../occurrences';
import { hasOccurrence, occursOn } from '../schedules';
import { canMoveWeekday, moveWeekday } from './moveWeekday';
import {
  excludeDate,
  findLastWeeklyMember,
  findOwner,
  hasOccurrenceBefore,
  keepBefore,
  keepFrom,
} from './seriesMembers';

const TIME_FIELDS = ['allDay', 'startTime', 'endDayOffset', 'endTime'];
const NO_REPEAT = { repeatWeekdays: [], repeatUntil: null, excludedDates: [] };

const getMove = ({ before, after }) => ({ fromDate: before.startDate, toDate: after.startDate });

const haveSameTimes = (left, right) => TIME_FIELDS.every((name) => left[name] === right[name]);

/** Returns the repeat fields that the user changed, beyond what follows from a moved start. */
function getRepeatChanges(edit) {
  const movedRule = moveWeekday(edit.before, getMove(edit));
  return pickChangedFields(movedRule, edit.after, ['repeatWeekdays', 'repeatUntil']);
}

/** A part that starts on a date of an earlier part would supersede it (see seriesEvents.js). */
function movesOntoEarlierOccurrence(members, { before, after }) {
  if (!isWeekly(after) || after.startDate >= before.startDate) return false;
  return members.some((member) => isWeekly(member) && occursOn(member, after.startDate));
}

/** Lists which of 'this', 'following' and 'all' can carry the edit. */
export function listEditScopes(members, edit) {
  const { before, after } = edit;
  if (!findOwner(members, before)) return ['this'];

  const isFirst = !hasOccurrenceBefore(members, before.startDate);
  const canSplit = !isFirst && !movesOntoEarlierOccurrence(members, edit);
  const seriesScopes = canSplit ? ['following', 'all'] : ['all'];
  if (Object.keys(getRepeatChanges(edit)).length > 0) return seriesScopes;
  if (before.startDate === after.startDate || canMoveWeekday(before, getMove(edit))) {
    return ['this', ...seriesScopes];
  }
  return isFirst && isWeekly(after) && hasOccurrence(after) ? ['this', 'all'] : ['this'];
}

function applyDetailsAndTimes(member, { before, after }, isOwner) {
  const details = pickChangedFields(before, after, DETAIL_FIELDS);
  // The notes and times that another occurrence was given on its own are kept.
  if (!isOwner && !isJsonEqual(member.notes, before.notes)) delete details.notes;
  const takesTimes =
    !haveSameTimes(before, after) && (isOwner || isWeekly(member) || haveSameTimes(member, before));
  return { ...member, ...details, ...(takesTimes && pickFields(after, TIME_FIELDS)) };
}

function toSingleEvent(owner, edit, id) {
  const { startDate } = edit.after;
  return { ...applyDetailsAndTimes(owner, edit, true), ...NO_REPEAT, id, startDate };
}

function editOccurrence(members, edit, createId) {
  const { before } = edit;
  const owner = findOwner(members, before);
  const id = owner && !isWeekly(owner) ? owner.id : createId(owner ?? before);
  const edited = toSingleEvent(owner ?? before, edit, id);
  const others = members.filter((member) => member.id !== id);
  return { members: [edited, ...excludeDate(others, owner, before.startDate)], editedId: id };
}

function setSeriesEnd(members, repeatUntil) {
  const kept = repeatUntil ? keepBefore(members, addDays(repeatUntil, 1)) : members;
  const last = findLastWeeklyMember(kept.map((member) => ({ ...member, repeatUntil })));
  return kept.map((member) => (member.id === last?.id ? { ...member, repeatUntil } : member));
}

function editMembers(members, edit, { owner, isFirst }) {
  const move = getMove(edit);
  const { repeatWeekdays, repeatUntil } = getRepeatChanges(edit);

  const edited = members.map((member) => {
    const result = applyDetailsAndTimes(member, edit, member === owner);
    if (!isWeekly(member)) return result;
    const setsStart = member === owner && isFirst && !canMoveWeekday(member, move);
    const moved = setsStart ? { ...result, startDate: move.toDate } : moveWeekday(result, move);
    return { ...moved, repeatWeekdays: repeatWeekdays ?? moved.repeatWeekdays };
  });
  return repeatUntil === undefined ? edited : setSeriesEnd(edited, repeatUntil);
}

/**
 * Returns the `members` after the edit, and the `editedId` of the one that holds the occurrence.
 * `createId(member)` names an event that is derived from `member`.
 */
export function editSeries(members, edit, { scope, seriesId, createId }) {
  if (scope === 'this') return editOccurrence(members, edit, createId);

  const { before, after } = edit;
  const earlier = scope === 'all' ? [] : keepBefore(members, before.startDate);
  const affected = scope === 'all' ? members : keepFrom(members, before.startDate, createId);
  const owner = findOwner(affected, before);

  if (isWeekly(before) && !isWeekly(after)) {
    const id = affected.some((member) => member.id === seriesId) ? seriesId : owner.id;
    return { members: [toSingleEvent(owner, edit, id), ...earlier], editedId: id };
  }
  const isFirst = !hasOccurrenceBefore(members, before.startDate);
  const edited = editMembers(affected, edit, { owner, isFirst });
  return { members: [...edited, ...earlier], editedId: owner.id };
}
