import { addDays, addMonths, getMonth } from '../../lib/dates';
import { defineGroupIndex } from '../../sync/indexes';
import { MAX_ZONE_DAY_DIFFERENCE, isWeekly, listOccurrences } from './occurrences';
import { trimSupersededDates } from './series/seriesEvents';

const SEVERAL_MONTHS = 'severalMonths';
const MAX_CACHED_RANGES = 12;

const cachesByRange = new Map();

// Keys are slices of the stored text, so building the index parses no date.
const EVENTS_BY_MONTH = defineGroupIndex({
  type: 'events',
  getKey(event) {
    const month = getMonth(event.start);
    return isWeekly(event) || !event.end.startsWith(month) ? SEVERAL_MONTHS : month;
  },
});

export const EVENTS_BY_CLIENT = defineGroupIndex({
  type: 'events',
  getKey: (event) => event.clientId,
});

function listCandidateEvents(records, range) {
  const lowerBound = addDays(range.firstDate, -MAX_ZONE_DAY_DIFFERENCE);
  const upperBound = addDays(range.lastDate, MAX_ZONE_DAY_DIFFERENCE + 1);
  const keys = [SEVERAL_MONTHS];
  for (let month = getMonth(lowerBound); month <= upperBound; month = addMonths(month, 1)) {
    keys.push(month);
  }
  const canTouchRange = (event) =>
    event.start < upperBound && (event.end >= lowerBound || isWeekly(event));
  return keys.flatMap((key) => records.getGroup(EVENTS_BY_MONTH, key).filter(canTouchRange));
}

/** Orders by start, then the longest first, which puts an all-day event ahead of its day. */
export function compareOccurrences(left, right) {
  return (
    left.startTimestamp - right.startTimestamp ||
    right.endTimestamp - left.endTimestamp ||
    (left.id < right.id ? -1 : 1)
  );
}

/** Adds `id` and `event` to an occurrence that the caller owns. */
export function attachEvent(occurrence, event) {
  occurrence.id = `${event.id}:${occurrence.date}`;
  occurrence.event = event;
  return occurrence;
}

/** Returns a recent range's occurrences by event, so that an edit expands only the edited event. */
function getRangeCache({ firstDate, lastDate, timeZone }) {
  const key = `${firstDate} ${lastDate} ${timeZone}`;
  const cache = cachesByRange.get(key) ?? new WeakMap();
  // A Map keeps insertion order, so its first key is the least recently used.
  cachesByRange.delete(key);
  cachesByRange.set(key, cache);
  if (cachesByRange.size > MAX_CACHED_RANGES) {
    cachesByRange.delete(cachesByRange.keys().next().value);
  }
  return cache;
}

/**
 * Lists `{ id, event, ...occurrence }` for every event of the team that touches `range`, in order.
 * The occurrences are shared between calls, and must not be changed.
 */
export function listRangeOccurrences(records, range) {
  const cache = getRangeCache(range);
  const occurrences = [];
  for (const storedEvent of listCandidateEvents(records, range)) {
    const event = trimSupersededDates(records, storedEvent);
    if (!cache.has(event)) {
      cache.set(
        event,
        listOccurrences(event, range).map((entry) => attachEvent(entry, event)),
      );
    }
    occurrences.push(...cache.get(event));
  }
  return occurrences.sort(compareOccurrences);
}

/** An event with no attendees is for everyone. */
export function isAttendee(event, uid) {
  return event.attendeeUids.length === 0 || event.attendeeUids.includes(uid);
}
