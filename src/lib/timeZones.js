// An instant is an ISO 8601 string, epoch milliseconds or a Date. A time is `HH:mm`.
import { DAY_MS, MINUTE_MS, fromDayNumber, toDayNumber } from './dates';
import { memoize } from './memoize';
import { getOffsetLookup } from './timeZoneOffsets';

const DAY_MINUTES = DAY_MS / MINUTE_MS;

const parseTime = memoize((time) => Date.parse(`1970-01-01T${time}:00Z`));
const formatMinuteOfDay = memoize((minuteOfDay) =>
  new Date(minuteOfDay * MINUTE_MS).toISOString().slice(11, 16),
);

function toWallClock(instant, timeZone) {
  const timestamp = typeof instant === 'string' ? Date.parse(instant) : Number(instant);
  return timestamp + getOffsetLookup(timeZone)(timestamp);
}

export function toLocalDate(instant, timeZone) {
  return fromDayNumber(Math.floor(toWallClock(instant, timeZone) / DAY_MS));
}

export function toLocalTime(instant, timeZone) {
  const minuteCount = Math.floor(toWallClock(instant, timeZone) / MINUTE_MS);
  return formatMinuteOfDay(((minuteCount % DAY_MINUTES) + DAY_MINUTES) % DAY_MINUTES);
}

/**
 * Returns the epoch milliseconds of a local date and time. A time that a clock change skips moves
 * forward by the gap, and a time that it repeats takes its first instant.
 */
export function toTimestamp(date, time, timeZone) {
  const getOffset = getOffsetLookup(timeZone);
  const wallClock = toDayNumber(date) * DAY_MS + parseTime(time);
  const earlierOffset = getOffset(wallClock - DAY_MS);
  const laterOffset = getOffset(wallClock - earlierOffset);
  const usesLaterOffset =
    laterOffset !== earlierOffset && getOffset(wallClock - laterOffset) === laterOffset;
  return wallClock - (usesLaterOffset ? laterOffset : earlierOffset);
}

/** Returns the result of `toTimestamp` as an ISO 8601 string in UTC. */
export function toInstant(date, time, timeZone) {
  return new Date(toTimestamp(date, time, timeZone)).toISOString();
}
