// The members of a series are the drafts of its events (see seriesEvents.js).
import { addDays } from '../../../lib/dates';
import { toDraft } from '../eventDrafts';
import { isWeekly } from '../occurrences';
import { findFirstDate, hasOccurrence, occursOn } from '../schedules';
import { listSeriesEvents } from './seriesEvents';

/** Finds the member that now holds an occurrence, which a teammate's split may have changed. */
export function findOwner(members, occurrence) {
  if (!isWeekly(occurrence)) return members.find(({ id }) => id === occurrence.id);
  return members.find((member) => isWeekly(member) && occursOn(member, occurrence.startDate));
}

/** Finds the weekly member that starts last, whose `repeatUntil` ends the whole series. */
export function findLastWeeklyMember(members) {
  return members
    .filter((member) => isWeekly(member) && hasOccurrence(member))
    .reduce((last, member) => (last?.startDate > member.startDate ? last : member), null);
}

/** Returns the `repeatUntil` of the whole series, which a split hides from its earlier part. */
export function getSeriesEnd(records, event) {
  if (!isWeekly(event)) return null;
  const members = listSeriesEvents(records, event).map((entry) => toDraft(entry));
  return (findLastWeeklyMember(members) ?? event).repeatUntil;
}

export function hasOccurrenceBefore(members, date) {
  return members.some((member) => (findFirstDate(member) ?? date) < date);
}

/** Returns the members with only their occurrences before `date`. */
export function keepBefore(members, date) {
  const lastDate = addDays(date, -1);
  return members
    .filter((member) => member.startDate < date)
    .map((member) =>
      isWeekly(member) && (member.repeatUntil ?? date) > lastDate
        ? { ...member, repeatUntil: lastDate }
        : member,
    );
}

/** Returns the members with only their occurrences from `date`. A split one gets a new id. */
export function keepFrom(members, date, createId) {
  return members.flatMap((member) => {
    if (member.startDate >= date) return [member];
    if (findFirstDate(member, date) === null) return [];
    const excludedDates = member.excludedDates.filter((excludedDate) => excludedDate >= date);
    return [{ ...member, id: createId(member), startDate: date, excludedDates }];
  });
}

export function excludeDate(members, owner, date) {
  return members.map((member) =>
    member === owner ? { ...member, excludedDates: [...member.excludedDates, date] } : member,
  );
}
