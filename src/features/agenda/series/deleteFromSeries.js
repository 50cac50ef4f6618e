import { isWeekly } from '../occurrences';
import { hasOccurrence } from '../schedules';
import { excludeDate, findOwner, hasOccurrenceBefore, keepBefore } from './seriesMembers';

/** Returns the members that remain. `occurrence` is a draft that starts on the occurrence's date. */
export function deleteFromSeries(members, occurrence, scope) {
  if (scope === 'all') return [];
  if (scope === 'following') return keepBefore(members, occurrence.startDate);
  if (!isWeekly(occurrence)) return members.filter(({ id }) => id !== occurrence.id);
  return excludeDate(members, findOwner(members, occurrence), occurrence.startDate);
}

/** Lists which of 'this', 'following' and 'all' differ from each other for this occurrence. */
export function listDeleteScopes(members, occurrence) {
  if (!deleteFromSeries(members, occurrence, 'this').some(hasOccurrence)) return ['all'];
  return hasOccurrenceBefore(members, occurrence.startDate)
    ? ['this', 'following', 'all']
    : ['this', 'all'];
}
