// A series is its original event and the events derived from it: a weekly part for each "this and
// following", and a single event for each "this event".
import { cacheByRecord } from '../../../lib/cacheByRecord';
import { addDays } from '../../../lib/dates';
import { defineGroupIndex } from '../../../sync/indexes';
import { toDraft } from '../eventDrafts';
import { isWeekly } from '../occurrences';
import { findFirstDate, occursOn } from '../schedules';

const EVENTS_BY_SERIES = defineGroupIndex({ type: 'events', getKey: (event) => event.seriesId });

const getDraft = cacheByRecord(toDraft);
// Occurrences are cached by event, so a trimmed copy must keep its identity between reads.
const trimmedEvents = new WeakMap();

export const isInSeries = (event) => isWeekly(event) || Boolean(event.seriesId);

export const getSeriesId = (event) => event.seriesId ?? event.id;

/** Whether every occurrence of `event` was deleted, or moved to an event derived from it. */
export function isEmptied(event) {
  return isWeekly(event) && Boolean(event.repeatUntil) && findFirstDate(getDraft(event)) === null;
}

/** Moving a weekday also makes two parts overlap, but never on one date and never without end. */
function isSuperseded(part, laterPart) {
  const startsLater =
    laterPart.startDate === part.startDate
      ? laterPart.id > part.id
      : laterPart.startDate > part.startDate;
  if (!startsLater) return false;
  if (!part.repeatUntil) return !laterPart.repeatUntil;

  const firstDate = findFirstDate(laterPart);
  const lastsAsLong = !laterPart.repeatUntil || laterPart.repeatUntil >= part.repeatUntil;
  return lastsAsLong && firstDate !== null && occursOn(part, firstDate);
}

/**
 * Two phones that split a series at different dates leave two parts that both run to its end.
 * Returns `event`, or a copy of it that ends where the later part begins.
 */
export function trimSupersededDates(records, event) {
  if (!isWeekly(event)) return event;
  const derivedEvents = records.getGroup(EVENTS_BY_SERIES, getSeriesId(event));
  if (derivedEvents.length === 0) return event;

  const [nextStartDate] = derivedEvents
    .filter((other) => isWeekly(other) && isSuperseded(getDraft(event), getDraft(other)))
    .map((other) => getDraft(other).startDate)
    .sort();
  if (!nextStartDate) return event;

  const repeatUntil = addDays(nextStartDate, -1);
  if (trimmedEvents.get(event)?.repeatUntil !== repeatUntil) {
    trimmedEvents.set(event, { ...event, repeatUntil });
  }
  return trimmedEvents.get(event);
}

export function listStoredSeriesEvents(records, event) {
  const seriesId = getSeriesId(event);
  const original = records.getRecord('events', seriesId);
  return [...(original ? [original] : []), ...records.getGroup(EVENTS_BY_SERIES, seriesId)];
}

/** Lists the events of the series of `event`, as the agenda shows them. */
export function listSeriesEvents(records, event) {
  return listStoredSeriesEvents(records, event).map((entry) => trimSupersededDates(records, entry));
}
