import { addDays } from '../../lib/dates';
import { toLocalDate } from '../../lib/timeZones';
import { toDraft } from './eventDrafts';
import { attachEvent, compareOccurrences } from './eventIndexes';
import { MAX_ZONE_DAY_DIFFERENCE, buildOccurrence, isWeekly } from './occurrences';
import { findFirstDate, findLastDate, isValidDate, occursOn } from './schedules';
import { listSeriesEvents, trimSupersededDates } from './series/seriesEvents';

function getOccurrence(event, date, timeZone) {
  return date && attachEvent(buildOccurrence(event, date, timeZone), event);
}

/** Returns the first occurrence that has not ended at `now` (epoch milliseconds), or null. */
function findComingOccurrence(event, { now, timeZone }) {
  const draft = toDraft(event);
  const fromDate = addDays(
    toLocalDate(now, timeZone),
    -draft.endDayOffset - MAX_ZONE_DAY_DIFFERENCE,
  );
  let occurrence = getOccurrence(event, findFirstDate(draft, fromDate), timeZone);
  while (occurrence && occurrence.endTimestamp <= now) {
    occurrence = getOccurrence(event, findFirstDate(draft, addDays(occurrence.date, 1)), timeZone);
  }
  return occurrence;
}

/**
 * Returns the coming occurrence, or else the last one. Null means that every occurrence of the
 * event was deleted or moved to an event derived from it.
 */
export function findDefaultOccurrence(event, clock) {
  return (
    findComingOccurrence(event, clock) ??
    getOccurrence(event, findLastDate(toDraft(event)), clock.timeZone)
  );
}

/** Lists the coming occurrence of each event that has one, in order. */
export function listComingOccurrences(events, clock) {
  return events
    .map((event) => findComingOccurrence(event, clock))
    .filter(Boolean)
    .sort(compareOccurrences);
}

/**
 * Finds the occurrence that a link names. A series edit may have moved `date` to another event of
 * the series since the link was made; if none has it, the default occurrence stands in.
 */
export function findLinkedOccurrence(records, { event, date }, clock) {
  if (!isWeekly(event)) return findDefaultOccurrence(event, clock);

  const otherEvents = listSeriesEvents(records, event).filter(({ id }) => id !== event.id);
  const events = [trimSupersededDates(records, event), ...otherEvents];
  const owner = events.find((entry) => isValidDate(date) && occursOn(toDraft(entry), date));
  if (owner) return getOccurrence(owner, date, clock.timeZone);
  return (
    listComingOccurrences(events, clock)[0] ??
    events.map((entry) => findDefaultOccurrence(entry, clock)).find(Boolean) ??
    null
  );
}
